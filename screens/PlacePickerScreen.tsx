import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { addPlace } from '@components/places/changePlaces';
import { PlaceSearch } from '@components/places/PlaceSearch';
import { WhereAmI } from '@components/places/WhereAmI';
import { EmptyState } from '@components/ui/EmptyState';
import { StackPage } from '@components/ui/StackPage';
import type { StackRoutes } from '@hooks/routes';
import type { LatLon } from '@lib/geo/distance';

export function PlacePickerScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'PlacePicker'>) {
  const { purpose } = route.params;
  const openMap = (start?: LatLon) => navigation.navigate('PlaceMap', { purpose, start });
  // A slow fix may come in after the user has already gone back.
  const leave = () => navigation.isFocused() && navigation.goBack();

  if (purpose === 'here') {
    return (
      <StackPage title="Where I am">
        <WhereAmI onOpenMap={openMap} onChosen={leave} />
      </StackPage>
    );
  }
  return (
    <StackPage title="Add a place">
      <PlaceSearch
        autoFocus
        onOpenMap={openMap}
        onPick={(place) => {
          addPlace(place);
          leave();
        }}
      >
        <EmptyState
          icon="add-location-alt"
          title="Home, family or a trip"
          advice="A saved place gets the same alerts as where you are. You can also type an island, a state, a country or coordinates."
        />
      </PlaceSearch>
    </StackPage>
  );
}
