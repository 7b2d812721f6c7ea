import { Marker, type MapMarkerProps } from 'react-native-maps';
import { markerImages } from '@assets/markers/images';
import type { LatLon } from '@lib/geo/distance';

const CENTRE = { x: 0.5, y: 0.5 };

export const coordinateOf = ({ lat, lon }: LatLon) => ({ latitude: lat, longitude: lon });

interface Props extends Omit<MapMarkerProps, 'coordinate' | 'image'> {
  place: LatLon;
  image: keyof typeof markerImages;
}

/** Markers made of views flicker and clip on Android, so every one is a bundled image. */
export function ImageMarker({ place, image, ...rest }: Props) {
  return (
    <Marker
      {...rest}
      coordinate={coordinateOf(place)}
      image={markerImages[image]}
      anchor={CENTRE}
      tracksViewChanges={false}
    />
  );
}
