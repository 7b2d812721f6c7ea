import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EdgedCard } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import { TimelineRow } from '@components/ui/TimelineRow';
import type { PastAlert } from '@lib/alerts/history';
import { findEvent } from '@lib/catalog/catalog';
import { bandAndScore, subtitleOf } from '@lib/events/describe';
import { dotted } from '@lib/util/text';
import { dayAndTime } from '@lib/util/time';
import { currentTime } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { bandLook } from '@theme/severity';
import { colors, space } from '@theme/tokens';

/** The events behind a summary, as far as the feeds still hold them. */
function FoldedEvents({ ids }: { ids: readonly string[] }) {
  const catalog = useHazards((hazards) => hazards.catalog);
  const events = useMemo(
    () => [...new Set(ids.flatMap((id) => findEvent(catalog, { ids: [id] }) ?? []))],
    [ids, catalog],
  );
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
  const { event, title, body, reason } = alert;
  const when = dotted(
    dayAndTime(alert.firedMs, currentTime()),
    alert.quiet && 'Quiet',
    !alert.confirmed && 'Delivery not confirmed',
  );
  const card = (
    <EdgedCard edge={bandLook[alert.severity].fill}>
      <Text variant="overline">{when}</Text>
      <Text variant="heading">{title}</Text>
      <Text variant="meta" color={colors.body}>
        {body}
      </Text>
      <Text variant="caption" style={styles.reason}>
        {reason}
      </Text>
      {!event && <FoldedEvents ids={alert.eventIds} />}
    </EdgedCard>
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
