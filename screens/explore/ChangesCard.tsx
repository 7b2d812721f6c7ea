import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { LinkRow } from '@components/ui/Rows';
import { usePlaces } from '@hooks/usePlaces';
import { countMarks, type Changes } from '@lib/catalog/changes';
import { moment } from '@lib/util/time';
import { useNow } from '@stores/clock';
import { listChangesSince, markAllSeen } from '@stores/explore';
import { colors, radius, space, translucent } from '@theme/tokens';

interface Props {
  changes: Changes;
  sinceMs: number;
  /** The list holds only these. */
  listed: boolean;
}

/** What is new or worse since the user last looked. A tap narrows the list to it, and another widens it again. */
export const ChangesCard = memo(function ChangesCard({ changes, sinceMs, listed }: Props) {
  const scope = usePlaces().length > 0 ? 'Severe or near you' : 'Severe or extreme';
  const since = moment(sinceMs, useNow()).replace(/\b /g, '\u00a0');
  return (
    <Card testID="changes" style={[styles.card, listed && styles.listed]}>
      <LinkRow
        icon="update"
        iconColor={colors.accentText}
        title={countMarks([...changes.values()]) || 'Nothing new'}
        detail={`${scope}, since ${since}`}
        value={listed ? 'Show all' : undefined}
        trailingIcon={listed ? 'close' : 'chevron-right'}
        onPress={() => listChangesSince(listed ? undefined : sinceMs)}
      />
      {listed && <TextButton title="Mark all as seen" onPress={markAllSeen} style={styles.seen} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    borderRadius: radius.row,
    borderColor: translucent(colors.accent, 0.6),
  },
  listed: { borderColor: colors.accent, backgroundColor: translucent(colors.accent, 0.12) },
  seen: { alignItems: 'center', borderTopWidth: 1, borderTopColor: translucent(colors.accent, 0.35) },
});
