import { SECOND } from '@lib/util/time';
import { eventsOn, failingOn, usedDevice, userDataOn } from './usedDevice';

const CAUSES = {
  500: 'down',
  429: 'busy',
  html: 'unreadable',
  empty: 'unreadable',
  cut: 'unreadable',
  reset: 'unreachable',
  hang: 'timeout',
  drip: 'timeout',
};
const TABLES = ['usdm', 'firms'];

/** Unanswered requests receive a byte a second, for longer than any poll. */
function drip(device) {
  const { answer } = device.world;
  device.world.answer = (request, onProgress) => {
    const drops = Array.from({ length: 70 }, (_, sent) => setTimeout(() => onProgress(sent), sent * SECOND));
    return Promise.resolve(answer(request)).finally(() => drops.forEach(clearTimeout));
  };
  device.relaunch();
}

async function refresh({ monitor }, sources, trigger) {
  const waits = Promise.all(sources.map((source) => monitor.refreshSource(source, trigger)));
  await jest.runAllTimersAsync();
  return Math.max(...(await waits));
}

afterEach(() => jest.useRealTimers());

describe.each(['usgs', 'reliefweb', 'tsunami', 'nws', 'gdacs', 'usdm', 'asap', 'eonet', 'firms'])('%s', (provider) => {
  const sources = provider === 'tsunami' ? ['ptwc', 'ntwc'] : [provider];
  const other = provider === 'usgs' ? 'nws' : 'usgs';

  test.each(Object.entries(CAUSES))('under %s loses nothing and recovers by itself', async (fault, cause) => {
    const device = await usedDevice();
    if (fault === 'drip') drip(device);
    await device.monitor.restore();
    const [events, userData] = [eventsOn(device), userDataOn(device)];
    jest.useFakeTimers();

    // A file is downloaded only when it has changed. A repeated row changes the file and no event.
    const { firms, asap } = device.world.data;
    firms.pixels.push(firms.pixels[0]);
    asap.rows.push(asap.rows[0]);
    device.world.faults[provider] = fault === 'drip' ? 'hang' : fault;
    device.now += SECOND;
    const waitMs = await refresh(device, [...sources, other], 'manual');
    // Half a table that arrives as a whole reply has rows that can be read. Only a real connection can show the drop.
    const failing = fault === 'cut' && TABLES.includes(provider) ? [] : sources;
    expect(failingOn(device)).toEqual(failing);
    for (const source of failing) expect(device.stateOf(source).failureCause).toBe(cause);
    expect(Date.parse(device.stateOf(other).lastSuccessAt)).toBe(device.now);
    expect([eventsOn(device), userDataOn(device)]).toEqual([events, userData]);

    device.world.faults = {};
    if (failing.length > 0) device.now += waitMs;
    await refresh(device, sources, 'automatic');
    expect(failingOn(device)).toEqual([]);
    expect([eventsOn(device), userDataOn(device), device.scheduler.shown]).toEqual([events, userData, []]);
  });
});
