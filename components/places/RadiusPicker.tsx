import { Segmented } from '@components/ui/Segmented';
import { RADII_KM } from '@lib/settings/settings';
import { distanceLabel } from '@lib/util/units';
import { changeSettings, useSetting } from '@stores/settings';

export function RadiusPicker() {
  const units = useSetting('units');
  return (
    <Segmented
      label="Nearby radius"
      segments={RADII_KM.map((value) => ({ value, text: distanceLabel(value, units).replace(',', '') }))}
      value={useSetting('nearbyRadiusKm')}
      onChange={(nearbyRadiusKm) => changeSettings({ nearbyRadiusKm })}
    />
  );
}
