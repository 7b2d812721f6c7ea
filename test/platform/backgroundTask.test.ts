import { LAUNCH_TIME } from '../acceptance/checks';
import { system } from '../mocks/system';
import { shakeManila } from './manila';

const SUCCESS = 1;
const FAILED = 2;
const storage = () => jest.requireMock('@react-native-async-storage/async-storage');
const monitor = () => jest.requireActual('@platform/monitor').monitor;
const scheduleChecks = (wanted) => jest.requireActual('@platform/backgroundTask').scheduleBackgroundChecks(wanted);
const runTask = () => system.runTask(Object.keys(system.tasks)[0]);

/** Loads the app's entry in a new process that has only storage to go by, and mounts nothing. */
function wake(stored = storage().__INTERNAL_MOCK_STORAGE__) {
  jest.resetModules();
  system.killApp();
  storage().__INTERNAL_MOCK_STORAGE__ = { ...stored };
  globalThis.standInQuery = `world=quiet&now=${LAUNCH_TIME}`;
  jest.requireActual('../../index');
  return globalThis.standIns;
}

beforeEach(() => {
  system.reset();
  wake({});
});

async function watchManila() {
  system.permission = 'granted';
  await monitor().restore();
  await monitor().changeSettings({ alertsOn: true, manualLocation: { name: 'Manila', lat: 14.604, lon: 120.982 } });
  await scheduleChecks(true);
}

test('a check that is cut off between showing and logging does not sound again', async () => {
  await watchManila();
  const beforeCheck = { ...storage().__INTERNAL_MOCK_STORAGE__ };
  for (let run = 0; run < 2; run++) {
    shakeManila(wake(beforeCheck));
    await runTask();
    expect(system.sounds).toBe(1);
  }
});

test('acceptance check 10: the background task tells of a severe event 100 km away once, with no screen', async () => {
  await watchManila();
  for (const minutesLater of [0, 30]) {
    const outside = wake();
    shakeManila(outside);
    outside.setClock(outside.now() + minutesLater * 60_000);
    expect(await runTask()).toBe(SUCCESS);
    expect(outside.world.requests).not.toEqual([]);
    expect(system.posted.map(({ content }) => [content.title, content.body])).toEqual([
      [
        'Moderate shaking in Manila (early estimate)',
        'M 6.4 earthquake · 100 km S of Manila: moderate shaking (V) by an early estimate, possibly stronger · 12m ago · USGS',
      ],
    ]);
  }
});

test('the check is registered at 30 minutes while alerts are on', async () => {
  expect(await scheduleChecks(false)).toBe('allowed');
  expect(await scheduleChecks(true)).toBe('allowed');
  expect(Object.values(system.tasks)).toEqual([{ minimumInterval: 30 }]);
  await scheduleChecks(false);
  expect(system.tasks).toEqual({});
  system.refusesTasks = true;
  expect(await scheduleChecks(true)).toBe('blocked');
});

test('a check that breaks is reported to the system as failed', async () => {
  await scheduleChecks(true);
  jest.spyOn(monitor(), 'checkInBackground').mockRejectedValue(new Error('Storage is locked'));
  expect(await runTask()).toBe(FAILED);
});
