import { latAt, worldX, worldY } from '@lib/geo/mercator';
import { placeOf, type Camera, type Size, type Viewport } from './viewport';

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
