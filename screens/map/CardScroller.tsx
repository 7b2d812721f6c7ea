import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** As tall as its card, and scrolls when large text makes that more than the map has room for. */
export function CardScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView style={styles.scroller} alwaysBounceVertical={false}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
