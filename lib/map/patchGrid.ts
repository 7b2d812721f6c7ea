import { rememberPer } from '@lib/async/remember';
import type { HazardEvent } from '@lib/events/model';
import { worldX, worldY } from '@lib/geo/mercator';

const LAST = 1 - 1e-12;

const positionsOf = rememberPer((events: readonly HazardEvent[]) => {
  const xs = new Float64Array(events.length);
  const ys = new Float64Array(events.length);
  for (let index = 0; index < events.length; index++) {
    const event = events[index]!;
    const x = worldX(event.lon);
    const y = worldY(event.lat);
    xs[index] = x > LAST ? LAST : x;
    ys[index] = y > LAST ? LAST : y < 0 ? 0 : y;
  }
  return { xs, ys };
});

export type PatchGrid = ReturnType<typeof createPatchGrid>;

/** Cuts the world into square patches, numbered row by row, and lists each one's events by their index in rank order. */
export function createPatchGrid(events: readonly HazardEvent[], worldWidth: number, patchWidth: number) {
  const { xs, ys } = positionsOf(events);
  const across = Math.max(1, Math.floor(worldWidth / patchWidth));
  const patchOf = (index: number) => ((ys[index]! * across) | 0) * across + ((xs[index]! * across) | 0);

  // A chain through one array, since close up nearly every event has a patch to itself.
  const first = new Map<number, number>();
  const next = new Int32Array(events.length);
  for (let index = events.length - 1; index >= 0; index--) {
    const patch = patchOf(index);
    next[index] = first.get(patch) ?? -1;
    first.set(patch, index);
  }

  function indicesIn(patch: number): number[] {
    const indices = [];
    for (let index = first.get(patch) ?? -1; index >= 0; index = next[index]!) indices.push(index);
    return indices;
  }

  const side = worldWidth / across;

  function boundsOf(patch: number) {
    const [left, top] = [(patch % across) * side, Math.floor(patch / across) * side];
    return { left, top, right: left + side, bottom: top + side };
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

  return { events, xs, ys, worldWidth, across, side, indicesIn, boundsOf, patchesAround };
}
