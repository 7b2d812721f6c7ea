import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { statusColors } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  onPress?: () => void;
}

/** A line that needs attention, and leads to its remedy if there is one. */
export function Notice({ icon, text, onPress }: Props) {
  const content = (
    <>
      <Icon name={icon} size={18} color={statusColors.caution} />
      <Text variant="control" style={styles.text}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable label={text} onPress={() => onPress()} style={styles.notice}>
      {content}
      <Icon name="chevron-right" />
    </Tappable>
  ) : (
    <View accessible role="status" style={styles.notice}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
