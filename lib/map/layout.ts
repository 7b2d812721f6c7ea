import { byRank } from '@lib/events/rank';
import type { HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { pinSeriousEvents, layOutTile } from './clustering';
import { markerAt, type MapMarker } from './marker';
import { createTileGrid } from './tileGrid';
import { shortWay, type Size, type Viewport } from './viewport';

/** Markers this far off screen are drawn too, so that they slide in instead of appearing. */
export const OVERDRAW = 56;
const STEPS_PER_DOUBLING = 2;
const LAYOUTS_KEPT = 6;
const PHONE_TILE = 448;
const TILES_PER_SCREEN = 2.4;

/** Larger screens get larger tiles, and so no more markers than a phone. */
function tileWidthFor({ width, height }: Size): number {
  const even = Math.sqrt(((width + 2 * OVERDRAW) * (height + 2 * OVERDRAW)) / TILES_PER_SCREEN);
  return Math.max(PHONE_TILE, Math.ceil(even / 64) * 64);
}

/** Rounds down, so that markers only move apart between one step and the next. */
export const zoomStep = (worldWidth: number) =>
  2 ** (Math.floor(Math.log2(worldWidth) * STEPS_PER_DOUBLING + 0.01) / STEPS_PER_DOUBLING);

/** A tile is laid out when it first comes into view. */
function createLayout(events: readonly HazardEvent[], worldWidth: number, tileWidth: number) {
  const grid = createTileGrid(events, worldWidth, tileWidth);
  const pins = pinSeriousEvents(grid);
  const laidOut = new Map<number, MapMarker[]>();

  function markersOf(tile: number): MapMarker[] {
    const markers =
      laidOut.get(tile) ??
      layOutTile(grid, pins, tile).map(({ x, y, lead, members, allHotspots }) =>
        markerAt({ x: x / worldWidth, y: y / worldWidth }, lead, members, allHotspots),
      );
    laidOut.set(tile, markers);
    return markers;
  }

  return ({ x, y, ...view }: Viewport) => {
    const halfWidth = (view.width / 2 + OVERDRAW) / view.worldWidth;
    const halfHeight = (view.height / 2 + OVERDRAW) / view.worldWidth;
    return grid
      .tilesAround(x * worldWidth, y * worldWidth, halfWidth * worldWidth, halfHeight * worldWidth)
      .flatMap(markersOf)
      .filter((marker) => Math.abs(shortWay(marker.x - x)) <= halfWidth && Math.abs(marker.y - y) <= halfHeight);
  };
}

const layoutsOf = memoizeWeak((_: readonly HazardEvent[]) => new Map<string, ReturnType<typeof createLayout>>());

/** What to draw for ranked events, worst first. A marker stays the same object while the map pans. */
export function markersInView(events: readonly HazardEvent[], viewport: Viewport): MapMarker[] {
  const [worldWidth, tileWidth] = [zoomStep(viewport.worldWidth), tileWidthFor(viewport)];
  const layouts = layoutsOf(events);
  const key = `${worldWidth}/${tileWidth}`;
  const layout = layouts.get(key) ?? createLayout(events, worldWidth, tileWidth);
  layouts.set(key, layout);
  if (layouts.size > LAYOUTS_KEPT) layouts.delete(layouts.keys().next().value!);
  return layout(viewport).sort((a, b) => byRank(a.lead, b.lead));
}
