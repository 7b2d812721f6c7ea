import { Parser } from 'htmlparser2';
import { BULLET } from '@lib/model/news';

const HIDDEN = /^(?:script|style|template|title|noscript|iframe|object|svg)$/;
const BLOCK = /^(?:p|div|h[1-6]|ul|ol|dl|table|blockquote|pre|hr|section|article|header|footer|figure|figcaption)$/;
const LINE = /^(?:br|li|tr|dt|dd)$/;
const CELL = /^t[dh]$/;
const CELL_DIVIDER = ' | ';

/** Set on the line, a footnote's mark or a power would read as one more digit of the number before it. */
const ON_THE_LINE = '0123456789+-−()';
const OFF_THE_LINE = new Map([
  ['sup', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾'],
  ['sub', '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎'],
]);

/** Markup that was escaped once too often comes out as text, and needs another reading. */
const LEFTOVER_MARKUP = /<\/?[a-z][a-z\d]*(?:\s[^<>]*|\/)?>|&(?:#x?[\da-f]+|[a-z]+\d*);/i;
const MAX_READINGS = 3;
/** Far more than anyone reads on a phone, and a bound on the work that one item can cause. */
const MAX_HTML_LENGTH = 60_000;

function readOnce(html: string): string {
  let text = '';
  let gap = '';
  let bulletDue = false;
  let hiddenDepth = 0;
  let itemDepth = 0;
  let cellDepth = 0;
  let cellsInRow = 0;
  let dividersDue = '';
  const smallFigures: string[] = [];

  function breakAt(tag: string) {
    const [block, line] = [BLOCK.test(tag), LINE.test(tag)];
    if (tag === 'tr' || tag === 'table') [cellsInRow, dividersDue] = [0, ''];
    if (itemDepth + cellDepth > 0 && tag !== 'li' && tag !== 'tr' && (block || line)) text += ' ';
    else if (block) gap = '\n\n';
    else if (line) gap = gap && tag === 'br' ? '\n\n' : gap || '\n';
  }

  new Parser({
    onopentagname(tag) {
      if (HIDDEN.test(tag)) hiddenDepth++;
      if (OFF_THE_LINE.has(tag)) smallFigures.push(OFF_THE_LINE.get(tag)!);
      if (tag === 'li') [itemDepth, bulletDue] = [itemDepth + 1, true];
      if (CELL.test(tag)) {
        cellDepth++;
        if (cellsInRow++ > 0) dividersDue += CELL_DIVIDER;
      }
      breakAt(tag);
    },
    onclosetag(tag) {
      if (HIDDEN.test(tag)) hiddenDepth--;
      if (OFF_THE_LINE.has(tag)) smallFigures.pop();
      if (tag === 'li') [itemDepth, bulletDue] = [itemDepth - 1, false];
      if (CELL.test(tag)) cellDepth--;
      if (tag !== 'br') breakAt(tag);
    },
    ontext(piece) {
      if (hiddenDepth > 0) return;
      if (piece.trim()) {
        text += gap + dividersDue + (bulletDue ? BULLET : '');
        [gap, dividersDue, bulletDue] = ['', '', false];
      }
      const figures = smallFigures.at(-1);
      text += figures ? piece.replace(/./g, (sign) => figures[ON_THE_LINE.indexOf(sign)] ?? sign) : piece;
    },
  }).end(html);
  return text;
}

/** Feed HTML as plain text: a blank line between paragraphs, and each list item on a line that starts with `BULLET`. */
export function htmlToText(html: string): string {
  let text = readOnce(html.slice(0, MAX_HTML_LENGTH).replace(/\s+/g, ' '));
  for (let reading = 1; reading < MAX_READINGS && LEFTOVER_MARKUP.test(text); reading++) text = readOnce(text);
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** A long text's opening, marked as cut: whole paragraphs where they fit, else whole sentences, else whole words. */
export function excerpt(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const opening = text.slice(0, maxLength);
  const end = [opening.lastIndexOf('\n'), opening.lastIndexOf('. ') + 1].find((index) => index > maxLength / 2);
  return `${opening.slice(0, end ?? opening.lastIndexOf(' ')).trimEnd()} […]`;
}
