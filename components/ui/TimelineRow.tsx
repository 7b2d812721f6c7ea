import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  color: string;
  title: string;
  detail: string;
  isLast: boolean;
  onPress: () => void;
}

export function TimelineRow({ color, title, detail, isLast, onPress }: Props) {
  return (
    <Tappable label={`${title}, ${detail}`} onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rail: { alignSelf: 'stretch', alignItems: 'center', top: 11 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.raised },
  words: { flex: 1, paddingVertical: 6 },
});
