import { useNavigation } from '@react-navigation/native';
import { NothingYet } from '@components/sync/NothingYet';
import { Button } from '@components/ui/Button';
import { EmptyState } from '@components/ui/EmptyState';
import { isFiltering, type EventFilter } from '@lib/events/filter';
import { typeSearch, useSearched } from '@stores/explore';
import { clearFilter } from '@stores/filters';

export function NoResults({ filter }: { filter: EventFilter }) {
  const query = useSearched();
  const navigation = useNavigation();
  const filtering = isFiltering(filter);
  const clearFilters = filtering && <Button title="Clear filters" kind="quiet" onPress={clearFilter} />;
  return (
    <NothingYet subject="events">
      {query ? (
        <EmptyState
          icon="travel-explore"
          title="No region found"
          advice={`Nothing ${filtering ? 'within your filters' : 'in this day range'} matches “${query}”. Try a country, a state or a nearby city.`}
        >
          <Button title="Start over" kind="quiet" onPress={() => typeSearch('')} />
          {clearFilters}
        </EmptyState>
      ) : (
        <EmptyState
          icon="filter-alt-off"
          title="No events match"
          advice={
            filtering
              ? 'Try another type, or clear the filters.'
              : 'Try a longer day range, or switch more types and sources on.'
          }
        >
          {clearFilters || (
            <Button title="Open settings" kind="quiet" onPress={() => navigation.navigate('Settings')} />
          )}
        </EmptyState>
      )}
    </NothingYet>
  );
}
