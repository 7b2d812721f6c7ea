import { changesAmong, changeTag, countMarks } from '@lib/catalog/changes';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { createDevice } from '../../support/device';
import { NOON, report } from '../../support/events';

const MANILA = { name: 'Manila', lat: 14.6, lon: 120.98 };

function createReader(content = 'quiet') {
  const device = createDevice({ content });
  return Object.assign(device, {
    /** Looks at the list, and gives its marks by event id. */
    async look() {
      await device.monitor.noteLook();
      const changes = changesAmong(device.hazards.events, device.monitor.lastLook.get().marks);
      return Object.fromEntries([...changes].map(([{ sourceId }, mark]) => [sourceId, mark]));
    },
    async lookAfter(ms) {
      device.now += ms;
      await device.monitor.refreshAll();
      return device.look();
    },
    addQuake(id, mag, facts) {
      const quake = {
        id,
        mag,
        lat: -30,
        lon: -70 + device.world.data.usgs.quakes.length * 9,
        timeMs: device.now + MINUTE,
        ...facts,
      };
      device.world.data.usgs.quakes.push(quake);
      return quake;
    },
  });
}

test('a fresh install marks nothing, however late each source answers', async () => {
  const reader = createReader('sample');
  await reader.monitor.changeSettings({ manualLocation: MANILA });
  expect(await reader.look()).toEqual({});
  for (const { source } of [...reader.hazards.sources].reverse()) {
    reader.now += 4 * MINUTE;
    await reader.monitor.refreshSource(source, 'manual');
    expect(await reader.look()).toEqual({});
  }
  expect(await reader.lookAfter(HOUR)).toEqual({});
  expect(reader.store.values.get('user.last-look').length).toBeLessThan(4000);
});

test('what is severe or near a place is marked, through a background check and a relaunch', async () => {
  const reader = createReader();
  await reader.monitor.changeSettings({ manualLocation: MANILA, alertsOn: true });
  const revised = reader.addQuake('revised', 5.8, { timeMs: NOON - HOUR });
  await reader.lookAfter(0);

  reader.addQuake('severe', 6.5);
  reader.addQuake('far', 5);
  reader.addQuake('near', 4, { lat: 14, lon: 121 });
  reader.addQuake('listedLate', 6.1, { timeMs: NOON - 5 * MINUTE, updatedMs: NOON + 10 * MINUTE });
  Object.assign(revised, { mag: 6.2, updatedMs: NOON + MINUTE });
  reader.now += HOUR;
  await reader.relaunch().checkInBackground();
  reader.relaunch();
  expect(await reader.lookAfter(HOUR)).toEqual({ severe: 'new', near: 'new', listedLate: 'new', revised: 'worse' });
  expect(reader.monitor.lastLook.get().sinceMs).toBe(NOON);
});

test('marks last for as long as the user looks, under a new id too, and go once the look has ended', async () => {
  const reader = createReader();
  await reader.lookAfter(0);
  const quake = reader.addQuake('first', 7);
  for (let minutes = 0; minutes < 30; minutes += 5)
    expect(await reader.lookAfter(5 * MINUTE)).toEqual({ first: 'new' });
  Object.assign(quake, { id: 'second', formerIds: ['first'], updatedMs: reader.now });
  reader.relaunch();
  expect(await reader.lookAfter(MINUTE)).toEqual({ second: 'new' });
  Object.assign(quake, { id: 'third', formerIds: ['first', 'second'], updatedMs: reader.now });
  expect(await reader.lookAfter(HOUR)).toEqual({});
});

test.each([
  ['a wider range', { dayRange: 7 }, { dayRange: 90 }],
  ['a source switched on', { enabledSources: ['eonet'] }, {}],
  ['a type switched on', { enabledTypes: ['flood'] }, {}],
  ['a new place', {}, { savedPlaces: [MANILA] }],
  ['a wider radius', { savedPlaces: [MANILA], nearbyRadiusKm: 100 }, { savedPlaces: [MANILA], nearbyRadiusKm: 1000 }],
])('%s marks nothing', async (_, before, after) => {
  const reader = createReader('sample');
  const defaults = reader.monitor.settings.get();
  await reader.monitor.changeSettings(before);
  await reader.lookAfter(0);
  reader.now += HOUR;
  await reader.monitor.changeSettings({ ...defaults, ...after });
  expect(await reader.look()).toEqual({});
  expect(await reader.lookAfter(MINUTE)).toEqual({});
});

test('a fire is new once, whatever its cells and their daily ids', async () => {
  const reader = createReader();
  const burn = (...lats) =>
    reader.world.data.firms.pixels.push(
      ...lats.map((lat) => ({ lat, lon: 20, powerMw: 480, timeMs: reader.now + 23 * HOUR })),
    );
  await reader.lookAfter(0);
  burn(-10, -10.09);
  expect(Object.values(await reader.lookAfter(DAY))).toEqual(['new']);
  burn(-10, -10.09, -10.18);
  expect(await reader.lookAfter(DAY)).toEqual({});
  expect(reader.hazards.events).toHaveLength(5);
});

test('a cyclone that comes near a place is worse', async () => {
  const reader = createReader();
  await reader.monitor.changeSettings({ manualLocation: MANILA });
  const storm = {
    type: 'TC',
    id: 1,
    level: 'Green',
    name: 'NARRA-27',
    lat: 14,
    lon: 135,
    fromMs: NOON - DAY,
    toMs: NOON,
  };
  reader.world.data.gdacs.alerts.push(storm);
  await reader.lookAfter(0);
  Object.assign(storm, { lon: 124, toMs: NOON + DAY });
  expect(await reader.lookAfter(DAY)).toEqual({ TC1: 'worse' });
});

test('erasing all data starts afresh', async () => {
  const reader = createReader();
  await reader.lookAfter(0);
  reader.addQuake('a', 7);
  expect(await reader.lookAfter(HOUR)).toEqual({ a: 'new' });
  await reader.monitor.eraseAll();
  expect([...reader.store.values.keys()]).toEqual([]);
  expect(await reader.look()).toEqual({});
});

test('a row wears its mark, and a stack counts those of its members', () => {
  const members = ['a', 'b', 'c', 'd'].map((id) => report(`nws:${id}`));
  const changes = changesAmong(members, { 'nws:a': 'worse', 'nws:b': 'new', 'nws:c': 'new' });
  const entries = [...members, { id: 'stack', members: members.slice(1) }];
  expect(entries.map((entry) => changeTag(entry, changes))).toEqual(['Worse', 'New', 'New', '', '2 new']);
  expect(countMarks([...changes.values()])).toBe('2 new and 1 worse');
});
