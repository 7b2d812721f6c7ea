import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@theme/tokens';

/** A list card with a coloured left edge. */
export function EdgedCard({ edge, style, ...rest }: ViewProps & { edge: string }) {
  return <View {...rest} style={[styles.card, { borderLeftColor: edge }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
