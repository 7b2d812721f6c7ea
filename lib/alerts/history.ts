import * as v from 'valibot';
import { snapshotOf, StoredSnapshot } from '@lib/events/snapshot';
import { SEVERITIES } from '@lib/model/severity';
import type { RecordFormat } from '@lib/storage/userRecord';
import { EpochMs, lenient, listOf } from '@lib/util/fields';
import type { Alert } from './alert';

export const HISTORY_LIMIT = 100;
/** A summary can speak for thousands of hotspots. The history keeps the worst. */
const EVENTS_PER_ENTRY = 100;

const PastAlert = v.object({
  title: v.string(),
  body: v.string(),
  reason: v.string(),
  severity: v.picklist(SEVERITIES),
  quiet: v.boolean(),
  eventIds: v.array(v.string()),
  /** Lets the alert open offline, and after its event has left the feeds. */
  event: lenient(StoredSnapshot),
  firedMs: EpochMs,
  /** False if the app was stopped while the alert was being handed to the system. */
  confirmed: v.boolean(),
});
export type PastAlert = v.InferOutput<typeof PastAlert>;

/** Newest first. */
export const alertHistoryFormat: RecordFormat<readonly PastAlert[]> = {
  name: 'alert-history',
  version: 1,
  read: (data) => v.parse(listOf(PastAlert), data),
};

export const pastAlertOf = (
  { title, body, reason, severity, quiet, eventIds, event }: Alert,
  firedMs: number,
): PastAlert => ({
  title,
  body,
  reason,
  severity,
  quiet,
  eventIds: eventIds.slice(0, EVENTS_PER_ENTRY),
  event: event && snapshotOf(event),
  firedMs,
  confirmed: false,
});
