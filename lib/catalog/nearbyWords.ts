// What Nearby says of one place: what reaches it, and what the app cannot tell it.
import { countyOf } from '@lib/events/distance';
import { countryAt, countryByCode, countryInSentence } from '@lib/geo/countries';
import { directionFrom, distanceKm } from '@lib/geo/distance';
import type { NamedPoint } from '@lib/geo/place';
import { HAZARD_LABELS, HAZARD_TYPES, type HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isAreaWarning, SOURCE_IDS, SOURCES } from '@lib/model/sources';
import { briefAction, dangerLabel, levelName, NOT_SERVED } from '@lib/model/tsunamiWording';
import type { Settings } from '@lib/settings/settings';
import { serviceAt } from '@lib/tsunami/coast/shores';
import { dangerOf } from '@lib/tsunami/coast/status';
import { memoizeWeak } from '@lib/util/memoize';
import { capitalised, commaJoined, dotted, nameList } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import { distanceLabel, type Units } from '@lib/util/units';
import type { Reach } from './reach';
import { reachCaveat, reachHeadline, reachLabel, reachTimes } from './reachWords';

const SPOKEN: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

export const spokenDirection = (direction: string) => direction.replace(/./g, (letter) => SPOKEN[letter]!);

/** "2m ago", or "just now". */
export const ageWords = (ms: number, now: number) => relativeTime(ms, now).replace('now', 'just now');

const unbroken = (words: string) => words.replaceAll(' ', '\u00a0');

export interface Reaching {
  event: HazardEvent;
  reach: Reach;
}

function titleAndEffect({ event, reach }: Reaching, placeName: string, units: Units): [string, string] {
  if (reach.kind === 'shaking' || reach.kind === 'wind') return [event.title, reachLabel(reach, units)];
  if (reach.kind !== 'coast') {
    const caveat = reach.kind === 'inside' && reachCaveat(reach, event, placeName);
    // A warning's title goes on to name its whole area, which the place stands in for.
    const title = isAreaWarning(event) ? event.title.split(' · ')[0]! : event.title;
    return [title, caveat || reachHeadline(reach, placeName, units)];
  }
  // A tsunami's own title has the highest level anywhere, which need not be this coast's.
  const danger = dangerOf(reach.status);
  if (!danger) return ['Tsunami alert', `${reachLabel(reach, units)}. Read the bulletin`];
  const height = danger.band ? `${dangerLabel(danger, units)} possible. ` : '';
  return [levelName(danger.level), height + briefAction(danger.level)];
}

/** The lines of a card for an event that reaches the place, and the same for a screen reader. */
export function reachingWords(reaching: Reaching, place: NamedPoint, units: Units, now: number) {
  const { event, reach } = reaching;
  const [title, effect] = titleAndEffect(reaching, place.name, units);
  const when = reach.kind === 'shaking' ? ageWords(event.activeMs, now) : reachTimes(reach, now);
  const distance =
    (reach.kind === 'shaking' || reach.kind === 'wind') &&
    `${reach.kind === 'wind' ? 'now ' : ''}${distanceLabel(distanceKm(place, event), units)}`;
  const direction = directionFrom(place, event);
  const band = `${BANDS[reach.severity].label} at ${place.name}`;
  return {
    title,
    effect,
    detail: capitalised(dotted(when, distance && unbroken(`${distance} ${direction}`))),
    spoken: commaJoined(title, band, effect, when, distance && `${distance} ${spokenDirection(direction)}`),
  };
}

const DETAILS = [
  { type: 'storm', detail: 'forecast', effect: 'wind' },
  { type: 'earthquake', detail: 'ShakeMap', effect: 'shaking' },
];

/** A note on the cyclones without a forecast, and one on the quakes without a ShakeMap, each with its first event. */
export const unknownReachNotes = (events: readonly HazardEvent[], placeName: string) =>
  DETAILS.flatMap(({ type, detail, effect }) => {
    const ofType = events.filter((event) => event.type === type);
    const titles = ofType.map(({ title }) => title);
    const text = `No ${detail} for ${nameList(titles, 1)}. ${titles.length > 1 ? 'Their' : 'Its'} ${effect} at ${placeName} is unknown.`;
    return ofType[0] ? { event: ofType[0], text } : [];
  });

/** What the user's own settings keep off the screen. Empty when they keep nothing. */
export function leftOutNote({ enabledTypes, enabledSources }: Pick<Settings, 'enabledTypes' | 'enabledSources'>) {
  const types = HAZARD_TYPES.filter((type) => !enabledTypes.includes(type)).map((type) => HAZARD_LABELS[type]);
  const sources = SOURCE_IDS.filter((id) => !enabledSources.includes(id)).map((id) => SOURCES[id].shortName);
  const listed = (lead: string, names: string[]) => (names.length > 0 ? `${lead}: ${nameList(names, Infinity)}.` : []);
  return [listed('Hidden in Settings', types), listed('Switched off', sources)].flat().join(' ');
}

/** Which official warnings the app carries for a place. The weather service's go by US county. */
export const servicesAt = memoizeWeak((place: NamedPoint) => ({
  inUs: countyOf(place) !== null,
  coast: serviceAt(place),
}));

function ownerOfWarnings(place: NamedPoint): string {
  const country = countryByCode(place.countryCode ?? '') ?? countryAt(place);
  if (!country) return 'Local';
  const name = capitalised(countryInSentence(country.name));
  return `${name}’${name.endsWith('s') ? '' : 's'} own`;
}

/** The local warnings that the app never has for a place. */
export function notCarriedNote(place: NamedPoint): string {
  const { inUs, coast } = servicesAt(place);
  const warnings = inUs
    ? 'Local evacuation orders, air quality alerts and marine warnings'
    : `${ownerOfWarnings(place)} weather ${coast === 'inland' ? '' : 'and tsunami '}warnings`;
  return `${warnings} are not among Terrawake’s sources.${coast === 'unserved' ? ` ${NOT_SERVED}` : ''}`;
}
