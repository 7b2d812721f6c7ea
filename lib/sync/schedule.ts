// Which sources are worth asking for this user, and how often.
import { alertScores } from '@lib/alerts/thresholds';
import { sourcesOf } from '@lib/events/identity';
import { placesOf } from '@lib/geo/place';
import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCES } from '@lib/model/sources';
import type { Settings } from '@lib/settings/settings';
import type { SourceAdapter } from '@lib/sources/adapter';
import { memoizeWeak } from '@lib/util/memoize';
import type { Watchlist } from '@lib/watchlist/watchlist';

interface User {
  settings: Settings;
  watchlist: Watchlist;
}

const watchedSources = memoizeWeak(
  (watchlist: Watchlist) => new Set(watchlist.flatMap(({ lastSnapshot }) => sourcesOf(lastSnapshot))),
);

const reachesAPlace = ({ reaches = () => true }: SourceAdapter['role'], settings: Settings) =>
  placesOf(settings).some((place) =>
    [place, place.savedPoint].some((point) => point && reaches(point, settings.nearbyRadiusKm)),
  );

/**
 * The gap between a source's automatic polls, infinite for one that has nothing to show. Alert settings play no part,
 * since the screens tell what reaches a place with alerts off too.
 */
export function intervalFor({ id, role }: SourceAdapter, { settings, watchlist }: User): number {
  const { intervalMs, news } = SOURCES[id];
  if (watchedSources(watchlist).has(id)) return intervalMs;
  const { types = HAZARD_TYPES, distantIntervalMs } = role;
  // Many reports are of no hazard type, so nothing hides them.
  if (news !== 'reports' && !types.some((type) => settings.enabledTypes.includes(type))) return Infinity;
  return distantIntervalMs && !reachesAPlace(role, settings) ? distantIntervalMs : intervalMs;
}

/**
 * What a background check asks, in rounds. The system may stop it at any moment, so urgent sources go first, and those
 * that could raise no alert are left out.
 */
export function planBackgroundCheck(
  adapters: readonly SourceAdapter[],
  { settings, watchlist, onWifi }: User & { onWifi: boolean },
) {
  const scores = alertScores(settings);
  const asks = adapters.flatMap(({ id, role }) => {
    const { urgent = false, types = HAZARD_TYPES, topScore = 100, largeFiles } = role;
    if (!settings.alertsOn || (largeFiles && !onWifi)) return [];
    const lowestScore = Math.min(...types.map((type) => scores[type]));
    const couldBeNear = lowestScore <= topScore && reachesAPlace(role, settings);
    const isWatched = settings.watchlistAlerts && watchedSources(watchlist).has(id);
    return couldBeNear || isWatched ? { id, urgent, lowestScore } : [];
  });
  return [asks.filter(({ urgent }) => urgent), asks.filter(({ urgent }) => !urgent)];
}
