import { periodWords, reachDetails, reachHeadline, reachLabel, shakingInBrief } from '@lib/catalog/reachWords';
import { sourceNames } from '@lib/events/describe';
import { magnitudeLabel } from '@lib/events/report';
import { HERE } from '@lib/geo/place';
import { timeZoneAt } from '@lib/geo/timeZone';
import { HAZARD_LABELS, type HazardType } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isAreaWarning, SOURCES } from '@lib/model/sources';
import { severityOfDanger } from '@lib/model/tsunamiLevels';
import { capitalised, counted, dotted, nameList, wholeNumber } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import { distanceLabel, type Units } from '@lib/util/units';
import type { Alert } from './alert';
import { COAST_REASONS, coastNewsWords } from './coastWords';
import { SOUNDS_WITHIN_HOURS } from './concern';
import type { PastAlert } from './history';
import {
  bandOf,
  changesIn,
  isEffect,
  isMention,
  isQuiet,
  leadsWithChange,
  type CoastTold,
  type Facts,
  type Notice,
  type PlaceTold,
  type Summary,
} from './notice';

type Words = Pick<Alert, 'title' | 'body' | 'severity'>;

export const nameOf = ({ point, ids }: PlaceTold) =>
  point?.name ?? (ids[0] === HERE ? 'where you were' : 'a place that you had saved');

const namesOf = (places: readonly PlaceTold[]) => nameList(places.map(nameOf), Infinity);

function describePlace(place: PlaceTold, names: string, units: Units, now: number, title?: string): string {
  const { reach, km = 0, direction, outsideForecast } = place;
  const bearing = km < 1 ? `At ${names}` : `${distanceLabel(km, units)} ${direction} of ${names}`;
  if (!reach) return outsideForecast ? `${bearing}, outside the forecast winds for now` : bearing;
  if (reach.kind === 'shaking') return `${bearing}: ${shakingInBrief(reach)}`;
  const headline = reachHeadline(reach, names, units);
  const doubt = reach.kind === 'partly' && `May include ${names}`;
  return dotted(headline !== title && headline, doubt, ...reachDetails(reach, units, now));
}

/**
 * "Covers Memphis · Until 2:17 PM; 84 km SW of Jackson". Places of which the same is said are named together, and what
 * `title` has said is left out.
 */
export function describePlaces(places: readonly PlaceTold[], units: Units, now: number, title?: string): string {
  const alike = new Map<string, PlaceTold[]>();
  for (const place of places.filter(({ reach, direction }) => reach ?? direction)) {
    const said = describePlace(place, '', units, now);
    alike.set(said, [...(alike.get(said) ?? []), place]);
  }
  return [...alike.values()].map((group) => describePlace(group[0]!, namesOf(group), units, now, title)).join('; ');
}

/** "Strong shaking in Cali and Palmira", where shaking or wind is the news. */
function effectHeadline(places: readonly PlaceTold[], units: Units): string | undefined {
  const { reach, concern } = places[0]!;
  if (!isEffect(reach) || concern === 'near') return undefined;
  const alike = places.filter(
    (place) => place.concern === concern && place.reach && reachLabel(place.reach, units) === reachLabel(reach, units),
  );
  return reachHeadline(reach, namesOf(alike), units);
}

function nearbyWords(notice: Notice, units: Units, now: number): Words {
  const { event, places } = notice;
  const severity = bandOf(notice);
  const band = BANDS[severity].label;
  const what =
    event.type === 'earthquake' && event.magnitude !== undefined
      ? `${magnitudeLabel(event.magnitude)} earthquake`
      : event.title;
  const effect = effectHeadline(places, units);
  // When a warning was sent says nothing of when it applies.
  const when =
    (isAreaWarning(event) && periodWords(event, now, timeZoneAt(places[0]?.point ?? event))) ||
    relativeTime(event.activeMs, now);
  const hasOwnTimes = places.some(({ reach }) => reach && 'segment' in reach && reach.segment);
  const where = describePlaces(places, units, now, effect);
  return {
    title: effect ?? (what.startsWith(`${band} `) ? what : `${band}: ${what}`),
    body: dotted(effect && what, where, !hasOwnTimes && when, sourceNames(event).join(' + ')),
    severity,
  };
}

function coastWords({ event, places }: Notice, coast: CoastTold, units: Units, now: number): Words {
  const { title, advice } = coastNewsWords(coast, namesOf(places), units);
  const { issuedMs, unread, source = event.source } = coast;
  const danger = coast.stillInForce ?? coast.danger;
  const grounds = dotted(event.title, relativeTime(issuedMs, now), SOURCES[source].shortName);
  return {
    title,
    body: `${advice} ${grounds}${unread ? `\n${unread.url}` : ''}`,
    severity: danger ? severityOfDanger(danger) : 'moderate',
  };
}

function noticeWords(notice: Notice, units: Units, now: number): Words {
  const { event, places, coast } = notice;
  const forPlaces = coast ? coastWords(notice, coast, units, now) : places[0] && nearbyWords(notice, units, now);
  if (forPlaces && !leadsWithChange(notice)) return forPlaces;
  const changes = dotted(...changesIn(notice).map(({ words }) => words), sourceNames(event).join(' + '));
  return {
    title: `Update: ${event.title}`,
    body: forPlaces ? `${changes}\n${forPlaces.title}. ${forPlaces.body}` : changes,
    severity: event.severity,
  };
}

/** "17 more alerts near Memphis", "12 Flood Warnings, 3 Red Flag Warnings and 2 others" */
function summaryWords({ count, kinds, places, watchlist, severity }: Summary): Words {
  const where = [places.length > 0 && `near ${nameList(places)}`, watchlist && 'on your watchlist'];
  const unnamed = kinds.reduce((left, kind) => left - kind.count, count);
  const names = kinds.map((kind) =>
    kind.count > 1 ? `${wholeNumber(kind.count)} ${kind.name}` : kind.name.replace(/ · (.+)/, ' ($1)'),
  );
  return {
    title: `${counted(count, 'more alert')} ${where.filter(Boolean).join(' or ')}`,
    body: nameList(unnamed > 0 ? [...names, counted(unnamed, 'other')] : names, Infinity),
    severity,
  };
}

function thresholdWords({ rule }: Facts, type: HazardType): string {
  if (!rule) return 'your threshold';
  const band = BANDS[rule.threshold].label;
  return rule.override
    ? `the threshold of ${band} that you set for “${HAZARD_LABELS[type]}”`
    : `your threshold of ${band}`;
}

function whereItApplied(place: PlaceTold): string {
  if (place.reach?.kind === 'partly') return `in parts of ${place.reach.county}`;
  return `${place.reach && place.concern !== 'near' ? 'at' : 'near'} ${nameOf(place)}`;
}

/** What met the threshold, which need not be the event's own score. */
function subjectOf({ places, rule }: Facts): string {
  const reach = places[0]?.reach;
  if (!isEffect(reach) || (rule && BANDS[reach.severity].from < BANDS[rule.threshold].from)) return 'it';
  return reach.kind === 'shaking' ? 'its shaking' : 'its forecast';
}

function whyQuiet({ concern, outsideForecast, followUp }: PlaceTold): string {
  if (followUp) return 'the storm had already sounded for being near';
  if (concern === 'ahead') return `the storm was more than ${SOUNDS_WITHIN_HOURS} hours away`;
  return outsideForecast ? 'its winds were forecast to pass elsewhere' : 'was for another area';
}

/** "it reached your threshold of Severe near Manila" */
export function reasonFor(facts: Facts, type: HazardType): string {
  const { places, coast, risen } = facts;
  if (leadsWithChange(facts)) return 'it changed while on your watchlist';
  if (coast) return `${COAST_REASONS[coast.news]} ${namesOf(places)}`;
  const where = nameList([...new Set(places.map(whereItApplied))], Infinity);
  const grounds = risen
    ? `it grew worse ${where} while on your watchlist`
    : `${subjectOf(facts)} reached ${thresholdWords(facts, type)} ${where}`;
  return isMention(facts) ? `${grounds}, but ${whyQuiet(places[0]!)}` : grounds;
}

const FOLDED = 'More than three alerts came at once, so the rest were gathered into one.';
const STORED_AGE = / · (now|\d+[mhd] ago)(?= · )/;

/** Words an alert for its notification, and again whenever the history shows it. */
export function wordAlert(alert: PastAlert, units: Units, now: number): Words & { reason: string; quiet: boolean } {
  const { worded, summary } = alert;
  if (worded) return { ...worded, body: worded.body.replace(STORED_AGE, '') };
  if (summary) return { ...summaryWords(summary), reason: FOLDED, quiet: true };
  const notice = alert.notices[0]!;
  const reason = `${capitalised(reasonFor(notice, notice.event.type))}.`;
  return { ...noticeWords(notice, units, now), reason, quiet: isQuiet(notice) };
}
