import { lazy } from '@lib/async/remember';
import { distanceKm, KM_PER_DEGREE, type LatLon, RADIANS } from './distance';
import { SEPARATOR } from './packing';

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
