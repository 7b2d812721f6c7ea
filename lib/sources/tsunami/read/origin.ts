import * as v from 'valibot';
import { KM_PER_MILE } from '@lib/format/units';
import type { LatLon } from '@lib/geo/distance';
import type { Origin } from '@lib/tsunami/bulletin';
import { IsoTime, Latitude, lenient, Longitude, numberBetween } from '../../parse/fields';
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
