import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import { latAt } from './viewport';

/** Packed once per list, as reaching into thousands of scattered objects is the slow part of a pass. */
const packed = memoizeWeak((events: readonly HazardEvent[]) => {
  const count = events.length;
  const [lats, lons, hotspotFlags] = [new Float64Array(count), new Float64Array(count), new Uint8Array(count)];
  for (let index = 0; index < count; index++) {
    const event = events[index]!;
    lats[index] = event.lat;
    lons[index] = event.lon;
    if (isHotspot(event)) hotspotFlags[index] = 1;
  }
  return { lats, lons, hotspotFlags };
});

export type TileGrid = ReturnType<typeof createTileGrid>;

/**
 * Cuts the world into square tiles, numbered row by row.
 * Events are only sorted into columns, which takes no trigonometry; rows are told apart by latitude when asked for.
 */
export function createTileGrid(events: readonly HazardEvent[], worldWidth: number, tileWidth: number) {
  const across = Math.max(1, Math.floor(worldWidth / tileWidth));
  const side = worldWidth / across;

  const { lats, lons, hotspotFlags } = packed(events);

  // Each column is a chain of indices in rank order, ending in -1.
  const first = new Int32Array(across).fill(-1);
  const next = new Int32Array(events.length);
  // A hair under, so that 180° itself falls in the last column.
  const perDegree = (across / 360) * (1 - 1e-12);
  for (let index = events.length - 1; index >= 0; index--) {
    const column = ((lons[index]! + 180) * perDegree) | 0;
    next[index] = first[column]!;
    first[column] = index;
  }

  function boundsOf(tile: number) {
    const [column, row] = [tile % across, Math.floor(tile / across)];
    return { left: column * side, top: row * side, right: (column + 1) * side, bottom: (row + 1) * side };
  }

  /** The latitude under a number of rows. The outer rows run on to the poles. */
  const latUnder = (rows: number) => (rows <= 0 ? Infinity : rows >= across ? -Infinity : latAt(rows / across));

  /** A tile's events by the cells of a finer grid, heat apart. The cells, and the events in each, come in rank order. */
  function cellsOf(tile: number, cellsAcross: number) {
    const [column, row] = [tile % across, Math.floor(tile / across)];
    const [north, south] = [latUnder(row), latUnder(row + 1)];
    const southEdges = Array.from({ length: cellsAcross }, (_, down) => latUnder(row + (down + 1) / cellsAcross));
    const [west, cellsPerDegree] = [column / perDegree - 180, perDegree * cellsAcross];
    const layer = () => ({
      cells: new Array<HazardEvent[] | undefined>(cellsAcross ** 2),
      ranked: [] as HazardEvent[][],
    });
    const [named, heat] = [layer(), layer()];
    for (let index = first[column]!; index >= 0; index = next[index]!) {
      const lat = lats[index]!;
      if (lat >= north || lat < south) continue;
      let down = 0;
      while (lat < southEdges[down]!) down++;
      const cell = down * cellsAcross + (((lons[index]! - west) * cellsPerDegree) | 0);
      const { cells, ranked } = hotspotFlags[index] ? heat : named;
      const members = cells[cell];
      if (members) members.push(events[index]!);
      else ranked.push((cells[cell] = [events[index]!]));
    }
    return { named: named.ranked, heat: heat.ranked };
  }

  /** The tiles that a box touches, each once. It may reach across 180°. */
  function tilesAround(x: number, y: number, halfWidth: number, halfHeight: number): number[] {
    const firstColumn = Math.floor((x - halfWidth) / side);
    const lastColumn = Math.min(Math.floor((x + halfWidth) / side), firstColumn + across - 1);
    const lastRow = Math.min(Math.floor((y + halfHeight) / side), across - 1);
    const tiles = [];
    for (let row = Math.max(0, Math.floor((y - halfHeight) / side)); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        tiles.push(row * across + (((column % across) + across) % across));
      }
    }
    return tiles;
  }

  return { events, worldWidth, side, cellsOf, boundsOf, tilesAround };
}
