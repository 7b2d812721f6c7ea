import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Size } from '@lib/map/viewport';

/** A view's size: as `expected`, or else the window's, until it has been measured, and its last one while it is hidden. */
export function useMeasuredSize(expected?: Size) {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(expected ?? { width: window.width, height: window.height });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return { size, onLayout };
}
