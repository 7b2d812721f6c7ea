import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import type { NewsItem } from '@lib/model/news';
import { hazardGlyphs, type IconName } from '@theme/glyphs';
import { bandLook } from '@theme/severity';
import { colors, space } from '@theme/tokens';

export function newsLook({ severity, labelBand: band = severity, hazard, kind }: NewsItem): {
  edge: string;
  color: string;
  icon: IconName;
} {
  if (!band) return { edge: colors.faint, color: colors.muted, icon: kind === 'report' ? 'article' : 'info' };
  return { edge: bandLook[band].fill, color: bandLook[band].text, icon: hazardGlyphs[hazard ?? 'other'] };
}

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
