import { lazy, memoizeWeak } from '@lib/util/memoize';
import { readCoordinates } from './coordinates';
import { countryByCode } from './countries';
import {
  areasNamed,
  areasWithWord,
  areasWithWordBeginning,
  isCountry,
  isRegion,
  largestTownsOf,
  liesIn,
  townsBeginning,
  townsNamed,
  type AreaRow,
} from './gazetteer';
import type { NamedPoint } from './place';
import { KIND_OF_AREA, spellingsOf, wordsOf } from './spelling';
import { nameSpot } from './spot';
import type { Town } from './towns';

const MOST_TOWNS = 25;
const MOST_AREAS = 2;
/** A letter or two begin thousands of names, and only the largest could be shown. */
const MOST_CANDIDATES = 300;
/** A weaker match leads only with this many times the people: "Porto" is not Porto Alegre, but "Rio" is de Janeiro. */
const WEAKER = 1 / 20;
/** Towns with this many people are meant sooner than a region of their name elsewhere: Victoria, Washington. */
const WELL_KNOWN_POPULATION = 500_000;

/** Says nothing of where a place is, unless it is part of a name. */
const FILLER = /^(cd|cidade|city|ciudad|da|de|del|di|en|in|isla|island|islands|near|pulau|town|village)$/;
/** Any word with a digit in it, and the two letters that end a Dutch code. */
const POSTAL_CODE = /\b\d{4} [A-Z]{2}(?= [A-Z])|[^\s,]*\d[^\s,]*/g;
const CODE = /^\s*([A-Z]\.?){2,3}\s*$/;

/** How well a town fits a word that says where it is, from 0 to 1. The word may be whole or only begun. */
type Qualifier = Record<'whole' | 'begun', (town: Town) => number>;

/** One way to read the text: a name, then words that say where. */
interface Reading {
  name: string[];
  qualifiers: Qualifier[];
}

function qualifierOf(word: string): Qualifier {
  const whole = lazy(() => liesIn(areasWithWord(word)));
  const begun = lazy(() => liesIn(areasWithWordBeginning(word)));
  const code = word.toUpperCase();
  // "Richmond CA" is in California sooner than in Canada.
  const fit = (town: Town) => (whole()(town) ? 1 : town.countryCode === code ? WEAKER : 0);
  return { whole: fit, begun: (town) => fit(town) || (begun()(town) ? WEAKER ** 2 : 0) };
}

/** "N.S.W." is one word. */
const typedWords = (text: string) => wordsOf(text.replace(/\b([a-z])\. ?(?=[a-z](?:[\s.,]|$))/gi, '$1'));

/** The text as typed, then without its postal code, then without fillers too; each from the longest name down. */
function readingsOf(text: string): Reading[] {
  const words = typedWords(text);
  const uncoded = typedWords(text.replace(POSTAL_CODE, ' '));
  const qualifiers = new Map([...words, ...uncoded].map((word) => [word, qualifierOf(word)]));
  const matters = (word: string) => !FILLER.test(word) && !KIND_OF_AREA.test(word);
  const readings = new Map<string, Reading>();

  function add(all: string[], keeps: (word: string) => boolean = () => true) {
    for (let length = all.length; length > 0; length--) {
      const [name, rest] = [all.slice(0, length), all.slice(length).filter(keeps)];
      readings.set(`${name};${rest}`, { name, qualifiers: rest.map((word) => qualifiers.get(word)!) });
    }
  }
  add(words);
  add(uncoded);
  add(uncoded, matters);
  add(uncoded.slice(Math.max(0, uncoded.findIndex(matters))), matters);
  return [...readings.values()].filter(({ name }) => name.some(matters) || name.length === words.length);
}

const fitOf = (town: Town, { qualifiers }: Reading, extent: keyof Qualifier) =>
  qualifiers.reduce((fit, qualifier) => fit && fit * qualifier[extent](town), 1);

/** The keys of a town's first word, its first two, and so on. */
const openingsOf = memoizeWeak(({ name }: Town) =>
  wordsOf(name).map((_, index, words) => words.slice(0, index + 1).join('')),
);

const opensWith = (town: Town, keys: string[]) => openingsOf(town).some((opening) => keys.includes(opening));

const candidatesFor = (keys: string[]) => keys.flatMap((key) => townsBeginning(key, MOST_CANDIDATES));

/** By population times weight. A town of no weight is left out. */
function ranked(towns: Town[], weightOf: (town: Town) => number): Town[] {
  return [...new Set(towns)]
    .map((town) => ({ town, rank: (town.population + 1) * weightOf(town) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MOST_TOWNS)
    .map(({ town }) => town);
}

const peopleIn = (towns: Town[]) => towns.reduce((sum, town) => sum + town.population, 0);

/** Whether a name that towns and an area share means the towns. */
function townIsMeant(namesakes: Town[], area: AreaRow): boolean {
  if (isCountry(area)) return false;
  if (peopleIn(namesakes) >= WELL_KNOWN_POPULATION) return true;
  // A region may be a small parish, or be called after its town, as Osaka is.
  const towns = largestTownsOf(area);
  return isRegion(area) && (peopleIn(namesakes) >= peopleIn(towns) || namesakes.some((town) => towns.includes(town)));
}

/** The towns with exactly this name, and the towns of any country, region or island that has it. */
function named(reading: Reading): Town[] {
  const keys = spellingsOf(reading.name);
  const fit = (town: Town) => fitOf(town, reading, 'whole');
  const namesakes = keys.flatMap(townsNamed).filter(fit);
  const bestFit = Math.max(WEAKER, ...namesakes.map(fit));
  const bareName = reading.name.filter((word) => !KIND_OF_AREA.test(word));
  const areas = [...new Set([reading.name, bareName].flatMap(areasNamed))]
    .filter((area) => largestTownsOf(area).some((town) => fit(town) >= bestFit))
    .slice(0, MOST_AREAS);
  const [area] = areas;
  if (!area && namesakes.length === 0) return [];

  const longer = candidatesFor(keys).filter((town) => fit(town) && opensWith(town, keys));
  const towns = ranked([...namesakes, ...longer], (town) => fit(town) * (namesakes.includes(town) ? 1 : WEAKER));
  if (!area) return towns;
  const inside = areas.flatMap(largestTownsOf).filter(fit);
  if (townIsMeant(namesakes, area)) return [...towns, ...inside];
  return [...largestTownsOf(area).filter((town) => namesakes.includes(town)), ...inside, ...towns];
}

/** The towns whose names only begin so. */
function begun(reading: Reading): Town[] {
  const keys = spellingsOf(reading.name);
  return ranked(candidatesFor(keys), (town) => {
    const fit = fitOf(town, reading, 'begun');
    return fit && fit * (opensWith(town, keys) ? 1 : WEAKER);
  });
}

function firstFound(readings: Reading[], find: (reading: Reading) => Town[]): Town[] {
  return readings.reduce<Town[]>((found, reading) => (found.length > 0 ? found : find(reading)), []);
}

/** For a code alone or a part of a name: "NSW", "NZ", "Philippin". */
function townsOfLikelyAreas(text: string, mayBeUnfinished: boolean): Town[] {
  const phrase = typedWords(text).join(' ');
  if (!phrase) return [];
  const country = countryByCode(phrase);
  const areas = [
    ...areasWithWord(phrase),
    ...(country ? areasNamed(wordsOf(country.name)) : []),
    ...(mayBeUnfinished ? areasWithWordBeginning(phrase) : []),
  ];
  return [...new Set(areas)].slice(0, MOST_AREAS).flatMap(largestTownsOf);
}

function searchTowns(text: string): Town[] {
  const readings = readingsOf(text);
  const exact = new Set(firstFound(readings, named));
  const partial = firstFound(readings, begun);
  const meansArea = exact.size === 0 && (partial.length === 0 || CODE.test(text));
  const found = new Set([...(meansArea ? townsOfLikelyAreas(text, partial.length === 0) : exact), ...partial]);
  return [...found].slice(0, Math.max(MOST_TOWNS, exact.size));
}

/** The places that a text can mean, the likeliest first. Coordinates that cannot be used come with the reason. */
export function searchPlaces(text: string): { places: NamedPoint[]; problem?: string } {
  const coordinates = readCoordinates(text);
  if (typeof coordinates === 'string') return { places: [], problem: coordinates };
  if (coordinates) return { places: [nameSpot(coordinates)] };
  const towns = searchTowns(text);
  return { places: towns.map(({ name, lat, lon, region, countryCode }) => ({ name, lat, lon, region, countryCode })) };
}
