import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { useRefresh, useSyncStatus } from '@hooks/useSyncStatus';
import { clearFilter } from '@stores/filters';
import { useHazards } from '@stores/hazards';
import { colors, space } from '@theme/tokens';
import { CardScroller } from './CardScroller';

interface AdviceProps {
  title: string;
  advice: string;
  action: string;
  onPress: () => void;
}

function Advice({ title, advice, action, onPress }: AdviceProps) {
  return (
    <CardScroller>
      <Card aria-live="polite">
        <View>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="meta">{advice}</Text>
        </View>
        <Button title={action} onPress={onPress} />
      </Card>
    </CardScroller>
  );
}

/** Says why the map has no markers, so that an empty map is never taken for a calm planet. */
export function EmptyMap() {
  const navigation = useNavigation();
  const filteredOut = useHazards(({ events }) => events.length > 0);
  const { offline, loading, failed } = useSyncStatus();
  const { refresh } = useRefresh();

  if (filteredOut) {
    return (
      <Advice
        title="No events match"
        advice="Try another type or a lower severity."
        action="Clear filters"
        onPress={clearFilter}
      />
    );
  }
  if (loading && !offline) {
    return (
      <Card accessible role="progressbar" aria-label="Loading events" style={styles.loading}>
        <ActivityIndicator color={colors.accentText} aria-hidden />
        <Text variant="label" style={styles.words}>
          Gathering the latest events…
        </Text>
      </Card>
    );
  }
  if (offline || failed.length > 0) {
    const advice = offline
      ? 'Connect to the internet to see what is happening.'
      : 'Sources are not answering just now.';
    return <Advice title="Events could not be loaded" advice={advice} action="Try again" onPress={refresh} />;
  }
  return (
    <Advice
      title="No events to show"
      advice="Turn on more sources or types, or choose a longer day range."
      action="Open settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
