import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import { bannerWords, unreadableNote } from '@lib/catalog/coastWords';
import type { MyCoast } from '@lib/catalog/myCoasts';
import { dangerOf, issuerOf } from '@lib/tsunami/coast/status';
import { useNow } from '@stores/clock';
import { openEvent } from '@stores/openEvent';
import { radius, space } from '@theme/tokens';
import { panelLook } from './coastLook';
import { Freshness } from './Freshness';
import { UnreadableLink } from './UnreadableLink';

export function TsunamiBanner({ coasts }: { coasts: readonly MyCoast[] }) {
  const { event, place, status } = coasts[0]!;
  const { narrow } = useTightFit();
  const { fill, onFill } = panelLook(dangerOf(status));
  const { title, advice, more } = bannerWords(coasts, useNow());
  const unreadable = coasts.map((coast) => unreadableNote(coast.status)).find(Boolean);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Tappable
        testID="tsunami-banner"
        label={`${title}. ${advice}. ${more}`.trim()}
        onPress={() => openEvent(event)}
        style={styles.row}
      >
        {!narrow && <Icon name="tsunami" size={28} color={onFill} />}
        <View style={styles.words}>
          {/* Only the level interrupts a screen reader: the countdown would do so every minute. */}
          <View aria-live="assertive">
            <Text variant="heading" color={onFill} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </View>
          <Text variant="meta" color={onFill} maxFontSizeMultiplier={1.4}>
            {advice} · <Freshness {...issuerOf(status, event)} place={place} />
          </Text>
          {more ? (
            <Text variant="control" color={onFill} maxFontSizeMultiplier={1.4}>
              {more}
            </Text>
          ) : null}
        </View>
        {!narrow && <Icon name="chevron-right" color={onFill} />}
      </Tappable>
      {unreadable && <UnreadableLink {...unreadable} color={onFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});
