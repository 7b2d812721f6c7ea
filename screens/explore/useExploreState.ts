import { useEffect, useMemo, useState } from 'react';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { useTabEvents } from '@hooks/useWhileShown';
import { buildSearchIndex, searchEvents, type SearchIndex } from '@lib/catalog/search';
import { filterEvents } from '@lib/events/filter';
import type { HazardEvent } from '@lib/model/event';
import { counted } from '@lib/util/text';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';

/** Building the index names every hotspot, so it waits until someone means to search. */
function useSearchIndex(events: readonly HazardEvent[], wanted: boolean) {
  const [index, setIndex] = useState<SearchIndex>();
  useEffect(() => {
    if (!wanted) return undefined;
    let current = true;
    void buildSearchIndex(events).then((built) => current && setIndex(built));
    return () => void (current = false);
  }, [events, wanted]);
  return index;
}

export function useExploreState(searched: string) {
  const all = useTabEvents();
  const sourceCount = useHazards(
    ({ sources }) => sources.filter((state) => state.enabled && state.lastSuccessAt).length,
  );
  const dayRange = useSetting('dayRange');
  const filter = useActiveFilter();
  const [searchOpened, setSearchOpened] = useState(false);
  const index = useSearchIndex(all, searchOpened || searched !== '');

  const events = useMemo(() => {
    const found = searched ? index && searchEvents(index, searched) : all;
    return found && filterEvents(found, filter);
  }, [all, index, searched, filter]);

  const total =
    sourceCount > 0 ? `${counted(all.length, 'event')} from ${counted(sourceCount, 'source')}` : 'Hazards worldwide';
  return {
    summary: `${total} · last ${dayRange} days`,
    prepareSearch: () => setSearchOpened(true),
    events,
    filter,
  };
}
