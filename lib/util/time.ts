import { lazy } from './memoize';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** "5m", "3h" or "2d"; nothing for under a minute. */
export function spanLabel(ms: number): string | undefined {
  if (ms < MINUTE) return undefined;
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)}m`;
  return ms < DAY ? `${Math.floor(ms / HOUR)}h` : `${Math.floor(ms / DAY)}d`;
}

export function relativeTime(thenMs: number, now: number): string {
  const age = spanLabel(now - thenMs);
  return age ? `${age} ago` : 'now';
}

function formatter(options: Intl.DateTimeFormatOptions) {
  const format = lazy(() => new Intl.DateTimeFormat(undefined, options));
  return (ms: number) => format().format(ms);
}

const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
const dayOfYear = formatter({ month: 'short', day: 'numeric' });
const dayWithYear = formatter({ month: 'short', day: 'numeric', year: 'numeric' });

/** "Jul 29", with the year if it is not this one. */
export const calendarDay = (ms: number, now: number) =>
  new Date(ms).getFullYear() === new Date(now).getFullYear() ? dayOfYear(ms) : dayWithYear(ms);

export const dayAndTime = (ms: number, now: number) => `${calendarDay(ms, now)}, ${clockTime(ms)}`;

/** The time alone if it is today's, so that yesterday's is never taken for fresh. */
export const moment = (ms: number, now: number) =>
  new Date(ms).toDateString() === new Date(now).toDateString() ? clockTime(ms) : dayAndTime(ms, now);

function clockIn(timeZone: string | undefined) {
  const format = (options: Intl.DateTimeFormatOptions, locale?: string) =>
    new Intl.DateTimeFormat(locale, timeZone ? { ...options, timeZone } : options);
  return {
    day: format({ month: 'short', day: 'numeric' }),
    year: format({ year: 'numeric' }),
    time: format({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
    weekday: lazy(() => format({ weekday: 'long' }, 'en-US')),
    hour: lazy(() => format({ hour: 'numeric', hour12: false }, 'en-US')),
  };
}

const clocks = new Map<string | undefined, ReturnType<typeof clockIn>>();

function clockOf(timeZone: string | undefined) {
  if (!clocks.has(timeZone)) {
    try {
      clocks.set(timeZone, clockIn(timeZone));
    } catch {
      // Hermes knows only the zones that the phone's system does, and throws on one that is newer.
      clocks.set(timeZone, clockIn(undefined));
    }
  }
  return clocks.get(timeZone)!;
}

/** "2:43 PM HST", after its date unless that is today there. With no zone it is the device's time, named likewise. */
export function zonedMoment(ms: number, now: number, timeZone?: string): string {
  const { day, year, time } = clockOf(timeZone);
  const differs = (part: Intl.DateTimeFormat) => part.format(ms) !== part.format(now);
  const parts = differs(year) ? [day, year, time] : differs(day) ? [day, time] : [time];
  return parts.map((part) => part.format(ms)).join(', ');
}

/** "Wednesday", or its date once a weekday could mean two days. */
export function zonedDay(ms: number, now: number, timeZone: string): string {
  const { day, weekday } = clockOf(timeZone);
  return (Math.abs(ms - now) < 6 * DAY ? weekday() : day).format(ms);
}

/** "Wednesday afternoon". The small hours are "early Wednesday", since its night would be taken for the next one. */
export function zonedPartOfDay(ms: number, now: number, timeZone: string): string {
  const day = zonedDay(ms, now, timeZone);
  // Some engines write midnight as 24.
  const hour = parseInt(clockOf(timeZone).hour().format(ms), 10) % 24;
  if (hour < 6) return `early ${day}`;
  return `${day} ${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`;
}
