import { createDegreeGrid, type DegreeGrid, nearestInGrid, nearestOf } from './degreeGrid';
import type { LatLon } from './distance';
import { COORDINATE_DIGITS, SEPARATOR, STEPS_PER_CELL, TOWN_NUMBER_DIGITS, unpackNumbers } from './packing';
import { type Corner, nearestOnRing, type NearestPoint, type Ring, ringHolds } from './rings';

/** The part of a country, a county or the land that lies in one cell. */
export interface Patch {
  readonly areaId: string;
  /** In a country, every town that is the nearest to some spot in the cell. */
  readonly townNumbers: readonly number[];
  readonly south: number;
  readonly west: number;
  /** Empty when the area fills the cell. */
  readonly packedRings: string;
  rings?: Ring[];
}

export type PatchGrid = DegreeGrid<Patch[]>;

export function createPatchGrid(load: () => readonly string[]): PatchGrid {
  return createDegreeGrid(load, (text, south, west) =>
    text.split(SEPARATOR.patch).map((packed) => {
      const fields = packed.split(SEPARATOR.field);
      const townNumbers = unpackNumbers(fields[2] ?? '', TOWN_NUMBER_DIGITS);
      return { areaId: fields[0]!, packedRings: fields[1] ?? '', townNumbers, south, west, rings: undefined };
    }),
  );
}

function ringsOf(patch: Patch): Ring[] {
  return (patch.rings ??= patch.packedRings.split(SEPARATOR.ring).map((packed) => {
    const steps = unpackNumbers(packed, COORDINATE_DIGITS);
    const ring: Corner[] = [];
    for (let at = 0; at < steps.length; at += 2) {
      ring.push([patch.west + steps[at]! / STEPS_PER_CELL, patch.south + steps[at + 1]! / STEPS_PER_CELL]);
    }
    return ring;
  }));
}

function patchHolds(patch: Patch, lat: number, lon: number): boolean {
  if (!patch.packedRings) return true;
  const lonInCell = patch.west + (lon - Math.floor(lon));
  // A ring inside another is a hole.
  return ringsOf(patch).reduce((inside, ring) => inside !== ringHolds(ring, lat, lonInCell), false);
}

export function patchAt(grid: PatchGrid, { lat, lon }: LatLon): Patch | undefined {
  return grid(lat, lon)?.find((patch) => patchHolds(patch, lat, lon));
}

/** An edge along the side of a cell is where the area was cut, not where it ends. */
export function isCut(from: Corner, to: Corner): boolean {
  return (from[0] === to[0] && Number.isInteger(to[0])) || (from[1] === to[1] && Number.isInteger(to[1]));
}

export function nearestOutlineOf(
  patches: readonly Patch[],
  origin: LatLon,
): (NearestPoint & { areaId: string }) | undefined {
  return nearestOf(patches, (patch) => {
    if (!patch.packedRings) return undefined;
    const nearest = nearestOf(ringsOf(patch), (ring) => nearestOnRing(ring, origin, isCut));
    return nearest && { ...nearest, areaId: patch.areaId };
  });
}

export function nearestOutline(grid: PatchGrid, origin: LatLon, withinKm: number) {
  return nearestInGrid(grid, origin, withinKm, (patches) => nearestOutlineOf(patches, origin));
}
