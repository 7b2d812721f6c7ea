import { StyleSheet, View } from 'react-native';
import { TypeChips } from '@components/event/TypeChips';
import { RefreshButton } from '@components/sync/RefreshButton';
import { SearchField } from '@components/ui/SearchField';
import { TabPage } from '@components/ui/TabPage';
import { space } from '@theme/tokens';
import { TrendingList } from './explore/TrendingList';
import { useExploreState } from './explore/useExploreState';

export function ExploreScreen() {
  const { summary, query, setQuery, prepareSearch, results } = useExploreState();
  return (
    <TabPage title="Explore" subtitle={summary} action={<RefreshButton />}>
      <TypeChips />
      <View style={styles.search}>
        <SearchField
          label="Search region, country or title"
          value={query}
          onChange={setQuery}
          onFocus={prepareSearch}
        />
      </View>
      <TrendingList {...results} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
