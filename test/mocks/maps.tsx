import { createContext, use, useImperativeHandle, useState, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { distanceKm } from '@lib/geo/distance';

/** What the ref of every mounted map points to. */
export const mapHandle = {
  animateCamera: jest.fn(),
  animateToRegion: jest.fn(),
  fitToCoordinates: jest.fn(),
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  setCamera: jest.fn(),
};

export const PROVIDER_DEFAULT = undefined;
export const PROVIDER_GOOGLE = 'google';

const Provider = createContext(undefined);

// Each part keeps its props, so a test can read them and fire `press`, `mapReady` or `regionChangeComplete`.
export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<typeof mapHandle> }) {
  useImperativeHandle(ref, () => mapHandle);
  return (
    <Provider value={props.provider}>
      <View testID="map-view" {...props} />
    </Provider>
  );
}

export const Marker = (props: ViewProps) => <View accessible testID="map-marker" {...props} />;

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
  if (Platform.OS === 'android') return lineCap === 'butt' ? undefined : 'has dots for dashes';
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
