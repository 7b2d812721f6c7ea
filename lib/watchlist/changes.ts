import * as v from 'valibot';
import { reachOf } from '@lib/catalog/reach';
import { STATE_LABELS } from '@lib/events/describe';
import { magnitudeLabel } from '@lib/events/report';
import { EVENT_STATES, reportedState } from '@lib/events/status';
import { NamedPoint, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { BANDS, SEVERITIES } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { rankOf, Danger } from '@lib/model/tsunamiLevels';
import { LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { readonlyArray } from '@lib/util/fields';

/** A shade under 0.3, as 7.3 - 7.0 falls just short of it in floating point. */
const REAL_REVISION = 0.299;

export const WatchState = v.picklist(EVENT_STATES);

/** The facts whose change is news to someone following an event. A re-stamped time is not among them. */
export const WatchStatus = v.object({
  state: WatchState,
  severity: v.picklist(SEVERITIES),
  magnitude: v.optional(v.number()),
  danger: v.optional(Danger),
});
export type WatchStatus = v.InferOutput<typeof WatchStatus>;

export const watchStatusOf = (event: HazardEvent, state = reportedState(event)): WatchStatus => ({
  // A hotspot only grows old, which is no news.
  state: isHotspot(event) ? 'open' : state,
  severity: event.severity,
  magnitude: event.magnitude,
  danger: event.tsunami?.inForce,
});

/** An event's band at one of the user's places. A rise in it is news too. */
export const PlaceBand = v.object({
  ids: readonlyArray(v.string()),
  point: NamedPoint,
  severity: v.picklist(SEVERITIES),
});

export const bandsAt = (event: HazardEvent, places: readonly Place[], now: number) =>
  places.flatMap((place): v.InferOutput<typeof PlaceBand>[] => {
    const { ids, name, lat, lon } = place;
    const reach = reachOf(event, place, now);
    return reach ? [{ ids, point: { name, lat, lon }, severity: reach.severity }] : [];
  });

export interface Change {
  words: string;
  worse: boolean;
}

export function changesBetween(before: WatchStatus, after: WatchStatus): Change[] {
  const changes: Change[] = [];
  if (after.state !== before.state) {
    const worse = after.state === 'open';
    changes.push({ worse, words: worse ? 'Open again' : STATE_LABELS[after.state] });
  }
  if (after.danger && rankOf(after.danger) !== rankOf(before.danger)) {
    const worse = rankOf(after.danger) > rankOf(before.danger);
    const sameLevel = after.danger.level === before.danger?.level;
    changes.push({
      worse,
      words: sameLevel
        ? `${worse ? 'Higher' : 'Lower'} waves forecast`
        : `Highest level now ${LEVEL_WORDS[after.danger.level]}`,
    });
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
