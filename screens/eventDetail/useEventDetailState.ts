import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { findEvent, type Catalog } from '@lib/catalog/catalog';
import type { HazardEvent } from '@lib/model/event';
import { onBackRequest } from '@platform/backRequest';
import { useHazards } from '@stores/hazards';
import { closeEvent, useOpenEvent } from '@stores/openEvent';
import { markOpened, useWatchItem } from '@stores/watchlist';

/** Looking an id up would first index every event of the type, which on a busy day is 26,000 fires. */
const liveVersion = (catalog: Catalog, event: HazardEvent) =>
  catalog.groups[event.type]?.ranked.includes(event) ? event : findEvent(catalog, event);

/** Follows the opened event through revisions and changes of id, and keeps it up if it leaves the feeds. */
export function useEventDetailState(opened: HazardEvent) {
  const { close: slideAway, animatedIndex } = useBottomSheet();
  // A sheet that is not fully up can ignore a request to slide away, so it is removed at once.
  const close = useCallback(() => (animatedIndex.get() < 0 ? closeEvent() : slideAway()), [animatedIndex, slideAway]);
  const live = useHazards(({ catalog }) => liveVersion(catalog, opened));
  const covered = useOpenEvent((state) => state.covered);
  const watched = useWatchItem(opened);

  useLayoutEffect(() => {
    if (covered) return undefined;
    Keyboard.dismiss();
    return onBackRequest(close);
  }, [close, covered]);

  useEffect(() => watched && markOpened(watched), [watched]);

  return { event: watched?.lastSnapshot ?? live ?? opened, unreported: watched?.state === 'unreported', close };
}
