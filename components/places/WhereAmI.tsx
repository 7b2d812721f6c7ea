import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { openSystemSettings } from '@components/ui/openLink';
import type { LatLon } from '@lib/geo/distance';
import type { LocationProblem } from '@platform/location';
import { followDevice, useLocating } from '@stores/places';
import { useSetting } from '@stores/settings';
import { chooseHere, clearTypedPlace, confirmCovered } from './changePlaces';
import { PlaceSearch } from './PlaceSearch';

const WORDS: Record<LocationProblem, { title: string; advice: string }> = {
  unasked: {
    title: 'See what is near you',
    advice: 'Use your location, or search for a town above. Your position never leaves this device.',
  },
  denied: {
    title: 'Location access is off',
    advice:
      'Terrawake needs a position to measure distances from. Allow location in system settings, or search for your town above.',
  },
  'services-off': {
    title: 'Location services are off',
    advice: 'Turn them on in system settings, or search for your town above.',
  },
  'no-fix': {
    title: 'Your position could not be found',
    advice: 'Try again outdoors or on Wi-Fi, or search for your town above.',
  },
};

interface Props {
  onOpenMap: (start?: LatLon) => void;
  onChosen?: () => void;
}

/** Sets "where I am", from the device, by name or on the map. */
export function WhereAmI({ onOpenMap, onChosen }: Props) {
  const { busy, problem = 'unasked' } = useLocating();
  const typed = useSetting('manualLocation');
  const isBlocked = problem === 'denied' || problem === 'services-off';

  async function chooseDevice() {
    const position = await followDevice();
    if (!position) return;
    confirmCovered(position);
    onChosen?.();
  }

  return (
    <PlaceSearch
      onOpenMap={onOpenMap}
      onPick={(place) => {
        chooseHere(place);
        onChosen?.();
      }}
    >
      <EmptyState icon={problem === 'unasked' ? 'near-me' : 'location-off'} {...WORDS[problem]}>
        {isBlocked && <Button title="Open system settings" onPress={openSystemSettings} />}
        <Button
          title={busy ? 'Finding you…' : 'Use my location'}
          kind={isBlocked ? 'quiet' : 'primary'}
          onPress={chooseDevice}
        />
        {typed && <Button title={`Clear ${typed.name}`} kind="quiet" onPress={() => clearTypedPlace(typed)} />}
      </EmptyState>
    </PlaceSearch>
  );
}
