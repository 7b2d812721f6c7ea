import { BANDS } from '@lib/events/severity';
import type { PatchGrid } from './patchGrid';
import { createFloor, MARKER_GAP, type Seat } from './seating';

export const GLYPHS_PER_PATCH = 20;

/**
 * Seats the serious open events before anything else, and lists them by patch.
 * An extreme one always gets a place; a severe one with a name of its own does if there is room.
 */
export function pinSeriousEvents(grid: PatchGrid): Map<number, Seat[]> {
  const { events, worldWidth, patchesAround } = grid;
  const world = { left: -Infinity, right: Infinity, top: 0, bottom: worldWidth };
  const pins = new Map<number, Seat[]>();
  const pinsAround = (x: number, y: number, reach: number) =>
    patchesAround(x, y, reach, reach).flatMap((patch) => pins.get(patch) ?? []);

  function pin(seat: Seat) {
    const patch = patchesAround(seat.x, seat.y, 0, 0)[0]!;
    pins.set(patch, [...(pins.get(patch) ?? []), seat]);
  }

  const extremes = createFloor(worldWidth, world, []);
  for (let index = 0; (events[index]?.severityScore ?? 0) >= BANDS.severe.from; index++) {
    const event = events[index]!;
    if (event.status === 'closed') continue;
    if (event.severity === 'extreme') {
      const spot = extremes.spotOf(event);
      // Only a world with no room left in it makes them overlap.
      pin(extremes.seat(extremes.roomNear(spot, worldWidth / MARKER_GAP) ?? spot, [event]));
    } else if (!event.stackName) {
      const { x, y } = extremes.spotOf(event);
      if (pinsAround(x, y, 0).length >= GLYPHS_PER_PATCH) continue;
      const floor = createFloor(worldWidth, world, pinsAround(x, y, 4 * MARKER_GAP));
      const room = floor.roomForGlyph(event);
      if (room) pin(floor.seat(room, [event]));
    }
  }
  return pins;
}
