import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '@components/ui/IconButton';
import type { LatLon } from '@lib/geo/distance';
import { locate, useHere } from '@stores/places';

export function LocateButton({ onLocated }: { onLocated: (place: LatLon) => void }) {
  const navigation = useNavigation();
  const here = useHere();
  const [busy, setBusy] = useState(false);

  async function goHere() {
    setBusy(true);
    const place = here ?? (await locate({ ask: true }));
    setBusy(false);
    if (place) onLocated(place);
    else navigation.navigate('PlacePicker', { purpose: 'here' });
  }
  return <IconButton look="accent" icon="my-location" label="Go to where I am" busy={busy} onPress={goHere} />;
}
