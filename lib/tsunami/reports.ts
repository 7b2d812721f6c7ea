import type { HazardEvent } from '@lib/events/model';
import type { Thread } from './bulletin';
import { isAlertThread, tsunamiEvent } from './event';

/** One center's reports: one for each of its events that has an alert. Information alone makes no event. */
export function reportsOfThreads(threads: readonly Thread[]): HazardEvent[] {
  const eventIds = new Set(threads.filter(isAlertThread).map(({ eventId }) => eventId));
  return [...eventIds].map((id) => tsunamiEvent(threads.filter(({ eventId }) => eventId === id)));
}
