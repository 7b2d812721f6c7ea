import { DarkTheme, type Theme } from '@react-navigation/native';
import { createTheme } from '@rneui/themed';
import { colors, radius, space, TOUCH_TARGET } from './tokens';
import { textStyles } from './typography';

export const elementsTheme = createTheme({
  mode: 'dark',
  darkColors: { primary: colors.accent, background: colors.page, divider: colors.border },
  components: {
    Button: {
      radius: radius.row,
      buttonStyle: { minHeight: TOUCH_TARGET + space.xs, paddingHorizontal: space.lg, gap: space.sm },
      titleProps: { maxFontSizeMultiplier: 1.5 },
      titleStyle: { ...textStyles.heading, fontSize: 15, flexShrink: 1 },
    },
    Divider: { width: 1, color: colors.border },
    Skeleton: { style: { backgroundColor: colors.border }, skeletonStyle: { backgroundColor: colors.raised } },
  },
});

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.page,
    card: colors.page,
    border: colors.border,
    text: colors.text,
  },
};
