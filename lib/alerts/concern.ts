import { reachOf, type Reach } from '@lib/catalog/reach';
import { windAt } from '@lib/catalog/wind';
import { distanceTo, type EventDistance } from '@lib/events/distance';
import { directionFrom } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isAreaWarning } from '@lib/model/sources';
import { HOUR } from '@lib/util/time';
import { CONCERNS, isEffect, placeTold, storedReach, type Concern, type PlaceTold } from './notice';
import { zoneCodes } from './zones';

/** Further ahead, a forecast shifts too much to be worth a place's one alert. */
export const SOUNDS_WITHIN_HOURS = 48;

export interface Concerned {
  place: Place;
  concern: Concern;
  distance?: EventDistance;
  reach?: Reach;
  outsideForecast?: boolean;
  followUp?: boolean;
}

const isFarAhead = (reach: Reach, now: number) =>
  reach.kind === 'wind' && (reach.dueMs ?? reach.closestMs) - now > SOUNDS_WITHIN_HOURS * HOUR;

/** How an event concerns a place, if it meets `minScore` within the radius or by its band at the place. */
export function concernOf(
  event: HazardEvent,
  place: Place,
  minScore: number,
  radiusKm: number,
  now: number,
): Concerned | undefined {
  const reach = reachOf(event, place, now);
  const distance = event.severityScore >= minScore ? distanceTo(event, place, radiusKm) : undefined;
  const isEnough = reach && BANDS[reach.severity].from >= minScore;
  if (reach && (isEnough || distance)) {
    // Light shaking is not the news of a great quake nearby, and as the first words it would reassure.
    const concern = isFarAhead(reach, now) ? 'ahead' : isEnough || !isEffect(reach) ? 'reach' : 'near';
    return { place, concern, reach, distance: distance ?? distanceTo(event, place) };
  }
  // An area that holds the place without reaching it has ended there.
  if (!distance || distance.inside) return undefined;
  // A forecast that is still to be downloaded is not waited for.
  if (windAt(event, place, now)) return { place, concern: 'mention', distance, outsideForecast: true };
  return { place, concern: isAreaWarning(event) ? 'mention' : 'near', distance };
}

export const factsOf = (event: HazardEvent, { place, distance, reach, ...facts }: Concerned): PlaceTold => ({
  ...placeTold(place, distance?.km ?? 0),
  ...facts,
  direction: distance && !distance.inside ? directionFrom(place, distance.point) : undefined,
  reach: reach && storedReach(reach),
  zones: reach?.kind === 'partly' ? zoneCodes(event.segments) : undefined,
});

/** Format 1 kept no concern, and every alert that it logged was final. */
export const degreeOf = ({ concern = 'reach' }: Pick<PlaceTold, 'concern'>) => CONCERNS.indexOf(concern);

const strengthOf = ({ reach }: PlaceTold) =>
  isEffect(reach) ? (reach.kind === 'shaking' ? reach.intensity : reach.windKmh) : 0;

export const mostConcernedFirst = (a: PlaceTold, b: PlaceTold) =>
  degreeOf(b) - degreeOf(a) || strengthOf(b) - strengthOf(a) || (a.km ?? 0) - (b.km ?? 0);
