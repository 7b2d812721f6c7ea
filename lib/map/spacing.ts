import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { clamp, pointOf, shortWay, type Point } from './viewport';

/** The least distance between two markers' centres: the width of the widest disc. */
export const MARKER_GAP = 38;
const SAME_SPOT_KM = 50;

/** A marker in the making, in points from the world's top left corner. */
export interface PlacedMarker extends Point {
  lead: HazardEvent;
  members: HazardEvent[];
  allHotspots?: boolean;
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A part of the world in which markers are given room one at a time, around those already `taken`. */
export function createSpacing(worldWidth: number, bounds: Bounds, taken: readonly PlacedMarker[]) {
  const markers = [...taken];

  const inside = ({ x, y }: Point): Point => ({
    x: clamp(x, bounds.left + MARKER_GAP / 2, bounds.right - MARKER_GAP / 2),
    y: clamp(y, bounds.top + MARKER_GAP / 2, bounds.bottom - MARKER_GAP / 2),
  });

  function spotOf(event: HazardEvent): Point {
    const { x, y } = pointOf(event);
    return inside({ x: x * worldWidth, y: y * worldWidth });
  }

  function nearest(spot: Point, among: readonly PlacedMarker[], within: number): PlacedMarker | undefined {
    let found: PlacedMarker | undefined;
    for (let index = 0; index < among.length; index++) {
      const marker = among[index]!;
      const down = marker.y - spot.y;
      if (down >= within || down <= -within) continue;
      const east = marker.x > spot.x ? marker.x - spot.x : spot.x - marker.x;
      if (east >= within && worldWidth - east >= within) continue;
      const distance = Math.hypot(shortWay(east, worldWidth), down);
      if (distance >= within) continue;
      within = distance;
      found = marker;
    }
    return found;
  }

  const blocker = (spot: Point) => nearest(spot, markers, MARKER_GAP);

  /** The free place closest to `spot` on the first ring with room, around whatever stands there. */
  function roomNear(spot: Point, rings: number): Point | undefined {
    const hub = blocker(spot);
    if (!hub) return spot;
    // The nudge makes events at the very same spot sit left and right.
    const bearing = Math.atan2(spot.y - hub.y, spot.x - hub.x + 2);
    for (let ring = 1; ring <= rings; ring++) {
      const reach = ring * (MARKER_GAP + 1);
      for (let step = 0; step < 12 * ring; step++) {
        const angle = bearing + ((step % 2 ? step + 1 : -step) * Math.PI) / (12 * ring);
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
    const isHere = (placed: HazardEvent) => distanceKm(placed, event) <= SAME_SPOT_KM;
    const firstOfItsType = isHere(other) && !markers.some(({ lead }) => lead.type === event.type && isHere(lead));
    return firstOfItsType ? roomNear(spot, 1) : undefined;
  }

  function add({ x, y }: Point, members: HazardEvent[]): PlacedMarker {
    const added = { x, y, lead: members[0]!, members };
    markers.push(added);
    return added;
  }

  return { spotOf, nearest, blocker, roomNear, roomForGlyph, add };
}
