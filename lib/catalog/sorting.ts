import { distanceTo } from '@lib/events/distance';
import { distanceKm } from '@lib/geo/distance';
import type { NamedPoint } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { forEachSliced, mapSliced } from '@lib/util/async';
import { SECOND } from '@lib/util/time';

export const SORT_ORDERS = ['severity', 'newest', 'nearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/**
 * Lowest key first, to the nearest whole number, and ties in the order given. Key and position are packed into one number,
 * so that the engine sorts natively: calling a comparator for 30,000 events would freeze the screen.
 */
async function sortBy(events: readonly HazardEvent[], keyOf: (event: HazardEvent) => number): Promise<HazardEvent[]> {
  const { length } = events;
  const packed = new Float64Array(length);
  let position = 0;
  await forEachSliced(events, (event) => {
    packed[position] = Math.round(keyOf(event)) * length + position;
    position++;
  });
  packed.sort();
  let rank = 0;
  return mapSliced(events, () => events[((packed[rank++]! % length) + length) % length]!);
}

export const newestFirst = (events: readonly HazardEvent[]) => sortBy(events, ({ activeMs }) => -activeMs / SECOND);

const METRES_PER_KM = 1000;

/** By each event's nearest part. One that is given only for another state or country goes by its marker. */
export const nearestFirst = (events: readonly HazardEvent[], place: NamedPoint) =>
  sortBy(events, (event) => (distanceTo(event, place)?.km ?? distanceKm(event, place)) * METRES_PER_KM);
