import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import { figuresOf } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';
import { MagnitudeBar } from './MagnitudeBar';

export function MeasuresCard({ event }: { event: HazardEvent }) {
  const figures = figuresOf(event, useSetting('units'));
  if (figures.length === 0) return null;
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({ name, value }) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="figure">{value}</Text>
            <Text variant="caption">{name}</Text>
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
