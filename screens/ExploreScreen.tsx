import { createContext, memo, use, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '@components/event/EventRow';
import { TypeChips } from '@components/event/TypeChips';
import { useStackedList } from '@components/event/useStackedList';
import { FeedPage } from '@components/sync/FeedPage';
import { Chip } from '@components/ui/Chip';
import { SearchField } from '@components/ui/SearchField';
import { SkeletonRows } from '@components/ui/SkeletonRows';
import { SectionLabel } from '@components/ui/Text';
import { isStack, type ListEntry } from '@lib/events/stacks';
import { BANDS, type Severity } from '@lib/model/severity';
import { counted } from '@lib/util/text';
import { setFilter } from '@stores/filters';
import { space } from '@theme/tokens';
import { HeroCard } from './explore/HeroCard';
import { NoResults } from './explore/NoResults';
import { useExploreState } from './explore/useExploreState';

/** The map's legend filters this list too, which must be plain to see and easy to undo. */
function SeverityFilterNotice({ minSeverity }: { minSeverity: Severity }) {
  if (minSeverity === 'minor') return null;
  const text = `${BANDS[minSeverity].label} ${minSeverity === 'extreme' ? 'only' : 'and above'}`;
  return (
    <View style={styles.row}>
      <Chip
        icon="close"
        text={text}
        label={`${text}. Show every severity`}
        onPress={() => setFilter({ minSeverity: 'minor' })}
      />
    </View>
  );
}

/** Carries the text past the list to the field in its header, so that a letter shows before the list is redrawn. */
const TypedText = createContext('');

export function ExploreScreen() {
  const [text, setText] = useState('');
  const searched = useDeferredValue(text.trim());
  return (
    <TypedText value={text}>
      <ExploreList searched={searched} onType={setText} />
    </TypedText>
  );
}

function Field(handlers: { onChange: (text: string) => void; onFocus: () => void }) {
  return <SearchField label="Search region, country or title" value={use(TypedText)} {...handlers} />;
}

interface ListProps {
  searched: string;
  onType: (text: string) => void;
}

const ExploreList = memo(function ExploreList({ searched, onType }: ListProps) {
  const { summary, prepareSearch, events, filter } = useExploreState(searched);
  // Someone who has picked a type or typed a place wants each event, not a stack of them.
  const { entries, renderStack, nest } = useStackedList(events, !searched && filter.types.length === 0);
  const isHero = (index: number) => index === 0 && !searched;

  return (
    <FeedPage<ListEntry>
      testID="trending"
      title="Explore"
      subtitle={summary}
      controls={
        <>
          <View style={styles.chips}>
            <TypeChips />
          </View>
          <Field onChange={onType} onFocus={prepareSearch} />
        </>
      }
      preface={
        <>
          <SeverityFilterNotice minSeverity={filter.minSeverity} />
          {events?.length ? (
            <SectionLabel>{searched ? counted(events.length, 'result') : 'Trending'}</SectionLabel>
          ) : null}
        </>
      }
      data={entries}
      subject={JSON.stringify(filter)}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry, index) => (isHero(index) ? 'hero' : isStack(entry) ? 'stack' : 'row')}
      renderItem={({ item, index }) => {
        const as = isHero(index) ? HeroCard : undefined;
        return isStack(item) ? renderStack(item, { as }) : nest(item, <EventRow event={item} as={as} />);
      }}
      ListEmptyComponent={
        events ? (
          <NoResults filter={filter} query={searched} onClearSearch={() => onType('')} />
        ) : (
          <SkeletonRows label="Searching" />
        )
      }
    />
  );
});

// The chips scroll under the page's margin.

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chips: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
