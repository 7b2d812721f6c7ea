import { byRank } from '@lib/events/rank';
import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { indexByCell, isOpenExtreme, notableEvents, type CellIndex } from './eventIndex';
import type { Grid } from './grid';
import { createSpacing, MARKER_GAP, type PlacedMarker, type Spacing } from './spacing';
import { pointOf, type Point } from './viewport';

const PINS_PER_CELL = 2;
const SAME_SPOT_KM = 50;
/** A group this many cells from a cluster of its own kind joins it. That hides the grid, and keeps hotspots sparse. */
const PULL = { named: 0.65, hotspots: 1 };
const SPOTS_TRIED = 12;

const isSerious = ({ status, severityScore }: HazardEvent) => status === 'open' && severityScore >= BANDS.severe.from;

/** An aftershock can share its main shock's score, and then ranks first for being newer. */
const strongestFirst = (a: HazardEvent, b: HazardEvent) =>
  b.severityScore - a.severityScore || (b.magnitude ?? 0) - (a.magnitude ?? 0);

/**
 * Gives events markers of their own, and returns those. Where a spot is taken, a marker moves aside only for an open
 * extreme event, or for another type of event at that very spot, such as a quake's tsunami.
 */
function pin(events: readonly HazardEvent[], grid: Grid, spacing: Spacing): PlacedMarker[] {
  const pins: PlacedMarker[] = [];
  function add(event: HazardEvent, { x, y }: Point, spot?: Point) {
    const marker = { x, y, spot, founder: event, isPinned: true, groups: [[event]] };
    pins.push(marker);
    spacing.add(marker);
  }

  const movers: HazardEvent[] = [];
  for (const event of events) {
    const spot = pointOf(event);
    const other = spacing.blocker(spot)?.founder;
    if (!other) {
      if (isOpenExtreme(event) || spacing.markersIn(grid.cellAt(spot)).length < PINS_PER_CELL) add(event, spot);
    } else if (isOpenExtreme(event) || (other.type !== event.type && distanceKm(other, event) <= SAME_SPOT_KM)) {
      movers.push(event);
    }
  }

  // Last, so that they take no other event's spot.
  for (const event of movers) {
    const spot = pointOf(event);
    const isTwin = ({ founder }: PlacedMarker) =>
      founder.type === event.type && distanceKm(founder, event) <= 2 * SAME_SPOT_KM;
    // Only a world with no room left in it makes markers overlap.
    const room = isOpenExtreme(event)
      ? (spacing.roomBeside(spot, grid.worldWidth / 2) ?? spot)
      : !spacing.nearest(spot, 2 * MARKER_GAP, isTwin) && spacing.roomBeside(spot);
    if (room) add(event, room, spot);
  }
  return pins;
}

/**
 * Finds a marker for one cell's named events, or for its hotspots. Unless it lies under extreme events, it reads and
 * changes nothing beyond the cells that touch its own.
 */
function placeGroup(group: HazardEvent[], cell: number, grid: Grid, spacing: Spacing): void {
  const lead = group[0]!;
  const spot = pointOf(lead);
  const cellWidth = grid.worldWidth / grid.across;
  const join = (marker: PlacedMarker) => void marker.groups.push(group);
  const stand = ({ x, y }: Point, movedFrom?: Point) =>
    spacing.add({ x, y, spot: movedFrom, founder: lead, isPinned: false, groups: [group] });

  const ofHotspots = isHotspot(lead);
  const isKin = ({ isPinned, founder }: PlacedMarker) => !isPinned && isHotspot(founder) === ofHotspots;
  const neighbour = spacing.nearest(spot, cellWidth * (ofHotspots ? PULL.hotspots : PULL.named), isKin);
  if (neighbour) return join(neighbour);

  const over = spacing.blocker(spot);
  if (!over) return stand(spot);
  // As a cluster it keeps its glyph. A serious event keeps its own disc too.
  if (!ofHotspots && over.founder.type === lead.type && !isSerious(over.founder)) return join(over);

  for (let at = 1; at < group.length; at += Math.ceil(group.length / SPOTS_TRIED)) {
    const other = pointOf(group[at]!);
    if (!spacing.blocker(other)) return stand(other);
  }

  const beside = spacing.roomBeside(spot, undefined, cell);
  if (beside) return stand(beside, spot);
  const host =
    spacing.nearest(spot, cellWidth, isKin) ??
    spacing.nearest(spot, cellWidth, ({ founder }) => !isOpenExtreme(founder));
  return host ? join(host) : stand(spacing.roomBeside(spot, grid.worldWidth / 2) ?? spot, spot);
}

/**
 * Returns the way to place the groups in and around a cell. Each waits for its worse neighbours, so the result is the
 * same whichever cells were asked for first.
 */
function inRankOrder(groupIn: CellIndex, grid: Grid, place: (group: HazardEvent[], cell: number) => void) {
  /** Null once a cell has nothing left to place. */
  const waiting = new Map<number, HazardEvent[] | null>();

  return function settleAround(centre: number, rival?: HazardEvent): void {
    const cells = grid.neighbourhood(centre);
    for (let at = 0; at < cells.length; at++) {
      const cell = cells[at]!;
      let group = waiting.get(cell);
      if (group === undefined) waiting.set(cell, (group = groupIn(cell) ?? null));
      if (!group?.[0] || (rival && byRank(group[0], rival) > 0)) continue;
      waiting.set(cell, null);
      settleAround(cell, group[0]);
      place(group, cell);
    }
  };
}

/**
 * Lays ranked events out at one zoom, and returns the way to a cell's markers. Notable events are pinned at once. Other
 * named events, and after them hotspots, are placed when their part of the world is asked for.
 */
export function cluster(events: readonly HazardEvent[], grid: Grid): (cell: number) => readonly PlacedMarker[] {
  const spacing = createSpacing(grid);
  const notable = notableEvents(events);
  const tiers = [notable.filter(isSerious).sort(strongestFirst), notable.filter((event) => !isSerious(event))];
  const pins = tiers.flatMap((tier) => pin(tier, grid, spacing));
  const pinned = new Set(pins.map(({ founder }) => founder));

  const settleNamed = inRankOrder(indexByCell(events, 'named', grid, pinned), grid, (group, cell) =>
    placeGroup(group, cell, grid, spacing),
  );
  const settleHotspots = inRankOrder(indexByCell(events, 'hotspots', grid), grid, (group, cell) => {
    settleNamed(cell);
    placeGroup(group, cell, grid, spacing);
  });

  /** The cells around are settled too, as their groups may join a marker here. */
  function markersIn(cell: number) {
    settleNamed(cell);
    settleHotspots(cell);
    return spacing.markersIn(cell);
  }

  // A group under extreme events may have to go far, so where it goes is decided before anything is looked at.
  for (const marker of pins) if (isOpenExtreme(marker.founder)) markersIn(grid.cellAt(marker));
  return markersIn;
}
