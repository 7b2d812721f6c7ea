import { lazy } from '@lib/async/remember';
import type { HazardEvent } from '@lib/events/model';
import { DAY } from '@lib/format/duration';
import { reachOf, type Reach } from '@lib/geo/reach';
import { placesOf, type Place } from '@lib/places/place';
import { placeInId, placesTouching } from '@lib/sources/firms/grid';
import type { Circumstances } from './circumstances';
import { entriesAbout, isHeatId } from './log';
import { alertScores } from './thresholds';

const ONE_FIRE_MS = 7 * DAY;

export interface PlaceReached extends Reach {
  place: Place;
}

/** Why an event raises no alert by being near. */
export type Hindrance = 'threshold' | 'coast' | 'closed' | 'old' | 'far' | 'told' | 'same-fire';

export const recentForMs = ({ type, source }: HazardEvent) =>
  type === 'earthquake' || source === 'firms' ? DAY : 7 * DAY;

/**
 * Gives a function that judges events worst first: the places still to be told of one, or why there are none.
 * It takes its own answers as acted on, so that one fire's cells make one alert.
 */
export function createJudge({ settings, log, now }: Pick<Circumstances, 'settings' | 'log' | 'now'>) {
  const places = placesOf(settings);
  const scores = alertScores(settings);

  const heatTold = lazy(() => {
    const cellsByPlace = new Map(places.map(({ id }) => [id, new Set<number>()]));
    for (const { type, ids, placeIds, notifiedAt } of log) {
      if (type !== 'wildfire' || now - Date.parse(notifiedAt) > ONE_FIRE_MS) continue;
      for (const id of ids.filter(isHeatId))
        placeIds.forEach((placeId) => cellsByPlace.get(placeId)?.add(placeInId(id)));
    }
    return cellsByPlace;
  });

  function claimFire(event: HazardEvent, reached: PlaceReached[]) {
    const cellId = event.ids.find(isHeatId);
    if (!cellId) return reached;
    const cell = placeInId(cellId);
    // A fire that an agency has named is news even beside heat that was already announced.
    const around = event.source === 'firms' ? placesTouching(cell) : [];
    return reached.filter(({ place }) => {
      const told = heatTold().get(place.id)!;
      return !around.some((other) => told.has(other)) && told.add(cell);
    });
  }

  return function judge(event: HazardEvent): PlaceReached[] | Hindrance {
    if (event.severityScore < scores[event.type]) return 'threshold';
    if (event.status === 'closed' || (event.endsMs !== undefined && event.endsMs < now)) return 'closed';
    if (event.tsunami) return 'coast';
    if (event.source !== 'nws' && now - event.activeMs > recentForMs(event)) return 'old';

    let reached: PlaceReached[] | undefined;
    for (let index = 0; index < places.length; index++) {
      const reach = reachOf(event, places[index]!, settings.nearbyRadiusKm);
      if (reach) (reached ??= []).push({ ...reach, place: places[index]! });
    }
    if (!reached) return 'far';

    const toldIds = entriesAbout(log, event).flatMap(({ placeIds }) => placeIds);
    const untold = reached.filter(({ place }) => !toldIds.includes(place.id));
    if (untold.length === 0) return 'told';
    const due = claimFire(event, untold);
    return due.length > 0 ? due.sort((a, b) => a.km - b.km) : 'same-fire';
  };
}
