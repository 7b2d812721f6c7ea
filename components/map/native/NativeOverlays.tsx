import { memo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import type { Overlay } from '@lib/map/overlay';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';
import { overlayLook } from '../look';
import { coordinateOf, ImageMarker } from './ImageMarker';

function Shape({ overlay }: { overlay: Overlay }) {
  const { fill, text } = bandLook[overlay.severity];
  const stroke = { strokeColor: text, strokeWidth: overlayLook.strokeWidth };
  const area = { ...stroke, fillColor: translucent(fill, overlayLook.fillOpacity) };
  switch (overlay.kind) {
    case 'circle':
      return <Circle {...area} center={coordinateOf(overlay.centre)} radius={overlay.radiusKm * 1000} />;
    case 'polygon':
      return <Polygon {...area} coordinates={overlay.points.map(coordinateOf)} />;
    case 'line':
      return <Polyline {...stroke} geodesic coordinates={overlay.points.map(coordinateOf)} />;
    case 'dot':
      return <ImageMarker testID="map-dot" place={overlay.centre} image={`dot_${overlay.severity}`} />;
  }
}

export const NativeOverlays = memo(function NativeOverlays({ overlays }: { overlays?: readonly Overlay[] }) {
  return overlays?.map((overlay, index) => <Shape key={index} overlay={overlay} />);
});
