import { type LatLon, RADIANS } from '@lib/geo/distance';

/** Nearer the poles the projection's stretch is too uneven to undo by zooming out. */
const WIDEST_AT_LATITUDE = 65;

/**
 * The centre that a photo key names, and the scale at which a degree of latitude there spans `pointsPerDegree`.
 * Pictures then cover about the same ground wherever they are.
 */
export function cutOf(photoKey: string, pointsPerDegree: number): { centre: LatLon; worldWidth: number } {
  const [lat = 0, lon = 0] = photoKey.split(/[/,]/).slice(1).map(Number);
  const shrink = Math.cos(Math.min(Math.abs(lat), WIDEST_AT_LATITUDE) * RADIANS);
  return { centre: { lat, lon }, worldWidth: 360 * pointsPerDegree * shrink };
}
