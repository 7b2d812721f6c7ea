import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { EventTime } from '@components/event/age';
import { EventRow } from '@components/event/EventRow';
import { unfollowEvent } from '@components/event/followEvent';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { bandAndScore, eruptingSince, stateLabel } from '@lib/events/describe';
import { asOf, stateOf, type EventState } from '@lib/events/status';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { commaJoined, dotted } from '@lib/util/text';
import { unseenChanges, type WatchItem } from '@lib/watchlist/watchlist';
import { useNow } from '@stores/clock';
import { openEvent } from '@stores/openEvent';
import { colors, radius } from '@theme/tokens';

const ACTIONS = [{ name: 'remove', label: 'Remove from watchlist' }];
const REMOVE_WIDTH = 104;

const RemoveBackdrop = () => (
  <View aria-hidden style={styles.remove}>
    <Icon name="delete" size={22} color={colors.white} />
    <Text variant="badge" maxFontSizeMultiplier={1.4}>
      Remove
    </Text>
  </View>
);

/** The minute tick stops here, unless the event's state has changed with it. */
export function WatchRow({ item }: { item: WatchItem }) {
  const now = useNow();
  return <SwipeRow item={item} event={asOf(item.lastSnapshot, now)} state={stateOf(item.lastSnapshot, now)} />;
}

const SwipeRow = memo(function SwipeRow({
  item,
  event,
  state,
}: {
  item: WatchItem;
  event: HazardEvent;
  state: EventState;
}) {
  // A browser ends a drag with a click, which must not open the event.
  const swiping = useRef(false);
  const unseen = unseenChanges(item).map(({ words }) => words);
  // Changes take the status line's place, and must not hide that the event is over.
  const changes = unseen.length > 0 && dotted(...new Set([state !== 'open' && stateLabel(event, state), ...unseen]));
  const context = event.country && !event.title.includes(event.country) ? event.country : HAZARD_LABELS[event.type];
  const status = dotted(state === 'open' && context, stateLabel(event, state));
  const remove = () => unfollowEvent(item);
  return (
    <Swipeable
      renderRightActions={RemoveBackdrop}
      rightThreshold={REMOVE_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
      containerStyle={styles.row}
    >
      <View style={styles.cover}>
        <EventRow
          event={event}
          label={commaJoined(event.title, changes, status, bandAndScore(event))}
          dimmed={state !== 'open'}
          meta={changes ? <Text variant="meta" color={colors.accentText}>{`● ${changes}`}</Text> : status}
          aside={eruptingSince(event) ?? <EventTime event={event} />}
          onPress={() => !swiping.current && openEvent(event)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && remove()}
        />
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // Rounder than the card, so that no red shows at its corners until it moves.
  row: { borderRadius: radius.row + 2, backgroundColor: colors.danger, overflow: 'visible' },
  // Keeps the red from showing through a pressed card.
  cover: { borderRadius: radius.row, backgroundColor: colors.page },
  remove: { width: REMOVE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
