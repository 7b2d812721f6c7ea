import { findEvent } from '@lib/catalog/catalog';
import { DAY, HOUR, MINUTE, SECOND } from '@lib/util/time';
import { withWatched } from '@lib/watchlist/watchlist';
import { createDevice } from '../../support/device';

const requestsTo = (device, name) =>
  device.world.requests.splice(0).filter(({ url }) => url.host.includes(name)).length;

describe('asking a source', () => {
  async function askedAfter(device, gapMs, trigger = 'automatic') {
    device.now += gapMs;
    await device.monitor.changeSettings({ manualLocation: { name: 'Memphis', lat: 35.15, lon: -90.05 } });
    await device.monitor.refreshSource('nws', trigger);
    return requestsTo(device, 'weather.gov') > 0;
  }

  test('keeps to its interval across a relaunch, except by hand or for a new day range', async () => {
    const device = createDevice();
    expect(await askedAfter(device, 0)).toBe(true);
    device.relaunch();
    expect(await askedAfter(device, 59 * SECOND)).toBe(false);
    expect(await askedAfter(device, SECOND)).toBe(true);
    expect(await askedAfter(device, 0, 'manual')).toBe(true);
    await device.monitor.changeSettings({ dayRange: 30 });
    expect(await askedAfter(device, 0)).toBe(true);
  });

  test('honours Retry-After even by hand, then recovers by itself', async () => {
    const device = createDevice();
    device.world.faults.nws = 429;
    await askedAfter(device, 0);
    device.world.faults = {};
    device.relaunch();
    expect(await askedAfter(device, 119 * SECOND, 'manual')).toBe(false);
    expect(device.stateOf('nws')).toMatchObject({ status: 'failed', failureCause: 'busy' });
    expect(await askedAfter(device, SECOND)).toBe(true);
    expect(device.stateOf('nws').status).toBe('ok');
  });

  test('backs off from a failing provider, but not for long from an urgent one', async () => {
    const device = createDevice();
    device.world.faults.nws = 500;
    const askedAt = [];
    for (let minute = 0; minute < 16; minute++) if (await askedAfter(device, MINUTE)) askedAt.push(minute);
    expect(askedAt).toEqual([0, 1, 3, 7, 11, 15]);
  });

  test('is not silenced by a clock that was set back, or by a success whose cache was lost', async () => {
    const device = createDevice();
    await askedAfter(device, 0);
    expect(await askedAfter(device, -DAY)).toBe(true);
    device.store.values.delete('cache.nws');
    device.relaunch();
    expect(await askedAfter(device, 0)).toBe(true);
  });

  test('ten quick pulls ask once', async () => {
    const device = createDevice();
    await Promise.all(Array.from({ length: 10 }, device.monitor.refreshAll));
    expect(requestsTo(device, 'weather.gov')).toBe(1);
  });

  test('quakes show while the fire file hangs, which then fails at the time limit', async () => {
    jest.useFakeTimers({ advanceTimers: 1 });
    const device = createDevice();
    device.world.faults.firms = 'hang';
    const fires = device.monitor.refreshSource('firms', 'manual');
    await device.monitor.refreshSource('usgs', 'manual');
    expect(device.hazards.events[0].magnitude).toBe(8.6);
    expect(device.stateOf('firms').status).toBe('loading');
    await Promise.all([fires, jest.advanceTimersByTimeAsync(15 * SECOND)]);
    expect(device.stateOf('firms').failureCause).toBe('timeout');
    jest.useRealTimers();
  });
});

describe('a change of settings', () => {
  const SENDAI = { name: 'Sendai', lat: 38.27, lon: 140.87 };
  const TOLD = { alertsOn: true, manualLocation: SENDAI, alertMinSeverity: 'severe' };

  test.each([
    ['turning alerts on', { alertsOn: false }, TOLD],
    ['moving', { manualLocation: { name: 'Lisbon', lat: 38.72, lon: -9.14 } }, TOLD],
    ['adding a place', { manualLocation: undefined }, { savedPlaces: [SENDAI] }],
    ['loosening the threshold', { alertMinSeverity: 'extreme' }, TOLD],
  ])('%s alerts at once, with no request', async (_, before, change) => {
    const { monitor, world, scheduler, now } = createDevice({ content: 'quiet' });
    world.data.usgs.quakes.push({ id: 'a', mag: 6.2, lat: 38.3, lon: 143.5, timeMs: now - MINUTE });
    await monitor.changeSettings({ ...TOLD, ...before });
    await monitor.refreshSource('usgs', 'manual');
    expect(scheduler.shown).toEqual([]);
    world.requests.length = 0;
    await monitor.changeSettings(change);
    expect([scheduler.shown, world.requests]).toMatchObject([[{ eventIds: ['usgs:a'] }], []]);
  });
});

describe('a watched event', () => {
  async function watching(id) {
    const device = createDevice();
    await device.monitor.changeSettings({ enabledSources: ['usgs', 'gdacs'] });
    await device.monitor.refreshAll();
    await device.monitor.watchlist.update((items) =>
      withWatched(items, findEvent(device.hazards.catalog, { ids: [id] }), device.now),
    );
    const later = async (gapMs = HOUR) => {
      device.now += gapMs;
      await device.relaunch().refreshAll();
      return device.monitor.watchlist.get()[0];
    };
    return { device, later, quake: device.world.data.usgs.quakes.find((quake) => `usgs:${quake.id}` === id) };
  }

  test('is followed through a revision and a change of id', async () => {
    const { later, quake } = await watching('usgs:us9000miya');
    Object.assign(quake, { id: 'renamed', formerIds: [quake.id], mag: 7.3, updatedMs: quake.timeMs + HOUR });
    expect(await later()).toMatchObject({
      eventId: 'usgs:us9000miya',
      state: 'open',
      lastSnapshot: { id: 'usgs:renamed', magnitude: 7.3 },
    });
  });

  test('is no longer reported only when a good reply lacks it, and opens again if it returns', async () => {
    const { device, later, quake } = await watching('usgs:us9000miya');
    const { usgs } = device.world.data;
    usgs.quakes = usgs.quakes.filter((other) => other !== quake);
    device.world.faults.usgs = 'html';
    expect((await later()).state).toBe('open');
    device.world.faults = {};
    expect((await later()).state).toBe('unreported');
    usgs.quakes.push(quake);
    expect((await later()).state).toBe('open');
  });

  test.each([
    [{ enabledSources: ['usgs'] }],
    [{ enabledSources: ['gdacs'] }],
    [{ enabledSources: [] }],
    [{ enabledTypes: [] }],
  ])('is not changed by %j, or by leaving the day range', async (change) => {
    const { device, later } = await watching('usgs:us9000cala');
    const [before] = device.monitor.watchlist.get();
    await device.monitor.changeSettings(change);
    const { severityScore, magnitude, ids } = before.lastSnapshot;
    expect(await later(10 * DAY)).toMatchObject({ state: 'open', lastSnapshot: { severityScore, magnitude, ids } });
  });
});

test('a launch shows everything but minor hotspots in one step, and then those', async () => {
  const device = createDevice();
  await device.monitor.refreshAll();
  const ids = device.hazards.events.map(({ id }) => id);
  const worst = device.hazards.events.filter(({ source, severity }) => source !== 'firms' || severity !== 'minor');
  const { hazards, restore } = device.relaunch();
  const shown = [];
  hazards.subscribe(({ events }, before) => events !== before.events && shown.push(events.map(({ id }) => id)));
  await restore();
  expect(shown).toHaveLength(2);
  expect(worst.map(({ source }) => source)).toContain('firms');
  expect(shown[0]).toEqual(worst.map(({ id }) => id));
  expect(shown[1]).toEqual(ids);
});

test('a quake keeps its words when it is merged, linked to a tsunami or given details', async () => {
  const device = createDevice();
  await device.monitor.refreshAll();
  const quakes = device.hazards.events.filter(({ source }) => source === 'usgs');
  for (const isChanged of [
    (quake) => quake.alsoReportedBy[0],
    (quake) => quake.tsunamiLink,
    (quake) => quake.details,
  ]) {
    expect(quakes.some(isChanged)).toBe(true);
  }
  for (const quake of quakes)
    expect(quake).toMatchObject({ title: expect.any(String), scoreBasis: { source: expect.any(String) } });
});
