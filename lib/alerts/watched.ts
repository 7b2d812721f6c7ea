import { watchStatusOf } from '@lib/watchlist/changes';
import type { Candidate, AlertContext } from './candidate';
import { lastToldOf, logEntryFor } from './log';
import { changesIn } from './notice';

/** A watched event is compared with what the user last heard, so small revisions add up to a real one. */
export function watchedCandidates({ watchlist, settings, log, now }: AlertContext): Candidate[] {
  if (!settings.watchlistAlerts) return [];
  return watchlist.flatMap((item): Candidate | [] => {
    const { lastSnapshot: event, state, savedAt, whenStarred } = item;
    const status = watchStatusOf(event, state);
    const lastTold = lastToldOf(log, item);
    const before = lastTold?.watched?.standing ?? whenStarred;
    const notice = { event, places: [], watched: { savedAt, before, standing: status } };
    if (changesIn(notice).length === 0) return [];
    return {
      notice,
      // An event can swing back to an earlier status, so the news is the step from the last alert.
      key: JSON.stringify([savedAt, lastTold?.alertId, status]),
      neverFolded: event.type === 'tsunami',
      entries: [logEntryFor(notice, now)],
    };
  });
}
