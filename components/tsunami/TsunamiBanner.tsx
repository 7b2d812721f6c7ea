import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui/Icon';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { useTightFit } from '@hooks/useTightFit';
import type { MyCoast } from '@lib/catalog/myCoasts';
import { briefAction, coastHeadline } from '@lib/model/tsunamiWording';
import { dangerOf, issuerOf } from '@lib/tsunami/coast/status';
import { counted, nameList } from '@lib/util/text';
import { openEvent } from '@stores/openEvent';
import { radius, space } from '@theme/tokens';
import { panelLook } from './coastLook';
import { Freshness } from './Freshness';

/** Speaks for the most pressing of the user's coasts, and counts the others. */
export function TsunamiBanner({ coasts }: { coasts: readonly MyCoast[] }) {
  const { event, status } = coasts[0]!;
  const { narrow } = useTightFit();
  const danger = dangerOf(status);
  const { fill, onFill } = panelLook(danger);
  const namesOf = (some: readonly MyCoast[]) => [...new Set(some.map(({ place }) => place.name))];
  const named = namesOf(coasts.filter((coast) => coast.status.level === status.level));
  const others = namesOf(coasts).length - named.length;
  const title = coastHeadline(danger, nameList(named));
  const advice = danger ? briefAction(danger.level) : 'Read the bulletin';
  const more = others > 0 ? ` · ${counted(others, 'other place')} alerted` : '';
  return (
    <Tappable
      testID="tsunami-banner"
      label={`${title}. ${advice}${more}`}
      aria-live="assertive"
      onPress={() => openEvent(event)}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      {!narrow && <Icon name="tsunami" size={28} color={onFill} />}
      <View style={styles.words}>
        <Text variant="heading" color={onFill} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="meta" color={onFill} maxFontSizeMultiplier={1.4}>
          {advice} · <Freshness {...issuerOf(status, event)} />
          {more}
        </Text>
      </View>
      {!narrow && <Icon name="chevron-right" color={onFill} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.row },
  words: { flex: 1 },
});
