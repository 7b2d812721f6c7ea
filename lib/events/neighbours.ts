import { distanceKm, KM_PER_DEGREE } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { HOUR, relativeTime, spanLabel } from '@lib/util/time';
import { isSameEvent } from './identity';

export const NEIGHBOURHOOD_KM = 300;
const WINDOW_MS = 48 * HOUR;

export interface Neighbour {
  event: HazardEvent;
  km: number;
  /** Its place on the timeline. */
  timeMs: number;
}

/** A tsunami's alerts last, but the tsunami happened when its quake did. */
const isUnderWay = ({ ongoing, status, type }: HazardEvent) => ongoing && status === 'open' && type !== 'tsunami';

const timeOf = ({ type, startedMs, activeMs }: HazardEvent) => (type === 'tsunami' ? startedMs : activeMs);

/** One of each group of look-alikes keeps its rank, so that a fire's many hotspots bury nothing. */
function repeatsLast(ranked: readonly Neighbour[]): Neighbour[] {
  const seen = new Set<string | undefined>();
  const [firsts, repeats]: [Neighbour[], Neighbour[]] = [[], []];
  for (const neighbour of ranked) {
    const { stackName } = neighbour.event;
    (stackName && seen.has(stackName) ? repeats : firsts).push(neighbour);
    seen.add(stackName);
  }
  return [...firsts, ...repeats];
}

/** Other events within 300 km and 48 h either side, the biggest first. For an event under way that is from now. */
export function neighboursOf(shown: HazardEvent, events: readonly HazardEvent[], now: number): Neighbour[] {
  const centreMs = isUnderWay(shown) ? now : timeOf(shown);
  const latitudeReach = NEIGHBOURHOOD_KM / KM_PER_DEGREE;
  const neighbours = events
    .filter((event) => Math.abs(event.lat - shown.lat) <= latitudeReach)
    .flatMap((event) => {
      const timeMs = isUnderWay(event) ? Math.max(event.startedMs, centreMs) : timeOf(event);
      const km = Math.abs(timeMs - centreMs) <= WINDOW_MS ? distanceKm(shown, event) : Infinity;
      return km <= NEIGHBOURHOOD_KM && !isSameEvent(shown, event) ? { event, km, timeMs } : [];
    });
  return repeatsLast(neighbours.sort((a, b) => b.event.severityScore - a.event.severityScore || newestFirst(a, b)));
}

export const newestFirst = (a: Neighbour, b: Neighbour) => b.timeMs - a.timeMs;

/** "3h later", or beside an event that is under way "3h ago". */
export function gapLabel(shown: HazardEvent, { event, timeMs }: Neighbour, now: number): string {
  if (isUnderWay(event)) return 'Ongoing';
  if (isUnderWay(shown)) return relativeTime(timeMs, now);
  const gapMs = timeMs - timeOf(shown);
  const span = spanLabel(Math.abs(gapMs));
  return span ? `${span} ${gapMs > 0 ? 'later' : 'earlier'}` : 'Same time';
}
