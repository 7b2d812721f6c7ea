import { lazy } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { createAreaGrid, partAt } from './areaGrid';
import type { LatLon } from './distance';

/** A country or territory. Its position lies on its main land. */
export interface Country extends LatLon {
  /** ISO 3166 alpha-2. */
  readonly code: string;
  readonly code3: string;
  readonly name: string;
  readonly aliases: readonly string[];
}

const FILLER_WORDS = new Set(['the', 'and', 'of']);
/** "South of Africa" is a sea, so there the "of" counts. */
const DIRECTION = /^(north|south|east|west)$/;
const TAKES_ARTICLE =
  /^(United|Isle|Bahamas|Comoros|Gambia|Maldives|Philippines|Seychelles)|Republic|Territor|Netherlands|^(?!Heard|South).* Islands$/;

function nameKey(name: string): string {
  const words = foldText(name).split(' ');
  return words
    .filter((word, index) => !FILLER_WORDS.has(word) || DIRECTION.test(words[index - 1] ?? ''))
    .map((word) => (word === 'st' ? 'saint' : word))
    .join('');
}

const namesOf = (country: Country) => [country.name, ...country.aliases];

export const allCountries = (): readonly Country[] => require('@assets/geo/countries.json');

function indexCountries(keysOf: (country: Country) => string[]): Map<string, Country> {
  return new Map(allCountries().flatMap((country) => keysOf(country).map((key) => [key, country] as const)));
}

const byCode = lazy(() => indexCountries((country) => [country.code, country.code3]));
const byName = lazy(() => indexCountries((country) => namesOf(country).map(nameKey)));

export const countryGrid = createAreaGrid(() => require('@assets/geo/country-grid.json'));

/** Takes an alpha-2 or alpha-3 code in any case. */
export function countryByCode(code: string): Country | undefined {
  return byCode().get(code) ?? byCode().get(code.trim().toUpperCase());
}

export function countryByName(name: string): Country | undefined {
  return byName().get(nameKey(name));
}

/** Every name that a search should find the country by. An unknown name stands alone. */
export function namesOfCountry(name: string): string[] {
  const country = countryByName(name);
  return country ? namesOf(country) : [name];
}

/** The country or territory at a point, its nearby waters included. */
export function countryAt(point: LatLon): Country | undefined {
  const part = partAt(countryGrid, point);
  return part && countryByCode(part.areaId);
}

/** "the Philippines", "Japan" */
export function countryInSentence(name: string): string {
  const plainName = countryByName(name)?.name;
  if (!plainName) return name;
  return TAKES_ARTICLE.test(plainName) ? `the ${plainName}` : plainName;
}
