import { lazy, memoizeWeak } from '@lib/util/memoize';
import { partAt, type AreaPart } from './areaGrid';
import { countryByCode, countryGrid } from './countries';
import { TOWN_STEPS_PER_DEGREE } from './degreeGrid';
import { distanceKm, RADIANS, wrapLongitude, type LatLon } from './distance';
import { stateHolding } from './usAreas';

export interface Town extends LatLon {
  readonly name: string;
  readonly region?: string;
  readonly country: string;
  readonly countryCode: string;
  readonly population: number;
}

export const byPopulation = (a: { population: number }, b: { population: number }) => b.population - a.population;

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

interface PointDescription {
  country?: string;
  region?: string;
  town?: string;
  townKm?: number;
}

const townsOf = memoizeWeak((part: AreaPart) => townsByNumber(part.townNumbers));

/** Compares on a flat map, which is close enough to choose a name and several times quicker. */
export function closestTown(towns: readonly Town[], { lat, lon }: LatLon, region?: string): Town | undefined {
  const squeeze = Math.cos(lat * RADIANS);
  let closest: Town | undefined;
  let least = Infinity;
  for (let index = 0; index < towns.length; index++) {
    const town = towns[index]!;
    const east = wrapLongitude(town.lon - lon) * squeeze;
    const north = town.lat - lat;
    const squared = east * east + north * north;
    if (squared < least && (!region || town.region === region)) {
      least = squared;
      closest = town;
    }
  }
  return closest;
}

/** The few towns of the point's country that can be the nearest to it. */
export function townsAround(point: LatLon): readonly Town[] {
  const part = partAt(countryGrid, point);
  return part ? townsOf(part) : [];
}

/** The point's own country, with the nearest town in that country (in the US, in that state) and its region. */
export function describePoint(point: LatLon): PointDescription {
  const part = partAt(countryGrid, point);
  if (!part) return {};
  const state = part.areaId === 'US' ? stateHolding(point)?.name : undefined;
  const town = closestTown(townsOf(part), point, state);
  if (!town) return { country: countryByCode(part.areaId)?.name, region: state };
  return { country: town.country, region: town.region, town: town.name, townKm: distanceKm(point, town) };
}
