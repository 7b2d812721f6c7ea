import { findEvent } from '@lib/catalog/catalog';
import { HOUR } from '@lib/util/time';
import { unseenChanges, withOpened, withoutWatched, withRestored, withWatched } from '@lib/watchlist/watchlist';
import { createDevice } from '../../support/device';
import { NOON, report } from '../../support/events';

test('a watched event shows what changed until it is opened', async () => {
  const device = createDevice();
  const { watchlist, refreshSource } = device.monitor;
  await refreshSource('usgs', 'manual');
  await watchlist.update((items) =>
    withWatched(items, findEvent(device.hazards.catalog, { ids: ['usgs:us9000sand'] }), NOON),
  );
  Object.assign(
    device.world.data.usgs.quakes.find(({ id }) => id === 'us9000sand'),
    { mag: 8.2, updatedMs: NOON },
  );
  await refreshSource('usgs', 'manual');

  const [item] = watchlist.get();
  expect(unseenChanges(item).map(({ words }) => words)).toEqual([
    'Revised from M 8.6',
    'Lowered from Extreme to Severe',
  ]);
  expect(unseenChanges(withOpened([item], item)[0])).toEqual([]);
});

test('undoing a removal puts the entry back in its place', () => {
  const list = ['a', 'b', 'c'].reduce(
    (items, id, index) => withWatched(items, report(`usgs:${id}`), NOON + index * HOUR),
    [],
  );
  expect(withRestored(withoutWatched(list, list[1].lastSnapshot), list[1])).toEqual(list);
});

test('erasing all data leaves nothing in storage, and the defaults in force', async () => {
  const { monitor, store, scheduler } = createDevice();
  await monitor.changeSettings({ alertsOn: true, manualLocation: { name: 'Honolulu', lat: 21.31, lon: -157.86 } });
  await monitor.watchlist.update((items) => withWatched(items, report('usgs:a'), NOON));
  await monitor.refreshAll();
  expect(scheduler.shown).not.toEqual([]);

  await monitor.eraseAll();
  expect([...store.values.keys()]).toEqual([]);
  expect([monitor.settings.get().manualLocation, monitor.watchlist.get(), monitor.alertHistory.get()]).toEqual([
    undefined,
    [],
    [],
  ]);
});
