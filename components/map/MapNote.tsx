import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import type { Dot } from '@lib/map/dots';
import { SEVERITIES } from '@lib/model/severity';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';
import { overlayLook } from './look';

/** A few words over the imagery, led by a sample of each colour of the `dots` that they explain. */
export function MapNote({ text, dots = [] }: { text: string; dots?: readonly Dot[] }) {
  return (
    <View style={styles.note}>
      {SEVERITIES.filter((band) => dots.some(({ severity }) => severity === band)).map((band) => (
        <View key={band} style={[styles.dot, { backgroundColor: bandLook[band].fill }]} />
      ))}
      <Text variant="caption" color={colors.text} maxFontSizeMultiplier={1.3} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.row,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
  dot: {
    width: 2 * overlayLook.dotRadius + overlayLook.dotBorder,
    aspectRatio: 1,
    borderRadius: radius.pill,
    borderWidth: overlayLook.dotBorder,
    borderColor: colors.white,
  },
  words: { flexShrink: 1 },
});
