/** A tuple, because the device keeps thousands of them. */
export type QuakeRow = readonly [
  id: string,
  timeMs: number,
  updatedMs: number,
  otherIds: readonly string[],
  lat: number,
  lon: number,
  depthKm: number | null,
  magnitude: number | null,
  place: string,
  tsunamiFlag: 0 | 1,
  impactEstimate: string,
  /** Empty when the page is at its usual address. */
  url: string,
];

export const ID = 0;
export const TIME = 1;
export const UPDATED = 2;
export const OTHER_IDS = 3;

export const idsOf = (row: QuakeRow) => [row[ID], ...row[OTHER_IDS]];

export const usualPageOf = (id: string) => `https://earthquake.usgs.gov/earthquakes/eventpage/${id}`;
