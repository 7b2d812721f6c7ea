import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackedList } from '@components/event/useStackedList';
import { RadiusPicker } from '@components/places/RadiusPicker';
import { FeedList } from '@components/sync/FeedList';
import { NothingYet } from '@components/sync/NothingYet';
import { RefreshButton } from '@components/sync/RefreshButton';
import { EmptyState } from '@components/ui/EmptyState';
import { TabPage } from '@components/ui/TabPage';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { eventsNear } from '@lib/events/near';
import { isStack, type ListEntry } from '@lib/events/stacks';
import { distanceLabel } from '@lib/format/units';
import { counted } from '@lib/format/words';
import type { Place } from '@lib/places/place';
import { useSetting } from '@stores/settings';
import { useSituation } from '@stores/situation';
import { colors, space } from '@theme/tokens';
import { Bearing, NearbyRow } from './NearbyRow';
import { OldPositionNotice } from './OldPositionNotice';

export function NearbyEvents({ here }: { here: Place }) {
  const navigation = useNavigation();
  const events = useSituation((situation) => situation.events);
  const radiusKm = useSetting('nearbyRadiusKm');
  const dayRange = useSetting('dayRange');
  const radius = distanceLabel(radiusKm, useSetting('units'));
  const { covering, around } = useMemo(() => eventsNear(events, here, radiusKm), [events, here, radiusKm]);
  const { entries = [], renderStack } = useStackedList(around);

  const count = events.length > 0 ? `${counted(covering.length + around.length, 'event')} within` : 'Within';
  const summary = `${count} ${radius} of ${here.name}`;
  const changePlace = () => navigation.navigate('PlacePicker', { purpose: 'here' });
  return (
    <TabPage
      title="Nearby"
      action={<RefreshButton />}
      subtitle={
        <Tappable label={`${summary}. Change place`} onPress={changePlace} style={styles.summary}>
          <Text variant="meta">
            {summary} ·{' '}
            <Text variant="control" color={colors.accentText}>
              Change
            </Text>
          </Text>
        </Tappable>
      }
    >
      <View style={styles.radii}>
        <RadiusPicker />
      </View>
      <FeedList<ListEntry>
        testID="nearby"
        data={[...covering, ...entries]}
        subject={`${here.name} ${radiusKm}`}
        header={<OldPositionNotice onPress={changePlace} />}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (isStack(entry) ? 'stack' : 'row')}
        renderItem={({ item }) =>
          isStack(item) ? (
            renderStack(item, <Bearing event={item.members[0]!} here={here} />)
          ) : (
            <NearbyRow event={item} here={here} />
          )
        }
        ListEmptyComponent={
          <NothingYet subject="events">
            <EmptyState
              icon="radar"
              title="No events match"
              advice={`Nothing has been reported within ${radius} in the last ${dayRange} days. Try a wider radius or another place.`}
            />
          </NothingYet>
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  // A full touch target that takes only the room of its text.
  summary: {
    justifyContent: 'center',
    marginTop: -18,
    marginBottom: -space.sm,
    paddingTop: 18,
    paddingBottom: space.sm,
  },
  radii: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
