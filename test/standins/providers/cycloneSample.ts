import { HOUR } from '@lib/util/time';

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
    return { kind, name, level, country, earlier, latest };
  });
