import type { HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import { nameList, wholeNumber } from '@lib/util/text';

const SMALLEST_STACK = 5;
/** Naming a hotspot takes a lookup, so a stack is described by its first members. */
const MEMBERS_NAMED = 60;

/** Look-alikes in one band and status, best first. */
export interface Stack {
  id: string;
  members: HazardEvent[];
}

export type ListEntry = HazardEvent | Stack;

export const isStack = (entry: ListEntry): entry is Stack => 'members' in entry;

const looksLike = (a: HazardEvent, b: HazardEvent) =>
  a.stackName === b.stackName && a.severity === b.severity && a.status === b.status;

/** Folds look-alikes into stacks, each standing where its first member would. */
export const foldIntoStacks = memoizeWeak((events: readonly HazardEvent[]): ListEntry[] => {
  const stacks = new Map<string, Stack>();
  // A group's first members hold their own places until it is known to be large enough to fold.
  const places: { event: HazardEvent; stack?: Stack }[] = [];
  let stack: Stack | undefined;
  for (const event of events) {
    if (event.stackName === undefined) {
      places.push({ event });
      continue;
    }
    if (!stack || !looksLike(stack.members[0]!, event)) {
      const id = `${event.stackName}/${event.severity}/${event.status}`;
      stack = stacks.get(id) ?? { id, members: [] };
      stacks.set(id, stack);
    }
    if (stack.members.push(event) < SMALLEST_STACK) places.push({ event, stack });
  }
  return places.flatMap<ListEntry>((place) => {
    if (!place.stack || place.stack.members.length < SMALLEST_STACK) return place.event;
    return place.stack.members[0] === place.event ? place.stack : [];
  });
});

/** Puts the members of each open stack after it. */
export const openStacks = (entries: readonly ListEntry[], openIds: readonly string[]) =>
  entries.flatMap<ListEntry>((entry) =>
    isStack(entry) && openIds.includes(entry.id) ? [entry, ...entry.members] : entry,
  );

export function describeStack({ members }: Stack): { title: string; places: string } {
  const [best] = members as [HazardEvent];
  const named = members.slice(0, MEMBERS_NAMED);
  const namesBy = (field: 'country' | 'region') => [
    ...new Set(named.flatMap((event) => event[field]?.split(', ') ?? [])),
  ];
  const countries = namesBy('country');
  const places = countries.length > 1 ? countries : namesBy('region');
  const intensity = isHotspot(best) && best.severity === 'severe' ? 'intense ' : '';
  return {
    title: `${wholeNumber(members.length)} ${intensity}${best.stackName}`,
    places: nameList(members.length > MEMBERS_NAMED ? [...places.slice(0, 2), 'elsewhere'] : places),
  };
}
