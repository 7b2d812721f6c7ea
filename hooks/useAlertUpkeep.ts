import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE } from '@lib/format/duration';
import { refreshAlertAccess } from '@stores/alerts';
import { locate } from '@stores/places';
import { useSetting } from '@stores/settings';

const RELOCATE_EVERY_MS = 10 * MINUTE;

/** Keeps permissions, the background task and the position current, and notices changes made in system settings. */
export function useAlertUpkeep(): void {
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
