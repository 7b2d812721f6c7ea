import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { EventRow } from '@components/event/EventRow';
import { IconButton } from '@components/ui/IconButton';
import { List } from '@components/ui/List';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import type { HazardEvent } from '@lib/model/event';
import { counted } from '@lib/util/text';
import { colors, motion, radius, space, TOUCH_TARGET } from '@theme/tokens';
import { CardScroller } from './CardScroller';
import { CompactCard } from './CompactCard';
import { glass } from './styles';

const SLIDE_IN = FadeInDown.duration(motion.calm);
const ROW_HEIGHT = 118;
/** The part row shows that the list scrolls. */
const ROWS_SHOWN = 2.4;

const renderRow = ({ item }: { item: HazardEvent }) => <EventRow event={item} style={styles.row} />;

interface Props {
  events: readonly HazardEvent[];
  onClose: () => void;
}

/** The preview card of one event, or the list of a cluster that cannot split. */
export const Selection = memo(function Selection({ events, onClose }: Props) {
  const { cramped } = useTightFit();
  const [first] = events;
  if (!first) return null;
  if (events.length === 1) {
    return (
      <Animated.View key={first.id} entering={SLIDE_IN} aria-live="polite" style={styles.preview}>
        <CardScroller>
          <EventRow testID="map-preview" event={first} as={cramped ? CompactCard : undefined} />
        </CardScroller>
      </Animated.View>
    );
  }
  const height = TOUCH_TARGET + ROW_HEIGHT * Math.min(events.length, ROWS_SHOWN);
  return (
    <Animated.View testID="map-cluster-list" entering={SLIDE_IN} style={[styles.panel, { height }]}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.title}>
          {counted(events.length, 'event')} here
        </Text>
        <IconButton icon="close" label="Close list" onPress={onClose} />
      </View>
      <List data={events} keyExtractor={({ id }) => id} renderItem={renderRow} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  preview: { flexShrink: 1 },
  panel: { ...glass, flexShrink: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.sheet },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  title: { flex: 1 },
  row: { marginHorizontal: space.sm, marginBottom: space.sm },
});
