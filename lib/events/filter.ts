import { HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/model/event';
import { BANDS, type Severity } from '@lib/model/severity';
import { memoizeWeak } from '@lib/util/memoize';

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

const tallyOf = memoizeWeak((events: readonly HazardEvent[]) => {
  const tally: Record<Severity, Partial<Record<HazardType, number>>> = {
    minor: {},
    moderate: {},
    severe: {},
    extreme: {},
  };
  for (const { severity, type } of events) tally[severity][type] = (tally[severity][type] ?? 0) + 1;
  return tally;
});

/** How many events of the given types are in a band. No types means every type. */
export const countInBand = (events: readonly HazardEvent[], types: readonly HazardType[], severity: Severity) =>
  (types.length > 0 ? types : HAZARD_TYPES).reduce((sum, type) => sum + (tallyOf(events)[severity][type] ?? 0), 0);
