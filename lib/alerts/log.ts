import * as v from 'valibot';
import { rememberPer } from '@lib/async/remember';
import { findEvent, sameItems, type Catalog } from '@lib/events/catalog';
import { isSameEvent, joinIds, sourceOfId } from '@lib/events/identity';
import { HAZARD_TYPES, type HazardEvent } from '@lib/events/model';
import { DAY } from '@lib/format/duration';
import { HISTORY_MS } from '@lib/sources/history';
import { lenient } from '@lib/sources/parse/fields';
import type { SourceId } from '@lib/sources/profiles';
import { listOf, type RecordFormat } from '@lib/storage/userRecord';
import { Standing } from '@lib/watchlist/standing';

const LogEntry = v.object({
  eventId: v.string(),
  notifiedAt: v.string(),
  /** Every id that the event has had. Heat cells announced together share one entry. */
  ids: v.pipe(v.array(v.string()), v.readonly()),
  type: v.picklist(HAZARD_TYPES),
  /** The places that were told the event is near. */
  placeIds: v.array(v.string()),
  /** What was said about a watched event, and which starring of it that was. */
  watched: lenient(v.object({ savedAt: v.string(), standing: Standing })),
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

export const isHeatId = (id: string) => sourceOfId(id) === 'firms';

const positionsById = rememberPer((log: AlertLog) => {
  const index = new Map<string, number[]>();
  log.forEach(({ ids }, position) => ids.forEach((id) => index.set(id, [...(index.get(id) ?? []), position])));
  return index;
});

/** Entries under any of the event's ids, oldest first. */
export function entriesAbout(log: AlertLog, { ids }: HazardEvent): LogEntry[] {
  const positions = new Set(ids.flatMap((id) => positionsById(log).get(id) ?? []));
  return [...positions]
    .sort((a, b) => a - b)
    .map((position) => log[position]!)
    .filter((entry) => isSameEvent(entry, { ids }));
}

/** Quakes and heat cells can alert for a day, and heat silences its neighbours for a week. */
const BRIEFLY_KEPT_MS = 8 * DAY;

/**
 * Adds the ids that logged events have gained, and forgets those that can never alert again.
 * Only an answering source can show that an event is gone.
 */
export function tendLog(log: AlertLog, catalog: Catalog, answering: readonly SourceId[], now: number): AlertLog {
  const tended = log.flatMap((entry) => {
    const source = sourceOfId(entry.eventId);
    const event = findEvent(catalog, entry);
    const isBrief = entry.type === 'earthquake' || source === 'firms' || source === 'nws';
    const isOld = now - Date.parse(entry.notifiedAt) > (isBrief ? BRIEFLY_KEPT_MS : HISTORY_MS);
    if (isOld && answering.includes(source) && (!event || source === 'firms')) return [];
    const ids = event && isSameEvent(entry, event) ? joinIds(entry.ids, event.ids) : entry.ids;
    return ids === entry.ids ? entry : { ...entry, ids };
  });
  return sameItems(tended, log) ? log : tended;
}
