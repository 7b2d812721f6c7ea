import { lazy } from '@lib/async/remember';
import { countryByCode } from './countries';
import { createDegreeGrid, nearestInGrid, nearestOf } from './degreeGrid';
import { distanceKm, type LatLon } from './distance';
import { TOWN_NUMBER_DIGITS, unpackNumbers } from './packing';

export interface Town extends LatLon {
  readonly name: string;
  readonly region?: string;
  readonly country: string;
  readonly countryCode: string;
  readonly population: number;
}

/** A town's number is its place in each column. Columns load several times faster than 29,000 rows. */
export interface TownTable {
  names: string[];
  lats: number[];
  lons: number[];
  populations: number[];
  regionNumbers: number[];
  regions: [countryCode: string, name?: string][];
}

const table = lazy((): TownTable => require('@assets/geo/towns.json'));
const made = lazy(() => new Array<Town | undefined>(table().names.length));
const townGrid = createDegreeGrid(
  () => require('@assets/geo/town-grid.json'),
  (text) => unpackNumbers(text, TOWN_NUMBER_DIGITS),
);

function makeTown(columns: TownTable, number: number): Town {
  const region = columns.regions[columns.regionNumbers[number]!]!;
  return {
    name: columns.names[number]!,
    region: region[1],
    country: countryByCode(region[0])!.name,
    countryCode: region[0],
    lat: columns.lats[number]!,
    lon: columns.lons[number]!,
    population: columns.populations[number]!,
  };
}

export function townByNumber(number: number): Town {
  return (made()[number] ??= makeTown(table(), number));
}

/** Largest first. */
export const allTowns: () => readonly Town[] = lazy(() => {
  const columns = table();
  return columns.names.map((_, number) => makeTown(columns, number));
});

export function nearestTown(point: LatLon, withinKm: number): { town: Town; km: number } | undefined {
  return nearestInGrid(townGrid, point, withinKm, (numbers) =>
    nearestOf(numbers.map(townByNumber), (town) => ({ town, km: distanceKm(point, town) })),
  );
}
