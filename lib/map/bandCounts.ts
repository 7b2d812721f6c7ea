import { rememberPer } from '@lib/async/remember';
import { HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/events/model';
import type { Severity } from '@lib/events/severity';

const tallyOf = rememberPer((events: readonly HazardEvent[]) => {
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
