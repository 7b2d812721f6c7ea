import type { LatLon } from '@lib/geo/distance';
import { HOUR } from '@lib/util/time';

export interface CyclonePosition extends LatLon {
  timeMs: number;
  /** How far winds of 60, 90 and 120 km/h reach. */
  windKm: number[];
}

/** Half-days ahead. */
const FORECAST_STEPS = [1, 2, 3, 4, 6, 8, 10];

const WIND_FIELDS = [
  { from: 34, km: 140, perKnot: 1.8 },
  { from: 50, km: 70, perKnot: 1.3 },
  { from: 64, km: 35, perKnot: 0.9 },
];

const windKmAt = (knots: number) =>
  WIND_FIELDS.map(({ from, km, perKnot }) => (knots < from ? 0 : km + perKnot * (knots - from)));

/** Kind, name, GDACS level, countries, latest position, and the wind in knots at each advisory. */
const CYCLONES = [
  ['Typhoon', 'Marilag', 'Red', 'Philippines, Taiwan', 15.4, 124.6, [35, 45, 55, 70, 90, 110, 125, 130, 125]],
  ['Hurricane', 'Odalys', 'Orange', 'Jamaica, Cuba', 17.1, -76.2, [35, 40, 50, 60, 75, 85, 95]],
  ['Tropical Storm', 'Ximena', 'Green', '', 16.2, -117.5, [30, 35, 40, 50, 50]],
] as const;

/** Storms that GDACS and EONET both report. They come from the east, with an advisory every twelve hours. */
export const sampleCyclones = (now: number) =>
  CYCLONES.map(([kind, name, level, country, lat, lon, knots]) => {
    const earlier = knots.map((size, index) => {
      const back = knots.length - 1 - index;
      const position = { lat: lat - 0.9 * back + 0.045 * back ** 2, lon: lon + 1.7 * back };
      return { ...position, timeMs: now - (3 + 12 * back) * HOUR, size };
    });
    const latest = earlier.pop()!;
    const forecast = FORECAST_STEPS.map((step) => ({
      lat: lat + 0.5 * step + 0.02 * step ** 2,
      lon: lon - 1.5 * step + 0.04 * step ** 2,
      timeMs: latest.timeMs + 12 * step * HOUR,
      size: latest.size * (1 - 0.055 * step),
    }));
    const track = [...earlier, latest, ...forecast].map(({ size, ...point }) => ({ ...point, windKm: windKmAt(size) }));
    return { kind, name, level, country, earlier, latest, track };
  });
