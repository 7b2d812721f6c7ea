import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandAndScore, subtitleOf } from '@lib/events/describe';
import { describeStack, type Stack } from '@lib/events/stacks';
import { commaJoined, dotted } from '@lib/util/text';
import { colors, radius, space } from '@theme/tokens';
import { AndAge } from './age';
import { EventCard } from './EventCard';

export interface StackRowExtras {
  tag?: string;
  aside?: ReactNode;
  /** What a screen reader says for `aside`. */
  spoken?: string;
}

interface Props extends StackRowExtras {
  stack: Stack;
  open: boolean;
  onToggle: (id: string) => void;
}

export const StackRow = memo(function StackRow({
  stack,
  open,
  onToggle,
  tag,
  spoken,
  aside = open ? 'Hide' : 'Show\u00a0all',
}: Props) {
  const { title, places } = useMemo(() => describeStack(stack), [stack]);
  const best = stack.members[0]!;
  const closed = best.status === 'closed' && 'Closed';
  return (
    <>
      <EventCard
        testID="stack-row"
        event={best}
        label={commaJoined(title, closed, places, bandAndScore(best), spoken)}
        aria-expanded={open}
        title={title}
        meta={
          <>
            {dotted(closed, places || subtitleOf(best))}
            <AndAge event={best} />
          </>
        }
        aside={aside}
        tag={tag}
        trailingIcon={open ? 'expand-less' : 'expand-more'}
        onPress={() => onToggle(stack.id)}
      />
      {!open && <View style={styles.cardBehind} />}
    </>
  );
});

const styles = StyleSheet.create({
  cardBehind: {
    height: 6,
    marginHorizontal: space.sm,
    borderBottomLeftRadius: radius.row,
    borderBottomRightRadius: radius.row,
    backgroundColor: colors.border,
  },
});
