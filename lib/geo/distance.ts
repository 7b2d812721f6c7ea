import * as v from 'valibot';
import { Latitude, Longitude } from '@lib/util/fields';

export interface LatLon {
  readonly lat: number;
  readonly lon: number;
}

export const LatLon = v.object({ lat: Latitude, lon: Longitude });

const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

export function distanceKm(a: LatLon, b: LatLon): number {
  const halfLat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const halfLon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = halfLat * halfLat + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * halfLon * halfLon;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
type CompassPoint = (typeof COMPASS)[number];

export function directionFrom(origin: LatLon, target: LatLon): CompassPoint {
  const across = (target.lon - origin.lon) * RADIANS;
  const [fromLat, toLat] = [origin.lat * RADIANS, target.lat * RADIANS];
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across),
  );
  return COMPASS[(Math.round(bearing / (Math.PI / 4)) + 8) % 8]!;
}

/** Brings any longitude, or difference of longitudes, into -180 to 180. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}
