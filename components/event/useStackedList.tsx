import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { foldIntoStacks, isStack, openStacks, type ListEntry, type Stack } from '@lib/events/stacks';
import type { HazardEvent } from '@lib/model/event';
import { withMember } from '@lib/settings/settings';
import { colors, ROW_GAP, space } from '@theme/tokens';
import { StackRow, type StackRowExtras } from './StackRow';

/** A list's entries with look-alikes folded, and the row that opens a stack in place. */
export function useStackedList(events: readonly HazardEvent[] | undefined, folds = true) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const folded = events && folds ? foldIntoStacks(events) : undefined;
  const entries = useMemo<readonly ListEntry[] | undefined>(
    () => (folded ? openStacks(folded, openIds) : events),
    [events, folded, openIds],
  );
  const unfolded = useMemo(
    () => new Set(folded?.filter(isStack).flatMap(({ id, members }) => (openIds.includes(id) ? members : []))),
    [folded, openIds],
  );

  const toggle = useCallback((id: string) => setOpenIds((ids) => withMember(ids, id, !ids.includes(id))), []);

  const renderStack = (stack: Stack, extras: StackRowExtras) => (
    <StackRow {...extras} stack={stack} open={openIds.includes(stack.id)} onToggle={toggle} />
  );

  /** Hangs the row from its stack, if it came out of one. */
  function nest(event: HazardEvent, row: ReactElement) {
    if (!unfolded.has(event)) return row;
    return (
      <View style={styles.member}>
        <View style={styles.rail} />
        {row}
      </View>
    );
  }
  return { entries, renderStack, nest };
}

const styles = StyleSheet.create({
  member: { paddingLeft: space.lg + space.xs },
  rail: { position: 'absolute', top: -ROW_GAP, bottom: 0, left: space.sm, width: 2, backgroundColor: colors.faint },
});
