import { Button as ElementsButton } from '@rneui/themed';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { colors } from '@theme/tokens';
import { Icon } from './Icon';

const FILLS = { primary: colors.accent, quiet: colors.border, danger: colors.danger };

interface Props {
  title: string;
  onPress: () => void;
  kind?: keyof typeof FILLS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ title, onPress, kind = 'primary', icon, style }: Props) {
  return (
    <ElementsButton
      title={title}
      accessibilityLabel={title}
      color={FILLS[kind]}
      icon={icon && <Icon name={icon} size={18} color={colors.text} />}
      iconPosition="right"
      containerStyle={style}
      onPress={() => onPress()}
    />
  );
}
