import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@components/ui/Text';
import { intensityWords } from '@lib/catalog/reachWords';
import type { Shape } from '@lib/map/overlay';
import { speedLabel, type Units } from '@lib/util/units';
import { useSetting } from '@stores/settings';
import { colors, space } from '@theme/tokens';
import { shapeLook } from './look';

const NOTES = [
  ['cone', 'Outline: where the centre may go'],
  ['shaking', 'Shaking intensity'],
  ['county', 'Outlines: counties that it may cover only in part'],
  ['wind', 'Wind along the track'],
] as const;

const noteFor = (shapes: readonly Shape[]) =>
  NOTES.find(([role]) => shapes.some(({ subject }) => subject.role === role))?.[1];

export const needsKey = (shapes: readonly Shape[]) => noteFor(shapes) !== undefined;

/** Each step of the scale that is drawn, as its name and colour. */
function stepsOf(shapes: readonly Shape[], units: Units) {
  const steps = new Map<string, string>();
  for (const { subject } of shapes) {
    const { color } = shapeLook(subject);
    if (subject.role === 'wind') steps.set(speedLabel(subject.windKmh, units), color);
    if (subject.role === 'shaking') steps.set(intensityWords(subject.intensity).numeral, color);
  }
  return [...steps];
}

/** Says what the colours and outlines of an event's shapes mean, where they need saying. */
export function ShapeKey({ shapes, style }: { shapes: readonly Shape[]; style?: StyleProp<ViewStyle> }) {
  const steps = stepsOf(shapes, useSetting('units'));
  const note = noteFor(shapes);
  if (!note) return null;
  return (
    <View testID="map-key" accessible style={[styles.row, styles.key, style]}>
      {steps.length > 0 && (
        <View style={styles.row}>
          {steps.map(([name, color], index) => (
            <View key={name} style={styles.step}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="caption" color={colors.body} maxFontSizeMultiplier={1.4}>
                {/* The unit is said once, at the end. */}
                {index < steps.length - 1 ? name.split(' ')[0] : name}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  key: { justifyContent: 'space-between' },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  note: { flexShrink: 1 },
});
