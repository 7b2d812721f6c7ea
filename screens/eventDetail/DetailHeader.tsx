import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { IconButton } from '@components/ui/IconButton';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import { statusWords } from '@lib/events/describe';
import { stateOf } from '@lib/events/status';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { dotted } from '@lib/util/text';
import { useNow } from '@stores/clock';
import { backToEarlierEvent } from '@stores/openEvent';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';

interface Props {
  event: HazardEvent;
  /** The event whose sheet led here. */
  previous?: HazardEvent;
  onClose: () => void;
}

export function DetailHeader({ event, previous, onClose }: Props) {
  const state = stateOf(event, useNow());
  const { fill, text } = bandLook[event.severity];
  const isRowFull = useTightFit().cramped && previous !== undefined;
  const kind = (
    <Text variant="overline" maxFontSizeMultiplier={1.15}>
      {dotted(HAZARD_LABELS[event.type], state !== 'open' && statusWords(event, state))}
    </Text>
  );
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
        {previous && (
          <IconButton
            icon="arrow-back"
            label={`Back to ${previous.title}`}
            onPress={backToEarlierEvent}
            style={styles.back}
          />
        )}
        <View style={styles.grow}>{!isRowFull && kind}</View>
        <View style={styles.badge}>
          <SeverityBadge score={event.severityScore} solid />
        </View>
        <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
      </View>
      {isRowFull && <View style={styles.below}>{kind}</View>}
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
  back: { marginLeft: -space.md, marginRight: -space.xs },
  // Keeps a badge in large text clear of the handle.
  badge: { paddingVertical: 10 },
  below: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  grow: { flex: 1, minWidth: 0 },
});
