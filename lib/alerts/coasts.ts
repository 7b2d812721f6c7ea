import { findEvent, type Catalog } from '@lib/catalog/catalog';
import { alertedCoasts, coastsOf, type MyCoast } from '@lib/catalog/myCoasts';
import { reachOf } from '@lib/catalog/reach';
import { shareAnId, sourceOfId } from '@lib/events/identity';
import { distanceKm } from '@lib/geo/distance';
import { HERE, placesOf, type NamedPoint, type Place } from '@lib/geo/place';
import type { HazardEvent } from '@lib/model/event';
import { rankOf } from '@lib/model/tsunamiLevels';
import { dangerOf } from '@lib/tsunami/coast/status';
import type { AlertContext, Candidate } from './candidate';
import { awaitsEnd, coastNews } from './coastNews';
import { entriesAbout, lastingId, logEntryFor, wasToldTo, type LogEntry } from './log';
import { placeTold, type CoastTold, type PlaceTold } from './notice';
import { alertScores } from './thresholds';

/** A longer move between two checks is one to another coast, whatever its level. */
const SAME_COAST_KM = 50;

/**
 * A level belongs to the coast. What "Where I am" was told goes with the user along that coast, and is left behind when
 * they move to another, which then starts afresh.
 */
export function followUser(told: PlaceTold, event: HazardEvent, here: Place, now: number): PlaceTold {
  if (!told.ids.includes(HERE)) return told;
  function rankAt(point: NamedPoint) {
    const reach = reachOf(event, point, now);
    return reach?.kind === 'coast' ? rankOf(dangerOf(reach.status)) : undefined;
  }
  const from = told.movedTo ?? told.point;
  const km = from && distanceKm(from, here);
  const isAtSavedPlace = lastingId(here) !== HERE && wasToldTo(here, told);
  const left = !isAtSavedPlace && (told.left || (km && (km > SAME_COAST_KM || rankAt(from) !== rankAt(here))));
  if (left) return told.left ? told : { ...told, movedTo: undefined, left: true };
  if (!told.left && (km === 0 || event.status === 'closed')) return told;
  const { name, lat, lon, countryCode } = here;
  return { ...told, movedTo: { name, lat, lon, countryCode }, left: undefined };
}

interface CoastUpdate {
  place: Place;
  coast: CoastTold;
  /** How often the place has been told of this tsunami, on whatever coast. */
  turn: number;
}

function candidateFor(event: HazardEvent, updates: readonly CoastUpdate[], now: number): Candidate {
  const notices = updates.map(({ place, coast }) => ({
    event,
    coast,
    places: [placeTold(place, distanceKm(event, place))],
  }));
  const { coast } = updates[0]!;
  // A level can come back, so each place's news is numbered.
  const turns = updates.map(({ place, turn }) => `${lastingId(place)} ${turn}`).sort();
  return {
    notice: { event, coast, places: notices.flatMap(({ places }) => places) },
    key: [coast.news, rankOf(coast.danger), ...turns].join(),
    neverFolded: true,
    urgency: coast.news === 'raised' ? rankOf(coast.danger) : 0,
    entries: notices.map((notice) => logEntryFor(notice, now)),
  };
}

/** A relay can prove to be of another tsunami than it first joined, which leaves the two sharing an id in the log. */
function isOfAnotherTsunami({ ids, coast }: LogEntry, event: HazardEvent, catalog: Catalog): boolean {
  const issuerIds = ids.filter((id) => sourceOfId(id) === coast?.source);
  return !shareAnId(issuerIds, event.ids) && findEvent(catalog, { ids: issuerIds, type: 'tsunami' }) !== undefined;
}

const REASSURING: readonly CoastTold['news'][] = ['lowered', 'below', 'ended', 'lapsed', 'unnamed'];

/** Another tsunami's higher level, without which good news of this one would pass for an all-clear. */
function stillInForce({ event, place }: MyCoast, { news, danger }: CoastTold, catalog: Catalog) {
  const other = REASSURING.includes(news) && alertedCoasts(catalog, [place]).find((coast) => coast.event !== event);
  return other && rankOf(dangerOf(other.status)) > rankOf(danger) ? dangerOf(other.status) : undefined;
}

function candidatesFor(event: HazardEvent, { catalog, settings, log, now }: AlertContext): Candidate[] {
  const limits = { score: alertScores(settings).tsunami, radiusKm: settings.nearbyRadiusKm };
  const entries = entriesAbout(log, event).filter(({ coast }) => coast);
  const ownEntries = entries.filter((entry) => !isOfAnotherTsunami(entry, event, catalog));
  const toldOfCoast = (place: Place) =>
    ownEntries
      .filter(({ places }) =>
        places.some((told) => wasToldTo(place, told) && !(told.left && lastingId(place) === HERE)),
      )
      .map(({ coast }) => coast!);
  const places = placesOf(settings).filter(
    (place) => limits.score < Infinity && (event.status === 'open' || awaitsEnd(toldOfCoast(place).at(-1))),
  );

  // Places with the same news share one notification.
  const alike = new Map<string, CoastUpdate[]>();
  for (const mine of coastsOf([event], places)) {
    const { place } = mine;
    const news = coastNews(mine, toldOfCoast(place), limits);
    if (!news) continue;
    const coast = { ...news, stillInForce: stillInForce(mine, news, catalog) };
    const key = [
      coast.news,
      rankOf(coast.danger ?? coast.before),
      rankOf(coast.stillInForce),
      coast.unread?.url,
    ].join();
    const turn = entries.filter((entry) => entry.places.some((told) => wasToldTo(place, told))).length;
    alike.set(key, [...(alike.get(key) ?? []), { place, coast, turn }]);
  }
  return [...alike.values()].map((updates) => candidateFor(event, updates, now));
}

/** Tsunamis reach a place by its coast, however far away they began. */
export const coastCandidates = (context: AlertContext): Candidate[] =>
  context.catalog.groups.tsunami?.ranked.flatMap((event) => candidatesFor(event, context)) ?? [];
