import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '@components/event/EventRow';
import { BulletinTimeline } from '@components/news/BulletinTimeline';
import { NewsLabel } from '@components/news/NewsLabel';
import { Prose } from '@components/news/Prose';
import { TsunamiCaveat } from '@components/tsunami/TsunamiCaveat';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import type { FoundNews } from '@lib/catalog/news';
import { eventOfNews } from '@lib/catalog/newsEvent';
import { dotted } from '@lib/util/text';
import { zonedMoment } from '@lib/util/time';
import { currentTime } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { space } from '@theme/tokens';
import { OfficialText } from './OfficialText';

export function Article({ item, newest, earlier, onOpen }: FoundNews & { onOpen: (id: string) => void }) {
  const catalog = useHazards((hazards) => hazards.catalog);
  const event = useMemo(() => eventOfNews(catalog, item), [catalog, item]);
  const eventRow = event && <EventRow event={event} />;
  // Nothing goes ahead of what a bulletin tells people to do.
  const isBulletin = item.kind === 'tsunami';
  return (
    <>
      {item !== newest && (
        <Notice
          icon="history"
          text="A later bulletin has replaced this one. Read the latest"
          onPress={() => onOpen(newest.id)}
        />
      )}
      <View style={styles.head}>
        <NewsLabel item={item} />
        <Text variant="title" role="heading" selectable>
          {item.title}
        </Text>
        <View accessible>
          <Text variant="control">{item.source}</Text>
          <Text variant="meta">{dotted(item.country, zonedMoment(Date.parse(item.publishedAt), currentTime()))}</Text>
        </View>
      </View>
      {!isBulletin && eventRow}
      {item.body ? (
        <Prose text={item.body} />
      ) : (
        !item.officialText && <Text>The publisher gives no text here. Open the original to read it.</Text>
      )}
      {item.instruction ? (
        <Card title={`Instructions from ${item.source}`}>
          <Prose text={item.instruction} />
        </Card>
      ) : null}
      {isBulletin && eventRow}
      {isBulletin && <TsunamiCaveat />}
      <BulletinTimeline title="Earlier bulletins" items={earlier} onOpen={onOpen} />
      {item.officialText ? <OfficialText text={item.officialText} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ head: { gap: space.sm, marginBottom: space.xs } });
