import { useEffect, useMemo, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapProps } from '../contract';
import { ImageryCredit } from '../ImageryCredit';
import { MarkerButton } from '../MarkerButton';
import { EarthInset } from './EarthInset';

/** The whole bundled Earth at one zoom, scrolling sideways, for an Android build with no Google Maps key. */
export function StillMap({
  size,
  camera,
  selectedId,
  onViewportChange,
  onUserMove,
  onMarkerPress,
  onMapPress,
  ...drawn
}: MapProps) {
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const side = Math.max(size.width, size.height);
  const world = useMemo(
    () => ({ x: 0.5, y: 0.5, worldWidth: side, width: side, height: size.height }),
    [side, size.height],
  );

  useEffect(() => onViewportChange(world), [onViewportChange, world]);
  useEffect(() => {
    scroller.current?.scrollTo({ x: camera.x * side - size.width / 2, animated });
  }, [camera, side, size.width, animated]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} onScrollBeginDrag={onUserMove}>
        <Pressable accessible={false} onPress={onMapPress}>
          <EarthInset
            {...drawn}
            size={{ width: side, height: size.height }}
            camera={world}
            drawMarker={(marker) => (
              <MarkerButton marker={marker} selected={marker.lead.id === selectedId} onPress={onMarkerPress} />
            )}
          />
        </Pressable>
      </ScrollView>
      <ImageryCredit note="Add a Google Maps key to zoom" />
    </View>
  );
}
