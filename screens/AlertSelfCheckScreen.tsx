import { useRemedies } from '@components/alerts/useRemedies';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import { useSelfCheck } from '@hooks/useAlerts';
import type { Finding } from '@lib/sync/selfCheck';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { colors } from '@theme/tokens';
import { TestAlertRow } from './alerts/TestAlertRow';

const MARKS = {
  problem: { icon: 'error', iconColor: statusColors.caution },
  unconfirmed: { icon: 'help-outline', iconColor: colors.muted },
  good: { icon: 'check-circle', iconColor: statusColors.good },
} as const;

function FindingRow({ finding: { subject, detail, problem, unconfirmed, remedy } }: { finding: Finding }) {
  const remedies = useRemedies();
  const row = { ...MARKS[problem ? 'problem' : unconfirmed ? 'unconfirmed' : 'good'], title: subject, detail };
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
