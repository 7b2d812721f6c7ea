import { KM_PER_DEGREE, RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { Path } from '@lib/geo/thin';

const TURN = 2 * Math.PI;
const CORNERS = 48;

/** In radians, clockwise from north. */
export const bearingOf = (from: LatLon, to: LatLon) =>
  Math.atan2(wrapLongitude(to.lon - from.lon) * Math.cos(from.lat * RADIANS), to.lat - from.lat);

function cornerAt({ lat, lon }: LatLon, km: number, bearing: number): Path[number] {
  const degrees = km / KM_PER_DEGREE;
  const east = (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS);
  return [Number(wrapLongitude(lon + east).toFixed(4)), Number((lat + degrees * Math.cos(bearing)).toFixed(4))];
}

const closed = (corners: Path): Path => [...corners, corners[0]!];

/** How far a natural shape reaches on a bearing, as a share of its radius: from 0.8 to 1.2. */
export const unevenness = (bearing: number) =>
  1 + 0.12 * Math.cos(2 * bearing - 0.6) + 0.05 * Math.sin(3 * bearing) + 0.03 * Math.cos(7 * bearing);

export function ringAround(centre: LatLon, km: number, share: (bearing: number) => number = () => 1): Path {
  const bearings = Array.from({ length: CORNERS }, (_, index) => (index / CORNERS) * TURN);
  return closed(bearings.map((bearing) => cornerAt(centre, km * share(bearing), bearing)));
}

export const patchAround = (centre: LatLon, km: number) => ringAround(centre, km, unevenness);

/** The ground that a circle sweeps as it moves and changes size along a gentle curve. */
export function swath(circles: readonly (LatLon & { km: number })[]): Path {
  const leftSideAndEnd = (stops: typeof circles) =>
    stops.flatMap((stop, index) => {
      const heading = bearingOf(stops[index - 1] ?? stop, stops[index + 1] ?? stop);
      const length = index === stops.length - 1 ? CORNERS / 2 : 1;
      return Array.from({ length }, (_, step) => cornerAt(stop, stop.km, heading + (step / CORNERS - 0.25) * TURN));
    });
  if (circles.length === 1) return ringAround(circles[0]!, circles[0]!.km);
  return closed([...leftSideAndEnd(circles), ...leftSideAndEnd([...circles].reverse())]);
}
