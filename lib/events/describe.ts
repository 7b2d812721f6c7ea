import { commaJoined, dotted, nameList } from '@lib/format/words';
import { SOURCES } from '@lib/sources/profiles';
import { sourcesOf } from './identity';
import { HAZARD_LABELS, type HazardEvent } from './model';
import { BANDS } from './severity';

export const sourceNames = (event: HazardEvent) => sourcesOf(event).map((source) => SOURCES[source].shortName);

const traitsOf = (event: HazardEvent) => [
  event.type === 'other' ? (event.country ?? HAZARD_LABELS.other) : HAZARD_LABELS[event.type],
  event.type === 'earthquake' && event.tsunamiRisk && 'Tsunami risk',
  event.status === 'closed' && 'Closed',
];

/** "Earthquake · Tsunami risk" */
export const subtitleOf = (event: HazardEvent) => dotted(...traitsOf(event));

/** A row or marker as one sentence, for a screen reader. */
export const spokenSummary = (event: HazardEvent) =>
  commaJoined(
    event.title,
    ...traitsOf(event),
    `${BANDS[event.severity].label} ${event.severityScore}`,
    `reported by ${nameList(sourceNames(event))}`,
  );
