import { Asset } from 'expo-asset';
import type { PlacedImageProps } from './PlacedImage';

/** In a browser, expo-image renders each image three times over, for transitions that these do not have. */
export function PlacedImage({ source, frame }: PlacedImageProps) {
  const { uri } = Asset.fromModule(source);
  return <img key={uri} src={uri} alt="" style={{ position: 'absolute', pointerEvents: 'none', ...frame }} />;
}
