import { useStore } from 'zustand';
import type { HazardEvent } from '@lib/events/model';
import { findWatched, WATCH_LIMIT, withoutWatched, withWatched } from '@lib/watchlist/watchlist';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';

export const useWatchItem = (event: HazardEvent) =>
  useStore(monitor.watchlist.store, ({ value }) => findWatched(value, event));

/** False when the list is full. */
export function watch(event: HazardEvent): boolean {
  if (monitor.watchlist.get().length >= WATCH_LIMIT) return false;
  void monitor.watchlist.update((items) => withWatched(items, event, wiring.now()));
  return true;
}

export const unwatch = (event: HazardEvent) => void monitor.watchlist.update((items) => withoutWatched(items, event));
