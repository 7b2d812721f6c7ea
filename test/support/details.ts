import { wrapLongitude } from '@lib/geo/distance';
import { DAY } from '@lib/util/time';
import { NOON } from './events';

/** A ShakeMap with one intensity for three degrees around a point. */
export const evenGrid = (intensity, { lat, lon }) => ({
  ...{ west: lon - 3, east: lon + 3, south: lat - 3, north: lat + 3, columns: 2, rows: 2 },
  values: Array(4).fill(intensity),
});

/**
 * A cyclone that goes due west at 4° a day, from two days before its advisory until five days after. Its cone reaches 3°
 * to each side, and `winds` gives how many degrees each speed does.
 */
export function westwardForecast({ lat, lon }, { winds = { 60: 2, 90: 1, 120: 0.5 }, advisoryMs = NOON } = {}) {
  const lonOn = (day) => lon - 4 * day;
  const strip = (firstDay, lastDay, degrees) => {
    const [west, east] = [lonOn(lastDay) - degrees, lonOn(firstDay) + degrees].map(wrapLongitude);
    return [[west, east, east, west].map((corner, index) => [corner, lat + (index < 2 ? -degrees : degrees)])];
  };
  const areas = (firstDay, lastDay) =>
    Object.entries(winds).map(([kmh, degrees]) => ({
      windKmh: Number(kmh),
      polygons: strip(firstDay, lastDay, degrees),
    }));
  const days = [-2, -1, 0, 1, 2, 3, 4, 5];
  return {
    advisoryMs,
    track: days.map((day) => ({ lat, lon: wrapLongitude(lonOn(day)), timeMs: advisoryMs + day * DAY })),
    cone: strip(0.75, 5, 3),
    buffers: areas(-2, 5),
    rings: days.slice(2).flatMap((day) => areas(day, day).map((area) => ({ ...area, timeMs: advisoryMs + day * DAY }))),
  };
}
