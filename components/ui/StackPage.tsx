import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, ROW_GAP, space } from '@theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  children: ReactNode;
  /** A button beside the title. */
  action?: ReactNode;
  /** Stays in place below the scrolling content. */
  footer?: ReactNode;
  /** False for content that brings its own list. */
  scrolls?: boolean;
}

/** A page pushed over the tabs. */
export function StackPage({ title, children, action, footer, scrolls = true }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top + space.xs }]}>
      <View style={styles.header}>
        <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { ...column, flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  title: { flex: 1 },
  content: { gap: ROW_GAP, paddingHorizontal: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
