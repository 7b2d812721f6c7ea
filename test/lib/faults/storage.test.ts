import * as v from 'valibot';
import { SOURCE_IDS } from '@lib/model/sources';
import { createFeedCache } from '@lib/storage/feedCache';
import { withWatched } from '@lib/watchlist/watchlist';
import { NOON, report } from '../../support/events';
import { eventsOn, failingOn, openedDevice, usedDevice, userDataOn } from './usedDevice';

let sound;
beforeAll(async () => {
  const device = await openedDevice();
  sound = { events: eventsOn(device), userData: userDataOn(device), failing: [], shown: [] };
});

async function afterRefresh(device) {
  await device.monitor.refreshAll();
  const { shown } = device.scheduler;
  return { events: eventsOn(device), userData: userDataOn(device), failing: failingOn(device), shown };
}

function rewrite({ store: { values } }, keys, change) {
  for (const [key, text] of values) if (keys.test(key)) values.set(key, change(text));
}

const MAIN_COPIES = /^user\.[^.]+$/;
const halved = (text) => text.slice(0, text.length / 2);
const fromVersion = (version) => (text) => JSON.stringify({ ...JSON.parse(text), version });

describe.each([
  ['cache manifests and main copies', /^(cache|user)\.[^.]+$/],
  ['cache parts and spare copies', /^(cache|user)\.[^.]+\./],
])('nothing is lost when %s', (_, keys) => {
  test.each([
    ['are cut short', halved],
    ['hold null', () => 'null'],
    ['hold a stray object', () => '{"version":1,"data":{"stray":true}}'],
    ['hold a stray list', () => '{"version":1,"data":[7,null]}'],
  ])('%s', async (_, damage) => {
    const device = await usedDevice();
    rewrite(device, keys, damage);
    expect(await afterRefresh(device)).toEqual(sound);
  });
});

test('a cache dated beyond the calendar is replaced', async () => {
  const device = await usedDevice();
  rewrite(device, /^cache\.[^.]+$/, (text) => JSON.stringify({ ...JSON.parse(text), syncedMs: 1e300 }));
  expect(await afterRefresh(device)).toEqual(sound);
});

const eachField = (change) => (content) =>
  Object.fromEntries(Object.entries(content).map(([name, value], index) => [name, change(value, index)]));
const listsOf = (entry) => eachField((value) => (Array.isArray(value) ? [entry] : value));

test.each([
  ['null', () => null],
  ['a list', () => [null]],
  ['only its first field', eachField((value, index) => (index === 0 ? value : undefined))],
  ['all but its first field', eachField((value, index) => (index === 0 ? undefined : value))],
  [
    'sound events beside lists of null',
    eachField((value, index) => (index > 0 && Array.isArray(value) ? [null] : value)),
  ],
  ['lists of null', listsOf(null)],
  ['lists of empty objects', listsOf({})],
  ['lists of empty lists', listsOf([])],
  ['a failure of no known kind', (content) => ({ ...content, atMs: 'noon', failure: { kind: 'odd' } })],
])('a whole cache that holds %s is replaced at the next refresh', async (_, reshape) => {
  const device = await usedDevice();
  for (const name of [...SOURCE_IDS.flatMap((id) => [id, `${id}-attempt`]), 'score-changes']) {
    const { version = 1 } = JSON.parse(device.store.values.get(`cache.${name}`) ?? '{}');
    const cache = createFeedCache(device.store, name, { version, schema: v.unknown() });
    await cache.write({ content: reshape((await cache.read())?.content ?? {}), syncedMs: NOON });
  }
  // A revision that changes no score makes the source work on all that it holds.
  for (const quake of device.world.data.usgs.quakes) quake.updatedMs = NOON;
  expect(await afterRefresh(device)).toEqual(sound);
  expect(device.hazards.scoreChanges).not.toContain(null);
});

test('damage to both copies is told, and what they held is set aside', async () => {
  const device = await usedDevice();
  const stray = '{"version":1,"data":"stray"}';
  rewrite(device, /^user\.watchlist/, () => stray);
  const { watchlist, restore } = device.monitor;
  await restore();
  expect(watchlist.store.getState().trouble).toBe('damaged');
  await watchlist.update((items) => withWatched(items, report('usgs:a'), NOON));
  expect([...device.store.values.values()]).toContain(stray);
});

describe('data from a newer version', () => {
  test('opens, and is still stored after a refresh and a change', async () => {
    const device = await usedDevice();
    rewrite(device, /^(user\.|cache\.[^.]+$)/, fromVersion(9));
    const newer = [...device.store.values].flatMap(([key, text]) => (MAIN_COPIES.test(key) ? text : []));
    expect(await afterRefresh(device)).toEqual(sound);
    await device.monitor.changeSettings({ units: 'imperial' });
    await device.monitor.watchlist.update(() => []);
    expect([...device.store.values.values()]).toEqual(expect.arrayContaining(newer));
  });

  test('outlives damage to its main copy, and later damage to both', async () => {
    const device = await usedDevice();
    rewrite(device, /^user\.settings/, fromVersion(9));
    const newer = device.store.values.get('user.settings');
    for (const keys of [/^user\.settings$/, /^user\.settings(\.spare)?$/]) {
      rewrite(device, keys, halved);
      await device.relaunch().changeSettings({ units: 'imperial' });
      expect([...device.store.values.values()].includes(newer)).toBe(true);
    }
  });
});

describe('full storage', () => {
  function limit({ store }, room) {
    const { setItem, values } = store;
    store.setItem = (key, text) =>
      [...new Map(values).set(key, text).values()].join('').length > room
        ? Promise.reject(new Error('The disk is full'))
        : setItem(key, text);
  }

  test('gives up the cache for a new star', async () => {
    const device = await openedDevice();
    limit(device, [...device.store.values.values()].join('').length);
    const event = device.hazards.events.at(-1);
    expect(await device.monitor.watchlist.update((items) => withWatched(items, event, NOON))).toBe(true);
    device.relaunch();
    const watched = [expect.objectContaining({ eventId: event.id }), ...sound.userData.watched];
    expect(await afterRefresh(device)).toEqual({ ...sound, userData: { ...sound.userData, watched } });
  });

  test('with no room at all alerts once, says what is unsaved and saves it when there is room', async () => {
    const device = await openedDevice();
    const { setItem } = device.store;
    limit(device, 0);
    device.world.data.usgs.quakes.push({ id: 'new', mag: 7.5, lat: 35, lon: -90, timeMs: NOON });
    await device.monitor.refreshSource('usgs', 'manual');
    await device.monitor.refreshSource('usgs', 'manual');
    expect(device.monitor.alertLog.store.getState().trouble).toBe('unsaved');

    device.store.setItem = setItem;
    await device.monitor.refreshSource('usgs', 'manual');
    device.relaunch();
    const { shown, userData } = await afterRefresh(device);
    expect(shown).toMatchObject([{ eventIds: ['usgs:new'] }]);
    expect([userData.settings, userData.watched]).toEqual([sound.userData.settings, sound.userData.watched]);
  });
});
