import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { panelLook } from '@components/tsunami/coastLook';
import { Freshness } from '@components/tsunami/Freshness';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import type { MyCoast } from '@lib/catalog/myCoasts';
import { SOURCES } from '@lib/model/sources';
import { rankOf } from '@lib/model/tsunamiLevels';
import { arrivalWords, dangerLabel, levelName, MAY_BE_INCLUDED, whatToDo } from '@lib/model/tsunamiWording';
import { dangerOf, issuerOf, type CoastStatus } from '@lib/tsunami/coast/status';
import { bulletinId } from '@lib/tsunami/news';
import { dotted } from '@lib/util/text';
import { moment } from '@lib/util/time';
import { distanceLabel, heightLabel, type Units } from '@lib/util/units';
import { currentTime, useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { colors, radius, space, translucent } from '@theme/tokens';
import { useReadBulletin } from '../useReadBulletin';

const SAME_PLACE_KM = 10;

function Forecast({
  site,
  units,
  color,
}: {
  site: NonNullable<CoastStatus['nearestSite']>;
  units: Units;
  color: string;
}) {
  const now = useNow();
  const { name, km, arrivalMs, forecastM } = site;
  return (
    <View accessible style={[styles.forecast, { borderColor: translucent(color, 0.3) }]}>
      <Text variant="meta" color={color}>
        {km === undefined
          ? `Earliest for ${name}`
          : km > SAME_PLACE_KM
            ? `Nearest forecast: ${name}, ${distanceLabel(km, units)} away`
            : `Forecast for ${name}`}
      </Text>
      {arrivalMs !== undefined && (
        <Text
          variant="heading"
          color={color}
        >{`First wave ${moment(arrivalMs, now)} · ${arrivalWords(arrivalMs, now)}`}</Text>
      )}
      {forecastM !== undefined && (
        <Text variant="heading" color={color}>{`About ${heightLabel(forecastM, units)} above the tide`}</Text>
      )}
    </View>
  );
}

export function CoastPanel({ event, place, status }: MyCoast) {
  const units = useSetting('units');
  const read = useReadBulletin();
  const { thread, bulletin, relay, change, nearestSite } = status;
  const danger = dangerOf(status);
  const { fill, onFill } = panelLook(danger);
  const issuer = issuerOf(status, event);
  const changed =
    change &&
    `${rankOf(danger) > rankOf(change.from) ? 'Raised' : 'Lowered'} from ${dangerLabel(change.from, units)} at ${moment(change.bulletin.issuedMs, currentTime())}`;
  const grounds = dotted(
    changed,
    relay || !bulletin
      ? `${SOURCES[issuer.source].shortName} alert`
      : `${SOURCES[issuer.source].shortName} bulletin ${bulletin.number}`,
  );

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
      {nearestSite && <Forecast site={nearestSite} units={units} color={onFill} />}
      <Tappable
        label={`${grounds}. Read it`}
        onPress={() =>
          thread && bulletin && !relay ? read(bulletinId(thread, bulletin)) : openLink(relay?.url ?? event.sourceUrl)
        }
        style={styles.grounds}
      >
        <Text variant="meta" color={onFill} style={styles.grow}>
          {grounds} · <Freshness {...issuer} />
        </Text>
        <Icon name="chevron-right" color={onFill} />
      </Tappable>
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
