import { findEvent } from '@lib/catalog/catalog';
import { reachOf } from '@lib/catalog/reach';
import { HERE, placesOf, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { isAreaWarning } from '@lib/model/sources';
import { sameItems } from '@lib/util/memoize';
import type { AlertContext } from './candidate';
import type { AlertHistory } from './history';
import { originOf, type AlertLog, type LogEntry } from './log';
import type { PlaceTold } from './notice';
import { zoneCodes } from './zones';

/**
 * Format 1 logged only which places were told. This fills in what the decision needs besides, once an entry's event is
 * seen again: a quake's origin, and whether an area warning held the place or was only mentioned and may yet sound.
 */
export function completeFormatOne({ log, catalog, settings, now }: AlertContext, history: AlertHistory): AlertLog {
  /** By the words of its notification or, if the history has let that go, by its area now. */
  function held({ eventId, notifiedAt }: LogEntry, event: HazardEvent, place: Place): boolean {
    const firedMs = Date.parse(notifiedAt);
    const body = history.find((past) => past.firedMs === firedMs && past.worded?.eventIds.includes(eventId))?.worded
      ?.body;
    if (body === undefined) return reachOf(event, place, now) !== undefined;
    return body.startsWith('Covers ') && !body.includes(` of ${place.name}`);
  }

  function completePlace(told: PlaceTold, entry: LogEntry, event: HazardEvent | undefined): PlaceTold {
    const place = placesOf(settings).find(({ ids }) => ids.includes(told.ids[0]!));
    if (!place) return told;
    // A saved place's id is its position. Where the user was is not known.
    const { name, lat, lon } = place.savedPoint ?? place;
    const named = told.point || told.ids[0] === HERE ? told : { ...told, point: { name, lat, lon } };
    if (told.concern || entry.coast || !event || !isAreaWarning(event)) return named;
    if (!held(entry, event, place)) return { ...named, concern: 'mention' };
    const zones = reachOf(event, place, now)?.kind === 'partly' ? zoneCodes(event.segments) : undefined;
    return { ...named, concern: 'reach', zones };
  }

  const completed = log.map((entry) => {
    if (entry.delivery) return entry;
    const event = findEvent(catalog, entry);
    const origin = entry.origin ?? (event && originOf(event));
    const places = entry.places.map((told) => completePlace(told, entry, event));
    return origin === entry.origin && sameItems(places, entry.places) ? entry : { ...entry, origin, places };
  });
  return sameItems(completed, log) ? log : completed;
}
