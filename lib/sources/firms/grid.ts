import { DAY } from '@lib/format/duration';
import { KM_PER_DEGREE, RADIANS } from '@lib/geo/distance';

const CELL_KM = 10;
const ROWS = Math.round((180 * KM_PER_DEGREE) / CELL_KM);

/** A place is `row * ROW_STRIDE + column`. */
const ROW_STRIDE = 10_000;

/** Rows hold fewer cells toward the poles, so that a cell is as wide on the ground at any latitude. */
const COLUMNS = Uint16Array.from({ length: ROWS }, (_, row) =>
  Math.round(2 * ROWS * Math.sin(((row + 0.5) / ROWS) * 180 * RADIANS)),
);

/** The grid cell that holds a point, as one whole number. */
export function gridPlace(lat: number, lon: number): number {
  const row = lat < 90 ? (((lat + 90) / 180) * ROWS) | 0 : ROWS - 1;
  const columns = COLUMNS[row]!;
  return row * ROW_STRIDE + (((((lon + 180) / 360) * columns) | 0) % columns);
}

/** A cell's source id is this followed by its grid place: `2026-07-20.12330244`. */
export const dayPrefix = (day: number) => `${new Date(day * DAY).toISOString().slice(0, 10)}.`;

function locate(sourceId: string) {
  const place = Number(sourceId.split('.')[1]);
  const row = Math.floor(place / ROW_STRIDE);
  return { row, column: place % ROW_STRIDE, columns: COLUMNS[row] ?? NaN };
}

/**
 * Whether two cells, of any days, are the same place or neighbours. Rows are staggered like bricks, so a neighbour is
 * any cell less than a cell's width away: heat within 10 km of other heat always touches it.
 */
export function cellsTouch(sourceIdA: string, sourceIdB: string): boolean {
  const [a, b] = [locate(sourceIdA), locate(sourceIdB)];
  // In these units both rows' cell centres are whole numbers, so rounding decides nothing.
  const fullCircle = 2 * a.columns * b.columns;
  const apart = Math.abs((2 * a.column + 1) * b.columns - (2 * b.column + 1) * a.columns);
  return Math.abs(a.row - b.row) <= 1 && Math.min(apart, fullCircle - apart) < 2 * (a.columns + b.columns);
}
