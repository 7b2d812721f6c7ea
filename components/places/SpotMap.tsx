import { memo, useMemo, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { ImageryCredit } from '@components/map/ImageryCredit';
import { mapRenderer } from '@components/map/renderer';
import { useMeasuredSize } from '@components/map/useMeasuredSize';
import { IconButton } from '@components/ui/IconButton';
import type { LatLon } from '@lib/geo/distance';
import { clamp, pointOf, type Camera, type Size } from '@lib/map/viewport';
import { colors, space } from '@theme/tokens';

/** World widths. At the closest, a point is about 600 m. */
const ZOOM = { widest: 1400, aroundTown: 40_000, closestOnPicture: 65_000, step: 2.5 };
const CROSSHAIR = 'M24 3v13M24 32v13M3 24h13M32 24h13';
const NO_MARKERS = [] as const;
const ignore = () => undefined;

/** Never the device's position, which a phone's map would pass to its maker unasked. */
export const openingView = (start: LatLon | undefined): Camera => ({
  ...pointOf(start ?? { lat: 20, lon: 0 }),
  worldWidth: start ? ZOOM.aroundTown : ZOOM.widest,
});

function zoomed({ x, y, worldWidth }: Camera, factor: number): Camera {
  const closest = mapRenderer().closest.map || ZOOM.closestOnPicture;
  return { x, y, worldWidth: clamp(worldWidth * factor, Math.min(worldWidth, ZOOM.widest), closest) };
}

const dragged = ({ x, y, worldWidth }: Camera, right: number, down: number): Camera => ({
  x: x - right / worldWidth,
  y: clamp(y - down / worldWidth, 0, 1),
  worldWidth,
});

interface Props {
  view: Camera;
  onMove: Dispatch<SetStateAction<Camera>>;
}

/** The keyless map only scrolls sideways, which cannot bring a spot under the crosshair, so its picture is moved here. */
function DraggedPicture({ view, onMove, size }: Props & { size: Size }) {
  const { Inset } = mapRenderer();
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('spot-drag')
      .runOnJS(true)
      .averageTouches(true)
      .minDistance(1)
      .onChange(({ changeX, changeY }) => onMove((from) => dragged(from, changeX, changeY)));
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove((from) => zoomed(from, scaleChange)));
    return Gesture.Simultaneous(pan, pinch);
  }, [onMove]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Inset size={size} camera={view} markers={NO_MARKERS} />
        <ImageryCredit />
      </View>
    </GestureDetector>
  );
}

/** Moves by itself, so it is not drawn again for each frame that it reports. */
const LiveMap = memo(function LiveMap({ view, onMove, size }: Props & { size: Size }) {
  const { Map } = mapRenderer();
  return (
    <Map
      size={size}
      camera={view}
      markers={NO_MARKERS}
      onViewportChange={onMove}
      onUserMove={ignore}
      onMarkerPress={ignore}
      onMapPress={ignore}
    />
  );
});

/** A map that moves under a fixed crosshair. */
export function SpotMap({ view, onMove, children }: PropsWithChildren<Props>) {
  const { size, onLayout } = useMeasuredSize();
  const [asked, ask] = useState(view);

  function zoom(factor: number) {
    const next = zoomed(view, factor);
    ask(next);
    onMove(next);
  }

  return (
    <View testID="spot-map" onLayout={onLayout} style={styles.frame}>
      {mapRenderer().closest.map > 0 ? (
        <LiveMap view={asked} onMove={onMove} size={size} />
      ) : (
        <DraggedPicture view={view} onMove={onMove} size={size} />
      )}
      <View aria-hidden style={styles.centred}>
        <Svg width={48} height={48}>
          <Path d={CROSSHAIR} stroke={colors.page} strokeWidth={5} strokeLinecap="round" />
          <Path d={CROSSHAIR} stroke={colors.white} strokeWidth={2} strokeLinecap="round" />
          <Circle cx={24} cy={24} r={4} fill={colors.accent} stroke={colors.white} strokeWidth={1.5} />
        </Svg>
      </View>
      <View style={styles.note}>{children}</View>
      <View style={styles.zoom}>
        <IconButton icon="add" label="Zoom in" look="glass" onPress={() => zoom(ZOOM.step)} />
        <IconButton icon="remove" label="Zoom out" look="glass" onPress={() => zoom(1 / ZOOM.step)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  note: { position: 'absolute', top: space.md, left: space.lg, right: space.lg, pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.lg, bottom: space.xxl, gap: space.sm },
});
