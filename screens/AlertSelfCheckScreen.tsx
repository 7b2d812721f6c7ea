import { useNavigation } from '@react-navigation/native';
import { openSystemSettings } from '@components/ui/openLink';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { useSelfCheck } from '@hooks/useAlerts';
import type { Finding } from '@lib/sync/selfCheck';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { TestAlertRow } from './alerts/TestAlertRow';

export function AlertSelfCheckScreen() {
  const navigation = useNavigation();
  const findings = useSelfCheck();
  const alertsOn = useSetting('alertsOn');
  const remedies: Record<Finding['subject'], () => void> = {
    Notifications: openSystemSettings,
    Position: () => navigation.navigate('PlacePicker', { purpose: 'here' }),
    'Background checks': openSystemSettings,
    Delivery: () => navigation.navigate('AlertHistory'),
    Sources: () => navigation.navigate('Sources'),
  };
  return (
    <StackPage title="Self-check">
      <Text variant="meta">
        {alertsOn ? 'An alert needs all of these.' : 'Alerts are off. Once they are on, an alert needs all of these.'}
      </Text>
      <RowGroup>
        {findings.map(({ subject, detail, problem }) => (
          <LinkRow
            key={subject}
            icon={problem ? 'error' : 'check-circle'}
            iconColor={problem ? statusColors.caution : statusColors.good}
            title={subject}
            detail={detail}
            onPress={remedies[subject]}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <TestAlertRow />
      </RowGroup>
    </StackPage>
  );
}
