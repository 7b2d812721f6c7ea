import { useMemo } from 'react';
import { filterEvents, type EventFilter } from '@lib/events/filter';
import { useFilter } from '@stores/filters';
import { useSetting } from '@stores/settings';
import { useSituation } from '@stores/situation';

/** A type hidden in Settings loses its chip, so it must not go on filtering unseen. */
export function useActiveFilter(): EventFilter {
  const filter = useFilter();
  const enabledTypes = useSetting('enabledTypes');
  return useMemo(
    () => ({ ...filter, types: filter.types.filter((type) => enabledTypes.includes(type)) }),
    [filter, enabledTypes],
  );
}

/** The ranked events that pass the chips and the legend. */
export function useFilteredEvents() {
  const events = useSituation((situation) => situation.events);
  const filter = useActiveFilter();
  return useMemo(() => filterEvents(events, filter), [events, filter]);
}
