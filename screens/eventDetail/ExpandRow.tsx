import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Tappable } from '@components/ui/Tappable';
import { useTightFit } from '@hooks/useTightFit';
import type { IconName } from '@theme/glyphs';
import { space } from '@theme/tokens';

interface Props {
  /** What a screen reader says. */
  label: string;
  icon?: IconName;
  open: boolean;
  onChange: (open: boolean) => void;
  children: ReactNode;
}

/** A row that shows or hides what its card holds below it. */
export function ExpandRow({ label, icon, open, onChange, children }: Props) {
  const { cramped } = useTightFit();
  return (
    <Tappable label={label} aria-expanded={open} onPress={() => onChange(!open)} style={styles.row}>
      {icon && !cramped && <Icon name={icon} size={22} />}
      <View style={styles.words}>{children}</View>
      <Icon name={open ? 'expand-less' : 'expand-more'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
