import type { LatLon } from '@lib/geo/distance';
import { type Ring, ringHolds } from '@lib/geo/rings';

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
