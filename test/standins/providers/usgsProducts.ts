import { distanceKm, KM_PER_DEGREE, RADIANS, type LatLon } from '@lib/geo/distance';
import type { ShakeGrid } from '@lib/model/details';
import { bearingOf, patchAround, unevenness } from './shapes';
import type { ShakeMap, UsgsQuake } from './usgsSample';

const [COLUMNS, ROWS] = [61, 51];
const WEAK = 3;

const intensityAt = (km: number, { peak, weakAtKm }: ShakeMap) =>
  Math.max(1, peak - ((peak - WEAK) * Math.log(1 + (2 * km) / weakAtKm)) / Math.log(3));

const kmAt = (intensity: number, { peak, weakAtKm }: ShakeMap) =>
  (weakAtKm * (3 ** ((peak - intensity) / (peak - WEAK)) - 1)) / 2;

function gridAround(epicentre: LatLon, map: ShakeMap): ShakeGrid {
  const tall = map.weakAtKm / KM_PER_DEGREE;
  const wide = tall / Math.cos(epicentre.lat * RADIANS);
  const [west, south] = [epicentre.lon - wide, epicentre.lat - tall];
  const values = Array.from({ length: COLUMNS * ROWS }, (_, index) => {
    const lon = west + (2 * wide * (index % COLUMNS)) / (COLUMNS - 1);
    const point = { lon, lat: south + (2 * tall * Math.floor(index / COLUMNS)) / (ROWS - 1) };
    return Number(intensityAt(distanceKm(epicentre, point) / unevenness(bearingOf(epicentre, point)), map).toFixed(1));
  });
  return { west, east: west + 2 * wide, south, north: south + 2 * tall, columns: COLUMNS, rows: ROWS, values };
}

export const coverageOf = ({ west, east, south, north, columns, rows, values }: ShakeGrid) => ({
  type: 'Coverage',
  domain: { axes: { x: { start: west, stop: east, num: columns }, y: { start: south, stop: north, num: rows } } },
  ranges: { MMI: { type: 'NdArray', axisNames: ['y', 'x'], shape: [rows, columns], values } },
});

function contoursAround(epicentre: LatLon, map: ShakeMap) {
  const levels = Array.from({ length: Math.ceil(2 * (map.peak - WEAK)) }, (_, step) => WEAK + step / 2);
  const features = levels.map((value) => ({
    type: 'Feature',
    properties: { value, units: 'mmi' },
    geometry: { type: 'MultiLineString', coordinates: [patchAround(epicentre, kmAt(value, map))] },
  }));
  return { type: 'FeatureCollection', features };
}

/** A quake's files, by product and name. */
export function productsOf(quake: UsgsQuake): Record<string, Record<string, () => unknown>> {
  const { shakeMap, exposure } = quake;
  return {
    origin: {},
    ...(exposure && {
      losspager: { 'json/exposures.json': () => ({ population_exposure: { aggregated_exposure: exposure } }) },
    }),
    ...(shakeMap && {
      shakemap: {
        'download/coverage_mmi_low_res.covjson': () => coverageOf(shakeMap.grid ?? gridAround(quake, shakeMap)),
        'download/cont_mmi.json': () => contoursAround(quake, shakeMap),
      },
    }),
  };
}
