import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { selfCheck } from '@lib/sync/selfCheck';
import { MINUTE } from '@lib/util/time';
import { refreshAlertAccess, useAlertAccess, useLastBackgroundCheck } from '@stores/alerts';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { locate } from '@stores/places';
import { useSetting, useSettings } from '@stores/settings';
import { useStorageTrouble } from '@stores/storageTrouble';

const RELOCATE_EVERY_MS = 10 * MINUTE;

/** Keeps permissions, the background task and the position current, and notices changes made in system settings. */
export function useAlertAccessRefresh(): void {
  const alertsOn = useSetting('alertsOn');
  const followsDevice = useSetting('manualLocation') === undefined;

  useEffect(() => {
    function renew() {
      if (!focusManager.isFocused()) return;
      void refreshAlertAccess();
      if (followsDevice) void locate({ ask: false });
    }
    renew();
    const timer = setInterval(renew, RELOCATE_EVERY_MS);
    const unsubscribe = focusManager.subscribe(renew);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [alertsOn, followsDevice]);
}

export const useSelfCheck = () =>
  selfCheck({
    ...useAlertAccess(),
    settings: useSettings(),
    lastCheckMs: useLastBackgroundCheck(),
    storageTrouble: useStorageTrouble(),
    sources: useHazards((hazards) => hazards.sources),
    now: useNow(),
  });
