import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { useStackedList } from '@components/event/useStackedList';
import { FeedList } from '@components/sync/FeedList';
import { SectionLabel } from '@components/ui/SectionLabel';
import { SkeletonRows } from '@components/ui/SkeletonRows';
import type { EventFilter } from '@lib/events/filter';
import type { HazardEvent } from '@lib/events/model';
import { isStack, type ListEntry } from '@lib/events/stacks';
import { counted } from '@lib/format/words';
import { HeroCard } from './HeroCard';
import { NoResults } from './NoResults';
import { SeverityFilterNotice } from './SeverityFilterNotice';

interface Props {
  /** Undefined while a search is being prepared. */
  events?: readonly HazardEvent[];
  filter: EventFilter;
  query: string;
  setQuery: (query: string) => void;
}

export const TrendingList = memo(function TrendingList({ events, filter, query, setQuery }: Props) {
  // Someone who has picked a type or typed a place wants each event, not a stack of them.
  const { entries, renderStack } = useStackedList(events, !query && filter.types.length === 0);
  const kindOf = (entry: ListEntry, index: number) =>
    isStack(entry) ? 'stack' : index === 0 && !query ? 'hero' : 'row';

  return (
    <FeedList<ListEntry>
      testID="trending"
      data={entries}
      subject={JSON.stringify([filter, query])}
      keyExtractor={(entry) => entry.id}
      getItemType={kindOf}
      header={
        <>
          <SeverityFilterNotice minSeverity={filter.minSeverity} />
          {events?.length ? <SectionLabel>{query ? counted(events.length, 'result') : 'Trending'}</SectionLabel> : null}
        </>
      }
      ListEmptyComponent={
        events ? (
          <NoResults filter={filter} query={query} onClearSearch={() => setQuery('')} />
        ) : (
          <SkeletonRows label="Searching" />
        )
      }
      renderItem={({ item, index }) => {
        if (isStack(item)) return renderStack(item);
        return kindOf(item, index) === 'hero' ? <HeroCard event={item} /> : <EventRow event={item} />;
      }}
    />
  );
});
