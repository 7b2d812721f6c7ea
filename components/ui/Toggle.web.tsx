import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radius } from '@theme/tokens';

/** Drawn, because the browser's switch is a focusable input and would nest one control inside the row's. */
export function Toggle({ on, disabled }: { on: boolean; disabled: boolean }) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 18 : 0, { duration: motion.quick }) }],
  }));
  return (
    <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.raised },
  on: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
});
