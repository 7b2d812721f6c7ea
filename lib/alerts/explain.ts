import { findEvent } from '@lib/events/catalog';
import { HAZARD_LABELS, type HazardEvent } from '@lib/events/model';
import { BANDS } from '@lib/events/severity';
import { DAY } from '@lib/format/duration';
import { moment } from '@lib/format/time';
import { distanceLabel } from '@lib/format/units';
import { reachOf } from '@lib/geo/reach';
import { placesOf } from '@lib/places/place';
import type { Settings } from '@lib/settings/settings';
import type { Permission } from './alert';
import type { Circumstances } from './circumstances';
import { createJudge, recentForMs, type Hindrance } from './judge';
import { entriesAbout } from './log';
import { describeReach } from './nearby';
import { thresholdFor } from './thresholds';

const HINDRANCES: Record<Hindrance, (event: HazardEvent, settings: Settings) => string> = {
  threshold({ type, severity }, settings) {
    const threshold = thresholdFor(type, settings);
    if (!settings.enabledTypes.includes(type)) return 'this type is hidden in Settings';
    return threshold === 'off'
      ? `alerts for “${HAZARD_LABELS[type]}” are off`
      : `${BANDS[severity].label} is below your threshold of ${BANDS[threshold].label}`;
  },
  far(event, settings) {
    const { units, nearbyRadiusKm } = settings;
    const km = Math.min(...placesOf(settings).map((place) => reachOf(event, place)?.km ?? Infinity));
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

export interface Explanation {
  alerted: boolean;
  words: string;
}

const noAlert = (why: string): Explanation => ({ alerted: false, words: `No alert: ${why}.` });

/** Why an event did or did not alert, by the same judgement that decides. */
export function explainAlert(
  event: HazardEvent,
  circumstances: Omit<Circumstances, 'watchlist'>,
  permission: Permission,
): Explanation {
  const { settings, catalog, log, now } = circumstances;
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

  const verdict = createJudge(circumstances)(event);
  if (typeof verdict === 'string') return noAlert(HINDRANCES[verdict](event, settings));
  if (!findEvent(catalog, event)) return noAlert('no source that is switched on reports it now');
  return { alerted: false, words: `Will alert at the next check. ${describeReach(event, verdict, settings.units)}.` };
}
