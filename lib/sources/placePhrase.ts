import { nameList } from '@lib/format/words';
import { countryInSentence } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { describePoint } from '@lib/geo/naming';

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
