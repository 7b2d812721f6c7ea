import type { SourceId } from '@lib/sources/profiles';
import type { HazardEvent } from './model';

export const shareAnId = (a: readonly string[], b: readonly string[]) => a.some((id) => b.includes(id));

/** `known` itself when `seen` adds nothing. */
export const joinIds = (known: readonly string[], seen: readonly string[]) =>
  seen.every((id) => known.includes(id)) ? known : [...new Set([...known, ...seen])];

export const sourceOfId = (id: string) => id.slice(0, id.indexOf(':')) as SourceId;

/** The leading source first. */
export const sourcesOf = (event: HazardEvent) => [
  ...new Set([event.source, ...event.alsoReportedBy.map(({ source }) => source)]),
];

/** How many events each source has a part in. */
export function countBySource(events: readonly HazardEvent[]) {
  const counts: Partial<Record<SourceId, number>> = {};
  const count = ({ source }: { source: SourceId }) => (counts[source] = (counts[source] ?? 0) + 1);
  for (const event of events) {
    count(event);
    event.alsoReportedBy.forEach(count);
  }
  return counts;
}
