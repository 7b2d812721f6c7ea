import { useNavigation } from '@react-navigation/native';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { useSelfCheck } from '@hooks/useAlerts';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { BANDS } from '@lib/model/severity';
import { dotted } from '@lib/util/text';
import { useHazards } from '@stores/hazards';
import { useSettings } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { DisplaySettings } from './settings/DisplaySettings';
import { TypeSwitches } from './settings/TypeSwitches';

function AlertsLink() {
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

function SourcesLink() {
  const navigation = useNavigation();
  const { enabledCount, failed } = useSyncStatus();
  const total = useHazards(({ sources }) => sources.length);
  return (
    <LinkRow
      icon="satellite-alt"
      title="Sources"
      detail={dotted(`${enabledCount} of ${total} on`, failed.length > 0 && `${failed.length} not updating`)}
      detailColor={failed.length > 0 ? statusColors.caution : undefined}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <StackPage title="Settings">
      <RowGroup>
        <AlertsLink />
        <SourcesLink />
      </RowGroup>
      <DisplaySettings />
      <TypeSwitches />
      <RowGroup>
        <LinkRow
          icon="info-outline"
          title="About"
          detail="Privacy, credits and your data"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </StackPage>
  );
}
