import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { agedFrom, TimedTappable } from '@components/event/age';
import { EventHero } from '@components/event/picture/EventPicture';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { Text } from '@components/ui/Text';
import { keyFact } from '@lib/catalog/biggest';
import { bandAndScore } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { capitalised, commaJoined } from '@lib/util/text';
import { currentTime } from '@stores/clock';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { colors, radius, space, translucent } from '@theme/tokens';

const SCRIM = [translucent(colors.page, 0), translucent(colors.page, 0.72), translucent(colors.page, 0.94)] as const;
const SCRIM_STOPS = [0, 0.28, 1] as const;
const BORDER = 1;

interface Props {
  event: HazardEvent;
  width: number;
  minHeight: number;
}

/** A disaster on its own picture, with the fact that says why it matters. */
export const BiggestCard = memo(function BiggestCard({ event, ...size }: Props) {
  const fact = keyFact(event, useSetting('units'), currentTime());
  return (
    <TimedTappable
      testID="biggest-card"
      label={commaJoined(event.title, fact, bandAndScore(event))}
      ms={agedFrom(event)}
      onPress={() => openEvent(event)}
      style={[styles.card, size]}
    >
      <EventHero event={event} width={size.width - 2 * BORDER} height={size.minHeight - 2 * BORDER} />
      <SeverityBadge score={event.severityScore} solid style={styles.badge} />
      <LinearGradient colors={SCRIM} locations={SCRIM_STOPS} style={styles.caption}>
        <Text variant="heading" numberOfLines={3} style={styles.title}>
          {event.title}
        </Text>
        <Text variant="caption" color={colors.body} numberOfLines={4}>
          {fact.split(' · ').map(capitalised).join('\n')}
        </Text>
      </LinearGradient>
    </TimedTappable>
  );
});

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: BORDER,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The room below keeps a long title off the marker.
  badge: { alignSelf: 'flex-start', margin: space.sm, marginBottom: 48 },
  caption: { gap: 2, padding: 10, paddingTop: 20 },
  title: { fontSize: 14, lineHeight: 18 },
});
