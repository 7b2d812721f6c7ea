import * as v from 'valibot';
import { isSameEvent } from '@lib/events/identity';
import { snapshotOf, StoredSnapshot } from '@lib/events/snapshot';
import { asOf, stateOf } from '@lib/events/status';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import type { RecordFormat } from '@lib/storage/userRecord';
import { lenient, listOf } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import { compareText } from '@lib/util/text';
import { bandsAt, changesBetween, PlaceBand, WatchState, WatchStatus, watchStatusOf } from './changes';

/** Keeps the stored list within what Android can read back as one value. */
export const WATCH_LIMIT = 200;

const WatchItem = v.object({
  /** The id that the event had when it was starred. `lastSnapshot.ids` holds every id since. */
  eventId: v.string(),
  savedAt: v.fallback(v.string(), ''),
  lastSnapshot: StoredSnapshot,
  lastSeenUpdatedAt: v.fallback(v.string(), ''),
  state: v.fallback(WatchState, 'open'),
  whenStarred: lenient(WatchStatus),
  bandsWhenStarred: lenient(v.array(PlaceBand)),
  whenLastOpened: lenient(WatchStatus),
});
export type WatchItem = v.InferOutput<typeof WatchItem>;
export type Watchlist = readonly WatchItem[];

export const watchlistFormat: RecordFormat<Watchlist> = {
  name: 'watchlist',
  version: 2,
  read: (data) => v.parse(listOf(WatchItem), data),
};

/** Two starred reports can merge into one event. Both entries are kept, since the reports can part again. */
export const entriesFor = (watchlist: Watchlist, event: { ids: readonly string[] }): Watchlist =>
  watchlist.filter((item) => isSameEvent(item.lastSnapshot, event));

/** The entry that speaks for an event: one with changes to show, or else the newest. */
export function findWatched(watchlist: Watchlist, event: { ids: readonly string[] }): WatchItem | undefined {
  const entries = entriesFor(watchlist, event);
  return entries.find((item) => unseenChanges(item).length > 0) ?? entries[0];
}

/** One entry for each event. */
export const distinctWatched = memoizeWeak((watchlist: Watchlist): Watchlist =>
  watchlist.filter((item) => findWatched(watchlist, item.lastSnapshot) === item),
);

export function withWatched(
  watchlist: Watchlist,
  event: HazardEvent,
  now: number,
  places?: readonly Place[],
): Watchlist {
  if (findWatched(watchlist, event)) return watchlist;
  const lastSnapshot = snapshotOf(asOf(event, now));
  const item: WatchItem = {
    eventId: event.id,
    savedAt: new Date(now).toISOString(),
    lastSnapshot,
    lastSeenUpdatedAt: event.updatedAt,
    state: stateOf(event, now),
    whenStarred: watchStatusOf(lastSnapshot),
    bandsWhenStarred: places && bandsAt(event, places, now),
  };
  return [item, ...watchlist];
}

export const withoutWatched = (watchlist: Watchlist, event: HazardEvent): Watchlist =>
  watchlist.filter((item) => !isSameEvent(item.lastSnapshot, event));

/** Puts removed entries back where they stood. */
export function withRestored(watchlist: Watchlist, removed: Watchlist): Watchlist {
  const others = removed.reduce((items, { lastSnapshot }) => withoutWatched(items, lastSnapshot), watchlist);
  return [...removed, ...others].sort((a, b) => compareText(b.savedAt, a.savedAt));
}

/** What has changed since the entry was last opened. */
export function unseenChanges({ lastSnapshot, state, whenStarred, whenLastOpened = whenStarred }: WatchItem) {
  return whenLastOpened ? changesBetween(whenLastOpened, watchStatusOf(lastSnapshot, state)) : [];
}

export const withOpened = (watchlist: Watchlist, opened: WatchItem): Watchlist =>
  watchlist.map((item) => {
    const { lastSnapshot, state } = item;
    return isSameEvent(lastSnapshot, opened.lastSnapshot)
      ? { ...item, lastSeenUpdatedAt: lastSnapshot.updatedAt, whenLastOpened: watchStatusOf(lastSnapshot, state) }
      : item;
  });
