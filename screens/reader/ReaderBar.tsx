import { StyleSheet, View } from 'react-native';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { openLink } from '@components/ui/openLink';
import { useTightFit } from '@hooks/useTightFit';
import type { FoundNews } from '@lib/catalog/news';
import type { NewsItem } from '@lib/model/news';
import type { IconName } from '@theme/glyphs';
import { colors, space } from '@theme/tokens';

/** Leads to the original and, within a thread, to the bulletins on either side. */
export function ReaderBar({ item, earlier: [previous], next, onOpen }: FoundNews & { onOpen: (id: string) => void }) {
  const { narrow } = useTightFit();
  const inThread = (previous ?? next) !== undefined;
  const step = (label: string, icon: IconName, to: NewsItem | undefined) =>
    inThread && (
      <IconButton
        look="outlined"
        icon={icon}
        label={label}
        color={to ? colors.text : colors.faint}
        disabled={!to}
        onPress={() => to && onOpen(to.id)}
      />
    );
  return (
    <View style={styles.bar}>
      {step('Previous bulletin', 'chevron-left', previous)}
      <Button
        title={narrow && inThread ? 'Original' : 'Open the original'}
        icon="open-in-new"
        onPress={() => openLink(item.url)}
        style={styles.link}
      />
      {step('Next bulletin', 'chevron-right', next)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: { flex: 1 },
});
