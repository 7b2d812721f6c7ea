import * as v from 'valibot';
import { explainAlert } from '@lib/alerts/explain';
import { findEvent } from '@lib/catalog/catalog';
import { placesOf } from '@lib/geo/place';
import { dayPrefix, gridPlace } from '@lib/model/hotspotGrid';
import { createAdapter } from '@lib/sources/adapter';
import { createClock } from '@lib/sources/clock';
import { SourceFailure } from '@lib/sources/failure';
import { createMonitor } from '@lib/sync/monitor';
import { DAY, HOUR } from '@lib/util/time';
import { withWatched } from '@lib/watchlist/watchlist';
import { createMemoryStore } from '../../standins/memoryStore';
import { createRecordingScheduler } from '../../standins/scheduler';
import { NOON, north, report } from '../../support/events';

export const HOME = { name: 'Home', ...north(0) };

/** Too deep for its shaking to be estimated, unless a test gives it a depth. */
export const quake = (id, magnitude, facts) =>
  report(id, { magnitude, score: magnitude * 10, depthKm: 400, ...north(100), ...facts });

export const storm = (id, facts) => report(id, { type: 'storm', score: 65, ...north(100), ...facts });

export function heat(km, at = NOON, score = 70) {
  const { lat, lon } = north(km);
  const id = `firms:${dayPrefix(Math.floor(at / DAY))}${gridPlace(lat, lon)}`;
  return report(id, { type: 'wildfire', stackName: 'heat cells', score, at, lat, lon });
}

/** A weather alert for a strip that begins this far north of home, and runs on for 600 km. */
export function weather(id, fromKm, facts) {
  const [south, top] = [north(fromKm).lat, north(fromKm + 600).lat];
  const corners = [99, 101, 101, 99].map((lon, index) => [lon, index < 2 ? south : top]);
  return storm(id, {
    score: 75,
    placement: 'area',
    footprint: { polygons: [corners] },
    ...north(fromKm + 300),
    ...facts,
  });
}

/** The real monitor, with alerts on at severe and 500 km, on sources that list whatever a test hands them. */
export async function createPhone(settings) {
  let listed = [];
  const now = () => phone.now;
  const feedOf = (id) => ({
    id,
    version: 1,
    schema: v.array(v.unknown()),
    empty: [],
    async refresh({ keep }) {
      if (phone.down.includes(id)) throw new SourceFailure('down');
      keep(listed.filter(({ source }) => source === id));
    },
    events: (reports) => reports,
    withdrew: () => true,
  });
  const catalog = () => phone.monitor.hazards.getState().catalog;

  const phone = {
    now: NOON,
    down: [],
    /** Otherwise the tray is emptied before each refresh, so that only the log can prevent a repeat. */
    keepsTray: false,
    store: createMemoryStore(),
    scheduler: createRecordingScheduler(),
    relaunch() {
      const { store, scheduler } = phone;
      const clock = createClock(now, store);
      const adapters = ['usgs', 'reliefweb', 'nws', 'gdacs', 'usdm', 'eonet', 'firms'].map((id) =>
        createAdapter(feedOf(id), { store, clock }),
      );
      phone.monitor = createMonitor({ adapters, store, scheduler, clock, isOnWifi: async () => true });
    },
    /** Gives the alerts that the refresh raised, and lets an hour pass. */
    async refresh(...reports) {
      listed = reports;
      if (!phone.keepsTray) phone.scheduler.tray = [];
      await Promise.all([phone.monitor.refreshAll(), phone.monitor.refreshAll()]);
      phone.now += HOUR;
      return phone.scheduler.shown.splice(0);
    },
    titles: async (...reports) => (await phone.refresh(...reports)).map(({ title }) => title),
    event: (id) => findEvent(catalog(), { ids: [id] }),
    star: (id) =>
      phone.monitor.watchlist.update((items) =>
        withWatched(items, phone.event(id), phone.now, placesOf(phone.monitor.settings.get())),
      ),
    explain(event) {
      const { settings, alertLog } = phone.monitor;
      const context = { catalog: catalog(), settings: settings.get(), log: alertLog.get(), now: phone.now };
      const { lines } = explainAlert(event, context, phone.scheduler.granted);
      return lines.flatMap(({ words, detail }) => (detail ? [words, detail] : words)).join(' ');
    },
  };
  phone.relaunch();
  await phone.monitor.changeSettings({ alertsOn: true, manualLocation: HOME, ...settings });
  return phone;
}
