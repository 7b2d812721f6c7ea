import { forEachSliced } from '@lib/util/async';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { countryByCode } from './countries';
import { townNames, townsByNumber, type Town } from './towns';
import { US_STATES } from './usAreas';

/** Former, local and English names of large cities, by the name that the gazetteer lists. Each is for the largest town so named. */
export const OTHER_NAMES: Record<string, readonly string[]> = {
  Algiers: ['Alger'],
  Almaty: ['Alma-Ata'],
  Antwerpen: ['Anvers'],
  Athens: ['Athina'],
  Bangkok: ['Krung Thep'],
  Beijing: ['Peking'],
  Belgrade: ['Beograd'],
  Bengaluru: ['Bangalore'],
  Bern: ['Berne'],
  Brussels: ['Bruxelles'],
  Bucharest: ['București'],
  Busan: ['Pusan'],
  Chennai: ['Madras'],
  Chittagong: ['Chattogram'],
  Cochin: ['Kochi'],
  Copenhagen: ['København'],
  Dhaka: ['Dacca'],
  Florence: ['Firenze'],
  Genève: ['Geneva', 'Genf'],
  Genoa: ['Genova'],
  Gent: ['Ghent'],
  Göteborg: ['Gothenburg'],
  Guangzhou: ['Canton'],
  Hannover: ['Hanover'],
  Havana: ['La Habana'],
  'Ho Chi Minh City': ['Saigon', 'HCMC'],
  Kharkiv: ['Kharkov'],
  Kolkata: ['Calcutta'],
  Köln: ['Cologne'],
  Kraków: ['Cracow'],
  Kyiv: ['Kiev'],
  Lisbon: ['Lisboa'],
  'Los Angeles': ['LA'],
  Luzern: ['Lucerne'],
  Macau: ['Macao'],
  Marrakesh: ['Marrakech'],
  Mecca: ['Makkah'],
  'Mexico City': ['Ciudad de México', 'CDMX'],
  Milan: ['Milano'],
  Moscow: ['Moskva'],
  Mumbai: ['Bombay'],
  Munich: ['München'],
  Naples: ['Napoli'],
  'New York City': ['NYC'],
  'Nur-Sultan': ['Astana'],
  Nürnberg: ['Nuremberg'],
  Odessa: ['Odesa'],
  'Port Elizabeth': ['Gqeberha'],
  Prague: ['Praha'],
  Rome: ['Roma'],
  'San Francisco': ['SF'],
  Sevilla: ['Seville'],
  'The Hague': ['Den Haag'],
  Thiruvananthapuram: ['Trivandrum'],
  Turin: ['Torino'],
  'Ulan Bator': ['Ulaanbaatar'],
  Venice: ['Venezia'],
  Vienna: ['Wien'],
  Warsaw: ['Warszawa'],
  'Washington, D.C.': ['DC'],
  Yangon: ['Rangoon'],
};

const MOST_RESULTS = 25;

const SHORT_FORMS = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
] as const;

/** How these letters are written on a keyboard that lacks them. */
const TWO_LETTER_FORMS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Towns by first letter, largest first. A key is a folded name without its spaces. */
export type TownIndex = Map<string, { keys: string[]; numbers: number[] }>;

/** "Saint Louis" is also typed "St Louis", and the other way round; "The Hague" is also "Hague". */
function spellingsOf(name: string): string[] {
  const words = foldText(name).split(' ');
  if (words.length === 1) return words;
  const swapped = (from: 0 | 1, to: 0 | 1) =>
    words.map((word) => SHORT_FORMS.find((forms) => forms[from] === word)?.[to] ?? word);
  const spellings = [words, swapped(0, 1), swapped(1, 0), words.slice(words[0] === 'the' ? 1 : 0)];
  return [...new Set(spellings.map((spelling) => spelling.join('')))];
}

/** "Köln" is typed "Koln" or "Koeln". */
function keysOf(name: string): string[] {
  const writtenOut = name.replace(/[äöüøå]/gi, (letter) => TWO_LETTER_FORMS[letter.toLowerCase()]!);
  return writtenOut === name ? spellingsOf(name) : [name, writtenOut].flatMap(spellingsOf);
}

export const loadTownIndex = lazy(async () => {
  const index: TownIndex = new Map();
  const unclaimed = new Map(Object.entries(OTHER_NAMES));
  let number = 0;
  await forEachSliced(townNames(), (name) => {
    const names = [name, ...(unclaimed.get(name) ?? [])];
    unclaimed.delete(name);
    for (const key of names.flatMap(keysOf)) {
      const bucket = index.get(key.charAt(0)) ?? { keys: [], numbers: [] };
      if (bucket.keys.push(key) === 1) index.set(key.charAt(0), bucket);
      bucket.numbers.push(number);
    }
    number++;
  });
  return index;
});

const areaWordsOf = memoizeWeak(({ region, countryCode }: Town) => {
  const country = countryByCode(countryCode)!;
  const state = countryCode === 'US' ? US_STATES.find(({ name }) => name === region) : undefined;
  return ` ${foldText([region, state?.code, country.name, country.code, country.code3, ...country.aliases].join(' '))}`;
});

function townsNamed(index: TownIndex, name: string, areaWords: readonly string[]): Town[] {
  const { keys = [], numbers = [] } = index.get(name.charAt(0)) ?? {};
  const found = new Set<Town>();
  keys.forEach((key, position) => {
    // A town with exactly this name is never crowded out by larger ones that only begin with it.
    if (found.size < MOST_RESULTS ? !key.startsWith(name) : key !== name) return;
    const [town] = townsByNumber([numbers[position]!]) as [Town];
    if (areaWords.every((word) => areaWordsOf(town).includes(` ${word}`))) found.add(town);
  });
  return [...found];
}

/** Towns whose name begins with the text, largest first. Last words that fit no name are read as a region or country. */
export function searchTowns(index: TownIndex, text: string): Town[] {
  const words = foldText(text).match(/\S+/g) ?? [];
  for (let nameLength = words.length; nameLength > 0; nameLength--) {
    // People say "Quebec City" of a town that is listed as Québec.
    const areaWords = words.slice(nameLength).filter((word) => word !== 'city');
    const towns = townsNamed(index, words.slice(0, nameLength).join(''), areaWords);
    if (towns.length > 0) return towns;
  }
  return [];
}
