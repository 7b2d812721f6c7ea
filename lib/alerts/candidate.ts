import type { Catalog } from '@lib/catalog/catalog';
import type { Settings } from '@lib/settings/settings';
import type { Watchlist } from '@lib/watchlist/watchlist';
import type { AlertLog, LogEntry } from './log';
import type { Notice } from './notice';

/** Everything that the decision depends on. */
export interface AlertContext {
  catalog: Catalog;
  settings: Settings;
  watchlist: Watchlist;
  log: AlertLog;
  now: number;
}

/** A reason to alert. It is worded only if it is not folded, since wording a hotspot takes a lookup. */
export interface Candidate {
  notice: Notice;
  /** The same whenever this news is decided on, and different for any other news of the event, earlier or later. */
  key: string;
  neverFolded: boolean;
  /** A rise in a tsunami level goes out before anything else, the highest first. */
  urgency?: number;
  entries: readonly LogEntry[];
}
