import { lazy } from '@lib/async/remember';
import { DAY, HOUR, MINUTE } from './duration';

export function relativeTime(thenMs: number, now: number): string {
  const age = now - thenMs;
  if (age < MINUTE) return 'now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)}m ago`;
  return age < DAY ? `${Math.floor(age / HOUR)}h ago` : `${Math.floor(age / DAY)}d ago`;
}

function formatter(options: Intl.DateTimeFormatOptions) {
  const format = lazy(() => new Intl.DateTimeFormat(undefined, options));
  return (ms: number) => format().format(ms);
}

export const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
const dayOfYear = formatter({ month: 'short', day: 'numeric' });
const dayWithYear = formatter({ month: 'short', day: 'numeric', year: 'numeric' });

/** "Jul 29", with the year if it is not this one. */
export const calendarDay = (ms: number, now: number) =>
  new Date(ms).getFullYear() === new Date(now).getFullYear() ? dayOfYear(ms) : dayWithYear(ms);

export const dayAndTime = (ms: number, now: number) => `${calendarDay(ms, now)}, ${clockTime(ms)}`;

/** The time alone if it is today's, so that yesterday's is never taken for fresh. */
export const moment = (ms: number, now: number) =>
  new Date(ms).toDateString() === new Date(now).toDateString() ? clockTime(ms) : dayAndTime(ms, now);
