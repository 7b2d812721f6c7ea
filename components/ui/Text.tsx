import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { LARGEST_TEXT_SCALE, textStyles } from '@theme/typography';

const variants = StyleSheet.create(textStyles);

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: string;
}

export function Text({ variant = 'body', color, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...rest}
      style={[variants[variant], color ? { color } : null, style]}
    />
  );
}
