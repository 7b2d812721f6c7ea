export const STEPS_PER_DEGREE = 1000;
export const STEPS_PER_MW = 100;

/**
 * One cell on one UTC day, as it is stored: its hottest pixel in the steps above, the minutes of the day at which heat
 * was first and last seen, and how many pixels showed it.
 */
export type CellRow = [lat: number, lon: number, power: number, first: number, last: number, detections: number];

export const LAT = 0;
export const LON = 1;
export const POWER = 2;
export const FIRST = 3;
export const LAST = 4;
export const DETECTIONS = 5;

export interface FireDay {
  /** UTC days since 1970. */
  day: number;
  cells: CellRow[];
}

export const TOP_POWER_MW = 500;

/** 0 to 500 MW maps to 20 to 80. */
export const fireScore = (powerMw: number) =>
  powerMw >= TOP_POWER_MW ? 80 : Math.round(20 + (60 * powerMw) / TOP_POWER_MW);
