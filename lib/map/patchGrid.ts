import type { HazardEvent } from '@lib/events/model';
import { latAt } from '@lib/geo/mercator';
import { HEAT_SOURCE } from './marker';

export type PatchGrid = ReturnType<typeof createPatchGrid>;

/**
 * Cuts the world into square patches, numbered row by row.
 * Events are only sorted into columns, which takes no trigonometry; rows are told apart by latitude when asked for.
 */
export function createPatchGrid(events: readonly HazardEvent[], worldWidth: number, patchWidth: number) {
  const across = Math.max(1, Math.floor(worldWidth / patchWidth));
  const side = worldWidth / across;

  const columns = new Array<HazardEvent[] | undefined>(across);
  // A hair under, so that 180° itself falls in the last column.
  const perDegree = (across / 360) * (1 - 1e-12);
  for (let index = 0, count = events.length; index < count; index++) {
    const event = events[index]!;
    (columns[((event.lon + 180) * perDegree) | 0] ??= []).push(event);
  }

  function boundsOf(patch: number) {
    const [column, row] = [patch % across, Math.floor(patch / across)];
    return { left: column * side, top: row * side, right: (column + 1) * side, bottom: (row + 1) * side };
  }

  /** The latitude under a number of rows. The outer rows run on to the poles. */
  const latUnder = (rows: number) => (rows <= 0 ? Infinity : rows >= across ? -Infinity : latAt(rows / across));

  /** A patch's events by the cells of a finer grid, heat apart. The cells, and the events in each, come in rank order. */
  function cellsOf(patch: number, cellsAcross: number) {
    const [column, row] = [patch % across, Math.floor(patch / across)];
    const [north, south] = [latUnder(row), latUnder(row + 1)];
    const floors = Array.from({ length: cellsAcross }, (_, down) => latUnder(row + (down + 1) / cellsAcross));
    const [west, cellsPerDegree] = [column / perDegree - 180, perDegree * cellsAcross];
    const candidates = columns[column] ?? [];
    const layer = () => ({
      cells: new Array<HazardEvent[] | undefined>(cellsAcross ** 2),
      ranked: [] as HazardEvent[][],
    });
    const [named, heat] = [layer(), layer()];
    for (let index = 0, count = candidates.length; index < count; index++) {
      const event = candidates[index]!;
      const { lat } = event;
      if (lat >= north || lat < south) continue;
      let down = 0;
      while (lat < floors[down]!) down++;
      const cell = down * cellsAcross + (((event.lon - west) * cellsPerDegree) | 0);
      const { cells, ranked } = event.source === HEAT_SOURCE ? heat : named;
      const members = cells[cell];
      if (members) members.push(event);
      else ranked.push((cells[cell] = [event]));
    }
    return { named: named.ranked, heat: heat.ranked };
  }

  /** The patches that a box touches, each once. It may reach across 180°. */
  function patchesAround(x: number, y: number, halfWidth: number, halfHeight: number): number[] {
    const firstColumn = Math.floor((x - halfWidth) / side);
    const lastColumn = Math.min(Math.floor((x + halfWidth) / side), firstColumn + across - 1);
    const lastRow = Math.min(Math.floor((y + halfHeight) / side), across - 1);
    const patches = [];
    for (let row = Math.max(0, Math.floor((y - halfHeight) / side)); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        patches.push(row * across + (((column % across) + across) % across));
      }
    }
    return patches;
  }

  return { events, worldWidth, side, cellsOf, boundsOf, patchesAround };
}
