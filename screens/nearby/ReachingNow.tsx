import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@components/ui/Button';
import { Icon } from '@components/ui/Icon';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import { leftOutNote, notCarriedNote, unknownReachNotes } from '@lib/catalog/nearbyWords';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { reachingNow } from '@lib/sync/reachingNow';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { useSettings } from '@stores/settings';
import { ROW_GAP, space } from '@theme/tokens';
import { PlaceCheckCard } from './PlaceCheckCard';
import { ReachingCard } from './ReachingCard';

/** Cards past these wait behind a button, unless they are extreme. */
const FIRST_CARDS = 3;

/** What reaches the place now, and all that the app cannot tell of it. */
export function ReachingNow({ events, place }: { events: readonly HazardEvent[]; place: Place }) {
  const navigation = useNavigation();
  const now = useNow();
  const leftOut = leftOutNote(useSettings());
  const [showsAll, setShowsAll] = useState(false);
  const details = useHazards((hazards) => hazards.details);
  const { reaching, unknown } = useMemo(() => reachingNow(events, details, place, now), [events, details, place, now]);
  const first = reaching.filter(({ reach }, index) => index < FIRST_CARDS || reach.severity === 'extreme');
  return (
    <>
      {reaching.length === 0 && <PlaceCheckCard place={place} now={now} lacksDetails={unknown.length > 0} />}
      {(showsAll ? reaching : first).map((each, index) => (
        <ReachingCard key={each.event.id} {...each} place={place} now={now} leads={index === 0} />
      ))}
      {reaching.length > first.length && (
        <TextButton
          title={showsAll ? 'Show fewer' : `Show ${reaching.length - first.length} more for ${place.name}`}
          onPress={() => setShowsAll(!showsAll)}
          style={styles.more}
        />
      )}
      {unknownReachNotes(unknown, place.name).map(({ event, text }) => (
        <Notice key={event.type} icon="help-outline" text={text} onPress={() => openEvent(event)} />
      ))}
      {leftOut ? <Notice icon="visibility-off" text={leftOut} onPress={() => navigation.navigate('Settings')} /> : null}
      <View style={styles.note}>
        <Icon name="info" size={16} />
        <Text variant="caption" style={styles.words}>
          {notCarriedNote(place)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  more: { alignItems: 'center', marginVertical: -ROW_GAP },
  note: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
