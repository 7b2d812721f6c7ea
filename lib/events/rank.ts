import { breathe } from '@lib/async/slices';
import type { HazardEvent } from './model';

/** Worst first, then newest, then by id so that the order never depends on arrival. */
export const byRank = (a: HazardEvent, b: HazardEvent) =>
  b.severityScore - a.severityScore || b.activeMs - a.activeMs || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** Sorts one score at a time, so that the screen can be served in between. */
export async function rank(events: readonly HazardEvent[]): Promise<HazardEvent[]> {
  const tiers = Array.from({ length: 101 }, (): HazardEvent[] => []);
  for (const event of events) tiers[100 - event.severityScore]!.push(event);
  for (const tier of tiers) {
    if (tier.length < 2) continue;
    await breathe();
    tier.sort(byRank);
  }
  return ([] as HazardEvent[]).concat(...tiers);
}

function interleave(left: readonly HazardEvent[], right: readonly HazardEvent[]): readonly HazardEvent[] {
  const joined: HazardEvent[] = [];
  let [l, r] = [0, 0];
  while (l < left.length && r < right.length) joined.push(byRank(left[l]!, right[r]!) < 0 ? left[l++]! : right[r++]!);
  return joined.concat(left.slice(l), right.slice(r));
}

/** Joins lists that are each in rank order. The longest goes last, so it is walked once. */
export const joinRanked = (lists: readonly (readonly HazardEvent[])[]) =>
  [...lists].sort((a, b) => a.length - b.length).reduce(interleave, []);
