import { Image } from 'expo-image';

export interface PlacedImageProps {
  /** A bundled image. */
  source: number;
  frame: { left: number; top: number; width: number; height: number };
}

/** A decorative image at a spot in its parent. In a recycled row it never shows the last image while its own loads. */
export function PlacedImage({ source, frame }: PlacedImageProps) {
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      style={{ position: 'absolute', ...frame }}
      contentFit="fill"
      cachePolicy="memory"
    />
  );
}
