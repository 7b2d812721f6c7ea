import { borders } from '@rapideditor/country-coder';
import type { MultiPolygon } from 'geojson';
import type { Country } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { type Ring, ringHolds } from '@lib/geo/rings';
import { COUNTRY_NAMES } from './countryNames';
import { largestFirst, middleOf, readAtlas, roundPosition, type Shape } from './shapes';
import type { SourceTown } from './towns';

/** Areas that country-coder files differently from the UN, GeoNames and the hazard feeds, or under no country. */
const REFILED: Record<string, string> = { Crimea: 'UA', 'Northern Cyprus': 'CY', Akrotiri: 'CY', Dhekelia: 'CY' };

const territories = borders.features
  .map(({ properties }) => properties)
  .filter(({ iso1A2, isoStatus }) => iso1A2 && isoStatus !== 'excRes');
const codes = new Set(territories.map(({ iso1A2 }) => iso1A2));

/** Borders with nearby waters, under the code of the smallest territory: Puerto Rico is PR rather than US. */
export function readBorders(): Shape[] {
  return borders.features.flatMap(({ geometry, properties: { nameEn, iso1A2, groups, country } }) => {
    const smallestFirst = [REFILED[nameEn], iso1A2, ...groups.filter((group) => group !== country), country];
    const id = smallestFirst.find((code) => codes.has(code));
    if (!geometry || !id) return [];
    return { id, name: nameEn, rings: (geometry as MultiPolygon).coordinates.flat() as [number, number][][] };
  });
}

const holds = (ring: Ring, { lat, lon }: LatLon) => [-360, 0, 360].some((turn) => ringHolds(ring, lat, lon + turn));

/** The middle of the land mass with the most towns; for a country too small to be drawn, its largest town. */
function positionOf(land: Ring[], border: Ring[], towns: SourceTown[]): LatLon {
  const townCount = (ring: Ring) => towns.filter((town) => holds(ring, town)).length;
  const ranked = largestFirst(land)
    .map((ring) => ({ ring, count: townCount(ring) }))
    .sort((a, b) => b.count - a.count);
  const choices = [...ranked.slice(0, 1).map(({ ring }) => middleOf(ring)), ...towns.map(roundPosition)];
  const inside = choices.find((point) => border.filter((ring) => holds(ring, point)).length % 2 === 1);
  return inside ?? middleOf(largestFirst(border)[0]!);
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
