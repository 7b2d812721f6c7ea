import { findEvent } from '@lib/catalog/catalog';
import { isSameEvent } from '@lib/events/identity';
import { placesOf } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import type { WatchItem } from '@lib/watchlist/watchlist';
import type { AlertContext, Candidate } from './candidate';
import { concernOf, factsOf, mostConcernedFirst } from './concern';
import { entriesAbout, lastingId, logEntryFor, wasToldTo } from './log';
import { whyTooLate } from './nearby';
import { sounds, type PlaceTold } from './notice';

/** The places where a watched event's band is above what it was when starred, and above any that they were told. */
function placesRisen(event: HazardEvent, { bandsWhenStarred }: WatchItem, context: AlertContext): PlaceTold[] {
  const { settings, log, now } = context;
  // A coast hears of its own rises. A star from format 1 has no bands to compare with.
  if (event.tsunami || !bandsWhenStarred || whyTooLate(event, now)) return [];
  const told = entriesAbout(log, event).flatMap(({ places }) => places);
  return placesOf(settings).flatMap((place) => {
    const found = concernOf(event, place, 0, 0, now);
    if (!found?.reach) return [];
    const { from } = BANDS[found.reach.severity];
    const heard = told.flatMap((each) =>
      each.reach && (sounds(each) || !sounds(found)) ? { ...each, severity: each.reach.severity } : [],
    );
    const isKnown = [...bandsWhenStarred, ...heard].some(
      (known) => wasToldTo(place, known) && BANDS[known.severity].from >= from,
    );
    return isKnown ? [] : factsOf(event, found);
  });
}

function candidateFor(event: HazardEvent, places: PlaceTold[], now: number): Candidate {
  const notice = { event, places: places.sort(mostConcernedFirst), risen: true };
  const keys = places.map((place) => `${lastingId(place)} ${place.concern} ${place.reach?.severity}`);
  return { notice, key: keys.sort().join(), neverFolded: places.some(sounds), entries: [logEntryFor(notice, now)] };
}

const joined = (host: Candidate, rise: Candidate): Candidate => ({
  notice: { ...host.notice, places: [...host.notice.places, ...rise.notice.places].sort(mostConcernedFirst) },
  key: `${host.key} ${rise.key}`,
  neverFolded: host.neverFolded || rise.neverFolded,
  entries: [...host.entries, ...rise.entries],
});

/** A rise of a watched event's band at a place is news whatever the threshold. It joins any alert that the event raises. */
export function withRises(nearby: readonly Candidate[], context: AlertContext): Candidate[] {
  const { catalog, settings, watchlist, now } = context;
  const candidates = [...nearby];
  for (const item of settings.watchlistAlerts ? watchlist : []) {
    const event = findEvent(catalog, item.lastSnapshot);
    if (!event || !isSameEvent(event, item.lastSnapshot)) continue;
    const position = candidates.findIndex(({ notice }) => notice.event === event);
    const host = candidates[position];
    const hosted = host?.notice.places.map(lastingId) ?? [];
    const places = placesRisen(event, item, context).filter((place) => !hosted.includes(lastingId(place)));
    if (places.length === 0) continue;
    const rise = candidateFor(event, places, now);
    if (host) candidates[position] = joined(host, rise);
    else candidates.push(rise);
  }
  return candidates;
}
