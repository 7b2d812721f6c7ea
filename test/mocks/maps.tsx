import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { distanceKm } from '@lib/geo/distance';

/** What every mounted map shares. A slow map is not ready until a test fires `mapReady`. */
export const maps = { areSlow: false, animateToRegion: jest.fn() };

export const PROVIDER_DEFAULT = undefined;
export const PROVIDER_GOOGLE = 'google';

const onAndroid = Platform.OS === 'android';
const Provider = createContext(undefined);

/** A map draws nothing until it is ready. Android's gets ready on each return, and never recovers if hidden before that. */
function useReadiness(onMapReady) {
  const navigation = use(NavigationContext);
  const [state, setState] = useState('loading');
  const isReady = useRef(false);

  function getReady() {
    isReady.current = true;
    setState((before) => (before === 'broken' ? before : 'drawing'));
    onMapReady?.();
  }
  const attach = useEffectEvent(() => maps.areSlow || getReady());
  useEffect(() => {
    function detach() {
      if (!isReady.current) setState('broken');
      isReady.current = false;
    }
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Stands in for the native view's first event.
    attach();
    if (!onAndroid || !navigation) return undefined;
    const stops = [navigation.addListener('focus', () => attach()), navigation.addListener('blur', detach)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return { isDrawing: state === 'drawing', getReady };
}

// Each part keeps its props, so a test can read them and fire `press`, `mapReady` or `regionChangeComplete`.
export default function MapView({ ref, children, onMapReady, ...props }) {
  const { isDrawing, getReady } = useReadiness(onMapReady);

  function checked(region) {
    const flips = !onAndroid && props.provider === 'google' && region?.longitudeDelta >= 180;
    if (flips) throw new Error('A region over 180° wide shows the other half of the world.');
    return region;
  }
  checked(props.region ?? props.initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region, duration) => maps.animateToRegion(checked(region), duration),
  }));
  return (
    <Provider value={props.provider}>
      <View testID="map-view" {...props} onMapReady={getReady}>
        {isDrawing && children}
      </View>
    </Provider>
  );
}

/** Its `image` is the one that would be seen, and its label what a screen reader would say. */
export function Marker({ image, title, children, ...props }) {
  const isApple = use(Provider) !== 'google' && !onAndroid;
  const [firstZIndex] = useState(props.zIndex);
  if (onAndroid && children) throw new Error('A marker made of views flickers and clips.');
  if (!onAndroid && !isApple && props.zIndex !== firstZIndex) return null;
  const seen = isApple ? children?.props.source : image;
  return <View accessible testID="map-marker" {...props} image={seen} accessibilityLabel={title} aria-label={title} />;
}

const MOST_DASHES = 2000;

const placeAt = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** What some phone would draw wrongly. */
function faultOf(testID, { coordinates, holes, lineDashPattern, lineCap, geodesic }, provider) {
  const places = coordinates.map(placeAt);
  const isPolygon = testID === 'map-polygon';
  const edges = places.map((to, index) => [places.at(index - 1), to]).slice(isPolygon ? 0 : 1);
  if (places.some(({ lon }) => !(Math.abs(lon) < 180))) return 'reaches 180°';
  if (edges.some(([from, to]) => Math.abs(to.lon - from.lon) > 180)) return 'crosses 180°';
  if (holes?.length) return 'has holes';
  if (isPolygon && (lineDashPattern || geodesic)) return 'is dashed or geodesic, which only a line can be';
  if (!lineDashPattern) return undefined;
  if (onAndroid) return lineCap === 'butt' ? undefined : 'has dots for dashes';
  const metres = edges.reduce((sum, [from, to]) => sum + distanceKm(from, to) * 1000, 0);
  const dashes = metres / (lineDashPattern[0] + lineDashPattern[1]);
  return provider === 'google' && dashes > MOST_DASHES ? 'has countless dashes, measured in metres' : undefined;
}

let shapesAdded = 0;

/** Like a phone's, a shape keeps the props that it was made with, and lies over those added before it: see `layer`. */
function Shape({ testID, ...props }) {
  const [first] = useState(() => ({ ...props, layer: shapesAdded++ }));
  const fault = faultOf(testID, props, use(Provider));
  if (fault) throw new Error(`A ${testID} ${fault}.`);
  return <View testID={testID} {...first} />;
}

export const Polyline = (props) => <Shape {...props} testID="map-polyline" />;
export const Polygon = (props) => <Shape {...props} testID="map-polygon" />;
