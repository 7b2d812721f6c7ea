import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useRefresh } from '@hooks/useRefresh';
import type { SourceId } from '@lib/sources/profiles';
import { colors, space } from '@theme/tokens';
import { SyncNotice } from './SyncNotice';

interface Props<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  /** The sources that fill the list, if not all. */
  sources?: readonly SourceId[];
  /** The list goes back to its top when this changes. */
  subject?: string;
}

const Gap = () => <View style={styles.gap} />;

// A worse event arriving at the top must come into view, not be scrolled past.
const STAY_AT_TOP = { disabled: true };

/** A list of feed data, which pulls to refresh and says when it may be incomplete. */
export function FeedList<Item>({ header, sources, subject, ...list }: Props<Item>) {
  const { refresh, refreshing } = useRefresh();
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  return (
    <FlashList
      ref={ref}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncNotice among={sources} />
          {header}
        </View>
      }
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
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.sm, paddingBottom: 6 },
  gap: { height: 10 },
});
