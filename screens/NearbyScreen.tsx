import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { usePlaces } from '@hooks/usePlaces';
import { hereOf, type Place } from '@lib/geo/place';
import { locate, useLocating } from '@stores/places';
import { currentSettings } from '@stores/settings';
import { ChooseWhere } from './nearby/ChooseWhere';
import { NearbyEvents } from './nearby/NearbyEvents';
import { PlaceChips } from './nearby/PlaceChips';

/** Opening this tab is the reason to ask for the position. Someone who has refused is not asked again unbidden. */
function askIfUnasked() {
  if (!hereOf(currentSettings()) && useLocating.getState().problem === 'unasked') void locate({ ask: true });
}

/** The place last chosen or added, else the first. */
function useChosenPlace(places: readonly Place[]) {
  const [chosenId, choose] = useState('');
  const [known, setKnown] = useState(places);
  if (known !== places) {
    setKnown(places);
    const added = places.flatMap(({ ids }) => ids).find((id) => !known.some(({ ids }) => ids.includes(id)));
    if (added) choose(added);
  }
  return { place: places.find(({ ids }) => ids.includes(chosenId)) ?? places[0], choose };
}

export function NearbyScreen() {
  useFocusEffect(askIfUnasked);
  const places = usePlaces();
  const { place, choose } = useChosenPlace(places);
  if (!place) return <ChooseWhere />;
  return <NearbyEvents place={place} chips={<PlaceChips places={places} chosen={place} onChoose={choose} />} />;
}
