import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { Text } from '@components/ui/Text';
import { spokenSummary } from '@lib/events/describe';
import { distanceTo } from '@lib/events/distance';
import { directionFrom } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { distanceLabel, type Units } from '@lib/util/units';

const IN_YOUR_AREA = 'In your area';
const SPOKEN: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** How far the event is and which way, as it is shown and as it is spoken. */
export function bearingOf(event: HazardEvent, here: Place, units: Units) {
  const reach = distanceTo(event, here);
  if (!reach || reach.inside) return { aside: <Text variant="control">{IN_YOUR_AREA}</Text>, spoken: IN_YOUR_AREA };
  const distance = distanceLabel(reach.km, units);
  const direction = directionFrom(here, event);
  return {
    aside: (
      <>
        <Text variant="smallFigure">{distance}</Text> {direction}
      </>
    ),
    spoken: `${distance} ${direction.replace(/./g, (letter) => SPOKEN[letter]!)}`,
  };
}

interface Props {
  event: HazardEvent;
  here: Place;
  units: Units;
}

export const NearbyRow = memo(function NearbyRow({ event, here, units }: Props) {
  const { aside, spoken } = bearingOf(event, here, units);
  return <EventRow event={event} label={`${spokenSummary(event)}, ${spoken}`} aside={aside} />;
});
