import { RadiusPicker } from '@components/places/RadiusPicker';
import { Segmented } from '@components/ui/Segmented';
import { SectionLabel } from '@components/ui/Text';
import { DAY_RANGES } from '@lib/model/event';
import { changeSettings, useSetting } from '@stores/settings';

const RANGES = DAY_RANGES.map((value) => ({ value, text: String(value), label: `${value} days` }));

const UNIT_SYSTEMS = [
  { value: 'metric', text: 'km, °C', label: 'Kilometres and Celsius' },
  { value: 'imperial', text: 'mi, °F', label: 'Miles and Fahrenheit' },
] as const;

export function DisplaySettings() {
  return (
    <>
      <SectionLabel>Day range</SectionLabel>
      <Segmented
        label="Day range"
        segments={RANGES}
        value={useSetting('dayRange')}
        onChange={(dayRange) => changeSettings({ dayRange })}
      />
      <SectionLabel>Nearby radius</SectionLabel>
      <RadiusPicker />
      <SectionLabel>Units</SectionLabel>
      <Segmented
        label="Units"
        segments={UNIT_SYSTEMS}
        value={useSetting('units')}
        onChange={(units) => changeSettings({ units })}
      />
    </>
  );
}
