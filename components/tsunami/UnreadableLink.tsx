import { StyleSheet } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { space, translucent } from '@theme/tokens';

/** The foot of a banner or panel whose level may be out of date: leads to the bulletin that could not be read. */
export function UnreadableLink({ text, url, color }: { text: string; url: string; color: string }) {
  return (
    <Tappable
      role="link"
      label={text}
      onPress={() => openLink(url)}
      style={[styles.row, { borderColor: translucent(color, 0.3) }]}
    >
      <Text variant="control" color={color} maxFontSizeMultiplier={1.4} style={styles.words}>
        {text}
      </Text>
      <Icon name="open-in-new" size={18} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm, borderTopWidth: 1 },
  words: { flex: 1 },
});
