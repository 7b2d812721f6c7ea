import { countryInSentence } from '@lib/geo/countries';
import type { LatLon } from '@lib/geo/distance';
import { describePoint } from '@lib/geo/naming';

/** "the Philippines", "Ethiopia, Kenya and Somalia", "Kenya, Somalia and 3 more" */
export function countriesPhrase(countries: readonly string[], longestList = 3): string {
  const names = countries.map(countryInSentence);
  const shown = longestList - 1;
  const parts = names.length > longestList ? [...names.slice(0, shown), `${names.length - shown} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}` : parts.join('');
}

/** "Moxico, Angola", which tells apart the many events that a source names only by their country. */
export function regionPhrase(point: LatLon, country: string | undefined): string | undefined {
  const place = describePoint(point);
  return place.region && place.region !== country && place.country === country
    ? `${place.region}, ${country}`
    : undefined;
}
