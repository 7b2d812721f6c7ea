import { placesOf, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { placeInId, placesTouching } from '@lib/model/hotspotGrid';
import { isHotspot } from '@lib/model/sources';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import type { AlertContext } from './candidate';
import { isHotspotId, wasToldTo } from './log';

const ONE_FIRE_MS = 7 * DAY;

/** The grid cell of a hotspot, or of a named fire that has merged with one. */
function cellOf(event: HazardEvent): number | undefined {
  const id = isHotspot(event) ? event.id : event.ids.find(isHotspotId);
  return id === undefined ? undefined : placeInId(id);
}

/**
 * Gives a function from a grid cell to the fire that burns in it: all the hotspots of the satellites' last week that
 * are joined by touching, however weak. Only fires that are asked about are traced, and each once.
 */
const firesAmong = memoizeWeak((events: readonly HazardEvent[]) => {
  const UNTRACED = 0;
  const latestMs = events.reduce((latest, event) => (isHotspot(event) ? Math.max(latest, event.activeMs) : latest), 0);
  const fires = new Map<number, number>();
  for (const event of events) {
    const cell = cellOf(event);
    if (cell !== undefined && latestMs - event.activeMs <= ONE_FIRE_MS) fires.set(cell, UNTRACED);
  }

  return (cell: number): number | undefined => {
    const waiting = [cell];
    while (waiting.length > 0) {
      const next = waiting.pop()!;
      if (fires.get(next) !== UNTRACED) continue;
      fires.set(next, cell);
      waiting.push(...placesTouching(next));
    }
    return fires.get(cell);
  };
});

/** Gives a function that says whether an event is of a fire that is news to a place, and then counts that fire as told. */
export function createFireClaims({ catalog, settings, log, now }: Omit<AlertContext, 'watchlist'>) {
  const fireAt = lazy(() => firesAmong(catalog.groups.wildfire?.ranked ?? []));

  const firesTold = lazy(() => {
    const recent = log.filter(
      ({ type, notifiedAt }) => type === 'wildfire' && now - Date.parse(notifiedAt) <= ONE_FIRE_MS,
    );
    // A hotspot that was told may have burnt out since, and its fire moved next door.
    const firesToldTo = (place: Place) =>
      recent
        .filter(({ places }) => places.some((told) => wasToldTo(place, told)))
        .flatMap(({ ids }) => ids.filter(isHotspotId))
        .flatMap((id) => placesTouching(placeInId(id)))
        .map((cell) => fireAt()(cell) ?? cell);
    return new Map(placesOf(settings).map((place) => [place, new Set(firesToldTo(place))]));
  });

  return (event: HazardEvent, place: Place): boolean => {
    const cell = event.type === 'wildfire' ? cellOf(event) : undefined;
    if (cell === undefined) return true;
    const [told, fire] = [firesTold().get(place)!, fireAt()(cell) ?? cell];
    // A fire that an agency has named is news even among hotspots that were already announced.
    if (told.has(fire) && isHotspot(event)) return false;
    told.add(fire);
    return true;
  };
}
