import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandAndScore, subtitleOf } from '@lib/events/describe';
import { describeStack, type Stack } from '@lib/events/stacks';
import { commaJoined, dotted } from '@lib/format/words';
import { colors, radius, space } from '@theme/tokens';
import { EventCard } from './EventCard';
import { TimeAgo } from './TimeAgo';

interface Props {
  stack: Stack;
  open: boolean;
  onToggle: () => void;
  aside?: ReactNode;
}

export function StackRow({ stack, open, onToggle, aside = open ? 'Hide' : 'Show all' }: Props) {
  const { title, places } = useMemo(() => describeStack(stack), [stack]);
  const best = stack.members[0]!;
  const closed = best.status === 'closed' && 'Closed';
  return (
    <View>
      <EventCard
        testID="stack-row"
        event={best}
        label={commaJoined(title, closed, places, bandAndScore(best))}
        aria-expanded={open}
        title={title}
        meta={
          <>
            {dotted(closed, places || subtitleOf(best))} · <TimeAgo ms={best.activeMs} />
          </>
        }
        aside={aside}
        trailingIcon={open ? 'expand-less' : 'expand-more'}
        onPress={onToggle}
      />
      {!open && <View style={styles.cardBehind} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cardBehind: {
    height: 6,
    marginHorizontal: space.sm,
    borderBottomLeftRadius: radius.row,
    borderBottomRightRadius: radius.row,
    backgroundColor: colors.border,
  },
});
