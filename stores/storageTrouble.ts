import { useSyncExternalStore } from 'react';
import { monitor } from '@platform/monitor';

const RECORDS = [
  ['watchlist', monitor.watchlist],
  ['settings and places', monitor.settings],
  ['alert log', monitor.alertLog],
  ['alert history', monitor.alertHistory],
] as const;

const WORDS = {
  unsaved: 'could not be saved. Free some storage before you close the app.',
  unread: 'could not be opened. Nothing has been erased; tap to try again.',
  damaged: 'could not be recovered from damaged storage. Please set it up again.',
};

function subscribe(onChange: () => void) {
  const stops = RECORDS.map(([, { store }]) => store.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

function firstTrouble(): string | undefined {
  for (const [name, { store }] of RECORDS) {
    const { trouble } = store.getState();
    if (trouble) return `Your ${name} ${WORDS[trouble]}`;
  }
  return undefined;
}

export const useStorageTrouble = () => useSyncExternalStore(subscribe, firstTrouble);

/** Tries again whatever failed. Damage cannot be undone, so having been told of it is the end of it. */
export function retryStorage(): void {
  for (const [, record] of RECORDS) record.acknowledgeDamage();
  void monitor.loadAndSaveUserData();
}
