import { Divider } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { explainAlert } from '@lib/alerts/explain';
import { explainScore } from '@lib/catalog/scoreChanges';
import type { HazardEvent } from '@lib/model/event';
import { useAlertAccess, useAlertLog } from '@stores/alerts';
import { currentTime } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { useSettings } from '@stores/settings';
import { colors, space } from '@theme/tokens';

export function WhyCard({ event }: { event: HazardEvent }) {
  const scoreChanges = useHazards((hazards) => hazards.scoreChanges);
  const catalog = useHazards((hazards) => hazards.catalog);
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
        <View style={styles.alertWords}>
          {alert.lines.map(({ words, detail }) => (
            <View key={words} style={styles.lines}>
              <Text variant="meta">{words}</Text>
              {detail ? <Text variant="caption">{detail}</Text> : null}
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  alert: { flexDirection: 'row', gap: space.sm },
  alertWords: { flex: 1, gap: space.sm },
});
