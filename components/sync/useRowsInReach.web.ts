import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type RefObject } from 'react';

const SHORTEST_ROW = 60;
const ROWS_PER_SCREEN = 20;

/**
 * A list's rows, ending a screen past where it was left for as long as its page is hidden.
 * A browser measures a hidden page's rows as empty, so the list would mount thousands in trying to fill the screen.
 */
export function useRowsInReach<Item>(
  rows: readonly Item[] | null | undefined,
  listRef: RefObject<FlashListRef<Item> | null>,
) {
  const [end, setEnd] = useState<number>();
  useFocusEffect(
    useCallback(() => {
      setEnd(undefined);
      return () => {
        const scrolled = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
        setEnd(Math.ceil(scrolled / SHORTEST_ROW) + ROWS_PER_SCREEN);
      };
    }, [listRef]),
  );
  return useMemo(() => (end === undefined ? rows : rows?.slice(0, end)), [rows, end]);
}
