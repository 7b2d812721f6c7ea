import { findEvent, type Catalog } from '@lib/catalog/catalog';
import { carryIds, isSameEvent, sourceOfId } from '@lib/events/identity';
import { HISTORY_MS, isAreaWarning, isHotspot, type SourceId } from '@lib/model/sources';
import { lazy, sameItems } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import type { AlertContext } from './candidate';
import { isHotspotId, lastToldOf, type AlertLog, type LogEntry } from './log';

/** Quakes, tsunamis and hotspots can alert for a day or two, and heat silences its neighbours for a week. */
const BRIEFLY_KEPT_MS = 8 * DAY;

function withCurrentIds(entry: LogEntry, catalog: Catalog): LogEntry {
  // Each of the hotspots that share an entry can become part of a different named fire.
  const leads = isHotspotId(entry.eventId) ? entry.ids.map((id) => ({ ids: [id], type: entry.type })) : [entry];
  let { ids } = entry;
  for (const lead of leads) {
    const event = findEvent(catalog, lead);
    if (event && event.ids.length > 1) ids = carryIds(entry.eventId, ids, event) ?? ids;
  }
  return ids === entry.ids ? entry : { ...entry, ids };
}

/** Heat ages by the satellites' latest pass, so that a clock set ahead forgets nothing. */
function satelliteTime({ groups }: Catalog, now: number): number {
  const latestMs = groups.wildfire?.ranked.reduce(
    (latest, event) => (isHotspot(event) ? Math.max(latest, event.activeMs) : latest),
    0,
  );
  return Math.min(now, latestMs || now);
}

/**
 * Adds the ids that logged events have gained, and forgets those that can never alert again.
 * Only answering sources can show that an event is gone, and one reply without it does not.
 */
export function pruneLog({ log, catalog, watchlist, now }: AlertContext, answering: readonly SourceId[]): AlertLog {
  const lastTold = watchlist.flatMap((item) => lastToldOf(log, item) ?? []);
  const isSuperseded = (entry: LogEntry) =>
    lastTold.some((last) => last.watched?.savedAt === entry.watched?.savedAt && isSameEvent(last, entry));
  const satelliteNow = lazy(() => satelliteTime(catalog, now));

  const pruned = log.flatMap((logged): LogEntry | [] => {
    const entry = withCurrentIds(logged, catalog);
    if (lastTold.includes(logged)) return entry;
    if (isSuperseded(logged)) return [];
    if (entry.ids.every(isHotspotId)) {
      const expiresMs = Date.parse(entry.notifiedAt) + BRIEFLY_KEPT_MS;
      return now > expiresMs && satelliteNow() > expiresMs ? [] : entry;
    }

    const { missingSinceMs } = entry;
    if (findEvent(catalog, entry)) return missingSinceMs ? { ...entry, missingSinceMs: undefined } : entry;
    if (!entry.ids.every((id) => answering.includes(sourceOfId(id)))) return entry;
    if (!missingSinceMs) return { ...entry, missingSinceMs: now };
    const isBrief =
      entry.type === 'earthquake' || entry.type === 'tsunami' || isAreaWarning({ source: sourceOfId(entry.eventId) });
    return now - missingSinceMs > (isBrief ? BRIEFLY_KEPT_MS : HISTORY_MS) ? [] : entry;
  });
  return sameItems(pruned, log) ? log : pruned;
}
