import { wrapLongitude } from './distance';
import { unwrapRing, type Corner } from './rings';

/** A line, or a ring whose last corner repeats its first. */
export type Path = [lon: number, lat: number][];

export interface Fineness {
  /** How far, in degrees, a thinned path may stray. */
  tolerance: number;
  /** In all the paths together. The tolerance is doubled until they fit. */
  mostCorners: number;
}

/** Thinning a long path in stretches keeps the time linear, whatever its shape. */
const STRETCH = 256;

const toHundredMetres = (degrees: number) => Math.round(degrees * 1e3) / 1e3;

/** Douglas-Peucker: the corners after `first`, up to `last`, that the path cannot do without. */
function neededCorners(path: readonly Corner[], first: number, last: number, tolerance: number): Corner[] {
  const from = path[first]!;
  const east = path[last]![0] - from[0];
  const north = path[last]![1] - from[1];
  const span = east * east + north * north;
  let farthest = 0;
  let widest = tolerance * tolerance;
  for (let index = first + 1; index < last; index++) {
    const x = path[index]![0] - from[0];
    const y = path[index]![1] - from[1];
    const along = x * east + y * north;
    const share = along <= 0 ? 0 : along >= span ? 1 : along / span;
    const gap = (x - share * east) ** 2 + (y - share * north) ** 2;
    if (gap <= widest) continue;
    farthest = index;
    widest = gap;
  }
  if (farthest === 0) return [path[last]!];
  return neededCorners(path, first, farthest, tolerance).concat(neededCorners(path, farthest, last, tolerance));
}

/** Empty for a path that is too small to show at this tolerance. */
function thinPath(corners: Path, tolerance: number): Path {
  const path = unwrapRing(corners);
  const kept = path.slice(0, 1);
  for (let first = 0; first < path.length - 1; first += STRETCH) {
    kept.push(...neededCorners(path, first, Math.min(first + STRETCH, path.length - 1), tolerance));
  }
  const [start, end] = [kept[0], kept.at(-1)];
  if (!start || !end || (kept.length < 4 && Math.hypot(end[0] - start[0], end[1] - start[1]) <= tolerance)) return [];
  return kept.map((corner) => [toHundredMetres(wrapLongitude(corner[0])), toHundredMetres(corner[1])]);
}

/** Thins groups of paths that are drawn together, and keeps the groups apart. */
export function thinGroups(groups: readonly Path[][], { tolerance, mostCorners }: Fineness): Path[][] {
  const thinned = groups.map((paths) => paths.map((path) => thinPath(path, tolerance)).filter(({ length }) => length));
  const corners = thinned.flat().reduce((sum, { length }) => sum + length, 0);
  return corners <= mostCorners ? thinned : thinGroups(thinned, { tolerance: 2 * tolerance, mostCorners });
}

export function thinOutline(outline: { polygons: Path[]; holes: Path[] }, fineness: Fineness) {
  const [polygons = [], holes = []] = thinGroups([outline.polygons, outline.holes], fineness);
  return { polygons, holes };
}
