import {
  couldRaiseTsunami,
  createReport,
  gradeByMagnitude,
  idsOfRecord,
  impactRadiusKm,
  magnitudeLabel,
  scoreOfMagnitude,
  sharing,
} from '@lib/events/report';
import { describePoint } from '@lib/geo/towns';
import type { QuakeImpact } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import { severityOf, UNGRADED_SCORE, type Severity } from '@lib/model/severity';
import { memoizeWeak } from '@lib/util/memoize';
import {
  DEPTH,
  FELT_REPORTS,
  HAS_SHAKEMAP,
  ID,
  INTENSITY,
  LAT,
  LON,
  MAGNITUDE,
  OTHER_IDS,
  PAGE,
  PAGER,
  PLACE,
  TIME,
  TSUNAMI_FLAG,
  UPDATED,
  usualPageOf,
  type QuakeRow,
} from './parse';
import { readPlace } from './place';

const SAME_FOR_EVERY_QUAKE = {
  source: 'usgs',
  type: 'earthquake',
  status: 'open',
  placement: 'point',
  alsoReportedBy: [],
} as const;

function titleOf(magnitude: number | null, where: string | undefined): string {
  if (magnitude === null) return where ? `Earthquake · ${where}` : 'Earthquake';
  return `${magnitudeLabel(magnitude)} · ${where ?? 'Earthquake'}`;
}

const wordsOf = memoizeWeak((row: QuakeRow) => {
  const { [ID]: id, [LAT]: lat, [LON]: lon, [MAGNITUDE]: magnitude, [PAGER]: pager } = row;
  const { label, country, region, offset } = readPlace(row[PLACE]);
  return createReport({
    sourceId: id,
    sourceUrl: row[PAGE] || usualPageOf(id),
    title: titleOf(magnitude, label || describePoint({ lat, lon }).country),
    lat,
    lon,
    country,
    region,
    offset,
    startedMs: row[TIME],
    activeMs: row[TIME],
    updatedMs: row[UPDATED],
    grade: magnitude === null ? undefined : gradeByMagnitude(magnitude),
    agencyWord: pager && pager !== 'pending' ? `USGS impact estimate: ${pager}` : undefined,
    ...SAME_FOR_EVERY_QUAKE,
  });
});

/** Ninety days hold thousands of these, so a quake holds its numbers and is put into words only when shown or searched. */
class Quake extends sharing(SAME_FOR_EVERY_QUAKE) implements HazardEvent {
  readonly id: string;
  readonly ids: readonly string[];
  readonly lat: number;
  readonly lon: number;
  readonly startedMs: number;
  readonly activeMs: number;
  readonly magnitude: number | undefined;
  readonly depthKm: number | undefined;
  readonly severityScore: number;
  readonly severity: Severity;
  private readonly row: QuakeRow;

  constructor(row: QuakeRow) {
    super();
    const magnitude = row[MAGNITUDE];
    this.ids = idsOfRecord(this.source, row[ID], row[OTHER_IDS]);
    this.id = this.ids[0]!;
    this.lat = row[LAT];
    this.lon = row[LON];
    this.startedMs = this.activeMs = row[TIME];
    this.magnitude = magnitude ?? undefined;
    this.depthKm = row[DEPTH] ?? undefined;
    this.severityScore = magnitude === null ? UNGRADED_SCORE : scoreOfMagnitude(magnitude);
    this.severity = severityOf(this.severityScore);
    this.row = row;
  }

  get sourceId() {
    return this.row[ID];
  }

  get impactRadiusKm() {
    return impactRadiusKm(this.magnitude);
  }

  get tsunamiRisk() {
    const { type, lat, lon, magnitude, depthKm, row } = this;
    return couldRaiseTsunami({ type, lat, lon, magnitude, depthKm, flaggedOffshore: row[TSUNAMI_FLAG] === 1 });
  }

  get impact(): QuakeImpact | undefined {
    const { [INTENSITY]: intensity, [FELT_REPORTS]: felt, [HAS_SHAKEMAP]: hasShakeMap, [PAGER]: pager } = this.row;
    if (!(intensity || felt || hasShakeMap || pager)) return undefined;
    return {
      maxIntensity: intensity || undefined,
      hasShakeMap: hasShakeMap === 1,
      feltReports: felt || undefined,
      pager: pager || undefined,
    };
  }

  get title() {
    return wordsOf(this.row).title;
  }

  get country() {
    return wordsOf(this.row).country;
  }

  get region() {
    return wordsOf(this.row).region;
  }

  get offset() {
    return wordsOf(this.row).offset;
  }

  get sourceUrl() {
    return wordsOf(this.row).sourceUrl;
  }

  get startedAt() {
    return wordsOf(this.row).startedAt;
  }

  get updatedAt() {
    return wordsOf(this.row).updatedAt;
  }

  get scoreBasis() {
    return wordsOf(this.row).scoreBasis;
  }

  get photoKey() {
    return wordsOf(this.row).photoKey;
  }
}

export const quakeEvent = memoizeWeak((row: QuakeRow): HazardEvent => new Quake(row));
