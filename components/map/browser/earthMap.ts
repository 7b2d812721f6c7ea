import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import { addProtocol, Map as LibreMap } from 'maplibre-gl';
import { earthTile, MAX_TILE_ZOOM } from '@assets/earth/tiles';
import { placeOf, pointOf, type Camera, type Size, type Viewport } from '@lib/map/viewport';

const TILE_SIZE = 512;
/** Far enough past the imagery's detail to see the shape of a town-sized warning, and no farther. */
const MAX_ZOOM = MAX_TILE_ZOOM + 4;

export const worldWidthAt = (zoom: number) => TILE_SIZE * 2 ** zoom;
export const CLOSEST_WORLD_WIDTH = worldWidthAt(MAX_ZOOM);

addProtocol('earth', async ({ url }, { signal }) => {
  const [z = 0, x = 0, y = 0] = url.replace('earth://', '').split('/').map(Number);
  const reply = await fetch(Asset.fromModule(earthTile(z, x, y)).uri, { signal });
  return { data: await reply.arrayBuffer() };
});

export const zoomOf = (worldWidth: number) => Math.log2(worldWidth / TILE_SIZE);

export const viewOf = (camera: Camera) => ({ center: placeOf(camera), zoom: zoomOf(camera.worldWidth) });

export function viewportOfMap(map: LibreMap, size: Size): Viewport {
  const { lat, lng } = map.getCenter().wrap();
  return { ...pointOf({ lat, lon: lng }), worldWidth: worldWidthAt(map.getZoom()), ...size };
}

/** A flat, north-up map of the bundled Earth. It needs no network and no key. */
export function createEarthMap(container: HTMLElement, camera: Camera): LibreMap {
  const map = new LibreMap({
    container,
    ...viewOf(camera),
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    // A hidden tab has no size, and following that would move the camera.
    trackResize: false,
    locale: { 'Map.Title': 'Satellite map' },
    style: {
      version: 8,
      sources: {
        earth: { type: 'raster', tiles: ['earth://{z}/{x}/{y}'], tileSize: TILE_SIZE / 2, maxzoom: MAX_TILE_ZOOM },
      },
      layers: [{ id: 'earth', type: 'raster', source: 'earth' }],
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
