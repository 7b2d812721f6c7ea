import { Skeleton } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, ROW_GAP, space } from '@theme/tokens';

const ROWS = [1, 0.8, 0.6, 0.4, 0.2];

export function SkeletonRows({ label, pictures = true }: { label: string; pictures?: boolean }) {
  const animation = useReducedMotion() ? 'none' : 'pulse';
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {ROWS.map((opacity) => (
        <View key={opacity} aria-hidden style={[styles.row, { opacity }]}>
          {pictures && <Skeleton animation={animation} width={72} height={72} style={styles.picture} />}
          <View style={styles.lines}>
            <Skeleton animation={animation} width="80%" height={14} />
            <Skeleton animation={animation} width="55%" height={10} />
            <Skeleton animation={animation} width="35%" height={16} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  picture: { borderRadius: radius.small },
  lines: { flex: 1, gap: space.sm },
});
