import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '@components/ui/Rows';
import { useSelfCheck } from '@hooks/useSelfCheck';
import { BANDS } from '@lib/events/severity';
import { useSettings } from '@stores/settings';
import { statusColors } from '@theme/severity';

export function AlertsLink() {
  const navigation = useNavigation();
  const { alertsOn, alertMinSeverity } = useSettings();
  const problem = useSelfCheck().find((finding) => alertsOn && finding.problem)?.problem;
  return (
    <LinkRow
      icon="notifications"
      title="Alerts"
      detail={problem ?? (alertsOn ? `On, from ${BANDS[alertMinSeverity].label}` : 'Off')}
      detailColor={problem && statusColors.caution}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
