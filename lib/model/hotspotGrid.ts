import { KM_PER_DEGREE, RADIANS } from '@lib/geo/distance';
import { DAY } from '@lib/util/time';

const CELL_KM = 10;
const ROWS = Math.round((180 * KM_PER_DEGREE) / CELL_KM);

/** A place is its row followed by its column. All have eight digits, so that ids and places sort alike. */
const ROW_STRIDE = 10_000;
const FIRST_ROW = 1000;
export const PLACE_LIMIT = 100_000_000;

/** Rows hold fewer cells toward the poles, so that a cell is as wide on the ground at any latitude. */
const COLUMNS = Uint16Array.from({ length: ROWS }, (_, row) =>
  Math.round(2 * ROWS * Math.sin(((row + 0.5) / ROWS) * 180 * RADIANS)),
);

/** The grid cell that holds a point, as one whole number. */
export function gridPlace(lat: number, lon: number): number {
  const row = lat < 90 ? (((lat + 90) / 180) * ROWS) | 0 : ROWS - 1;
  const columns = COLUMNS[row]!;
  return (FIRST_ROW + row) * ROW_STRIDE + (((((lon + 180) / 360) * columns) | 0) % columns);
}

/** A cell's source id is this followed by its grid place: `2026-07-20.12330244`. */
export const dayPrefix = (day: number) => `${new Date(day * DAY).toISOString().slice(0, 10)}.`;

/** The grid place in a cell's id or source id. */
export const placeInId = (id: string) => Number(id.slice(id.lastIndexOf('.') + 1));

/**
 * A grid place and its neighbours. Rows are staggered like bricks, so a neighbour is any cell less than a cell's width
 * away: heat within 10 km of other heat always touches it.
 */
export function placesTouching(place: number): number[] {
  const ownRow = Math.floor(place / ROW_STRIDE) - FIRST_ROW;
  const ownColumns = COLUMNS[ownRow]!;
  const places: number[] = [];
  for (let row = Math.max(0, ownRow - 1); row <= Math.min(ROWS - 1, ownRow + 1); row++) {
    const columns = COLUMNS[row]!;
    // In these units both rows' cell centres are whole numbers, so rounding decides nothing.
    const centre = (2 * (place % ROW_STRIDE) + 1) * columns - ownColumns;
    const reach = 2 * (ownColumns + columns);
    const step = 2 * ownColumns;
    for (let column = Math.floor((centre - reach) / step) + 1; column * step < centre + reach; column++) {
      places.push((FIRST_ROW + row) * ROW_STRIDE + ((column + 2 * columns) % columns));
    }
  }
  return places;
}
