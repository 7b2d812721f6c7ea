import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  label?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({ title, label = title, onPress, style }: Props) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={[styles.target, style]}>
      <Text variant="control" color={colors.accentText}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
