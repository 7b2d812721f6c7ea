import { create } from 'zustand';
import { eventsIn } from '@lib/alerts/history';
import { findEvent } from '@lib/catalog/catalog';
import { isSameEvent } from '@lib/events/identity';
import type { HazardEvent } from '@lib/model/event';
import { currentVersion } from '@lib/sync/hazardState';
import { monitor } from '@platform/monitor';
import { currentTime } from './clock';

/** The event whose sheet is up, as it was when it was opened. */
export const useOpenEvent = create<{ event?: HazardEvent; covered: boolean }>(() => ({ covered: false }));

export const openEvent = (event: HazardEvent) => useOpenEvent.setState({ event, covered: false });
export const closeEvent = () => useOpenEvent.setState({ event: undefined });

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
