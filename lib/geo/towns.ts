import { lazy } from '@lib/async/remember';
import { countryByCode } from './countries';
import type { LatLon } from './distance';
import { TOWN_STEPS_PER_DEGREE } from './packing';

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

const townReader = lazy(() => {
  const { names, lats, lons, populations, regionNumbers, regions } = table();
  const towns = new Array<Town | undefined>(names.length);
  const countryNames: Record<string, string> = {};
  return (number: number): Town => {
    const region = regions[regionNumbers[number]!]!;
    return (towns[number] ??= {
      name: names[number]!,
      region: region[1],
      country: (countryNames[region[0]] ??= countryByCode(region[0])!.name),
      countryCode: region[0],
      lat: lats[number]! / TOWN_STEPS_PER_DEGREE,
      lon: lons[number]! / TOWN_STEPS_PER_DEGREE,
      population: populations[number]!,
    });
  };
});

export function townsByNumber(numbers: readonly number[]): Town[] {
  return numbers.map(townReader());
}

/** By town number, which puts the largest first. */
export const townNames = (): readonly string[] => table().names;
