import type { LatLon } from '@lib/geo/distance';
import type { Danger } from './tsunamiLevels';
import type { Center } from './tsunamiProducts';

export interface Origin extends LatLon {
  timeMs: number;
  /** Fit to follow "Tsunami from": "Kamchatka, Russia". */
  place: string;
  /** Left out for a volcanic tsunami, whose bulletins carry a dummy. */
  magnitude?: number;
  depthKm?: number;
}

/** A stretch of coast in a regional bulletin. */
export interface Stretch {
  /** "Cape Mendocino, California to the Oregon/California border", "Hawaii" */
  name: string;
  /** Forecast zones: `CAZ101`. */
  zones: readonly string[];
  /** Its break points, where the bulletin places them. */
  ends?: readonly [LatLon, LatLon];
}

/** One level in force: on a regional bulletin's stretch, or for an international bulletin's places. */
export interface AlertedCoast extends Danger {
  stretch?: Stretch;
  /** As the bulletin names them, in title case: "Ecuador", "Howland and Baker", "Yap". */
  places?: readonly string[];
  /** The threat reaches only this far from the origin. */
  withinKm?: number;
  /** There may be more places than these: the list was read from a fragment, or carried over from an earlier bulletin. */
  partial?: boolean;
}

/** A forecast point. */
export interface Site extends LatLon {
  name: string;
  region?: string;
  /** The position in the bulletin's `coasts` of the level that holds here. Left out where none does. */
  coast?: number;
  arrivalMs?: number;
  forecastM?: number;
}

export interface ObservedWave {
  name: string;
  heightM: number;
  timeMs?: number;
  /** From a deep-sea buoy, so no guide to the height at a coast. */
  deepSea: boolean;
}

export interface Bulletin {
  number: number;
  issuedMs: number;
  expiresMs?: number;
  /** The official text's address. */
  url: string;
  /**
   * `alert` has `coasts` in force. `ended` is the issuer's word that nothing is in force on this thread any more.
   * `unread` could not be fetched or understood, and changes no level.
   */
  kind: 'alert' | 'ended' | 'information' | 'unread';
  origin: Origin;
  coasts: readonly AlertedCoast[];
  /** Stretches whose alert this bulletin ends. */
  cancelled: readonly Stretch[];
  sites: readonly Site[];
  waves: readonly ObservedWave[];
  /** The center's own conclusion, in a sentence or two. */
  statement?: string;
  /** The full official text, if the device has it. */
  text?: string;
}

/** One center's bulletins of one product about one event. Each restates everything in force for that product. */
export interface Thread {
  /** `ptwc/25210002/WEHW40` */
  id: string;
  center: Center;
  eventId: string;
  product: string;
  /** Oldest first, and never empty. */
  bulletins: readonly Bulletin[];
  /** The center has answered for a day with neither a bulletin nor an ending. */
  lapsed: boolean;
}

export const newestOf = ({ bulletins }: Thread) => bulletins.at(-1)!;

/** The bulletin that speaks for the thread: the newest that could be read. */
export const currentOf = ({ bulletins }: Thread) => bulletins.filter(({ kind }) => kind !== 'unread').at(-1);

export const coastsInForce = (thread: Thread) => (thread.lapsed ? [] : (currentOf(thread)?.coasts ?? []));

/** A tsunami alert as the weather service passes it on. */
export interface Relay extends Danger {
  center?: Center;
  zones: readonly string[];
  /** Five-digit FIPS codes. */
  counties: readonly string[];
  /** The states that it covers. */
  name: string;
  startedMs: number;
  issuedMs: number;
  /** Still on the weather service's active list. Leaving it is not an all-clear. */
  listed: boolean;
  url: string;
}

/** All that is held about one tsunami. */
export interface TsunamiMessages {
  /** Both centers' threads, information included. */
  threads: readonly Thread[];
  relays: readonly Relay[];
}
