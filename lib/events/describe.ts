import { HAZARD_LABELS, type HazardEvent, type Placement } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { SOURCES } from '@lib/model/sources';
import { LEVEL_WORDS } from '@lib/model/tsunamiWording';
import { lazy } from '@lib/util/memoize';
import { commaJoined, dotted, nameList, wholeNumber } from '@lib/util/text';
import { DAY, dayAndTime, moment, relativeTime } from '@lib/util/time';
import { areaLabel, distanceLabel, speedLabel, type Units } from '@lib/util/units';
import { sourcesOf } from './identity';

// A bare date is read in UTC, or it would turn into the day before across the Americas.
const inUtc = (options: Intl.DateTimeFormatOptions) =>
  lazy(() => new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric', timeZone: 'UTC', ...options }));
const [months, days] = [inUtc({}), inUtc({ day: 'numeric' })];

/** Sources write a bare date as midnight UTC. */
const hasOnlyADate = ({ activeMs, source, type }: HazardEvent) =>
  activeMs % DAY === 0 || (type === 'flood' && SOURCES[source].dateOnlyFloods);

/** "Erupting since Dec 2024". An eruption is dated by its start, so its age alone would make it look long over. */
export const eruptingSince = ({ type, ongoing, status, startedMs }: HazardEvent) =>
  type === 'volcano' && ongoing && status === 'open' ? `Erupting since ${months().format(startedMs)}` : undefined;

/** "1h ago · Jul 29, 1:24 PM" */
export function whenLabel(event: HazardEvent, now: number): string {
  const { activeMs, endsMs = 0, status } = event;
  const age = relativeTime(activeMs, now);
  if (event.tsunami) return `Latest bulletin ${age}`;
  if (status === 'open' && endsMs > now) return dotted(age, `until ${moment(endsMs, now)}`);
  return eruptingSince(event) ?? dotted(age, hasOnlyADate(event) ? days().format(activeMs) : dayAndTime(activeMs, now));
}

export const sourceNames = (event: HazardEvent) => sourcesOf(event).map((source) => SOURCES[source].shortName);

/** "Extreme 88" */
export const bandAndScore = (event: HazardEvent) => `${BANDS[event.severity].label} ${event.severityScore}`;

const TSUNAMI_ENDINGS = { ended: 'Alerts ended', lapsed: 'No longer reported', unread: 'Bulletin not yet read' };

export const tsunamiBadgeText = ({ tsunamiLink }: HazardEvent) =>
  tsunamiLink?.role === 'bystander' ? 'Tsunami alert in this area' : 'Tsunami risk';

/** Nothing for an event that is simply open. */
export function statusWords({ status, tsunami }: HazardEvent): string | undefined {
  if (tsunami?.inForce) return `${LEVEL_WORDS[tsunami.inForce.level]} in force`;
  return tsunami?.otherwise ? TSUNAMI_ENDINGS[tsunami.otherwise] : status === 'closed' ? 'Closed' : undefined;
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

export function shareMessage(event: HazardEvent): string {
  const rating = `Rated ${BANDS[event.severity].label.toLowerCase()}, reported by ${nameList(sourceNames(event))}`;
  const sentences = [event.title, ...traitsOf(event), rating].filter(Boolean);
  return `${sentences.join('. ')}.\n${event.sourceUrl}`;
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
    ...figure('Peak wind', measures.peakWindKmh, speedLabel),
    ...figure('Area', measures.areaKm2, areaLabel),
    ...figure('Fire power', measures.firePowerMw, (megawatts) => `${wholeNumber(megawatts)} MW`),
    ...figure(measures.detections === 1 ? 'Detection' : 'Detections', measures.detections, wholeNumber),
    ...(droughtClass ? [{ name: 'Drought class', value: droughtClass }] : []),
    ...figure('Of the state this dry', measures.droughtPercent, (percent) => `${wholeNumber(percent)}%`),
  ];
}
