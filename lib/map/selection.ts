import type { HazardEvent } from '@lib/events/model';
import { isHeat } from './marker';

/** The picked events as they now stand in `events`, in rank order, even if they have since merged or changed id. */
export function liveVersions(picked: readonly HazardEvent[], events: readonly HazardEvent[]): readonly HazardEvent[] {
  if (picked.length <= 1 && picked.every((event) => events.includes(event))) return picked;
  const ids = new Set(picked.flatMap((event) => event.ids));
  // A heat cell has one id, and listing it would cost an array for each of thousands.
  return events.filter((event) => (isHeat(event) ? ids.has(event.id) : event.ids.some((id) => ids.has(id))));
}
