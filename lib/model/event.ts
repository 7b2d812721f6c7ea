import type { LatLon } from '@lib/geo/distance';
import type { TsunamiMessages } from './bulletin';
import type { EventDetails, QuakeImpact } from './details';
import type { Severity } from './severity';
import type { SourceId } from './sources';
import type { Danger } from './tsunamiLevels';

export const HAZARD_TYPES = [
  'earthquake',
  'tsunami',
  'wildfire',
  'storm',
  'flood',
  'volcano',
  'ice',
  'drought',
  'other',
] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const HAZARD_LABELS: Record<HazardType, string> = {
  earthquake: 'Earthquake',
  tsunami: 'Tsunami',
  wildfire: 'Wildfire',
  storm: 'Storm',
  flood: 'Flood',
  volcano: 'Volcano',
  ice: 'Ice',
  drought: 'Drought',
  other: 'Other',
};

export const DAY_RANGES = [7, 14, 30, 60, 90] as const;
export type DayRange = (typeof DAY_RANGES)[number];

/** What the position stands for: the spot itself, the middle of a wide area, or only a state or country. */
export type Placement = 'point' | 'area' | 'state' | 'country';

/** The ground that an event covers, where its source says. */
export interface Footprint {
  /** Outer rings of `[lon, lat]`. */
  polygons?: [number, number][][];
  /** Rings cut out of `polygons`. */
  holes?: [number, number][][];
  /** Five-digit FIPS codes. */
  counties?: string[];
  /** US postal code. */
  state?: string;
  /** ISO 3166 alpha-2 codes. */
  countries?: string[];
}

/** One area's own message within an area warning. */
export interface Segment extends Pick<Footprint, 'polygons' | 'holes' | 'counties'> {
  /** Set where the message is for forecast zones, which may be only a part of each of `counties`. */
  zones?: readonly { code: string; name: string }[];
  /** The counties or zones that the message names. */
  areaNames?: readonly string[];
  /** The band in this area, where it is below the event's. */
  severity?: Severity;
  onsetMs?: number;
  endsMs?: number;
  description?: string;
  instruction?: string;
}

/** The answer to "Why this score?". */
export interface ScoreBasis {
  source: SourceId;
  /** "Magnitude 8.8 × 10" */
  working: string;
  /** The agency's own word: "USGS impact estimate: red". */
  agencyWord?: string;
  /** What the other reports of a merged event came to. */
  lowerScores?: readonly { source: SourceId; score: number; agencyWord?: string }[];
}

export interface TrackPoint extends LatLon {
  timeMs: number;
  windKmh?: number;
}

/** Measurements stay metric numbers, so that the units setting can apply when they are shown. */
export interface Measures {
  windKmh?: number;
  peakWindKmh?: number;
  areaKm2?: number;
  firePowerMw?: number;
  detections?: number;
  droughtClass?: string;
  /** Percent of the area in `droughtClass` or worse. */
  droughtPercent?: number;
  /** The event was already under way when the source's record begins. */
  beganEarlier?: boolean;
}

/** Where the event lies from a named place: 84 km SW of Manila. */
export interface Offset {
  km: number;
  direction: string;
  from: string;
}

export interface Attribution {
  source: SourceId;
  sourceId: string;
  sourceUrl: string;
}

export interface TsunamiState {
  /** The highest level in force anywhere. */
  inForce?: Danger;
  /** Why nothing is in force: the issuers ended it, its bulletins stopped, or none could be read. */
  otherwise?: 'ended' | 'lapsed' | 'unread';
}

/**
 * One source's report, or several merged.
 * Hotspots and quakes work out most fields on demand, so copy an event with `copyOf` and never by spreading it.
 */
export interface HazardEvent extends LatLon {
  /** `source:sourceId` */
  readonly id: string;
  /** Every id that the event is known by, `id` included. */
  readonly ids: readonly string[];
  readonly source: SourceId;
  readonly sourceId: string;
  readonly sourceUrl: string;
  readonly alsoReportedBy: readonly Attribution[];

  readonly type: HazardType;
  /** Holds no distance, so it reads the same in either system of units. */
  readonly title: string;
  readonly description?: string;
  /** What the issuing agency tells people to do. */
  readonly instruction?: string;
  readonly status: 'open' | 'closed';
  /** Closed only because its source dropped it, without saying that it was over. */
  readonly unreported?: boolean;

  readonly startedAt: string;
  readonly updatedAt: string;
  readonly startedMs: number;
  /** Last activity: a quake's origin time, otherwise the latest observation. Ranking and the day range use it. */
  readonly activeMs: number;
  /** When the issuer expects the hazard to begin, and to stop. */
  readonly onsetMs?: number;
  readonly endsMs?: number;
  /** In every day range: an erupting volcano, a current drought, an alert still in force. */
  readonly ongoing?: boolean;

  readonly severity: Severity;
  readonly severityScore: number;
  readonly scoreBasis: ScoreBasis;

  readonly magnitude?: number;
  readonly depthKm?: number;
  readonly impactRadiusKm?: number;
  readonly tsunamiRisk: boolean;
  /** For a quake: a tsunami in its area, and whether it raised it, could raise one of its own, or neither. */
  readonly tsunamiLink?: { id: string; role: 'source' | 'risk' | 'bystander' };
  readonly tsunami?: TsunamiState;
  /** Too large for a snapshot, which leaves these two out. */
  readonly messages?: TsunamiMessages;
  readonly details?: EventDetails;
  readonly impact?: QuakeImpact;
  readonly measures?: Measures;
  readonly track?: readonly TrackPoint[];

  readonly placement: Placement;
  readonly footprint?: Footprint;
  /** Together they cover `footprint`. Where several hold a place, the first speaks for it. */
  readonly segments?: readonly Segment[];
  readonly offset?: Offset;
  readonly country?: string;
  readonly region?: string;
  readonly photoKey: string;

  /** Ids of other sources' reports that this one cites as the same event. */
  readonly cites?: readonly string[];
  /** GLIDE disaster number without its country ending: `EQ-2026-000083`. */
  readonly glide?: string;
  /** A cyclone's bare name: `Elida`. */
  readonly stormName?: string;
  /** Plural name shared by look-alikes that fold into one stack in a list: "Flood Warnings". */
  readonly stackName?: string;
}
