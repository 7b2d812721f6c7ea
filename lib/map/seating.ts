import type { HazardEvent } from '@lib/events/model';
import { distanceKm } from '@lib/geo/distance';
import { clamp, pointOf, shortWay, type Point } from './viewport';

/** The least distance between two markers' centres: the width of the widest disc. */
export const MARKER_GAP = 38;
const SAME_SPOT_KM = 50;

/** A marker in the making, in points from the world's top left corner. */
export interface Seat extends Point {
  lead: HazardEvent;
  members: HazardEvent[];
  allHeat?: boolean;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A part of the world in which markers are given room one at a time, around those already `taken`. */
export function createFloor(worldWidth: number, bounds: Bounds, taken: readonly Seat[]) {
  const seats = [...taken];

  const inside = ({ x, y }: Point): Point => ({
    x: clamp(x, bounds.left + MARKER_GAP / 2, bounds.right - MARKER_GAP / 2),
    y: clamp(y, bounds.top + MARKER_GAP / 2, bounds.bottom - MARKER_GAP / 2),
  });

  function spotOf(event: HazardEvent): Point {
    const { x, y } = pointOf(event);
    return inside({ x: x * worldWidth, y: y * worldWidth });
  }

  function nearest(spot: Point, among: readonly Seat[], within: number): Seat | undefined {
    let found: Seat | undefined;
    for (let index = 0; index < among.length; index++) {
      const seat = among[index]!;
      const down = seat.y - spot.y;
      if (down >= within || down <= -within) continue;
      const east = seat.x > spot.x ? seat.x - spot.x : spot.x - seat.x;
      if (east >= within && worldWidth - east >= within) continue;
      const distance = Math.hypot(shortWay(east, worldWidth), down);
      if (distance >= within) continue;
      within = distance;
      found = seat;
    }
    return found;
  }

  const blocker = (spot: Point) => nearest(spot, seats, MARKER_GAP);

  /** The free place closest to `spot` on the first ring with room, around whatever stands there. */
  function roomNear(spot: Point, rings: number): Point | undefined {
    const hub = blocker(spot);
    if (!hub) return spot;
    // The nudge makes events at the very same spot sit left and right.
    const bearing = Math.atan2(spot.y - hub.y, spot.x - hub.x + 2);
    for (let ring = 1; ring <= rings; ring++) {
      const reach = ring * (MARKER_GAP + 1);
      for (let turn = 0; turn < 12 * ring; turn++) {
        const angle = bearing + ((turn % 2 ? turn + 1 : -turn) * Math.PI) / (12 * ring);
        const place = inside({ x: hub.x + reach * Math.cos(angle), y: hub.y + reach * Math.sin(angle) });
        if (!blocker(place)) return place;
      }
    }
    return undefined;
  }

  /** The event's own spot if it is free, or a place beside another kind of event at that same spot. */
  function roomForGlyph(event: HazardEvent): Point | undefined {
    const spot = spotOf(event);
    const other = blocker(spot)?.lead;
    if (!other) return spot;
    const isHere = (seated: HazardEvent) => distanceKm(seated, event) <= SAME_SPOT_KM;
    const firstOfItsType = isHere(other) && !seats.some(({ lead }) => lead.type === event.type && isHere(lead));
    return firstOfItsType ? roomNear(spot, 1) : undefined;
  }

  function seat({ x, y }: Point, members: HazardEvent[]): Seat {
    const added = { x, y, lead: members[0]!, members };
    seats.push(added);
    return added;
  }

  return { spotOf, nearest, blocker, roomNear, roomForGlyph, seat };
}
