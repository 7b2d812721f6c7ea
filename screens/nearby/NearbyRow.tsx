import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { Text } from '@components/ui/Text';
import { spokenSummary } from '@lib/events/describe';
import type { HazardEvent } from '@lib/events/model';
import { distanceLabel } from '@lib/format/units';
import { directionFrom } from '@lib/geo/distance';
import { reachOf } from '@lib/geo/reach';
import type { Place } from '@lib/places/place';
import { useSetting } from '@stores/settings';

const IN_YOUR_AREA = 'In your area';
const SPOKEN: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

interface Props {
  event: HazardEvent;
  here: Place;
}

/** Nothing for an event whose area holds the place. */
function useBearing({ event, here }: Props) {
  const units = useSetting('units');
  const reach = reachOf(event, here);
  return reach && !reach.inside
    ? { distance: distanceLabel(reach.km, units), direction: directionFrom(here, event) }
    : undefined;
}

export function Bearing(props: Props) {
  const bearing = useBearing(props);
  if (!bearing) return <Text variant="control">{IN_YOUR_AREA}</Text>;
  return (
    <>
      <Text variant="smallFigure">{bearing.distance}</Text> {bearing.direction}
    </>
  );
}

export const NearbyRow = memo(function NearbyRow(props: Props) {
  const bearing = useBearing(props);
  const where = bearing
    ? `${bearing.distance} ${bearing.direction.replace(/./g, (letter) => SPOKEN[letter]!)}`
    : IN_YOUR_AREA;
  return (
    <EventRow event={props.event} label={`${spokenSummary(props.event)}, ${where}`} aside={<Bearing {...props} />} />
  );
});
