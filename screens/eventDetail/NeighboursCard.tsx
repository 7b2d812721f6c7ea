import { useMemo } from 'react';
import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { TimelineRow } from '@components/ui/TimelineRow';
import { bandAndScore } from '@lib/events/describe';
import { gapLabel, NEIGHBOURHOOD_KM, neighboursOf, newestFirst } from '@lib/events/neighbours';
import type { HazardEvent } from '@lib/model/event';
import { dotted } from '@lib/util/text';
import { distanceLabel } from '@lib/util/units';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { bandLook } from '@theme/severity';

/** A timeline that starts with the biggest events, and fills in the smaller ones on request. */
export function NeighboursCard({ event }: { event: HazardEvent }) {
  const events = useHazards((hazards) => hazards.events);
  const units = useSetting('units');
  const now = useNow();
  const neighbours = useMemo(() => neighboursOf(event, events, now), [event, events, now]);
  return (
    <Card testID="neighbours" title="Nearby in 48 h">
      {neighbours.length === 0 && (
        <Text variant="meta">No other events reported within {distanceLabel(NEIGHBOURHOOD_KM, units)}.</Text>
      )}
      <ShowMore items={neighbours} order={newestFirst}>
        {(other, isLast) => (
          <TimelineRow
            key={other.event.id}
            color={bandLook[other.event.severity].fill}
            title={other.event.title}
            detail={dotted(gapLabel(event, other, now), distanceLabel(other.km, units), bandAndScore(other.event))}
            isLast={isLast}
            onPress={() => openEvent(other.event)}
          />
        )}
      </ShowMore>
    </Card>
  );
}
