import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCE_IDS } from '@lib/model/sources';
import { createMemoryStore } from '../../standins/memoryStore';
import { createDevice } from '../../support/device';
import { NOON } from '../../support/events';
import { frozenFormat } from './usedDevice';

const FROZEN = frozenFormat(2);
const storedAs = (key) => JSON.parse(FROZEN.get(key)).data;
const upgraded = () => createDevice({ store: createMemoryStore(new Map(FROZEN)) });

test.each([
  ['watchlist', 'user.watchlist'],
  ['alertLog', 'user.alert-log'],
  ['alertHistory', 'user.alert-history'],
  ['lastBackgroundCheck', 'user.background-check'],
  ['lastLook', 'user.last-look'],
])('%s opens whole', async (name, key) => {
  const record = upgraded().monitor[name];
  await record.loadAndSave();
  expect(record.store.getState()).toEqual({ value: storedAs(key) });
});

test('the settings open whole, with only what was switched off still off', async () => {
  const { settings } = upgraded().monitor;
  await settings.loadAndSave();
  const { disabledSources, disabledTypes, ...rest } = storedAs('user.settings');
  expect(settings.store.getState()).toEqual({
    value: {
      ...rest,
      enabledSources: SOURCE_IDS.filter((id) => id !== 'usdm'),
      enabledTypes: HAZARD_TYPES.filter((type) => type !== 'ice'),
    },
  });
});

test('no alert is repeated, though each kind would be without the log', async () => {
  const [device, forgetful] = [upgraded(), upgraded()];
  forgetful.store.values.delete('user.alert-log');
  for (const { world, monitor } of [device, forgetful]) {
    // The revision and the quake that the log has already told of.
    world.data.usgs.quakes.find(({ id }) => id === 'us9000miya').mag = 7.6;
    world.data.usgs.quakes.push({ id: 'new', mag: 6.1, lat: 35, lon: -90, timeMs: NOON });
    await monitor.refreshAll();
  }
  expect(device.scheduler.shown).toEqual([]);
  expect(forgetful.scheduler.shown.flatMap(({ eventIds }) => eventIds)).toEqual(
    expect.arrayContaining(['ptwc:26900001', 'gdacs:TC9001001', 'usgs:us9000miya', 'usgs:new']),
  );
});
