import { EmptyState } from '@components/ui/EmptyState';
import { StackPage } from '@components/ui/StackPage';
import { useAlertHistory } from '@stores/alerts';
import { PastAlertCard } from './alerts/PastAlertCard';

export function AlertHistoryScreen() {
  const history = useAlertHistory();
  return (
    <StackPage title="Alert history">
      {history.length === 0 && (
        <EmptyState
          icon="history"
          title="No alerts yet"
          advice="Each alert is listed here, with when it fired and why."
        />
      )}
      {history.map((alert, index) => (
        <PastAlertCard key={alert.id ?? index} alert={alert} />
      ))}
    </StackPage>
  );
}
