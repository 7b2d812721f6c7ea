import { lazy } from './memoize';

const grouping = lazy(() => new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 }));

export const wholeNumber = (value: number) => grouping().format(value);

export const counted = (count: number, singular: string, plural = `${singular}s`) =>
  `${wholeNumber(count)} ${count === 1 ? singular : plural}`;

/** "Chile and Japan", or past `shown` names "Chile, Japan and 3 more". */
export function nameList(names: readonly string[], shown = 2): string {
  const parts = names.length > shown + 1 ? [...names.slice(0, shown), `${names.length - shown} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : (parts[0] ?? '');
}

type Part = string | false | undefined;

export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** Joins with commas, leaving out blanks and repeats. */
export const commaJoined = (...parts: Part[]) => [...new Set(parts.filter(Boolean))].join(', ');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const BEYOND_ASCII = /[^ -~]/;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff]/g;
const APOSTROPHES = /['`´‘’\u02b9-\u02bf]/g;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const SEPARATORS = /[\s!-/:-@[-`{-¿×÷\u2000-\u2bff\u3001-\u3003\u3008-\u3011\u30fb]+/g;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
  ə: 'a',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/**
 * Text as it is compared: lower case, without accents, and with single spaces for punctuation.
 * Apostrophes vanish, so that "Nukualofa" and "Nuku'alofa" both find Nuku‘alofa.
 */
export function foldText(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  if (!BEYOND_ASCII.test(bare)) return bare.toLowerCase().replace(ASCII_SEPARATORS, ' ').trim();
  return bare
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]!)
    .replace(SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}

/** By code unit, so that the order is the same in every locale. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
