import type { HazardEvent, HazardType } from './model';
import { BANDS, type Severity } from './severity';

export interface EventFilter {
  /** Empty means every type. */
  types: readonly HazardType[];
  minSeverity: Severity;
}

export const NO_FILTER: EventFilter = { types: [], minSeverity: 'minor' };

export const isFiltering = ({ types, minSeverity }: EventFilter) => types.length > 0 || minSeverity !== 'minor';

export function filterEvents(events: readonly HazardEvent[], filter: EventFilter): readonly HazardEvent[] {
  if (!isFiltering(filter)) return events;
  const { types } = filter;
  const { from } = BANDS[filter.minSeverity];
  return events.filter((event) => event.severityScore >= from && (types.length === 0 || types.includes(event.type)));
}
