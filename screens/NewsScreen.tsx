import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefreshButton } from '@components/sync/RefreshButton';
import { Segmented } from '@components/ui/Segmented';
import { TabPage } from '@components/ui/TabPage';
import { space } from '@theme/tokens';
import { NewsList, type Segment } from './news/NewsList';

const SEGMENTS = [
  { value: 'reports', text: 'Reports' },
  { value: 'alerts', text: 'Alerts' },
] as const;

export function NewsScreen() {
  const [segment, setSegment] = useState<Segment>('reports');
  return (
    <TabPage title="News" subtitle="Relief reports and official alerts" action={<RefreshButton />}>
      <View style={styles.segments}>
        <Segmented label="Kind of news" segments={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      <NewsList segment={segment} />
    </TabPage>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
