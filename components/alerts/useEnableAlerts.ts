import { useNavigation } from '@react-navigation/native';
import { showToast } from '@components/ui/toast/showToast';
import { placesOf } from '@lib/geo/place';
import { nameList } from '@lib/util/text';
import { turnAlertsOn } from '@stores/alerts';
import { currentSettings } from '@stores/settings';

/** Turns alerts on and says so, and goes on to ask for a place if there is none. Resolves to whether they are on. */
export function useEnableAlerts() {
  const navigation = useNavigation();
  return async () => {
    if (!(await turnAlertsOn())) return false;
    const names = nameList(placesOf(currentSettings()).map(({ name }) => name));
    showToast({
      icon: 'notifications-active',
      title: 'Alerts are on',
      detail: names ? `They cover ${names}.` : 'Next, they need a place to cover.',
    });
    if (!names) navigation.navigate('PlacePicker', { purpose: 'here' });
    return true;
  };
}
