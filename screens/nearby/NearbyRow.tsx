import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { Text } from '@components/ui/Text';
import { spokenDirection } from '@lib/catalog/nearbyWords';
import { reachOf } from '@lib/catalog/reach';
import { reachLabel, reachTimes } from '@lib/catalog/reachWords';
import { spokenSummary } from '@lib/events/describe';
import { distanceTo } from '@lib/events/distance';
import { endsByClock } from '@lib/events/status';
import { directionFrom } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { commaJoined } from '@lib/util/text';
import { distanceLabel, type Units } from '@lib/util/units';
import { useNow } from '@stores/clock';

const inWords = (words: string) => ({ aside: <Text variant="control">{words}</Text>, spoken: words });

/** How far the event's nearest part is and which way, as it is shown and as it is spoken. */
export function bearingOf(event: HazardEvent, place: Place, units: Units) {
  const nearest = distanceTo(event, place);
  // Its area holds the place, yet it no longer reaches it.
  if (!nearest || nearest.inside) return inWords('Ended here');
  const distance = distanceLabel(nearest.km, units);
  const direction = directionFrom(place, nearest.point);
  return {
    aside: (
      <>
        <Text variant="smallFigure">{distance}</Text> {direction}
      </>
    ),
    spoken: `${distance} ${spokenDirection(direction)}`,
  };
}

interface Props {
  event: HazardEvent;
  place: Place;
  units: Units;
}

export const NearbyRow = memo(function NearbyRow({ event, place, units }: Props) {
  const { aside, spoken } = bearingOf(event, place, units);
  return <EventRow event={event} label={`${spokenSummary(event)}, ${spoken}`} aside={aside} />;
});

/** An event whose area holds the place. It follows the clock, as the place's own message can end before the event does. */
export const HoldingRow = memo(function HoldingRow({ event, place, units }: Props) {
  const now = useNow();
  const reach = reachOf(event, place, now);
  if (!reach && endsByClock(event)) return <NearbyRow event={event} place={place} units={units} />;
  const { aside, spoken } = inWords(reachLabel(reach ?? { kind: 'inside', severity: event.severity }, units));
  const times = reach && reachTimes(reach, now);
  const label = commaJoined(spokenSummary(event), spoken, times);
  return <EventRow event={event} label={label} aside={aside} {...(times && { meta: times })} />;
});
