import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HazardEvent } from '@lib/events/model';
import { markerAt } from '@lib/map/marker';
import { insetCamera, overlaysOf, type Overlay } from '@lib/map/overlay';
import { pointOf } from '@lib/map/viewport';
import { colors, radius } from '@theme/tokens';
import { mapRenderer } from './renderer';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  event: HazardEvent;
  overlays?: readonly Overlay[];
  height?: number;
}

/** A satellite inset framed to an event, its own shapes and any further `overlays`. */
export function MiniMap({ event, overlays, height = 160 }: Props) {
  const { Inset, closest } = mapRenderer();
  const {
    size: { width },
    onLayout,
  } = useMeasuredSize();
  const picture = useMemo(() => {
    const size = { width, height };
    const shapes = [...overlaysOf(event), ...(overlays ?? [])];
    const camera = insetCamera(event, shapes, size, closest.inset);
    return { size, camera, overlays: shapes, markers: [markerAt(pointOf(event), event)] };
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  // Touches fall through to the sheet, so that it scrolls from here too.
  untouchable: { flex: 1, pointerEvents: 'none' },
});
