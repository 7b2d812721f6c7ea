import { mayReach, REACH_BANDS } from '@lib/catalog/reach';
import { intensityLabel } from '@lib/catalog/reachWords';
import { distanceTo } from '@lib/events/distance';
import { placesOf } from '@lib/geo/place';
import { HAZARD_LABELS, HAZARD_TYPES, type HazardEvent, type HazardType } from '@lib/model/event';
import { BANDS, type Severity } from '@lib/model/severity';
import { scoreOf } from '@lib/model/tsunamiLevels';
import type { Settings } from '@lib/settings/settings';
import { capitalised, nameList } from '@lib/util/text';
import { DAY } from '@lib/util/time';
import { speedLabel } from '@lib/util/units';
import { concernOf, SOUNDS_WITHIN_HOURS } from './concern';
import type { AlertHistory } from './history';
import type { Notice } from './notice';
import { alertScores, thresholdFor } from './thresholds';

const WEATHER: HazardType[] = ['storm', 'flood', 'ice', 'other'];
const DISASTERS: HazardType[] = ['storm', 'flood', 'volcano', 'drought'];

/** What a minimum severity lets through, and the types of which that is said. */
const EXAMPLES: Record<Severity, [string, HazardType[]][]> = {
  minor: [
    ['earthquakes from M 2.5', ['earthquake']],
    ['weather advisories', WEATHER],
    ['faint satellite hotspots', ['wildfire']],
  ],
  moderate: [
    ['earthquakes from M 3.0', ['earthquake']],
    ['green disaster alerts', DISASTERS],
    ['eruptions', ['volcano']],
    ['named fires', ['wildfire']],
    ['moderate weather alerts', WEATHER],
  ],
  severe: [
    ['earthquakes from M 6.0', ['earthquake']],
    ['orange disaster alerts', DISASTERS],
    ['intense satellite hotspots', ['wildfire']],
    ['severe weather alerts', WEATHER],
  ],
  extreme: [
    ['earthquakes from M 8.5', ['earthquake']],
    ['red disaster alerts', DISASTERS],
    ['extreme weather alerts such as tornadoes', ['storm']],
  ],
};

/** What the minimum severity means, and each type that does not follow it. Tsunamis go by a level of their own. */
export function describeThresholds(settings: Settings): string {
  const scores = alertScores(settings);
  const follows = (type: HazardType) => scores[type] === BANDS[settings.alertMinSeverity].from;
  const examples = EXAMPLES[settings.alertMinSeverity].flatMap(([words, types]) => (types.some(follows) ? words : []));
  const exceptions = HAZARD_TYPES.filter((type) => type !== 'tsunami' && !follows(type)).map((type) => {
    const threshold = thresholdFor(type, settings);
    if (threshold === 'off') return `${HAZARD_LABELS[type]} is off`;
    return `${HAZARD_LABELS[type]} ${scores[type] === Infinity ? 'is hidden' : `alerts from ${BANDS[threshold].label}`}`;
  });
  return [
    examples.length > 0 && `${capitalised(nameList(examples, Infinity))}.`,
    exceptions.length > 0 && `By hazard type: ${nameList(exceptions, Infinity)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What the thresholds mean for the shaking and the wind at a place. */
export function describeReachThresholds(settings: Settings): string | undefined {
  const scores = alertScores(settings);
  const lowestBand = (type: HazardType) =>
    REACH_BANDS.filter(({ severity }) => BANDS[severity].from >= scores[type]).at(-1);
  const [shaking, wind] = [lowestBand('earthquake'), lowestBand('storm')];
  const effects = [
    shaking && `shaking from ${intensityLabel(shaking.intensity)}`,
    wind &&
      (wind.windKmh > 0
        ? `forecast cyclone winds from ${speedLabel(wind.windKmh, settings.units)}`
        : 'a cyclone’s possible path or winds'),
  ].filter(Boolean);
  if (effects.length === 0) return undefined;
  const timing = wind ? ` A cyclone is a quiet mention until it is ${SOUNDS_WITHIN_HOURS} hours away.` : '';
  return `Also what reaches your places, whatever its score or distance: ${effects.join(', and ')}.${timing}`;
}

/**
 * How many events of the day range the settings would have let through. The history adds those that have since left
 * the feeds or moved away, and tsunamis that reached a coast.
 */
export function countReaching(
  events: readonly HazardEvent[],
  history: AlertHistory,
  settings: Settings,
  now: number,
): number {
  const { nearbyRadiusKm, dayRange } = settings;
  const scores = alertScores(settings);

  function isLetThrough(event: HazardEvent): boolean {
    const isEnough = event.severityScore >= scores[event.type];
    if (!isEnough && !mayReach(event)) return false;
    return placesOf(settings).some(
      (place) =>
        (isEnough && distanceTo(event, place, nearbyRadiusKm)) ||
        concernOf(event, place, scores[event.type], nearbyRadiusKm, now),
    );
  }

  function wasLetThrough({ event, places, coast }: Notice): boolean {
    const minScore = scores[event.type];
    if (coast?.danger) return scoreOf(coast.danger) >= minScore;
    return places.some(
      ({ km = 0, reach }) =>
        (event.severityScore >= minScore && km <= nearbyRadiusKm) || (reach && BANDS[reach.severity].from >= minScore),
    );
  }

  const told = history
    .filter(({ firedMs }) => now - firedMs <= dayRange * DAY)
    .flatMap(({ notices }) => notices)
    .flatMap((notice) => (wasLetThrough(notice) || isLetThrough(notice.event) ? notice.event : []));
  const seen = new Set<string>();
  return [...events.filter(isLetThrough), ...told].filter(({ ids }) => {
    const isNew = !ids.some((id) => seen.has(id));
    ids.forEach((id) => seen.add(id));
    return isNew;
  }).length;
}
