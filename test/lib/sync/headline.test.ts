import { summariseSources, syncHeadline } from '@lib/sync/status';
import { HOUR, MINUTE } from '@lib/util/time';
import { createDevice } from '../../support/device';

const headlineOf = (device) => syncHeadline(summariseSources(device.hazards.sources, true), device.now);
const UPDATED = { text: expect.stringMatching(/^Updated \d/), tone: 'good' };
const NOT_UPDATING = { text: expect.stringMatching(/^Not updating — data from /), tone: 'caution' };

async function syncedDevice() {
  const device = createDevice({ content: 'quiet' });
  await device.monitor.refreshAll();
  expect(headlineOf(device)).toEqual(UPDATED);
  return device;
}

test.each([
  ['a Wi-Fi sign-in page', 'html'],
  ['a fault at every provider', 500],
])('%s is not "Updated", until the sources answer again', async (_, fault) => {
  const device = await syncedDevice();
  device.world.faults.all = fault;
  device.now += MINUTE;
  await device.monitor.refreshAll();
  expect(headlineOf(device)).toEqual(NOT_UPDATING);
  device.world.faults = {};
  device.now += HOUR;
  await device.monitor.refreshAll();
  expect(headlineOf(device)).toEqual(UPDATED);
});

test('sources that are not due yet do not vouch for the network', async () => {
  const device = await syncedDevice();
  device.world.faults.all = 'html';
  device.now += 4 * MINUTE;
  await Promise.all(device.hazards.sources.map(({ source }) => device.monitor.refreshSource(source, 'automatic')));
  expect(device.stateOf('usdm').status).toBe('ok');
  expect(headlineOf(device)).toEqual(NOT_UPDATING);
});

test('old data is not "Updated", though nothing has failed', async () => {
  const device = await syncedDevice();
  device.now += HOUR;
  expect(headlineOf(device)).toEqual(NOT_UPDATING);
});

test('one failing source leaves the rest "Updated"', async () => {
  const device = await syncedDevice();
  device.world.faults.usgs = 500;
  device.now += HOUR;
  await device.monitor.refreshAll();
  expect(headlineOf(device)).toEqual(UPDATED);
});
