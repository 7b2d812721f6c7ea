import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventRow } from '@components/event/EventRow';
import { TypeChips } from '@components/event/TypeChips';
import { useStackedList } from '@components/event/useStackedList';
import { FeedPage } from '@components/sync/FeedPage';
import { Chip } from '@components/ui/Chip';
import { SearchField } from '@components/ui/SearchField';
import { useTabEvents } from '@hooks/useWhileShown';
import { changeTag } from '@lib/catalog/changes';
import { prepareSearch } from '@lib/catalog/search';
import { isStack, type ListEntry } from '@lib/events/stacks';
import type { HazardEvent } from '@lib/model/event';
import { BANDS, type Severity } from '@lib/model/severity';
import { counted, dotted, wholeNumber } from '@lib/util/text';
import { typeSearch, useExplore } from '@stores/explore';
import { setFilter } from '@stores/filters';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';
import { Biggest } from './explore/Biggest';
import { ChangesCard } from './explore/ChangesCard';
import { DistanceRow, howFar } from './explore/DistanceRow';
import { ListHeading } from './explore/ListHeading';
import { NoResults } from './explore/NoResults';
import { PlaceSummary } from './explore/PlaceSummary';
import { useExploreState } from './explore/useExploreState';
import type { Listing } from './explore/useListing';

/** The map's legend filters this list too, which must be plain to see and easy to undo. */
function SeverityFilterNotice({ minSeverity }: { minSeverity: Severity }) {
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

const Controls = memo(function Controls({ events }: { events: readonly HazardEvent[] }) {
  const text = useExplore((choices) => choices.text);
  return (
    <>
      <View style={styles.chips}>
        <TypeChips />
      </View>
      <SearchField
        label="Search region, country or title"
        value={text}
        onChange={typeSearch}
        onFocus={() => void prepareSearch(events)}
      />
    </>
  );
});

/** "412 of 6,142 events from 10 sources · last 7 days" */
function useSubtitle(passingFilter: number): string {
  const { length } = useTabEvents();
  const sourceCount = useHazards(
    ({ sources }) => sources.filter((state) => state.enabled && state.lastSuccessAt).length,
  );
  const share = passingFilter < length ? `${wholeNumber(passingFilter)} of ` : '';
  const total = `${share}${counted(length, 'event')} from ${counted(sourceCount, 'source')}`;
  return dotted(sourceCount > 0 ? total : 'Hazards worldwide', `last ${useSetting('dayRange')} days`);
}

function headingOf({ events, searched, order, origin }: Listing, onlyChanges: boolean): string {
  const whole = order === 'severity' ? 'Trending' : 'All events';
  const what = searched ? counted(events.length, 'result') : onlyChanges ? 'Since you last looked' : whole;
  return dotted(what, origin && `from ${origin.name}`);
}

export function ExploreScreen() {
  return <ExploreList {...useExploreState()} />;
}

const ExploreList = memo(function ExploreList(state: ReturnType<typeof useExploreState>) {
  const { filter, filtered, listing, changes, changesSinceMs, onlyChanges } = state;
  const { events, searched, order, origin, place } = listing;
  const units = useSetting('units');
  const subject = JSON.stringify(filter);
  // Someone who has picked a type or typed a place wants each event, not a stack of them.
  const { entries, renderStack, nest } = useStackedList(events, !searched && filter.types.length === 0);

  return (
    <FeedPage<ListEntry>
      testID="trending"
      title="Explore"
      subtitle={useSubtitle(filtered.length)}
      controls={<Controls events={filtered} />}
      preface={
        <>
          {filter.minSeverity !== 'minor' && <SeverityFilterNotice minSeverity={filter.minSeverity} />}
          {!searched && changesSinceMs !== undefined && (
            <ChangesCard changes={changes} sinceMs={changesSinceMs} listed={onlyChanges} />
          )}
          {!searched && !onlyChanges && <Biggest ranked={filtered} subject={subject} />}
          {place && <PlaceSummary key={place.names.join()} place={place} hasEvents={events.length > 0} />}
          {events.length > 0 && <ListHeading title={headingOf(listing, onlyChanges)} order={order} />}
        </>
      }
      data={entries}
      subject={subject}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (isStack(entry) ? 'stack' : 'row')}
      renderItem={({ item }) => {
        const tag = changeTag(item, changes);
        if (isStack(item)) return renderStack(item, { tag, ...(origin && howFar(item.members[0]!, origin, units)) });
        return nest(
          item,
          origin ? (
            <DistanceRow event={item} tag={tag} place={origin} units={units} />
          ) : (
            <EventRow event={item} tag={tag} />
          ),
        );
      }}
      ListEmptyComponent={<NoResults filter={filter} />}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // The chips scroll under the page's margin.
  chips: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
