import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { lastPressed } from '@platform/lastPressed';
import { motion, TOUCH_TARGET } from '@theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const EASED = { transitionProperty: ['opacity', 'transform'], transitionDuration: motion.quick };

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Tappable({ label, style, onPress, ...rest }: TappableProps) {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      {...rest}
      onPress={(press) => {
        lastPressed.view = press?.currentTarget;
        onPress?.(press);
      }}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, pressed && styles.pressed, !still && EASED]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
