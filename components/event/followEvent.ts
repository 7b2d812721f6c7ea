import { showToast } from '@components/ui/toast/showToast';
import type { HazardEvent } from '@lib/model/event';
import { WATCH_LIMIT, type WatchItem } from '@lib/watchlist/watchlist';
import { lightTap } from '@platform/haptics';
import { unwatch, watch } from '@stores/watchlist';

export function followEvent(event: HazardEvent): void {
  if (watch(event)) return lightTap();
  showToast({
    icon: 'star',
    title: 'Your watchlist is full',
    detail: `It holds ${WATCH_LIMIT} events. Remove one to follow this.`,
  });
}

/** An entry may be the only copy left of its event, so removing it can be undone. */
export function unfollowEvent({ lastSnapshot }: WatchItem): void {
  const undo = unwatch(lastSnapshot);
  lightTap();
  showToast({
    icon: 'star-border',
    title: 'Removed from watchlist',
    detail: lastSnapshot.title,
    action: { title: 'Undo', run: undo },
  });
}
