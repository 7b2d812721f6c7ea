import { wholeNumber } from './text';

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const KM_PER_MILE = 1.609344;

export const distanceLabel = (km: number, units: Units) =>
  units === 'metric' ? `${wholeNumber(km)} km` : `${wholeNumber(km / KM_PER_MILE)} mi`;

export const speedLabel = (kmh: number, units: Units) =>
  units === 'metric' ? `${wholeNumber(kmh)} km/h` : `${wholeNumber(kmh / KM_PER_MILE)} mph`;

export const temperatureLabel = (celsius: number, units: Units) =>
  units === 'metric' ? `${Math.round(celsius)}°C` : `${Math.round(celsius * 1.8 + 32)}°F`;

const HECTARES_PER_KM2 = 100;
const ACRES_PER_KM2 = 247.105;

export function areaLabel(km2: number, units: Units): string {
  const small = km2 < 100;
  if (units === 'metric') return small ? `${wholeNumber(km2 * HECTARES_PER_KM2)} ha` : `${wholeNumber(km2)} km²`;
  return small ? `${wholeNumber(km2 * ACRES_PER_KM2)} acres` : `${wholeNumber(km2 / KM_PER_MILE ** 2)} mi²`;
}

export const METRES_PER_FOOT = 0.3048;

export const heightLabel = (metres: number, units: Units) =>
  units === 'metric' ? `${metres.toFixed(metres < 0.1 ? 2 : 1)} m` : `${(metres / METRES_PER_FOOT).toFixed(1)} ft`;
