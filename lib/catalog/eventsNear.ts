import { distanceTo } from '@lib/events/distance';
import type { NamedPoint } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';

/** Events within a radius, nearest first. Open ones whose area holds the place are set apart, in the order given. */
export function eventsNear(events: readonly HazardEvent[], place: NamedPoint, radiusKm: number) {
  const holding: HazardEvent[] = [];
  const around: { event: HazardEvent; km: number }[] = [];
  for (const event of events) {
    const distance = distanceTo(event, place, radiusKm);
    if (distance?.inside && event.status === 'open') holding.push(event);
    else if (distance) around.push({ event, km: distance.km });
  }
  return { holding, around: around.sort((a, b) => a.km - b.km).map(({ event }) => event) };
}
