import { useStore } from 'zustand';
import { placesOf } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { currentVersion } from '@lib/sync/hazardState';
import {
  distinctWatched,
  entriesFor,
  findWatched,
  unseenChanges,
  WATCH_LIMIT,
  withOpened,
  withoutWatched,
  withRestored,
  withWatched,
  type WatchItem,
} from '@lib/watchlist/watchlist';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';

export const useWatchlist = () => useStore(monitor.watchlist.store, ({ value }) => distinctWatched(value));

export const useWatchItem = (event: HazardEvent) =>
  useStore(monitor.watchlist.store, ({ value }) => findWatched(value, event));

/** False when the list is full. */
export function watch(event: HazardEvent): boolean {
  const watchlist = monitor.watchlist.get();
  if (watchlist.length >= WATCH_LIMIT && !findWatched(watchlist, event)) return false;
  const places = placesOf(monitor.settings.get());
  // A rise is judged on the listed event, whose details can differ from the sheet's.
  const listed = currentVersion(monitor.hazards.getState(), event, wiring.now());
  void monitor.watchlist.update((items) => withWatched(items, listed, wiring.now(), places));
  return true;
}

/** Returns the function that undoes it. */
export function unwatch(event: HazardEvent): () => void {
  const removed = entriesFor(monitor.watchlist.get(), event);
  void monitor.watchlist.update((items) => withoutWatched(items, event));
  return () => void monitor.watchlist.update((items) => withRestored(items, removed));
}

export function markOpened(item: WatchItem): void {
  if (item.lastSeenUpdatedAt === item.lastSnapshot.updatedAt && unseenChanges(item).length === 0) return;
  void monitor.watchlist.update((items) => withOpened(items, item));
}
