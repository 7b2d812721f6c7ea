import { countryAt, countryByCode } from '@lib/geo/countries';
import { distanceKm, KM_PER_DEGREE, wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { Place } from '@lib/geo/place';
import { nearestOnRing, ringHolds, unwrapRing, type Corner } from '@lib/geo/rings';
import { countyAt, countyCentre, kmToCounty, outlineCodeOf, stateAt } from '@lib/geo/usAreas';
import type { Footprint, HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { HOUR } from '@lib/util/time';
import { isSameEvent } from './identity';

export interface Reach {
  readonly km: number;
  /** The event's area holds the place. */
  readonly inside: boolean;
}

type Position = LatLon & { readonly countryCode?: string };
type Placed = Pick<HazardEvent, 'lat' | 'lon' | 'placement' | 'footprint'>;

const INSIDE: Reach = { km: 0, inside: true };

const countyOf = memoizeWeak((place: Position) => countyAt(place) ?? null);
const stateOf = memoizeWeak((place: Position) => stateAt(place)?.code ?? null);
const countryOf = memoizeWeak(
  (place: Position) => (countryByCode(place.countryCode ?? '') ?? countryAt(place))?.code ?? null,
);

const shapeOf = memoizeWeak((corners: readonly Corner[]) => {
  const ring = unwrapRing(corners);
  const points = ring.map((corner) => ({ lat: corner[1], lon: corner[0] }));
  const centre = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  return { ring, centre, radiusKm: points.reduce((km, point) => Math.max(km, distanceKm(centre, point)), 0) };
});

function reachOfArea({ polygons = [], counties = [] }: Footprint, place: Position, withinKm: number) {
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
export function reachOf(event: Placed, place: Position, withinKm = Infinity): Reach | undefined {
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

/** Events within a radius, nearest first. Those whose area holds the place are set apart, in rank order. */
export function eventsNear(events: readonly HazardEvent[], place: Place, radiusKm: number) {
  const reached: (Reach & { event: HazardEvent })[] = [];
  for (const event of events) {
    const reach = reachOf(event, place, radiusKm);
    if (reach) reached.push({ event, km: reach.km, inside: reach.inside });
  }
  reached.sort((a, b) => a.km - b.km);
  const where = (inside: boolean) => reached.filter((reach) => reach.inside === inside).map(({ event }) => event);
  return { covering: where(true), around: where(false) };
}

export const NEIGHBOURHOOD_KM = 300;
const WINDOW_MS = 48 * HOUR;

/** Other events within 300 km and 48 h either side, newest first. */
export function neighboursOf(event: HazardEvent, events: readonly HazardEvent[]): HazardEvent[] {
  const latitudeReach = NEIGHBOURHOOD_KM / KM_PER_DEGREE;
  return events
    .filter(
      (other) =>
        Math.abs(other.lat - event.lat) <= latitudeReach &&
        Math.abs(other.activeMs - event.activeMs) <= WINDOW_MS &&
        distanceKm(event, other) <= NEIGHBOURHOOD_KM &&
        !isSameEvent(event, other),
    )
    .sort((a, b) => b.activeMs - a.activeMs);
}
