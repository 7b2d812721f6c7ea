import { directionFrom, distanceKm, KM_PER_DEGREE, RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { PagerLevel, ShakeGrid } from '@lib/model/details';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { seededRandom } from './random';

/** Shaking that fades from `peak` at the epicentre to intensity III at about `weakAtKm`, where the grid ends. */
export interface ShakeMap {
  peak: number;
  weakAtKm: number;
  /** Served in place of the generated one. */
  grid?: ShakeGrid;
}

export interface UsgsQuake {
  id: string;
  mag: number | null;
  lat: number;
  lon: number;
  timeMs: number;
  /** "50 km S of Miyako, Japan" */
  place?: string;
  depthKm?: number;
  updatedMs?: number;
  formerIds?: string[];
  pager?: PagerLevel;
  /** People at each intensity from I to X. */
  exposure?: number[];
  shakeMap?: ShakeMap;
  felt?: number;
  tsunami?: boolean;
  /** "quarry blast", for what is not an earthquake. */
  type?: string;
}

type Zone = [town: string, lat: number, lon: number, reachKm: number, smallest: number];

const BUSY_THIS_WEEK: Zone[] = [
  ['Pāhala, Hawaii', 19.2, -155.48, 25, 2.5],
  ['Volcano, Hawaii', 19.44, -155.23, 20, 2.5],
  ['Iwaki, Japan', 37.05, 140.89, 90, 4.1],
  ['Katsuura, Japan', 35.15, 140.32, 70, 4.1],
  ['Calatagan, Philippines', 13.83, 120.63, 60, 4.1],
  ['Hinatuan, Philippines', 8.37, 126.33, 80, 4.3],
  ['Ridgecrest, CA', 35.62, -117.67, 30, 2.5],
  ['Hollister, CA', 36.85, -121.4, 25, 2.5],
];

const PLATE_EDGES: Zone[] = [
  ['Adak, Alaska', 51.88, -176.66, 120, 2.8],
  ['Anchor Point, Alaska', 59.78, -151.83, 70, 2.5],
  ['Ferndale, CA', 40.58, -124.26, 70, 2.6],
  ['Pinotepa Nacional, Mexico', 16.34, -98.05, 60, 4],
  ['Acajutla, El Salvador', 13.59, -89.83, 70, 4.1],
  ['Guánica, Puerto Rico', 17.97, -66.91, 20, 2.5],
  ['Atico, Peru', -16.21, -73.62, 70, 4.1],
  ['Coquimbo, Chile', -29.95, -71.34, 80, 4],
  ['Severo-Kurilsk, Russia', 50.68, 156.12, 150, 4.3],
  ['Hualien City, Taiwan', 23.98, 121.6, 45, 4.1],
  ['Tobelo, Indonesia', 1.73, 128.01, 120, 4.2],
  ['Bengkulu, Indonesia', -3.8, 102.27, 110, 4.3],
  ['Kokopo, Papua New Guinea', -4.34, 152.27, 140, 4.3],
  ['Port-Vila, Vanuatu', -17.74, 168.31, 110, 4.4],
  ['Neiafu, Tonga', -18.65, -173.98, 150, 4.3],
  ['Gisborne, New Zealand', -38.67, 178, 90, 4],
  ['Jurm, Afghanistan', 36.86, 70.83, 50, 4.1],
  ['Bandar Abbas, Iran', 27.19, 56.28, 80, 4.1],
  ['Ierapetra, Greece', 35.01, 25.74, 70, 4],
  ['Grindavík, Iceland', 63.84, -22.43, 30, 4],
];

/** GDACS reports this one too. */
export const calamaQuake = (now: number): UsgsQuake => ({
  id: 'us9000cala',
  mag: 6.2,
  place: '48 km NE of Calama, Chile',
  lat: -22.15,
  lon: -68.6,
  depthKm: 108,
  timeMs: now - 14 * HOUR,
  pager: 'yellow',
  shakeMap: { peak: 5.9, weakAtKm: 380 },
  exposure: [0, 0, 412_300, 689_100, 187_400, 1_250, 0, 0, 0, 0],
  felt: 96,
});

function notableQuakes(now: number): UsgsQuake[] {
  const offSandPoint = (id: string, mag: number, minutesAgo: number, lat: number, lon: number): UsgsQuake => {
    const place = placeOf('Sand Point, Alaska', { lat: 55.34, lon: -160.5 }, { lat, lon });
    return { id, mag, place, lat, lon, depthKm: 25, timeMs: now - minutesAgo * MINUTE };
  };
  return [
    {
      ...offSandPoint('us9000sand', 8.6, 95, 54.3, -160.6),
      pager: 'red',
      tsunami: true,
      shakeMap: { peak: 9.1, weakAtKm: 950 },
      exposure: [0, 0, 351_000, 44_800, 9_300, 1_150, 1_420, 980, 0, 0],
      felt: 612,
    },
    offSandPoint('us9000san1', 6.1, 71, 54.52, -159.94),
    offSandPoint('us9000san2', 5.4, 48, 54.18, -161.25),
    offSandPoint('us9000san3', 5.7, 26, 54.41, -160.31),
    offSandPoint('us9000san4', 4.8, 9, 54.09, -160.82),
    {
      id: 'us9000miya',
      mag: 7,
      place: '82 km E of Miyako, Japan',
      lat: 39.6,
      lon: 142.9,
      depthKm: 20,
      timeMs: now - 5 * HOUR,
      pager: 'green',
      shakeMap: { peak: 7.4, weakAtKm: 560 },
      exposure: [0, 0, 21_480_000, 9_735_000, 4_812_000, 596_000, 0, 0, 0, 0],
      felt: 1284,
    },
    calamaQuake(now),
  ];
}

function placeOf(name: string, town: LatLon, epicentre: LatLon): string {
  return `${Math.round(distanceKm(town, epicentre))} km ${directionFrom(town, epicentre)} of ${name}`;
}

export function sampleQuakes(now: number): UsgsQuake[] {
  const random = seededRandom(20_260_720);
  let count = 0;

  function quakeIn([name, lat, lon, reachKm, smallest]: Zone, fromDays: number, toDays: number): UsgsQuake {
    const degrees = ((0.15 + 0.85 * random()) * reachKm) / KM_PER_DEGREE;
    const bearing = random() * 2 * Math.PI;
    const epicentre = {
      lat: lat + degrees * Math.cos(bearing),
      lon: wrapLongitude(lon + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS)),
    };
    return {
      id: `us8${String(++count).padStart(7, '0')}`,
      mag: Math.round((smallest + 1.5 * random() ** 2) * 10) / 10,
      place: placeOf(name, { lat, lon }, epicentre),
      ...epicentre,
      depthKm: Math.round(4 + random() * reachKm * 0.6),
      timeMs: now - Math.round((fromDays + random() * (toDays - fromDays)) * DAY),
    };
  }

  const scatter = (zones: Zone[], each: number, fromDays: number, toDays: number) =>
    zones.flatMap((zone) => Array.from({ length: each }, () => quakeIn(zone, fromDays, toDays)));

  return [
    ...notableQuakes(now),
    ...scatter([['Miyako, Japan', 39.64, 141.95, 110, 4.2]], 3, 0.05, 0.2),
    ...scatter(BUSY_THIS_WEEK, 3, 0.02, 4),
    ...scatter(PLATE_EDGES, 2, 0.1, 6.8),
    ...scatter([...BUSY_THIS_WEEK, ...PLATE_EDGES], 3, 7.5, 89),
  ];
}
