import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { List } from '@components/ui/List';
import { Notice } from '@components/ui/Notice';
import { TabPage, TabTitle } from '@components/ui/TabPage';
import { useRefresh, useSyncStatus } from '@hooks/useSyncStatus';
import { SOURCES, type SourceId } from '@lib/model/sources';
import { failureLabel, offlineLabel } from '@lib/sync/status';
import { nameList } from '@lib/util/text';
import { useNow } from '@stores/clock';
import { colors, ROW_GAP, space } from '@theme/tokens';
import { RefreshButton } from './RefreshButton';
import { useRowsInReach } from './useRowsInReach';

function OfflineNotice({ lastSyncMs }: { lastSyncMs?: number }) {
  return <Notice icon="cloud-off" text={offlineLabel(lastSyncMs, useNow())} />;
}

/** Says that a list may be incomplete, so that a gap is never read as calm. `among` narrows it to the list's own sources. */
function SyncNotice({ among }: { among?: readonly SourceId[] }) {
  const navigation = useNavigation();
  const { offline, lastSyncMs, failed } = useSyncStatus(among);
  if (offline) return <OfflineNotice lastSyncMs={lastSyncMs} />;
  const [only, ...others] = failed;
  if (!only) return null;
  const cause =
    others.length === 0
      ? failureLabel(only)
      : `${nameList(failed.map(({ source }) => SOURCES[source].shortName))} are not updating`;
  return (
    <Notice
      icon="sync-problem"
      text={`${cause}. This list may be incomplete.`}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}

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
      <List
        ref={ref}
        contentContainerStyle={styles.content}
        spaced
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
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg - ROW_GAP },
  header: { gap: ROW_GAP, paddingBottom: ROW_GAP },
});
