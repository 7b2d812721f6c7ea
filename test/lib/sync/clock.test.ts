import { SOURCE_IDS } from '@lib/model/sources';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { createDevice } from '../../support/device';
import { NOON } from '../../support/events';
import { eventsOn, failingOn } from '../faults/usedDevice';

const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.05 };
const YEAR = 365 * DAY;
const TORNADO_WARNING = {
  event: 'Tornado Warning',
  severity: 'Extreme',
  vtec: 'KMEG.TO.W.0042',
  counties: ['47157 Shelby, TN'],
  sentMs: NOON - 5 * MINUTE,
  endsMs: NOON + 40 * MINUTE,
};

const errorOf = (device) => device.clock.now() - device.now;
const dated = (ms) => ({ date: new Date(ms).toUTCString() });

/** In Memphis on a quiet day. One that is used last refreshed an hour ago, with a right clock. */
async function phone(state = 'new') {
  const device = createDevice({ content: 'quiet' });
  device.now = NOON - HOUR;
  await device.monitor.changeSettings({ alertsOn: true, manualLocation: MEMPHIS });
  if (state === 'used') await device.monitor.refreshAll();
  device.now = NOON;
  return device;
}

/** Relaunches with these headers added to the replies of hosts whose name has `host` in it. */
function addHeaders(device, host, headers) {
  const { answer } = device.world;
  device.world.answer = async (request) => {
    const reply = await answer(request);
    return request.url.host.includes(host) ? { ...reply, headers: { ...reply.headers, ...headers } } : reply;
  };
  return device.relaunch();
}

describe.each(['new', 'used'])('on a %s phone', (state) => {
  describe.each([
    ['a pull', (monitor) => monitor.refreshAll()],
    ['a background check', (monitor) => monitor.checkInBackground()],
  ])('in %s', (_, refresh) => {
    test('a clock 1 h fast does not silence a Tornado Warning', async () => {
      const device = await phone(state);
      device.fastByMs = HOUR;
      device.world.data.nws.alerts.push(TORNADO_WARNING);
      await refresh(device.relaunch());
      expect(device.scheduler.shown).toMatchObject([
        { title: expect.stringContaining('Tornado Warning'), quiet: false },
      ]);
    });

    test('a clock 2 days slow does not hide a GDACS Red', async () => {
      const device = await phone(state);
      device.fastByMs = -2 * DAY;
      device.world.data.gdacs.alerts.push({
        type: 'FL',
        id: 7,
        level: 'Red',
        lat: 35.2,
        lon: -90,
        fromMs: NOON - HOUR,
      });
      await refresh(device.relaunch());
      expect(device.scheduler.shown).toMatchObject([{ eventIds: ['gdacs:FL7'] }]);
    });
  });
});

test.each([
  ['fast', YEAR],
  ['slow', -YEAR],
])('a clock a year %s shows the same world as a right one, and asks nothing again at once', async (_, fastByMs) => {
  const [device, right] = [Object.assign(createDevice(), { fastByMs }), createDevice()];
  await Promise.all([device.monitor.refreshAll(), right.monitor.refreshAll()]);
  expect([eventsOn(device), failingOn(device), errorOf(device)]).toEqual([eventsOn(right), [], 0]);

  device.world.requests.length = 0;
  device.relaunch();
  await Promise.all(SOURCE_IDS.map((id) => device.monitor.refreshSource(id, 'automatic')));
  expect([eventsOn(device), device.world.requests]).toEqual([eventsOn(right), []]);
});

test.each(SOURCE_IDS)('%s alone corrects a clock a year fast, and loses nothing to it', async (source) => {
  const [device, right] = [createDevice(), createDevice()];
  await device.monitor.refreshSource(source, 'manual');
  await right.monitor.refreshSource(source, 'manual');
  device.fastByMs = YEAR;
  await device.monitor.refreshSource(source, 'manual');
  expect([eventsOn(device), device.stateOf(source)]).toEqual([eventsOn(right), right.stateOf(source)]);
});

test('one source corrects a clock that has been set back to before another’s last reply', async () => {
  const device = await phone('used');
  device.fastByMs = -2 * DAY;
  await device.relaunch().refreshSource('usgs', 'manual');
  expect(errorOf(device)).toBe(0);
});

test.each(['usgs.gov', 'tsunami.gov', 'weather.gov'])(
  'a server two days ahead at %s ends no warning, even for a moment',
  async (host) => {
    const device = createDevice();
    device.world.data.nws.alerts = [TORNADO_WARNING];
    await device.monitor.refreshAll();
    device.now += 30 * MINUTE;
    const monitor = addHeaders(device, host, dated(device.now + 2 * DAY));
    await monitor.restore();
    const statuses = new Set();
    monitor.hazards.subscribe(({ events }) => {
      const warnings = events.filter(({ type, source }) => type === 'tsunami' || source === 'nws');
      statuses.add(`${warnings.map(({ status }) => status)} ${errorOf(device)}`);
    });
    await monitor.refreshAll();
    expect([...statuses]).toEqual(['open,open 0']);
  },
);

test.each([
  ['is a few minutes apart', dated(NOON - 4 * MINUTE)],
  ['waited in a shared cache', { ...dated(NOON - HOUR), age: '3600' }],
  ['the phone may keep for hours', { ...dated(NOON - HOUR), 'cache-control': 'max-age=7200' }],
  ['the phone may keep by its age', { ...dated(NOON - HOUR), 'last-modified': dated(NOON - 30 * DAY).date }],
  ['has no readable date', { date: 'soon' }],
])('the clock is not moved by a reply that %s', async (_, headers) => {
  const device = await phone();
  await addHeaders(device, 'weather.gov', headers).refreshSource('nws', 'manual');
  expect([device.stateOf('nws').status, errorOf(device)]).toEqual(['ok', 0]);
});

test('the clock is not moved by a copy older than one already seen', async () => {
  const device = await phone('used');
  await addHeaders(device, 'weather.gov', dated(NOON - 2 * HOUR)).refreshSource('nws', 'manual');
  expect(errorOf(device)).toBe(0);
});

test('the clock is not moved by a sign-in page', async () => {
  const device = await phone();
  device.world.faults.all = 'html';
  await addHeaders(device, '', dated(NOON + YEAR)).refreshAll();
  expect(errorOf(device)).toBe(0);
});

describe.each([
  ['slow', -2 * DAY],
  ['fast', 2 * DAY],
])('offline, a clock known to be 2 days %s', (_, fastByMs) => {
  test.each([
    ['is still corrected after a relaunch', fastByMs],
    ['is believed once it is put right', 0],
  ])('%s', async (_, laterFastByMs) => {
    const device = Object.assign(await phone(), { fastByMs });
    device.world.data.nws.alerts.push(TORNADO_WARNING);
    await device.monitor.refreshAll();
    Object.assign(device, { now: NOON + 10 * MINUTE, fastByMs: laterFastByMs });
    device.world.faults.all = 'reset';
    await device.relaunch().refreshAll();
    expect([errorOf(device), device.hazards.events]).toMatchObject([0, [{ status: 'open' }]]);
  });
});
