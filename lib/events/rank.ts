import type { HazardEvent } from '@lib/model/event';
import { yieldToUi } from '@lib/util/async';

/** Worst first, then newest, then by id so that the order never depends on arrival. */
export const byRank = (a: HazardEvent, b: HazardEvent) =>
  b.severityScore - a.severityScore || b.activeMs - a.activeMs || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

const isRanked = (events: readonly HazardEvent[]) =>
  events.every((event, index) => index === 0 || byRank(events[index - 1]!, event) <= 0);

/** Sorts one score at a time, so that the screen can be served in between. Fire cells come in order, and are only checked. */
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

/** Where the events from `start` that rank ahead of `limit` end. It strides, so a long run costs few comparisons. */
function endOfRun(events: readonly HazardEvent[], start: number, limit: HazardEvent): number {
  let end = start;
  for (let stride = 1; stride >= 1;) {
    const isAhead = end + stride <= events.length && byRank(events[end + stride - 1]!, limit) <= 0;
    if (isAhead) end += stride;
    stride = isAhead ? stride * 2 : stride / 2;
  }
  return end;
}

function interleave(left: readonly HazardEvent[], right: readonly HazardEvent[]): readonly HazardEvent[] {
  const joined = left.concat(right);
  let [l, r] = [0, 0];
  while (l + r < joined.length) {
    for (const end = right[r] ? endOfRun(left, l, right[r]!) : left.length; l < end; l++) joined[l + r] = left[l]!;
    for (const end = left[l] ? endOfRun(right, r, left[l]!) : right.length; r < end; r++) joined[l + r] = right[r]!;
  }
  return joined;
}

/** Joins lists that are each in rank order. The longest goes last, so it is walked once. */
export const joinRanked = (lists: readonly (readonly HazardEvent[])[]) =>
  [...lists].sort((a, b) => a.length - b.length).reduce(interleave, []);
