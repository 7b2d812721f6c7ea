import { townsNamed } from '@lib/geo/gazetteer';
import { spellingsOf, wordsOf } from '@lib/geo/spelling';
import { byPopulation, type Town } from '@lib/geo/towns';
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
const PLURAL_ALERTS = /^(warning|watch|advisor|statement)(?:s|es|ies)$/;
const MOST_WORDS_IN_A_NAME = 8;

const townsCalled = (words: readonly string[]) => spellingsOf(words).flatMap(townsNamed).sort(byPopulation);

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
  const all = termsOf(wordsOf(typed));
  const keywords = all.filter(({ words }) => !JOINING_WORDS.has(words.join(' ')));
  // Alone, "in" is the beginning of India.
  const terms = keywords.length > 0 ? keywords : all;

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
