import { lazy } from '@lib/util/memoize';
import { distanceKm, KM_PER_DEGREE, RADIANS, type LatLon } from './distance';

/**
 * How the bundled grids are written. A grid is 180 strings, one for each degree of latitude from the south. Each holds
 * 360 cells from the west, and stays text until one of them is needed. Whole numbers are fixed runs of base-64 digits.
 */
export const SEPARATOR = { cell: ',', part: ';', field: ':', ring: ' ' } as const;
export const DIGIT_BASE = 64;
export const ZERO_DIGIT = '?'.charCodeAt(0);

export const TOWN_NUMBER_DIGITS = 3;
export const TOWN_STEPS_PER_DEGREE = 1000;
export const COORDINATE_DIGITS = 2;
/** Corners of an outline are counted in steps across their cell, of 27 m at most. */
export const STEPS_PER_CELL = DIGIT_BASE ** COORDINATE_DIGITS - 1;

export function unpackNumbers(text: string, digits: number): number[] {
  const numbers: number[] = [];
  for (let at = 0; at < text.length;) {
    let value = 0;
    for (const end = at + digits; at < end; at++) value = value * DIGIT_BASE + text.charCodeAt(at) - ZERO_DIGIT;
    numbers.push(value);
  }
  return numbers;
}

/** Gives what lies in the one-degree cell around a position, or nothing for an empty cell. */
export type DegreeGrid<Cell> = (lat: number, lon: number) => Cell | undefined;

const CELL_RADIUS_KM = 79;
const FIRST_SEARCH_KM = 50;
const HALF_EQUATOR_KM = 180 * KM_PER_DEGREE;

export function createDegreeGrid<Cell>(
  load: () => readonly string[],
  decode: (text: string, south: number, west: number) => Cell,
): DegreeGrid<Cell> {
  const packedRows = lazy(load);
  const rows: (string[] | undefined)[] = new Array(180);
  const cells = new Map<number, Cell>();
  return (lat, lon) => {
    const row = lat === 90 ? 179 : Math.floor(lat) + 90;
    const column = ((Math.floor(lon) % 360) + 540) % 360;
    let cell = cells.get(row * 360 + column);
    if (cell) return cell;
    const text = (rows[row] ??= packedRows()[row]?.split(SEPARATOR.cell))?.[column];
    if (text) cells.set(row * 360 + column, (cell = decode(text, row - 90, column - 180)));
    return cell;
  };
}

/** The filled cells that may reach into a circle, each with the least distance that anything in it can have. */
export function cellsAround<Cell>(
  grid: DegreeGrid<Cell>,
  centre: LatLon,
  km: number,
): { cell: Cell; leastKm: number }[] {
  const latSpan = km / KM_PER_DEGREE;
  const holdsPole = Math.abs(centre.lat) + latSpan >= 90;
  const lonSpan = holdsPole ? 180 : Math.asin(Math.sin(latSpan * RADIANS) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  const firstWest = Math.floor(centre.lon - lonSpan);
  const lastWest = Math.min(firstWest + 359, centre.lon + lonSpan);
  const lastSouth = Math.min(89, centre.lat + latSpan);
  const found = [];
  for (let south = Math.max(-90, Math.floor(centre.lat - latSpan)); south <= lastSouth; south++) {
    for (let west = firstWest; west <= lastWest; west++) {
      const cell = grid(south, west);
      if (!cell) continue;
      const leastKm = distanceKm(centre, { lat: south + 0.5, lon: west + 0.5 }) - CELL_RADIUS_KM;
      if (leastKm <= km) found.push({ cell, leastKm });
    }
  }
  return found;
}

export function nearestOf<Item, Found extends { km: number }>(
  items: readonly Item[],
  measure: (item: Item) => Found | undefined,
): Found | undefined {
  let nearest: Found | undefined;
  for (const item of items) {
    const found = measure(item);
    if (found && (!nearest || found.km < nearest.km)) nearest = found;
  }
  return nearest;
}

/** Searches in widening circles, nearest cell first, so that far cells are never measured. */
export function nearestInGrid<Cell, Found extends { km: number }>(
  grid: DegreeGrid<Cell>,
  point: LatLon,
  withinKm: number,
  nearestInCell: (cell: Cell) => Found | undefined,
): Found | undefined {
  const limitKm = Math.min(withinKm, HALF_EQUATOR_KM);
  let nearest: Found | undefined;
  let searchedKm = -Infinity;
  const seen = new Set<Cell>();
  while (searchedKm < Math.min(limitKm, nearest?.km ?? Infinity)) {
    const km = Math.min(limitKm, nearest?.km ?? Math.max(FIRST_SEARCH_KM, searchedKm * 2));
    const unseen = cellsAround(grid, point, km).filter(({ cell }) => !seen.has(cell));
    for (const { cell, leastKm } of unseen.sort((a, b) => a.leastKm - b.leastKm)) {
      if (nearest && leastKm > nearest.km) break;
      seen.add(cell);
      const found = nearestInCell(cell);
      if (found && (!nearest || found.km < nearest.km)) nearest = found;
    }
    searchedKm = km;
  }
  return nearest && nearest.km <= withinKm ? nearest : undefined;
}
