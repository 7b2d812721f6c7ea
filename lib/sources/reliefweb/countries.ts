import { nameList } from '@lib/format/words';
import { countryByName } from '@lib/geo/countries';

/** ReliefWeb uses the UN's formal names: "Venezuela (Bolivarian Republic of)". */
export const countryByFormalName = (name: string) => countryByName(name) ?? countryByName(name.split(' (')[0]!);

/** Short enough for a row: "Chad, Sudan and 3 more". */
export const countriesInBrief = (formalNames: readonly string[]) =>
  nameList(formalNames.map((name) => countryByFormalName(name)?.name ?? name)) || undefined;
