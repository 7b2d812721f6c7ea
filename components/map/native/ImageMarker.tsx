import { useEffect, useState } from 'react';
import { Image, Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { markerImages } from '@assets/markers/images';
import type { LatLon } from '@lib/geo/distance';
import { mapProvider } from '@platform/maps';

const CENTRE = { x: 0.5, y: 0.5 };
const IMAGE_LOAD_MS = 2000;

export const coordinateOf = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon });

interface Props extends Omit<MapMarkerProps, 'coordinate' | 'image'> {
  place: LatLon;
  image: keyof typeof markerImages;
}

/**
 * Google's map on iOS redraws a marker on every frame until it is told not to, and ignores being told before the
 * marker is mounted. There it is told once the image has had time to load.
 */
function useIsRedrawn(image: string): boolean {
  const [loaded, setLoaded] = useState<string>();
  const redrawn = Platform.OS === 'ios' && mapProvider() === 'google' && loaded !== image;
  useEffect(() => {
    if (!redrawn) return undefined;
    const timer = setTimeout(() => setLoaded(image), IMAGE_LOAD_MS);
    return () => clearTimeout(timer);
  }, [redrawn, image]);
  return redrawn;
}

/**
 * Markers made of views flicker and clip on Android, so every one is a bundled image. Apple's map cannot load one
 * itself, as that takes React Native's old bridge, so there it is a child. A bundled image brings its own size.
 */
export function ImageMarker({ place, image, ...rest }: Props) {
  const redrawn = useIsRedrawn(image);
  const source = markerImages[image];
  return mapProvider() === 'apple' ? (
    <Marker {...rest} coordinate={coordinateOf(place)}>
      <Image source={source} />
    </Marker>
  ) : (
    <Marker {...rest} coordinate={coordinateOf(place)} image={source} anchor={CENTRE} tracksViewChanges={redrawn} />
  );
}
