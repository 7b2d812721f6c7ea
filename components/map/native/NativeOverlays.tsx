import { Fragment, memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { KM_PER_DEGREE, RADIANS } from '@lib/geo/distance';
import type { Shape } from '@lib/map/overlay';
import { withoutHoles, type Line } from '@lib/map/paths';
import { clamp } from '@lib/map/viewport';
import { mapProvider } from '@platform/maps';
import { translucent } from '@theme/tokens';
import type { InsetProps } from '../contract';
import { overlayLook, shapeLook } from '../look';
import { ImageMarker } from './ImageMarker';

/** Google reads 180 as -180, the far side of the world. */
const FARTHEST_LON = 179.99999;
/** Dashes in metres shrink no further than for this world width, or a track would be cut into thousands. */
const FINEST_DASHES = 60_000;

const coordinatesOf = (line: Line) =>
  line.map((corner) => ({ latitude: corner[1], longitude: clamp(corner[0], -FARTHEST_LON, FARTHEST_LON) }));

/** A point on screen in the unit of a dash: pixels on Android, points for Apple, and metres for Google on iOS. */
function dashUnit(lat: number, worldWidth: number): number {
  if (Platform.OS === 'android') return PixelRatio.get();
  if (mapProvider() === 'apple') return 1;
  return Math.ceil((360_000 * KM_PER_DEGREE * Math.cos(lat * RADIANS)) / Math.min(worldWidth, FINEST_DASHES));
}

const NativeShape = memo(function NativeShape({
  shape,
  zIndex,
  dash,
}: {
  shape: Shape;
  zIndex: number;
  dash?: number;
}) {
  const { color, fill = color, fillOpacity, width } = shapeLook(shape.subject);
  return shape.kind === 'area' ? (
    // Apple's map can miss holes, and Android's drops the whole fill for one that touches the outline.
    <Polygon
      coordinates={coordinatesOf(withoutHoles(shape.points, shape.holes))}
      fillColor={translucent(fill, fillOpacity)}
      strokeColor={translucent(fill, 0)}
      strokeWidth={0}
      zIndex={zIndex}
    />
  ) : (
    <Polyline
      coordinates={coordinatesOf(shape.points)}
      strokeColor={color}
      strokeWidth={width}
      // With round caps, Android draws dots for dashes.
      lineCap="butt"
      lineDashPattern={dash ? overlayLook.dashes.map((length) => length * dash) : undefined}
      zIndex={zIndex}
    />
  );
});

type ShapesProps = Pick<InsetProps, 'shapes'> & {
  /** Only dashes need it. */
  worldWidth?: number;
};

/**
 * Phone maps miss changes to a shape, blank one that is moved, and mostly stack them in the order of arrival. So a
 * shape is never changed: if any geometry or colour differs, all are added afresh, from the bottom up.
 */
export const NativeShapes = memo(function NativeShapes({ shapes, worldWidth = FINEST_DASHES }: ShapesProps) {
  const content = useMemo(() => JSON.stringify(shapes), [shapes]);
  return (
    <Fragment key={content}>
      {shapes?.map((shape, index) => {
        const dash = shapeLook(shape.subject).dashed ? dashUnit(shape.points[0]![1], worldWidth) : undefined;
        return <NativeShape key={`${index}/${dash}`} shape={shape} zIndex={index} dash={dash} />;
      })}
    </Fragment>
  );
});

export const NativeDots = memo(function NativeDots({ dots }: Pick<InsetProps, 'dots'>) {
  return dots?.map(({ centre, severity }, index) => (
    <ImageMarker key={index} testID="map-dot" place={centre} image={`dot_${severity}`} />
  ));
});
