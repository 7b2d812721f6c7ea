import { countryByCode } from '@lib/geo/countries';
import { directionFrom, distanceKm } from '@lib/geo/distance';
import { HAZARD_LABELS, type HazardEvent, type Placement, type TrackPoint } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot, SOURCES } from '@lib/model/sources';
import { LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { lazy } from '@lib/util/memoize';
import { commaJoined, compareText, dotted, foldText, nameList, wholeNumber } from '@lib/util/text';
import { calendarDay, DAY, dayAndTime, HOUR, moment, relativeTime } from '@lib/util/time';
import { areaLabel, distanceLabel, speedLabel, type Units } from '@lib/util/units';
import { sourcesOf } from './identity';
import { timeThere } from './localTime';
import { reportedState, type EventState } from './status';
import { isTrackedCyclone } from './weatherKind';

// A bare date is read in UTC, or it would turn into the day before across the Americas.
const inUtc = (options: Intl.DateTimeFormatOptions) =>
  lazy(() => new Intl.DateTimeFormat(undefined, { month: 'short', timeZone: 'UTC', ...options }));
const months = inUtc({ year: 'numeric' });
const days = inUtc({ day: 'numeric', year: 'numeric' });
const daysOfYear = inUtc({ day: 'numeric' });
const minutes = inUtc({ day: 'numeric', year: 'numeric', hour: 'numeric', minute: '2-digit', timeZoneName: 'short' });

/** Sources write a bare date as midnight UTC. */
const hasOnlyADate = ({ activeMs, source, type }: HazardEvent) =>
  activeMs % DAY === 0 || (type === 'flood' && SOURCES[source].dateOnlyFloods);

/** "Erupting since Dec 2024". An eruption is dated by its start, so its age alone would make it look long over. */
export const eruptingSince = ({ type, ongoing, status, startedMs }: HazardEvent) =>
  type === 'volcano' && ongoing && status === 'open' ? `Erupting since ${months().format(startedMs)}` : undefined;

/** "From 6:00 PM", for an alert whose hazard is still to begin. */
export const onsetLabel = ({ onsetMs = 0, activeMs, status }: HazardEvent, now: number) =>
  status === 'open' && onsetMs > Math.max(now, activeMs) ? `From ${moment(onsetMs, now)}` : undefined;

const COMPASS_WORDS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };
const STATIONARY_KMH = 3;

/** By the leg that ends at the advisory, or for a new storm the one that starts there. */
function headingWords(track: readonly TrackPoint[], advisoryMs: number): string | undefined {
  const reached = track.filter(({ timeMs }) => timeMs <= advisoryMs).length;
  const [from, to] = track.slice(Math.max(0, reached - 2));
  if (!from || !to) return undefined;
  if (distanceKm(from, to) <= (STATIONARY_KMH * (to.timeMs - from.timeMs)) / HOUR) return 'almost stationary';
  return `moving ${directionFrom(from, to).replace(/./g, (letter) => COMPASS_WORDS[letter]!)}`;
}

/** "Advisory 6h ago · moving northwest" */
function advisoryLabel(event: HazardEvent, now: number): string {
  const { advisoryMs = event.activeMs, track = event.track ?? [] } = event.details?.forecast ?? {};
  return dotted(`Advisory ${relativeTime(advisoryMs, now)}`, headingWords(track, advisoryMs));
}

/** "1h ago · Jul 29, 1:24 PM". A quake is told by the clocks where it struck. */
export function whenLabel(event: HazardEvent, now: number): string {
  const { activeMs, endsMs = 0, status } = event;
  const age = relativeTime(activeMs, now);
  if (event.tsunami) return `Latest bulletin ${age}`;
  if (status === 'open' && isTrackedCyclone(event)) return advisoryLabel(event, now);
  const from = onsetLabel(event, now);
  const until = status === 'open' && endsMs > now && `until ${moment(endsMs, now)}`;
  if (from || until) return dotted(from ?? age, until);
  const there = event.type === 'earthquake' && event.placement === 'point' && timeThere(event, activeMs, now);
  const time = hasOnlyADate(event) ? days().format(activeMs) : there || dayAndTime(activeMs, now);
  return eruptingSince(event) ?? dotted(age, time);
}

export const sourceNames = (event: HazardEvent) => sourcesOf(event).map((source) => SOURCES[source].shortName);

/** "Extreme 88" */
export const bandAndScore = (event: HazardEvent) => `${BANDS[event.severity].label} ${event.severityScore}`;

export const STATE_LABELS: Record<EventState, string> = {
  open: 'Open',
  closed: 'Closed',
  unreported: 'No longer reported',
};

const TSUNAMI_ENDINGS = {
  ended: 'Alerts ended',
  lapsed: STATE_LABELS.unreported,
  unread: 'Bulletin could not be read',
};

export const tsunamiBadgeText = ({ tsunamiLink }: HazardEvent) =>
  tsunamiLink?.role === 'bystander' ? 'Tsunami alert in this area' : 'Tsunami risk';

/** Nothing for an event that is simply open. */
export function statusWords(event: HazardEvent, state = reportedState(event)): string | undefined {
  const { tsunami } = event;
  if (state === 'unreported') return isHotspot(event) ? 'Past detection' : STATE_LABELS.unreported;
  if (tsunami?.inForce) return `${LEVEL_WORDS[tsunami.inForce.level]} in force`;
  if (tsunami?.otherwise) return TSUNAMI_ENDINGS[tsunami.otherwise];
  return state === 'closed' ? STATE_LABELS.closed : undefined;
}

/** Has a word for every event. A hotspot is something seen once, so it is never "Open". */
export const stateLabel = (event: HazardEvent, state: EventState) =>
  statusWords(event, state) ?? (isHotspot(event) ? 'Detected' : STATE_LABELS.open);

/** Why an event that its source has dropped should not be taken at its word. */
export function unreportedNote({ unreported, source, type }: HazardEvent): string | undefined {
  if (!unreported) return undefined;
  const { shortName } = SOURCES[source];
  return type === 'earthquake'
    ? `${shortName} has withdrawn this report. It may have been a false detection, a duplicate or a far smaller quake.`
    : `${shortName} no longer lists this event, and has not said that it is over. This is its last report.`;
}

const traitsOf = (event: HazardEvent) => [
  !event.tsunami && (event.type === 'other' ? (event.country ?? HAZARD_LABELS.other) : HAZARD_LABELS[event.type]),
  event.tsunamiRisk && event.tsunamiLink?.role !== 'bystander' && tsunamiBadgeText(event),
  statusWords(event) ?? eruptingSince(event),
];

/** "Earthquake · Tsunami risk" */
export const subtitleOf = (event: HazardEvent) => dotted(...traitsOf(event));

/** A row or marker as one sentence, for a screen reader. */
export const spokenSummary = (event: HazardEvent) =>
  commaJoined(event.title, ...traitsOf(event), bandAndScore(event), `reported by ${nameList(sourceNames(event))}`);

const PLACEMENT_CAVEATS: Record<Placement, string | undefined> = {
  point: undefined,
  area: 'This covers a wider area. The marker shows roughly its middle.',
  state: 'The source names only the state, so the marker is at its centre.',
  country: 'The source names only the country, so the marker is at its centre.',
};

const degrees = (value: number, positive: string, negative: string) =>
  `${Math.abs(value).toFixed(2)}° ${value < 0 ? negative : positive}`;

export function describeLocation({ offset, region, country, lat, lon, placement }: HazardEvent, units: Units) {
  const nearby = offset && `${distanceLabel(offset.km, units)} ${offset.direction} of ${offset.from}`;
  return {
    place: commaJoined(nearby, region, country),
    position: PLACEMENT_CAVEATS[placement] ?? `${degrees(lat, 'N', 'S')}, ${degrees(lon, 'E', 'W')}`,
  };
}

/** By alphabet. */
export const countryNames = (codes: readonly string[] = []) =>
  codes.flatMap((code) => countryByCode(code)?.name ?? []).sort((a, b) => compareText(foldText(a), foldText(b)));

/** "Jan 7, 2027, 12:00 PM UTC", for a message that may be read anywhere and much later. */
export const fullTime = (ms: number) => minutes().format(ms);

export function shareMessage(event: HazardEvent, url = event.sourceUrl): string {
  const time = hasOnlyADate(event) ? days().format(event.activeMs) : fullTime(event.activeMs);
  const when = event.type === 'earthquake' ? time : !eruptingSince(event) && `As of ${time}`;
  const rating = `Rated ${BANDS[event.severity].label.toLowerCase()}, reported by ${nameList(sourceNames(event))}`;
  const sentences = [event.title, ...traitsOf(event), when, rating].filter(Boolean);
  return `${sentences.join('. ')}.\n${url}`;
}

/** A top wind takes in the forecast, unless it is that of a track that has none. */
const topWindName = ({ track, measures, details }: HazardEvent) =>
  !details?.forecast && track?.some(({ windKmh }) => windKmh === measures?.peakWindKmh)
    ? 'Highest past wind'
    : 'Highest wind, past or forecast';

/** When something that lasts began, which the time of its latest report does not tell. */
function startOf(event: HazardEvent) {
  const { type, startedMs, activeMs, segments, measures } = event;
  if (isTrackedCyclone(event)) return [{ name: 'Formed', value: daysOfYear().format(startedMs) }];
  if (type !== 'flood' && type !== 'drought') return [];
  // A warning can come days ahead of the water.
  if (segments) return [{ name: 'First issued', value: calendarDay(startedMs, activeMs) }];
  return [{ name: measures?.beganEarlier ? 'Began on or before' : 'Began', value: days().format(startedMs) }];
}

/** The measurements that an event has, in the user's units. */
export function figuresOf(event: HazardEvent, units: Units): { name: string; value: string }[] {
  const { magnitude, depthKm, impactRadiusKm, measures = {} } = event;
  const droughtClass = measures.droughtClass?.replace(/ drought$/, '');
  const figure = (name: string, amount: number | undefined, show: (amount: number, units: Units) => string) =>
    amount === undefined ? [] : [{ name, value: show(amount, units) }];
  return [
    ...figure('Magnitude', magnitude, (amount) => amount.toFixed(1)),
    ...figure('Depth', depthKm, (km) => distanceLabel(Math.max(0, km), units)),
    ...figure('Impact radius', impactRadiusKm, (km) => `~${distanceLabel(Math.max(1, km), units)}`),
    ...figure('Latest wind', measures.windKmh, speedLabel),
    ...figure(topWindName(event), measures.peakWindKmh, speedLabel),
    ...figure('Area', measures.areaKm2, areaLabel),
    ...figure('Fire power', measures.firePowerMw, (megawatts) => `${wholeNumber(megawatts)} MW`),
    ...figure(measures.detections === 1 ? 'Detection' : 'Detections', measures.detections, wholeNumber),
    ...(droughtClass ? [{ name: 'Drought class', value: droughtClass }] : []),
    ...figure('Of the state this dry', measures.droughtPercent, (percent) => `${wholeNumber(percent)}%`),
    ...startOf(event),
  ];
}
