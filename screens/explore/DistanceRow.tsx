import { memo } from 'react';
import { EventRow } from '@components/event/EventRow';
import { reachOf } from '@lib/catalog/reach';
import { reachLabel } from '@lib/catalog/reachWords';
import { spokenSummary } from '@lib/events/describe';
import { distanceTo } from '@lib/events/distance';
import { distanceKm } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { commaJoined } from '@lib/util/text';
import { distanceLabel, type Units } from '@lib/util/units';
import { currentTime } from '@stores/clock';
import { bearingOf } from '../nearby/NearbyRow';

const inWords = (words: string) => ({ aside: words, spoken: words });

/** How far any event on Earth is from a place, as it is shown and as it is spoken. */
export function howFar(event: HazardEvent, place: Place, units: Units) {
  const distance = distanceTo(event, place);
  // It is given only for another state or country.
  if (!distance) return inWords(`About ${distanceLabel(distanceKm(event, place), units)}`);
  const reach = distance.inside && reachOf(event, place, currentTime());
  return reach ? inWords(reachLabel(reach, units)) : bearingOf(event, place, units);
}

interface Props {
  event: HazardEvent;
  tag: string;
  place: Place;
  units: Units;
}

export const DistanceRow = memo(function DistanceRow({ event, tag, place, units }: Props) {
  const { aside, spoken } = howFar(event, place, units);
  return <EventRow event={event} tag={tag} label={commaJoined(spokenSummary(event), spoken)} aside={aside} />;
});
