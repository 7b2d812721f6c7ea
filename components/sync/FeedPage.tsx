import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { TabPage } from '@components/ui/TabPage';
import { TabTitle } from '@components/ui/TabTitle';
import { useRefresh } from '@hooks/useRefresh';
import type { SourceId } from '@lib/sources/profiles';
import { colors, ROW_GAP, space } from '@theme/tokens';
import { RefreshButton } from './RefreshButton';
import { SyncNotice } from './SyncNotice';
import { useRowsInReach } from './useRowsInReach';

interface Props<Item> extends FlashListProps<Item> {
  title: string;
  subtitle: ReactNode;
  controls?: ReactNode;
  /** Goes right above the first row. */
  preface?: ReactNode;
  /** The sources that fill the list, if not all. */
  sources?: readonly SourceId[];
  /** The list goes back to its top when this changes. */
  subject?: string;
}

const Gap = () => <View style={styles.gap} />;

// A worse event arriving at the top must come into view, not be scrolled past.
const STAY_AT_TOP = { disabled: true };

/** A tab that lists feed data, which pulls to refresh and says when it may be incomplete. */
export function FeedPage<Item>({ title, subtitle, controls, preface, sources, subject, ...list }: Props<Item>) {
  const { refresh, refreshing } = useRefresh();
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useScrollToTop(ref);
  const rowsInReach = useRowsInReach(list.data, ref);
  return (
    <TabPage>
      <FlashList
        ref={ref}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={title} subtitle={subtitle} action={<RefreshButton />} />
            {controls}
            <SyncNotice among={sources} />
            {preface}
          </View>
        }
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.border}
          />
        }
        {...list}
        data={rowsInReach}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: ROW_GAP, paddingBottom: ROW_GAP },
  gap: { height: ROW_GAP },
});
