import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { asOf } from '@lib/events/status';
import type { HazardEvent } from '@lib/model/event';
import { currentVersion } from '@lib/sync/hazardState';
import { withDetails } from '@lib/sync/withDetails';
import { onBackRequest } from '@platform/backRequest';
import { useNow } from '@stores/clock';
import { useHazards } from '@stores/hazards';
import { backToEarlierEvent, closeEvent, useOpenEvent } from '@stores/openEvent';
import { markOpened, useWatchItem } from '@stores/watchlist';

/** Follows the opened event through revisions and changes of id, and keeps it up if it leaves the feeds. */
export function useEventDetailState(opened: HazardEvent) {
  const { close: slideAway, animatedIndex } = useBottomSheet();
  // A sheet that is not fully up can ignore a request to slide away, so it is removed at once.
  const close = useCallback(() => (animatedIndex.get() < 0 ? closeEvent() : slideAway()), [animatedIndex, slideAway]);
  const covered = useOpenEvent((state) => state.covered);
  const previous = useOpenEvent((state) => state.earlier.at(-1));
  const watched = useWatchItem(opened);
  const now = useNow();
  // Taking the star off, or leaving the feeds, must not bring back an older copy.
  const [lastShown, setLastShown] = useState(opened);
  const event = useHazards((hazards) =>
    watched ? withDetails(asOf(watched.lastSnapshot, now), hazards.details) : currentVersion(hazards, lastShown, now),
  );
  if (event !== lastShown) setLastShown(event);

  useLayoutEffect(() => {
    if (covered) return undefined;
    Keyboard.dismiss();
    return onBackRequest(previous ? backToEarlierEvent : close);
  }, [close, covered, previous]);

  useEffect(() => watched && markOpened(watched), [watched]);

  return { event, previous, close };
}
