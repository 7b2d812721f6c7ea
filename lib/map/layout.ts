import { byRank } from '@lib/events/rank';
import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import { cluster } from './clustering';
import { createGrid } from './grid';
import { markerAt, worstOf, type MapMarker } from './marker';
import type { PlacedMarker } from './spacing';
import { shortWay, type Size, type Viewport } from './viewport';

/** Markers this far off screen are drawn too, so that they slide in instead of appearing. */
export const OVERDRAW = 56;
const STEPS_PER_DOUBLING = 2;
const LAYOUTS_KEPT = 6;
const PHONE_CELL = 88;
const CELLS_PER_SCREEN = 58;

/** Larger screens get larger cells, and so no more markers than a phone. */
function cellWidthFor({ width, height }: Size): number {
  const even = Math.sqrt(((width + 2 * OVERDRAW) * (height + 2 * OVERDRAW)) / CELLS_PER_SCREEN);
  return Math.max(PHONE_CELL, Math.ceil(even / 8) * 8);
}

/** Rounds down, so that markers only move apart between one step and the next. */
export const zoomStep = (worldWidth: number) =>
  2 ** (Math.floor(Math.log2(worldWidth) * STEPS_PER_DOUBLING + 0.01) / STEPS_PER_DOUBLING);

function finished({ x, y, spot, groups }: PlacedMarker): MapMarker {
  const leads = groups.map((group) => group[0]!);
  const members = ([] as HazardEvent[]).concat(...groups);
  return { ...markerAt({ x, y }, worstOf(leads), members, leads.every(isHotspot)), spot };
}

/** A cell is laid out when it first comes into view. */
function createLayout(events: readonly HazardEvent[], worldWidth: number, cellWidth: number) {
  const grid = createGrid(worldWidth, cellWidth);
  const placedIn = cluster(events, grid);
  const laidOut = new Map<number, MapMarker[]>();

  function markersIn(cell: number): MapMarker[] {
    let markers = laidOut.get(cell);
    if (!markers) laidOut.set(cell, (markers = placedIn(cell).map(finished)));
    return markers;
  }

  return (view: Viewport) => {
    const halfWidth = (view.width / 2 + OVERDRAW) / view.worldWidth;
    const halfHeight = (view.height / 2 + OVERDRAW) / view.worldWidth;
    return grid
      .cellsAround(view, halfWidth, halfHeight)
      .flatMap(markersIn)
      .filter(({ x, y }) => Math.abs(shortWay(x - view.x)) <= halfWidth && Math.abs(y - view.y) <= halfHeight);
  };
}

const layoutsOf = memoizeWeak((_: readonly HazardEvent[]) => new Map<string, ReturnType<typeof createLayout>>());

/** What to draw for ranked events, worst first. A marker stays the same object while the map pans. */
export function markersInView(events: readonly HazardEvent[], viewport: Viewport): MapMarker[] {
  const [worldWidth, cellWidth] = [zoomStep(viewport.worldWidth), cellWidthFor(viewport)];
  const layouts = layoutsOf(events);
  const key = `${worldWidth}/${cellWidth}`;
  const layout = layouts.get(key) ?? createLayout(events, worldWidth, cellWidth);
  layouts.set(key, layout);
  if (layouts.size > LAYOUTS_KEPT) layouts.delete(layouts.keys().next().value!);
  return layout(viewport).sort((a, b) => byRank(a.lead, b.lead));
}
