import { stateLabel, statusWords, unreportedNote, whenLabel } from '@lib/events/describe';
import { snapshotOf } from '@lib/events/snapshot';
import { asOf, stateOf } from '@lib/events/status';
import { currentVersion } from '@lib/sync/hazardState';
import { DAY, HOUR, MINUTE, moment } from '@lib/util/time';
import { unseenChanges, withWatched } from '@lib/watchlist/watchlist';
import { createDevice } from '../../support/device';
import { NOON, report } from '../../support/events';

const TORNADO = {
  event: 'Tornado Warning',
  severity: 'Extreme',
  vtec: 'KTSA.TO.W.0001',
  counties: ['40143 Tulsa, OK'],
  sentMs: NOON - MINUTE,
  endsMs: NOON + 40 * MINUTE,
};

/** A device with alerts on that has heard one source once. */
async function hearing(source, data) {
  const device = createDevice();
  if (data) device.world.data[source] = data;
  await device.monitor.changeSettings({ enabledSources: [source], alertsOn: true });
  await device.monitor.refreshAll();
  const copy = snapshotOf(device.hazards.events[0]);
  return {
    device,
    star: (event = copy) => device.monitor.watchlist.update(() => withWatched([], event, device.now)),
    watched: () => device.monitor.watchlist.get()[0],
    opened: () => currentVersion(device.hazards, copy, device.now),
    async refreshAfter(ms) {
      device.now += ms;
      await device.relaunch().refreshAll();
    },
  };
}

describe('an area warning', () => {
  const segments = [
    { counties: ['19153'], onsetMs: NOON, endsMs: NOON + HOUR },
    { counties: ['19169'], onsetMs: NOON + 3 * HOUR, endsMs: NOON + 5 * HOUR },
  ];
  const facts = { type: 'flood', footprint: { counties: ['19153', '19169'] }, segments, endsMs: NOON + 5 * HOUR };
  const flood = report('nws:a', facts);

  test('loses each area at its own end, and closes with the last', () => {
    expect(asOf(flood, NOON)).toBe(flood);
    expect(asOf(flood, NOON + HOUR)).toMatchObject({ status: 'open', footprint: { counties: ['19169'] } });
    expect(asOf(flood, NOON + HOUR)).toBe(asOf(flood, NOON + 2 * HOUR));
    expect(statusWords(asOf(flood, NOON + 5 * HOUR))).toBe('Closed');
  });

  test('reads "From" while its onset lies ahead', () => {
    const now = NOON + HOUR;
    expect(whenLabel(asOf(flood, now), now)).toBe(
      `From ${moment(NOON + 3 * HOUR, now)} · until ${moment(flood.endsMs, now)}`,
    );
  });

  test('for a tsunami does not end by the clock', () => {
    expect(stateOf(report('nws:a', { ...facts, type: 'tsunami' }), NOON + DAY)).toBe('open');
  });

  test('closes while its source fails, and leaves the list six hours later', async () => {
    const { device, star, watched, refreshAfter } = await hearing('nws', { alerts: [TORNADO] });
    await star();
    device.world.faults.all = 'reset';
    await refreshAfter(40 * MINUTE);
    expect([device.hazards.events, watched()]).toMatchObject([[{ status: 'closed' }], { state: 'closed' }]);
    await refreshAfter(6 * HOUR);
    expect(device.hazards.events).toEqual([]);
  });

  test('closes on the watchlist and in the history while its source is off', async () => {
    const { device, star, watched, opened, refreshAfter } = await hearing('nws', { alerts: [TORNADO] });
    await star();
    await device.monitor.changeSettings({ enabledSources: [] });
    expect([watched().state, opened().status]).toEqual(['open', 'open']);
    await refreshAfter(HOUR);
    expect([watched().state, opened().status]).toEqual(['closed', 'closed']);
  });

  test.each([[undefined], ['500']])(
    'that was extended while the app was shut is not announced as closed, after fault %s',
    async (fault) => {
      const { device, star, watched, refreshAfter } = await hearing('nws', { alerts: [TORNADO] });
      await star();
      device.world.faults.nws = fault;
      await refreshAfter(10 * MINUTE);
      expect(device.stateOf('nws').status).toBe(fault ? 'failed' : 'ok');
      delete device.world.faults.nws;
      device.world.data.nws.alerts = [
        { ...TORNADO, action: 'EXT', sentMs: NOON + 30 * MINUTE, endsMs: NOON + 2 * HOUR },
      ];
      device.now += HOUR;
      await device.relaunch().restore();
      expect(watched().state).toBe('open');
      await device.monitor.refreshAll();
      expect([watched().state, device.scheduler.shown]).toEqual(['open', []]);
    },
  );

  test('that was cancelled early opens as closed after it has left the feed, offline too', async () => {
    const { device, opened, refreshAfter } = await hearing('nws', { alerts: [{ ...TORNADO, endsMs: NOON + DAY }] });
    device.world.quieten();
    await refreshAfter(HOUR);
    await refreshAfter(7 * HOUR);
    expect([device.hazards.events, statusWords(opened())]).toEqual([[], 'Closed']);
    await device.relaunch().restore();
    expect(statusWords(opened())).toBe('Closed');
  });
});

test('a rebuild with nothing new leaves the state as it is', async () => {
  const device = createDevice();
  await device.monitor.refreshAll();
  const before = device.hazards;
  device.now += MINUTE;
  await device.monitor.changeSettings({});
  expect(device.hazards).toBe(before);
});

test('a watched hotspot is a detection, and grows old without a word', async () => {
  const { device, star, watched, refreshAfter } = await hearing('firms');
  const label = () => stateLabel(watched().lastSnapshot, watched().state);
  await star();
  expect(label()).toBe('Detected');
  await refreshAfter(33 * DAY);
  expect([watched().state, label()]).toEqual(['unreported', 'Past detection']);
  expect([device.scheduler.shown, unseenChanges(watched())]).toEqual([[], []]);
});

describe('a quake that USGS withdrew', () => {
  const listed = () =>
    hearing('usgs', { quakes: [{ id: 'a', mag: 7, depthKm: 10, lat: 38, lon: 144, timeMs: NOON - HOUR }] });

  test('opens from an old copy with a note', async () => {
    const { device, opened, refreshAfter } = await listed();
    expect([unreportedNote(opened()), opened().tsunamiRisk]).toEqual([undefined, true]);
    device.world.quieten();
    await refreshAfter(HOUR);
    expect([statusWords(opened()), opened().tsunamiRisk]).toEqual(['No longer reported', false]);
    expect(unreportedNote(opened())).toMatch(/^USGS has withdrawn this report/);
    await device.relaunch().restore();
    expect(unreportedNote(opened())).toMatch(/^USGS has withdrawn this report/);
  });

  test('stays unreported when its star is taken off and put back', async () => {
    const { device, star, watched, refreshAfter } = await listed();
    await star();
    device.world.quieten();
    await refreshAfter(HOUR);
    await star(watched().lastSnapshot);
    expect(watched().state).toBe('unreported');
    await refreshAfter(HOUR);
    expect([watched().state, device.scheduler.shown.length]).toEqual(['unreported', 1]);
  });
});

describe('after ten days away, a GDACS alert that has ended', () => {
  const flood = { type: 'FL', id: 1, level: 'Green', lat: 15, lon: 121, fromMs: NOON - DAY };

  test('is asked about once more, and closes', async () => {
    const { device, opened, refreshAfter } = await hearing('gdacs', { alerts: [flood] });
    device.world.data.gdacs.alerts = [{ ...flood, current: false }];
    await refreshAfter(10 * DAY);
    await refreshAfter(HOUR);
    await device.monitor.changeSettings({ dayRange: 30 });
    expect([opened(), device.hazards.news]).toMatchObject([{ status: 'closed' }, [{ inForce: false }]]);
    expect(device.world.requests.filter(({ url }) => url.pathname.endsWith('geteventdata'))).toHaveLength(1);
  });

  test('is not shown as in force while offline', async () => {
    const { device, refreshAfter } = await hearing('gdacs', { alerts: [flood] });
    expect(device.hazards.news).toMatchObject([{ inForce: true }]);
    device.world.faults.all = 'reset';
    await refreshAfter(10 * DAY);
    expect([device.hazards.news, device.hazards.events]).toEqual([[], []]);
  });
});
