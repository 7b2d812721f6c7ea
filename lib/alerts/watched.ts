import { sourceNames } from '@lib/events/describe';
import { dotted } from '@lib/format/words';
import { changesBetween, standingOf } from '@lib/watchlist/standing';
import type { Candidate, Circumstances } from './circumstances';
import { lastToldOf, logEntryFor } from './log';

/** A watched event is compared with what the user last heard, so small revisions add up to a real one. */
export function watchedCandidates({ watchlist, settings, log, now }: Circumstances): Candidate[] {
  if (!settings.watchlistAlerts) return [];
  return watchlist.flatMap((item): Candidate | [] => {
    const { lastSnapshot: event, state, savedAt, whenStarred } = item;
    const standing = standingOf(event, state);
    const lastTold = lastToldOf(log, item);
    const changes = changesBetween(lastTold?.watched?.standing ?? whenStarred ?? standing, standing);
    if (changes.length === 0) return [];
    return {
      event,
      places: [],
      km: 0,
      neverFolded: event.type === 'tsunami',
      entries: [logEntryFor(event, now, { watched: { savedAt, standing } })],
      word: () => ({
        title: `Update: ${event.title}`,
        body: dotted(...changes.map(({ words }) => words), sourceNames(event).join(' + ')),
        reason: 'It is on your watchlist, and it changed.',
        quiet: !changes.some(({ worse }) => worse),
      }),
    };
  });
}
