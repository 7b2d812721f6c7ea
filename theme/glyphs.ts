import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons';
import type { GlyphKind } from '@lib/events/weatherKind';
import type { Reliability } from '@lib/model/sources';

export type IconName = MaterialIconsIconName;

export const hazardGlyphs: Record<GlyphKind, IconName> = {
  earthquake: 'sensors',
  tsunami: 'tsunami',
  wildfire: 'local-fire-department',
  storm: 'storm',
  flood: 'flood',
  volcano: 'volcano',
  ice: 'ac-unit',
  drought: 'format-color-reset',
  other: 'warning',
  tornado: 'tornado',
  winter: 'cloudy-snowing',
  thunderstorm: 'thunderstorm',
  wind: 'air',
  heat: 'thermostat',
};

export const reliabilityGlyphs: Record<Reliability, IconName> = {
  verified: 'verified',
  official: 'account-balance',
  satellite: 'satellite-alt',
};
