import { createAreaGrid, nearestOutline, partAt } from './areaGrid';
import type { LatLon } from './distance';
import type { NearestPoint } from './rings';

/** The Noto 2024 and Palu 2018 epicenters lie 3 and 11 km inland, and both raised tsunamis. */
const COASTAL_STRIP_KM = 15;

const land = createAreaGrid(() => require('@assets/geo/land-grid.json'));

/** The nearest point of any sea coast, from land or from sea. Lakes count as land, and the Caspian as sea. */
export function nearestShore(point: LatLon, withinKm: number): NearestPoint | undefined {
  const shore = nearestOutline(land, point, withinKm);
  return shore && { point: shore.point, km: shore.km };
}

/** At sea, or on the strip of land beside it. */
export function isOffshore(point: LatLon): boolean {
  return !partAt(land, point) || nearestShore(point, COASTAL_STRIP_KM) !== undefined;
}
