import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '@theme/tokens';
import { Appear } from './Appear';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** A button beside the title. */
  action?: ReactNode;
  /** Edge to edge, so that lists and chip rows can scroll under the margin. */
  children: ReactNode;
}

export function TabPage({ title, subtitle, action, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Appear style={[styles.page, { paddingTop: insets.top + space.md }]}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text variant="meta">{subtitle}</Text> : subtitle}
        </View>
        {action}
      </View>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: space.lg, paddingBottom: space.xs },
  words: { flex: 1 },
});
