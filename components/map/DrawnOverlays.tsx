import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Shape } from '@lib/map/overlay';
import { lonRange, type Line } from '@lib/map/paths';
import { onScreen, pointOf, worldY, type Viewport } from '@lib/map/viewport';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';
import type { InsetProps } from './contract';
import { overlayLook, shapeLook } from './look';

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

/** Shapes and dots on a sheet that covers the view. */
export const DrawnOverlays = memo(function DrawnOverlays({ shapes, dots, viewport }: OverlaysProps) {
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

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
