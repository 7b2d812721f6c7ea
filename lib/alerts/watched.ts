import { sourceNames } from '@lib/events/describe';
import { dotted } from '@lib/util/text';
import { changesBetween, watchStatusOf } from '@lib/watchlist/changes';
import type { Candidate, AlertContext } from './candidate';
import { lastToldOf, logEntryFor } from './log';

/** A watched event is compared with what the user last heard, so small revisions add up to a real one. */
export function watchedCandidates({ watchlist, settings, log, now }: AlertContext): Candidate[] {
  if (!settings.watchlistAlerts) return [];
  return watchlist.flatMap((item): Candidate | [] => {
    const { lastSnapshot: event, state, savedAt, whenStarred } = item;
    const status = watchStatusOf(event, state);
    const lastTold = lastToldOf(log, item);
    const changes = changesBetween(lastTold?.watched?.standing ?? whenStarred ?? status, status);
    if (changes.length === 0) return [];
    return {
      event,
      places: [],
      km: 0,
      neverFolded: event.type === 'tsunami',
      entries: [logEntryFor(event, now, { watched: { savedAt, standing: status } })],
      word: () => ({
        title: `Update: ${event.title}`,
        body: dotted(...changes.map(({ words }) => words), sourceNames(event).join(' + ')),
        reason: 'It is on your watchlist, and it changed.',
        quiet: !changes.some(({ worse }) => worse),
      }),
    };
  });
}
