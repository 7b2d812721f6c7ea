import { newlyUnserved } from '@lib/catalog/unservedCoasts';

const PHUKET = { name: 'Phuket', lat: 7.89, lon: 98.4, countryCode: 'TH' };
const KRABI = { name: 'Krabi', lat: 8.07, lon: 98.91, countryCode: 'TH' };
const CHIANG_MAI = { name: 'Chiang Mai', lat: 18.79, lon: 98.98, countryCode: 'TH' };
const HILO = { name: 'Hilo', lat: 19.73, lon: -155.09, countryCode: 'US' };

test.each([
  ['the device is first found there', {}, { lastPosition: PHUKET }, ['Phuket']],
  ['the user arrives from inland', { lastPosition: CHIANG_MAI }, { lastPosition: PHUKET }, ['Phuket']],
  ['alerts are turned on there', { lastPosition: PHUKET }, { alertsOn: true }, ['Phuket']],
  ['it is saved', {}, { savedPlaces: [HILO, CHIANG_MAI, KRABI] }, ['Krabi']],
  ['it is typed', { manualLocation: PHUKET }, { manualLocation: KRABI }, ['Krabi']],
  ['the device is found there again', { lastPosition: PHUKET }, { lastPosition: { ...PHUKET } }, []],
  ['the user travels along it', { lastPosition: PHUKET }, { lastPosition: KRABI }, []],
])('the note on a coast that neither center serves, when %s', (_, settings, change, names) => {
  const before = { alertsOn: false, savedPlaces: [], ...settings };
  expect(newlyUnserved(before, { ...before, ...change }).map(({ name }) => name)).toEqual(names);
});
