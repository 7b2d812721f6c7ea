import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryStore } from '../../standins/memoryStore';
import { createDevice } from '../../support/device';

/** What version 1.0 leaves on a phone. Every later version must open it, so these files never change. */
const FOLDER = 'test/fixtures/format-1';
const FROZEN = new Map(
  readdirSync(FOLDER).map((file) => [path.basename(file, '.json'), readFileSync(path.join(FOLDER, file), 'utf8')]),
);
const upgraded = () => createDevice({ store: createMemoryStore(new Map(FROZEN)) });

test.each([
  ['settings', 'user.settings'],
  ['watchlist', 'user.watchlist'],
  ['alertLog', 'user.alert-log'],
  ['alertHistory', 'user.alert-history'],
  ['lastBackgroundCheck', 'user.background-check'],
])('%s opens whole', async (name, key) => {
  const record = upgraded().monitor[name];
  await record.loadAndSave();
  expect(record.store.getState()).toMatchObject({ value: JSON.parse(FROZEN.get(key)).data, trouble: undefined });
});

test('no alert is repeated, though each kind would be without the log', async () => {
  const [device, forgetful] = [upgraded(), upgraded()];
  forgetful.store.values.delete('user.alert-log');
  for (const { world, monitor } of [device, forgetful]) {
    // The revision that the log has already told of.
    world.data.usgs.quakes.find(({ id }) => id === 'us9000miya').mag = 7.6;
    await monitor.refreshAll();
  }
  expect(device.scheduler.shown).toEqual([]);
  expect(device.monitor.watchlist.get().map(({ state }) => state)).toEqual(['open', 'open', 'open']);
  expect(forgetful.scheduler.shown.flatMap(({ eventIds }) => eventIds)).toEqual(
    expect.arrayContaining(['ptwc:26900001', 'gdacs:TC9001001', 'usgs:us9000miya', 'firms:2027-01-07.26330414']),
  );
});
