import { useMemo } from 'react';
import { useActiveFilter, useFilteredEvents } from '@hooks/useFilteredEvents';
import { usePlaces } from '@hooks/usePlaces';
import { changesAmong } from '@lib/catalog/changes';
import { useExplore, useSearched } from '@stores/explore';
import { useLastLook } from './useLastLook';
import { useListing } from './useListing';

/** Each part keeps its identity until it changes, so that typing redraws the list only for different results. */
export function useExploreState() {
  const filtered = useFilteredEvents();
  const query = useSearched();
  const { marks, sinceMs } = useLastLook();
  const changes = useMemo(() => changesAmong(filtered, marks), [filtered, marks]);
  const onlyChanges = useExplore(({ changesSinceMs }) => changesSinceMs === sinceMs);
  const isNarrowed = onlyChanges && !query;
  const ranked = useMemo(() => (isNarrowed ? [...changes.keys()] : filtered), [isNarrowed, changes, filtered]);

  const [place] = usePlaces();
  const order = useExplore((chosen) => (chosen.order === 'nearest' && !place ? 'severity' : chosen.order));
  const listing = useListing(ranked, query, order, order === 'nearest' ? place : undefined);
  const changesSinceMs = onlyChanges || changes.size > 0 ? sinceMs : undefined;
  return { filter: useActiveFilter(), filtered, listing, changes, changesSinceMs, onlyChanges };
}
