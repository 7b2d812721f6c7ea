import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCE_IDS, SOURCES } from '@lib/model/sources';
import { checkPlace } from '@lib/sync/placeCheck';
import { staleNote, summariseSources, syncHeadline } from '@lib/sync/status';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { withWatched } from '@lib/watchlist/watchlist';
import { createDevice } from '../../support/device';

const JAKARTA = { name: 'Jakarta', lat: -6.21, lon: 106.85 };
const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.05 };

/** Set `instead` to answer some requests in another way. */
async function setUp(enabledSources, settings = {}, content = 'sample') {
  const device = createDevice({ content });
  const { answer, requests } = device.world;
  device.world.answer = (request) => {
    const reply = answer(request);
    return device.instead?.(request.url.href, reply) || reply;
  };
  await device.relaunch().changeSettings({ enabledSources, manualLocation: JAKARTA, ...settings });

  async function requestsAfter(gapMs, action) {
    requests.length = 0;
    device.now += gapMs;
    await action(device.monitor);
    return [...requests];
  }
  return Object.assign(device, {
    requestsAfter,
    async askedAfter(gapMs, action) {
      const hosts = (await requestsAfter(gapMs, action)).map(({ url }) => url.host);
      return SOURCE_IDS.filter((id) => SOURCES[id].hosts.some((host) => hosts.includes(host)));
    },
    filesAfter: async (gapMs, action) =>
      (await requestsAfter(gapMs, action)).map(({ method, url }) => `${method} ${/VIIRS|MODIS/.exec(url.href)}`),
    watchWorst: () => device.monitor.watchlist.update(() => withWatched([], device.hazards.events[0], device.now)),
  });
}

const tick = (monitor) => Promise.all(SOURCE_IDS.map((id) => monitor.refreshSource(id, 'automatic')));
const pull = (monitor) => monitor.refreshAll();
const check = (monitor) => monitor.checkInBackground();
const allBut = (...hidden) => ({ enabledTypes: HAZARD_TYPES.filter((type) => !hidden.includes(type)) });

describe('NWS, far from every place,', () => {
  test('is asked every 30 minutes and on a pull, and never in the background', async () => {
    const { askedAfter } = await setUp(['nws'], { alertsOn: true });
    expect(await askedAfter(0, tick)).toEqual(['nws']);
    expect(await askedAfter(29 * MINUTE, tick)).toEqual([]);
    expect(await askedAfter(MINUTE, tick)).toEqual(['nws']);
    expect(await askedAfter(0, pull)).toEqual(['nws']);
    expect(await askedAfter(HOUR, check)).toEqual([]);
  });

  test.each([
    ['a US place is saved', ({ monitor }) => monitor.changeSettings({ savedPlaces: [MEMPHIS] })],
    ['the radius grows to take in Texas', ({ monitor }) => monitor.changeSettings({ nearbyRadiusKm: 1000 })],
    ['one of its events is watched', ({ watchWorst }) => watchWorst()],
  ])('is asked each minute and in the background once %s', async (_, change) => {
    const manualLocation = { name: 'Mexico City', lat: 19.43, lon: -99.13 };
    const device = await setUp(['nws'], { alertsOn: true, manualLocation });
    await pull(device.monitor);
    expect(await device.askedAfter(MINUTE, tick)).toEqual([]);
    await change(device);
    expect(await device.askedAfter(0, tick)).toEqual(['nws']);
    device.relaunch();
    expect(await device.askedAfter(MINUTE, check)).toEqual(['nws']);
  });

  test('reads as up to date between polls, and no longer once one is overdue', async () => {
    const device = await setUp(['nws']);
    await pull(device.monitor);
    const { sources } = device.hazards;
    const wordsAfter = (gapMs) => [
      syncHeadline(summariseSources(sources, true), device.now + gapMs).tone,
      staleNote({ issuedMs: device.now }, 'nws', sources, device.now + gapMs),
    ];
    expect(wordsAfter(31 * MINUTE)).toEqual(['good', undefined]);
    expect(wordsAfter(33 * MINUTE)).toEqual(['caution', expect.stringMatching(/^Not updated/)]);
  });

  test('does not vouch for a new US place with an old list', async () => {
    const device = await setUp(SOURCE_IDS, {}, 'quiet');
    await pull(device.monitor);
    await device.askedAfter(25 * MINUTE, tick);
    await device.monitor.changeSettings({ savedPlaces: [MEMPHIS] });
    const headline = () => checkPlace(MEMPHIS, { ...device.hazards, ...allBut(), now: device.now }).headline;
    expect(headline()).toBe('Memphis is only partly checked');
    await tick(device.monitor);
    expect(headline()).toBe('Nothing is known to reach Memphis');
  });
});

describe('FIRMS on mobile data', () => {
  const [SMALL, LARGE] = ['MODIS', 'VIIRS'].map((file) => [`HEAD ${file}`, `GET ${file}`]);

  test('takes its smallest file, and keeps its interval on a pull and for a new day range', async () => {
    const { filesAfter, monitor } = await setUp(['firms']);
    expect(await filesAfter(0, pull)).toEqual(SMALL);
    expect(await filesAfter(HOUR, pull)).toEqual([]);
    await monitor.changeSettings({ dayRange: 30 });
    expect(await filesAfter(HOUR, tick)).toEqual([]);
    expect(await filesAfter(HOUR, tick)).toEqual(['HEAD MODIS']);
  });

  test('moves on when the smallest file has ended', async () => {
    const device = await setUp(['firms']);
    device.instead = (href, reply) => href.includes('MODIS') && { ...reply, body: `${reply.body.split('\n')[0]}\n` };
    expect(await device.filesAfter(0, pull)).toEqual([...SMALL, ...LARGE]);
    expect(device.stateOf('firms').status).toBe('ok');
  });

  test('is tried again by a pull after a failure', async () => {
    const { filesAfter, world } = await setUp(['firms']);
    world.faults.firms = 500;
    await filesAfter(0, pull);
    world.faults = {};
    expect(await filesAfter(0, pull)).toEqual(SMALL);
  });

  test('takes the full file on reaching Wi-Fi, once, and not again while it is unchanged', async () => {
    const device = await setUp(['firms']);
    await pull(device.monitor);
    device.relaunch();
    device.onWifi = true;
    expect(await device.filesAfter(MINUTE, device.monitor.catchUpOnWifi)).toEqual(LARGE);
    expect(await device.filesAfter(MINUTE, device.monitor.catchUpOnWifi)).toEqual([]);
    expect(await device.filesAfter(MINUTE, pull)).toEqual(['HEAD VIIRS']);
  });
});

test('a forecast that was held back on mobile data is downloaded on reaching Wi-Fi', async () => {
  const device = await setUp(['gdacs']);
  const { gdacs } = device.world.data;
  gdacs.alerts = [{ ...gdacs.alerts.find(({ track }) => track), level: 'Green', country: '' }];
  await pull(device.monitor);
  expect(device.hazards.details).toEqual([]);
  device.onWifi = true;
  expect(await device.requestsAfter(0, device.monitor.catchUpOnWifi)).toHaveLength(1);
  expect(device.hazards.events[0].details.forecast).toBeDefined();
});

describe('a source whose types are all hidden', () => {
  test.each([
    [['earthquake'], ['usgs']],
    [['tsunami'], ['ptwc', 'ntwc']],
    [
      ['drought', 'wildfire'],
      ['usdm', 'asap', 'firms'],
    ],
    [HAZARD_TYPES, SOURCE_IDS.filter((id) => id !== 'reliefweb')],
  ])('(%j) is not asked or waited for, until one is shown again', async (hidden, paused) => {
    const device = await setUp(SOURCE_IDS, allBut(...hidden), 'quiet');
    expect(await device.askedAfter(0, pull)).toEqual(SOURCE_IDS.filter((id) => !paused.includes(id)));
    expect(summariseSources(device.hazards.sources, true)).toMatchObject({ loading: false, failed: [] });
    await device.monitor.changeSettings(allBut());
    expect(await device.askedAfter(0, tick)).toEqual(paused);
  });

  test('keeps no failure on show, and is not called out of date', async () => {
    const device = await setUp(['usgs']);
    device.world.faults.usgs = 500;
    await pull(device.monitor);
    await device.monitor.changeSettings(allBut('earthquake'));
    const summary = summariseSources(device.hazards.sources, true);
    expect([summary.failed, syncHeadline(summary, device.now + DAY)]).toEqual([
      [],
      { text: 'Paused — hazard types are hidden' },
    ]);
  });

  test('is still asked for a watched event', async () => {
    const { monitor, watchWorst, askedAfter } = await setUp(['usgs']);
    await pull(monitor);
    await watchWorst();
    await monitor.changeSettings(allBut('earthquake'));
    expect(await askedAfter(MINUTE, tick)).toEqual(['usgs']);
  });
});

describe('drought sources', () => {
  const BAIDOA = { name: 'Baidoa', lat: 3.11, lon: 43.65 };

  test('are asked in the background only where and when they could alert', async () => {
    const { monitor, askedAfter, scheduler, world, now } = await setUp(['usdm', 'asap'], {
      alertsOn: true,
      manualLocation: BAIDOA,
    });
    world.data.asap.rows.push({ ...world.data.asap.rows[0], dateMs: now - DAY });
    expect(await askedAfter(0, check)).toEqual([]);
    await monitor.changeSettings({ alertMinSeverity: 'moderate' });
    expect(await askedAfter(0, check)).toEqual(['asap']);
    expect(scheduler.shown).toMatchObject([{ eventIds: ['asap:SOM'] }]);
    await monitor.changeSettings({ savedPlaces: [MEMPHIS] });
    expect(await askedAfter(HOUR, check)).toEqual(['usdm']);
  });

  test('ASAP’s archive is known by its length where it has no validator', async () => {
    const device = await setUp(['asap']);
    device.instead = (_, { body }) => ({ body, headers: { 'content-length': String(body.length) } });
    const methods = async () => (await device.requestsAfter(HOUR, pull)).map(({ method }) => method);
    expect([await methods(), await methods()]).toEqual([['GET'], ['HEAD']]);
    const { rows } = device.world.data.asap;
    rows.push({ ...rows[0], country: 'Kenya' });
    expect(await methods()).toEqual(['HEAD', 'GET']);
  });
});
