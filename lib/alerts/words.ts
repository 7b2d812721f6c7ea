import { periodWords, reachHeadline, reachTimes } from '@lib/catalog/reachWords';
import { sourceNames } from '@lib/events/describe';
import { magnitudeLabel } from '@lib/events/report';
import { HERE } from '@lib/geo/place';
import { HAZARD_LABELS, type HazardType } from '@lib/model/event';
import { BANDS, type Severity } from '@lib/model/severity';
import { isAreaWarning, SOURCES } from '@lib/model/sources';
import { severityOfDanger } from '@lib/model/tsunamiLevels';
import { capitalised, counted, dotted, nameList, wholeNumber } from '@lib/util/text';
import { relativeTime } from '@lib/util/time';
import { distanceLabel, type Units } from '@lib/util/units';
import type { Alert } from './alert';
import { COAST_REASONS, coastNewsWords } from './coastWords';
import type { PastAlert } from './history';
import {
  changesIn,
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

export const worstBand = (bands: readonly Severity[]) =>
  bands.reduce((worst, band) => (BANDS[band].from > BANDS[worst].from ? band : worst));

/** "Covers Memphis · Until 2:17 PM; 84 km SW of Jackson". Places of which the same is said are named together. */
export function describePlaces(places: readonly PlaceTold[], units: Units, now: number): string {
  function describe({ reach, km = 0, direction }: PlaceTold, names: string) {
    if (!reach) return `${distanceLabel(km, units)} ${direction} of ${names}`;
    const doubt = reach.kind === 'partly' && `May include ${names}`;
    return dotted(reachHeadline(reach, names, units), doubt, reachTimes(reach, now));
  }
  const alike = new Map<string, PlaceTold[]>();
  for (const place of places.filter(({ reach, direction }) => reach ?? direction)) {
    const said = describe(place, '');
    alike.set(said, [...(alike.get(said) ?? []), place]);
  }
  return [...alike.values()].map((group) => describe(group[0]!, namesOf(group))).join('; ');
}

function nearbyWords({ event, places }: Notice, units: Units, now: number): Words {
  const leading = places.filter(({ concern }) => concern === places[0]?.concern);
  const severity = worstBand(leading.map(({ reach }) => reach?.severity ?? event.severity));
  const band = BANDS[severity].label;
  const what =
    event.type === 'earthquake' && event.magnitude !== undefined
      ? `${magnitudeLabel(event.magnitude)} earthquake`
      : event.title;
  // When a warning was sent says nothing of when it applies.
  const when = (isAreaWarning(event) && periodWords(event, now)) || relativeTime(event.activeMs, now);
  const hasOwnTimes = places.some(({ reach }) => reach && 'segment' in reach && reach.segment);
  return {
    title: what.startsWith(`${band} `) ? what : `${band}: ${what}`,
    body: dotted(describePlaces(places, units, now), !hasOwnTimes && when, sourceNames(event).join(' + ')),
    severity,
  };
}

function coastWords({ event, places }: Notice, coast: CoastTold, units: Units, now: number): Words {
  const { title, advice } = coastNewsWords(coast, namesOf(places), units);
  const { danger, issuedMs, unread, source = event.source } = coast;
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
  return `${place.reach ? 'at' : 'near'} ${nameOf(place)}`;
}

/** "it reached your threshold of Severe near Manila" */
export function reasonFor(facts: Facts, type: HazardType): string {
  const { places, coast } = facts;
  if (leadsWithChange(facts)) return 'it changed while on your watchlist';
  if (coast) return `${COAST_REASONS[coast.news]} ${namesOf(places)}`;
  const where = nameList([...new Set(places.map(whereItApplied))], Infinity);
  return `it reached ${thresholdWords(facts, type)} ${where}${isMention(facts) ? ', but was for another area' : ''}`;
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
