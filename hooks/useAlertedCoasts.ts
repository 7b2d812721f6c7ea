import { useMemo } from 'react';
import { placesOf } from '@lib/places/place';
import { alertedCoasts } from '@lib/tsunami/myCoasts';
import { useSettings } from '@stores/settings';
import { useSituation } from '@stores/situation';

export function useAlertedCoasts() {
  const catalog = useSituation((situation) => situation.catalog);
  const settings = useSettings();
  return useMemo(
    () => (settings.enabledTypes.includes('tsunami') ? alertedCoasts(catalog, placesOf(settings)) : []),
    [catalog, settings],
  );
}
