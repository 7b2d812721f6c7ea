import { StyleSheet } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { outlineOf, type Overlay } from '@lib/map/overlay';
import { onScreen, pointOf, type Viewport } from '@lib/map/viewport';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';
import { overlayLook } from '../look';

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

export function DrawnOverlays({ overlays, viewport }: { overlays: readonly Overlay[]; viewport: Viewport }) {
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.sheet}>
      {overlays.map((overlay, index) => (
        <Shape key={index} overlay={overlay} viewport={viewport} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ sheet: { position: 'absolute', pointerEvents: 'none' } });
