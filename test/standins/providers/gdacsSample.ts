import { KM_PER_DEGREE } from '@lib/geo/distance';
import type { Path } from '@lib/geo/thin';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { sampleCyclones, type CyclonePosition } from './cycloneSample';
import { patchAround } from './shapes';
import { calamaQuake } from './usgsSample';

type Level = 'Green' | 'Orange' | 'Red';

export interface GdacsAlert {
  type: 'EQ' | 'TC' | 'FL' | 'VO' | 'DR' | 'WF';
  id: number;
  level: Level;
  lat: number;
  lon: number;
  fromMs: number;
  toMs?: number;
  episodeLevel?: Level;
  current?: boolean;
  /** "ELIDA-26", or a volcano's name. */
  name?: string;
  /** Names, joined by commas. */
  country?: string;
  /** Magnitude, wind in km/h, burnt hectares or square kilometres of drought. */
  size?: number;
  depthKm?: number;
  usgsId?: string;
  glide?: string;
  /** Raise it when the track or outline changes. */
  episode?: number;
  /** A cyclone's positions, oldest first. Those after `toMs` are its forecast. */
  track?: CyclonePosition[];
  /** Of a flood, fire or drought. */
  outline?: Path;
  /** In a quake's or cyclone's worst zone, in a fire's area, or near a volcano. */
  people?: number;
  /** A flood's reported tolls. */
  sendai?: [name: string, count: number, region: string][];
}

const KMH_PER_KNOT = 1.852;

type Row = [
  type: GdacsAlert['type'],
  id: number,
  level: GdacsAlert['level'],
  country: string,
  lat: number,
  lon: number,
  beganDaysAgo: number,
  seenHoursAgo: number,
  more?: Partial<GdacsAlert>,
];

const SYLHET_TOLLS: GdacsAlert['sendai'] = [
  ['death', 9, 'Sunamganj'],
  ['death', 31, 'Sylhet Division'],
  ['displaced', 184_000, 'Sylhet Division'],
];

const ROWS: Row[] = [
  ['FL', 9002001, 'Red', 'Bangladesh, India', 24.9, 91.4, 9, 8, { sendai: SYLHET_TOLLS }],
  ['FL', 9002002, 'Orange', 'Brazil', -29.7, -52.1, 12, 20, { episodeLevel: 'Green' }],
  ['FL', 9002003, 'Green', 'Philippines', 15.1, 120.7, 4, 11],
  ['FL', 9002004, 'Green', 'Italy', 44.4, 11.9, 3, 27],
  ['FL', 9002005, 'Green', 'Nigeria', 7.8, 6.7, 19, 110, { current: false }],
  ['FL', 9002006, 'Orange', 'Mozambique', -19.6, 34.5, 52, 900, { current: false }],
  ['DR', 9003001, 'Orange', 'Kenya, Somalia, Ethiopia, Uganda, Djibouti', 2.2, 39.6, 160, 50, { size: 512000 }],
  ['DR', 9003002, 'Green', 'Spain, Portugal', 38.4, -5.6, 95, 50, { size: 118000, current: false }],
  ['WF', 9004001, 'Orange', 'Greece', 38.85, 23.3, 4, 10, { size: 18400, people: 2140 }],
  ['WF', 9004002, 'Green', 'Australia', -17.2, 126.4, 6, 30, { size: 9100 }],
  ['WF', 9004003, 'Green', 'Canada', 58.6, -121.9, 8, 16, { size: 12700 }],
  ['WF', 9004004, 'Green', 'Angola', -12.6, 20.1, 5, 34, { size: 6200 }],
  ['VO', 9005001, 'Orange', 'Indonesia', -8.542, 122.775, 2, 7, { name: 'Lewotobi', people: 96_500 }],
];

function calamaAlert(now: number): GdacsAlert {
  const { lat, lon, depthKm, timeMs } = calamaQuake(now);
  const apart = { lat: lat + 5 / KM_PER_DEGREE, lon, fromMs: timeMs + 10 * MINUTE };
  return { type: 'EQ', id: 9006001, level: 'Green', country: 'Chile', size: 6.2, people: 187_000, depthKm, ...apart };
}

const cycloneAlerts = (now: number) =>
  sampleCyclones(now).map(({ name, level, country, earlier, latest, track }, index): GdacsAlert => ({
    type: 'TC',
    id: 9001001 + index,
    name: `${name.toUpperCase()}-${new Date(now).getUTCFullYear() % 100}`,
    level,
    country,
    lat: latest.lat,
    lon: latest.lon,
    fromMs: earlier[0]!.timeMs,
    toMs: latest.timeMs,
    size: Math.max(...[...earlier, latest].map(({ size }) => size)) * KMH_PER_KNOT,
    track,
    people: country ? 2_300_000 / (index + 1) : undefined,
  }));

const FLOOD_KM2 = 15_000;

function outlineFor({ type, size = FLOOD_KM2, ...centre }: GdacsAlert) {
  return type === 'VO' ? undefined : patchAround(centre, Math.sqrt((type === 'WF' ? size / 100 : size) / Math.PI));
}

export const sampleAlerts = (now: number): GdacsAlert[] => [
  calamaAlert(now),
  ...cycloneAlerts(now),
  ...ROWS.map(([type, id, level, country, lat, lon, beganDaysAgo, seenHoursAgo, more]) => {
    const span = { fromMs: now - beganDaysAgo * DAY, toMs: now - seenHoursAgo * HOUR };
    const alert = { type, id, level, country, lat, lon, ...span, ...more };
    return { ...alert, outline: outlineFor(alert) };
  }),
];
