import type { Catalog } from '@lib/catalog/catalog';
import { mayReach } from '@lib/catalog/reach';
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

type Told = Pick<LogEntry, 'places' | 'delivery' | 'origin'>;

/** What a place is still to hear. A sound is final; a mention or a line in a summary holds until the concern grows. */
function newsFor(event: HazardEvent, found: Concerned, earlier: readonly Told[], now: number): Concerned | undefined {
  const { place, reach } = found;
  const holds = (then: PlaceTold, { delivery }: Told) =>
    (sounds(then) && delivery !== 'summary') || degreeOf(then) >= degreeOf(found);
  const told = earlier.flatMap((entry) => entry.places.filter((each) => wasToldTo(place, each) && holds(each, entry)));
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
    const earlier = [...entriesAbout(log, event), ...(origin ? quakesTold().find(origin) : [])];
    const untold = concerned.flatMap((found) => newsFor(event, found, earlier, now) ?? []);
    if (untold.length === 0) return 'told';
    const due = untold.filter(({ place }) => claimFire(event, place));
    if (due.length === 0) return 'same-fire';

    const told = due.map((found) => factsOf(event, found)).sort(mostConcernedFirst);
    if (origin) quakesTold().add({ origin, places: told });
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
  const { catalog, settings, now } = context;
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
      const places = check(event);
      if (typeof places === 'string') continue;
      const notice = { event, places, rule };
      candidates.push({
        notice,
        key: places.map(keyOf).sort().join(),
        neverFolded: places.some((place) => place.reach && sounds(place)) && !isWeakerAftershock(notice, catalog),
        entries: [logEntryFor(notice, now)],
      });
    }
  }
  return candidates;
}
