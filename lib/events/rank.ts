import type { HazardEvent } from '@lib/model/event';
import { yieldToUi } from '@lib/util/async';
import { compareText } from '@lib/util/text';

/** Worst first, then newest, then by id so that the order never depends on arrival. */
export const byRank = (a: HazardEvent, b: HazardEvent) =>
  b.severityScore - a.severityScore || b.activeMs - a.activeMs || compareText(a.id, b.id);

const isRanked = (events: readonly HazardEvent[]) =>
  events.every((event, index) => index === 0 || byRank(events[index - 1]!, event) <= 0);

/** Sorts one score at a time, so that the screen can be served in between. Hotspots come in order, and are only checked. */
export async function rank(events: readonly HazardEvent[]): Promise<HazardEvent[]> {
  const tiers = Array.from({ length: 101 }, (): HazardEvent[] => []);
  for (let index = 0; index < events.length; index++) tiers[100 - events[index]!.severityScore]!.push(events[index]!);
  for (const tier of tiers) {
    if (tier.length < 2) continue;
    await yieldToUi();
    if (!isRanked(tier)) tier.sort(byRank);
  }
  return ([] as HazardEvent[]).concat(...tiers);
}

function interleave(left: readonly HazardEvent[], right: readonly HazardEvent[]): readonly HazardEvent[] {
  const joined: HazardEvent[] = [];
  let [l, r] = [0, 0];
  while (l < left.length && r < right.length) joined.push(byRank(left[l]!, right[r]!) <= 0 ? left[l++]! : right[r++]!);
  return joined.concat(left.slice(l), right.slice(r));
}

/** Joins lists that are each in rank order. The longest goes last, so it is walked once. */
export const joinRanked = (lists: readonly (readonly HazardEvent[])[]) =>
  [...lists].sort((a, b) => a.length - b.length).reduce(interleave, []);
