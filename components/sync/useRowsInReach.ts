import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

type Rows<Item> = readonly Item[] | null | undefined;

/** All of them, as a phone keeps the sizes of a hidden page's rows. */
export const useRowsInReach: <Item>(rows: Rows<Item>, listRef: RefObject<FlashListRef<Item> | null>) => Rows<Item> = (
  rows,
) => rows;
