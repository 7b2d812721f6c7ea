import { RADIANS, type LatLon } from '@lib/geo/distance';

// Web Mercator on a square world whose sides run from 0 to 1, starting in the north-west.

export const lonAt = (x: number) => x * 360 - 180;
export const latAt = (y: number) => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

export const worldX = (lon: number) => (lon + 180) / 360;

/** The square ends at about 85°; places nearer a pole lie on its edge. */
export function worldY(lat: number): number {
  const y = 0.5 - Math.atanh(Math.sin(Math.max(-90, Math.min(90, lat)) * RADIANS)) / (2 * Math.PI);
  return Math.max(0, Math.min(1, y));
}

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

/** How phone maps describe what they show. */
export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** A region's latitude is the mean of its edges for Google, and the middle of the picture for Apple. */
type RegionDialect = 'google' | 'apple';

/** A span of the whole world has the same two edges, and would be read as no span at all. */
const WIDEST_SPAN = 359;

export function regionOf(camera: Camera, size: Size, dialect: RegionDialect): Region {
  const half = size.height / 2 / camera.worldWidth;
  const [north, south] = [latAt(camera.y - half), latAt(camera.y + half)];
  const { lat, lon } = placeOf(camera);
  return {
    latitude: dialect === 'google' ? (north + south) / 2 : lat,
    longitude: lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_SPAN, (360 * size.width) / camera.worldWidth),
  };
}

export function viewportOf(region: Region, size: Size, dialect: RegionDialect): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const half = dialect === 'google' ? latitudeDelta / 2 : 0;
  // East minus west is negative across 180°.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    ...size,
    x: worldX(longitude),
    y: (worldY(latitude + half) + worldY(latitude - half)) / 2,
    worldWidth: (360 * size.width) / span,
  };
}
