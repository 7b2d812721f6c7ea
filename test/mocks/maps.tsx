import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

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

// Each part keeps its props, so a test can read them and fire `press`, `mapReady` or `regionChangeComplete`.
export default function MapView({ ref, ...props }: ViewProps & { ref?: Ref<typeof mapHandle> }) {
  useImperativeHandle(ref, () => mapHandle);
  return <View testID="map-view" {...props} />;
}

export const Marker = (props: ViewProps) => <View accessible testID="map-marker" {...props} />;
export const Circle = (props: ViewProps) => <View testID="map-circle" {...props} />;
export const Polyline = (props: ViewProps) => <View testID="map-polyline" {...props} />;
export const Polygon = (props: ViewProps) => <View testID="map-polygon" {...props} />;
