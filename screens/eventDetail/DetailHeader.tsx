import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { statusWords } from '@lib/events/describe';
import { HAZARD_LABELS, type HazardEvent } from '@lib/events/model';
import { dayAndTime, relativeTime } from '@lib/format/time';
import { dotted } from '@lib/format/words';
import { WATCH_STATE_LABELS } from '@lib/watchlist/standing';
import { useNow } from '@stores/clock';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';

function WhenLabel({ event }: { event: HazardEvent }) {
  const now = useNow();
  const age = relativeTime(event.activeMs, now);
  return event.tsunami ? `Latest bulletin ${age}` : dotted(age, dayAndTime(event.activeMs, now));
}

export function DetailHeader({
  event,
  unreported,
  onClose,
}: {
  event: HazardEvent;
  unreported: boolean;
  onClose: () => void;
}) {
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
        <Text variant="overline" style={styles.grow}>
          {dotted(
            HAZARD_LABELS[event.type],
            unreported ? WATCH_STATE_LABELS.unreported : event.status === 'closed' && statusWords(event),
          )}
        </Text>
        <SeverityBadge score={event.severityScore} solid />
        <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
      </View>
      <View style={styles.words}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {event.title}
        </Text>
        <View style={styles.when}>
          <View style={[styles.dot, { backgroundColor: text }]} />
          <Text variant="control" color={text} maxFontSizeMultiplier={1.5} style={styles.grow}>
            <WhenLabel event={event} />
          </Text>
        </View>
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
  grow: { flex: 1 },
  words: { gap: 2, paddingHorizontal: space.lg, paddingBottom: space.md, marginTop: -space.xs },
  when: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
