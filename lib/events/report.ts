import type { LatLon } from '@lib/geo/distance';
import { isOffshore } from '@lib/geo/land';
import { describePoint } from '@lib/geo/towns';
import type { HazardEvent } from '@lib/model/event';
import { severityOf, UNGRADED_SCORE, wholeScore } from '@lib/model/severity';
import type { SourceId } from '@lib/model/sources';

const SMALLEST_WITH_RADIUS = 3;

export function impactRadiusKm(magnitude: number | undefined): number | undefined {
  return magnitude !== undefined && magnitude >= SMALLEST_WITH_RADIUS ? 10 ** (0.5 * magnitude - 1.8) : undefined;
}

/** How much of the 1.0 to 10.0 scale bar is filled, from 0 to 1. */
export function magnitudeFill(magnitude: number): number {
  return Math.min(1, Math.max(0, (magnitude - 1) / 9));
}

export const magnitudeLabel = (magnitude: number) => `M ${magnitude.toFixed(1)}`;

const POINTS_PER_MAGNITUDE = 10;

export const scoreOfMagnitude = (magnitude: number) => wholeScore(magnitude * POINTS_PER_MAGNITUDE);

export const gradeByMagnitude = (magnitude: number) => ({
  score: scoreOfMagnitude(magnitude),
  working: `Magnitude ${magnitude.toFixed(1)} × ${POINTS_PER_MAGNITUDE}`,
});

/** Names the cut of the bundled Earth picture that is centred on a point. */
export const photoKeyOf = ({ lat, lon }: LatLon) => `earth/${Math.round(lat * 10) / 10},${Math.round(lon * 10) / 10}`;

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

function standardGrade({ agencyWord }: ReportFacts) {
  const reason = agencyWord
    ? 'The source grades this event on a scale of its own'
    : 'The source does not grade this event';
  return { score: UNGRADED_SCORE, working: `${reason}, so it gets the standard ${UNGRADED_SCORE}` };
}

const NOBODY_ELSE: HazardEvent['alsoReportedBy'] = [];

export function couldRaiseTsunami(
  facts: Pick<ReportFacts, 'type' | 'lat' | 'lon' | 'magnitude' | 'depthKm' | 'flaggedOffshore'>,
): boolean {
  // An unknown depth must not hide the badge.
  const { type, magnitude = 0, depthKm = 0, flaggedOffshore = false } = facts;
  return type === 'earthquake' && magnitude >= 6.5 && depthKm <= 70 && (flaggedOffshore || isOffshore(facts));
}

/** Every id that a record has had, the current one first. */
export const idsOfRecord = (source: SourceId, sourceId: string, formerSourceIds?: readonly string[]) =>
  formerSourceIds?.length
    ? [...new Set([sourceId, ...formerSourceIds])].map((known) => `${source}:${known}`)
    : [`${source}:${sourceId}`];

/** A base class for events that come by the thousand. It holds their constants once, where class fields are copied into each. */
export function sharing<Fields extends Partial<HazardEvent>>(fields: Fields) {
  const Shared = class {} as new () => Fields;
  Object.assign(Shared.prototype, fields);
  return Shared;
}

/** Completes a record into an event. A country or region that the source leaves out comes from the position. */
export function createReport(facts: ReportFacts): HazardEvent {
  const {
    source,
    sourceId,
    formerSourceIds,
    startedMs,
    activeMs,
    updatedMs = activeMs,
    grade = standardGrade(facts),
  } = facts;
  const ids = idsOfRecord(source, sourceId, formerSourceIds);
  const severityScore = wholeScore(grade.score);
  const place = facts.country && (facts.region || facts.placement === 'country') ? undefined : describePoint(facts);
  const country = facts.country ?? place?.country;
  // Written out in full so that every report has one shape, which an engine with no JIT reads several times faster.
  return {
    id: ids[0]!,
    ids,
    source,
    sourceId,
    sourceUrl: facts.sourceUrl,
    alsoReportedBy: NOBODY_ELSE,
    type: facts.type,
    title: facts.title,
    description: facts.description,
    instruction: facts.instruction,
    status: facts.status,
    unreported: facts.unreported,
    startedAt: new Date(startedMs).toISOString(),
    updatedAt: new Date(updatedMs).toISOString(),
    startedMs,
    activeMs,
    onsetMs: facts.onsetMs,
    endsMs: facts.endsMs,
    ongoing: facts.ongoing,
    severity: severityOf(severityScore),
    severityScore,
    scoreBasis: { source, working: grade.working, agencyWord: facts.agencyWord },
    magnitude: facts.magnitude,
    depthKm: facts.depthKm,
    impactRadiusKm: facts.type === 'earthquake' ? impactRadiusKm(facts.magnitude) : undefined,
    tsunamiRisk: couldRaiseTsunami(facts),
    tsunamiLink: facts.tsunamiLink,
    tsunami: facts.tsunami,
    messages: facts.messages,
    details: facts.details,
    impact: facts.impact,
    measures: facts.measures,
    track: facts.track,
    lat: facts.lat,
    lon: facts.lon,
    placement: facts.placement,
    footprint: facts.footprint,
    segments: facts.segments,
    offset: facts.offset,
    country,
    region: facts.region ?? (place?.country === country ? place?.region : undefined),
    photoKey: photoKeyOf(facts),
    cites: facts.cites,
    glide: facts.glide,
    stormName: facts.stormName,
    stackName: facts.stackName,
  } satisfies Record<keyof HazardEvent, unknown>;
}
