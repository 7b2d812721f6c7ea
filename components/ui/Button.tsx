import { Button as ElementsButton } from '@rneui/themed';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { colors } from '@theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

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

interface TextButtonProps {
  title: string;
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ title, label = title, onPress, style }: TextButtonProps) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={[styles.target, style]}>
      <Text variant="control" color={colors.accentText}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
