import { DAY, HOUR, MINUTE } from '@lib/format/duration';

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
