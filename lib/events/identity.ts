import type { HazardEvent } from '@lib/model/event';
import { SOURCE_IDS, SOURCES, type SourceId } from '@lib/model/sources';

export const shareAnId = (a: readonly string[], b: readonly string[]) => a.some((id) => b.includes(id));

const WITH_UNIQUE_IDS = SOURCE_IDS.filter((source) => SOURCES[source].uniqueIds);

/**
 * Whether two sets of ids, gathered at different times, name one event. The most reliable source that has both decides:
 * another's report can be paired with a foreshock before the main shock, or span two eruptions of one volcano.
 */
export function isSameEvent(a: { ids: readonly string[] }, b: { ids: readonly string[] }): boolean {
  if (!shareAnId(a.ids, b.ids)) return false;
  const idsFrom = (source: SourceId, { ids }: typeof a) => ids.filter((id) => sourceOfId(id) === source);
  const decider = WITH_UNIQUE_IDS.find((source) => idsFrom(source, a).length > 0 && idsFrom(source, b).length > 0);
  return !decider || shareAnId(idsFrom(decider, a), b.ids);
}

/** `known` itself when `seen` adds nothing. */
export const joinIds = (known: readonly string[], seen: readonly string[]) =>
  seen.every((id) => known.includes(id)) ? known : [...new Set([...known, ...seen])];

/**
 * The ids to remember an event by, now that `found` carries one of them, or nothing if `found` is another event.
 * The memory goes with `firstId`, the report that it began with, when that report moves to another quake.
 */
export function carryIds(firstId: string, known: readonly string[], found: { ids: readonly string[] }) {
  if (isSameEvent({ ids: known }, found)) return joinIds(known, found.ids);
  return found.ids.includes(firstId) ? joinIds([firstId], found.ids) : undefined;
}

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

/** The event id in `terrawake://event/<id>`, or in the same path on the web build. */
export function eventIdInLink(url: string): string | undefined {
  const [, source, sourceId] = /\/event\/([a-z]*)(?::|%3A)?([^/?#]*)/i.exec(url) ?? [];
  return source === undefined
    ? undefined
    : `${source.toLowerCase()}:${new URLSearchParams(`id=${sourceId}`).get('id')}`;
}
