import { findEvent } from '@lib/catalog/catalog';
import { HOUR } from '@lib/util/time';
import {
  distinctWatched,
  entriesFor,
  unseenChanges,
  withOpened,
  withoutWatched,
  withRestored,
  withWatched,
} from '@lib/watchlist/watchlist';
import { createDevice } from '../../support/device';
import { NOON, north, report } from '../../support/events';
import { createPhone, quake } from '../alerts/phone';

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
  expect(withRestored(withoutWatched(list, list[1].lastSnapshot), [list[1]])).toEqual(list);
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

test('erasing all data drops the score history, even while a rebuild is under way', async () => {
  const { monitor, refresh } = await createPhone();
  for (const magnitude of [5, 5, 5.5]) await refresh(quake('usgs:a', magnitude));
  expect(monitor.hazards.getState().scoreChanges).toHaveLength(1);
  await Promise.all([monitor.rebuild(), monitor.eraseAll()]);
  expect(monitor.hazards.getState().scoreChanges).toEqual([]);
});

describe('two starred reports that merge', () => {
  const merged = (magnitude) => [quake('usgs:a', magnitude), quake('gdacs:1', 7)];
  let phone;
  beforeEach(async () => {
    phone = await createPhone({ manualLocation: undefined });
    await phone.refresh(quake('usgs:a', 7), quake('gdacs:1', 7, north(900)));
    await phone.star('usgs:a');
    phone.now += HOUR;
    await phone.star('gdacs:1');
    await phone.refresh(...merged(7));
  });

  test('make one row, and undoing its removal brings both stars back', () => {
    const list = phone.monitor.watchlist.get();
    const [{ lastSnapshot }, ...otherRows] = distinctWatched(list);
    expect([list.length, otherRows, withoutWatched(list, lastSnapshot)]).toEqual([2, [], []]);
    expect(withRestored([], entriesFor(list, lastSnapshot))).toEqual(list);
  });

  test('tell of a change once, and one opening clears its mark', async () => {
    expect(await phone.titles(...merged(7.5))).toHaveLength(1);
    expect(await phone.titles(...merged(7.5))).toEqual([]);
    const list = phone.monitor.watchlist.get();
    const [row] = distinctWatched(list);
    expect(unseenChanges(row)).toHaveLength(1);
    expect(withOpened(list, row).flatMap(unseenChanges)).toEqual([]);
  });
});
