import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wholeNumber } from '@lib/util/text';
import { space } from '@theme/tokens';
import { TextButton } from './Button';

const FIRST = 5;
const STEP = 25;

interface Props<Item> {
  items: readonly Item[];
  /** Sorts the items on show, which are always the first ones of `items`. */
  order?: (a: Item, b: Item) => number;
  children: (item: Item, isLast: boolean) => ReactNode;
}

/** A list inside a card, which grows on request so that a long one never slows its page. */
export function ShowMore<Item>({ items, order, children }: Props<Item>) {
  const [count, setCount] = useState(FIRST);
  if (items.length === 0) return null;
  const shown = items.slice(0, count);
  if (order) shown.sort(order);
  return (
    <View>
      {shown.map((item, index) => children(item, index === shown.length - 1))}
      {items.length > count && (
        <TextButton
          title={`Show more (${wholeNumber(items.length - count)})`}
          onPress={() => setCount(count + STEP)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { marginBottom: -space.md } });
