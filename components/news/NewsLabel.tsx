import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import type { NewsItem } from '@lib/news/model';
import { space } from '@theme/tokens';
import { newsLook } from './newsLook';

export function NewsLabel({ item }: { item: NewsItem }) {
  const { icon, color } = newsLook(item);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="overline" color={color} style={styles.words}>
        {item.label ?? 'Relief report'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
