import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { EarthCrop } from '@components/event/picture/EarthCrop';
import { stackOrder, type MapMarker } from '@lib/map/marker';
import { outlineOf, type Overlay } from '@lib/map/overlay';
import { onScreen, placeOf, pointOf, type Viewport } from '@lib/map/viewport';
import { bandLook } from '@theme/severity';
import { colors, TOUCH_TARGET } from '@theme/tokens';
import type { InsetProps } from '../contract';
import { overlayLook } from '../look';
import { MarkerFace } from '../MarkerFace';

/** Centres a touch target on a marker's place in a still picture. */
export function Placed({ marker, viewport, children }: { marker: MapMarker; viewport: Viewport; children: ReactNode }) {
  const { x, y } = onScreen(marker, viewport);
  const corner = { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 };
  return <View style={{ position: 'absolute', zIndex: stackOrder(marker), ...corner }}>{children}</View>;
}

const { strokeWidth, fillOpacity, dotRadius, dotBorder } = overlayLook;

function Shape({ overlay, viewport }: { overlay: Overlay; viewport: Viewport }) {
  const { fill, text } = bandLook[overlay.severity];
  const outline = outlineOf(overlay);
  const [first] = outline;
  if (!first) return null;
  const start = onScreen(pointOf(first), viewport);
  if (overlay.kind === 'dot') {
    return <Circle cx={start.x} cy={start.y} r={dotRadius} fill={fill} stroke={colors.white} strokeWidth={dotBorder} />;
  }
  // Measured from the first point, so that a shape stays whole on one copy of the world.
  const points = outline
    .map((place) => [
      start.x + ((place.lon - first.lon) / 360) * viewport.worldWidth,
      onScreen(pointOf(place), viewport).y,
    ])
    .join(' ');
  const stroke = { points, stroke: text, strokeWidth, strokeLinejoin: 'round' } as const;
  return overlay.kind === 'line' ? (
    <Polyline {...stroke} fill="none" />
  ) : (
    <Polygon {...stroke} fill={fill} fillOpacity={fillOpacity} />
  );
}

function DrawnOverlays({ overlays, viewport }: { overlays: readonly Overlay[]; viewport: Viewport }) {
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.sheet}>
      {overlays.map((overlay, index) => (
        <Shape key={index} overlay={overlay} viewport={viewport} />
      ))}
    </Svg>
  );
}

/** The world width beyond which the bundled picture turns soft. */
export const SHARPEST_EARTH = 7000;

interface Props extends InsetProps {
  drawMarker?: (marker: MapMarker) => ReactNode;
}

const drawFace = (marker: MapMarker) => <MarkerFace marker={marker} />;

export function EarthInset({ size, camera, markers, overlays, drawMarker = drawFace }: Props) {
  const viewport = { ...camera, ...size };
  return (
    <EarthCrop centre={placeOf(camera)} worldWidth={camera.worldWidth} {...size}>
      {overlays && <DrawnOverlays overlays={overlays} viewport={viewport} />}
      {markers.map((marker) => (
        <Placed key={marker.key} marker={marker} viewport={viewport}>
          {drawMarker(marker)}
        </Placed>
      ))}
    </EarthCrop>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', pointerEvents: 'none' },
});
