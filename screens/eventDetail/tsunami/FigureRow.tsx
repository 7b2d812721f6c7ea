import { StyleSheet, View } from 'react-native';
import { Text } from '@components/ui/Text';
import { space } from '@theme/tokens';

export function FigureRow({ name, detail, figure }: { name: string; detail?: string; figure: string }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Text variant="smallFigure" style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 5 },
  words: { flex: 1 },
  figure: { maxWidth: '45%', textAlign: 'right' },
});
