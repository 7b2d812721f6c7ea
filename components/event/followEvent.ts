import { showToast } from '@components/ui/toast/showToast';
import type { HazardEvent } from '@lib/events/model';
import { WATCH_LIMIT } from '@lib/watchlist/watchlist';
import { watch } from '@stores/watchlist';

export function followEvent(event: HazardEvent): void {
  if (watch(event)) return;
  showToast({
    icon: 'star',
    title: 'Your watchlist is full',
    detail: `It holds ${WATCH_LIMIT} events. Remove one to follow this.`,
  });
}
