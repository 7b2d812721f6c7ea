import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { InfoRow } from '@components/ui/Rows';
import type { HazardEvent } from '@lib/events/model';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';

const { fill, text } = bandLook.extreme;

export function TsunamiBadge({ event }: { event: HazardEvent }) {
  if (event.type !== 'earthquake' || !event.tsunamiRisk) return null;
  return (
    <Card style={styles.badge}>
      <InfoRow
        icon="tsunami"
        iconColor={text}
        title="Tsunami risk"
        detail="A strong, shallow quake at or near the sea."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 0, borderColor: translucent(fill, 0.5), backgroundColor: translucent(fill, 0.14) },
});
