import { useNavigation } from '@react-navigation/native';
import { InfoRow, LinkRow, RowGroup } from '@components/ui/Rows';
import { usePlaces } from '@hooks/usePlaces';
import { calmWords } from '@lib/catalog/coastWords';
import { coastsOf, type MyCoast } from '@lib/catalog/myCoasts';
import type { HazardEvent } from '@lib/model/event';
import { bulletinId } from '@lib/tsunami/news';
import { capitalised } from '@lib/util/text';
import { useHazards } from '@stores/hazards';
import { coverSheet } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { useReadBulletin } from '../useReadBulletin';
import { CoastPanel } from './CoastPanel';

/** A place with no level, which leads to the bulletin that says why if one does. */
function CalmRow(coast: MyCoast) {
  const sources = useHazards((hazards) => hazards.sources);
  const read = useReadBulletin();
  const { place, status } = coast;
  const { thread, bulletin } = status.newerUnread ?? status;
  const row = {
    icon: 'place',
    title: capitalised(place.name),
    detail: calmWords(coast, sources, useSetting('units')),
  } as const;
  return thread && bulletin ? (
    <LinkRow {...row} onPress={() => read(bulletinId(thread, bulletin))} />
  ) : (
    <InfoRow {...row} />
  );
}

export function YourCoasts({ event }: { event: HazardEvent }) {
  const navigation = useNavigation();
  const coasts = coastsOf([event], usePlaces());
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
            <CalmRow key={coast.place.id} {...coast} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
