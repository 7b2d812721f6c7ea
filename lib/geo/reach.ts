import { rememberPer } from '@lib/async/remember';
import type { Footprint, HazardEvent } from '@lib/events/model';
import { countryAt, countryByCode } from './countries';
import { distanceKm, KM_PER_DEGREE, type LatLon, wrapLongitude } from './distance';
import { type Corner, nearestOnRing, ringHolds, unwrapRing } from './rings';
import { countyAt, countyCentre, kmToCounty, outlineCodeOf, stateAt } from './usAreas';

export interface Reach {
  readonly km: number;
  /** The event's area holds the place. */
  readonly inside: boolean;
}

type Place = LatLon & { readonly countryCode?: string };
type Placed = Pick<HazardEvent, 'lat' | 'lon' | 'placement' | 'footprint'>;

const INSIDE: Reach = { km: 0, inside: true };

const countyOf = rememberPer((place: Place) => countyAt(place) ?? null);
const stateOf = rememberPer((place: Place) => stateAt(place)?.code ?? null);
const countryOf = rememberPer(
  (place: Place) => (countryByCode(place.countryCode ?? '') ?? countryAt(place))?.code ?? null,
);

const shapeOf = rememberPer((corners: readonly Corner[]) => {
  const ring = unwrapRing(corners);
  const points = ring.map((corner) => ({ lat: corner[1], lon: corner[0] }));
  const centre = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  return { ring, centre, radiusKm: points.reduce((km, point) => Math.max(km, distanceKm(centre, point)), 0) };
});

function reachOfArea({ polygons = [], counties = [] }: Footprint, place: Place, withinKm: number) {
  let km = Infinity;
  for (const polygon of polygons) {
    const { ring, centre, radiusKm } = shapeOf(polygon);
    if (distanceKm(place, centre) - radiusKm > Math.min(km, withinKm)) continue;
    if (ringHolds(ring, place.lat, centre.lon + wrapLongitude(place.lon - centre.lon))) return INSIDE;
    km = Math.min(km, nearestOnRing(ring, place)?.km ?? Infinity);
  }
  for (const fips of counties) {
    if (outlineCodeOf(fips) === countyOf(place)) return INSIDE;
    km = Math.min(km, kmToCounty(fips, place, Math.min(km, withinKm)));
  }
  return km <= withinKm && km < Infinity ? { km, inside: false } : undefined;
}

/** How far an event is from a place, measured to its nearest part. Nothing when that is beyond `withinKm`. */
export function reachOf(event: Placed, place: Place, withinKm = Infinity): Reach | undefined {
  const { placement, footprint } = event;
  if (placement === 'state') return footprint?.state === stateOf(place) ? INSIDE : undefined;
  if (placement === 'country') {
    const code = countryOf(place);
    return code && footprint?.countries?.includes(code) ? INSIDE : undefined;
  }
  if (footprint?.polygons?.length || footprint?.counties?.some(countyCentre))
    return reachOfArea(footprint, place, withinKm);
  if (Math.abs(event.lat - place.lat) * KM_PER_DEGREE > withinKm) return undefined;
  const km = distanceKm(event, place);
  return km <= withinKm ? { km, inside: false } : undefined;
}
