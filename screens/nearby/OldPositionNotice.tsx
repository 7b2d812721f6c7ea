import { Notice } from '@components/ui/Notice';
import { relativeTime } from '@lib/format/time';
import { useNow } from '@stores/clock';
import { useLocating } from '@stores/places';
import { useSettings } from '@stores/settings';

/** Shown when the device can no longer be found, and distances are from where it last was. */
export function OldPositionNotice({ onPress }: { onPress: () => void }) {
  const { manualLocation, lastPosition } = useSettings();
  const { busy, problem } = useLocating();
  const now = useNow();
  if (manualLocation || !lastPosition || busy || !problem) return null;
  return (
    <Notice
      icon="location-off"
      text={`Your position cannot be updated. It was last seen ${relativeTime(lastPosition.seenMs, now)}.`}
      onPress={onPress}
    />
  );
}
