import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { ROW_GAP } from '@theme/tokens';

/** FlashList lays out every row that it is given, so it is given more only as the end comes near. */
const FIRST_ROWS = 200;
const SCREENS_BEFORE_MORE = 10;
/** How far past each end of the screen rows are drawn. */
const DRAW_DISTANCE = 250;
/** Rows that wait to be recycled are redrawn with every change of the data. */
const SPARE_ROWS = 3;

/**
 * A row's size is reported late, and FlashList throws if the list has meanwhile become too short to hold that row:
 * https://github.com/Shopify/flash-list/issues/2291
 */
const cellWithGap = (paddingBottom: number) =>
  function Cell({ index, onLayout, style, ...rest }: ViewProps & { index: number }) {
    const list = useFlashListContext();
    return (
      <View
        {...rest}
        style={[style, { paddingBottom }]}
        onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)}
      />
    );
  };
const [Cell, SpacedCell] = [cellWithGap(0), cellWithGap(ROW_GAP)];

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Leaves a gap under each row, the last one too. */
  spaced?: boolean;
}

/** A recycling list whose cost does not grow with its length. */
export function List<Item>({ data, spaced, ...rest }: Props<Item>) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const [scrolled, setScrolled] = useState(false);
  const rows = useMemo(() => data?.slice(0, limit), [data, limit]);
  return (
    <FlashList
      {...rest}
      data={rows}
      CellRendererComponent={spaced ? SpacedCell : Cell}
      // At the top it draws a whole screen of rows below the header, so those that the header pushes off are spare.
      drawDistance={rest.ListHeaderComponent && !scrolled ? 0 : DRAW_DISTANCE}
      maxItemsInRecyclePool={SPARE_ROWS}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      onEndReachedThreshold={SCREENS_BEFORE_MORE}
      onEndReached={() => rows?.length === limit && setLimit(limit + FIRST_ROWS)}
    />
  );
}
