import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wholeNumber } from '@lib/util/text';
import { space } from '@theme/tokens';
import { TextButton } from './Button';

const FIRST = 5;
const STEP = 25;

interface Props<Item> {
  items: readonly Item[];
  children: (item: Item, isLast: boolean) => ReactNode;
}

/** A list inside a card, which grows on request so that a long one never slows its page. */
export function ShowMore<Item>({ items, children }: Props<Item>) {
  const [count, setCount] = useState(FIRST);
  if (items.length === 0) return null;
  return (
    <View>
      {items.slice(0, count).map((item, index, shown) => children(item, index === shown.length - 1))}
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
