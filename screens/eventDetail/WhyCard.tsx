import { Divider } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { explainAlert } from '@lib/alerts/explain';
import { explainScore } from '@lib/events/explainScore';
import type { HazardEvent } from '@lib/events/model';
import { useAlertAccess, useAlertLog } from '@stores/alerts';
import { currentTime } from '@stores/clock';
import { useSettings } from '@stores/settings';
import { useSituation } from '@stores/situation';
import { colors, space } from '@theme/tokens';

export function WhyCard({ event }: { event: HazardEvent }) {
  const scoreChanges = useSituation((situation) => situation.scoreChanges);
  const catalog = useSituation((situation) => situation.catalog);
  const { permission } = useAlertAccess();
  const now = currentTime();
  const alert = explainAlert(event, { catalog, settings: useSettings(), log: useAlertLog(), now }, permission);
  return (
    <Card>
      <View style={styles.lines}>
        <Text variant="heading" role="heading">{`Why ${event.severityScore}?`}</Text>
        {explainScore(event, scoreChanges, now).map((line) => (
          <Text key={line} variant="meta">
            {line}
          </Text>
        ))}
      </View>
      <Divider />
      <View style={styles.alert}>
        <Icon
          name={alert.alerted ? 'notifications-active' : 'notifications-none'}
          size={18}
          color={alert.alerted ? colors.accentText : undefined}
        />
        <Text variant="meta" style={styles.alertWords}>
          {alert.words}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  alert: { flexDirection: 'row', gap: space.sm },
  alertWords: { flex: 1 },
});
