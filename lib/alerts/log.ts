import * as v from 'valibot';
import { isSameEvent, sourceOfId } from '@lib/events/identity';
import { LatLon } from '@lib/geo/distance';
import { HERE, isAtPlace, type Place } from '@lib/geo/place';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import type { RecordFormat } from '@lib/storage/userRecord';
import { EpochMs, lenient, listOf, readonlyArray, upgradeEach } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import type { WatchItem } from '@lib/watchlist/watchlist';
import { Facts, type Notice, type PlaceTold } from './notice';

const LogEntry = v.object({
  eventId: v.string(),
  notifiedAt: v.string(),
  /** Every id that the event has had. Hotspots announced together share one entry. */
  ids: readonlyArray(v.string()),
  type: v.picklist(HAZARD_TYPES),
  ...Facts.entries,
  /** The notification that told it, and how. Format 1 kept neither. */
  alertId: lenient(v.string()),
  delivery: lenient(v.picklist(['loud', 'quiet', 'summary'])),
  /** Where and when a quake began, by which another network's report of it is known. */
  origin: lenient(v.object({ ...LatLon.entries, startedMs: EpochMs })),
  /** Since when its sources have answered without it. */
  missingSinceMs: lenient(EpochMs),
});
export type LogEntry = v.InferOutput<typeof LogEntry>;

/** What the user has been told, oldest first. */
export type AlertLog = readonly LogEntry[];

export const alertLogFormat: RecordFormat<AlertLog> = {
  name: 'alert-log',
  version: 2,
  read: (data) => v.parse(listOf(LogEntry), data),
  upgrade: upgradeEach(v.looseObject({ placeIds: v.array(v.string()) }), ({ placeIds, ...entry }) => ({
    ...entry,
    places: placeIds.map((id) => ({ ids: [id] })),
  })),
};

export const originOf = ({ type, lat, lon, startedMs, placement }: HazardEvent) =>
  type === 'earthquake' && placement === 'point' ? { lat, lon, startedMs } : undefined;

export const logEntryFor = ({ event, ...facts }: Notice, now: number): LogEntry => ({
  eventId: event.id,
  notifiedAt: new Date(now).toISOString(),
  ids: event.ids,
  type: event.type,
  origin: originOf(event),
  ...facts,
});

export const isHotspotId = (id: string) => isHotspot({ source: sourceOfId(id) });

/** The id that stays with a place when the user leaves it. */
export const lastingId = ({ ids }: Pick<Place, 'ids'>) => ids.find((id) => id !== HERE) ?? HERE;

/**
 * Whether this was told to the place. What "Where I am" heard counts for a saved place only if it was heard there:
 * otherwise going home would cost the user home's own alert.
 */
export function wasToldTo(place: Place, told: PlaceTold): boolean {
  if (told.ids.includes(lastingId(place))) return true;
  return lastingId(told) === HERE && (told.point ? isAtPlace(told.point, place) : place.id === HERE);
}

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
