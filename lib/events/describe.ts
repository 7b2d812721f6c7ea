import { distanceLabel, type Units } from '@lib/format/units';
import { commaJoined, dotted, nameList } from '@lib/format/words';
import { SOURCES } from '@lib/sources/profiles';
import { LEVEL_WORDS } from '@lib/tsunami/wording';
import { sourcesOf } from './identity';
import { HAZARD_LABELS, type HazardEvent, type Placement } from './model';
import { BANDS } from './severity';
import { eruptingSince } from './when';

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
