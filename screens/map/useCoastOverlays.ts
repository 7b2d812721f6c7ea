import { useMemo } from 'react';
import { coastOverlays } from '@components/tsunami/coastLook';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { filterEvents } from '@lib/events/filter';
import { spaceDots } from '@lib/map/overlay';
import { useSetting } from '@stores/settings';
import { useSituation } from '@stores/situation';

/** The alerted coasts of every open tsunami that the filters let through. */
export function useCoastOverlays(worldWidth: number) {
  const tsunamis = useSituation(({ catalog }) => catalog.shelves.tsunami?.ranked);
  const shown = useSetting('enabledTypes').includes('tsunami');
  const filter = useActiveFilter();
  return useMemo(
    () =>
      filterEvents((shown && tsunamis) || [], filter).flatMap(({ status, dossier }) =>
        status === 'open' ? spaceDots(coastOverlays(dossier), worldWidth) : [],
      ),
    [tsunamis, shown, filter, worldWidth],
  );
}
