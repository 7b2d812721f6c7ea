import { findEvent } from '@lib/catalog/catalog';
import { reachOf } from '@lib/catalog/reach';
import { snapshotOf } from '@lib/events/snapshot';
import { currentVersion } from '@lib/sync/hazardState';
import { withDetails } from '@lib/sync/withDetails';
import { DAY, HOUR, MINUTE, SECOND } from '@lib/util/time';
import { createDevice } from '../../support/device';
import { NOON, north } from '../../support/events';

const [MIYAKO, CALAMA, TYPHOON, DROUGHT] = ['usgs:us9000miya', 'usgs:us9000cala', 'gdacs:TC9001001', 'gdacs:DR9003001'];
const DETAIL = /\/detail\/|\/product\/|getgeometry|geteventdata|\/export\//;

const quake = (id, mag, peak, more) => ({
  id,
  mag,
  ...north(0),
  timeMs: NOON - HOUR,
  shakeMap: peak && { peak, weakAtKm: 200 },
  ...more,
});
const cyclone = (id, level, country) => ({
  type: 'TC',
  id,
  level,
  country,
  ...north(0),
  fromMs: NOON - DAY,
  toMs: NOON,
  track: [0, 1].map((day) => ({ ...north(300 * day), timeMs: NOON + day * DAY, windKm: [100] })),
});

/** Set `instead` to answer requests for details in another way. */
async function setUp(content = 'sample', settings = {}) {
  const device = createDevice({ content });
  const { answer, requests } = device.world;
  device.world.answer = (request) => {
    const reply = answer(request);
    return (DETAIL.test(request.url.href) && device.instead?.(request.url.href, reply)) || reply;
  };
  await device.relaunch().changeSettings({ enabledSources: ['usgs', 'gdacs', 'eonet'], ...settings });
  const event = (id) => findEvent(device.hazards.catalog, { ids: [id] });
  const asked = () =>
    requests
      .splice(0)
      .map(({ url }) => url.href)
      .filter((href) => DETAIL.test(href));
  return Object.assign(device, {
    event,
    asked,
    /** The events whose details a refresh asks for, after a relaunch. */
    async refresh(laterMs = 0) {
      device.now += laterMs;
      await device.relaunch().refreshAll();
      return asked().flatMap((href) => /(?:detail\/|eventid=)(\w+)/.exec(href)?.[1] ?? []);
    },
    async open(id) {
      await device.monitor.loadDetails(event(id));
      return currentVersion(device.hazards, event(id), device.now);
    },
  });
}

describe('without being opened', () => {
  test('large quakes, cyclones and serious droughts get details once, whichever report leads', async () => {
    const device = await setUp();
    expect((await device.refresh()).sort().join(' ')).toBe('9001001 9001002 9003001 us9000cala us9000miya us9000sand');
    const details = () => [CALAMA, TYPHOON, DROUGHT].map((id) => device.event(id).details);
    const first = details();
    expect(first.map(Object.keys)).toEqual([['shakeGrid'], ['forecast'], ['outline']]);
    expect(device.event(CALAMA).impact).toEqual({
      maxIntensity: 5.9,
      hasShakeMap: true,
      feltReports: 96,
      pager: 'yellow',
    });
    expect(await device.refresh(HOUR)).toEqual([]);
    expect(details()).toEqual(first);
  });

  test('grids are those of the day’s ten largest quakes from M5.5 or intensity V', async () => {
    const device = await setUp('quiet');
    const { quakes } = device.world.data.usgs;
    quakes.push(
      quake('weak', 5.4, 4.4),
      quake('felt', 4, 4.5),
      quake('deep', 5.5, 3.2),
      quake('unmapped', 7),
      quake('old', 7, 7, { timeMs: NOON - 25 * HOUR }),
    );
    expect(await device.refresh()).toEqual(['deep', 'felt']);
    quakes.push(...Array.from({ length: 12 }, (_, index) => quake(`q${index}`, 6 + index / 10, 6)));
    expect((await device.refresh()).join(' ')).toBe('q11 q10 q9 q8 q7 q6 q5 q4 q3 q2');
  });

  test('a grid is asked for again on a new magnitude or intensity, and not on a new id or felt report', async () => {
    const device = await setUp('quiet');
    const [listed] = (device.world.data.usgs.quakes = [quake('a', 6, 6, { pager: 'pending' })]);
    const after = (change) => (Object.assign(listed, change, { updatedMs: device.now }), device.refresh(MINUTE));
    await device.refresh();
    expect(device.event('usgs:a')).toMatchObject({
      impact: { pager: 'pending' },
      scoreBasis: { agencyWord: undefined },
    });
    expect(await after({ id: 'b', formerIds: ['a'], felt: 9 })).toEqual([]);
    expect(await after({ mag: 6.2 })).toEqual(['b']);
    const grid = { west: 99, east: 101, south: 9, north: 11, columns: 2, rows: 2, values: [0.1, null, 5.9, 10] };
    expect(await after({ shakeMap: { peak: 10, grid } })).toEqual(['b']);
    await device.relaunch().restore();
    expect(device.event('usgs:b').details).toEqual({ shakeGrid: grid });
    expect(device.hazards.details).toHaveLength(1);
  });

  test('on mobile data a Green cyclone is asked for daily, and only if it names a country', async () => {
    const device = await setUp('quiet');
    const alerts = (device.world.data.gdacs.alerts = [
      cyclone(1, 'Green', ''),
      cyclone(2, 'Green', 'Japan'),
      cyclone(3, 'Orange', ''),
    ]);
    function nextEpisode(laterMs) {
      for (const alert of alerts) alert.episode = (alert.episode ?? 1) + 1;
      return device.refresh(laterMs);
    }
    expect(await nextEpisode(0)).toEqual(['3', '2']);
    expect(await nextEpisode(23 * HOUR)).toEqual(['3']);
    expect(await nextEpisode(HOUR)).toEqual(['3', '2']);
    device.onWifi = true;
    expect(await nextEpisode(HOUR)).toEqual(['3', '2', '1']);
  });

  test('an episode without a forecast is asked for once, and leaves the last forecast standing', async () => {
    const device = await setUp('quiet');
    const [alert] = (device.world.data.gdacs.alerts = [cyclone(1, 'Red')]);
    await device.refresh();
    Object.assign(alert, { episode: 2, track: [] });
    expect([await device.refresh(), await device.refresh()]).toEqual([['1'], []]);
    expect(device.event('gdacs:TC1').details.forecast.advisoryMs).toBe(NOON);
  });

  test('a drought reaches its outline in place of its countries, and its snapshot stays small', async () => {
    const device = await setUp();
    const [mombasa, wajir] = [
      { name: 'Mombasa', lat: -4.04, lon: 39.6 },
      { name: 'Wajir', lat: 1.75, lon: 40.06 },
    ];
    const reached = (event) => [mombasa, wajir].map((place) => reachOf(event, place, NOON)?.kind);
    device.world.data.gdacs.alerts.find(({ id }) => id === 9003001).outline = Array.from(
      { length: 3001 },
      (_, step) => {
        const [angle, degrees] = [(step * Math.PI) / 1500, 3 + Math.sin((step * Math.PI) / 5) / 10];
        return [39.6 + degrees * Math.cos(angle), 2.2 + degrees * Math.sin(angle)];
      },
    );
    device.instead = () => ({ status: 500, body: '' });
    await device.refresh();
    expect(reached(device.event(DROUGHT))).toEqual(['inside', 'inside']);
    device.instead = undefined;
    await device.refresh();
    const [live, snapshot] = [device.event(DROUGHT), snapshotOf(device.event(DROUGHT))];
    expect([reached(live), reached(snapshot)]).toEqual(Array(2).fill([undefined, 'inside']));
    expect(JSON.stringify(snapshot).length).toBeLessThan(5000);
    expect(withDetails(snapshot, device.hazards.details).footprint).toEqual(live.footprint);
  });
});

describe('a failed download', () => {
  const relinked =
    (to) =>
    (_, { body }) => ({ body: body.replaceAll('https://earthquake.usgs.gov/product', `${to}/product`) });

  test.each([
    ['missing', () => ({ status: 404, body: '' })],
    ['empty', () => ({ body: '' })],
    ['cut short', (href, { body }) => href.includes('/product/') && { body: body.slice(0, 900) }],
    ['oversized', (_, { body }) => ({ body: body + ' '.repeat(5e6) })],
    [
      'behind the list',
      (_, { body }) => ({
        body: body.replace('"mag":6.5', '"mag":6').replace(`"updated":${NOON}`, `"updated":${NOON - HOUR}`),
      }),
    ],
    ['on another host', relinked('https://earthquake.usgs.gov.example.org')],
    ['not on HTTPS', relinked('http://earthquake.usgs.gov')],
  ])('that is %s leaves the source healthy and the older revision, and is tried again', async (_, fault) => {
    const device = await setUp('quiet');
    const [listed] = (device.world.data.usgs.quakes = [quake('a', 6, 6)]);
    const peak = () => Math.max(...device.event('usgs:a').details.shakeGrid.values);
    await device.refresh();
    Object.assign(listed, quake('a', 6.5, 8, { updatedMs: NOON }));
    device.instead = fault;
    await device.monitor.refreshAll();
    expect(new Set(device.asked().map((href) => new URL(href).origin))).toEqual(
      new Set(['https://earthquake.usgs.gov']),
    );
    expect([device.stateOf('usgs').status, device.event('usgs:a').magnitude, peak()]).toEqual(['ok', 6.5, 6]);
    device.instead = undefined;
    await device.refresh();
    expect(peak()).toBe(8);
  });

  test('that asks for a pause stops the rest', async () => {
    const device = await setUp();
    device.instead = () => ({ status: 429, body: '' });
    expect((await device.refresh()).sort()).toEqual(['9001001', 'us9000sand']);
  });
});

describe('an opened event', () => {
  test('gets the rest once, and has it offline', async () => {
    const device = await setUp();
    await device.refresh();
    expect(device.monitor.missingDetails(device.event(CALAMA))).toBeDefined();
    const [opened] = await Promise.all([device.open(CALAMA), device.open(CALAMA)]);
    expect(Object.keys(opened.details).sort()).toEqual(['contours', 'exposure', 'people', 'shakeGrid']);
    expect(device.asked()).toHaveLength(4);
    expect(currentVersion(device.hazards, opened, NOON)).toBe(opened);

    device.world.faults.all = 'reset';
    await device.relaunch().restore();
    expect(device.monitor.missingDetails(device.event(CALAMA))).toBeUndefined();
    expect([(await device.open(CALAMA)).details, device.asked()]).toEqual([opened.details, []]);
  });

  test('keeps the parts that arrive when another fails', async () => {
    const device = await setUp();
    await device.refresh();
    device.instead = (href) => href.includes('cont_mmi') && { body: '<html>' };
    await expect(device.open(MIYAKO)).rejects.toMatchObject({ kind: 'unreadable' });
    expect(Object.keys(currentVersion(device.hazards, device.event(MIYAKO), NOON).details)).toEqual([
      'shakeGrid',
      'exposure',
    ]);
  });

  test.each([
    ['FL9002001', [31, 184_000]],
    ['TC9001001', [2_300_000, 9_200_000]],
    ['WF9004001', [2140, 19_260]],
    ['VO9005001', [96_500]],
  ])('such as %s has GDACS’s own counts of people, never summed', async (id, counts) => {
    const device = await setUp();
    device.onWifi = true;
    await device.refresh();
    expect((await device.open(`gdacs:${id}`)).details.people.map(({ count }) => count)).toEqual(counts);
  });

  test('changes nothing that lists and alerts see', async () => {
    const device = await setUp();
    await device.refresh();
    const { catalog } = device.hazards;
    for (const id of ['gdacs:FL9002001', 'gdacs:DR9003002', 'gdacs:TC9001003']) {
      const { details, footprint } = await device.open(id);
      expect(details.outline ?? details.forecast).toBeDefined();
      expect(footprint?.polygons).toBeUndefined();
    }
    await device.monitor.refreshAll();
    expect(device.hazards.catalog).toBe(catalog);

    device.asked();
    device.onWifi = true;
    expect(await device.refresh()).toEqual([]);
    expect(device.event('gdacs:TC9001003').details.forecast).toBeDefined();
  });
});

test('stored details stay level over 120 days, and go with their events', async () => {
  const device = await setUp('quiet', { enabledSources: ['usgs'] });
  const stored = () => [...device.store.values.keys()].filter((key) => key.startsWith('cache.details.')).length;
  const grid = { west: 99, east: 101, south: 9, north: 11, columns: 2, rows: 2, values: [4, 5, 5, 4] };
  const counts = [];
  for (let day = 0; day < 120; day++, device.now += DAY) {
    device.world.data.usgs.quakes.push(
      quake(`q${day}`, 6, 0, { timeMs: device.now, shakeMap: { peak: 4, weakAtKm: 50, grid } }),
    );
    await device.monitor.refreshAll();
    await device.open(`usgs:q${day}`);
    counts.push(stored());
  }
  expect(new Set(counts.slice(30))).toEqual(new Set([60]));
  await device.refresh(100 * DAY);
  expect(stored()).toBe(0);
});

describe('in a background check, on a fake clock', () => {
  const ALERTING = { alertsOn: true, manualLocation: { name: 'Home', ...north(50) } };
  beforeAll(() => void jest.useFakeTimers({ advanceTimers: 1 }));
  afterAll(() => void jest.useRealTimers());

  test('a download that hangs holds back no alert or list, and other details only briefly', async () => {
    const device = await setUp('quiet', ALERTING);
    const { quakes } = device.world.data.usgs;
    quakes.push(quake('hangs', 7, 7), quake('next', 6, 6, north(3000)));
    device.instead = (href) => href.includes('hangs') && new Promise(() => undefined);
    const check = device.monitor.checkInBackground();
    await jest.advanceTimersByTimeAsync(SECOND);
    expect(device.scheduler.shown).toMatchObject([{ eventIds: ['usgs:hangs'] }]);

    quakes.push(quake('later', 3, 0));
    await Promise.all([device.monitor.refreshSource('usgs', 'manual'), jest.advanceTimersByTimeAsync(7 * SECOND)]);
    expect([device.event('usgs:later'), device.event('usgs:next').details]).not.toContain(undefined);
    await Promise.all([check, jest.advanceTimersByTimeAsync(MINUTE)]);
    expect(device.stateOf('usgs').status).toBe('ok');
  });

  test.each([500, 'hang'])('with USGS under %s, a great quake that GDACS rates Green alerts', async (fault) => {
    const device = await setUp('quiet', ALERTING);
    device.world.data.gdacs.alerts.push({
      type: 'EQ',
      id: 1,
      level: 'Green',
      size: 7.3,
      ...north(0),
      fromMs: NOON - HOUR,
    });
    device.world.faults.usgs = fault;
    await Promise.all([device.monitor.checkInBackground(), jest.advanceTimersByTimeAsync(MINUTE)]);
    expect(device.scheduler.shown).toMatchObject([{ eventIds: ['gdacs:EQ1'] }]);
  });
});
