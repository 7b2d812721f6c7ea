import { forEachSliced } from '@lib/async/slices';
import type { HazardEvent } from '../model';
import { combineReports } from './combine';
import { nearPairs, surePairs, type Pair } from './pairs';

/**
 * Merges reports of one type, given as one list for each source that has any. An event takes at most one report from each source:
 * inside a source, two close reports are two events, such as a quake and its aftershock.
 */
export async function mergeReports(lists: readonly (readonly HazardEvent[])[]): Promise<HazardEvent[]> {
  const groups = new Map<HazardEvent, HazardEvent[]>();
  const groupOf = (report: HazardEvent) => groups.get(report) ?? [report];
  const holdsSourceOf = (report: HazardEvent, other: HazardEvent) =>
    groupOf(report).some(({ source }) => source === other.source);

  function join({ a, b }: Pair) {
    if (groupOf(b).some((member) => holdsSourceOf(a, member))) return;
    const group = [...groupOf(a), ...groupOf(b)];
    for (const member of group) groups.set(member, group);
  }
  await forEachSliced(await surePairs(lists), join);
  await forEachSliced(await nearPairs(lists, holdsSourceOf), join);

  const merged = [...new Set(groups.values())];
  const mergedSources = new Set(merged.flat().map(({ source }) => source));
  const alone = lists.map((reports) =>
    mergedSources.has(reports[0]!.source) ? reports.filter((report) => !groups.has(report)) : reports,
  );
  return merged.map(combineReports).concat(...alone);
}
