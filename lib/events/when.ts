import { lazy } from '@lib/async/remember';
import { DAY } from '@lib/format/duration';
import { dayAndTime, moment, relativeTime } from '@lib/format/time';
import { dotted } from '@lib/format/words';
import type { HazardEvent } from './model';

// A bare date is read in UTC, or it would turn into the day before across the Americas.
const inUtc = (options: Intl.DateTimeFormatOptions) =>
  lazy(() => new Intl.DateTimeFormat(undefined, { month: 'short', year: 'numeric', timeZone: 'UTC', ...options }));
const [months, days] = [inUtc({}), inUtc({ day: 'numeric' })];

/** Sources write a bare date as midnight UTC, and GDACS gives its floods a fixed hour. */
const hasOnlyADate = ({ activeMs, source, type }: HazardEvent) =>
  activeMs % DAY === 0 || (source === 'gdacs' && type === 'flood');

/** "Erupting since Dec 2024". An eruption is dated by its start, so its age alone would make it look long over. */
export const eruptingSince = ({ type, ongoing, status, startedMs }: HazardEvent) =>
  type === 'volcano' && ongoing && status === 'open' ? `Erupting since ${months().format(startedMs)}` : undefined;

/** "1h ago · Jul 29, 1:24 PM" */
export function whenLabel(event: HazardEvent, now: number): string {
  const { activeMs, endsMs = 0, status } = event;
  const age = relativeTime(activeMs, now);
  if (event.tsunami) return `Latest bulletin ${age}`;
  if (status === 'open' && endsMs > now) return dotted(age, `until ${moment(endsMs, now)}`);
  return eruptingSince(event) ?? dotted(age, hasOnlyADate(event) ? days().format(activeMs) : dayAndTime(activeMs, now));
}
