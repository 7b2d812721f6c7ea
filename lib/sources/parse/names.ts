import { countryInSentence } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { describePoint } from '@lib/geo/towns';
import { nameList } from '@lib/util/text';

const WORD = /[A-Za-zÀ-ÿ'’]+/g;
const INITIALS = /^(?:[B-DF-HJ-NP-TV-XZ]+|US|I{2,3})$/;
const CLIPPED_WORDS = ['RD', 'ST', 'MT', 'MTN', 'LN', 'DR', 'CRK', 'FT'];

/** "COVE CREEK" becomes "Cove Creek". Initials and words already in mixed case, such as "McKay", stay. */
export function properName(name: string): string {
  return name.replace(WORD, (word) => {
    const isInitials = INITIALS.test(word) && !CLIPPED_WORDS.includes(word);
    return isInitials || word !== word.toUpperCase() ? word : word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** A region is that of the nearest town, which says little about a point far out at sea. */
const REGION_REACH_KM = 300;

/** "the Philippines", "Ethiopia, Kenya and Somalia", "Kenya, Somalia and 3 more" */
export const countriesPhrase = (countries: readonly string[], shown?: number) =>
  nameList(countries.map(countryInSentence), shown);

/** "Moxico, Angola", which tells apart the many events that a source names only by their country. */
export function regionPhrase(point: LatLon, country: string | undefined): string | undefined {
  const { region, townKm = 0, country: here } = describePoint(point);
  return region && region !== country && here === country && townKm <= REGION_REACH_KM
    ? `${region}, ${country}`
    : undefined;
}
