import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { EventPicture } from '@components/event/picture/EventPicture';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { TimeAgo } from '@components/event/TimeAgo';
import { TimedTappable } from '@components/event/TimedTappable';
import { Text } from '@components/ui/Text';
import { sourceNames, spokenSummary, subtitleOf } from '@lib/events/describe';
import type { HazardEvent } from '@lib/events/model';
import { openEvent } from '@stores/openEvent';
import { colors, radius, space, translucent } from '@theme/tokens';

const SCRIM = [translucent(colors.page, 0), translucent(colors.page, 0.7), translucent(colors.page, 0.92)] as const;

/** The worst event, at the head of the list. */
export function HeroCard({ event }: { event: HazardEvent }) {
  return (
    <TimedTappable
      testID="event-row"
      label={spokenSummary(event)}
      ms={event.activeMs}
      onPress={() => openEvent(event)}
      style={styles.card}
    >
      <View style={StyleSheet.absoluteFill}>
        <EventPicture event={event} variant="hero" />
      </View>
      <View style={styles.badge}>
        <SeverityBadge score={event.severityScore} solid />
      </View>
      <LinearGradient colors={SCRIM} style={styles.caption}>
        <Text variant="title" numberOfLines={2} style={styles.title}>
          {event.title}
        </Text>
        <Text variant="meta" color={colors.body}>
          {subtitleOf(event)} · <TimeAgo ms={event.activeMs} /> · {sourceNames(event).join(' + ')}
        </Text>
      </LinearGradient>
    </TimedTappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 192,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: { alignSelf: 'flex-start', margin: space.md },
  caption: { paddingHorizontal: 14, paddingTop: space.xl, paddingBottom: space.md },
  title: { fontSize: 19, lineHeight: 24 },
});
