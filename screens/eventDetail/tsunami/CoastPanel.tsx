import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { panelLook } from '@components/tsunami/coastLook';
import { Freshness } from '@components/tsunami/Freshness';
import { UnreadableLink } from '@components/tsunami/UnreadableLink';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { forecastWords, groundsWords, unreadableNote } from '@lib/catalog/coastWords';
import type { MyCoast } from '@lib/catalog/myCoasts';
import { levelName, MAY_BE_INCLUDED, whatToDo } from '@lib/model/tsunamiWording';
import { dangerOf, issuerOf } from '@lib/tsunami/coast/status';
import { bulletinId } from '@lib/tsunami/news';
import { useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { colors, radius, space, translucent } from '@theme/tokens';
import { useReadBulletin } from '../useReadBulletin';

export function CoastPanel(coast: MyCoast) {
  const units = useSetting('units');
  const now = useNow();
  const read = useReadBulletin();
  const { event, place, status } = coast;
  const { thread, bulletin, relay } = status;
  const danger = dangerOf(status);
  const { fill, onFill } = panelLook(danger);
  const forecast = forecastWords(coast, units, now);
  const grounds = groundsWords(coast, units, now);
  const unreadable = unreadableNote(status);

  return (
    <LinearGradient
      testID="your-coast"
      colors={[fill, fill === colors.danger ? colors.dangerDeep : fill]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.panel}
    >
      <View accessible style={styles.words}>
        <Text variant="overline" color={onFill}>{`Your coast · ${place.name}`}</Text>
        <Text variant="display" color={onFill} maxFontSizeMultiplier={1.5} style={styles.level}>
          {danger ? levelName(danger.level) : 'May be included'}
        </Text>
        <Text variant="label" color={onFill}>
          {danger ? whatToDo(danger, units) : MAY_BE_INCLUDED}
        </Text>
      </View>
      {forecast && (
        <View accessible style={[styles.forecast, { borderColor: translucent(onFill, 0.3) }]}>
          {forecast.lines.map((line) => (
            <Text key={line} variant="heading" color={onFill}>
              {line}
            </Text>
          ))}
          <Text variant="meta" color={onFill}>
            {forecast.basis}
          </Text>
        </View>
      )}
      <Tappable
        label={`${grounds}. Read it`}
        onPress={() =>
          thread && bulletin && !relay ? read(bulletinId(thread, bulletin)) : openLink(relay?.url ?? event.sourceUrl)
        }
        style={styles.grounds}
      >
        <Text variant="meta" color={onFill} style={styles.grow}>
          {grounds} · <Freshness {...issuerOf(status, event)} place={place} />
        </Text>
        <Icon name="chevron-right" color={onFill} />
      </Tappable>
      {unreadable && <UnreadableLink {...unreadable} color={onFill} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.xs, borderRadius: radius.card },
  words: { gap: 2 },
  level: { fontSize: 26, lineHeight: 32 },
  forecast: { marginTop: space.md, paddingVertical: space.sm, borderTopWidth: 1, borderBottomWidth: 1 },
  grounds: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  grow: { flex: 1 },
});
