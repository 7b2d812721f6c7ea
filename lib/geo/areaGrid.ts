import {
  COORDINATE_DIGITS,
  createDegreeGrid,
  nearestInGrid,
  nearestOf,
  SEPARATOR,
  STEPS_PER_CELL,
  TOWN_NUMBER_DIGITS,
  unpackNumbers,
  type DegreeGrid,
} from './degreeGrid';
import type { LatLon } from './distance';
import { nearestOnRing, ringHolds, type Corner, type NearestPoint, type Ring } from './rings';

/** The part of a country, a county or the land that lies in one cell. */
export interface AreaPart {
  readonly areaId: string;
  /** In a country, every town that is the nearest to some spot in the cell. */
  readonly townNumbers: readonly number[];
  readonly south: number;
  readonly west: number;
  /** Empty when the area fills the cell. */
  readonly packedRings: string;
  rings?: Ring[];
}

type AreaGrid = DegreeGrid<AreaPart[]>;

export function createAreaGrid(load: () => readonly string[]): AreaGrid {
  return createDegreeGrid(load, (text, south, west) =>
    text.split(SEPARATOR.part).map((packed) => {
      const fields = packed.split(SEPARATOR.field);
      const townNumbers = unpackNumbers(fields[2] ?? '', TOWN_NUMBER_DIGITS);
      return { areaId: fields[0]!, packedRings: fields[1] ?? '', townNumbers, south, west, rings: undefined };
    }),
  );
}

function ringsOf(part: AreaPart): Ring[] {
  return (part.rings ??= part.packedRings.split(SEPARATOR.ring).map((packed) => {
    const steps = unpackNumbers(packed, COORDINATE_DIGITS);
    const ring: Corner[] = [];
    for (let at = 0; at < steps.length; at += 2) {
      ring.push([part.west + steps[at]! / STEPS_PER_CELL, part.south + steps[at + 1]! / STEPS_PER_CELL]);
    }
    return ring;
  }));
}

/** A ring inside another is a hole. */
export function outlineOfPart(part: AreaPart): Ring[] {
  const { west, south } = part;
  // prettier-ignore
  return part.packedRings ? ringsOf(part) : [[[west, south], [west + 1, south], [west + 1, south + 1], [west, south + 1]]];
}

function partHolds(part: AreaPart, lat: number, lon: number): boolean {
  if (!part.packedRings) return true;
  const lonInCell = part.west + (lon - Math.floor(lon));
  // A ring inside another is a hole.
  return ringsOf(part).reduce((inside, ring) => inside !== ringHolds(ring, lat, lonInCell), false);
}

export function partAt(grid: AreaGrid, { lat, lon }: LatLon): AreaPart | undefined {
  return grid(lat, lon)?.find((part) => partHolds(part, lat, lon));
}

/** An edge along the side of a cell is where the area was cut, not where it ends. */
export function isCut(from: Corner, to: Corner): boolean {
  return (from[0] === to[0] && Number.isInteger(to[0])) || (from[1] === to[1] && Number.isInteger(to[1]));
}

export function nearestOutlineOf(
  parts: readonly AreaPart[],
  origin: LatLon,
): (NearestPoint & { areaId: string }) | undefined {
  return nearestOf(parts, (part) => {
    if (!part.packedRings) return undefined;
    const nearest = nearestOf(ringsOf(part), (ring) => nearestOnRing(ring, origin, isCut));
    return nearest && { ...nearest, areaId: part.areaId };
  });
}

export function nearestOutline(grid: AreaGrid, origin: LatLon, withinKm: number) {
  return nearestInGrid(grid, origin, withinKm, (parts) => nearestOutlineOf(parts, origin));
}
