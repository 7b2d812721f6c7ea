import { distanceKm, type LatLon, RADIANS, wrapLongitude } from './distance';

export type Corner = readonly [lon: number, lat: number];
/** The last corner joins the first. Longitudes run on past 180 rather than jump. */
export type Ring = readonly Corner[];

export interface NearestPoint {
  point: LatLon;
  km: number;
}

export function ringHolds(ring: Ring, lat: number, lon: number): boolean {
  let inside = false;
  let from = ring[ring.length - 1]!;
  for (let index = 0; index < ring.length; index++) {
    const to = ring[index]!;
    const spansLatitude = from[1] > lat !== to[1] > lat;
    if (spansLatitude && lon < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) inside = !inside;
    from = to;
  }
  return inside;
}

/** Removes the jump from an outline that crosses the 180th meridian. */
export function unwrapRing(corners: readonly Corner[]): Ring {
  let previous = corners[0]?.[0] ?? 0;
  return corners.map((corner) => {
    previous = corner[0] + 360 * Math.round((previous - corner[0]) / 360);
    return [previous, corner[1]];
  });
}

/** The spot along each edge is chosen on a flat map around `origin`; its distance is measured on the globe. */
export function nearestOnRing(
  ring: Ring,
  origin: LatLon,
  skipsEdge?: (from: Corner, to: Corner) => boolean,
): NearestPoint | undefined {
  const squeeze = Math.cos(origin.lat * RADIANS) ** 2;
  let nearest: NearestPoint | undefined;
  for (let index = 0; index < ring.length; index++) {
    const from = ring[index]!;
    const to = ring[(index + 1) % ring.length]!;
    if (skipsEdge?.(from, to)) continue;
    const east = to[0] - from[0];
    const north = to[1] - from[1];
    const along = wrapLongitude(origin.lon - from[0]) * east * squeeze + (origin.lat - from[1]) * north;
    const share = along <= 0 ? 0 : Math.min(1, along / (east * east * squeeze + north * north));
    const point = { lat: from[1] + share * north, lon: wrapLongitude(from[0] + share * east) };
    const km = distanceKm(origin, point);
    if (!nearest || km < nearest.km) nearest = { point, km };
  }
  return nearest;
}
