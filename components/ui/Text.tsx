import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { space } from '@theme/tokens';
import { LARGEST_TEXT_SCALE, textStyles } from '@theme/typography';

const variants = StyleSheet.create(textStyles);

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export const Text = memo(function Text({ variant = 'body', color, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...rest}
      style={[variants[variant], color ? { color } : null, style]}
    />
  );
});

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="overline" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.xs },
});
