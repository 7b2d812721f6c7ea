import { SourceFailure } from '../../failure';
import { readStamp } from './clock';
import { oneLine } from './names';
import { ofSaneLength } from './reading';

export const TEST_MARK =
  /\bTEST ?\.\.\.|\.\.\. ?TEST\b|\bTHIS IS (?:ONLY )?(?:A TEST|AN EXERCISE)\b|\b(?:TEST|EXERCISE) PURPOSES\b/i;

const HEADING = /^ {0,9}([A-Z]{4}\d\d) (?:PHEB|PAAQ) \d{6}\b/m;
const CONTROL_CHARACTERS = /[^\n\t -~\u00a0-\ufefe]/g;
const TERMINATOR = /\n[ \t]*\$\$(?=\s*(?:NNNN\s*)?$)/;
const UNDERLINE = /^-{4,}$/;
const TITLE = /^[A-Z][A-Z ./-]*$/i;

/** A text bulletin's parts. */
export interface Teletype {
  product: string;
  /** From its heading to its terminator. */
  text: string;
  /** Each on one line. */
  paragraphs: readonly string[];
  /** The lines down to the issue time, the title among them. */
  masthead: string;
  /** In capitals, without their dots. */
  headlines: readonly string[];
  issuedMs?: number;
  /** The lines under each underlined title that matches. */
  section(title: RegExp): string[];
}

function readSections(lines: readonly string[]) {
  const sections = [{ title: '', lines: [] as string[] }];
  lines.forEach((line, at) => {
    // The older layout does not underline its one title.
    const isTitle = line === 'EVALUATION' || (TITLE.test(line) && UNDERLINE.test(lines[at + 1] ?? ''));
    if (isTitle) sections.push({ title: line.toUpperCase(), lines: [] });
    else if (!UNDERLINE.test(line)) sections.at(-1)!.lines.push(line);
  });
  return sections;
}

/** Each bullet on one line, after whatever comes before the first. */
export const bulletsOf = (lines: readonly string[]) =>
  lines
    .join('\n')
    .split(/^ *\* /m)
    .map(oneLine);

export function readTeletype(body: string): Teletype {
  const clean = ofSaneLength(body)
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(CONTROL_CHARACTERS, '');
  const [heading, terminator] = [HEADING.exec(clean), TERMINATOR.exec(clean)];
  if (!heading || !terminator) throw new SourceFailure('unreadable');

  const text = clean.slice(heading.index, terminator.index).trimEnd();
  const lines = text.split('\n').map((line) => line.replace(/\s/g, ' ').trimEnd());
  const paragraphs = lines
    .join('\n')
    .split(/\n(?:\n|(?= *\* ))/)
    .map(oneLine)
    .filter(Boolean);
  const issuerAt = lines.findIndex((line) => /^ *NWS .*CENTER/i.test(line));
  const sections = readSections(lines);
  return {
    product: heading[1]!,
    text,
    paragraphs,
    masthead: oneLine(lines.slice(0, issuerAt < 0 ? 6 : issuerAt).join(' ')).toUpperCase(),
    headlines: paragraphs
      .flatMap((paragraph) => /^(?:\.{3}(?=.*\.{3}$)|SUBJECT - )(.+)/.exec(paragraph)?.[1]?.split('... ...') ?? [])
      .map((headline) =>
        headline
          .replace(/\.{3}$/, '')
          .trim()
          .toUpperCase(),
      ),
    issuedMs: readStamp(oneLine(lines[issuerAt + 1] ?? '')),
    section: (title) => sections.flatMap((section) => (title.test(section.title) ? section.lines : [])),
  };
}
