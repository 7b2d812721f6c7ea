import * as v from 'valibot';
import { isSameEvent, sourceOfId } from '@lib/events/identity';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { Danger } from '@lib/model/tsunamiLevels';
import type { RecordFormat } from '@lib/storage/userRecord';
import { EpochMs, lenient, listOf } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import { WatchStatus } from '@lib/watchlist/changes';
import type { WatchItem } from '@lib/watchlist/watchlist';

const CoastTold = v.object({
  news: v.picklist(['raised', 'lowered', 'ended', 'unknown', 'unnamed']),
  danger: lenient(Danger),
  /** The bulletin that it came from. */
  threadId: lenient(v.string()),
  issuedMs: EpochMs,
});
export type CoastTold = v.InferOutput<typeof CoastTold>;

const LogEntry = v.object({
  eventId: v.string(),
  notifiedAt: v.string(),
  /** Every id that the event has had. Hotspots announced together share one entry. */
  ids: v.pipe(v.array(v.string()), v.readonly()),
  type: v.picklist(HAZARD_TYPES),
  /** The places that were told the event is near. */
  placeIds: v.array(v.string()),
  /** What was said about a watched event, and which starring of it that was. */
  watched: lenient(v.object({ savedAt: v.string(), standing: WatchStatus })),
  /** What those places were told about their coast. */
  coast: lenient(CoastTold),
  /** Since when its sources have answered without it. */
  missingSinceMs: lenient(EpochMs),
});
export type LogEntry = v.InferOutput<typeof LogEntry>;

/** What the user has been told, oldest first. */
export type AlertLog = readonly LogEntry[];

export const alertLogFormat: RecordFormat<AlertLog> = {
  name: 'alert-log',
  version: 1,
  read: (data) => v.parse(listOf(LogEntry), data),
};

export const logEntryFor = ({ id, ids, type }: HazardEvent, now: number, told: Partial<LogEntry>): LogEntry => ({
  eventId: id,
  notifiedAt: new Date(now).toISOString(),
  ids,
  type,
  placeIds: [],
  ...told,
});

export const isHotspotId = (id: string) => isHotspot({ source: sourceOfId(id) });

const positionsById = memoizeWeak((log: AlertLog) => {
  const index = new Map<string, number[]>();
  log.forEach(({ ids }, position) => ids.forEach((id) => index.set(id, [...(index.get(id) ?? []), position])));
  return index;
});

function entriesUnder(log: AlertLog, ids: readonly string[]): LogEntry[] {
  const positions = new Set(ids.flatMap((id) => positionsById(log).get(id) ?? []));
  return [...positions]
    .sort((a, b) => a - b)
    .map((position) => log[position]!)
    .filter((entry) => isSameEvent(entry, { ids }));
}

/** Entries under any id that the event has or, by the log's own account, has had. Oldest first. */
export function entriesAbout(log: AlertLog, { ids }: HazardEvent): LogEntry[] {
  const direct = entriesUnder(log, ids);
  const formerIds = direct.flatMap((entry) => (isHotspotId(entry.eventId) ? [] : entry.ids));
  return formerIds.every((id) => ids.includes(id)) ? direct : entriesUnder(log, [...ids, ...formerIds]);
}

/** The last change that the user heard of since starring an event. */
export const lastToldOf = (log: AlertLog, { lastSnapshot, savedAt }: WatchItem) =>
  entriesAbout(log, lastSnapshot)
    .filter(({ watched }) => watched?.savedAt === savedAt)
    .at(-1);
