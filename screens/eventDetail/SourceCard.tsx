import { Divider } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { ReliabilityTag } from '@components/event/ReliabilityTag';
import { Card } from '@components/ui/Card';
import { Icon } from '@components/ui/Icon';
import { openLink } from '@components/ui/openLink';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { STATE_LABELS } from '@lib/events/describe';
import type { Attribution, HazardEvent } from '@lib/model/event';
import { RELIABILITY_LABELS, SOURCES } from '@lib/model/sources';
import { leadingPageOf } from '@lib/tsunami/event';
import { space } from '@theme/tokens';

/** A source that has dropped its report no longer vouches for it. */
function SourceLink({ report, name }: { report: Attribution & Pick<HazardEvent, 'unreported'>; name: string }) {
  const { reliability } = SOURCES[report.source];
  return (
    <Tappable
      role="link"
      label={`${name}, ${report.unreported ? STATE_LABELS.unreported : `${RELIABILITY_LABELS[reliability]} source`}`}
      onPress={() => openLink(report.sourceUrl)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        {report.unreported ? (
          <Text variant="meta">{STATE_LABELS.unreported}</Text>
        ) : (
          <ReliabilityTag reliability={reliability} />
        )}
      </View>
      <Icon name="open-in-new" size={16} />
    </Tappable>
  );
}

export function SourceCard({ event }: { event: HazardEvent }) {
  const { source, sourceId, unreported } = event;
  return (
    <Card style={styles.card}>
      <SourceLink
        report={{ source, sourceId, unreported, sourceUrl: leadingPageOf(event) }}
        name={SOURCES[event.source].name}
      />
      {event.alsoReportedBy.length > 0 && (
        <>
          <Divider />
          <Text variant="overline" style={styles.also}>
            Also reported by
          </Text>
          {event.alsoReportedBy.map((report) => (
            <SourceLink key={report.source} report={report} name={SOURCES[report.source].shortName} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 10 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  name: { flexShrink: 1 },
  also: { marginTop: space.md, marginBottom: -space.xs },
});
