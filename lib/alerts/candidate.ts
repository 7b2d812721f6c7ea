import type { Catalog } from '@lib/catalog/catalog';
import type { HazardEvent } from '@lib/model/event';
import type { Settings } from '@lib/settings/settings';
import type { Watchlist } from '@lib/watchlist/watchlist';
import type { Alert } from './alert';
import type { AlertLog, LogEntry } from './log';

/** Everything that the decision depends on. */
export interface AlertContext {
  catalog: Catalog;
  settings: Settings;
  watchlist: Watchlist;
  log: AlertLog;
  now: number;
}

/** An alert, and what the log must say once it is shown. */
export interface Decision {
  alert: Alert;
  entries: readonly LogEntry[];
}

/** A reason to alert. It is worded only if it is not folded, since wording a hotspot takes a lookup. */
export interface Candidate {
  event: HazardEvent;
  places: readonly string[];
  /** To the nearest of those places. */
  km: number;
  neverFolded: boolean;
  /** A rise in a tsunami level goes out before anything else, the highest first. */
  urgency?: number;
  entries: readonly LogEntry[];
  word(): Pick<Alert, 'title' | 'body' | 'reason' | 'quiet'> & Partial<Alert>;
}
