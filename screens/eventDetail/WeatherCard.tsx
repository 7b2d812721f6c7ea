import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import type { HazardEvent } from '@lib/model/event';
import { MINUTE } from '@lib/util/time';
import { speedLabel, temperatureLabel } from '@lib/util/units';
import { wiring } from '@platform/wiring';
import { useSetting } from '@stores/settings';
import { colors, space } from '@theme/tokens';

/** The provider's values step every quarter of an hour. */
const FRESH_MS = 15 * MINUTE;

const useWeather = (event: HazardEvent) =>
  useQuery({
    queryKey: ['weather', event.lat, event.lon],
    queryFn: ({ signal }) => wiring.weather.current(event, signal),
    staleTime: FRESH_MS,
  });

const CREDIT = 'Weather data by Open-Meteo.com';
/** Room for the longest word of a condition. With less, the figures go on a line of their own. */
const CONDITION_WIDTH = 105;

export function WeatherCard({ event }: { event: HazardEvent }) {
  const { data: weather, isError } = useWeather(event);
  const units = useSetting('units');
  const { fontScale } = useWindowDimensions();

  if (isError || !weather) {
    return (
      <Card style={styles.row}>
        {isError ? <Icon name="cloud-off" /> : <ActivityIndicator color={colors.muted} aria-hidden />}
        <Text variant="meta" style={styles.words}>
          {isError ? 'Weather unavailable' : 'Checking the weather…'}
        </Text>
      </Card>
    );
  }
  const temperature = temperatureLabel(weather.tempC, units);
  const wind = speedLabel(weather.windKmh, units);
  return (
    <Tappable
      role="link"
      label={`Weather now: ${weather.conditionName}, ${temperature}, wind ${wind}. ${CREDIT}`}
      onPress={() => openLink('https://open-meteo.com/')}
    >
      <Card style={styles.row}>
        <Icon name={weather.icon} size={30} color={colors.body} />
        <View style={[styles.words, { flexBasis: CONDITION_WIDTH * fontScale }]}>
          <Text variant="heading">{weather.conditionName} now</Text>
          <Text variant="caption" style={styles.credit}>
            {CREDIT}
          </Text>
        </View>
        <View style={styles.figures}>
          <Text variant="figure">{temperature}</Text>
          <Text variant="caption">Wind {wind}</Text>
        </View>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.md,
    minHeight: 70,
  },
  words: { flexGrow: 1, flexBasis: 0 },
  credit: { textDecorationLine: 'underline' },
  figures: { marginLeft: 'auto', alignItems: 'flex-end' },
});
