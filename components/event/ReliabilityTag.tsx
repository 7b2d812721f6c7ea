import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Text } from '@components/ui/Text';
import { RELIABILITY_LABELS, type Reliability } from '@lib/model/sources';
import { reliabilityGlyphs } from '@theme/glyphs';
import { colors, radius, space } from '@theme/tokens';

export function ReliabilityTag({ reliability }: { reliability: Reliability }) {
  return (
    <View style={styles.tag}>
      <Icon name={reliabilityGlyphs[reliability]} size={14} color={colors.body} />
      <Text variant="badge" color={colors.body}>
        {RELIABILITY_LABELS[reliability]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
});
