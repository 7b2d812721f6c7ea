import { settingsFormat } from '@lib/settings/settings';
import { createUserRecord } from '@lib/storage/userRecord';
import { createMemoryStore } from '../../standins/memoryStore';

const HILO = { name: 'Hilo', lat: 19.73, lon: -155.09 };

const holding = (text) => createMemoryStore(new Map([['user.settings', text]]));
const stored = (version, data) => JSON.stringify({ version, data });

async function opened(store, format = settingsFormat) {
  const record = createUserRecord(store, format);
  await record.loadAndSave();
  return record;
}

/** The format as a version with one more source and type would have it. */
function laterFormat() {
  let format;
  jest.isolateModules(() => {
    require('@lib/model/sources').SOURCE_IDS.push('added');
    require('@lib/model/event').HAZARD_TYPES.push('landslide');
    format = require('@lib/settings/settings').settingsFormat;
  });
  return format;
}

test('one bad setting costs no other', () => {
  expect(settingsFormat.read({ dayRange: 11, units: 'imperial', enabledTypes: ['flood', 'comet'] })).toMatchObject({
    dayRange: 7,
    units: 'imperial',
    enabledTypes: ['flood'],
    nearbyRadiusKm: 500,
  });
});

test('what was off stays off, and a source or type added later starts on, from format 1 and after a save', async () => {
  const chosen = { enabledSources: ['usgs'], enabledTypes: ['flood'] };
  const withAdditions = { enabledSources: ['usgs', 'added'], enabledTypes: ['flood', 'landslide'] };
  const store = holding(stored(1, { alertsOn: false, ...chosen }));
  expect((await opened(store, laterFormat())).get()).toMatchObject(withAdditions);

  await (await opened(store)).update((settings) => ({ ...settings, units: 'imperial' }));
  expect(JSON.parse(store.values.get('user.settings')).version).toBe(2);
  expect((await opened(store)).store.getState()).toMatchObject({ value: chosen, trouble: undefined });
  expect((await opened(store, laterFormat())).get()).toMatchObject(withAdditions);
});

test.each([
  ['everything', '{"vers', { alertsOn: true }],
  ['the alert switch', stored(2, { alertsOn: 'tru', savedPlaces: [HILO] }), { alertsOn: true, savedPlaces: [HILO] }],
  [
    'a place',
    stored(2, { alertsOn: false, savedPlaces: [{ name: 'Lost' }, HILO] }),
    { alertsOn: false, savedPlaces: [HILO] },
  ],
])(
  'settings that have lost %s say so, and have alerts off only if they are known to have been',
  async (_, text, value) => {
    expect((await opened(holding(text))).store.getState()).toMatchObject({ value, trouble: 'damaged' });
  },
);
