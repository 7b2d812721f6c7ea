import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import type { Dot } from '@lib/map/dots';
import type { Shape } from '@lib/map/overlay';
import { closed, type Line } from '@lib/map/paths';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';
import { overlayLook, shapeLook } from '../look';

const source = 'overlays';

const positionsOf = (line: Line) => line.map((corner) => [...corner]);

function shapeFeature(shape: Shape): GeoJSON.Feature {
  const { color, fill = color, fillOpacity, width, dashed } = shapeLook(shape.subject);
  return {
    type: 'Feature',
    geometry:
      shape.kind === 'line'
        ? { type: 'LineString', coordinates: positionsOf(shape.points) }
        : { type: 'Polygon', coordinates: [shape.points, ...shape.holes].map(closed).map(positionsOf) },
    properties: { layer: dashed ? 'dashes' : shape.kind, color, fill, fillOpacity, width },
  };
}

const dotFeature = ({ centre, severity }: Dot): GeoJSON.Feature => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [centre.lon, centre.lat] },
  properties: { layer: 'dot', fill: bandLook[severity].fill },
});

const layer = (id: string) => ({ id, source, filter: ['==', 'layer', id] as ['==', string, string] });

export function showOverlays(map: LibreMap, shapes: readonly Shape[] = [], dots: readonly Dot[] = []): void {
  const data: GeoJSON.FeatureCollection = {
    type: 'FeatureCollection',
    features: [...shapes.map(shapeFeature), ...dots.map(dotFeature)],
  };
  const shown = map.getSource<GeoJSONSource>(source);
  if (shown) return void shown.setData(data);
  // MapLibre measures dashes in line widths.
  const dashes = overlayLook.dashes.map((length) => length / overlayLook.trackWidth);
  map
    .addSource(source, { type: 'geojson', data })
    .addLayer({
      ...layer('area'),
      type: 'fill',
      // Smoothed edges would show where an area is cut.
      paint: { 'fill-color': ['get', 'fill'], 'fill-opacity': ['get', 'fillOpacity'], 'fill-antialias': false },
    })
    .addLayer({
      ...layer('line'),
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    })
    .addLayer({
      ...layer('dashes'),
      type: 'line',
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'], 'line-dasharray': dashes },
    })
    .addLayer({
      ...layer('dot'),
      type: 'circle',
      paint: {
        'circle-color': ['get', 'fill'],
        'circle-radius': overlayLook.dotRadius,
        'circle-stroke-color': colors.white,
        'circle-stroke-width': overlayLook.dotBorder,
      },
    });
}
