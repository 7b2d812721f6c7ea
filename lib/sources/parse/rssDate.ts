import * as v from 'valibot';
import { IsoTime } from './fields';

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const NAMED_ZONES: Record<string, string> = {
  UT: 'Z',
  GMT: 'Z',
  EDT: '-04:00',
  EST: '-05:00',
  CDT: '-05:00',
  CST: '-06:00',
  MDT: '-06:00',
  MST: '-07:00',
  PDT: '-07:00',
  PST: '-08:00',
};
const RFC_822 = /^(?:[A-Z]+,? ?)?(\d\d?) ([A-Z]{3})[A-Z]* (\d\d|\d{4}) (\d\d?)(:\d\d(?::\d\d)?) ?(\S+)?$/;

/** Hermes cannot read an RFC 822 date that lacks its weekday or seconds, so it is rewritten as ISO. */
function toIso(stamp: string): string {
  const match = RFC_822.exec(stamp.trim().replace(/\s+/g, ' ').toUpperCase());
  if (!match) return stamp;
  const [, day = '', monthName = '', year = '', hour = '', minutes, zone = 'Z'] = match;
  const month = String(MONTHS.indexOf(monthName) + 1);
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return `${date}T${hour.padStart(2, '0')}${minutes}${NAMED_ZONES[zone] ?? zone.replace(/(\d\d)(\d\d)/, '$1:$2')}`;
}

/** An RSS date such as `Fri, 28 Aug 2026 15:07:17 +0000`, as epoch milliseconds. One with no zone is UTC. */
export const RssTime = v.pipe(v.string(), v.transform(toIso), IsoTime);
