import type { Alert } from '@lib/alerts/alert';
import { findEvent } from '@lib/catalog/catalog';
import { alertedCoasts } from '@lib/catalog/myCoasts';
import { eventsReaching, type Reach } from '@lib/catalog/reach';
import { searchEvents } from '@lib/catalog/search';
import { snapshotOf } from '@lib/events/snapshot';
import { placesOf } from '@lib/geo/place';
import { settingsFormat } from '@lib/settings/settings';
import { createClock } from '@lib/sources/clock';
import { createHttpClient } from '@lib/sources/http';
import { createAdapters } from '@lib/sources/registry';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createMonitor } from '@lib/sync/monitor';
import { withWatched } from '@lib/watchlist/watchlist';
import { version } from '../../package.json';
import type { Flags } from './flags';

function figuresOf(reach: Reach) {
  if (reach.kind === 'shaking') return { intensity: reach.intensity, basis: reach.basis };
  if (reach.kind !== 'wind') return {};
  const { windKmh, inCone, closestKm, closestMs, dueMs } = reach;
  const dueAt = dueMs === undefined ? undefined : new Date(dueMs).toISOString();
  return { windKmh, inCone, closestKm, closestAt: new Date(closestMs).toISOString(), dueAt };
}

/** One refresh with the app's own code. */
export async function runSync(flags: Flags, store: KeyValueStore) {
  const deviceNow = () => flags.nowMs ?? Date.now();
  const clock = createClock(deviceNow, store);
  const { now } = clock;
  const http = createHttpClient({ now: deviceNow, origin: flags.origin, userAgent: `Terrawake/${version}` });
  const raised: Alert[] = [];
  const monitor = createMonitor({
    adapters: createAdapters({ http, store, clock }, process.env.RELIEFWEB_APP_NAME),
    scheduler: { permission: async () => 'granted', schedule: async (alert) => void raised.push(alert) },
    store,
    clock,
    isOnWifi: async () => flags.connection === 'wifi',
  });

  await monitor.settings.update(() => settingsFormat.read(flags.settings));
  await (flags.background ? monitor.checkInBackground() : monitor.refreshAll());

  const { catalog, events, sources, news } = monitor.hazards.getState();
  const places = placesOf(monitor.settings.get());
  const unknownIds: string[] = [];
  for (const id of flags.watchIds) {
    const event = findEvent(catalog, { ids: [id] });
    if (event) await monitor.watchlist.update((items) => withWatched(items, event, now(), places));
    else unknownIds.push(id);
  }

  const listed = flags.search ? (await searchEvents(events, flags.search, now())).events : events;
  const result = {
    events: listed.map((event) => ({ ...snapshotOf(event), segments: event.segments })),
    sources,
    news,
    watchlist: monitor.watchlist.get().map(({ eventId, state }) => ({ eventId, state })),
    places: places.map(({ name, lat, lon }) => ({ name, lat, lon })),
    coasts: places.map((place) => {
      const status = alertedCoasts(catalog, [place])[0]?.status;
      const arrivalMs = status?.nearestSite?.arrivalMs;
      return {
        place: place.name,
        level: status?.level ?? 'none',
        arrival: arrivalMs === undefined ? null : new Date(arrivalMs).toISOString(),
      };
    }),
    reach: places.flatMap((place) =>
      eventsReaching(events, place, now()).map(({ event, reach }) => ({
        place: place.name,
        eventId: event.id,
        kind: reach.kind,
        severity: reach.severity,
        ...figuresOf(reach),
      })),
    ),
    notifications: raised.map(({ title, body, eventIds, places, quiet }) => ({ title, body, eventIds, places, quiet })),
  };
  return { result, unknownIds, now: now() };
}

export type SyncResult = Awaited<ReturnType<typeof runSync>>['result'];
