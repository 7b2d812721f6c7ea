import { eventsIn } from '@lib/alerts/history';
import { wordAlert } from '@lib/alerts/words';
import { createMemoryStore } from '../../standins/memoryStore';
import { createDevice } from '../../support/device';
import { NOON } from '../../support/events';
import { createPhone, storm } from '../alerts/phone';
import { frozenFormat } from './usedDevice';

const FROZEN = frozenFormat(1);
const upgraded = () => createDevice({ store: createMemoryStore(new Map(FROZEN)) });

test.each([
  ['settings', 'user.settings'],
  ['watchlist', 'user.watchlist'],
  ['lastBackgroundCheck', 'user.background-check'],
])('%s opens whole', async (name, key) => {
  const record = upgraded().monitor[name];
  await record.loadAndSave();
  expect(record.store.getState()).toMatchObject({ value: JSON.parse(FROZEN.get(key)).data, trouble: undefined });
});

test('the alert log opens whole', async () => {
  const { alertLog } = upgraded().monitor;
  await alertLog.loadAndSave();
  const entries = alertLog
    .get()
    .map(({ places, ...entry }) => ({ ...entry, placeIds: places.flatMap(({ ids }) => ids) }));
  expect(entries).toEqual(JSON.parse(FROZEN.get('user.alert-log')).data);
});

test('the alert history opens whole, and shows its words without their stale ages after a new alert too', async () => {
  const device = upgraded();
  device.world.data.usgs.quakes.push({ id: 'new', mag: 7.5, lat: 35, lon: -90, timeMs: NOON });
  await device.monitor.refreshSource('usgs', 'manual');
  await device.relaunch().alertHistory.loadAndSave();
  const frozen = JSON.parse(FROZEN.get('user.alert-history')).data;
  const history = device.monitor.alertHistory.get().slice(device.scheduler.shown.length);
  expect(history.map((past) => ({ ...wordAlert(past, 'metric', NOON), firedMs: past.firedMs }))).toEqual(
    frozen.map(({ event, confirmed, body, ...row }) => ({ ...row, body: body.replace(/ · \w+ ago/, '') })),
  );
  expect(eventsIn(history)).toEqual(frozen.flatMap(({ event }) => event ?? []));
});

describe('a flood warning that was only mentioned sounds once it holds Memphis, and one that held it does not', () => {
  const [SHELBY, TIPTON] = ['47157', '47167'];
  const flood = (number, ...counties) =>
    storm(`nws:KMEG.FL.W.00${number}.2027`, { type: 'flood', score: 75, placement: 'area', footprint: { counties } });

  test.each([
    ['when it grew before the upgrade', [], []],
    ['when it grows later, and the history is lost', ['user.alert-history'], [flood(63, TIPTON), flood(64, SHELBY)]],
  ])('%s', async (_, lostKeys, firstSeen) => {
    const phone = await createPhone();
    phone.store = createMemoryStore(
      new Map([...FROZEN].filter(([key]) => ![...lostKeys, 'user.watchlist'].includes(key))),
    );
    phone.relaunch();
    expect(await phone.titles(...firstSeen)).toEqual([]);
    const grown = [flood(63, TIPTON, SHELBY), flood(64, SHELBY)];
    expect(await phone.refresh(...grown)).toMatchObject([{ eventIds: [grown[0].id], quiet: false }]);
    expect(phone.explain(grown[1])).toMatch(/^Alerted [^:]+:.+: it reached your threshold near Memphis\.$/);
  });
});

test('no alert is repeated, though each kind would be without the log', async () => {
  const [device, forgetful] = [upgraded(), upgraded()];
  forgetful.store.values.delete('user.alert-log');
  for (const { world, monitor } of [device, forgetful]) {
    // The revision that the log has already told of.
    world.data.usgs.quakes.find(({ id }) => id === 'us9000miya').mag = 7.6;
    await monitor.refreshAll();
  }
  expect(device.scheduler.shown).toEqual([]);
  expect(device.monitor.watchlist.get().map(({ state }) => state)).toEqual(['open', 'open', 'open']);
  expect(forgetful.scheduler.shown.flatMap(({ eventIds }) => eventIds)).toEqual(
    expect.arrayContaining(['ptwc:26900001', 'gdacs:TC9001001', 'usgs:us9000miya', 'firms:2027-01-07.26330414']),
  );
});
