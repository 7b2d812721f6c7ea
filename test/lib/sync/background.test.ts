import * as v from 'valibot';
import { settingsFormat } from '@lib/settings/settings';
import { createAdapter } from '@lib/sources/adapter';
import { createClock } from '@lib/sources/clock';
import { createAdapters } from '@lib/sources/registry';
import { createMonitor } from '@lib/sync/monitor';
import { planBackgroundCheck } from '@lib/sync/schedule';
import { SECOND } from '@lib/util/time';
import { withWatched } from '@lib/watchlist/watchlist';
import { createMemoryStore } from '../../standins/memoryStore';
import { createRecordingScheduler } from '../../standins/scheduler';
import { NOON } from '../../support/events';
import { HOME, quake, storm } from '../alerts/phone';

const clock = createClock(() => NOON, createMemoryStore());
const ON = { alertsOn: true, manualLocation: HOME };
const real = createAdapters({ store: createMemoryStore(), clock }).filter(({ id }) =>
  ['usgs', 'nws', 'gdacs', 'eonet', 'firms'].includes(id),
);

afterEach(() => jest.useRealTimers());

test.each([
  ['by default', {}, {}, ['gdacs usgs', '']],
  ['on Wi-Fi', {}, { onWifi: true }, ['gdacs usgs', 'firms']],
  ['on Wi-Fi at extreme', { alertMinSeverity: 'extreme' }, { onWifi: true }, ['gdacs usgs', '']],
  ['at moderate', { alertMinSeverity: 'moderate' }, {}, ['gdacs usgs', 'eonet']],
  ['with a US place', { savedPlaces: [{ name: 'Memphis', lat: 35, lon: -90 }] }, {}, ['gdacs nws usgs', '']],
  ['with quakes off', { typeThresholds: { earthquake: 'off' } }, {}, ['gdacs', '']],
  ['with alerts off', { alertsOn: false }, { onWifi: true }, ['', '']],
  [
    'with only a star',
    { manualLocation: undefined },
    { watchlist: withWatched([], storm('eonet:a'), NOON) },
    ['', 'eonet'],
  ],
])('%s a background check asks only what could alert', (_, settings, facts, rounds) => {
  const user = { settings: settingsFormat.read({ ...ON, ...settings }), watchlist: [], onWifi: false, ...facts };
  const names = (round) => round.map(({ id }) => id).sort();
  expect(planBackgroundCheck(real, user).map((round) => names(round).join(' '))).toEqual(rounds);
});

test.each([
  ['firms', 1, ['gdacs', 'usgs', 'firms']],
  ['gdacs', 5, ['gdacs', 'usgs']],
])('while %s hangs, a quake is told within %i s on a fake clock', async (hanging, seconds, expected) => {
  jest.useFakeTimers();
  const [store, scheduler, asked] = [createMemoryStore(), createRecordingScheduler(), new Set()];
  let release;
  const adapters = real.map(({ id, role }) => {
    async function refresh({ keep }) {
      asked.add(id);
      if (id === hanging) await new Promise((resolve) => (release = resolve));
      if (id === 'usgs') keep([quake('usgs:a', 7)]);
    }
    return createAdapter(
      { id, role, version: 1, schema: v.array(v.unknown()), empty: [], refresh, events: (reports) => reports },
      { store, clock },
    );
  });
  await createMonitor({ adapters: [], store, scheduler, clock }).changeSettings(ON);

  const check = createMonitor({ adapters, store, scheduler, clock, isOnWifi: async () => true }).checkInBackground();
  await jest.advanceTimersByTimeAsync(seconds * SECOND);
  expect(asked).toEqual(new Set(expected));
  expect(scheduler.shown).toMatchObject([{ eventIds: ['usgs:a'] }]);
  release();
  await Promise.all([check, jest.runAllTimersAsync()]);
  expect(scheduler.shown).toHaveLength(1);
});
