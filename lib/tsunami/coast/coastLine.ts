import { distanceKm, RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { lazy } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import type { Ocean } from './areas';
import { BREAK_POINTS } from './breakPoints';

/** A part of a mainland coast, in km along the line through its break points. */
export type Span = readonly [from: number, to: number];

const SHORT_FORMS = new Map(
  Object.entries({
    california: 'cal',
    calif: 'cal',
    ca: 'cal',
    ore: 'oregon',
    or: 'oregon',
    washington: 'wash',
    wa: 'wash',
    ak: 'alaska',
    mendocino: 'mendo',
    humboldt: 'hum',
    mississippi: 'miss',
    ala: 'alabama',
    pt: 'point',
  }),
);
const FILLER = new Set(['the', 'county', 'line', 'border', 'island']);

/** The same for "The Oregon/Cal. Border" and "California-Oregon border". A state or a hint after the name is left off. */
function keyOf(name: string): string {
  return foldText(name.split(/[,(]/)[0]!)
    .replace(/british columbia|\bb c\b/, 'bc')
    .replace(/united states|\bu s\b/, 'us')
    .split(' ')
    .filter((word) => !FILLER.has(word))
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .sort()
    .join(' ');
}

function measureLine(ocean: Ocean) {
  const points = BREAK_POINTS[ocean].map(([name, lat, lon, onward]) => ({ name, lat, lon, onward }));
  let reachedKm = 0;
  return points.map((start, index) => {
    const end = points[index + 1] ?? start;
    const fromKm = reachedKm;
    reachedKm += distanceKm(start, end);
    return { start, end, fromKm, toKm: reachedKm, key: keyOf(start.name), states: start.onward.split(' ') };
  });
}

const lines = lazy(() => ({ pacific: measureLine('pacific'), atlantic: measureLine('atlantic') }));

const legsIn = (ocean: Ocean, states: readonly string[]) =>
  lines()[ocean].filter((leg) => leg.states.some((state) => states.includes(state)));

export function breakPointKm(ocean: Ocean, name: string): number | undefined {
  const wanted = keyOf(name);
  return wanted ? lines()[ocean].find(({ key }) => key === wanted)?.fromKm : undefined;
}

export function spanOfStates(ocean: Ocean, states: readonly string[]): Span | undefined {
  const legs = legsIn(ocean, states);
  return legs[0] && [legs[0].fromKm, legs.at(-1)!.toKm];
}

/** How far along the coast a point lies, given that it is somewhere within a span. */
export function kmAlong(ocean: Ocean, point: LatLon, within: Span): number {
  const squeeze = Math.cos(point.lat * RADIANS);
  let along = 0;
  let least = Infinity;
  for (const { start, end, fromKm, toKm } of lines()[ocean]) {
    if (fromKm < within[0] || toKm > within[1] || start === end) continue;
    const legEast = wrapLongitude(end.lon - start.lon) * squeeze;
    const legNorth = end.lat - start.lat;
    const east = wrapLongitude(point.lon - start.lon) * squeeze;
    const north = point.lat - start.lat;
    const share = Math.max(0, Math.min(1, (east * legEast + north * legNorth) / (legEast ** 2 + legNorth ** 2)));
    const away = Math.hypot(east - share * legEast, north - share * legNorth);
    if (away < least) {
      least = away;
      along = fromKm + share * (toKm - fromKm);
    }
  }
  return along;
}
