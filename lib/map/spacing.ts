import type { HazardEvent } from '@lib/model/event';
import type { Grid } from './grid';
import type { Point } from './viewport';

/** The least distance between two markers' centres: the width of the widest disc. */
export const MARKER_GAP = 38;
/** How far a marker is moved aside, in steps that leave some of its line to be seen. */
const ASIDE = { least: 28, step: 20, usual: 48 };
/** Between the places that are tried on a ring. */
const RING_STRIDE = 19;

/** A marker in the making. */
export interface PlacedMarker extends Point {
  /** Where it belongs, if it was moved aside. */
  spot?: Point;
  /** The event that it was placed for. Those that join later have no say, so the order of joining does not matter. */
  founder: HazardEvent;
  /** Placed for that event alone, before any cluster. */
  isPinned: boolean;
  /** Each has its worst event first. */
  groups: HazardEvent[][];
}

export type Spacing = ReturnType<typeof createSpacing>;

/** The markers placed so far, and the room between them. Distances are in points. */
export function createSpacing({ worldWidth, across, rowAt, cellAt }: Grid) {
  const byCell = new Map<number, PlacedMarker[]>();
  const markersIn = (cell: number): readonly PlacedMarker[] => byCell.get(cell) ?? [];

  /** Asked thousands of times for one layout, so it walks the cells without listing them. */
  function nearest({ x, y }: Point, within: number, fits?: (marker: PlacedMarker) => boolean) {
    const reach = within / worldWidth;
    const lastRow = rowAt(y + reach);
    let least = reach * reach;
    let found: PlacedMarker | undefined;
    for (let row = rowAt(y - reach); row <= lastRow; row++) {
      // One world to the east, so that no column is negative.
      for (let column = ((1 + x - reach) * across) | 0; column < (1 + x + reach) * across; column++) {
        const markers = byCell.get(row * across + (column % across));
        for (let index = 0; markers && index < markers.length; index++) {
          const marker = markers[index]!;
          const apart = marker.x > x ? marker.x - x : x - marker.x;
          const east = apart > 0.5 ? 1 - apart : apart;
          const squared = east * east + (marker.y - y) * (marker.y - y);
          if (squared >= least || (fits && !fits(marker))) continue;
          least = squared;
          found = marker;
        }
      }
    }
    return found;
  }

  const blocker = (point: Point) => nearest(point, MARKER_GAP);

  /** The closest free place around a spot that is taken, tried first on the side away from what stands there. */
  function roomBeside(spot: Point, farthest = ASIDE.usual, cell?: number): Point | undefined {
    const hub = blocker(spot) ?? spot;
    // The nudge makes events at the very same spot sit left and right.
    const bearing = Math.atan2(spot.y - hub.y, spot.x - hub.x + 4 / worldWidth);
    for (let reach = ASIDE.least; reach <= farthest; reach += ASIDE.step) {
      const steps = Math.round((2 * Math.PI * reach) / RING_STRIDE);
      for (let step = 0; step < steps; step++) {
        const angle = bearing + ((step % 2 ? step + 1 : -step) * Math.PI) / steps;
        const x = spot.x + (reach * Math.cos(angle)) / worldWidth;
        const place = { x: x - Math.floor(x), y: spot.y + (reach * Math.sin(angle)) / worldWidth };
        const isAllowed = place.y >= 0 && place.y <= 1 && (cell === undefined || cellAt(place) === cell);
        if (isAllowed && !blocker(place)) return place;
      }
    }
    return undefined;
  }

  function add(marker: PlacedMarker): void {
    const cell = cellAt(marker);
    byCell.set(cell, markersIn(cell).concat(marker));
  }

  return { markersIn, nearest, blocker, roomBeside, add };
}
