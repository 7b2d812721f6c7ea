import { StyleSheet, View } from 'react-native';
import { HazardDisc } from '@components/event/HazardDisc';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import { reachingWords, type Reaching } from '@lib/catalog/nearbyWords';
import { glyphKindOf } from '@lib/events/weatherKind';
import type { Place } from '@lib/geo/place';
import { BANDS } from '@lib/model/severity';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { bandLook } from '@theme/severity';
import { colors, space, translucent } from '@theme/tokens';

interface Props extends Reaching {
  place: Place;
  now: number;
  /** The first card names the place for all. The rest are smaller. */
  leads: boolean;
}

/** An event that reaches the place, in the band that it has there. */
export function ReachingCard({ event, reach, place, now, leads }: Props) {
  const { title, effect, detail, spoken } = reachingWords({ event, reach }, place, useSetting('units'), now);
  const { cramped } = useTightFit();
  const { fill, text } = bandLook[reach.severity];
  const tint = { borderColor: translucent(fill, 0.6), backgroundColor: translucent(fill, 0.1) };
  const band = (
    <Text variant="overline" color={text}>
      {BANDS[reach.severity].label}
    </Text>
  );
  return (
    <Tappable testID="reaching" label={spoken} onPress={() => openEvent(event)}>
      <Card style={[styles.card, tint, !leads && styles.small]}>
        {leads && (
          <View style={styles.ends}>
            <Text variant="overline" color={text} style={styles.start}>{`Reaches ${place.name}`}</Text>
            {band}
          </View>
        )}
        <View style={styles.row}>
          {!cramped && <HazardDisc kind={glyphKindOf(event)} severity={reach.severity} size={leads ? 38 : 30} />}
          <View style={styles.words}>
            <View style={styles.ends}>
              <Text variant="heading" style={styles.start}>
                {title}
              </Text>
              {!leads && band}
            </View>
            <Text variant="control">{effect}</Text>
            {detail ? (
              <Text variant="meta" color={colors.body}>
                {detail}
              </Text>
            ) : null}
          </View>
          <Icon name="chevron-right" />
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  small: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginRight: -6 },
  words: { flex: 1, gap: 1, marginRight: -space.sm },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  start: { flexShrink: 1 },
});
