import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sourcesOf } from '@lib/events/identity';
import { placesOf } from '@lib/geo/place';
import { SOURCE_IDS } from '@lib/model/sources';
import { lazy } from '@lib/util/memoize';
import { watchStatusOf } from '@lib/watchlist/changes';
import { withWatched } from '@lib/watchlist/watchlist';
import { createMemoryStore } from '../../standins/memoryStore';
import { createDevice } from '../../support/device';

/** In the sample world these hear of a tsunami, floods, a typhoon and heat. */
export const ALERTED_PLACES = {
  alertsOn: true,
  manualLocation: { name: 'Honolulu', lat: 21.31, lon: -157.86 },
  savedPlaces: [
    { name: 'Memphis', lat: 35.15, lon: -90.05 },
    { name: 'Manila', lat: 14.6, lon: 120.98 },
    { name: 'Fort McMurray', lat: 56.73, lon: -111.38 },
  ],
};

/** What a released version leaves on a phone. Every later version must open it, so these files never change. */
export function frozenFormat(number) {
  const folder = `test/fixtures/format-${number}`;
  return new Map(
    readdirSync(folder).map((file) => [path.basename(file, '.json'), readFileSync(path.join(folder, file), 'utf8')]),
  );
}

const storedAfterUse = lazy(async () => {
  const device = createDevice({ onWifi: true });
  await device.monitor.changeSettings(ALERTED_PLACES);
  await device.monitor.refreshAll();
  const { events } = device.hazards;
  const oneOfEachKind = SOURCE_IDS.flatMap((source) => {
    const worstLast = events.filter((event) => sourcesOf(event).includes(source)).reverse();
    return [...new Map(worstLast.map((event) => [event.type, event])).values()];
  });
  await device.monitor.watchlist.update(() =>
    oneOfEachKind.reduce((items, event) => withWatched(items, event, device.now, placesOf(ALERTED_PLACES)), []),
  );
  return device.store.values;
});

/** Not yet opened. It has had its alerts, and watches an event of every type from every source. */
export const usedDevice = async () =>
  createDevice({ store: createMemoryStore(new Map(await storedAfterUse())), onWifi: true });

export async function openedDevice() {
  const device = await usedDevice();
  await device.monitor.restore();
  return device;
}

export const eventsOn = ({ hazards }) =>
  hazards.events.map(({ id, severityScore, status }) => `${id} ${severityScore} ${status}`);

export const failingOn = ({ hazards }) =>
  hazards.sources.filter(({ status }) => status !== 'ok').map(({ source }) => source);

export const userDataOn = ({ monitor }) => ({
  settings: monitor.settings.get(),
  watched: monitor.watchlist
    .get()
    .map(({ eventId, lastSnapshot, state }) => ({ eventId, ...watchStatusOf(lastSnapshot, state) })),
  told: monitor.alertLog.get().map(({ eventId, places, coast }) => ({ eventId, places, coast })),
  history: monitor.alertHistory.get().map(({ id }) => id),
});
