import { countryAt, countryByCode } from '@lib/geo/countries';
import { cellsAround, createDegreeGrid, DIGIT_BASE, SEPARATOR, unpackNumbers } from '@lib/geo/degreeGrid';
import { distanceKm, RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { isOffshore, nearestShore } from '@lib/geo/land';
import { memoizeWeak } from '@lib/util/memoize';
import { areaAt, countryOfArea, oceanAt, type Ocean } from './areas';

export type Place = LatLon & { readonly countryCode?: string };

/** A point on a coast that a center writes for. */
export interface Shore extends LatLon {
  readonly ocean: Ocean;
  readonly area: string;
}

type NearShore = Shore & { readonly km: number };

/** One area's shore in one cell, as pairs of steps east and north. */
interface ShoreRun extends Pick<Shore, 'ocean' | 'area'> {
  south: number;
  west: number;
  steps: number[];
}

const COASTAL_KM = 50;
/** Borders and shores are simplified, so a place this near to two areas' shores belongs to both. */
const BORDER_KM = 3;
/** A country whose own short coast is not drawn shares its neighbour's. */
const SHARED_SHORE_KM = 15;

const shoreGrid = createDegreeGrid(
  () => require('@assets/geo/shore-grid.json'),
  (text, south, west) =>
    text.split(SEPARATOR.part).map((packed): ShoreRun => {
      const [ocean, area, steps] = packed.split(SEPARATOR.field) as [Ocean, string, string];
      return { ocean, area, south, west, steps: unpackNumbers(steps, 1) };
    }),
);

function nearestOnRun({ ocean, area, south, west, steps }: ShoreRun, place: LatLon): NearShore {
  const squeeze = Math.cos(place.lat * RADIANS);
  const placeEast = wrapLongitude(place.lon - west) * DIGIT_BASE - 0.5;
  const placeNorth = (place.lat - south) * DIGIT_BASE - 0.5;
  let nearest = 0;
  let least = Infinity;
  for (let at = 0; at < steps.length; at += 2) {
    const east = (steps[at]! - placeEast) * squeeze;
    const north = steps[at + 1]! - placeNorth;
    const squared = east * east + north * north;
    if (squared < least) {
      least = squared;
      nearest = at;
    }
  }
  const lat = south + (steps[nearest + 1]! + 0.5) / DIGIT_BASE;
  const lon = west + (steps[nearest]! + 0.5) / DIGIT_BASE;
  return { ocean, area, lat, lon, km: distanceKm(place, { lat, lon }) };
}

/** Whose coast a point at the water's edge is. Nothing where neither center writes for it. */
export function shoreAt(point: LatLon): Shore | undefined {
  const ocean = oceanAt(point);
  const area = ocean && areaAt(point);
  return ocean && area ? { lat: point.lat, lon: point.lon, ocean, area } : undefined;
}

function inOwnCountry(near: readonly NearShore[], place: Place): NearShore[] {
  const stated = countryByCode(place.countryCode ?? '')?.code;
  const inStated = near.filter(({ area }) => countryOfArea(area) === stated);
  if (inStated.length > 0) return inStated;
  const located = countryAt(place)?.code;
  const inLocated = near.filter(({ area, km }) => countryOfArea(area) === located || km <= BORDER_KM);
  return inLocated.length > 0 ? inLocated : near.filter(({ km }) => km <= SHARED_SHORE_KM);
}

/** A place's own shore on each ocean within reach, nearest first. None for an inland or unserved place. */
export const shoresOf = memoizeWeak((place: Place): readonly Shore[] => {
  const near = cellsAround(shoreGrid, place, COASTAL_KM)
    .flatMap(({ cell }) => cell.map((run) => nearestOnRun(run, place)))
    .filter(({ km }) => km <= COASTAL_KM)
    .sort((a, b) => a.km - b.km);
  if (near.length === 0) {
    // An islet that no map here draws is its own shore.
    const islet = oceanAt(place) && isOffshore(place) && !nearestShore(place, COASTAL_KM) && shoreAt(place);
    return islet ? [islet] : [];
  }
  const own = inOwnCountry(near, place);
  return own.filter((shore) => {
    const rivals = own.filter(({ ocean }) => ocean === shore.ocean);
    return shore === rivals.find(({ area }) => area === shore.area) && shore.km <= rivals[0]!.km + BORDER_KM;
  });
});

/** Whether either center writes for a shore within 50 km of the place. */
export function serviceAt(place: Place): 'served' | 'unserved' | 'inland' {
  if (shoresOf(place).length > 0) return 'served';
  const shore = nearestShore(place, COASTAL_KM);
  // A served shore that is not the place's own lies in another country, or far up a river.
  const isCoastal = shore ? !shoreAt(shore.point) : isOffshore(place);
  return isCoastal ? 'unserved' : 'inland';
}
