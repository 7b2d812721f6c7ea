import { eventsIn } from '@lib/alerts/history';
import { findEvent } from '@lib/catalog/catalog';
import { isSameEvent } from '@lib/events/identity';
import type { HazardEvent } from '@lib/model/event';
import { currentVersion } from '@lib/sync/hazardState';
import { monitor } from '@platform/monitor';
import { currentTime } from './clock';
import { createScreenStore } from './screenState';

interface OpenEvent {
  /** The event whose sheet is up, as it was when it was opened. */
  event?: HazardEvent;
  /** The events whose sheets led to this one, in order. */
  earlier: readonly HazardEvent[];
  covered: boolean;
  /** The sheet is sliding away. */
  leaving: boolean;
}

const AT_REST = { earlier: [], covered: false, leaving: false };

export const useOpenEvent = createScreenStore<OpenEvent>(AT_REST);

/** An event opened from another's sheet has a way back to it. */
export const openEvent = (event: HazardEvent) =>
  useOpenEvent.setState(({ event: shown, earlier, covered, leaving }) => {
    if (!shown || covered || leaving) return { ...AT_REST, event };
    return { event, earlier: isSameEvent(shown, event) ? earlier : [...earlier, shown] };
  });

export const backToEarlierEvent = () =>
  useOpenEvent.setState(({ earlier }) => ({ event: earlier.at(-1), earlier: earlier.slice(0, -1) }));

export const closeEvent = () => useOpenEvent.setState({ ...AT_REST, event: undefined });

export const markSheetLeaving = (leaving: boolean) => useOpenEvent.setState({ leaving });

/** Puts the sheet out of sight behind a page opened from it, keeping its place. */
export const coverSheet = (covered: boolean) => useOpenEvent.setState({ covered });

/** The event with any of these ids, from the feeds or else from a snapshot, so that it is found offline too. */
export async function lookUpEvent(ids: readonly string[]): Promise<HazardEvent | undefined> {
  await monitor.restore();
  const snapshots = [
    ...monitor.watchlist.get().map((item) => item.lastSnapshot),
    ...eventsIn(monitor.alertHistory.get()),
  ];
  const hazards = monitor.hazards.getState();
  const found = findEvent(hazards.catalog, { ids }) ?? snapshots.find((event) => isSameEvent(event, { ids }));
  return found && currentVersion(hazards, found, currentTime());
}
