import { townNames, townsByNumber, type Town } from '@lib/geo/towns';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { hazardNamed, type EventTest } from './hazardNames';
import { areasCalled, holdsTown, type Area } from './searchAreas';

/** What a typed text asks for: any of its hazards, in any of its areas, with all of its phrases. */
export interface Query {
  hazards: EventTest[];
  areas: Area[];
  /** What is left, folded. A phrase that is a town's name means that town as well. */
  phrases: { text: string; town?: Town }[];
}

const JOINING_WORDS = new Set('a an and around at by for from in near of off on or over the to'.split(' '));
const SHORT_FORMS = new Map(Object.entries({ saint: 'st', fort: 'ft', mount: 'mt' }));
const PLURAL_ALERTS = /^(warning|watch|advisor|statement)(?:s|es|ies)$/;
const MOST_WORDS_IN_A_NAME = 8;

const townKey = (words: readonly string[]) => words.map((word) => SHORT_FORMS.get(word) ?? word).join('');

function groupNumbers(numbers: Iterable<number>, keyOf: (name: string) => string) {
  const [names, groups] = [townNames(), new Map<string, number[]>()];
  for (const number of numbers) {
    const key = keyOf(names[number]!);
    if (!groups.get(key)?.push(number)) groups.set(key, [number]);
  }
  return groups;
}

/** Folding every town's name would hold up a keystroke, so only those with the right initial are folded. */
const townsByInitial = lazy(() =>
  [...groupNumbers(townNames().keys(), (name) => name.slice(0, 1))].map(([initial, numbers]) => ({
    initial: foldText(initial),
    numbers,
  })),
);
const byTownKey = memoizeWeak((numbers: number[]) =>
  groupNumbers(numbers, (name) => townKey(foldText(name).split(' '))),
);

/** The largest first. */
function townsCalled(words: readonly string[]): Town[] {
  const key = townKey(words);
  const numbers = townsByInitial().flatMap(
    (group) => (key.startsWith(group.initial) && byTownKey(group.numbers).get(key)) || [],
  );
  return townsByNumber(numbers.sort((a, b) => a - b));
}

interface Term {
  words: readonly string[];
  hazard?: EventTest;
  areas?: Area[];
  towns?: Town[];
}

/** The longest name that the words begin with, or else the first word. Only "the" can open a name, and no joining word ends one. */
function firstTerm(all: readonly string[]): Term {
  const mayOpenName = all[0] === 'the' || !JOINING_WORDS.has(all[0]!);
  for (let length = Math.min(all.length, MOST_WORDS_IN_A_NAME); mayOpenName && length > 0; length--) {
    const words = all.slice(0, length);
    // The last letter of "U.S.A." is no joining word.
    if (JOINING_WORDS.has(words.at(-1)!) && words.some((word) => word.length > 1)) continue;
    const hazard = hazardNamed(words);
    if (hazard) return { words, hazard };
    const areas = areasCalled(words);
    if (areas.length > 0) return { words, areas };
    const towns = townsCalled(words);
    if (towns.length > 0) return { words, towns };
  }
  return { words: all.slice(0, 1) };
}

function termsOf(words: readonly string[]): Term[] {
  if (words.length === 0) return [];
  const term = firstTerm(words);
  return [term, ...termsOf(words.slice(term.words.length))];
}

export function readQuery(typed: string): Query {
  const all = termsOf(foldText(typed).match(/\S+/g) ?? []);
  const telling = all.filter(({ words }) => !JOINING_WORDS.has(words.join(' ')));
  // Alone, "in" is the beginning of India.
  const terms = telling.length > 0 ? telling : all;

  const named = terms.flatMap(({ areas = [] }) => areas);
  const states = named.filter(({ state }) => state);
  // In "Georgia, USA" the country only says which Georgia.
  const isQualified = states.length > 0 && named.some(({ countryCode, state }) => countryCode === 'US' && !state);
  const areas = isQualified ? states : named;
  const isMeant = (town: Town) => areas.length === 0 || areas.some((area) => holdsTown(area, town));
  return {
    hazards: terms.flatMap(({ hazard }) => hazard ?? []),
    areas,
    phrases: terms
      .filter((term) => !term.hazard && !term.areas)
      .map(({ words, towns }) => ({ text: words.join(' ').replace(PLURAL_ALERTS, '$1'), town: towns?.find(isMeant) })),
  };
}
