import { useNavigation } from '@react-navigation/native';
import { placesOf } from '@lib/places/place';
import { monitor } from '@platform/monitor';
import { turnAlertsOn } from '@stores/alerts';

/** Turns alerts on, and goes on to ask for a place if there is none. Resolves to whether they are on. */
export function useEnableAlerts() {
  const navigation = useNavigation();
  return async () => {
    const on = await turnAlertsOn();
    if (on && placesOf(monitor.settings.get()).length === 0) navigation.navigate('PlacePicker', { purpose: 'here' });
    return on;
  };
}
