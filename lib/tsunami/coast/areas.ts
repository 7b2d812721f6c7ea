import { countryAt } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { ringHolds, type Ring } from '@lib/geo/rings';
import { stateAt } from '@lib/geo/usAreas';

export type Ocean = 'pacific' | 'atlantic';

// Longitudes here run east from 0 to 360, so that the Pacific is in one piece.

/** Overland between the two oceans, from the Rockies to the Andes. */
// prettier-ignore
const AMERICAN_DIVIDE: Ring = [
  [255, 40], [257, 25], [261, 19], [265, 17.2], [269, 15.6], [272, 14.6], [274, 13], [274.8, 11.4], [276, 10],
  [277, 9.2], [277.7, 8.7], [279, 8.5], [279.8, 8.8], [280.3, 9.17], [281, 9.28], [281.8, 8.95], [282.4, 8.2],
  [282.8, 7.4], [284, 6], [285, 0],
];

/** With its marginal seas and all of Alaska, but not the Java and Arafura Seas or the Strait of Malacca. */
// prettier-ignore
const PACIFIC: Ring = [
  [100, 60], [170, 67], [181, 66.8], [186, 66.1], [190.5, 66.1], [190.8, 72], [219, 72], [219, 66], [235, 60],
  ...AMERICAN_DIVIDE,
  [290, -15], [292, -25], [290, -40], [288.8, -50], [290.5, -52.1], [290.8, -53], [291.4, -54.5], [294, -55],
  [305, -61], [303, -63.5], [295, -67], [290, -89], [141, -89], [141, -35], [142.5, -20], [142.5, -10.7], [141, -9.5],
  [141, -6], [135.5, -4.1], [134, -7.5], [131, -8.5], [127.2, -8.45], [125, -9.15], [123, -8.5], [122.3, -8.69],
  [120, -8.6], [117, -8.7], [116.2, -4], [114, -1], [109, -1], [104, 0.5], [103.4, 1.3], [102.5, 3], [101, 5.5],
  [100, 7], [99, 8.6], [98.85, 10], [99.4, 12], [99, 15],
];

/** From Cape Chidley in Labrador to the north coast of Brazil. */
// prettier-ignore
const ATLANTIC: Ring = [
  ...AMERICAN_DIVIDE,
  [300, -5], [324.5, -5.3], [324.5, 0], [312, 50], [298, 61], [295.4, 60.5], [295, 57], [287, 49], [280, 42],
];

/** The ocean whose side of the land a point is on, as far as the centers write for it. */
export function oceanAt({ lat, lon }: LatLon): Ocean | undefined {
  const east = (lon + 360) % 360;
  if (ringHolds(PACIFIC, lat, east)) return 'pacific';
  return ringHolds(ATLANTIC, lat, east) ? 'atlantic' : undefined;
}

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
