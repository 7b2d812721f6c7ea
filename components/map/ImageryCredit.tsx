import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@components/ui/Text';
import { dotted } from '@lib/util/text';
import { colors, radius, space } from '@theme/tokens';

/** Stands where a phone's map has its maker's logo. */
export const ImageryCredit = memo(function ImageryCredit({ note }: { note?: string }) {
  return (
    <Text variant="caption" color={colors.body} allowFontScaling={false} style={styles.credit}>
      {dotted(note, 'NASA Blue Marble')}
    </Text>
  );
});

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: space.lg,
    bottom: 7,
    paddingHorizontal: 6,
    borderRadius: radius.small,
    backgroundColor: colors.scrim,
    fontSize: 10,
    pointerEvents: 'none',
  },
});
