import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { followEvent, unfollowEvent } from '@components/event/followEvent';
import { Button } from '@components/ui/Button';
import { IconButton } from '@components/ui/IconButton';
import { openLink } from '@components/ui/openLink';
import { share } from '@components/ui/share';
import { useTightFit } from '@hooks/useTightFit';
import { usePlaces } from '@hooks/usePlaces';
import { bulletinUrlFor } from '@lib/catalog/myCoasts';
import { shareMessage } from '@lib/events/describe';
import type { HazardEvent } from '@lib/model/event';
import { useWatchItem } from '@stores/watchlist';
import { colors, space } from '@theme/tokens';

export function ActionBar({ event }: { event: HazardEvent }) {
  const insets = useSafeAreaInsets();
  const watched = useWatchItem(event);
  const sourceUrl = bulletinUrlFor(event, usePlaces());
  const { narrow } = useTightFit();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}>
      <IconButton
        look="outlined"
        icon={watched ? 'star' : 'star-border'}
        color={watched ? colors.accentText : colors.text}
        label={watched ? 'Remove from watchlist' : 'Add to watchlist'}
        onPress={() => (watched ? unfollowEvent(watched) : followEvent(event))}
      />
      <IconButton
        look="outlined"
        icon="ios-share"
        label="Share"
        onPress={() => share(shareMessage(event, sourceUrl))}
      />
      <Button
        title={narrow ? 'Source' : 'Open source page'}
        icon="open-in-new"
        onPress={() => openLink(sourceUrl)}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: { flex: 1 },
});
