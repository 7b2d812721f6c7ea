import { sourceNames } from '@lib/events/describe';
import { distanceTo, type EventDistance } from '@lib/events/distance';
import { magnitudeLabel } from '@lib/events/report';
import { directionFrom } from '@lib/geo/distance';
import { placesOf, type Place } from '@lib/geo/place';
import { HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { placeInId, placesTouching } from '@lib/model/hotspotGrid';
import { BANDS } from '@lib/model/severity';
import { isAreaWarning, isHotspot } from '@lib/model/sources';
import { lazy } from '@lib/util/memoize';
import { dotted, nameList } from '@lib/util/text';
import { DAY, relativeTime } from '@lib/util/time';
import { distanceLabel, type Units } from '@lib/util/units';
import type { AlertContext, Candidate } from './candidate';
import { entriesAbout, isHotspotId, logEntryFor } from './log';
import { alertScores } from './thresholds';

const ONE_FIRE_MS = 7 * DAY;

interface PlaceReached extends EventDistance {
  place: Place;
}

/** Why an event raises no alert by being near. */
export type SkipReason = 'threshold' | 'coast' | 'closed' | 'old' | 'far' | 'told' | 'same-fire';

export const recentForMs = (event: HazardEvent) => (event.type === 'earthquake' || isHotspot(event) ? DAY : 7 * DAY);

/**
 * Gives a function that checks events worst first: the places still to be told of one, or why there are none.
 * It takes its own answers as acted on, so that one fire's cells make one alert.
 */
export function createNearbyCheck({ settings, log, now }: Pick<AlertContext, 'settings' | 'log' | 'now'>) {
  const places = placesOf(settings);
  const scores = alertScores(settings);

  const hotspotsTold = lazy(() => {
    const cellsByPlace = new Map(places.map(({ id }) => [id, new Set<number>()]));
    for (const { type, ids, placeIds, notifiedAt } of log) {
      if (type !== 'wildfire' || now - Date.parse(notifiedAt) > ONE_FIRE_MS) continue;
      for (const id of ids.filter(isHotspotId))
        placeIds.forEach((placeId) => cellsByPlace.get(placeId)?.add(placeInId(id)));
    }
    return cellsByPlace;
  });

  function claimFire(event: HazardEvent, reached: PlaceReached[]) {
    const cellId = event.ids.find(isHotspotId);
    if (!cellId) return reached;
    const cell = placeInId(cellId);
    // A fire that an agency has named is news even beside heat that was already announced.
    const around = isHotspot(event) ? placesTouching(cell) : [];
    return reached.filter(({ place }) => {
      const told = hotspotsTold().get(place.id)!;
      return !around.some((other) => told.has(other)) && told.add(cell);
    });
  }

  return function check(event: HazardEvent): PlaceReached[] | SkipReason {
    if (event.severityScore < scores[event.type]) return 'threshold';
    if (event.status === 'closed' || (event.endsMs !== undefined && event.endsMs < now)) return 'closed';
    if (event.tsunami) return 'coast';
    if (!isAreaWarning(event) && now - event.activeMs > recentForMs(event)) return 'old';

    let reached: PlaceReached[] | undefined;
    for (let index = 0; index < places.length; index++) {
      const reach = distanceTo(event, places[index]!, settings.nearbyRadiusKm);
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

/** "Covers Memphis", "84 km SW of Manila" */
export function describeReach(event: HazardEvent, reached: readonly PlaceReached[], units: Units): string {
  const covered = reached.filter(({ inside }) => inside).map(({ place }) => place.name);
  const distances = reached
    .filter(({ inside }) => !inside)
    .map(({ km, place }) => `${distanceLabel(km, units)} ${directionFrom(place, event)} of ${place.name}`);
  return [...(covered.length > 0 ? [`Covers ${nameList(covered, Infinity)}`] : []), ...distances].join(', ');
}

function nearbyCandidate(
  event: HazardEvent,
  reached: readonly PlaceReached[],
  { settings, now }: AlertContext,
): Candidate {
  const isWeatherAlert = isAreaWarning(event);
  const holdsAPlace = isWeatherAlert && reached.some(({ inside }) => inside);
  const places = reached.map(({ place }) => place.name);
  return {
    event,
    places,
    km: reached[0]!.km,
    neverFolded: holdsAPlace,
    entries: [logEntryFor(event, now, { placeIds: reached.map(({ place }) => place.id) })],
    word() {
      const band = BANDS[event.severity].label;
      const what =
        event.type === 'earthquake' && event.magnitude !== undefined
          ? `${magnitudeLabel(event.magnitude)} earthquake`
          : event.title;
      return {
        title: what.startsWith(`${band} `) ? what : `${band}: ${what}`,
        body: dotted(
          describeReach(event, reached, settings.units),
          relativeTime(event.activeMs, now),
          sourceNames(event).join(' + '),
        ),
        reason: `${band} ${event.severityScore} reached your threshold, within ${distanceLabel(settings.nearbyRadiusKm, settings.units)} of ${nameList(places, Infinity)}.`,
        quiet: isWeatherAlert && !holdsAPlace && event.severity !== 'extreme',
      };
    },
  };
}

export function nearbyCandidates(context: AlertContext): Candidate[] {
  const check = createNearbyCheck(context);
  const scores = alertScores(context.settings);
  const candidates: Candidate[] = [];
  for (const type of HAZARD_TYPES) {
    for (const event of context.catalog.groups[type]?.ranked ?? []) {
      if (event.severityScore < scores[type]) break;
      const verdict = check(event);
      if (typeof verdict !== 'string') candidates.push(nearbyCandidate(event, verdict, context));
    }
  }
  return candidates;
}
