import { useEffect, useRef } from 'react';
import { showToast } from '@components/ui/toast/showToast';
import { newlyUnserved } from '@lib/catalog/unservedCoasts';
import { cannotWarn, NOT_SERVED } from '@lib/model/tsunamiWording';
import { nameList } from '@lib/util/text';
import { useSettings } from '@stores/settings';
import { statusColors } from '@theme/severity';

/** Says so if no tsunami alert can ever come for a place, whether the user chose it or the device found it. */
export function useUnservedCoastNote(): void {
  const settings = useSettings();
  const previous = useRef(settings);
  useEffect(() => {
    const names = nameList(newlyUnserved(previous.current, settings).map(({ name }) => name));
    previous.current = settings;
    if (names)
      showToast({
        important: true,
        icon: 'tsunami',
        color: statusColors.caution,
        title: cannotWarn(names),
        detail: NOT_SERVED,
      });
  }, [settings]);
}
