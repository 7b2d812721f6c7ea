import type { HazardEvent } from '@lib/events/model';
import { byRank } from '@lib/events/rank';
import { BANDS } from '@lib/events/severity';
import { isHeat } from './marker';
import type { PatchGrid } from './patchGrid';
import { GLYPHS_PER_PATCH } from './pins';
import { createFloor, MARKER_GAP, type Seat } from './seating';

const NAMED = { cellsAcross: 6, mostMarkers: 22 };
const HEAT = { cellsAcross: 4, mostMarkers: 10 };
/** A group this close to a cluster, as a share of a cell, joins it. This hides the grid. */
const PULL = 0.8;
const SPOTS_TRIED = 12;
const GLYPHS_TRIED = 200;
const NOTABLE_QUAKE_SCORE = 50;

function deservesGlyph(event: HazardEvent): boolean {
  if (event.stackName) return false;
  if (event.status === 'closed') return event.severityScore >= BANDS.severe.from;
  return event.type !== 'earthquake' || event.severityScore >= NOTABLE_QUAKE_SCORE;
}

/** The worst group first, and each in rank order. */
function groupByCell({ events, xs, ys, across }: PatchGrid, indices: readonly number[], cellsAcross: number) {
  const cells = across * cellsAcross;
  const groups = new Map<number, HazardEvent[]>();
  for (let at = 0; at < indices.length; at++) {
    const index = indices[at]!;
    const cell = ((ys[index]! * cells) | 0) * cellsAcross + ((xs[index]! * cells) | 0);
    const group = groups.get(cell);
    if (group) group.push(events[index]!);
    else groups.set(cell, [events[index]!]);
  }
  return groups.values();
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
  const { events, side } = grid;
  const bounds = grid.boundsOf(patch);
  const reach = side / 2 + MARKER_GAP;
  const neighbours = grid.patchesAround(bounds.left + side / 2, bounds.top + side / 2, reach, reach);
  const floor = createFloor(
    grid.worldWidth,
    bounds,
    neighbours.flatMap((near) => pins.get(near) ?? []),
  );
  const pinned = new Set([...pins.values()].flat().map(({ lead }) => lead));
  const ownPins = pins.get(patch) ?? [];

  const seats: Seat[] = [];
  const named: number[] = [];
  const heat: number[] = [];
  let tries = GLYPHS_TRIED;
  for (const index of grid.indicesIn(patch)) {
    const event = events[index]!;
    if (isHeat(event)) heat.push(index);
    else if (!pinned.has(event)) {
      const mayStandAlone = ownPins.length + seats.length < GLYPHS_PER_PATCH && deservesGlyph(event) && tries-- > 0;
      const room = mayStandAlone && floor.roomForGlyph(event);
      if (room) seats.push(floor.seat(room, [event]));
      else named.push(index);
    }
  }

  /** On one of the group's own events where it can be, so that a cluster stands where something happened. */
  function roomFor(group: HazardEvent[]) {
    for (let at = 0; at < group.length; at += Math.ceil(group.length / SPOTS_TRIED)) {
      const spot = floor.spotOf(group[at]!);
      if (!floor.blocker(spot)) return spot;
    }
    return undefined;
  }

  function seatGroups(indices: number[], { cellsAcross, mostMarkers }: typeof NAMED) {
    const clusters: Seat[] = [];
    for (const group of groupByCell(grid, indices, cellsAcross)) {
      const free = roomFor(group);
      const spot = free ?? floor.spotOf(group[0]!);
      const pull = clusters.length < mostMarkers ? (PULL * side) / cellsAcross + (free ? 0 : MARKER_GAP) : Infinity;
      const neighbour = floor.nearest(spot, clusters, pull);
      const room = neighbour ? undefined : floor.roomNear(spot, 1);
      const host = room ? undefined : (neighbour ?? floor.nearest(spot, [...seats, ...clusters], Infinity));
      if (host) join(host, group);
      else clusters.push(floor.seat(room ?? floor.roomNear(spot, (2 * side) / MARKER_GAP) ?? spot, group));
    }
    seats.push(...clusters);
  }

  seatGroups(named, NAMED);
  seatGroups(heat, HEAT);
  return [...ownPins, ...seats];
}
