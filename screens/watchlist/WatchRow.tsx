import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TimeAgo } from '@components/event/age';
import { EventRow } from '@components/event/EventRow';
import { unfollowEvent } from '@components/event/followEvent';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { bandAndScore, eruptingSince, statusWords } from '@lib/events/describe';
import { HAZARD_LABELS } from '@lib/model/event';
import { commaJoined, dotted } from '@lib/util/text';
import { WATCH_STATE_LABELS } from '@lib/watchlist/changes';
import { unseenChanges, type WatchItem } from '@lib/watchlist/watchlist';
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

export const WatchRow = memo(function WatchRow({ item }: { item: WatchItem }) {
  const { lastSnapshot: event, state } = item;
  // A browser ends a drag with a click, which must not open the event.
  const swiping = useRef(false);
  const changes = dotted(...unseenChanges(item).map(({ words }) => words));
  const context = event.country && !event.title.includes(event.country) ? event.country : HAZARD_LABELS[event.type];
  const status =
    state === 'open' ? dotted(context, statusWords(event) ?? WATCH_STATE_LABELS.open) : WATCH_STATE_LABELS[state];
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
          aside={eruptingSince(event) ?? <TimeAgo ms={event.activeMs} />}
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
