import { useMemo } from 'react';
import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { TimelineRow } from '@components/ui/TimelineRow';
import { bandAndScore } from '@lib/events/describe';
import { NEIGHBOURHOOD_KM, neighboursOf } from '@lib/events/distance';
import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { dotted } from '@lib/util/text';
import { spanLabel } from '@lib/util/time';
import { distanceLabel } from '@lib/util/units';
import { useHazards } from '@stores/hazards';
import { openEvent } from '@stores/openEvent';
import { useSetting } from '@stores/settings';
import { bandLook } from '@theme/severity';

function gapLabel(gapMs: number) {
  const span = spanLabel(Math.abs(gapMs));
  return span ? `${span} ${gapMs > 0 ? 'later' : 'earlier'}` : 'Same time';
}

export function NeighboursCard({ event }: { event: HazardEvent }) {
  const events = useHazards((hazards) => hazards.events);
  const units = useSetting('units');
  const neighbours = useMemo(() => neighboursOf(event, events), [event, events]);
  return (
    <Card title="Nearby in 48 h">
      {neighbours.length === 0 && (
        <Text variant="meta">No other events reported within {distanceLabel(NEIGHBOURHOOD_KM, units)}.</Text>
      )}
      <ShowMore items={neighbours}>
        {(other, isLast) => (
          <TimelineRow
            key={other.id}
            color={bandLook[other.severity].fill}
            title={other.title}
            detail={dotted(
              gapLabel(other.activeMs - event.activeMs),
              distanceLabel(distanceKm(event, other), units),
              bandAndScore(other),
            )}
            isLast={isLast}
            onPress={() => openEvent(other)}
          />
        )}
      </ShowMore>
    </Card>
  );
}
