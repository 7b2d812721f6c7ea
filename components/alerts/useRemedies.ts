import { useNavigation } from '@react-navigation/native';
import { openSystemSettings } from '@components/ui/openLink';
import type { Remedy } from '@lib/sync/selfCheck';
import { areSettingsDamaged, retryStorage } from '@stores/storageTrouble';

export function useRemedies(): Record<Remedy, () => void> {
  const navigation = useNavigation();
  const alerts = () => navigation.navigate('Alerts', undefined, { pop: true });
  return {
    system: openSystemSettings,
    place: () => navigation.navigate('PlacePicker', { purpose: 'here' }),
    sources: () => navigation.navigate('Sources'),
    settings: () => navigation.navigate('Settings'),
    alerts,
    alertTypes: () => navigation.navigate('AlertTypes'),
    storage() {
      if (areSettingsDamaged()) alerts();
      retryStorage();
    },
  };
}
