import type { HazardEvent } from '@lib/events/model';
import { byRank } from '@lib/events/rank';
import { BANDS } from '@lib/events/severity';
import { isHeat } from './marker';
import type { PatchGrid } from './patchGrid';
import { GLYPHS_PER_PATCH } from './pins';
import { createFloor, MARKER_GAP, type Seat } from './seating';
import type { Point } from './viewport';

const CELLS_ACROSS = 6;
/** A group within `pull` cells of a cluster joins it. This hides the grid, and keeps heat sparse. */
const NAMED = { pull: 0.8, mostMarkers: 22 };
const HEAT = { pull: 1.3, mostMarkers: 10 };
const SPOTS_TRIED = 12;
const GLYPHS_TRIED_PER_CELL = 8;
const NOTABLE_QUAKE_SCORE = 50;

function deservesGlyph(event: HazardEvent): boolean {
  if (event.stackName) return false;
  if (event.status === 'closed') return event.severityScore >= BANDS.severe.from;
  return event.type !== 'earthquake' || event.severityScore >= NOTABLE_QUAKE_SCORE;
}

function join(seat: Seat, group: HazardEvent[]) {
  seat.members = seat.members.concat(group);
  if (byRank(group[0]!, seat.lead) < 0) seat.lead = group[0]!;
}

/**
 * Seats every event of one patch around the pins: notable events, then clusters, then heat.
 * Markers keep inside their patch, so it comes out the same whichever patches were looked at before.
 */
export function seatPatch(grid: PatchGrid, pins: ReadonlyMap<number, Seat[]>, patch: number): Seat[] {
  const { side } = grid;
  const bounds = grid.boundsOf(patch);
  const reach = side / 2 + MARKER_GAP;
  const neighbours = grid.patchesAround(bounds.left + side / 2, bounds.top + side / 2, reach, reach);
  const floor = createFloor(
    grid.worldWidth,
    bounds,
    neighbours.flatMap((near) => pins.get(near) ?? []),
  );
  const seated = new Set([...pins.values()].flat().map(({ lead }) => lead));
  const ownPins = pins.get(patch) ?? [];

  const { named, heat } = grid.cellsOf(patch, CELLS_ACROSS);
  const seats: Seat[] = [];
  const notable = named.flatMap((cell) => cell.filter(deservesGlyph).slice(0, GLYPHS_TRIED_PER_CELL)).sort(byRank);
  for (const event of notable) {
    if (ownPins.length + seats.length >= GLYPHS_PER_PATCH) break;
    const room = !seated.has(event) && floor.roomForGlyph(event);
    if (!room) continue;
    seats.push(floor.seat(room, [event]));
    seated.add(event);
  }

  /** On one of the group's own events where it can be, so that a cluster stands where something happened. */
  function roomFor(group: HazardEvent[]) {
    for (let at = 0; at < group.length; at += Math.ceil(group.length / SPOTS_TRIED)) {
      const spot = floor.spotOf(group[at]!);
      if (!floor.blocker(spot)) return spot;
    }
    return undefined;
  }

  /** A lone event under a glyph of its own type clusters with it, since beside it would be the wrong place. */
  function twinOver([event, ...others]: HazardEvent[], spot: Point) {
    const over = others.length === 0 && !isHeat(event!) ? floor.nearest(spot, seats, MARKER_GAP) : undefined;
    return over?.lead.type === event!.type ? over : undefined;
  }

  function seatGroups(cells: HazardEvent[][], { pull, mostMarkers }: typeof NAMED) {
    const clusters: Seat[] = [];
    for (const group of cells.filter((cell) => cell.length > 0).sort((a, b) => byRank(a[0]!, b[0]!))) {
      const free = roomFor(group);
      const spot = free ?? floor.spotOf(group[0]!);
      const within = clusters.length < mostMarkers ? (pull * side) / CELLS_ACROSS + (free ? 0 : MARKER_GAP) : Infinity;
      const neighbour = floor.nearest(spot, clusters, within) ?? twinOver(group, spot);
      const room = neighbour ? undefined : floor.roomNear(spot, group.length > 1 ? 2 : 1);
      if (room) {
        clusters.push(floor.seat(room, group));
        continue;
      }
      // In a crowd, a cluster farther off is better than the loss of a glyph.
      const host =
        neighbour ?? floor.nearest(spot, clusters, side / 2) ?? floor.nearest(spot, [...seats, ...clusters], Infinity);
      if (host) join(host, group);
      else clusters.push(floor.seat(floor.roomNear(spot, (2 * side) / MARKER_GAP) ?? spot, group));
    }
    seats.push(...clusters);
    return clusters;
  }

  const unseated = named.map((cell) => cell.filter((event) => !seated.has(event)));
  seatGroups(unseated, NAMED);
  for (const cluster of seatGroups(heat, HEAT)) cluster.allHeat = true;
  return [...ownPins, ...seats];
}
