import { isOffshore } from '@lib/geo/land';
import { describePoint } from '@lib/geo/naming';
import type { HazardEvent } from './model';
import { photoKeyOf } from './photoKey';
import { impactRadiusKm } from './quake';
import { severityOf, UNGRADED_SCORE, wholeScore } from './severity';

type Derived =
  | 'id'
  | 'ids'
  | 'alsoReportedBy'
  | 'startedAt'
  | 'updatedAt'
  | 'severity'
  | 'severityScore'
  | 'scoreBasis'
  | 'impactRadiusKm'
  | 'tsunamiRisk'
  | 'photoKey';

/** What an adapter knows about one record. */
export interface ReportFacts extends Omit<HazardEvent, Derived> {
  /** Other source ids that this record has had. */
  formerSourceIds?: readonly string[];
  /** When the record was revised, if that is not its last activity. */
  updatedMs?: number;
  /** Unrounded score and its working. Left out, the event is ungraded. */
  grade?: { score: number; working: string };
  agencyWord?: string;
  /** The source marks the quake as one at sea. */
  flaggedOffshore?: boolean;
}

const UNGRADED = {
  score: UNGRADED_SCORE,
  working: `The source does not grade this event, so it gets the standard ${UNGRADED_SCORE}`,
};
const NOBODY_ELSE: HazardEvent['alsoReportedBy'] = [];

function couldRaiseTsunami(facts: ReportFacts): boolean {
  // An unknown depth must not hide the badge.
  const { type, magnitude = 0, depthKm = 0, flaggedOffshore = false } = facts;
  return type === 'earthquake' && magnitude >= 6.5 && depthKm <= 70 && (flaggedOffshore || isOffshore(facts));
}

/** Completes a record into an event. A country or region that the source leaves out comes from the position. */
export function createReport(facts: ReportFacts): HazardEvent {
  const { formerSourceIds = [], updatedMs, grade = UNGRADED, agencyWord, flaggedOffshore, ...given } = facts;
  const { source, sourceId } = given;
  const id = `${source}:${sourceId}`;
  const severityScore = wholeScore(grade.score);
  const place = given.country && (given.region || given.placement === 'country') ? undefined : describePoint(given);
  const country = given.country ?? place?.country;
  return Object.assign(given, {
    id,
    ids: [id, ...formerSourceIds.filter((former) => former !== sourceId).map((former) => `${source}:${former}`)],
    alsoReportedBy: NOBODY_ELSE,
    startedAt: new Date(given.startedMs).toISOString(),
    updatedAt: new Date(updatedMs ?? given.activeMs).toISOString(),
    severity: severityOf(severityScore),
    severityScore,
    scoreBasis: { source, working: grade.working, agencyWord },
    impactRadiusKm: given.type === 'earthquake' ? impactRadiusKm(given.magnitude) : undefined,
    tsunamiRisk: couldRaiseTsunami(facts),
    country,
    region: given.region ?? (place?.country === country ? place?.region : undefined),
    photoKey: photoKeyOf(given),
  });
}
