import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStackedList } from '@components/event/useStackedList';
import { RadiusPicker } from '@components/places/RadiusPicker';
import { FeedPage } from '@components/sync/FeedPage';
import { Notice } from '@components/ui/Notice';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useTabEvents } from '@hooks/useWhileShown';
import { eventsNear } from '@lib/catalog/reach';
import { isStack, type ListEntry } from '@lib/events/stacks';
import type { Place } from '@lib/geo/place';
import { counted } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import { distanceLabel } from '@lib/util/units';
import { currentTime, useNow } from '@stores/clock';
import { useLocating } from '@stores/places';
import { useSetting, useSettings } from '@stores/settings';
import { colors, space } from '@theme/tokens';
import { bearingOf, NearbyRow, ReachingRow } from './NearbyRow';
import { NothingNear } from './NothingNear';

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

export function NearbyEvents({ here }: { here: Place }) {
  const navigation = useNavigation();
  const events = useTabEvents();
  const radiusKm = useSetting('nearbyRadiusKm');
  const units = useSetting('units');
  const { reaching, around } = useMemo(
    () => eventsNear(events, here, radiusKm, currentTime()),
    [events, here, radiusKm],
  );
  const { entries = [], renderStack, nest } = useStackedList(around);

  const count = reaching.length + around.length;
  const reach = `${distanceLabel(radiusKm, units)} of ${here.name}`;
  const summary = count > 0 ? `${counted(count, 'event')} within ${reach}` : `Within ${reach}`;
  const changePlace = () => navigation.navigate('PlacePicker', { purpose: 'here' });
  return (
    <FeedPage<ListEntry>
      testID="nearby"
      title="Nearby"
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
      controls={<RadiusPicker />}
      preface={<OldPositionNotice onPress={changePlace} />}
      data={[...reaching, ...entries]}
      subject={reach}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (isStack(entry) ? 'stack' : 'row')}
      renderItem={({ item }) => {
        if (isStack(item)) return renderStack(item, bearingOf(item.members[0]!, here, units));
        const Row = reaching.includes(item) ? ReachingRow : NearbyRow;
        return nest(item, <Row event={item} here={here} units={units} />);
      }}
      ListEmptyComponent={<NothingNear />}
    />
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
});
