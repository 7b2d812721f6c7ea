import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { Text } from '@components/ui/Text';
import { reachOf } from '@lib/catalog/reach';
import { reachLabel, reachTimes } from '@lib/catalog/reachWords';
import { spokenSummary } from '@lib/events/describe';
import { distanceTo } from '@lib/events/distance';
import { directionFrom } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { commaJoined } from '@lib/util/text';
import { distanceLabel, type Units } from '@lib/util/units';
import { useNow } from '@stores/clock';

const SPOKEN: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

const inWords = (words: string) => ({ aside: <Text variant="control">{words}</Text>, spoken: words });

/** How far the event's nearest part is and which way, as it is shown and as it is spoken. */
export function bearingOf(event: HazardEvent, here: Place, units: Units) {
  const nearest = distanceTo(event, here);
  // Its area holds the place, yet it no longer reaches it.
  if (!nearest || nearest.inside) return inWords('Ended here');
  const distance = distanceLabel(nearest.km, units);
  const direction = directionFrom(here, nearest.point);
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

/** An event that reaches the place. It follows the clock, as the place's own message can end before the event does. */
export const ReachingRow = memo(function ReachingRow({ event, here, units }: Props) {
  const now = useNow();
  const reach = reachOf(event, here, now);
  if (!reach) return <NearbyRow event={event} here={here} units={units} />;
  const { aside, spoken } = inWords(reachLabel(reach, units));
  const times = reachTimes(reach, now);
  const label = commaJoined(spokenSummary(event), spoken, times);
  return <EventRow event={event} label={label} aside={aside} {...(times && { meta: times })} />;
});
