import { useHere } from '@stores/places';
import { ChooseWhere } from './nearby/ChooseWhere';
import { NearbyEvents } from './nearby/NearbyEvents';

export function NearbyScreen() {
  const here = useHere();
  return here ? <NearbyEvents here={here} /> : <ChooseWhere />;
}
