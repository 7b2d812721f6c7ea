import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '@theme/tokens';

/** The look of a switch. The row around it takes the tap and speaks for it. */
export function Toggle({ on, disabled }: { on: boolean; disabled: boolean }) {
  return (
    <View aria-hidden style={styles.untouchable}>
      <Switch
        value={on}
        disabled={disabled}
        thumbColor={colors.white}
        trackColor={{ true: colors.accent, false: colors.raised }}
        ios_backgroundColor={colors.raised}
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
