import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 260;

/** True when text is so large for the screen that a row's words need all of its width. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
