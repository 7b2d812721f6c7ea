import { HOUR } from '@lib/format/duration';
import { distanceKm, KM_PER_DEGREE } from '@lib/geo/distance';
import { isSameEvent } from './identity';
import type { HazardEvent } from './model';

export const NEIGHBOURHOOD_KM = 300;
const WINDOW_MS = 48 * HOUR;

/** Other events within 300 km and 48 h either side, newest first. */
export function neighboursOf(event: HazardEvent, events: readonly HazardEvent[]): HazardEvent[] {
  const latitudeReach = NEIGHBOURHOOD_KM / KM_PER_DEGREE;
  return events
    .filter(
      (other) =>
        Math.abs(other.lat - event.lat) <= latitudeReach &&
        Math.abs(other.activeMs - event.activeMs) <= WINDOW_MS &&
        distanceKm(event, other) <= NEIGHBOURHOOD_KM &&
        !isSameEvent(event, other),
    )
    .sort((a, b) => b.activeMs - a.activeMs);
}
