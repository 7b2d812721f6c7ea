import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { placesOf } from '@lib/geo/place';
import { selfCheck } from '@lib/sync/selfCheck';
import { MINUTE } from '@lib/util/time';
import { monitor } from '@platform/monitor';
import {
  refreshAlertAccess,
  turnAlertsOn,
  useAlertAccess,
  useAlertHistory,
  useLastBackgroundCheck,
} from '@stores/alerts';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { locate } from '@stores/places';
import { useSetting, useSettings } from '@stores/settings';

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

/** Turns alerts on, and goes on to ask for a place if there is none. Resolves to whether they are on. */
export function useEnableAlerts() {
  const navigation = useNavigation();
  return async () => {
    const on = await turnAlertsOn();
    if (on && placesOf(monitor.settings.get()).length === 0) navigation.navigate('PlacePicker', { purpose: 'here' });
    return on;
  };
}

export const useSelfCheck = () =>
  selfCheck({
    ...useAlertAccess(),
    settings: useSettings(),
    lastCheckMs: useLastBackgroundCheck(),
    history: useAlertHistory(),
    sources: useHazards((hazards) => hazards.sources),
    now: useNow(),
  });
