import { countryByCode } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import type { Path } from '@lib/geo/thin';
import { townNames, townsByNumber } from '@lib/geo/towns';
import { lazy } from '@lib/util/memoize';

// Borders and names for the browser's map. A phone's map has its maker's, so phones never import this.

export interface Atlas {
  countryBorders: Path[];
  stateBorders: Path[];
  /** The side of a square as large as each country's main land, as a share of the world's width. Largest first. */
  countrySides: [code: string, side: number][];
}

export const atlas = lazy((): Atlas => require('@assets/atlas.json'));

export interface AtlasName extends LatLon {
  kind: 'country' | 'town';
  name: string;
}

/** A country is named once it is this many points across, and the smallest islands from this world width. */
const COUNTRIES_FROM = { points: 22, worldWidth: 4000 };
const TOWNS_FROM_WORLD_WIDTH = 4000;
/** The world has one town's name for each square of this many points. Seas are empty, so on land they are closer. */
const TOWN_SPACING = 220;

/** The names that suit a zoom, in the order in which they get room. */
export function namesAt(worldWidth: number): AtlasName[] {
  const countries = atlas()
    .countrySides.filter(
      ([, side]) => side * worldWidth >= COUNTRIES_FROM.points || worldWidth >= COUNTRIES_FROM.worldWidth,
    )
    .flatMap(([code]) => countryByCode(code) ?? []);
  const townCount =
    worldWidth < TOWNS_FROM_WORLD_WIDTH ? 0 : Math.min(townNames().length, (worldWidth / TOWN_SPACING) ** 2);
  const towns = townsByNumber(Array.from({ length: townCount }, (_, number) => number));
  return [
    ...countries.map(({ name, lat, lon }) => ({ kind: 'country' as const, name, lat, lon })),
    ...towns.map(({ name, lat, lon }) => ({ kind: 'town' as const, name, lat, lon })),
  ];
}
