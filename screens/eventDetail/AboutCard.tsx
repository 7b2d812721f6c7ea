import { View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Prose } from '@components/news/Prose';
import { Text } from '@components/ui/Text';
import { describeLocation } from '@lib/events/describe';
import type { HazardEvent } from '@lib/events/model';
import { useSetting } from '@stores/settings';

export function AboutCard({ event }: { event: HazardEvent }) {
  const { place, position } = describeLocation(event, useSetting('units'));
  return (
    <Card title={event.description ? 'Location and details' : 'Location'}>
      <View accessible>
        {place ? <Text variant="label">{place}</Text> : null}
        <Text variant="meta">{position}</Text>
      </View>
      {event.description ? <Prose text={event.description} /> : null}
    </Card>
  );
}
