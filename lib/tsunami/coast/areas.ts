import { countryAt } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { stateAt } from '@lib/geo/usAreas';

export type Box = readonly [south: number, west: number, north: number, east: number];

export const boxHolds = (box: Box, { lat, lon }: LatLon) =>
  lat >= box[0] && lon >= box[1] && lat <= box[2] && lon <= box[3];

/** Parts of countries that bulletins tell apart. The first that holds a point of its country has it. */
const PARTS: Record<string, Box> = {
  'BQ-bonaire': [11, -69, 13, -67],
  'BQ-saba': [17.57, -64, 18, -63],
  'BQ-eustatius': [17, -64, 17.57, -62],
  'CA-BC': [48, -140, 60, -120],
  'CA-atlantic': [42, -75, 61, -50],
  'CL-easter': [-28, -111, -25, -104],
  'CO-andres': [12, -83, 17, -78],
  'EC-galapagos': [-3, -93, 3, -88],
  'FM-yap': [0, 135, 12, 148],
  'FM-chuuk': [0, 148, 12, 154],
  'FM-pohnpei': [0, 154, 12, 162],
  'FM-kosrae': [0, 162, 12, 166],
  'JP-minamitorishima': [23, 152, 26, 156],
  'NZ-chatham': [-45, -178, -43, -175],
  'NZ-kermadec': [-32, -180, -28, -176],
  'UM-howland': [-1, -178, 2, -175],
  'UM-jarvis': [-2, -161, 1, -159],
  'UM-johnston': [15, -171, 18, -168],
  'UM-midway': [27, -178, 29, -176],
  'UM-palmyra': [5, -164, 8, -161],
  'UM-wake': [18, 165, 21, 168],
  'US-leeward': [22, -180, 30, -161],
  'US-HI': [18, -161, 23, -154],
};

export const countryOfArea = (area: string) => area.slice(0, 2);

/** A country's code, or a code for the part or US state: `JP`, `FM-yap`, `US-OR`. */
export function areaAt(point: LatLon): string | undefined {
  const country = countryAt(point)?.code;
  // The Beagle Channel's north bank is on the Pacific side, and no bulletin names it.
  if (!country || country === 'AR') return undefined;
  const part = Object.keys(PARTS).find((area) => countryOfArea(area) === country && boxHolds(PARTS[area]!, point));
  if (part || country !== 'US') return part ?? country;
  const state = point.lat > 50 ? 'AK' : stateAt(point)?.code;
  return state && `US-${state}`;
}
