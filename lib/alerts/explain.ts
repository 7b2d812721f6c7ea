import { findEvent } from '@lib/catalog/catalog';
import { distanceTo } from '@lib/events/distance';
import { placesOf } from '@lib/geo/place';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import type { Settings } from '@lib/settings/settings';
import { DAY, moment } from '@lib/util/time';
import { distanceLabel } from '@lib/util/units';
import type { Permission } from './alert';
import type { AlertContext } from './candidate';
import { entriesAbout } from './log';
import { createNearbyCheck, describeReach, recentForMs, type SkipReason } from './nearby';
import { thresholdFor } from './thresholds';

const SKIP_REASONS: Record<SkipReason, (event: HazardEvent, settings: Settings) => string> = {
  threshold({ type, severity }, settings) {
    const threshold = thresholdFor(type, settings);
    if (!settings.enabledTypes.includes(type)) return 'this type is hidden in Settings';
    return threshold === 'off'
      ? `alerts for “${HAZARD_LABELS[type]}” are off`
      : `${BANDS[severity].label} is below your threshold of ${BANDS[threshold].label}`;
  },
  far(event, settings) {
    const { units, nearbyRadiusKm } = settings;
    const km = Math.min(...placesOf(settings).map((place) => distanceTo(event, place)?.km ?? Infinity));
    return km === Infinity
      ? `none of your places is in this ${event.placement}`
      : `${distanceLabel(km, units)} away, outside your ${distanceLabel(nearbyRadiusKm, units)}`;
  },
  coast: () => 'no level at or above your threshold is in force for your coasts',
  closed: ({ status }) => (status === 'closed' ? 'it has ended' : 'its stated end time has passed'),
  old: (event) => `its last activity was more than ${recentForMs(event) === DAY ? '24 hours' : 'a week'} ago`,
  'same-fire': () => 'you were told about heat at or beside this spot in the past week',
  told: () => 'you have been told already',
};

interface Explanation {
  alerted: boolean;
  words: string;
}

const noAlert = (why: string): Explanation => ({ alerted: false, words: `No alert: ${why}.` });

/** Why an event did or did not alert, by the same check that decides. */
export function explainAlert(
  event: HazardEvent,
  context: Omit<AlertContext, 'watchlist'>,
  permission: Permission,
): Explanation {
  const { settings, catalog, log, now } = context;
  const told = entriesAbout(log, event).at(-1);
  if (told) {
    const names = placesOf(settings)
      .filter(({ id }) => told.placeIds.includes(id))
      .map(({ name }) => name);
    const why = told.watched
      ? 'it changed while on your watchlist'
      : `${told.coast ? 'the bulletins were news for' : 'it reached your threshold near'} ${names.join(' and ') || 'one of your places'}`;
    return { alerted: true, words: `Alerted ${moment(Date.parse(told.notifiedAt), now)}: ${why}.` };
  }
  if (!settings.alertsOn) return noAlert('alerts are off');
  if (permission !== 'granted') return noAlert('notifications are not allowed on this device');
  if (placesOf(settings).length === 0) return noAlert('you have not set a place');

  const verdict = createNearbyCheck(context)(event);
  if (typeof verdict === 'string') return noAlert(SKIP_REASONS[verdict](event, settings));
  if (!findEvent(catalog, event)) return noAlert('no source that is switched on reports it now');
  return { alerted: false, words: `Will alert at the next check. ${describeReach(event, verdict, settings.units)}.` };
}
