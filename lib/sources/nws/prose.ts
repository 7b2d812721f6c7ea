import { BULLET } from '@lib/model/news';

const sentenceCase = (text: string) => text.charAt(0) + text.slice(1).toLowerCase();

const STAYS_IN_CAPITALS = /^([AP]M|[ECMPHA][SD]T|AK[SD]T|NWS|NOAA|US)$/;
const SMALL_WORD = /^(AND|ARE|AT|BY|FOR|FROM|IN|IS|MPH|OF|ON|OR|THE|TO|UNTIL)$/;

/** Text in capitals does not show which words are names, so it is set like a headline. */
const headlineCase = (text: string) =>
  text.replace(/[A-Z][A-Z']+/g, (word, offset: number) => {
    if (STAYS_IN_CAPITALS.test(word)) return word;
    return offset > 0 && SMALL_WORD.test(word) ? word.toLowerCase() : sentenceCase(word);
  });

function unwrapParagraph(block: string): string {
  const joined = block
    .split('\n')
    .map((line) => line.trim())
    .map((line) => (line.startsWith('- ') ? `\n${BULLET}${line.slice(2)}` : ` ${line}`))
    .join('')
    .trim()
    .replace(/^(\* |\.+)/, '');
  return (/[a-z]/.test(joined) ? joined : headlineCase(joined))
    .replace(/^(AT |[A-Z][A-Z /]+(?=\.\.\.))/, sentenceCase)
    .split('...')
    .map((clause) => clause.trim())
    .reduce((text, clause, index) => {
      if (!clause) return block.startsWith('...') ? `${text}.` : `${text}:`;
      if (clause.startsWith(BULLET)) return `${text}:\n${clause}`;
      // The dots follow a label or lead into a list. Further into a sentence they stand for a comma.
      return `${text}${index === 1 || /^[A-Z]/.test(clause) ? ':' : ','} ${clause}`;
    });
}

/** Turns teletype text, with its fixed-width lines and "* WHAT..." labels, into paragraphs. */
export function unwrap(text: string): string {
  return text
    .replaceAll('\r', '')
    .replace(/^[A-Z0-9]{5,6}\n\n/, '')
    .split('\n\n')
    .map(unwrapParagraph)
    .filter(Boolean)
    .join('\n\n')
    .replace(/ (?: +|(1[0-2]|\d)([0-5]\d)(?= [AP]M))/g, (_, hour?: string, minute?: string) =>
      hour ? ` ${hour}:${minute}` : ' ',
    );
}
