import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { useTightFit } from '@hooks/useTightFit';
import { syncHeadline } from '@lib/sync/status';
import { useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { statusColors } from '@theme/severity';
import { colors, space, TOUCH_TARGET } from '@theme/tokens';
import { glass } from './styles';

export function SyncBanner() {
  const navigation = useNavigation();
  const { text, tone } = syncHeadline(useSyncStatus(), useNow());
  const { cramped } = useTightFit();
  const range = `${useSetting('dayRange')} days`;
  return (
    <Tappable
      testID="sync-banner"
      label={`${text}, showing the last ${range}`}
      accessibilityHint="Changes the day range"
      onPress={() => navigation.navigate('Settings')}
      style={styles.banner}
    >
      <View style={[styles.dot, { backgroundColor: tone ? statusColors[tone] : colors.muted }]} />
      <View style={styles.words}>
        <Text variant="control" maxFontSizeMultiplier={1.3} style={styles.status}>
          {text}
        </Text>
        {/* A warning needs the room. */}
        {tone !== 'caution' && !cramped && (
          <Text variant="meta" maxFontSizeMultiplier={1.3} color={colors.body}>
            {range}
          </Text>
        )}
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
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: TOUCH_TARGET / 2,
  },
  dot: { width: 9, height: 9, borderRadius: 5 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  status: { flexShrink: 1 },
});
