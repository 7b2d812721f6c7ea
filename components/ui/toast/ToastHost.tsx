import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useTightFit } from '@hooks/useTightFit';
import { colors, radius, space } from '@theme/tokens';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { clearToasts, type ToastContent } from './showToast';

const ABOVE_BOTTOM_BARS = 88;

function ToastCard({ props, hide, isVisible }: ToastConfigParams<ToastContent>) {
  const { icon, title, detail, color = colors.accentText, action } = props;
  const { cramped } = useTightFit();
  const actionTitle = action && (
    <Text variant="label" color={colors.accentText}>
      {action.title}
    </Text>
  );
  return (
    <Tappable
      testID="toast"
      label={[title, detail, action?.title].filter(Boolean).join('. ')}
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={() => {
        hide();
        action?.run();
      }}
      style={[styles.card, { borderLeftColor: color }]}
    >
      {!cramped && <Icon name={icon} size={22} color={color} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {cramped && actionTitle}
      </View>
      {!cramped && actionTitle}
    </Tappable>
  );
}

const config = { card: (params: ToastConfigParams<ToastContent>) => <ToastCard {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => clearToasts, []);
  return <Toast config={config} topOffset={insets.top + space.sm} bottomOffset={insets.bottom + ABOVE_BOTTOM_BARS} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 520,
    padding: space.md,
    borderRadius: radius.row,
    borderLeftWidth: 4,
    backgroundColor: colors.border,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  words: { flex: 1 },
});
