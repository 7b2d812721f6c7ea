import * as v from 'valibot';
import type { LatLon } from '@lib/geo/distance';
import type { Origin } from '@lib/model/bulletin';
import { IsoTime, Latitude, lenient, Longitude, numberBetween } from '@lib/util/fields';
import { KM_PER_MILE, METRES_PER_FOOT } from '@lib/util/units';
import { originPlace } from './names';

/** A volcanic tsunami is dressed as a quake of this magnitude, with a depth to match. */
const DUMMY_MAGNITUDE = 1;
const Magnitude = numberBetween(0, 10);
const Depth = numberBetween(0, 1000);

function figure(range: v.GenericSchema<number>, value: unknown): number | undefined {
  const number = typeof value === 'string' ? parseFloat(value) : value;
  return v.is(range, number) ? number : undefined;
}

/** The centers write 1970 for a time that is not known. */
export function timeOf(stamp: unknown): number | undefined {
  const ms = v.parse(lenient(IsoTime), stamp);
  return ms && ms >= Date.UTC(1971, 0) ? ms : undefined;
}

export function pointAt(latitude: unknown, longitude: unknown): LatLon | undefined {
  const [lat, lon] = [figure(Latitude, latitude), figure(Longitude, longitude)];
  return lat === undefined || lon === undefined || (lat === 0 && lon === 0) ? undefined : { lat, lon };
}

interface OriginFields {
  point?: LatLon;
  timeMs?: number;
  location?: string;
  magnitude?: unknown;
  depth?: unknown;
  depthUnit?: string;
}

const inDegrees = ({ lat, lon }: LatLon) =>
  `${Math.abs(lat).toFixed(1)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lon).toFixed(1)}°${lon < 0 ? 'W' : 'E'}`;

export function originOf({ point, timeMs, location = '', depthUnit = '', ...size }: OriginFields): Origin | undefined {
  if (!point || !timeMs) return undefined;
  const origin: Origin = { ...point, timeMs, place: originPlace(location) || inDegrees(point) };
  const magnitude = figure(Magnitude, size.magnitude);
  const depth = figure(Depth, size.depth);
  if (magnitude !== undefined && magnitude <= DUMMY_MAGNITUDE) return origin;
  if (magnitude !== undefined) origin.magnitude = magnitude;
  if (depth !== undefined) origin.depthKm = /\bmi/i.test(depthUnit) ? Math.round(depth * KM_PER_MILE) : depth;
  return origin;
}

const MAX_HEIGHT_M = 100;

/** DART buoys, and the cabled sea-floor gauges off British Columbia. */
export const isDeepSea = (gauge: string) =>
  /^dart ?\d|^neptune(?! beach)|\bendeavour\b|^cascadia basin|^clayq\w+ slope/i.test(gauge);

/** Undefined for a height that cannot be right, and for a unit that is not known. */
export function inMetres(height: unknown, unit = ''): number | undefined {
  const scale = /^f(?:ee|oo)?t$/i.test(unit) ? METRES_PER_FOOT : /^m(?:et(?:er|re)s?)?$/i.test(unit) ? 1 : NaN;
  const metres = Math.round(Number(height) * scale * 100) / 100;
  return metres >= 0 && metres <= MAX_HEIGHT_M ? metres : undefined;
}

const ZONE_OR_RANGE = /^([A-Z]{2}[ZC])?(\d{3})(?:>(\d{3}))?$/;
const MAX_ZONES = 2000;

/** Reads a code such as `HIZ001-006>007-300134-`, which ends in a day and time. Undefined if any part is spoilt. */
export function readZones(code: string): string[] | undefined {
  const parts = code.replace(/\s/g, '').split('-').filter(Boolean);
  if (/^\d{6}$/.test(parts.at(-1) ?? '')) parts.pop();

  const zones: string[] = [];
  let prefix: string | undefined;
  for (const part of parts) {
    const [, state, first, last = first] = ZONE_OR_RANGE.exec(part) ?? [];
    prefix = state ?? prefix;
    if (!prefix || !first || Number(last) < Number(first) || zones.length > MAX_ZONES) return undefined;
    for (let zone = Number(first); zone <= Number(last); zone++) zones.push(prefix + String(zone).padStart(3, '0'));
  }
  return [...new Set(zones)];
}
