import { useMemo, useState } from 'react';
import { FeedPage } from '@components/sync/FeedPage';
import { NothingYet } from '@components/sync/NothingYet';
import { EmptyState } from '@components/ui/EmptyState';
import { Segmented } from '@components/ui/Segmented';
import { useHazards } from '@stores/hazards';
import { entriesOf, renderEntry, SOURCES_OF, type Entry, type Segment } from './news/entries';

const SEGMENTS = [
  { value: 'reports', text: 'Reports' },
  { value: 'alerts', text: 'Alerts' },
] as const;

export function NewsScreen() {
  const [segment, setSegment] = useState<Segment>('reports');
  const news = useHazards((hazards) => hazards.news);
  const entries = useMemo(() => entriesOf(news, segment), [news, segment]);
  return (
    <FeedPage<Entry>
      testID="news"
      title="News"
      subtitle="Relief reports and official alerts"
      controls={<Segmented label="Kind of news" segments={SEGMENTS} value={segment} onChange={setSegment} />}
      data={entries}
      sources={SOURCES_OF[segment]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => (typeof entry === 'string' ? entry : 'item')}
      renderItem={renderEntry}
      ListEmptyComponent={
        <NothingYet subject={segment} sources={SOURCES_OF[segment]}>
          <EmptyState
            icon="newspaper"
            title={`No ${segment} in this day range`}
            advice="Pull down to check again, or choose a longer range in Settings."
          />
        </NothingYet>
      }
    />
  );
}
