import { LAUNCH_TIME } from '../acceptance/checks';

const MINUTE = 60_000;
const INTERVAL_MINUTES = {
  usgs: 1,
  ptwc: 1,
  ntwc: 1,
  nws: 1,
  gdacs: 5,
  eonet: 15,
  reliefweb: 30,
  firms: 180,
  usdm: 360,
  asap: 1440,
};
const EVERY_SOURCE = Object.keys(INTERVAL_MINUTES).sort();
const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.05 };

let polls;
let failing;
let quit;

// Each test loads every module afresh, so they are required as they are used.
const library = () => require('@testing-library/react-native/pure');
const wait = (ms = 100) => library().act(() => jest.advanceTimersByTimeAsync(ms));

/** The sources that are asked within `ms` of an action. */
async function askedAfter(action, ms?) {
  const before = polls.length;
  action();
  await wait(ms);
  return polls
    .slice(before)
    .map(({ id }) => id)
    .sort();
}

/** Runs the app's polling, with no screen, over adapters that only note when they are asked. */
function launch() {
  const { createElement } = require('react');
  const { QueryClientProvider } = require('@tanstack/react-query');
  const { queryClient: client } = require('@platform/queryClient');
  for (const adapter of require('@platform/wiring').wiring.adapters) {
    adapter.fetch = async () => {
      polls.push({ id: adapter.id, atMs: Date.now() });
      if (failing.includes(adapter.id)) throw new Error('Connection reset');
    };
  }
  void require('@platform/monitor').monitor.changeSettings({ savedPlaces: [MEMPHIS] });
  const { unmount } = library().renderHook(require('@hooks/useLiveData').useLiveData, {
    wrapper: ({ children }) => createElement(QueryClientProvider, { client }, children),
  });
  quit = unmount;
}

const appBecomes = (state) => () => {
  const { calls } = require('react-native').AppState.addEventListener.mock;
  for (const [event, listener] of calls) if (event === 'change') listener(state);
};
const connectionBecomes = (type) => () => require('expo-network').setConnection(type);
const settingsBecome = (change) => () =>
  library().act(() => void require('@platform/monitor').monitor.changeSettings(change));

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  globalThis.standInQuery = `world=quiet&now=${LAUNCH_TIME}`;
  [polls, failing] = [[], []];
});
afterEach(() => {
  quit();
  jest.useRealTimers();
});

test('each source is asked at launch and again at its interval, never before', async () => {
  expect(await askedAfter(launch)).toEqual(EVERY_SOURCE);
  await wait(1441 * MINUTE);

  const wholeMinutesBetweenPolls = (source) => {
    const times = polls.filter(({ id }) => id === source).map(({ atMs }) => atMs);
    return [...new Set(times.slice(1).map((time, index) => Math.floor((time - times[index]) / MINUTE)))];
  };
  for (const [source, minutes] of Object.entries(INTERVAL_MINUTES)) {
    expect([source, wholeMinutesBetweenPolls(source)]).toEqual([source, [minutes]]);
  }
  expect(Date.now() - polls.findLast(({ id }) => id === 'usgs').atMs).toBeLessThan(2 * MINUTE);
});

test('nothing is asked in the background, and what fell due is asked on return', async () => {
  await askedAfter(launch);
  expect(await askedAfter(appBecomes('background'), 10 * MINUTE)).toEqual([]);
  expect(await askedAfter(appBecomes('active'))).toEqual(['gdacs', 'ntwc', 'nws', 'ptwc', 'usgs']);
  expect(await askedAfter(() => {}, 1.5 * MINUTE)).toEqual(['ntwc', 'nws', 'ptwc', 'usgs']);
});

test('a clock that jumps ahead is noticed within about a minute', async () => {
  await askedAfter(launch);
  const jumpADay = () => standIns.setClock(standIns.now() + 1440 * MINUTE);
  expect(await askedAfter(jumpADay, 1.5 * MINUTE)).toEqual(EVERY_SOURCE);
});

test('a new day range is asked for at once, and sources that are off are left alone', async () => {
  await askedAfter(launch);
  expect(await askedAfter(settingsBecome({ enabledSources: ['eonet'] }), 16 * MINUTE)).toEqual(['eonet']);
  expect(await askedAfter(settingsBecome({ dayRange: 30 }))).toEqual(['eonet']);
});

test('a US place, or a type shown again, is asked for at once', async () => {
  await askedAfter(launch);
  await askedAfter(settingsBecome({ savedPlaces: [], enabledSources: ['usgs', 'nws'], enabledTypes: ['storm'] }));
  expect(await askedAfter(() => {}, 10.5 * MINUTE)).toEqual([]);
  expect(await askedAfter(settingsBecome({ savedPlaces: [MEMPHIS] }))).toEqual(['nws']);
  expect(await askedAfter(settingsBecome({ enabledTypes: ['storm', 'earthquake'] }))).toEqual(['usgs']);
});

test('reaching Wi-Fi asks for the full fire file at once, while the app is open', async () => {
  connectionBecomes('CELLULAR')();
  await askedAfter(launch);
  await askedAfter(appBecomes('background'));
  expect(await askedAfter(connectionBecomes('WIFI'))).toEqual([]);
  await askedAfter(connectionBecomes('CELLULAR'));
  await askedAfter(appBecomes('active'));
  expect(await askedAfter(connectionBecomes('WIFI'))).toEqual(['firms']);
});

test('a connection that returns retries the failed sources at once, and no others', async () => {
  failing = ['asap', 'usgs'];
  await askedAfter(launch);
  expect(await askedAfter(connectionBecomes('NONE'))).toEqual([]);
  expect(await askedAfter(connectionBecomes('CELLULAR'))).toEqual(['asap', 'usgs']);
});

test('a phone that says it is offline still asks, since it can be wrong', async () => {
  await askedAfter(launch);
  expect(await askedAfter(connectionBecomes('NONE'), 1.5 * MINUTE)).toEqual(['ntwc', 'nws', 'ptwc', 'usgs']);
});

test('what the device holds is aged each minute and on return to the app', async () => {
  await askedAfter(launch);
  await askedAfter(appBecomes('background'));
  const rebuild = jest.spyOn(require('@platform/monitor').monitor, 'rebuild');
  await askedAfter(appBecomes('active'));
  expect(rebuild).toHaveBeenCalledTimes(1);
  await wait(MINUTE);
  expect(rebuild).toHaveBeenCalledTimes(2);
});
