import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { colors, radius } from '@theme/tokens';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  look?: keyof typeof looks;
  color?: string;
  busy?: boolean;
}

export function IconButton({ icon, look = 'bare', color = colors.text, busy = false, style, ...rest }: Props) {
  return (
    <Tappable aria-busy={busy} {...rest} style={[styles.centred, looks[look], style]}>
      {busy ? <ActivityIndicator color={color} aria-hidden /> : <Icon name={icon} size={22} color={color} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });

const looks = StyleSheet.create({
  bare: {},
  glass: { borderRadius: radius.pill, backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  outlined: { width: 48, height: 48, borderRadius: radius.row, borderWidth: 1, borderColor: colors.raised },
  accent: { width: 52, height: 52, borderRadius: radius.pill, backgroundColor: colors.accent },
});
