import { StyleSheet, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { timeZoneAt } from '@lib/geo/timeZone';
import type { ObservedWave, TsunamiMessages } from '@lib/model/bulletin';
import { arrivalWords } from '@lib/model/tsunamiWording';
import { arrivalsOf, wavesOf } from '@lib/tsunami/overview';
import { capitalised, commaJoined, dotted } from '@lib/util/text';
import { zonedMoment } from '@lib/util/time';
import { heightLabel } from '@lib/util/units';
import { currentTime, useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { space } from '@theme/tokens';

function FigureRow({ name, detail, figure }: { name: string; detail?: string; figure: string }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <Text variant="smallFigure" style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

export function ArrivalsCard({ messages }: { messages: TsunamiMessages }) {
  const now = useNow();
  const units = useSetting('units');
  const arrivals = arrivalsOf(messages, now);
  if (arrivals.length === 0) return null;
  return (
    <Card title="Expected arrivals">
      <Text variant="caption">
        Each in its own local time. The first wave may come early, and is often not the largest.
      </Text>
      <ShowMore items={arrivals}>
        {({ name, region, lat, lon, arrivalMs, forecastM }) => (
          <FigureRow
            key={`${name} ${lat} ${lon} ${arrivalMs}`}
            name={commaJoined(name, region)}
            detail={dotted(
              capitalised(arrivalWords(arrivalMs, now)),
              forecastM !== undefined && `about ${heightLabel(forecastM, units)}`,
            )}
            figure={zonedMoment(arrivalMs, now, timeZoneAt({ lat, lon }))}
          />
        )}
      </ShowMore>
    </Card>
  );
}

function Readings({ title, note, waves }: { title: string; note: string; waves: readonly ObservedWave[] }) {
  const units = useSetting('units');
  if (waves.length === 0) return null;
  return (
    <Card title={title}>
      <Text variant="caption">{note}</Text>
      <ShowMore items={waves}>
        {({ name, timeMs, heightM }) => (
          <FigureRow
            key={name}
            name={name}
            detail={timeMs === undefined ? undefined : zonedMoment(timeMs, currentTime())}
            figure={heightLabel(heightM, units)}
          />
        )}
      </ShowMore>
    </Card>
  );
}

export function WavesCard({ messages }: { messages: TsunamiMessages }) {
  const waves = wavesOf(messages);
  return (
    <>
      <Readings
        title="Observed at the coast"
        note="Height above the tide. Waves on nearby shores can be larger."
        waves={waves.filter(({ deepSea }) => !deepSea)}
      />
      <Readings
        title="Deep-sea buoys"
        note="A tsunami is low in the open ocean and grows as it nears land."
        waves={waves.filter(({ deepSea }) => deepSea)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 5 },
  words: { flex: 1 },
  figure: { maxWidth: '45%', textAlign: 'right' },
});
