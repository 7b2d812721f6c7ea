import { alertScores } from '@lib/alerts/thresholds';
import { sourcesOf } from '@lib/events/identity';
import { placesOf } from '@lib/geo/place';
import { HAZARD_TYPES } from '@lib/model/event';
import type { Settings } from '@lib/settings/settings';
import type { SourceAdapter } from '@lib/sources/adapter';
import type { Watchlist } from '@lib/watchlist/watchlist';

/**
 * What a background check asks, in rounds. The system may stop it at any moment, so urgent sources go first, and those
 * that could raise no alert are left out.
 */
export function planBackgroundCheck(
  adapters: readonly SourceAdapter[],
  user: { settings: Settings; watchlist: Watchlist; onWifi: boolean },
) {
  const { settings, watchlist, onWifi } = user;
  const scores = alertScores(settings);
  const watchedSources = settings.watchlistAlerts
    ? watchlist.flatMap(({ lastSnapshot }) => sourcesOf(lastSnapshot))
    : [];

  const asks = adapters.flatMap(({ id, background }) => {
    if (!settings.alertsOn || !background || (background.wifiOnly && !onWifi)) return [];
    const { urgent = false, types = HAZARD_TYPES, topScore = 100, reaches = () => true } = background;
    const lowestScore = Math.min(...types.map((type) => scores[type]));
    const couldBeNear =
      lowestScore <= topScore && placesOf(settings).some((place) => reaches(place, settings.nearbyRadiusKm));
    return couldBeNear || watchedSources.includes(id) ? { id, urgent, lowestScore } : [];
  });
  return [asks.filter(({ urgent }) => urgent), asks.filter(({ urgent }) => !urgent)];
}
