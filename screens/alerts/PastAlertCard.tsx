import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { edgedCard } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { TimelineRow } from '@components/ui/TimelineRow';
import type { PastAlert } from '@lib/alerts/history';
import { wordAlert } from '@lib/alerts/words';
import { findEvent } from '@lib/catalog/catalog';
import { bandAndScore, subtitleOf } from '@lib/events/describe';
import { counted, dotted } from '@lib/util/text';
import { dayAndTime } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { bandLook } from '@theme/severity';
import { colors, space } from '@theme/tokens';

/** The events behind a summary: as the feeds have them now, or else as they were. Format 1 kept only their ids. */
function FoldedEvents({ alert: { notices, worded } }: { alert: PastAlert }) {
  const catalog = useHazards((hazards) => hazards.catalog);
  const events = useMemo(() => {
    const found = worded
      ? worded.eventIds.flatMap((id) => findEvent(catalog, { ids: [id] }) ?? [])
      : notices.map(({ event }) => findEvent(catalog, event) ?? event);
    return [...new Set(found)];
  }, [notices, worded, catalog]);
  return (
    <ShowMore items={events}>
      {(event, isLast) => (
        <TimelineRow
          key={event.id}
          color={bandLook[event.severity].fill}
          title={event.title}
          detail={dotted(bandAndScore(event), subtitleOf(event))}
          isLast={isLast}
          onPress={() => openEvent(event)}
        />
      )}
    </ShowMore>
  );
}

export function PastAlertCard({ alert }: { alert: PastAlert }) {
  const now = useNow();
  const { title, body, reason, severity, quiet } = wordAlert(alert, useSetting('units'), now);
  const { notices, summary, firedMs } = alert;
  const event = summary ? undefined : notices[0]?.event;
  const when = dotted(dayAndTime(firedMs, now), quiet && 'Quiet');
  const unlisted = summary ? summary.count - notices.length : 0;
  const card = (
    <View style={edgedCard(bandLook[severity].fill)}>
      <Text variant="overline">{when}</Text>
      <Text variant="heading">{title}</Text>
      <Text variant="meta" color={colors.body}>
        {body}
      </Text>
      <Text variant="caption" style={styles.reason}>
        {reason}
      </Text>
      {!event && <FoldedEvents alert={alert} />}
      {unlisted > 0 && (
        <Text variant="caption">{`Not kept in the history: ${counted(unlisted, 'lesser event')}.`}</Text>
      )}
    </View>
  );
  return event ? (
    <Tappable label={`${title}. ${body}. ${when}. ${reason}`} onPress={() => openEvent(event)}>
      {card}
    </Tappable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({ reason: { marginTop: space.xs } });
