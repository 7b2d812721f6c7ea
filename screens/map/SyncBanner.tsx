import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { offlineLabel, type SyncSummary } from '@lib/sync/status';
import { moment } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { colors, space, TOUCH_TARGET } from '@theme/tokens';
import { glass } from './styles';

function statusOf({ offline, loading, lastSyncMs, failed, enabledCount }: SyncSummary, now: number) {
  if (enabledCount === 0) return { text: 'All sources are off', color: colors.muted };
  if (offline) return { text: offlineLabel(lastSyncMs, now), color: statusColors.caution };
  if (lastSyncMs === undefined) {
    return loading ? { text: 'Updating…', color: colors.muted } : { text: 'Not updated', color: statusColors.bad };
  }
  const color = failed.length === enabledCount ? statusColors.bad : statusColors.good;
  return { text: `Updated ${moment(lastSyncMs, now)}`, color };
}

export function SyncBanner() {
  const navigation = useNavigation();
  const { text, color } = statusOf(useSyncStatus(), useNow());
  const range = `${useSetting('dayRange')} days`;
  return (
    <Tappable
      testID="sync-banner"
      label={`${text}, showing the last ${range}`}
      accessibilityHint="Changes the day range"
      onPress={() => navigation.navigate('Settings')}
      style={styles.banner}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={styles.words}>
        <Text variant="control" maxFontSizeMultiplier={1.3} style={styles.status}>
          {text}
        </Text>
        <Text variant="meta" maxFontSizeMultiplier={1.3} color={colors.body}>
          {range}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...glass,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: TOUCH_TARGET / 2,
  },
  dot: { width: 9, height: 9, borderRadius: 5 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  status: { flexShrink: 1 },
});
