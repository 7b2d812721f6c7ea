import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import { outlineOf, type Overlay } from '@lib/map/overlay';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';
import { overlayLook } from '../look';

const source = 'overlays';

function geometryOf(overlay: Overlay): GeoJSON.Geometry {
  const coordinates = outlineOf(overlay).map(({ lat, lon }) => [lon, lat]);
  if (overlay.kind === 'dot') return { type: 'MultiPoint', coordinates };
  if (overlay.kind === 'line') return { type: 'LineString', coordinates };
  return { type: 'Polygon', coordinates: [[...coordinates, ...coordinates.slice(0, 1)]] };
}

export function showOverlays(map: LibreMap, overlays: readonly Overlay[]): void {
  const data: GeoJSON.FeatureCollection = {
    type: 'FeatureCollection',
    features: overlays.map((overlay) => ({
      type: 'Feature',
      geometry: geometryOf(overlay),
      properties: bandLook[overlay.severity],
    })),
  };
  const shown = map.getSource<GeoJSONSource>(source);
  if (shown) return void shown.setData(data);
  map
    .addSource(source, { type: 'geojson', data })
    .addLayer({
      id: 'areas',
      type: 'fill',
      source,
      filter: ['==', '$type', 'Polygon'],
      paint: { 'fill-color': ['get', 'fill'], 'fill-opacity': overlayLook.fillOpacity },
    })
    .addLayer({
      id: 'lines',
      type: 'line',
      source,
      paint: { 'line-color': ['get', 'text'], 'line-width': overlayLook.strokeWidth },
    })
    .addLayer({
      id: 'dots',
      type: 'circle',
      source,
      filter: ['==', '$type', 'Point'],
      paint: {
        'circle-color': ['get', 'fill'],
        'circle-radius': overlayLook.dotRadius,
        'circle-stroke-color': colors.white,
        'circle-stroke-width': overlayLook.dotBorder,
      },
    });
}
