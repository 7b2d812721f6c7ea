import { distanceKm, KM_PER_DEGREE, type LatLon } from '@lib/geo/distance';
import type { ShakeGrid, Shaking } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';

/** The equation was fitted to no smaller quake, and to no greater distance. */
export const ESTIMATED_FROM_MAGNITUDE = 5;
const ESTIMATED_WITHIN_KM = 300;
/** What networks assume until they know better. It is shallow, so it errs towards stronger shaking. */
const USUAL_DEPTH_KM = 10;

/** Bilinear. Unknown points are left out, unless they make up half of the answer or more. */
function readGrid({ west, east, south, north, columns, rows, values }: ShakeGrid, { lat, lon }: LatLon) {
  const x = (((lon < west ? lon + 360 : lon) - west) / (east - west)) * (columns - 1);
  const y = ((lat - south) / (north - south)) * (rows - 1);
  if (!(x >= 0 && x <= columns - 1 && y >= 0 && y <= rows - 1)) return undefined;

  let [sum, known] = [0, 0];
  for (let row = Math.floor(y); row <= Math.ceil(y); row++) {
    for (let column = Math.floor(x); column <= Math.ceil(x); column++) {
      const value = values[row * columns + column];
      if (typeof value !== 'number') continue;
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      sum += weight * value;
      known += weight;
    }
  }
  return known > 0.5 ? sum / known : undefined;
}

/** Allen, Wald and Worden (2012), by the distance to the hypocentre. */
function predictIntensity(magnitude: number, km: number): number {
  const nearField = -0.209 + 2.042 * Math.exp(magnitude - 5);
  const farField = 0.078 * Math.max(0, Math.log(km / 50));
  return 2.085 + 1.428 * magnitude - 1.402 * Math.log(Math.hypot(km, nearField)) + farField;
}

/** How hard a quake shook a place. No answer means unknown, never unfelt. */
export function shakingAt(event: HazardEvent, place: LatLon): Shaking | undefined {
  const { type, placement, details, magnitude = 0, depthKm = USUAL_DEPTH_KM } = event;
  if (type !== 'earthquake' || placement !== 'point') return undefined;
  const mapped = details?.shakeGrid && readGrid(details.shakeGrid, place);
  if (mapped !== undefined) return { intensity: mapped, basis: 'shakemap' };

  if (magnitude < ESTIMATED_FROM_MAGNITUDE || depthKm > ESTIMATED_WITHIN_KM) return undefined;
  if (Math.abs(event.lat - place.lat) * KM_PER_DEGREE > ESTIMATED_WITHIN_KM) return undefined;
  const km = distanceKm(event, place);
  if (km > ESTIMATED_WITHIN_KM) return undefined;
  return { intensity: predictIntensity(magnitude, Math.hypot(km, depthKm)), basis: 'estimate' };
}

/** From I to X. Bands and words both go by it, so that they always agree. */
export const wholeIntensity = (intensity: number) => Math.min(10, Math.max(1, Math.round(intensity)));
