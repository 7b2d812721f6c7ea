import { useMemo, useState, type ReactNode } from 'react';
import type { HazardEvent } from '@lib/events/model';
import { foldIntoStacks, openStacks, type ListEntry, type Stack } from '@lib/events/stacks';
import { withMember } from '@lib/settings/settings';
import { StackRow } from './StackRow';

/** A list's entries with look-alikes folded, and the row that opens a stack in place. */
export function useStackedList(events: readonly HazardEvent[] | undefined, folds = true) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const entries = useMemo<readonly ListEntry[] | undefined>(
    () => (events && folds ? openStacks(foldIntoStacks(events), openIds) : events),
    [events, folds, openIds],
  );

  function renderStack(stack: Stack, aside?: ReactNode) {
    const open = openIds.includes(stack.id);
    return (
      <StackRow
        stack={stack}
        open={open}
        aside={aside}
        onToggle={() => setOpenIds(withMember(openIds, stack.id, !open))}
      />
    );
  }
  return { entries, renderStack };
}
