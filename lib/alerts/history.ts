import * as v from 'valibot';
import { snapshotOf } from '@lib/events/snapshot';
import { SEVERITIES } from '@lib/model/severity';
import type { RecordFormat } from '@lib/storage/userRecord';
import { EpochMs, lenient, listOf, upgradeEach } from '@lib/util/fields';
import { Notice, Summary } from './notice';

const HISTORY_LIMIT = 100;
/** A summary can speak for thousands of hotspots. The history keeps those that matter most. */
const NOTICES_PER_ALERT = 100;
const FEWEST_NOTICES = 3;

const Worded = v.object({
  title: v.string(),
  body: v.string(),
  reason: v.string(),
  severity: v.picklist(SEVERITIES),
  quiet: v.boolean(),
  eventIds: v.array(v.string()),
});

const PastAlert = v.pipe(
  v.object({
    id: lenient(v.string()),
    firedMs: EpochMs,
    /** One, or a summary's many. Their events open offline, and after they have left the feeds. */
    notices: listOf(Notice),
    summary: lenient(Summary),
    /** Format 1 kept words in place of facts. */
    worded: lenient(Worded),
  }),
  v.check(({ notices, summary, worded }) => Boolean(notices[0] ?? summary ?? worded)),
);
export type PastAlert = v.InferOutput<typeof PastAlert>;

/** Newest first. */
export type AlertHistory = readonly PastAlert[];

export const alertHistoryFormat: RecordFormat<AlertHistory> = {
  name: 'alert-history',
  version: 2,
  read: (data) => v.parse(listOf(PastAlert), data),
  upgrade: upgradeEach(
    v.object({ ...Worded.entries, firedMs: EpochMs, event: v.optional(v.unknown()) }),
    ({ firedMs, event, ...worded }) => ({ firedMs, notices: event ? [{ places: [], event }] : [], worded }),
  ),
};

export const eventsIn = (history: AlertHistory) => history.flatMap(({ notices }) => notices.map(({ event }) => event));

const BULK = { description: undefined, footprint: undefined, segments: undefined, track: undefined };

const keeping = (count: number, leftOut?: typeof BULK) => (alert: PastAlert) => ({
  ...alert,
  notices: alert.notices
    .slice(0, count)
    .map((notice) => ({ ...notice, event: { ...snapshotOf(notice.event), ...leftOut } })),
});

/**
 * Android cannot read back a value of 2 MB. Each alert is kept in the fullest form with which it and all newer ones
 * stay within that form's number of characters.
 */
const FORMS = [
  { limit: 400_000, keep: keeping(NOTICES_PER_ALERT) },
  { limit: 800_000, keep: keeping(NOTICES_PER_ALERT, BULK) },
  { limit: 1_200_000, keep: keeping(FEWEST_NOTICES, BULK) },
];

/** Adds alerts in the order in which they were shown. One that was shown but not logged before is listed once. */
export function withPastAlerts(history: AlertHistory, shown: readonly PastAlert[]): AlertHistory {
  const earlier = history.filter(({ id }) => !shown.some((alert) => alert.id === id));
  let size = 0;
  return [...[...shown].reverse(), ...earlier].slice(0, HISTORY_LIMIT).flatMap((alert) => {
    for (const { limit, keep } of FORMS) {
      const kept = keep(alert);
      const grown = size + JSON.stringify(kept).length;
      if (grown > limit) continue;
      size = grown;
      return kept;
    }
    return [];
  });
}
