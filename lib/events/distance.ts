import { countryAt, countryByCode } from '@lib/geo/countries';
import { distanceKm, KM_PER_DEGREE, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { nearestOnRing, ringHolds, unwrapRing, type Corner, type NearestPoint, type Ring } from '@lib/geo/rings';
import { countyAt, countyCentre, nearestOnCounty, outlineCodeOf, stateAt } from '@lib/geo/usAreas';
import type { Footprint, HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';

/** To the event's nearest part. */
export interface EventDistance extends NearestPoint {
  /** The event's area holds the place. */
  readonly inside: boolean;
}

type Position = LatLon & { readonly countryCode?: string };
type Placed = Pick<HazardEvent, 'type' | 'lat' | 'lon' | 'placement' | 'footprint'>;

/** Europe's drought lists Russia, and does not mean Vladivostok. */
const DROUGHT_COUNTRIES_KM = 2000;

const inside = (point: LatLon): EventDistance => ({ km: 0, inside: true, point });

export const countyOf = memoizeWeak((place: Position) => countyAt(place) ?? null);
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

function holds(corners: readonly Corner[], place: LatLon): boolean {
  const { ring, centre, radiusKm } = shapeOf(corners);
  return (
    distanceKm(place, centre) <= radiusKm &&
    ringHolds(ring, place.lat, centre.lon + wrapLongitude(place.lon - centre.lon))
  );
}

export function areaHolds({ polygons = [], holes = [], counties = [] }: Footprint, place: Position): boolean {
  const count = (rings: readonly Ring[]) => rings.filter((ring) => holds(ring, place)).length;
  return count(polygons) > count(holes) || counties.some((fips) => outlineCodeOf(fips) === countyOf(place));
}

function distanceToArea(area: Footprint, place: Position, withinKm: number): EventDistance | undefined {
  if (areaHolds(area, place)) return inside(place);
  const { polygons = [], holes = [], counties = [] } = area;
  let nearest: EventDistance | undefined;
  const limitKm = () => nearest?.km ?? withinKm;
  function consider(found: NearestPoint | undefined) {
    if (found && found.km <= limitKm()) nearest = { km: found.km, inside: false, point: found.point };
  }
  for (const corners of [...polygons, ...holes]) {
    const { ring, centre, radiusKm } = shapeOf(corners);
    if (distanceKm(place, centre) - radiusKm <= limitKm()) consider(nearestOnRing(ring, place));
  }
  for (const fips of counties) consider(nearestOnCounty(fips, place, limitKm()));
  return nearest;
}

/** Nothing when the event is beyond `withinKm`, or is given only for another state or country. */
export function distanceTo(event: Placed, place: Position, withinKm = Infinity): EventDistance | undefined {
  const { placement, footprint } = event;
  if (placement === 'state') return footprint?.state === stateOf(place) ? inside(place) : undefined;
  const isListed = footprint?.countries?.includes(countryOf(place) ?? '');
  if (placement === 'country') return isListed ? inside(place) : undefined;
  if (footprint?.polygons?.length || footprint?.counties?.some(countyCentre))
    return distanceToArea(footprint, place, withinKm);
  if (isListed && event.type === 'drought' && distanceKm(event, place) <= DROUGHT_COUNTRIES_KM) return inside(place);
  if (Math.abs(event.lat - place.lat) * KM_PER_DEGREE > withinKm) return undefined;
  const km = distanceKm(event, place);
  return km <= withinKm ? { km, inside: false, point: event } : undefined;
}
