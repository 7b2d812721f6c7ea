import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertProblem } from '@components/alerts/AlertProblem';
import { useEnableAlerts } from '@components/alerts/useEnableAlerts';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { changeSettings, useSetting } from '@stores/settings';
import { colors, space } from '@theme/tokens';
import { CardScroller } from './CardScroller';

/** On first run, the offer of alerts. After that, anything that keeps them from arriving. */
export const AlertPrompt = memo(function AlertPrompt() {
  const navigation = useNavigation();
  const enableAlerts = useEnableAlerts();
  if (useSetting('alertOfferAnswered')) return <AlertProblem />;

  async function accept() {
    if (!(await enableAlerts())) navigation.navigate('Alerts');
  }
  return (
    <CardScroller>
      <Card>
        <View style={styles.row}>
          <Icon name="notifications-active" size={22} color={colors.accentText} />
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.2} style={styles.grow}>
            Know when it is near you
          </Text>
        </View>
        <Text variant="meta" maxFontSizeMultiplier={1.2}>
          One alert for each severe event near you. No account, and your position stays on this device.
        </Text>
        <View style={styles.answers}>
          <Button
            title="Not now"
            kind="quiet"
            onPress={() => changeSettings({ alertOfferAnswered: true })}
            style={styles.answer}
          />
          <Button title="Turn on alerts" onPress={accept} style={styles.answer} />
        </View>
      </Card>
    </CardScroller>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1 },
});
