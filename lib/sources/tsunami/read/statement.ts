import { capitalised } from '@lib/util/text';
import { oneLine, placeName } from './names';

const MAX_SENTENCES = 2;
const MAX_SENTENCE_LENGTH = 400;
const ASIDE = /^(?:if|this will be|further|refer|an earthquake with)\b|warning center/i;
const NAMES =
  /\b(?:hawaii|guam|cnmi|rota|tinian|saipan|(?:american )?samoa|puerto rico|(?:british )?virgin islands|alaska|british columbia|washington|oregon|california|canad(?:a|ian)|pacific|atlantic|caribbean|gulf of \w+|north america)\b/g;

function sentenceCase(sentence: string): string {
  if (/[a-z]/.test(sentence)) return sentence.replace(/\bNOT?\b/g, (word) => word.toLowerCase());
  return sentence
    .toLowerCase()
    .replace(NAMES, (name) => placeName(name.toUpperCase()))
    .replace('the the ', 'the ')
    .replace(/\bu\.s\./g, 'US');
}

/** The sentences of an evaluation that say what the quake means for a tsunami. */
export function conclusionOf(passages: readonly string[]): string | undefined {
  const sentences = passages
    .map((passage) => oneLine(passage).replace(/\.{3} ?/g, ', '))
    .flatMap((passage) => passage.split(/(?<!\bU\.S)\.(?: |$)/))
    .filter(
      (sentence) => sentence.length < MAX_SENTENCE_LENGTH && /tsunami\b(?!\.)/i.test(sentence) && !ASIDE.test(sentence),
    )
    .slice(0, MAX_SENTENCES);
  return (
    sentences.map((sentence) => `${capitalised(sentenceCase(sentence.replace(/^\* /, '')))}.`).join(' ') || undefined
  );
}

/** NTWC's CAP and JSON drop the space after some full stops. */
const BETWEEN_SENTENCES = /(?<=\w\w\.) |(?<=[a-z]{2}\.)(?=[A-Z])/;
const NOT_AN_ACTION = /^(?:n\/a|this (?:will be|message)|refer to|government agencies|actions to protect)\b/i;

export const sentencesOf = (passage: string) =>
  oneLine(passage.replace(/(?:^|\s)[*-] /g, ' '))
    .replace(/\.{3} ?/g, ', ')
    .split(BETWEEN_SENTENCES);

/** What the center tells the public to do, a sentence or heading to a line. */
export const instructionOf = (passages: readonly string[]) =>
  passages
    .flatMap((passage) => sentencesOf(passage.split(/additional information and next update/i)[0]!))
    .filter((sentence) => sentence && !NOT_AN_ACTION.test(sentence))
    .map((sentence) => capitalised(sentenceCase(sentence)).replace(/[;,] ?$/, ':'))
    .join('\n') || undefined;
