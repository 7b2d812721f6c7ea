import { useNavigation } from '@react-navigation/native';
import { Notice } from '@components/ui/Notice';
import { useSelfCheck } from '@hooks/useAlerts';
import type { Finding } from '@lib/sync/selfCheck';
import { useLocating } from '@stores/places';
import { useSetting } from '@stores/settings';
import { useRemedies } from './useRemedies';

/** Storage trouble counts even while alerts are off, since it may be why they are. */
function useProblems(): Finding[] {
  const alertsOn = useSetting('alertsOn');
  const locating = useLocating(({ busy }) => busy);
  return useSelfCheck().filter(
    ({ subject, problem }) => problem && (alertsOn || subject === 'Storage') && !(subject === 'Position' && locating),
  );
}

function ProblemNotice({ finding: { problem = '', remedy, quiet } }: { finding: Finding }) {
  const navigation = useNavigation();
  // What to change in system settings takes more than a line, and the self-check says it.
  const remedies = { ...useRemedies(), system: () => navigation.navigate('AlertSelfCheck') };
  const isRemedyOnScreen = quiet && remedy === 'alerts';
  return <Notice icon="notifications-off" text={problem} onPress={isRemedyOnScreen ? undefined : remedies[remedy]} />;
}

/** Alerts never sit silently on: the first thing that stops them all, for the map. */
export function AlertProblem() {
  const finding = useProblems().find(({ quiet }) => !quiet);
  return finding ? <ProblemNotice finding={finding} /> : null;
}

/** Everything that stops any alert, for the Alerts screen. */
export function AllAlertProblems() {
  return useProblems().map((finding) => <ProblemNotice key={finding.subject} finding={finding} />);
}
