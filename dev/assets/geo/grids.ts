import { isCut } from '@lib/geo/areaGrid';
import {
  COORDINATE_DIGITS,
  DIGIT_BASE,
  SEPARATOR,
  STEPS_PER_CELL,
  TOWN_NUMBER_DIGITS,
  ZERO_DIGIT,
} from '@lib/geo/degreeGrid';
import type { Corner, Ring } from '@lib/geo/rings';
import { areaOf, clipRing, edgesOf, type Shape } from './shapes';

/** Rings run from 0 to 1 across the cell. There are none when the area fills it. */
export interface CutPart {
  areaId: string;
  rings: Ring[];
  townNumbers?: number[];
}

/** What each one-degree cell holds, by `cellNumber`. */
export type Cells<Item> = Map<number, Item[]>;

export const WHOLE_CELL: Ring = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export const cellNumber = (lat: number, lon: number) => (Math.floor(lat) + 90) * 360 + ((Math.floor(lon) + 900) % 360);
export const cornerOfCell = (cell: number) => ({ south: Math.floor(cell / 360) - 90, west: (cell % 360) - 180 });

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

function strips(ring: Ring, axis: 0 | 1): [start: number, part: Ring][] {
  const values = ring.map((corner) => corner[axis]);
  const first = Math.floor(Math.min(...values));
  return Array.from({ length: Math.ceil(Math.max(...values)) - first }, (_, index) => {
    const start = first + index;
    return [
      start,
      clipRing(
        clipRing(ring, (corner) => corner[axis] - start),
        (corner) => start + 1 - corner[axis],
      ),
    ];
  });
}

function snapToCell(ring: Ring, south: number, west: number): Ring {
  const snap = (value: number) => Math.round(value * STEPS_PER_CELL) / STEPS_PER_CELL;
  const snapped = ring.map(([lon, lat]): Corner => [snap(lon - west), snap(lat - south)]);
  const distinct = edgesOf(snapped).flatMap(([from, to]) => (from[0] === to[0] && from[1] === to[1] ? [] : [from]));
  return distinct.filter((corner, index) => {
    const neighbours = [distinct.at(index - 1)!, distinct[(index + 1) % distinct.length]!];
    return !([0, 1] as const).some((axis) => neighbours.every((neighbour) => neighbour[axis] === corner[axis]));
  });
}

export function cutIntoParts(shapes: Shape[]): Cells<CutPart> {
  const parts: Cells<CutPart> = new Map();
  for (const shape of shapes) {
    const pieces: Cells<Ring> = new Map();
    for (const [south, band] of shape.rings.flatMap((ring) => strips(ring, 1))) {
      for (const [west, part] of strips(band, 0)) addTo(pieces, cellNumber(south, west), snapToCell(part, south, west));
    }
    for (const [cell, rings] of pieces) {
      const outlines = rings.filter((ring) => !edgesOf(ring).every(([from, to]) => isCut(from, to)));
      const filled = rings.filter((ring) => !outlines.includes(ring) && areaOf(ring) > 0.5).length % 2 === 1;
      if (filled && outlines.length > 0) outlines.push(WHOLE_CELL);
      if (filled || outlines.length > 0) addTo(parts, cell, { areaId: shape.id, rings: outlines });
    }
  }
  return parts;
}

export function packNumbers(numbers: number[], digits: number): string {
  const weights = Array.from({ length: digits }, (_, index) => DIGIT_BASE ** (digits - 1 - index));
  const codes = numbers.flatMap((value) =>
    weights.map((weight) => ZERO_DIGIT + (Math.floor(value / weight) % DIGIT_BASE)),
  );
  return String.fromCharCode(...codes);
}

const joinTrimmed = (parts: string[], separator: string) => {
  while (parts.at(-1) === '') parts.pop();
  return parts.join(separator);
};

const packTownNumbers = (numbers: number[]) => packNumbers(numbers, TOWN_NUMBER_DIGITS);

export function packGrid<Item>(cells: Cells<Item>, packCell: (items: Item[]) => string): string[] {
  return Array.from({ length: 180 }, (_, row) => {
    const packed = Array.from({ length: 360 }, (_, column) => packCell(cells.get(row * 360 + column) ?? []));
    return joinTrimmed(packed, SEPARATOR.cell);
  });
}

function packPart({ areaId, rings, townNumbers = [] }: CutPart): string {
  const steps = rings.map((ring) => ring.flat().map((share) => Math.round(share * STEPS_PER_CELL)));
  const packedRings = steps.map((ring) => packNumbers(ring, COORDINATE_DIGITS)).join(SEPARATOR.ring);
  return joinTrimmed([areaId, packedRings, packTownNumbers(townNumbers)], SEPARATOR.field);
}

export function packParts(cells: Cells<CutPart>): string[] {
  return packGrid(cells, (parts) => parts.map(packPart).join(SEPARATOR.part));
}
