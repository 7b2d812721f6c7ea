import { useMemo, useState } from 'react';
import { FeedPage } from '@components/sync/FeedPage';
import { NothingYet } from '@components/sync/NothingYet';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { SearchField } from '@components/ui/SearchField';
import { Segmented } from '@components/ui/Segmented';
import { searchNews } from '@lib/catalog/news';
import { useHazards } from '@stores/hazards';
import { entriesOf, renderEntry, SOURCES_OF, type Entry, type Segment } from './news/entries';

const SEGMENTS = [
  { value: 'reports', text: 'Reports' },
  { value: 'alerts', text: 'Alerts' },
] as const;

export function NewsScreen() {
  const [segment, setSegment] = useState<Segment>('reports');
  const [query, setQuery] = useState('');
  const news = useHazards((hazards) => hazards.news);
  const found = useMemo(() => searchNews(news, query), [news, query]);
  const entries = useMemo(() => entriesOf(found, segment), [found, segment]);
  const other = segment === 'reports' ? 'alerts' : 'reports';
  return (
    <FeedPage<Entry>
      testID="news"
      title="News"
      subtitle="Relief reports and official alerts"
      controls={
        <>
          <Segmented label="Kind of news" segments={SEGMENTS} value={segment} onChange={setSegment} />
          <SearchField label="Search news" value={query} onChange={setQuery} />
        </>
      }
      data={entries}
      sources={SOURCES_OF[segment]}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => (typeof entry === 'string' ? entry : 'item')}
      renderItem={renderEntry}
      ListEmptyComponent={
        <NothingYet subject={segment} sources={SOURCES_OF[segment]}>
          {query.trim() ? (
            <EmptyState
              icon="search-off"
              title={`No ${segment} match`}
              advice="Try a country, a hazard or a publisher."
            >
              {found.length > 0 && (
                <Button title={`See matching ${other}`} kind="quiet" onPress={() => setSegment(other)} />
              )}
            </EmptyState>
          ) : (
            <EmptyState
              icon="newspaper"
              title={`No ${segment} in this day range`}
              advice="Pull down to check again, or choose a longer range or more hazard types in Settings."
            />
          )}
        </NothingYet>
      }
    />
  );
}
