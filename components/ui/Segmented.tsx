import { StyleSheet, View } from 'react-native';
import { useTightFit } from '@hooks/useTightFit';
import { colors, radius, space } from '@theme/tokens';
import { fonts } from '@theme/typography';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Segment<Value> {
  value: Value;
  text: string;
  /** What a screen reader says, if not `text`. */
  label?: string;
  /** Colours while selected. */
  look?: { fill: string; onFill: string };
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const PLAIN = { fill: colors.raised, onFill: colors.text };

export function Segmented<Value extends string | number>({ label, segments, value, onChange }: Props<Value>) {
  const inPairs = useTightFit().cramped && segments.length % 2 === 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ look = PLAIN, ...segment }) => {
        const selected = segment.value === value;
        return (
          <Tappable
            key={segment.value}
            role="radio"
            label={segment.label ?? segment.text}
            aria-checked={selected}
            onPress={() => onChange(segment.value)}
            style={[styles.target, inPairs && styles.half]}
          >
            <View style={[styles.segment, selected && { backgroundColor: look.fill }]}>
              <Text variant="control" color={selected ? look.onFill : colors.muted} style={styles.text}>
                {segment.text}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wraps so that large text is never cut.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.row, backgroundColor: colors.well },
  target: { flexGrow: 1, padding: 3 },
  half: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.row - 3,
  },
  text: { fontFamily: fonts.semibold },
});
