import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@components/ui/Chip';
import { HERE, SAVED_PLACE_LIMIT, type Place } from '@lib/geo/place';
import { capitalised, commaJoined } from '@lib/util/text';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';

interface Props {
  places: readonly Place[];
  chosen: Place;
  onChoose: (id: string) => void;
}

export function PlaceChips({ places, chosen, onChoose }: Props) {
  const navigation = useNavigation();
  const hasRoom = useSetting('savedPlaces').length < SAVED_PLACE_LIMIT;
  const strip = useRef<ScrollView>(null);
  const pick = (purpose: 'here' | 'saved') => () => navigation.navigate('PlacePicker', { purpose });

  function chipFor(place: Place) {
    const hasNamesake = places.some((other) => other !== place && other.name === place.name);
    const text = commaJoined(capitalised(place.name), hasNamesake && place.region);
    return (
      <Chip
        key={place.id}
        role="radio"
        text={text}
        label={commaJoined(text, place.id === HERE && 'where I am')}
        icon={place.id === HERE ? 'my-location' : 'place'}
        selected={place === chosen}
        onPress={() => onChoose(place.id)}
        // A place that was just added is chosen, and may lie past the edge.
        onLayout={({ nativeEvent }) => place === chosen && strip.current?.scrollTo({ x: nativeEvent.layout.x })}
      />
    );
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.row, styles.inset]}
    >
      <View role="radiogroup" aria-label="Place" style={styles.row}>
        {places.map(chipFor)}
      </View>
      {!places.some(({ id }) => id === HERE) && (
        <Chip text="Set where I am" icon="location-searching" onPress={pick('here')} />
      )}
      {hasRoom && <Chip text="Add" label="Add a place" icon="add" onPress={pick('saved')} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  inset: { paddingHorizontal: space.lg },
});
