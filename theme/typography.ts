import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { TextStyle } from 'react-native';
import { colors } from './tokens';

// Imported by weight, as each package's root would bundle every weight.

export const fontFiles = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, JetBrainsMono_700Bold };

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figures: 'JetBrainsMono_700Bold',
} as const;

export const LARGEST_TEXT_SCALE = 2;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6, color: colors.text },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4, color: colors.text },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2, color: colors.text },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.body },
  control: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.text },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.muted },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, color: colors.text },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    color: colors.muted,
  },
  figure: { fontFamily: fonts.figures, fontSize: 18, lineHeight: 24, color: colors.text },
  smallFigure: { fontFamily: fonts.figures, fontSize: 13, lineHeight: 16, color: colors.text },
} satisfies Record<string, TextStyle>;
