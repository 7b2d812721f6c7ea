import { allSeen } from '@lib/catalog/lastLook';
import type { SortOrder } from '@lib/catalog/sorting';
import { monitor } from '@platform/monitor';
import { createScreenStore } from './screenState';

interface ExploreChoices {
  text: string;
  order: SortOrder;
  /** Set while only what has changed is listed. It names the look, so that the next one opens on the whole list. */
  changesSinceMs?: number;
}

/** What the user has typed and chosen in Explore. It lasts until the app is closed. */
export const useExplore = createScreenStore<ExploreChoices>({ text: '', order: 'severity' });

export const useSearched = () => useExplore(({ text }) => text.trim());

export const typeSearch = (text: string) => useExplore.setState({ text });
export const sortBy = (order: SortOrder) => useExplore.setState({ order });
export const listChangesSince = (changesSinceMs: number | undefined) => useExplore.setState({ changesSinceMs });

export function markAllSeen(): void {
  listChangesSince(undefined);
  void monitor.lastLook.update(allSeen);
}
