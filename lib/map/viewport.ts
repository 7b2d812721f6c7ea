import type { LatLon } from '@lib/geo/distance';
import { latAt, lonAt, worldX, worldY } from '@lib/geo/mercator';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Looks at a point of the Mercator square, which runs from 0 to 1, drawn `worldWidth` points wide. */
export interface Camera extends Point {
  worldWidth: number;
}

export type Viewport = Camera & Size;

export const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** An east-west difference, taken the short way round the world. */
export const shortWay = (difference: number, worldWidth = 1) =>
  difference - Math.round(difference / worldWidth) * worldWidth;

export const pointOf = ({ lat, lon }: LatLon): Point => ({ x: worldX(lon), y: worldY(lat) });

export const placeOf = ({ x, y }: Point): LatLon => ({ lat: latAt(y), lon: lonAt(x - Math.floor(x)) });

/** From the viewport's top left corner, on the nearest copy of the world. */
export const onScreen = ({ x, y }: Point, viewport: Viewport): Point => ({
  x: viewport.width / 2 + shortWay(x - viewport.x) * viewport.worldWidth,
  y: viewport.height / 2 + (y - viewport.y) * viewport.worldWidth,
});

/** The farthest that anything on screen moves between two viewports. */
export function drift(from: Viewport, to: Viewport): number {
  const panned = Math.hypot(shortWay(to.x - from.x), to.y - from.y) * to.worldWidth;
  const zoomed = (Math.abs(Math.log(to.worldWidth / from.worldWidth)) * Math.max(to.width, to.height)) / 2;
  return panned + zoomed + Math.abs(to.width - from.width) + Math.abs(to.height - from.height);
}
