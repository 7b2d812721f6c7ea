import type { LatLon } from '@lib/geo/distance';
import type { WaveBand } from '@lib/model/tsunamiLevels';
import { HOUR } from '@lib/util/time';

export interface TsunamiQuake extends LatLon {
  timeMs: number;
  /** As the center words it: "70 miles S of Sand Point, Alaska". */
  location: string;
  magnitude: number;
  depthKm: number;
}

type Point = LatLon & { name: string };

export interface TsunamiSegment {
  level: 'Warning' | 'Advisory' | 'Watch' | 'Cancellation';
  /** A name, or the two break points. */
  coast: string | [Point, Point];
  /** In the weather service's shorthand: `HIZ001-003-006>007`. */
  zones: string;
}

export interface TsunamiSite extends Point {
  region: string;
  /** A position in the bulletin's `segments`. */
  segment?: number;
  arrivalMs?: number;
  forecastM?: number;
  observed?: { heightM: number; timeMs: number };
}

/** With no `segments`, `threats` or `final`, it is an information statement. */
export interface TsunamiBulletin {
  eventId: string;
  product: string;
  number: number;
  issuedMs: number;
  quake: TsunamiQuake;
  segments?: TsunamiSegment[];
  threats?: { band?: WaveBand; places: string[] }[];
  final?: boolean;
  sites?: TsunamiSite[];
  test?: boolean;
  /** Forms that are answered with 404. */
  without?: ('cap' | 'text' | 'json')[];
}

export const officeOf = ({ product }: TsunamiBulletin) => (/^(.EAK|WEXX|WEPA41)/.test(product) ? 'PAAQ' : 'PHEB');

export const senderOf = (bulletin: TsunamiBulletin) =>
  officeOf(bulletin) === 'PAAQ'
    ? 'NWS National Tsunami Warning Center Palmer AK'
    : 'NWS Pacific Tsunami Warning Center Honolulu HI';

/** `2026-07-20T14:20:00` */
export const stampOf = (ms: number) => new Date(ms).toISOString().slice(0, 19);

/** `201420` */
export const dayAndTimeOf = (ms: number) => stampOf(ms).slice(8, 16).replace(/\D/g, '');

export function folderOf(bulletin: TsunamiBulletin): string {
  const { quake, eventId, number, product } = bulletin;
  return `/events/${officeOf(bulletin)}/${stampOf(quake.timeMs).slice(0, 10).replace(/-/g, '/')}/${eventId}/${number}/${product}/`;
}

export const expiryOf = ({ issuedMs }: TsunamiBulletin) => issuedMs + 2.5 * HOUR;

export const zoneLineOf = (bulletin: TsunamiBulletin, { zones }: TsunamiSegment) =>
  `${zones}-${dayAndTimeOf(expiryOf(bulletin))}-`;

export const coastOf = ({ coast }: TsunamiSegment) =>
  typeof coast === 'string' ? coast : `${coast[0].name} to ${coast[1].name}`;

export function headlineOf(segment: TsunamiSegment): string {
  const where = `${typeof segment.coast === 'string' ? '' : 'the coastal areas from '}${coastOf(segment)}`;
  return segment.level === 'Cancellation'
    ? `The tsunami Advisory is cancelled for ${where}`
    : `A tsunami ${segment.level} is now in effect for ${where}`;
}

export const NO_DANGER = 'Based on all available data, there is no tsunami threat from this earthquake.';
