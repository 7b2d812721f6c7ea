import { sourcesOf } from '@lib/events/identity';
import { SOURCE_IDS } from '@lib/model/sources';
import { DAY, MINUTE } from '@lib/util/time';
import { createDevice } from '../../support/device';
import { NOON } from '../../support/events';
import { ALERTED_PLACES, eventsOn, failingOn, openedDevice, userDataOn } from './usedDevice';

const automaticTurn = ({ monitor }) => Promise.all(SOURCE_IDS.map((id) => monitor.refreshSource(id, 'automatic')));
const toldOn = ({ scheduler }) => scheduler.shown.flatMap(({ eventIds }) => eventIds).sort();

async function deviceWith(settings, content = 'sample') {
  const device = createDevice({ content });
  await device.monitor.changeSettings(settings);
  return device;
}

/** Changes the settings once the requests are out, and before any is answered. */
async function changeMidRefresh(device, change) {
  const { answer } = device.world;
  let changed;
  device.world.answer = async (request) => {
    await (changed ??= new Promise(setImmediate).then(() => device.monitor.changeSettings(change)));
    return answer(request);
  };
  await device.relaunch().refreshAll();
}

describe('settings changed in the middle of a refresh', () => {
  test('a wider range gives what a fresh install at that range has', async () => {
    const [device, fresh] = [createDevice(), await deviceWith({ dayRange: 30 })];
    await changeMidRefresh(device, { dayRange: 30 });
    await Promise.all([automaticTurn(device), automaticTurn(fresh)]);
    expect(eventsOn(device)).toEqual(eventsOn(fresh));
  });

  test('a source switched off and a place removed neither show nor alert', async () => {
    const device = await deviceWith(ALERTED_PLACES);
    await changeMidRefresh(device, { enabledSources: ['gdacs'], savedPlaces: [] });
    expect(new Set(device.hazards.events.flatMap(sourcesOf))).toEqual(new Set(['gdacs']));
    expect(toldOn(device)).toEqual([]);
  });
});

test('ten overlapping pulls and a background check give what one pull gives', async () => {
  const [device, calm] = [await deviceWith(ALERTED_PLACES), await deviceWith(ALERTED_PLACES)];
  device.onWifi = calm.onWifi = true;
  const pulls = [calm.monitor.refreshAll(), device.monitor.checkInBackground()];
  for (let pull = 0; pull < 10; pull++) {
    pulls.push(device.monitor.refreshAll());
    await new Promise(setImmediate);
  }
  await Promise.all(pulls);
  expect([eventsOn(device), toldOn(device), failingOn(device)]).toEqual([eventsOn(calm), toldOn(calm), []]);
});

test.each([
  ['forward', 365 * DAY],
  ['back', -365 * DAY],
])('a clock that jumps a year %s and returns loses and repeats nothing', async (_, jumpMs) => {
  const device = await openedDevice();
  const [events, userData] = [eventsOn(device), userDataOn(device)];
  // The providers keep the true time. Some heat and disasters have left their lists, so only the device has them.
  const { answer, data } = device.world;
  device.world.answer = (request) => {
    const reply = answer({ ...request, now: NOON });
    return { ...reply, headers: { ...reply.headers, date: new Date(NOON).toUTCString() } };
  };
  data.firms.pixels.splice(10);
  data.reliefweb.disasters.splice(1);

  device.now += jumpMs;
  device.relaunch();
  await automaticTurn(device);
  await device.monitor.refreshAll();
  expect(userDataOn(device)).toEqual(userData);

  device.now = NOON + MINUTE;
  await automaticTurn(device);
  expect([eventsOn(device), userDataOn(device)]).toEqual([events, userData]);
  expect([failingOn(device), toldOn(device)]).toEqual([[], []]);
});

test.each([
  [
    'the 180th meridian, going east',
    { lat: -16.8, lon: 179.9 },
    { lat: -16.8, lon: -179.8 },
    { lat: -16.8, lon: -178 },
  ],
  ['the 180th meridian, going west', { lat: 51.5, lon: -180 }, { lat: 51.5, lon: 179.5 }, { lat: 51.5, lon: 177 }],
  ['the North Pole', { lat: 89.7, lon: 10 }, { lat: 89.7, lon: -170 }, { lat: 89, lon: -170 }],
  ['the South Pole', { lat: -90, lon: 0 }, { lat: -89.5, lon: 135 }, { lat: -88.5, lon: 0 }],
])('across %s a quake within the radius alerts and one beyond does not', async (_, place, near, far) => {
  const manualLocation = { name: 'Camp', ...place };
  const device = await deviceWith({ alertsOn: true, nearbyRadiusKm: 100, manualLocation }, 'quiet');
  // Too deep to alert by its shaking, so that the radius alone decides.
  const quake = { mag: 7.5, depthKm: 400, timeMs: NOON - MINUTE };
  device.world.data.usgs.quakes.push({ id: 'near', ...quake, ...near }, { id: 'far', ...quake, ...far });
  await device.monitor.refreshSource('usgs', 'manual');
  expect(device.hazards.events).toMatchObject([far, near]);
  expect(toldOn(device)).toEqual(['usgs:near']);
});
