import { lazy } from '@lib/async/remember';

const grouping = lazy(() => new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 }));

export const wholeNumber = (value: number) => grouping().format(value);

export const counted = (count: number, singular: string, plural = `${singular}s`) =>
  `${wholeNumber(count)} ${count === 1 ? singular : plural}`;

/** "Chile and Japan", or past `shown` names "Chile, Japan and 3 more". */
export function nameList(names: readonly string[], shown = 2): string {
  const parts = names.length > shown + 1 ? [...names.slice(0, shown), `${names.length - shown} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : (parts[0] ?? '');
}

type Part = string | false | undefined;

export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** Joins with commas, leaving out blanks and repeats. */
export const commaJoined = (...parts: Part[]) => [...new Set(parts.filter(Boolean))].join(', ');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
