import { useSyncExternalStore } from 'react';
import { monitor } from '@platform/monitor';

const RECORDS = [
  { record: monitor.settings, name: 'settings and places', afterDamage: 'Tap to check your alerts and places.' },
  { record: monitor.watchlist, name: 'watchlist', afterDamage: 'Please star your events again. Tap to dismiss.' },
  { record: monitor.alertLog, name: 'alert log', afterDamage: 'Some alerts may repeat. Tap to dismiss.' },
  { record: monitor.alertHistory, name: 'alert history', afterDamage: 'Tap to dismiss.' },
];

function subscribe(onChange: () => void) {
  const stops = RECORDS.map(({ record }) => record.store.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

const firstInTrouble = () => RECORDS.find(({ record }) => record.store.getState().trouble);

function describeTrouble(): string | undefined {
  const first = firstInTrouble();
  if (!first) return undefined;
  const words = {
    unsaved: 'could not be saved. Free some storage before you close the app.',
    unread: 'could not be opened. Nothing has been erased; tap to try again.',
    damaged: `could not be recovered from damaged storage. ${first.afterDamage}`,
  };
  return `Your ${first.name} ${words[first.record.store.getState().trouble!]}`;
}

export const useStorageTrouble = () => useSyncExternalStore(subscribe, describeTrouble);

export const areSettingsDamaged = () => monitor.settings.store.getState().trouble === 'damaged';

/** Answers the trouble on show, and tries again whatever failed. Damage cannot be undone, only acknowledged. */
export function retryStorage(): void {
  const record = firstInTrouble()?.record;
  if (record?.store.getState().trouble === 'damaged') void record.acknowledgeDamage();
  void monitor.loadAndSaveUserData();
}
