import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion, space } from '@theme/tokens';

const RISE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: space.sm }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: motion.calm,
  animationTimingFunction: 'ease-out' as const,
};

/** A view that fades and rises into place when it mounts. */
export function Appear({ style, ...rest }: ViewProps) {
  return <Animated.View {...rest} style={[style, useReducedMotion() ? undefined : RISE]} />;
}
