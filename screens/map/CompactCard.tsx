import { StyleSheet, View } from 'react-native';
import { agedFrom, AndAge, TimedTappable } from '@components/event/age';
import type { EventCardProps } from '@components/event/EventCard';
import { HazardDisc } from '@components/event/HazardDisc';
import { Text } from '@components/ui/Text';
import { glyphKindOf } from '@lib/events/weatherKind';
import { BANDS } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { radius, space } from '@theme/tokens';
import { glass } from './styles';

const LARGEST_SCALE = 1.4;

/** The preview where large text would make a whole card cover the map. The sheet has the rest at full size. */
export function CompactCard({ event, title, label, testID, onPress }: EventCardProps) {
  const { severity, severityScore } = event;
  return (
    <TimedTappable
      testID={testID}
      label={label}
      ms={agedFrom(event)}
      about={event}
      onPress={onPress}
      style={styles.card}
    >
      <HazardDisc kind={glyphKindOf(event)} severity={severity} size={28} />
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={LARGEST_SCALE}>
          {title}
        </Text>
        <Text variant="control" color={bandLook[severity].text} maxFontSizeMultiplier={LARGEST_SCALE}>
          {BANDS[severity].label} {severityScore}
          <AndAge event={event} />
        </Text>
      </View>
    </TimedTappable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...glass,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  words: { flex: 1 },
});
