import { useNavigation } from '@react-navigation/native';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { coastsOf, type MyCoast } from '@lib/catalog/myCoasts';
import { placesOf } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { ENDED, NO_ALL_CLEAR, NOT_SERVED } from '@lib/model/tsunamiWording';
import { serviceAt } from '@lib/tsunami/coast/shores';
import { capitalised } from '@lib/util/text';
import { coverSheet } from '@stores/openEvent';
import { useSettings } from '@stores/settings';
import { CoastPanel } from './CoastPanel';

const CALM = {
  ended: `The alert for this coast has ended. ${ENDED}`,
  lapsed: `No longer reported: the bulletins stopped without an ending. ${NO_ALL_CLEAR}`,
  below: `The waves forecast here are too small for an alert. ${NO_ALL_CLEAR}`,
  unnamed: `Not named in the bulletins. ${NO_ALL_CLEAR}`,
};

const calmWords = ({ place, status }: MyCoast) =>
  serviceAt(place) === 'unserved' ? NOT_SERVED : CALM[status.level === 'none' ? status.why : 'unnamed'];

export function YourCoasts({ event }: { event: HazardEvent }) {
  const navigation = useNavigation();
  const coasts = coastsOf([event], placesOf(useSettings()));
  const alerted = coasts.filter(({ status }) => status.level !== 'none');
  const calm = coasts.slice(alerted.length);

  function choosePlace() {
    coverSheet(true);
    navigation.navigate('PlacePicker', { purpose: 'here' });
  }
  if (coasts.length === 0) {
    return (
      <RowGroup>
        <LinkRow
          icon="my-location"
          title="Is your coast included?"
          detail="Set where you are to find out."
          onPress={choosePlace}
        />
      </RowGroup>
    );
  }
  return (
    <>
      {alerted.map((coast) => (
        <CoastPanel key={coast.place.id} {...coast} />
      ))}
      {calm.length > 0 && (
        <RowGroup>
          {calm.map((coast) => (
            <InfoRow
              key={coast.place.id}
              icon="place"
              title={capitalised(coast.place.name)}
              detail={calmWords(coast)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
