import { StyleSheet } from 'react-native';
import { Card } from '@components/ui/Card';
import { InfoRow, LinkRow } from '@components/ui/Rows';
import { findEvent } from '@lib/events/catalog';
import { tsunamiBadgeText } from '@lib/events/describe';
import type { HazardEvent } from '@lib/events/model';
import { openEvent } from '@stores/openEvent';
import { useSituation } from '@stores/situation';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';

const { fill, text } = bandLook.extreme;

export function TsunamiBadge({ event }: { event: HazardEvent }) {
  const { tsunamiLink } = event;
  const tsunami = useSituation(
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
