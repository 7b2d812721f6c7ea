import { distanceKm, type LatLon } from '@lib/geo/distance';
import { kmToAnyCounty } from '@lib/geo/usAreas';
import { RADII_KM } from '@lib/settings/settings';
import { memoizeWeak } from '@lib/util/memoize';

/** Circles around the scattered atolls that NWS serves and no county outline draws. */
const OUTER_ISLANDS = [
  { name: 'Palau', lat: 5.6, lon: 133, radiusKm: 380 },
  { name: 'Yap', lat: 8.5, lon: 142.3, radiusKm: 560 },
  { name: 'Chuuk', lat: 7.2, lon: 151.5, radiusKm: 350 },
  { name: 'Pohnpei and Kosrae', lat: 4.8, lon: 158.3, radiusKm: 600 },
  { name: 'Marshall Islands', lat: 9.3, lon: 166.8, radiusKm: 720 },
  { name: 'Wake Island', lat: 19.3, lon: 166.6, radiusKm: 10 },
  { name: 'Northwestern Hawaiian Islands', lat: 26, lon: -170, radiusKm: 900 },
];

/** A warning's shape can run out to sea or over a border, and a tsunami relay speaks for places near its shores. */
const OVERHANG_KM = 100;

const kmToServiceArea = memoizeWeak((place: LatLon) =>
  Math.min(
    kmToAnyCounty(place, Math.max(...RADII_KM) + OVERHANG_KM),
    ...OUTER_ISLANDS.map((islands) => distanceKm(islands, place) - islands.radiusKm),
  ),
);

/** Whether any alert that NWS can issue would hold the place, or lie within its radius. */
export const couldAlert = (place: LatLon, radiusKm: number) => kmToServiceArea(place) <= radiusKm + OVERHANG_KM;
