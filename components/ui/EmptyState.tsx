import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/glyphs';
import { colors, radius, space } from '@theme/tokens';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  advice?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props) {
  return (
    <Appear style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" role="heading" style={styles.words}>
        {title}
      </Text>
      {advice ? (
        <Text variant="meta" style={styles.words}>
          {advice}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Appear>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: 40, paddingHorizontal: space.lg },
  disc: {
    padding: 20,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.md, minWidth: 180, maxWidth: '100%' },
});
