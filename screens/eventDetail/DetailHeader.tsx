import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { statusWords } from '@lib/events/describe';
import { stateOf } from '@lib/events/status';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { dotted } from '@lib/util/text';
import { useNow } from '@stores/clock';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';

export function DetailHeader({ event, onClose }: { event: HazardEvent; onClose: () => void }) {
  const state = stateOf(event, useNow());
  const { fill, text } = bandLook[event.severity];
  return (
    <View>
      <LinearGradient
        testID="severity-bar"
        colors={[fill, text]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.bar}
      />
      <View style={styles.handle} />
      <View style={styles.topRow}>
        <Text variant="overline" maxFontSizeMultiplier={1.15} style={styles.grow}>
          {dotted(HAZARD_LABELS[event.type], state !== 'open' && statusWords(event, state))}
        </Text>
        <View style={styles.badge}>
          <SeverityBadge score={event.severityScore} solid />
        </View>
        <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    marginBottom: -space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  // Keeps a badge in large text clear of the handle.
  badge: { paddingVertical: 10 },
  grow: { flex: 1, minWidth: 0 },
});
