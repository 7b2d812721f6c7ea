import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FeedPage } from '@components/sync/FeedPage';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { Text } from '@components/ui/Text';
import { dotted } from '@lib/util/text';
import { unseenChanges } from '@lib/watchlist/watchlist';
import { useWatchlist } from '@stores/watchlist';
import { ROW_GAP, space } from '@theme/tokens';
import { WatchRow } from './watchlist/WatchRow';

export function WatchlistScreen() {
  const navigation = useNavigation();
  const watchlist = useWatchlist();
  const updated = watchlist.filter((item) => unseenChanges(item).length > 0).length;
  const summary =
    watchlist.length > 0
      ? dotted(`${watchlist.length} followed`, updated > 0 && `${updated} updated`)
      : 'Events that you follow';
  return (
    <FeedPage
      testID="watchlist"
      title="Watchlist"
      subtitle={summary}
      data={watchlist}
      keyExtractor={(item) => item.eventId}
      // Keyed, so that a recycled row does not arrive already swiped open.
      renderItem={({ item }) => <WatchRow key={item.eventId} item={item} />}
      ListFooterComponent={
        watchlist.length > 0 ? (
          <Text variant="caption" style={styles.hint}>
            Swipe an event left to remove it.
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="star-border"
          title="Star an event to follow it here."
          advice="You will see what changes, and it opens even offline."
        >
          <Button
            title="Explore events"
            kind="quiet"
            onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { marginTop: space.lg - ROW_GAP, textAlign: 'center' } });
