import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { markerAt } from '@lib/map/marker';
import { insetCamera, overlaysOf, spaceDots, type Overlay } from '@lib/map/overlay';
import { pointOf } from '@lib/map/viewport';
import type { HazardEvent } from '@lib/model/event';
import { colors, radius, space } from '@theme/tokens';
import { mapRenderer } from './renderer';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  event: HazardEvent;
  overlays?: readonly Overlay[];
  height?: number;
  /** A note for the top right corner, clear of the map maker's logo. */
  children?: ReactNode;
}

/** A satellite inset framed to an event, its own shapes and any further `overlays`. */
export function MiniMap({ event, overlays, height = 160, children }: Props) {
  const { Inset, closest } = mapRenderer();
  const {
    size: { width },
    onLayout,
  } = useMeasuredSize();
  const picture = useMemo(() => {
    const size = { width, height };
    const shapes = [...overlaysOf(event), ...(overlays ?? [])];
    const camera = insetCamera(event, shapes, size, closest.inset);
    return { size, camera, overlays: spaceDots(shapes, camera.worldWidth), markers: [markerAt(pointOf(event), event)] };
  }, [event, overlays, width, height, closest.inset]);
  return (
    <View
      testID="mini-map"
      accessible
      role="img"
      aria-label={`Satellite map of ${event.title}`}
      onLayout={onLayout}
      style={[styles.frame, { height }]}
    >
      <View aria-hidden style={styles.untouchable}>
        <Inset {...picture} />
        <View style={styles.note}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  note: { position: 'absolute', top: space.sm, right: space.sm },
  // Touches fall through to the sheet, so that it scrolls from here too.
  untouchable: { flex: 1, pointerEvents: 'none' },
});
