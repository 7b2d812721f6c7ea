import { showToast } from '@components/ui/toast/showToast';
import { SAVED_PLACE_LIMIT, type NamedPoint } from '@lib/geo/place';
import { forgetPlace, savedAt, savePlace } from '@stores/places';
import { changeSettings, currentSettings } from '@stores/settings';

export function confirmCovered({ name }: NamedPoint): void {
  if (currentSettings().alertsOn) showToast({ icon: 'notifications-active', title: `Alerts now cover ${name}` });
}

export function chooseHere(manualLocation: NamedPoint): void {
  void changeSettings({ manualLocation });
  confirmCovered(manualLocation);
}

export function addPlace(place: NamedPoint): void {
  const saved = savedAt(place);
  if (saved) showToast({ icon: 'place', title: `Already saved as ${saved.name}` });
  else if (!savePlace(place)) {
    showToast({
      icon: 'info-outline',
      title: `No room for ${place.name}`,
      detail: `You can save ${SAVED_PLACE_LIMIT} places. Remove one, then add it again.`,
    });
  } else if (currentSettings().alertsOn) confirmCovered(place);
  else showToast({ icon: 'place', title: `${place.name} saved`, detail: 'Turn alerts on to hear about it.' });
}

export function removePlace(place: NamedPoint): void {
  void forgetPlace(place);
  showToast({ icon: 'delete', title: `${place.name} removed`, action: { title: 'Undo', run: () => addPlace(place) } });
}

/** "Where I am" goes back to the device's position, if there is one. */
export function clearTypedPlace(place: NamedPoint): void {
  void changeSettings({ manualLocation: undefined });
  showToast({
    icon: 'location-off',
    title: `${place.name} cleared`,
    action: { title: 'Undo', run: () => void changeSettings({ manualLocation: place }) },
  });
}
