import { useWindowDimensions } from 'react-native';

const ROOMY = { width: 350, height: 640 };
/** Below this, a row's words need all of its width. */
const CRAMPED_WIDTH = 260;

/** Where fixed bars and floating controls must give way, because the phone is small or its text is large. */
export function useTightFit() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    cramped: width / fontScale < CRAMPED_WIDTH,
    narrow: width / fontScale < ROOMY.width,
    short: height / fontScale < ROOMY.height,
  };
}
