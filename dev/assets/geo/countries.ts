import { borders } from '@rapideditor/country-coder';
import type { MultiPolygon, Position } from 'geojson';
import type { Country } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import type { Corner, Ring } from '@lib/geo/rings';
import { COUNTRY_NAMES } from './countryNames';
import { largestFirst, middleOf, readAtlas, ringsHold, roundPosition, type Shape } from './shapes';
import type { SourceTown } from './towns';

/** Areas that country-coder files differently from the UN, GeoNames and the hazard feeds, or under no country. */
const REFILED: Record<string, string> = { Crimea: 'UA', 'Northern Cyprus': 'CY', Akrotiri: 'CY', Dhekelia: 'CY' };

const territories = borders.features
  .map(({ properties }) => properties)
  .filter(({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== 'excRes');
const codes = new Set(territories.map(({ iso1A2 }) => iso1A2));

/** Shapes that are split at the 180th meridian stop a little short of it. */
const closeSeam = ([lon = 0, lat = 0]: Position): Corner => [Math.abs(lon) > 179.9 ? Math.sign(lon) * 180 : lon, lat];

/** Borders with nearby waters, under the code of the smallest territory: Puerto Rico is PR rather than US. */
export function readBorders(): Shape[] {
  return borders.features.flatMap(({ geometry, properties: { nameEn, iso1A2, groups, country } }) => {
    const smallestFirst = [REFILED[nameEn], iso1A2, ...groups.filter((group) => group !== country), country];
    const id = smallestFirst.find((code) => codes.has(code));
    if (!geometry || !id) return [];
    return {
      id,
      name: nameEn,
      rings: (geometry as MultiPolygon).coordinates.flat().map((ring) => ring.map(closeSeam)),
    };
  });
}

/** The middle of the land mass where most people live, or the largest town if that is too small to be drawn. */
function positionOf(land: Ring[], border: Ring[], towns: SourceTown[]): LatLon {
  const peopleOn = (ring: Ring) =>
    towns.reduce((sum, town) => sum + (ringsHold([ring], town) ? town.population : 0), 0);
  const masses = largestFirst(land).map((ring) => ({ ...middleOf([ring]), population: peopleOn(ring) }));
  const choices = [...masses, ...towns].sort((a, b) => b.population - a.population);
  return roundPosition(choices.find((point) => ringsHold(border, point)) ?? middleOf(border));
}

export function listCountries(borderShapes: Shape[], towns: SourceTown[]): Country[] {
  const landShapes = readAtlas('world-atlas/countries-50m.json', 'countries');
  const ringsUnder = (shapes: Shape[], id?: string) => shapes.flatMap((shape) => (shape.id === id ? shape.rings : []));
  return territories.map(({ iso1A2, iso1A3, iso1N3, nameEn }) => {
    const code = iso1A2!;
    const [name, ...aliases] = COUNTRY_NAMES[code] ?? [nameEn];
    const ownTowns = towns.filter((town) => town.countryCode === code);
    const position = positionOf(ringsUnder(landShapes, iso1N3), ringsUnder(borderShapes, code), ownTowns);
    return { code, code3: iso1A3!, name, aliases, ...position };
  });
}
