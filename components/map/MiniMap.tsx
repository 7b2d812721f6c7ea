import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HazardEvent } from '@lib/events/model';
import { markerAt } from '@lib/map/marker';
import { insetCamera, overlaysOf, type Overlay } from '@lib/map/overlay';
import { pointOf } from '@lib/map/viewport';
import { colors, radius } from '@theme/tokens';
import { mapRenderer } from './renderer';
import { useMeasuredSize } from './useMeasuredSize';

const HEIGHT = 160;

/** A satellite inset framed to an event, its own shapes and any further `overlays`. */
export function MiniMap({ event, overlays }: { event: HazardEvent; overlays?: readonly Overlay[] }) {
  const { Inset, closest } = mapRenderer();
  const {
    size: { width },
    onLayout,
  } = useMeasuredSize();
  const picture = useMemo(() => {
    const size = { width, height: HEIGHT };
    const shapes = [...overlaysOf(event), ...(overlays ?? [])];
    const camera = insetCamera(event, shapes, size, closest.inset);
    return { size, camera, overlays: shapes, markers: [markerAt(pointOf(event), event)] };
  }, [event, overlays, width, closest.inset]);
  return (
    <View
      testID="mini-map"
      accessible
      role="img"
      aria-label={`Satellite map of ${event.title}`}
      onLayout={onLayout}
      style={styles.frame}
    >
      <View aria-hidden style={styles.untouchable}>
        <Inset {...picture} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  // Touches fall through to the sheet, so that it scrolls from here too.
  untouchable: { flex: 1, pointerEvents: 'none' },
});
