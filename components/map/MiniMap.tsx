import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { insetCamera } from '@lib/map/camera';
import { spaceDots, type Dot } from '@lib/map/dots';
import type { Box } from '@lib/map/labels';
import { markerAt } from '@lib/map/marker';
import { overlayOf } from '@lib/map/overlay';
import { pointOf } from '@lib/map/viewport';
import type { HazardEvent } from '@lib/model/event';
import { colors, column, radius, space } from '@theme/tokens';
import { mapRenderer } from './renderer';
import { ShapeKey } from './ShapeKey';
import { useLabels } from './useLabels';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  event: HazardEvent;
  dots?: readonly Dot[];
  height?: number;
  /** A note for the top right corner, clear of the map maker's logo. */
  children?: ReactNode;
}

/** A satellite inset framed to an event, its shapes and any `dots`, with the user's places and a key. */
export function MiniMap({ event, dots, height = overlayOf(event).isMapped ? 216 : 160, children }: Props) {
  const { Inset, closest } = mapRenderer();
  const {
    size: { width },
    onLayout,
  } = useMeasuredSize({ width: Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.lg, height });
  const overlay = overlayOf(event);
  const labels = useLabels(overlay);
  const [covered, setCovered] = useState<Box[]>();
  const picture = useMemo(() => {
    const size = { width, height };
    const camera = insetCamera(event, dots ?? [], size, closest.inset);
    return {
      size,
      camera,
      dots: dots && spaceDots(dots, camera.worldWidth),
      markers: [markerAt(pointOf(event), event)],
    };
  }, [event, dots, width, height, closest.inset]);

  const onNoteLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setCovered([{ ...layout, x: layout.x + layout.width / 2, y: layout.y + layout.height / 2 }]);

  return (
    <View style={styles.withKey}>
      <View
        testID="mini-map"
        accessible
        role="img"
        aria-label={`Satellite map of ${event.title}`}
        onLayout={onLayout}
        style={[styles.frame, { height }]}
      >
        <View aria-hidden style={styles.untouchable}>
          <Inset {...picture} shapes={overlay.shapes} labels={labels} covered={children ? covered : undefined} />
          {/* Keyed, since a browser reports no layout for a view that has only moved. */}
          {children ? (
            <View key={width} onLayout={onNoteLayout} style={styles.note}>
              {children}
            </View>
          ) : null}
        </View>
      </View>
      <ShapeKey shapes={overlay.shapes} />
    </View>
  );
}

const styles = StyleSheet.create({
  withKey: { gap: space.sm },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  note: { position: 'absolute', top: space.sm, right: space.sm },
  // Touches fall through to the sheet, so that it scrolls from here too.
  untouchable: { flex: 1, pointerEvents: 'none' },
});
