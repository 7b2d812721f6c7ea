import { StyleSheet } from 'react-native';
import { space } from '@theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="overline" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: space.xs } });
