import states from '@assets/geo/us-states.json';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { createAreaGrid, nearestOutline, nearestOutlineOf, outlineOfPart, partAt } from './areaGrid';
import { countryAt } from './countries';
import { cellsAround } from './degreeGrid';
import { distanceKm, type LatLon } from './distance';
import type { NearestPoint, Ring } from './rings';

export interface UsState extends LatLon {
  /** Postal code. */
  readonly code: string;
  readonly fips: string;
  readonly name: string;
}

/** The radius is that of a circle around the centre that holds the whole county. */
export type CountyRow = [fips: string, lat: number, lon: number, radiusKm: number, name: string];

interface County extends LatLon {
  readonly fips: string;
  readonly radiusKm: number;
  readonly name: string;
}

/** The simplified outlines leave out beaches, harbours and small islands. */
const SHORE_ALLOWANCE_KM = 25;
/** Chugach and Copper River were one census area when the outlines were drawn. */
const FORMER_CODES = new Map([
  ['02063', '02261'],
  ['02066', '02261'],
]);

export const US_STATES: readonly UsState[] = states;

const statesByFips = lazy(() => new Map(US_STATES.map((state) => [state.fips, state])));
const countyGrid = createAreaGrid(() => require('@assets/geo/county-grid.json'));
const counties = lazy(() => {
  const rows: CountyRow[] = require('@assets/geo/counties.json');
  return new Map(
    rows.map((row) => [row[0], { fips: row[0], lat: row[1], lon: row[2], radiusKm: row[3], name: row[4] }]),
  );
});

const countyByFips = (fips: string): County | undefined => counties().get(outlineCodeOf(fips));
const stateOfCounty = (fips: string | undefined) => (fips ? statesByFips().get(fips.slice(0, 2)) : undefined);

const partsOf = memoizeWeak((county: County) =>
  cellsAround(countyGrid, county, county.radiusKm).flatMap(({ cell }) =>
    cell.filter((part) => part.areaId === county.fips),
  ),
);

/** The code that `countyAt` gives for a place in this county. */
export function outlineCodeOf(fips: string): string {
  return FORMER_CODES.get(fips) ?? fips;
}

/** Whether a forecast zone's code is one for waters: `PZZ530`. */
export const isMarineZone = (zone: string) => /^(A[MN]|GM|L[CEHMOS]|P[HKMSZ]|SL)/.test(zone);

export function stateByCode(postal: string): UsState | undefined {
  const code = postal.trim().toUpperCase();
  return US_STATES.find((state) => state.code === code);
}

export function stateAt(point: LatLon): UsState | undefined {
  return stateOfCounty(countyAt(point));
}

/** Strictly by the outlines, which spares the search along the shore that `stateAt` makes. */
export function stateHolding(point: LatLon): UsState | undefined {
  return stateOfCounty(partAt(countyGrid, point)?.areaId);
}

export function countyCentre(fips: string): LatLon | undefined {
  const county = countyByFips(fips);
  return county && { lat: county.lat, lon: county.lon };
}

/** The five-digit FIPS code of the county at a point or just off its shore, but never across a national border. */
export function countyAt(point: LatLon): string | undefined {
  const holding = partAt(countyGrid, point);
  if (holding) return holding.areaId;
  const fips = nearestOutline(countyGrid, point, SHORE_ALLOWANCE_KM)?.areaId;
  if (!fips) return undefined;
  const country = countryAt(point);
  return !country || country === countryAt(countyByFips(fips)!) ? fips : undefined;
}

/** The nearest point of a county's outline. Nothing for an unknown county, or one that is plainly beyond `withinKm`. */
export function nearestOnCounty(fips: string, point: LatLon, withinKm: number): NearestPoint | undefined {
  const county = countyByFips(fips);
  if (!county || distanceKm(point, county) - county.radiusKm > withinKm) return undefined;
  return nearestOutlineOf(partsOf(county), point);
}

/** How far the nearest county is: 0 within one, and infinite if none is within `withinKm`. */
export function kmToAnyCounty(point: LatLon, withinKm: number): number {
  return partAt(countyGrid, point) ? 0 : (nearestOutline(countyGrid, point, withinKm)?.km ?? Infinity);
}

/** A county's rings in each one-degree cell that it reaches. */
export function countyPieces(fips: string): Ring[][] {
  const county = countyByFips(fips);
  return county ? partsOf(county).map(outlineOfPart) : [];
}

/** "Shelby County". Alaska, DC, the territories and independent cities have no counties, and go by the bare name. */
export function countyName(fips: string): string | undefined {
  const name = countyByFips(fips)?.name;
  if (!name || /^(02|11|[67]\d|(24|29|32|51)[5-8])/.test(fips)) return name;
  return `${name} ${fips.startsWith('22') ? 'Parish' : 'County'}`;
}
