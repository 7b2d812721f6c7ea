import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column } from '@theme/tokens';
import { Appear } from './Appear';

export function TabPage({ children }: { children: ReactNode }) {
  return <Appear style={[styles.page, { paddingTop: useSafeAreaInsets().top }]}>{children}</Appear>;
}

const styles = StyleSheet.create({ page: { ...column, flex: 1 } });
