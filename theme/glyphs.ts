import type { MaterialIconsIconName } from '@react-native-vector-icons/material-icons';
import type { HazardType } from '@lib/model/event';
import type { Reliability } from '@lib/model/sources';

export type IconName = MaterialIconsIconName;

export const hazardGlyphs: Record<HazardType, IconName> = {
  earthquake: 'sensors',
  tsunami: 'tsunami',
  wildfire: 'local-fire-department',
  storm: 'storm',
  flood: 'flood',
  volcano: 'volcano',
  ice: 'ac-unit',
  drought: 'format-color-reset',
  other: 'warning',
};

export const reliabilityGlyphs: Record<Reliability, IconName> = {
  verified: 'verified',
  official: 'account-balance',
  satellite: 'satellite-alt',
};
