import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { figuresOf } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';
import { MagnitudeBar } from './MagnitudeBar';

/** A longer name wraps, so that its figure keeps to one column. */
const NAME_WIDTH = 104;

export function MeasuresCard({ event }: { event: HazardEvent }) {
  const figures = figuresOf(event, useSetting('units'));
  const { fontScale } = useWindowDimensions();
  if (figures.length === 0) return null;
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({ name, value }) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="figure">{value}</Text>
            <Text variant="caption" style={{ maxWidth: NAME_WIDTH * fontScale }}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      {event.type === 'earthquake' && event.magnitude !== undefined && <MagnitudeBar magnitude={event.magnitude} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
