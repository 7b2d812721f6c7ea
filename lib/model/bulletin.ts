import * as v from 'valibot';
import { LatLon } from '@lib/geo/distance';
import { readonlyArray } from '@lib/util/fields';
import type { SourceId } from './sources';
import { Danger } from './tsunamiLevels';
import { CENTERS, type RegionId } from './tsunamiProducts';

export const Origin = v.object({
  ...LatLon.entries,
  timeMs: v.number(),
  /** Fit to follow "Tsunami from": "Kamchatka, Russia". */
  place: v.string(),
  /** Left out for a volcanic tsunami, whose bulletins carry a dummy. */
  magnitude: v.optional(v.number()),
  depthKm: v.optional(v.number()),
});
export type Origin = v.InferOutput<typeof Origin>;

/** A stretch of coast in a regional bulletin. */
export const Stretch = v.object({
  /** "Cape Mendocino, California to the Oregon/California border", "Hawaii" */
  name: v.string(),
  /** The bays, straits and islands that it lists by name, as worded: "the Pribilof Islands". */
  parts: v.optional(v.string()),
  /** Forecast zones: `CAZ101`. */
  zones: readonlyArray(v.string()),
  /** Its break points, where the bulletin places them. */
  ends: v.optional(v.pipe(v.tuple([LatLon, LatLon]), v.readonly())),
});
export type Stretch = v.InferOutput<typeof Stretch>;

/** One level in force: on a regional bulletin's stretch, or for an international bulletin's places. */
export const AlertedCoast = v.object({
  ...Danger.entries,
  stretch: v.optional(Stretch),
  /** As the bulletin names them, in title case: "Ecuador", "Howland and Baker", "Yap". */
  places: v.optional(readonlyArray(v.string())),
  /** The threat reaches only this far from the origin. */
  withinKm: v.optional(v.number()),
  /** There may be more places than these: the list was read from a fragment, or carried over from an earlier bulletin. */
  partial: v.optional(v.boolean()),
});
export type AlertedCoast = v.InferOutput<typeof AlertedCoast>;

/** A forecast point. */
export const Site = v.object({
  ...LatLon.entries,
  name: v.string(),
  region: v.optional(v.string()),
  /** The position in the bulletin's `coasts` of the level that holds here. Left out where none does. */
  coast: v.optional(v.number()),
  arrivalMs: v.optional(v.number()),
  forecastM: v.optional(v.number()),
});
export type Site = v.InferOutput<typeof Site>;

export const ObservedWave = v.object({
  name: v.string(),
  heightM: v.number(),
  timeMs: v.optional(v.number()),
  /** From a deep-sea buoy, so no guide to the height at a coast. */
  deepSea: v.boolean(),
});
export type ObservedWave = v.InferOutput<typeof ObservedWave>;

export const Bulletin = v.object({
  number: v.number(),
  issuedMs: v.number(),
  expiresMs: v.optional(v.number()),
  /** The official text's address. */
  url: v.string(),
  /**
   * `alert` has `coasts` in force. `ended` is the issuer's word that nothing is in force on this thread any more.
   * `unread` could not be fetched or understood, and changes no level.
   */
  kind: v.picklist(['alert', 'ended', 'information', 'unread']),
  origin: Origin,
  coasts: readonlyArray(AlertedCoast),
  /** Stretches whose alert this bulletin ends. */
  cancelled: readonlyArray(Stretch),
  sites: readonlyArray(Site),
  waves: readonlyArray(ObservedWave),
  /** The center's own conclusion, in a sentence or two. */
  statement: v.optional(v.string()),
  /** The center's own recommended actions, one to a line. */
  instruction: v.optional(v.string()),
  /** The first arrival that a regional bulletin's text gives for any of its coasts. */
  earliestArrivalMs: v.optional(v.number()),
  /** The places whose waves are forecast to stay under 0.3 m, named as in a threat's list. */
  belowThreat: v.optional(readonlyArray(v.string())),
  /** The full official text, if the device has it. */
  text: v.optional(v.string()),
});
export type Bulletin = v.InferOutput<typeof Bulletin>;

/** One center's bulletins of one product about one event. Each restates everything in force for that product. */
export const Thread = v.object({
  /** `ptwc/25210002/WEHW40` */
  id: v.string(),
  center: v.picklist(CENTERS),
  eventId: v.string(),
  product: v.string(),
  /** Oldest first, and never empty. */
  bulletins: v.pipe(v.array(Bulletin), v.nonEmpty(), v.readonly()),
  /** The center has answered for a day with neither a bulletin nor an ending. */
  lapsed: v.boolean(),
});
export type Thread = v.InferOutput<typeof Thread>;

export const newestOf = ({ bulletins }: Thread) => bulletins.at(-1)!;

/** The bulletin that speaks for the thread: the newest that could be read. */
export const currentOf = ({ bulletins }: Thread) => bulletins.filter(({ kind }) => kind !== 'unread').at(-1);

export const coastsInForce = (thread: Thread) => (thread.lapsed ? [] : (currentOf(thread)?.coasts ?? []));

/** One area's part of a regional bulletin, as the weather service passes it on. */
export interface Relay extends Danger {
  source: SourceId;
  /**
   * Expiring or leaving the weather service's list changes nothing. `ended` is the issuer's cancellation of the level.
   * `lapsed` means that the weather service has answered for a day with no newer word.
   */
  state: 'inForce' | 'ended' | 'lapsed';
  /** The product that it copies. */
  region: RegionId;
  zones: readonly string[];
  /** Five-digit FIPS codes of every county that its zones touch. */
  counties: readonly string[];
  /** Where its headline gives break points. */
  stretch?: Stretch;
  /** Its stretch, or else its counties. */
  name: string;
  arrivals: readonly { name: string; arrivalMs: number }[];
  earliestArrivalMs?: number;
  issuedMs: number;
  expiresMs?: number;
  url: string;
}

/** All that is held about one tsunami. */
export interface TsunamiMessages {
  /** Both centers' threads, information included. */
  threads: readonly Thread[];
  relays: readonly Relay[];
}
