import { useNavigation } from '@react-navigation/native';
import { Notice } from '@components/ui/Notice';
import { useSelfCheck } from '@hooks/useAlerts';
import { useLocating } from '@stores/places';
import { useSetting } from '@stores/settings';

/** Alerts never sit silently on: whatever stops them is said here. Failing sources have notices of their own. */
export function AlertProblem() {
  const navigation = useNavigation();
  const alertsOn = useSetting('alertsOn');
  const locating = useLocating(({ busy }) => busy);
  const finding = useSelfCheck().find(
    ({ subject, problem }) => problem && subject !== 'Sources' && !(subject === 'Position' && locating),
  );
  if (!alertsOn || !finding?.problem) return null;
  return (
    <Notice
      icon="notifications-off"
      text={finding.problem}
      onPress={() =>
        finding.subject === 'Position'
          ? navigation.navigate('PlacePicker', { purpose: 'here' })
          : navigation.navigate('AlertSelfCheck')
      }
    />
  );
}
