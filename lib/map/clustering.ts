import { byRank } from '@lib/events/rank';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { createSpacing, MARKER_GAP, type PlacedMarker } from './spacing';
import type { TileGrid } from './tileGrid';
import type { Point } from './viewport';

const GLYPHS_PER_TILE = 20;

/**
 * Places the serious open events before anything else, and lists them by tile.
 * An extreme one always gets a place; a severe one with a name of its own does if there is room.
 */
export function pinSeriousEvents(grid: TileGrid): Map<number, PlacedMarker[]> {
  const { events, worldWidth, tilesAround } = grid;
  const world = { left: -Infinity, right: Infinity, top: 0, bottom: worldWidth };
  const pins = new Map<number, PlacedMarker[]>();
  const pinsAround = (x: number, y: number, reach: number) =>
    tilesAround(x, y, reach, reach).flatMap((tile) => pins.get(tile) ?? []);

  function pin(marker: PlacedMarker) {
    const tile = tilesAround(marker.x, marker.y, 0, 0)[0]!;
    pins.set(tile, [...(pins.get(tile) ?? []), marker]);
  }

  const extremes = createSpacing(worldWidth, world, []);
  for (let index = 0; (events[index]?.severityScore ?? 0) >= BANDS.severe.from; index++) {
    const event = events[index]!;
    if (event.status === 'closed') continue;
    if (event.severity === 'extreme') {
      const spot = extremes.spotOf(event);
      // Only a world with no room left in it makes them overlap.
      pin(extremes.add(extremes.roomNear(spot, worldWidth / MARKER_GAP) ?? spot, [event]));
    } else if (!event.stackName) {
      const { x, y } = extremes.spotOf(event);
      if (pinsAround(x, y, 0).length >= GLYPHS_PER_TILE) continue;
      const spacing = createSpacing(worldWidth, world, pinsAround(x, y, 4 * MARKER_GAP));
      const room = spacing.roomForGlyph(event);
      if (room) pin(spacing.add(room, [event]));
    }
  }
  return pins;
}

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

function join(marker: PlacedMarker, group: HazardEvent[]) {
  marker.members = marker.members.concat(group);
  if (byRank(group[0]!, marker.lead) < 0) marker.lead = group[0]!;
}

/**
 * Places every event of one tile around the pins: notable events, then clusters, then heat.
 * Markers keep inside their tile, so it comes out the same whichever tiles were looked at before.
 */
export function layOutTile(grid: TileGrid, pins: ReadonlyMap<number, PlacedMarker[]>, tile: number): PlacedMarker[] {
  const { side } = grid;
  const bounds = grid.boundsOf(tile);
  const reach = side / 2 + MARKER_GAP;
  const neighbours = grid.tilesAround(bounds.left + side / 2, bounds.top + side / 2, reach, reach);
  const spacing = createSpacing(
    grid.worldWidth,
    bounds,
    neighbours.flatMap((near) => pins.get(near) ?? []),
  );
  const placed = new Set([...pins.values()].flat().map(({ lead }) => lead));
  const ownPins = pins.get(tile) ?? [];

  const { named, heat } = grid.cellsOf(tile, CELLS_ACROSS);
  const markers: PlacedMarker[] = [];
  const notable = named.flatMap((cell) => cell.filter(deservesGlyph).slice(0, GLYPHS_TRIED_PER_CELL)).sort(byRank);
  for (const event of notable) {
    if (ownPins.length + markers.length >= GLYPHS_PER_TILE) break;
    const room = !placed.has(event) && spacing.roomForGlyph(event);
    if (!room) continue;
    markers.push(spacing.add(room, [event]));
    placed.add(event);
  }

  /** On one of the group's own events where it can be, so that a cluster stands where something happened. */
  function roomFor(group: HazardEvent[]) {
    for (let at = 0; at < group.length; at += Math.ceil(group.length / SPOTS_TRIED)) {
      const spot = spacing.spotOf(group[at]!);
      if (!spacing.blocker(spot)) return spot;
    }
    return undefined;
  }

  /** A lone event under a glyph of its own type clusters with it, since beside it would be the wrong place. */
  function twinOver([event, ...others]: HazardEvent[], spot: Point) {
    const over = others.length === 0 && !isHotspot(event!) ? spacing.nearest(spot, markers, MARKER_GAP) : undefined;
    return over?.lead.type === event!.type ? over : undefined;
  }

  function placeGroups(cells: HazardEvent[][], { pull, mostMarkers }: typeof NAMED) {
    const clusters: PlacedMarker[] = [];
    for (const group of cells.filter((cell) => cell.length > 0).sort((a, b) => byRank(a[0]!, b[0]!))) {
      const free = roomFor(group);
      const spot = free ?? spacing.spotOf(group[0]!);
      const within = clusters.length < mostMarkers ? (pull * side) / CELLS_ACROSS + (free ? 0 : MARKER_GAP) : Infinity;
      const neighbour = spacing.nearest(spot, clusters, within) ?? twinOver(group, spot);
      const room = neighbour ? undefined : spacing.roomNear(spot, group.length > 1 ? 2 : 1);
      if (room) {
        clusters.push(spacing.add(room, group));
        continue;
      }
      // In a crowd, a cluster farther off is better than the loss of a glyph.
      const host =
        neighbour ??
        spacing.nearest(spot, clusters, side / 2) ??
        spacing.nearest(spot, [...markers, ...clusters], Infinity);
      if (host) join(host, group);
      else clusters.push(spacing.add(spacing.roomNear(spot, (2 * side) / MARKER_GAP) ?? spot, group));
    }
    markers.push(...clusters);
    return clusters;
  }

  const unplaced = named.map((cell) => cell.filter((event) => !placed.has(event)));
  placeGroups(unplaced, NAMED);
  for (const cluster of placeGroups(heat, HEAT)) cluster.allHotspots = true;
  return [...ownPins, ...markers];
}
