import { useEnableAlerts } from '@components/alerts/useEnableAlerts';
import { openSystemSettings } from '@components/ui/openLink';
import { LinkRow, RowGroup, SwitchRow } from '@components/ui/Rows';
import { useSelfCheck } from '@hooks/useAlerts';
import { useAlertAccess } from '@stores/alerts';
import { changeSettings, useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { colors } from '@theme/tokens';

export function MainSwitch() {
  const denied = useAlertAccess(({ permission }) => permission === 'denied');
  const on = useSetting('alertsOn') && !denied;
  const enableAlerts = useEnableAlerts();
  const background = useSelfCheck().find(({ subject }) => subject === 'Background checks');
  const status = on ? background?.detail : 'Be told once when something serious is near';
  return (
    <RowGroup>
      <SwitchRow
        icon={on ? 'notifications-active' : 'notifications-off'}
        iconColor={on ? colors.accentText : undefined}
        title="Alerts"
        detail={denied ? 'Notifications are off for Terrawake. Allow them in system settings.' : status}
        detailColor={denied ? statusColors.caution : undefined}
        value={on}
        disabled={denied}
        onChange={(wanted) => (wanted ? enableAlerts() : changeSettings({ alertsOn: false }))}
      />
      {denied && (
        <LinkRow icon="settings" title="Open system settings" trailingIcon="open-in-new" onPress={openSystemSettings} />
      )}
    </RowGroup>
  );
}
