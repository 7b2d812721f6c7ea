import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@components/ui/Card';
import { InfoRow, RowGroup } from '@components/ui/Rows';
import { Text } from '@components/ui/Text';
import type { DetailsState } from '@hooks/useEventDetails';
import { useTightFit } from '@hooks/useTightFit';
import { awaitsPeople } from '@lib/catalog/detailWords';
import { exposureRows, impactSummary, pagerWords, peopleCount, peopleGrounds } from '@lib/catalog/impactWords';
import type { PagerLevel } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import { intensityColor } from '@theme/impact';
import { bandLook } from '@theme/severity';
import { radius, space } from '@theme/tokens';
import { DownloadRow } from './DownloadRow';

interface Props {
  event: HazardEvent;
  download: DetailsState;
}

/** Room for "VII Very strong" and for "990,000". */
const [NAME_WIDTH, FIGURE_WIDTH] = [100, 58];

function ExposureBars({ exposure }: { exposure: readonly number[] }) {
  const { fontScale } = useWindowDimensions();
  const { cramped } = useTightFit();
  const rows = exposureRows(exposure);
  const most = Math.max(...rows.map(({ count }) => count));
  return rows.map(({ intensity, count, name, figure, spoken }) => {
    const bar = (
      <View style={cramped ? styles.ownLine : styles.grow}>
        <View style={[styles.bar, { width: `${(100 * count) / most}%`, backgroundColor: intensityColor(intensity) }]} />
      </View>
    );
    return (
      <View key={intensity} accessible role="img" aria-label={spoken} style={styles.barRow}>
        <Text variant="control" style={cramped ? styles.grow : { minWidth: NAME_WIDTH * fontScale }}>
          {name}
        </Text>
        {!cramped && bar}
        <Text variant="smallFigure" style={[styles.figure, !cramped && { minWidth: FIGURE_WIDTH * fontScale }]}>
          {figure}
        </Text>
        {cramped && bar}
      </View>
    );
  });
}

function PagerRow({ level }: { level: PagerLevel }) {
  const { severity, ...words } = pagerWords(level);
  return severity ? (
    <InfoRow {...words} icon="domain" iconColor={bandLook[severity].text} />
  ) : (
    <InfoRow {...words} icon="hourglass-top" />
  );
}

/** Who a quake shook, how many have said so, and the losses to expect. */
export function QuakeImpactCard({ event, download }: Props) {
  const summary = impactSummary(event);
  const exposure = event.details?.exposure;
  const pager = event.impact?.pager;
  if (!summary && !pager) return null;
  return (
    <RowGroup>
      {summary && (
        <View style={styles.summary}>
          <View style={styles.words}>
            <Text variant="heading" role="heading">
              {summary.headline}
            </Text>
            <Text variant="meta">{summary.grounds}</Text>
          </View>
          {exposure && <ExposureBars exposure={exposure} />}
        </View>
      )}
      {pager && !exposure && download.status !== 'ready' && <DownloadRow what="count of people" download={download} />}
      {pager && <PagerRow level={pager} />}
    </RowGroup>
  );
}

export function PeopleCard({ event, download }: Props) {
  const people = event.details?.people;
  if (!people && !(awaitsPeople(event) && download.status !== 'ready')) return null;
  return (
    <Card title="People affected" style={!people && styles.waiting}>
      {people?.map(({ count, label }) => (
        <View key={label} accessible>
          <Text variant="figure">{peopleCount(count)}</Text>
          <Text variant="meta">{label}</Text>
        </View>
      ))}
      {people ? (
        <Text variant="caption">{peopleGrounds(event)}</Text>
      ) : (
        <DownloadRow what="count of people" download={download} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, paddingVertical: 14 },
  words: { gap: 2, marginBottom: 2 },
  barRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flex: 1 },
  ownLine: { width: '100%', marginVertical: space.xs },
  bar: { height: 9, minWidth: 4, borderRadius: radius.pill },
  figure: { textAlign: 'right' },
  waiting: { gap: 0, paddingBottom: space.xs },
});
