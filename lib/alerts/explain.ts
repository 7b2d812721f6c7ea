import { findEvent } from '@lib/catalog/catalog';
import { reachOf } from '@lib/catalog/reach';
import { reachHeadline } from '@lib/catalog/reachWords';
import { distanceTo } from '@lib/events/distance';
import { isSameEvent } from '@lib/events/identity';
import { placesOf } from '@lib/geo/place';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import type { Settings } from '@lib/settings/settings';
import { DAY, moment } from '@lib/util/time';
import { distanceLabel, type Units } from '@lib/util/units';
import type { Permission } from './alert';
import type { AlertContext } from './candidate';
import { entriesAbout, lastingId, type LogEntry } from './log';
import { createNearbyCheck, recentForMs, type SkipReason } from './nearby';
import { isEffect } from './notice';
import { alertScores, thresholdFor } from './thresholds';
import { describePlaces, reasonFor } from './words';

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
    if (km === 0) return 'it has ended for your area';
    return km === Infinity
      ? `none of your places is in this ${event.placement}`
      : `${distanceLabel(km, units)} away, outside your ${distanceLabel(nearbyRadiusKm, units)}`;
  },
  coast: () => 'no level at or above your threshold is in force for your coasts',
  closed: ({ status }) => (status === 'closed' ? 'it has ended' : 'its stated end time has passed'),
  old: (event) => `its last activity was more than ${recentForMs(event) === DAY ? '24 hours' : 'a week'} ago`,
  'same-fire': () => 'you were told of another hotspot of this fire in the past week',
  told: () => 'you were told of this quake by another network’s report of it',
};

interface Explanation {
  alerted: boolean;
  /** Oldest first. */
  lines: { words: string; detail?: string }[];
}

const noAlert = (why: string, detail?: string): Explanation => ({
  alerted: false,
  lines: [{ words: `No alert: ${why}.`, detail }],
});

/** Shaking or wind that reaches a place, yet too weakly to alert by itself. */
function describeWeakEffects(event: HazardEvent, settings: Settings, now: number): string | undefined {
  const minScore = alertScores(settings)[event.type];
  const sentences = placesOf(settings).flatMap((place) => {
    const reach = reachOf(event, place, now);
    if (!isEffect(reach) || minScore === Infinity || BANDS[reach.severity].from >= minScore) return [];
    const headline = reachHeadline(reach, place.name, settings.units);
    return `“${headline}” counts as ${BANDS[reach.severity].label}, below your threshold.`;
  });
  return sentences.join(' ') || undefined;
}

const DELIVERIES = { loud: ', with sound', quiet: ', quietly', summary: ', in a quiet summary' };

function describeEntry(entry: LogEntry, units: Units, now: number) {
  const { notifiedAt, delivery, type, places } = entry;
  const how = delivery ? DELIVERIES[delivery] : '';
  const whereabouts = describePlaces(places, units, now);
  return {
    words: `Alerted ${moment(Date.parse(notifiedAt), now)}${how}: ${reasonFor(entry, type)}.`,
    detail: whereabouts ? `At the time: ${whereabouts}` : undefined,
  };
}

/** The last alert to each place, and the last about the watchlist. */
function latestOf(entries: readonly LogEntry[]): LogEntry[] {
  const audienceOf = ({ places }: LogEntry) => (places.length > 0 ? places.map(lastingId) : ['watchlist']);
  const latest = new Map(entries.flatMap((entry) => audienceOf(entry).map((id) => [id, entry] as const)));
  return entries.filter((entry) => audienceOf(entry).some((id) => latest.get(id) === entry));
}

/** Why an event alerted, from the log, or why it did not, by the same check that decides. */
export function explainAlert(
  event: HazardEvent,
  context: Omit<AlertContext, 'watchlist'>,
  permission: Permission,
): Explanation {
  const { settings, catalog, log, now } = context;
  const told = latestOf(entriesAbout(log, event));
  if (told.length > 0) return { alerted: true, lines: told.map((entry) => describeEntry(entry, settings.units, now)) };
  if (!settings.alertsOn) return noAlert('alerts are off');
  if (permission !== 'granted') return noAlert('notifications are not allowed on this device');
  if (placesOf(settings).length === 0) return noAlert('you have not set a place');

  const listed = findEvent(catalog, event);
  // Alerts go by the listed event. A copy can lack its details, or have more since it was opened.
  const current = listed && isSameEvent(listed, event) ? listed : event;
  const verdict = createNearbyCheck(context)(current);
  if (typeof verdict === 'string')
    return noAlert(SKIP_REASONS[verdict](current, settings), describeWeakEffects(current, settings, now));
  if (!listed) return noAlert('no source that is switched on reports it now');
  const detail = describePlaces(verdict, settings.units, now);
  return { alerted: false, lines: [{ words: 'Will alert at the next check.', detail }] };
}
