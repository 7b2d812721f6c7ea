import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { LinkRow, RowGroup } from '@components/ui/Rows';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { TimelineRow } from '@components/ui/TimelineRow';
import { aftershocksOf, mainShockOf } from '@lib/events/aftershocks';
import { delayLabel, summariseAftershocks, type AftershockChart } from '@lib/events/aftershockSummary';
import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { dotted } from '@lib/util/text';
import { distanceLabel } from '@lib/util/units';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { bandLook } from '@theme/severity';
import { colors, radius, space } from '@theme/tokens';
import { ExpandRow } from './ExpandRow';

const PLOT_HEIGHT = 56;
const DOT = 7;

function Chart({ chart: { marks, top, bottom, end }, label }: { chart: AftershockChart; label: string }) {
  const height = PLOT_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={[styles.magnitudes, { height: height + 2 * DOT }]}>
        <Text variant="caption">{top}</Text>
        <Text variant="caption">{bottom}</Text>
      </View>
      <View style={styles.overTime}>
        <View style={[styles.plot, { height }]}>
          {marks.map(({ quake, x, y }) => (
            <View key={quake.id} style={[styles.mark, { left: `${100 * x}%`, height: y * height + DOT / 2 }]}>
              <View style={[styles.dot, { backgroundColor: bandLook[quake.severity].fill }]} />
              <View style={styles.stem} />
            </View>
          ))}
        </View>
        <View style={styles.times}>
          <Text variant="caption" style={styles.start}>
            Main shock
          </Text>
          <Text variant="caption" style={styles.end}>
            {end}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** The main shock that a quake follows, and the aftershocks that follow it. */
export function AftershockCards({ event }: { event: HazardEvent }) {
  const [open, setOpen] = useState(false);
  const units = useSetting('units');
  const quakes = useHazards(({ catalog }) => catalog.groups.earthquake?.ranked);
  const main = useMemo(() => quakes && mainShockOf(event, quakes), [event, quakes]);
  const after = useMemo(() => quakes && summariseAftershocks(event, aftershocksOf(event, quakes)), [event, quakes]);
  const apart = (first: HazardEvent, second: HazardEvent) =>
    dotted(delayLabel(first, second), `${distanceLabel(distanceKm(first, second), units)} apart`);
  return (
    <>
      {main && (
        <RowGroup>
          <LinkRow
            icon="sensors"
            title={`Aftershock of ${main.title}`}
            detail={apart(main, event)}
            onPress={() => openEvent(main)}
          />
        </RowGroup>
      )}
      {after && (
        <Card testID="aftershocks" style={styles.card}>
          <ExpandRow label={after.headline} open={open} onChange={setOpen}>
            <Text variant="heading">{after.headline}</Text>
          </ExpandRow>
          <Chart chart={after.chart} label={after.chartLabel} />
          {after.chart.isThinned && <Text variant="caption">Of those close in time, the largest is drawn.</Text>}
          {open && (
            <View style={styles.list}>
              <Text variant="overline" role="heading">
                Largest first
              </Text>
              <ShowMore items={after.largestFirst}>
                {(quake, isLast) => (
                  <TimelineRow
                    key={quake.id}
                    color={bandLook[quake.severity].fill}
                    title={quake.title}
                    detail={apart(event, quake)}
                    isLast={isLast}
                    onPress={() => openEvent(quake)}
                  />
                )}
              </ShowMore>
            </View>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: 2 },
  chart: { flexDirection: 'row', gap: space.md, paddingTop: DOT },
  magnitudes: { justifyContent: 'space-between', marginTop: -DOT },
  overTime: { flex: 1, gap: space.xs },
  plot: { marginHorizontal: DOT / 2, borderBottomWidth: 1, borderColor: colors.raised },
  mark: { position: 'absolute', bottom: 0, width: DOT, marginLeft: -DOT / 2, alignItems: 'center' },
  dot: { width: DOT, height: DOT, borderRadius: radius.pill },
  stem: { flex: 1, width: 1, backgroundColor: colors.raised },
  times: { flexDirection: 'row', gap: space.sm },
  start: { flex: 1 },
  end: { flex: 1, textAlign: 'right' },
  list: { gap: space.xs, marginTop: space.md },
});
