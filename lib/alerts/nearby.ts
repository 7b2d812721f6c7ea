import type { Catalog } from '@lib/catalog/catalog';
import { bandFrom, mayReach } from '@lib/catalog/reach';
import { shakingAt } from '@lib/catalog/shaking';
import { mainShockOf } from '@lib/events/aftershocks';
import { SAME_QUAKE } from '@lib/events/pairs';
import { asOf } from '@lib/events/status';
import { distanceKm } from '@lib/geo/distance';
import { placesOf } from '@lib/geo/place';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { isAreaWarning, isHotspot } from '@lib/model/sources';
import { lazy } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import { findWatched } from '@lib/watchlist/watchlist';
import type { AlertContext, Candidate } from './candidate';
import { concernOf, degreeOf, factsOf, mostConcernedFirst, type Concerned } from './concern';
import { createFireClaims } from './fires';
import { entriesAbout, lastingId, logEntryFor, originOf, wasToldTo, type LogEntry } from './log';
import { sounds, type Notice, type PlaceTold } from './notice';
import { alertScores, thresholdFor } from './thresholds';
import { reachOfNewZones, zoneCodes } from './zones';

/** Why an event raises no alert by being near. */
export type SkipReason = 'threshold' | 'coast' | 'closed' | 'old' | 'far' | 'told' | 'same-fire';

export const recentForMs = (event: HazardEvent) => (event.type === 'earthquake' || isHotspot(event) ? DAY : 7 * DAY);

/** Why it is too late to tell of an event, if it is. */
export function whyTooLate(event: HazardEvent, now: number): 'closed' | 'old' | undefined {
  if (asOf(event, now).status === 'closed') return 'closed';
  return !isAreaWarning(event) && now - event.activeMs > recentForMs(event) ? 'old' : undefined;
}

type Told = Pick<LogEntry, 'places' | 'delivery' | 'origin' | 'notifiedAt'>;

/** A sound is final. A mention holds until the concern grows, and a line in a summary until that or its band does. */
function stillHolds(then: PlaceTold, { delivery }: Told, found: Concerned): boolean {
  if (sounds(then) && delivery !== 'summary') return true;
  const hasRisen = delivery === 'summary' && found.concern === 'reach' && bandFrom(found.reach) > bandFrom(then.reach);
  return degreeOf(then) >= degreeOf(found) && !hasRisen;
}

/** An alert by the radius says nothing of wind. The advisory that came with it is on the sheet, but a later one is news. */
const isWindUntold = ({ concern, reach }: Concerned, told: readonly (PlaceTold & { notifiedAt: string })[]) =>
  concern === 'reach' &&
  reach?.kind === 'wind' &&
  told.every((then) => then.concern === 'near' && Date.parse(then.notifiedAt) < reach.advisoryMs);

/** What a place is still to hear. */
function newsFor(event: HazardEvent, found: Concerned, earlier: readonly Told[], now: number): Concerned | undefined {
  const { place, reach } = found;
  const told = earlier.flatMap((entry) =>
    entry.places
      .filter((then) => wasToldTo(place, then) && stillHolds(then, entry, found))
      .map((then) => ({ ...then, notifiedAt: entry.notifiedAt })),
  );
  if (told.length > 0 && isWindUntold(found, told)) return { ...found, followUp: true };
  if (reach?.kind !== 'partly' || told.some(({ zones }) => !zones)) return told.length > 0 ? undefined : found;

  const known = told.flatMap(({ zones = [] }) => zones);
  const added = reachOfNewZones(event, place, known, now);
  return added ? { ...found, reach: added } : told.length > 0 ? undefined : found;
}

/** Finds what was told of a quake by its origin, since each network that locates it can list it under an id of its own. */
function indexQuakes(log: readonly Told[]) {
  const slots = new Map<number, Told[]>();
  const slotOf = ({ startedMs }: { startedMs: number }) => Math.floor(startedMs / SAME_QUAKE.ms);
  function add(entry: Told) {
    if (entry.origin && !slots.get(slotOf(entry.origin))?.push(entry)) slots.set(slotOf(entry.origin), [entry]);
  }
  log.forEach(add);
  const find = (quake: NonNullable<Told['origin']>) =>
    [-1, 0, 1]
      .flatMap((step) => slots.get(slotOf(quake) + step) ?? [])
      .filter(({ origin }) => Math.abs(origin!.startedMs - quake.startedMs) <= SAME_QUAKE.ms)
      .filter(({ origin }) => distanceKm(origin!, quake) <= SAME_QUAKE.km);
  return { add, find };
}

/**
 * Gives a function that checks events worst first: the places still to be told of one, or why there are none.
 * It takes its own answers as acted on, so that one fire's hotspots, or one quake's reports, make one alert.
 */
export function createNearbyCheck(context: Omit<AlertContext, 'watchlist'>) {
  const { settings, log, now } = context;
  const places = placesOf(settings);
  const scores = alertScores(settings);
  const claimFire = createFireClaims(context);
  const quakesTold = lazy(() => indexQuakes(log));

  return function check(event: HazardEvent): PlaceTold[] | SkipReason {
    const minScore = scores[event.type];
    const isBelow = event.severityScore < minScore;
    if (minScore === Infinity || (isBelow && !mayReach(event))) return 'threshold';
    const ruledOut = whyTooLate(event, now) ?? (event.tsunami && 'coast');
    if (ruledOut && !isBelow) return ruledOut;

    let concerned: Concerned[] | undefined;
    for (let index = 0; index < places.length; index++) {
      const found = concernOf(event, places[index]!, minScore, settings.nearbyRadiusKm, now);
      if (found) (concerned ??= []).push(found);
    }
    if (!concerned) return isBelow ? 'threshold' : 'far';
    if (ruledOut) return ruledOut;

    const origin = originOf(event);
    // A rise is told for the star, at any band, so it does not use up the place's own alert.
    const logged = entriesAbout(log, event).filter(({ risen }) => !risen);
    const earlier = [...logged, ...(origin ? quakesTold().find(origin) : [])];
    const untold = concerned.flatMap((found) => newsFor(event, found, earlier, now) ?? []);
    if (untold.length === 0) return 'told';
    const due = untold.filter(({ place }) => claimFire(event, place));
    if (due.length === 0) return 'same-fire';

    const told = due.map((found) => factsOf(event, found)).sort(mostConcernedFirst);
    if (origin) quakesTold().add(logEntryFor({ event, places: told }, now));
    return told;
  };
}

function keyOf(place: PlaceTold): string {
  const zones = place.reach?.kind === 'partly' ? zoneCodes([place.reach.segment]).sort() : [];
  return [lastingId(place), place.concern, ...zones].join(' ');
}

/** Weaker at the places, that is: a small aftershock under a town can shake it harder than the main shock did. */
function isWeakerAftershock({ event, places }: Notice, { groups }: Catalog): boolean {
  const main = mainShockOf(event, groups.earthquake?.ranked ?? []);
  if (!main) return false;
  return places.every(
    ({ reach, point }) => reach?.kind !== 'shaking' || reach.intensity < (shakingAt(main, point!)?.intensity ?? 0),
  );
}

export function nearbyCandidates(context: AlertContext): Candidate[] {
  const { catalog, settings, watchlist, now } = context;
  const check = createNearbyCheck(context);
  const scores = alertScores(settings);
  const candidates: Candidate[] = [];
  for (const type of HAZARD_TYPES) {
    const threshold = thresholdFor(type, settings);
    if (threshold === 'off' || scores[type] === Infinity) continue;
    const override = settings.typeThresholds[type] !== undefined;
    const rule = { threshold, override, radiusKm: settings.nearbyRadiusKm };
    for (const event of catalog.groups[type]?.ranked ?? []) {
      // Below the threshold, only its band at a place can let an event through. Why it does not is of no use here.
      if (event.severityScore < scores[type] && (!mayReach(event) || whyTooLate(event, now))) continue;
      const due = check(event);
      if (typeof due === 'string') continue;
      // A starred cyclone's wind is a rise, which sounds.
      const places = due.filter(
        ({ followUp }) => !(followUp && settings.watchlistAlerts && findWatched(watchlist, event)),
      );
      if (places.length === 0) continue;
      const notice = { event, places, rule };
      candidates.push({
        notice,
        key: places.map(keyOf).sort().join(),
        neverFolded:
          places.some((place) => place.reach && (sounds(place) || place.followUp)) &&
          !isWeakerAftershock(notice, catalog),
        entries: [logEntryFor(notice, now)],
      });
    }
  }
  return candidates;
}
