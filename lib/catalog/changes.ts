import { isStack, type ListEntry, type Stack } from '@lib/events/stacks';
import type { HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { capitalised, nameList, wholeNumber } from '@lib/util/text';
import { markFinder, type LastLook, type Mark } from './lastLook';

/** The events that are new or worse since the last look. */
export type Changes = ReadonlyMap<HazardEvent, Mark>;

/** In the order given. */
export function changesAmong(events: readonly HazardEvent[], marks: LastLook['marks']): Changes {
  const changes = new Map<HazardEvent, Mark>();
  const markOf = markFinder(marks);
  events.forEach((event) => {
    const mark = markOf(event);
    if (mark) changes.set(event, mark);
  });
  return changes;
}

/** "3 new and 1 worse" */
export const countMarks = (marks: readonly Mark[]) =>
  nameList(
    (['new', 'worse'] as const).flatMap((kind) => {
      const { length } = marks.filter((mark) => mark === kind);
      return length > 0 ? `${wholeNumber(length)} ${kind}` : [];
    }),
  );

const stackTags = memoizeWeak((changes: Changes) =>
  memoizeWeak(({ members }: Stack) =>
    countMarks(members.filter((event) => changes.has(event)).map((event) => changes.get(event)!)),
  ),
);

/** What a row wears: "New", or for a stack "3 new". Empty for most. */
export function changeTag(entry: ListEntry, changes: Changes): string {
  if (changes.size === 0) return '';
  return isStack(entry) ? stackTags(changes)(entry) : capitalised(changes.get(entry) ?? '');
}
