import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { addPlace, chooseHere } from '@components/places/changePlaces';
import { openingView, SpotMap } from '@components/places/SpotMap';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { StackPage } from '@components/ui/StackPage';
import { Text } from '@components/ui/Text';
import type { StackRoutes } from '@hooks/routes';
import { describeSpot, nameSpot } from '@lib/geo/spot';
import { placeOf, type Camera } from '@lib/map/viewport';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';

/** Larger text would grow over the crosshair on a small phone. */
const TEXT_SCALE = 1.4;

/** To about ten metres. */
function spotUnder(view: Camera) {
  const { lat, lon } = placeOf(view);
  return nameSpot({ lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) });
}

const SpotCard = memo(function SpotCard({ view }: { view: Camera }) {
  const spot = spotUnder(view);
  return (
    <Card testID="spot" accessible style={styles.card}>
      <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE}>
        {spot.name}
      </Text>
      <Text variant="meta" numberOfLines={3} maxFontSizeMultiplier={TEXT_SCALE}>
        {describeSpot(spot, useSetting('units'))}
      </Text>
    </Card>
  );
});

export function PlaceMapScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'PlaceMap'>) {
  const isHere = route.params.purpose === 'here';
  const [view, setView] = useState(() => openingView(route.params.start));
  const namedView = useDeferredValue(view);

  function choose() {
    if (!navigation.isFocused()) return;
    (isHere ? chooseHere : addPlace)(spotUnder(view));
    // The search that led here is done with too.
    navigation.pop(navigation.getState().routes.at(-2)?.name === 'PlacePicker' ? 2 : 1);
  }

  return (
    <StackPage
      title="Choose a spot"
      scrolls={false}
      footer={<Button title={isHere ? 'I am here' : 'Save this place'} onPress={choose} />}
    >
      <SpotMap view={view} onMove={setView}>
        <SpotCard view={namedView} />
      </SpotMap>
    </StackPage>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: space.md } });
