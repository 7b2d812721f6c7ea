import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { SourceFailure } from '../../failure';
import { oneLine } from './names';
import { ofSaneLength } from './reading';

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
// prettier-ignore
const HOURS_FROM_UTC: Partial<Record<string, number>> = {
  UTC: 0, GMT: 0, CHST: 10, SST: -11, HST: -10, HDT: -9, AKST: -9, AKDT: -8, PST: -8, PDT: -7, MST: -7, MDT: -6,
  CST: -6, CDT: -5, EST: -5, EDT: -4, AST: -4, ADT: -3, NST: -3.5, NDT: -2.5,
};
const CLOCK = /^(\d\d?)([0-5]\d)(?: ([AP])M)?$/;
const STAMP =
  /^(\d{3,4}(?: [AP]M)?) ([A-Z]{3,4}) (?:(?:MON|TUE|WED|THU|FRI|SAT|SUN) )?(?:([A-Z]{3,9}) (\d\d?)|(\d\d?) ([A-Z]{3})|(\d\d)\/(\d\d))(?: (\d{4}))?$/;

/** From midnight UTC of the local date. NaN for a clock or a zone that is not known. */
function sinceMidnight(clock: string, zone: string): number {
  const [, hours, minutes, half] = CLOCK.exec(clock) ?? [];
  if (Number(hours) > (half ? 12 : 23)) return NaN;
  const hour = half ? (Number(hours) % 12) + (half === 'P' ? 12 : 0) : Number(hours);
  return (hour - (HOURS_FROM_UTC[zone] ?? NaN)) * HOUR + Number(minutes) * MINUTE;
}

/** Reads "935 AM CHST WED JUL 30 2025" or "0012 UTC 07/30". A date with no year is the one closest to `nearMs`. */
export function readStamp(stamp: string, nearMs = NaN): number | undefined {
  const match = STAMP.exec(stamp.toUpperCase().replaceAll('.', ''));
  if (!match) return undefined;
  const month = match[7] ? Number(match[7]) - 1 : MONTHS.indexOf((match[3] ?? match[6]!).slice(0, 3));
  const day = Number(match[4] ?? match[5] ?? match[8]);
  const nearYear = new Date(nearMs).getUTCFullYear();
  const date = match[9]
    ? Date.UTC(Number(match[9]), month, day)
    : [0, 1, -1].map((step) => Date.UTC(nearYear + step, month, day)).find((ms) => Math.abs(ms - nearMs) < 7 * DAY);
  if (!date || new Date(date).getUTCMonth() !== month) return undefined;
  return date + sinceMidnight(match[1]!, match[2]!) || undefined;
}

/** When the clock last showed this. A bulletin's stated time can be minutes before its newest measurement. */
export function lastShown(clock: string, zone: string, issuedMs: number): number | undefined {
  const latestMs = issuedMs + 5 * MINUTE;
  return latestMs - ((latestMs - sinceMidnight(clock, zone)) % DAY) || undefined;
}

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

/** Each paragraph or bullet on one line. */
export const paragraphsOf = (lines: readonly string[]) =>
  lines
    .join('\n')
    .split(/\n(?: *\n|(?= *\* ))/)
    .map(oneLine)
    .filter(Boolean);

export function readTeletype(body: string): Teletype {
  const clean = ofSaneLength(body)
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(CONTROL_CHARACTERS, '');
  const [heading, terminator] = [HEADING.exec(clean), TERMINATOR.exec(clean)];
  if (!heading || !terminator) throw new SourceFailure('unreadable');

  const text = clean.slice(heading.index, terminator.index).trimEnd();
  const lines = text.split('\n').map((line) => line.replace(/\s/g, ' ').trimEnd());
  const paragraphs = paragraphsOf(lines);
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
