import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackedList } from '@components/event/useStackedList';
import { RadiusPicker } from '@components/places/RadiusPicker';
import { FeedPage } from '@components/sync/FeedPage';
import { TextButton } from '@components/ui/Button';
import { Notice } from '@components/ui/Notice';
import { SectionLabel, Text } from '@components/ui/Text';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { useTabEvents } from '@hooks/useWhileShown';
import { eventsNear } from '@lib/catalog/eventsNear';
import { ageWords } from '@lib/catalog/nearbyWords';
import { isStack, type ListEntry } from '@lib/events/stacks';
import { HERE, type Place } from '@lib/geo/place';
import { counted } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { useLocating } from '@stores/places';
import { useSetting, useSettings } from '@stores/settings';
import { space } from '@theme/tokens';
import { bearingOf, HoldingRow, NearbyRow } from './NearbyRow';
import { NothingNear } from './NothingNear';
import { ReachingNow } from './ReachingNow';

/** Shown when the device can no longer be found, and distances are from where it last was. */
function OldPositionNotice({ onPress }: { onPress: () => void }) {
  const { manualLocation, lastPosition } = useSettings();
  const { busy, problem } = useLocating();
  const now = useNow();
  if (manualLocation || !lastPosition || busy || !problem) return null;
  return (
    <Notice
      icon="location-off"
      text={`Your position cannot be updated. It was last seen ${relativeTime(lastPosition.seenMs, now)}.`}
      onPress={onPress}
    />
  );
}

/** Goes inside a `Text`. */
function LastChecked() {
  const { lastSyncMs, loading, offline } = useSyncStatus();
  const now = useNow();
  if (loading && !offline) return 'Checking…';
  return lastSyncMs === undefined ? 'Not checked yet' : `Checked ${ageWords(lastSyncMs, now)}`;
}

export function NearbyEvents({ place, chips }: { place: Place; chips: ReactNode }) {
  const navigation = useNavigation();
  const events = useTabEvents();
  const radiusKm = useSetting('nearbyRadiusKm');
  const units = useSetting('units');
  const { holding, around } = useMemo(() => eventsNear(events, place, radiusKm), [events, place, radiusKm]);
  const { entries = [], renderStack, nest } = useStackedList(around);

  const count = holding.length + around.length;
  const isHere = place.id === HERE;
  const changeHere = () => navigation.navigate('PlacePicker', { purpose: 'here' });
  return (
    <FeedPage<ListEntry>
      testID="nearby"
      title="Nearby"
      subtitle={
        <View style={styles.subtitle}>
          <Text variant="meta">
            <LastChecked />
          </Text>
          {isHere && <TextButton title="Change where I am" onPress={changeHere} style={styles.change} />}
        </View>
      }
      controls={chips}
      preface={
        <>
          {isHere && <OldPositionNotice onPress={changeHere} />}
          <ReachingNow key={place.id} events={events} place={place} />
          <SectionLabel>{`${count > 0 ? counted(count, 'event') : 'Events'} within`}</SectionLabel>
          <RadiusPicker />
        </>
      }
      data={[...holding, ...entries]}
      subject={place.name}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (isStack(entry) ? 'stack' : 'row')}
      renderItem={({ item }) => {
        if (isStack(item)) return renderStack(item, bearingOf(item.members[0]!, place, units));
        const Row = holding.includes(item) ? HoldingRow : NearbyRow;
        return nest(item, <Row event={item} place={place} units={units} />);
      }}
      ListEmptyComponent={<NothingNear placeName={place.name} />}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  // A full touch target that takes only the room of its text, and keeps clear of the chips.
  change: { marginTop: -20, marginBottom: -6, paddingTop: 20, paddingBottom: 6 },
});
