import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { EarthCrop } from '@components/event/picture/EarthCrop';
import { stackOrder, type MapMarker } from '@lib/map/marker';
import type { Shape } from '@lib/map/overlay';
import { lonRange, type Line } from '@lib/map/paths';
import { onScreen, placeOf, pointOf, worldY, type Viewport } from '@lib/map/viewport';
import { bandLook } from '@theme/severity';
import { colors, TOUCH_TARGET } from '@theme/tokens';
import type { InsetProps } from '../contract';
import { overlayLook, shapeLook } from '../look';
import { MapLabels } from '../MapLabels';
import { MarkerFace } from '../MarkerFace';

/** Centres a touch target on a marker's place in a still picture. */
export function Placed({ marker, viewport, children }: { marker: MapMarker; viewport: Viewport; children: ReactNode }) {
  const { x, y } = onScreen(marker, viewport);
  const corner = { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 };
  return <View style={{ position: 'absolute', zIndex: stackOrder(marker), ...corner }}>{children}</View>;
}

function DrawnShape({ shape, viewport }: { shape: Shape; viewport: Viewport }) {
  const { color, fill = color, fillOpacity, width, dashed } = shapeLook(shape.subject);
  const [west, east] = lonRange(shape.points);
  // Measured from its middle, so that a shape stays whole on one copy of the world.
  const lon = (west + east) / 2;
  const middle = onScreen(pointOf({ lat: 0, lon }), viewport);
  const pathOf = (line: Line) =>
    `M${line
      .map((corner) => {
        const x = middle.x + ((corner[0] - lon) / 360) * viewport.worldWidth;
        const y = middle.y + (worldY(corner[1]) - 0.5) * viewport.worldWidth;
        return `${x.toFixed(2)} ${y.toFixed(2)}`;
      })
      .join('L')}`;
  return shape.kind === 'area' ? (
    <Path
      d={[shape.points, ...shape.holes].map(pathOf).join('')}
      fill={fill}
      fillOpacity={fillOpacity}
      fillRule="evenodd"
    />
  ) : (
    <Path
      d={pathOf(shape.points)}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeDasharray={dashed ? overlayLook.dashes : undefined}
    />
  );
}

type OverlaysProps = Pick<InsetProps, 'shapes' | 'dots'> & { viewport: Viewport };

const DrawnOverlays = memo(function DrawnOverlays({ shapes, dots, viewport }: OverlaysProps) {
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.sheet}>
      {shapes?.map((shape, index) => (
        <DrawnShape key={index} shape={shape} viewport={viewport} />
      ))}
      {dots?.map(({ centre, severity }, index) => {
        const { x, y } = onScreen(pointOf(centre), viewport);
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={overlayLook.dotRadius}
            fill={bandLook[severity].fill}
            stroke={colors.white}
            strokeWidth={overlayLook.dotBorder}
          />
        );
      })}
    </Svg>
  );
});

/** The world width beyond which the bundled picture turns soft. */
export const SHARPEST_EARTH = 7000;

interface Props extends InsetProps {
  drawMarker?: (marker: MapMarker) => ReactNode;
}

const drawFace = (marker: MapMarker) => <MarkerFace marker={marker} />;

export function EarthInset({ size, camera, markers, shapes, dots, labels, covered, drawMarker = drawFace }: Props) {
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  return (
    <EarthCrop centre={placeOf(camera)} worldWidth={camera.worldWidth} {...size}>
      <DrawnOverlays shapes={shapes} dots={dots} viewport={viewport} />
      {markers.map((marker) => (
        <Placed key={marker.key} marker={marker} viewport={viewport}>
          {drawMarker(marker)}
        </Placed>
      ))}
      <MapLabels labels={labels} markers={markers} covered={covered} viewport={viewport} />
    </EarthCrop>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', pointerEvents: 'none' },
});
