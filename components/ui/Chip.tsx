import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { colors, radius, space } from '@theme/tokens';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends Omit<TappableProps, 'children' | 'label'> {
  text: string;
  label?: string;
  icon?: IconName;
  /** Given, the chip is a toggle. */
  selected?: boolean;
  /** For use over imagery. */
  glass?: boolean;
}

export function Chip({ text, label = text, icon, selected, glass, ...rest }: Props) {
  const toggle = selected !== undefined && ({ role: 'checkbox', 'aria-checked': selected } as const);
  return (
    <Tappable label={label} {...toggle} {...rest} style={styles.target}>
      <View style={[styles.pill, glass && styles.glass, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors.text} />}
        <Text variant="control" numberOfLines={1}>
          {text}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  glass: { backgroundColor: colors.glass, borderColor: colors.glassBorder },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
