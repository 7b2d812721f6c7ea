import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { agedFrom, TimedTappable } from '@components/event/age';
import type { EventCardProps } from '@components/event/EventCard';
import { EventPicture } from '@components/event/picture/EventPicture';
import { SeverityBadge } from '@components/event/SeverityBadge';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { colors, radius, space, translucent } from '@theme/tokens';
import { LARGEST_TEXT_SCALE } from '@theme/typography';

const HEIGHT = 192;
const SCRIM = [translucent(colors.page, 0), translucent(colors.page, 0.7), translucent(colors.page, 0.92)] as const;

/** The worst event or stack, at the head of the list. */
export function HeroCard({ event, title, meta, aside, trailingIcon, ...rest }: EventCardProps) {
  // The picture grows with the text, which keeps the title off the marker.
  const minHeight = HEIGHT * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  return (
    <TimedTappable {...rest} ms={agedFrom(event)} style={[styles.card, { minHeight }]}>
      <View style={StyleSheet.absoluteFill}>
        <EventPicture event={event} variant="hero" />
      </View>
      <View style={styles.badge}>
        <SeverityBadge score={event.severityScore} solid />
      </View>
      <LinearGradient colors={SCRIM} style={styles.caption}>
        <View style={styles.words}>
          <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={1.7} style={styles.title}>
            {title}
          </Text>
          <Text variant="meta" color={colors.body}>
            {meta} · {aside}
          </Text>
        </View>
        {trailingIcon && <Icon name={trailingIcon} color={colors.body} />}
      </LinearGradient>
    </TimedTappable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: { alignSelf: 'flex-start', margin: space.md },
  words: { flex: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 14,
    paddingTop: space.xl,
    paddingBottom: space.md,
  },
  title: { fontSize: 19, lineHeight: 24 },
});
