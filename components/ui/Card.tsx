import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@theme/tokens';
import { Text } from './Text';

export function Card({ title, style, children, ...rest }: ViewProps & { title?: string }) {
  return (
    <View {...rest} style={[styles.card, style]}>
      {title ? (
        <Text variant="overline" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

/** The style of a list card with a coloured left edge. */
export const edgedCard = (edge: string) => [styles.edged, { borderLeftColor: edge }];

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  edged: {
    gap: 3,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
