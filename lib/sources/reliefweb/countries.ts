import { countryByName } from '@lib/geo/countries';

const MOST_NAMED = 2;

/** ReliefWeb uses the UN's formal names: "Venezuela (Bolivarian Republic of)". */
export const countryByFormalName = (name: string) => countryByName(name) ?? countryByName(name.split(' (')[0]!);

/** Short enough for a row: "Chad, Sudan and 3 more". */
export function countriesInBrief(formalNames: readonly string[]): string | undefined {
  const names = formalNames.slice(0, MOST_NAMED).map((name) => countryByFormalName(name)?.name ?? name);
  const others = formalNames.length - names.length;
  return others > 0 ? `${names.join(', ')} and ${others} more` : names.join(' and ') || undefined;
}
