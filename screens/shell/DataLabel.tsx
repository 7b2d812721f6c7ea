import { StyleSheet } from 'react-native';
import { Text } from '@components/ui/Text';
import { wiring } from '@platform/wiring';
import { colors } from '@theme/tokens';

/** Marks a build whose events are not from the live providers. */
export function DataLabel() {
  if (!wiring.dataLabel) return null;
  return (
    <Text variant="badge" color={colors.accentText} maxFontSizeMultiplier={1.3} style={styles.label}>
      {wiring.dataLabel}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingVertical: 2, textAlign: 'center', backgroundColor: colors.card } });
