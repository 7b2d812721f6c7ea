import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, TOUCH_TARGET } from '@theme/tokens';
import { Appear } from './Appear';
import { Text } from './Text';

export function TabPage({ children }: { children: ReactNode }) {
  return <Appear style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>{children}</Appear>;
}

interface Props {
  title: string;
  subtitle: ReactNode;
  /** A button beside the title. */
  action?: ReactNode;
}

/** Scrolls with its page. Fixed, it would leave a small phone or large text no room for the rest. */
export function TabTitle({ title, subtitle, action }: Props) {
  return (
    <View style={styles.header}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? <Text variant="meta">{subtitle}</Text> : subtitle}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  header: { paddingTop: space.md },
  title: { marginRight: TOUCH_TARGET },
  action: { position: 'absolute', top: space.sm, right: 0 },
});
