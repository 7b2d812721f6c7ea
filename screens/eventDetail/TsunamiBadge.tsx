import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { InfoRow, LinkRow } from '@components/ui/Rows';
import { findEvent } from '@lib/catalog/catalog';
import { tsunamiBadgeText } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';

const { fill, text } = bandLook.extreme;

export function TsunamiBadge({ event }: { event: HazardEvent }) {
  const { tsunamiLink } = event;
  const tsunami = useHazards(
    ({ catalog }) => tsunamiLink && findEvent(catalog, { ids: [tsunamiLink.id], type: 'tsunami' }),
  );
  if (!event.tsunamiRisk) return null;
  const badge = { icon: 'tsunami', iconColor: text, title: tsunamiBadgeText(event) } as const;
  return (
    <Card style={styles.badge}>
      {tsunami ? (
        <LinkRow {...badge} value="See bulletins" onPress={() => openEvent(tsunami)} />
      ) : (
        <InfoRow {...badge} detail={tsunamiLink ? undefined : 'A strong, shallow quake at or near the sea.'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 0, borderColor: translucent(fill, 0.5), backgroundColor: translucent(fill, 0.14) },
});
