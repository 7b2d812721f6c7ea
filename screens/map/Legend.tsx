import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useActiveFilter } from '@hooks/useFilteredEvents';
import { countInBand } from '@lib/events/filter';
import type { HazardEvent } from '@lib/model/event';
import { BANDS, SEVERITIES } from '@lib/model/severity';
import { counted, wholeNumber } from '@lib/util/text';
import { setFilter } from '@stores/filters';
import { bandLook } from '@theme/severity';
import { colors, radius, space, translucent } from '@theme/tokens';
import { glass } from './styles';

/**
 * Says what the colours mean, and how many of the events in view wear each. A tap on a band shows that band and worse;
 * a second tap shows all again.
 */
export const Legend = memo(function Legend({ inView }: { inView: readonly HazardEvent[] }) {
  const { types, minSeverity } = useActiveFilter();
  return (
    <View role="radiogroup" aria-label="Lowest severity shown" style={styles.legend}>
      {SEVERITIES.map((severity) => {
        const { label, from } = BANDS[severity];
        const { fill, markerSize } = bandLook[severity];
        const count = countInBand(inView, types, severity);
        const chosen = severity === minSeverity;
        const shown = from >= BANDS[minSeverity].from;
        return (
          <Tappable
            key={severity}
            role="radio"
            aria-checked={chosen}
            label={`${label} ${severity === 'extreme' ? 'only' : 'and above'}, ${counted(count, `${label.toLowerCase()} event`)} in view`}
            onPress={() => setFilter({ minSeverity: chosen ? 'minor' : severity })}
            style={[styles.band, chosen && severity !== 'minor' && styles.chosen]}
          >
            <Text
              variant="badge"
              color={shown ? colors.text : colors.muted}
              maxFontSizeMultiplier={1.2}
              style={styles.small}
            >
              {label}
            </Text>
            <View style={styles.tally}>
              <View
                style={[styles.dot, { width: markerSize / 3, borderColor: fill }, shown && { backgroundColor: fill }]}
              />
              <Text
                variant="caption"
                color={shown ? colors.body : colors.muted}
                maxFontSizeMultiplier={1.2}
                style={styles.small}
              >
                {wholeNumber(count)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { ...glass, flex: 1, maxWidth: 280, flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.sheet },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.sheet,
  },
  chosen: { backgroundColor: translucent(colors.accent, 0.55) },
  tally: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { aspectRatio: 1, borderRadius: radius.pill, borderWidth: 1 },
  small: { fontSize: 11, lineHeight: 15 },
});
