import * as v from 'valibot';
import type { HazardEvent } from '@lib/events/model';
import { magnitudeLabel } from '@lib/events/quake';
import { BANDS, SEVERITIES } from '@lib/events/severity';

/** A shade under 0.3, as 7.3 - 7.0 falls just short of it in floating point. */
const REAL_REVISION = 0.299;

export const WatchState = v.picklist(['open', 'closed', 'unreported']);
export type WatchState = v.InferOutput<typeof WatchState>;

export const WATCH_STATE_LABELS: Record<WatchState, string> = {
  open: 'Open',
  closed: 'Closed',
  unreported: 'No longer reported',
};

/** The facts whose change is news to someone following an event. A re-stamped time is not among them. */
export const Standing = v.object({
  state: WatchState,
  severity: v.picklist(SEVERITIES),
  magnitude: v.optional(v.number()),
});
export type Standing = v.InferOutput<typeof Standing>;

export const standingOf = (event: HazardEvent, state: WatchState = event.status): Standing => ({
  state,
  severity: event.severity,
  magnitude: event.magnitude,
});

export interface Change {
  words: string;
  worse: boolean;
}

export function changesBetween(before: Standing, after: Standing): Change[] {
  const changes: Change[] = [];
  if (after.state !== before.state) {
    const worse = after.state === 'open';
    changes.push({ worse, words: worse ? 'Open again' : WATCH_STATE_LABELS[after.state] });
  }
  if (after.magnitude !== undefined && !(Math.abs(after.magnitude - (before.magnitude ?? NaN)) < REAL_REVISION)) {
    const words =
      before.magnitude === undefined ? 'Magnitude now known' : `Revised from ${magnitudeLabel(before.magnitude)}`;
    changes.push({ worse: after.magnitude > (before.magnitude ?? 0), words });
  }
  if (after.severity !== before.severity) {
    const worse = BANDS[after.severity].from > BANDS[before.severity].from;
    changes.push({
      worse,
      words: `${worse ? 'Raised' : 'Lowered'} from ${BANDS[before.severity].label} to ${BANDS[after.severity].label}`,
    });
  }
  return changes;
}
