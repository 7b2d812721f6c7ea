import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE, type MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { regionOf, viewportOf, type Camera, type Region } from '@lib/map/viewport';
import { mapProvider } from '@platform/maps';
import { motion } from '@theme/tokens';
import type { InsetProps, MapProps } from '../contract';
import { NativeMarker } from './NativeMarker';
import { NativeOverlays } from './NativeOverlays';

const dialect = () => mapProvider() ?? 'google';

/** Flat and north up, as the layout of the markers assumes. */
const satelliteView = (): MapViewProps => ({
  provider: dialect() === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT,
  mapType: 'hybrid',
  userInterfaceStyle: 'dark',
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  style: StyleSheet.absoluteFill,
});

export function NativeMap({ size, camera, markers, overlays, selectedId, ...on }: MapProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(camera, size, dialect()));
  const [ready, setReady] = useState(false);
  const duration = useReducedMotion() ? 0 : motion.calm;

  const moveTo = useEffectEvent((to: Camera) => {
    map.current?.animateToRegion(regionOf(to, size, dialect()), duration);
    // Apple's map holds its reports back during an animation.
    on.onViewportChange({ ...to, ...size });
  });
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  const report = (region: Region) => on.onViewportChange(viewportOf(region, size, dialect()));

  return (
    // Only Google's map says whether a move was a gesture, so a touch is taken as one.
    <View style={StyleSheet.absoluteFill} onTouchStart={on.onUserMove}>
      <MapView
        {...satelliteView()}
        ref={map}
        initialRegion={initialRegion}
        onMapReady={() => setReady(true)}
        onRegionChange={report}
        onRegionChangeComplete={report}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && on.onMapPress()}
      >
        <NativeOverlays overlays={overlays} />
        {markers.map((marker) => (
          <NativeMarker
            key={marker.key}
            marker={marker}
            selected={marker.lead.id === selectedId}
            onPress={on.onMarkerPress}
          />
        ))}
      </MapView>
    </View>
  );
}

export function NativeInset({ size, camera, markers, overlays }: InsetProps) {
  return (
    <MapView
      {...satelliteView()}
      testID="inset-view"
      region={regionOf(camera, size, dialect())}
      liteMode={Platform.OS === 'android'}
      scrollEnabled={false}
      zoomEnabled={false}
    >
      <NativeOverlays overlays={overlays} />
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} selected={false} />
      ))}
    </MapView>
  );
}
