import { reachOf, type Reach } from '@lib/geo/reach';
import type { Place } from '@lib/places/place';
import type { HazardEvent } from './model';

/** Events within a radius, nearest first. Those whose area holds the place are set apart, in rank order. */
export function eventsNear(events: readonly HazardEvent[], place: Place, radiusKm: number) {
  const reached: (Reach & { event: HazardEvent })[] = [];
  for (const event of events) {
    const reach = reachOf(event, place, radiusKm);
    if (reach) reached.push({ event, km: reach.km, inside: reach.inside });
  }
  reached.sort((a, b) => a.km - b.km);
  const where = (inside: boolean) => reached.filter((reach) => reach.inside === inside).map(({ event }) => event);
  return { covering: where(true), around: where(false) };
}
