import { useRemedies } from '@components/alerts/useRemedies';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { useSelfCheck } from '@hooks/useAlerts';
import type { Finding } from '@lib/sync/selfCheck';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { TestAlertRow } from './alerts/TestAlertRow';

function FindingRow({ finding: { subject, detail, problem, remedy } }: { finding: Finding }) {
  const remedies = useRemedies();
  const row = {
    icon: problem ? 'error' : 'check-circle',
    iconColor: problem ? statusColors.caution : statusColors.good,
    title: subject,
    detail,
  } as const;
  // Sound storage has no page to lead to.
  return remedy === 'storage' && !problem ? <InfoRow {...row} /> : <LinkRow {...row} onPress={remedies[remedy]} />;
}

export function AlertSelfCheckScreen() {
  const findings = useSelfCheck();
  const alertsOn = useSetting('alertsOn');
  return (
    <StackPage title="Self-check">
      <Text variant="meta">
        {alertsOn ? 'An alert needs all of these.' : 'Alerts are off. Once they are on, an alert needs all of these.'}
      </Text>
      <RowGroup>
        {findings.map((finding) => (
          <FindingRow key={finding.subject} finding={finding} />
        ))}
      </RowGroup>
      <RowGroup>
        <TestAlertRow />
      </RowGroup>
    </StackPage>
  );
}
