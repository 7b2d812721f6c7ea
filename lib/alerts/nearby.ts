import { sourceNames } from '@lib/events/describe';
import { HAZARD_TYPES, type HazardEvent } from '@lib/events/model';
import { magnitudeLabel } from '@lib/events/quake';
import { BANDS } from '@lib/events/severity';
import { relativeTime } from '@lib/format/time';
import { distanceLabel, type Units } from '@lib/format/units';
import { dotted, nameList } from '@lib/format/words';
import { directionFrom } from '@lib/geo/distance';
import type { Candidate, Circumstances } from './circumstances';
import { createJudge, type PlaceReached } from './judge';
import { logEntryFor } from './log';
import { alertScores } from './thresholds';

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
  { settings, now }: Circumstances,
): Candidate {
  const isWeatherAlert = event.source === 'nws';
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

export function nearbyCandidates(circumstances: Circumstances): Candidate[] {
  const judge = createJudge(circumstances);
  const scores = alertScores(circumstances.settings);
  const candidates: Candidate[] = [];
  for (const type of HAZARD_TYPES) {
    for (const event of circumstances.catalog.shelves[type]?.ranked ?? []) {
      if (event.severityScore < scores[type]) break;
      const verdict = judge(event);
      if (typeof verdict !== 'string') candidates.push(nearbyCandidate(event, verdict, circumstances));
    }
  }
  return candidates;
}
