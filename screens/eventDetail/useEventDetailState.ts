import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { findEvent } from '@lib/events/catalog';
import type { HazardEvent } from '@lib/events/model';
import { onBackRequest } from '@platform/backRequest';
import { useOpenEvent } from '@stores/openEvent';
import { useSituation } from '@stores/situation';
import { markOpened, useWatchItem } from '@stores/watchlist';

/** Follows the opened event through revisions and changes of id, and keeps it up if it leaves the feeds. */
export function useEventDetailState(opened: HazardEvent) {
  const { close: closeSheet } = useBottomSheet();
  const close = useCallback(() => closeSheet(), [closeSheet]);
  const live = useSituation(({ catalog }) => findEvent(catalog, opened));
  const covered = useOpenEvent((state) => state.covered);
  const watched = useWatchItem(opened);

  useEffect(() => {
    if (covered) return undefined;
    Keyboard.dismiss();
    return onBackRequest(close);
  }, [close, covered]);

  useEffect(() => watched && markOpened(watched), [watched]);

  return { event: watched?.lastSnapshot ?? live ?? opened, unreported: watched?.state === 'unreported', close };
}
