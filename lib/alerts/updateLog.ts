import { findEvent, type Catalog } from '@lib/catalog/catalog';
import { carryIds, isSameEvent, joinIds, sourceOfId } from '@lib/events/identity';
import { hereOf, placesOf } from '@lib/geo/place';
import { HISTORY_MS, isAreaWarning, isHotspot, type SourceId } from '@lib/model/sources';
import { lazy, memoizeWeak, sameItems } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import type { AlertContext } from './candidate';
import { followUser } from './coasts';
import { isHotspotId, lastToldOf, wasToldTo, type AlertLog, type LogEntry } from './log';
import { whyTooLate } from './nearby';
import type { PlaceTold } from './notice';
import { zonesElsewhere } from './zones';

/** Quakes, tsunamis and hotspots can alert for a day or two, and a hotspot silences its fire for a week. */
const BRIEFLY_KEPT_MS = 8 * DAY;
/** In characters. Android cannot read back a value of 2 MB. */
const SIZE_LIMIT = 1_000_000;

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

/** Hotspots age by the satellites' latest pass, so that a clock set ahead forgets nothing. */
function satelliteTime({ groups }: Catalog, now: number): number {
  const latestMs = groups.wildfire?.ranked.reduce(
    (latest, event) => (isHotspot(event) ? Math.max(latest, event.activeMs) : latest),
    0,
  );
  return Math.min(now, latestMs || now);
}

/**
 * A saved place and "Where I am" share what they were told while they are one, so that parting repeats nothing.
 * And zones that an alert gains for other counties become known to a place that it partly reaches.
 */
function withCurrentPlaces(entry: LogEntry, { catalog, settings, now }: AlertContext): LogEntry {
  function update(told: PlaceTold): PlaceTold {
    const places = placesOf(settings).filter((place) => wasToldTo(place, told));
    const ids = joinIds(
      told.ids,
      places.flatMap((place) => (place.ids.length > 1 ? place.ids : [])),
    );
    let { zones } = told;
    const event = zones && findEvent(catalog, entry);
    if (zones && event && !whyTooLate(event, now)) {
      const points = told.point ? [told.point, ...places] : places;
      const [first = [], ...others] = points.map((point) => zonesElsewhere(event, point, now));
      zones = joinIds(
        zones,
        first.filter((code) => others.every((codes) => codes.includes(code))),
      );
    }
    return ids === told.ids && zones === told.zones ? told : { ...told, ids, zones };
  }
  const here = hereOf(settings);
  const tsunami = entry.coast && findEvent(catalog, entry);
  const places = entry.places
    .map(update)
    .map((told) => (here && tsunami ? followUser(told, tsunami, here, now) : told));
  return sameItems(places, entry.places) ? entry : { ...entry, places };
}

const sizeOf = memoizeWeak((entry: LogEntry) => JSON.stringify(entry).length);

/** A log that has grown too large forgets early, oldest first, what it can spare. */
function withinSize(log: AlertLog, canSpare: (entry: LogEntry) => boolean): AlertLog {
  let excess = log.reduce((size, entry) => size + sizeOf(entry), -SIZE_LIMIT);
  return log.filter((entry) => {
    if (excess <= 0 || !canSpare(entry)) return true;
    excess -= sizeOf(entry);
    return false;
  });
}

/**
 * Keeps the log in step with its events and places, and forgets what can never alert again.
 * Only answering sources can show that an event is gone, and one reply without it does not.
 */
export function updateLog(context: AlertContext, answering: readonly SourceId[]): AlertLog {
  const { log, catalog, watchlist, now } = context;
  const lastTold = watchlist.flatMap((item) => lastToldOf(log, item) ?? []);
  const isSuperseded = (entry: LogEntry) =>
    lastTold.some((last) => last.watched?.savedAt === entry.watched?.savedAt && isSameEvent(last, entry));
  const satelliteNow = lazy(() => satelliteTime(catalog, now));

  const pruned = log.flatMap((logged): LogEntry | [] => {
    const entry = withCurrentPlaces(withCurrentIds(logged, catalog), context);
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

  const kept = withinSize(pruned, (entry) => {
    if (entry.watched || entry.coast || entry.ids.some(isHotspotId)) return false;
    const event = findEvent(catalog, entry);
    return (event ? whyTooLate(event, now) : entry.missingSinceMs) !== undefined;
  });
  return sameItems(kept, log) ? log : kept;
}
