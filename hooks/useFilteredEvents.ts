import { useMemo } from 'react';
import { filterEvents, type EventFilter } from '@lib/events/filter';
import { useFilter } from '@stores/filters';
import { useSetting } from '@stores/settings';
import { useTabEvents, useWhileShown } from './useWhileShown';

/** A type hidden in Settings loses its chip, so it must not go on filtering unseen. */
export function useActiveFilter(): EventFilter {
  const filter = useWhileShown(useFilter, (state) => state);
  const enabledTypes = useSetting('enabledTypes');
  return useMemo(
    () => ({ ...filter, types: filter.types.filter((type) => enabledTypes.includes(type)) }),
    [filter, enabledTypes],
  );
}

/** The ranked events that pass the chips and the legend. */
export function useFilteredEvents() {
  const events = useTabEvents();
  const filter = useActiveFilter();
  return useMemo(() => filterEvents(events, filter), [events, filter]);
}
