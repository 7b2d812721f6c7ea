import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE, type MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { layOutLabels } from '@lib/map/labels';
import { zoomStep } from '@lib/map/layout';
import { stackOrder, type MapMarker } from '@lib/map/marker';
import { regionOf, viewportOf, type Camera, type Region, type Size } from '@lib/map/viewport';
import { mapProvider } from '@platform/maps';
import { useScreenReader } from '@platform/screenReader';
import { motion } from '@theme/tokens';
import type { InsetProps, MapProps } from '../contract';
import { MapLabels } from '../MapLabels';
import { EarthInset } from '../still/EarthInset';
import { NativeMarker } from './NativeMarker';
import { NativeDots, NativeShapes } from './NativeOverlays';

const dialect = () => mapProvider() ?? 'google';

/** Google's map on iOS can lose a marker whose `zIndex` changes, so that one is made anew. */
const nativeKey = (marker: MapMarker) => `${marker.key}/${stackOrder(marker)}`;

const GOOGLE_IOS_WIDEST = 1024;

/** Google's map on iOS zooms out only so far, and shows the wrong half of the world for a view over 180° wide. */
const leastWorldWidth = ({ width }: Size) =>
  Platform.OS === 'ios' && dialect() === 'google' ? Math.max(GOOGLE_IOS_WIDEST, 2 * width) + 1 : 0;

const withinReach = (camera: Camera, size: Size): Camera => ({
  ...camera,
  worldWidth: Math.max(camera.worldWidth, leastWorldWidth(size)),
});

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

function MovableMap(props: MapProps & { onReady: () => void }) {
  const { size, camera, markers, shapes, dots, labels, selectedId, ...on } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(withinReach(camera, size), size, dialect()));
  const [ready, setReady] = useState(false);
  const [lastStop, setLastStop] = useState<{ after: Camera; at: Camera }>();
  const resting = lastStop?.after === camera ? lastStop.at : withinReach(camera, size);
  // Labels lie over the map and would trail behind it, so they wait for a move to end.
  const [moving, setMoving] = useState(false);
  const duration = useReducedMotion() ? 0 : motion.calm;
  const isSpoken = useScreenReader();

  const moveTo = useEffectEvent((asked: Camera) => {
    const to = withinReach(asked, size);
    map.current?.animateToRegion(regionOf(to, size, dialect()), duration);
    // Apple's map holds its reports back during an animation.
    on.onViewportChange({ ...to, ...size });
  });
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  function report(region: Region, isMoving: boolean) {
    const viewport = viewportOf(region, size, dialect());
    on.onViewportChange(viewport);
    setMoving(isMoving);
    if (!isMoving) setLastStop({ after: camera, at: viewport });
  }

  return (
    // Only Google's map says whether a move was a gesture, so a touch is taken as one.
    <View collapsable={false} style={StyleSheet.absoluteFill} onTouchStart={on.onUserMove}>
      <MapView
        {...satelliteView()}
        ref={map}
        initialRegion={initialRegion}
        onMapReady={() => {
          setReady(true);
          on.onReady();
        }}
        onRegionChange={(region) => report(region, true)}
        onRegionChangeComplete={(region) => report(region, false)}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && on.onMapPress()}
      >
        <NativeShapes shapes={shapes} worldWidth={zoomStep(resting.worldWidth)} />
        <NativeDots dots={dots} />
        {markers.map((marker) => (
          <NativeMarker
            key={nativeKey(marker)}
            marker={marker}
            selected={marker.lead.id === selectedId}
            titled={isSpoken}
            onPress={on.onMarkerPress}
          />
        ))}
      </MapView>
      {!moving && <MapLabels labels={labels} markers={markers} viewport={{ ...resting, ...size }} />}
    </View>
  );
}

/**
 * Android detaches a hidden screen, and its map gets ready anew on each return. One that is detached before it is ready
 * loses its markers for good, so it is dropped, and another is made when the screen is next shown.
 */
export function NativeMap(props: MapProps) {
  const isReady = useRef(false);
  const [isDropped, setDropped] = useState(Platform.OS === 'android');
  useFocusEffect(
    useCallback(() => {
      setDropped(false);
      return () => {
        setDropped(Platform.OS === 'android' && !isReady.current);
        isReady.current = false;
      };
    }, []),
  );
  return isDropped ? null : <MovableMap {...props} onReady={() => (isReady.current = true)} />;
}

const LOGO = { width: 84, height: 32 };

export function NativeInset(props: InsetProps) {
  const { size, camera, markers, shapes, dots, labels = [], covered = [] } = props;
  // A map may adjust the region that it is given, and the labels must lie on what it shows.
  const [shown, setShown] = useState<{ asked: string; region: Region }>();
  const region = regionOf(camera, size, dialect());
  const asked = JSON.stringify(region);
  const framed = { ...camera, ...size };
  const viewport = shown?.asked === asked ? viewportOf(shown.region, size, dialect()) : framed;

  if (camera.worldWidth < leastWorldWidth(size)) return <EarthInset {...props} />;

  // Android's lite map is only a picture, at a zoom that it rounds. The mode is fixed when the map is made.
  const isLite = Platform.OS === 'android' && layOutLabels(labels, framed).length === 0;
  const logo = { ...LOGO, x: LOGO.width / 2, y: size.height - LOGO.height / 2 };
  return (
    <>
      <MapView
        key={isLite ? 'lite' : 'full'}
        {...satelliteView()}
        testID="inset-view"
        region={region}
        onRegionChangeComplete={(reported) => setShown({ asked, region: reported })}
        liteMode={isLite}
        scrollEnabled={false}
        zoomEnabled={false}
      >
        <NativeShapes shapes={shapes} worldWidth={camera.worldWidth} />
        <NativeDots dots={dots} />
        {markers.map((marker) => (
          <NativeMarker key={nativeKey(marker)} marker={marker} selected={false} />
        ))}
      </MapView>
      <MapLabels labels={labels} markers={markers} covered={[...covered, logo]} viewport={viewport} />
    </>
  );
}
