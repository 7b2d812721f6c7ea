import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { TimeAgo, TimedTappable } from '@components/event/age';
import { NewsLabel, newsLook } from '@components/news/NewsLabel';
import { edgedCard } from '@components/ui/Card';
import { Text } from '@components/ui/Text';
import type { NewsItem } from '@lib/model/news';
import { commaJoined, dotted } from '@lib/util/text';
import { calendarDay, DAY } from '@lib/util/time';
import { useNow } from '@stores/clock';

function Byline({ item, publishedMs }: { item: NewsItem; publishedMs: number }) {
  const now = useNow();
  return (
    <>
      {dotted(item.source, item.country)} ·{' '}
      {now - publishedMs < DAY ? <TimeAgo ms={publishedMs} /> : calendarDay(publishedMs, now)}
      {item.earlier?.length ? ` · ${item.earlier.length} earlier` : null}
    </>
  );
}

export const NewsRow = memo(function NewsRow({ item }: { item: NewsItem }) {
  const navigation = useNavigation();
  const publishedMs = Date.parse(item.publishedAt);
  return (
    <TimedTappable
      testID="news-row"
      label={commaJoined(item.label, item.title, item.source, item.country)}
      ms={publishedMs}
      onPress={() => navigation.navigate('Reader', { id: item.id })}
      style={edgedCard(newsLook(item).edge)}
    >
      {item.label ? <NewsLabel item={item} /> : null}
      <Text variant="heading" numberOfLines={4}>
        {item.title}
      </Text>
      <Text variant="meta" numberOfLines={3}>
        <Byline item={item} publishedMs={publishedMs} />
      </Text>
    </TimedTappable>
  );
});
