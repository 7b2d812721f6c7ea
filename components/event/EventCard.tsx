import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgedCard } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import type { HazardEvent } from '@lib/model/event';
import { commaJoined } from '@lib/util/text';
import type { IconName } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, radius, space, translucent } from '@theme/tokens';
import { agedFrom, TimedTappable, type TimedTappableProps } from './age';
import { EventThumb } from './picture/EventPicture';
import { SeverityBadge } from './SeverityBadge';

export interface EventCardProps extends Omit<TimedTappableProps, 'children' | 'ms'> {
  /** Gives the picture, the edge and the badge. */
  event: HazardEvent;
  title: string;
  /** The line under the title. */
  meta: ReactNode;
  /** Text beside the badge. */
  aside: ReactNode;
  /** Draws attention to the row: "New". */
  tag?: string;
  trailingIcon?: IconName;
  dimmed?: boolean;
}

/** The look that every row of events shares. */
export function EventCard({
  event,
  title,
  meta,
  aside,
  tag,
  label,
  trailingIcon = 'chevron-right',
  dimmed = event.status === 'closed',
  style,
  ...rest
}: EventCardProps) {
  const { fill } = bandLook[event.severity];
  const { cramped } = useTightFit();
  return (
    <TimedTappable
      {...rest}
      label={commaJoined(label, tag)}
      ms={agedFrom(event)}
      about={event}
      style={[edgedCard(dimmed ? translucent(fill, 0.45) : fill), styles.card, style]}
    >
      {!cramped && <EventThumb event={event} style={dimmed ? styles.dimmedPicture : styles.picture} />}
      <View style={styles.words}>
        <Text variant="heading" color={dimmed ? colors.muted : undefined} numberOfLines={cramped ? 5 : 3}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={cramped ? 4 : 2}>
          {meta}
        </Text>
        <View style={styles.footer}>
          <SeverityBadge score={event.severityScore} />
          {tag ? (
            <Text variant="badge" color={colors.accentText} style={styles.tag}>
              {tag}
            </Text>
          ) : null}
          <Text variant="caption">{aside}</Text>
        </View>
      </View>
      <Icon name={trailingIcon} />
    </TimedTappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 10, paddingRight: space.sm },
  picture: { marginRight: space.md },
  dimmedPicture: { marginRight: space.md, opacity: 0.55 },
  words: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
    marginTop: 6,
  },
  tag: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.row,
    backgroundColor: translucent(colors.accent, 0.2),
  },
});
