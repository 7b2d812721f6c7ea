import * as v from 'valibot';
import { reachOf } from '@lib/catalog/reach';
import { hereOf, PlaceName, placesOf } from '@lib/geo/place';
import { describeSpot, nameSpot } from '@lib/geo/spot';
import { NOON, north, report } from '../../support/events';
import { createPhone, HOME, quake, weather } from '../alerts/phone';

const TULSA = { name: 'Tulsa', lat: 36.15, lon: -95.99 };
const MANILA = { name: 'Manila', lat: 14.6, lon: 120.98 };
const savedPlaces = [MANILA, TULSA];
const fromTulsa = (km) => ({ savedPlaces, lastPosition: { name: 'your position', ...north(km, TULSA) } });

test.each([
  ['typed', { savedPlaces, manualLocation: { ...TULSA } }],
  ['found 2 km away', fromTulsa(2)],
])('a saved place that is also where I am, %s, comes out once under both ids', (_, settings) => {
  expect(placesOf(settings)).toMatchObject([
    { name: 'Tulsa', id: 'here', ids: ['here', '36.15,-95.99'] },
    { name: 'Manila', ids: ['14.6,120.98'] },
  ]);
  expect(hereOf({ ...settings })).toBe(placesOf(settings)[0]);
});

test('across town they are two places', () => {
  expect(placesOf(fromTulsa(8)).map(({ name }) => name)).toEqual(['your position', 'Manila', 'Tulsa']);
});

test.each([0, 2])('a warning that holds only the point at %d km reaches the joined place', (km) => {
  const { lat, lon } = north(km, TULSA);
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lon + x / 200, lat + y / 200]);
  const warning = report('nws:a', { type: 'storm', placement: 'area', lat, lon, footprint: { polygons: [ring] } });
  expect(reachOf(warning, hereOf(fromTulsa(2)), NOON)).toMatchObject({ kind: 'inside' });
});

test.each([
  [20.88, -156.68, 'Lahaina', /^Hawaii, United States$/],
  [19.72, -154.98, expect.any(String), /^\d+ km [NSEW]+ of .+, Hawaii, United States$/],
  [-25, 128, '25.00° S, 128.00° E', /^\d+ km [NSEW]+ of .+, Australia$/],
  [-48.88, -123.39, '48.88° S, 123.39° W', /^Far from any town$/],
])('the spot at %d, %d has a name and a bearing', (lat, lon, name, words) => {
  const spot = nameSpot({ lat, lon });
  expect(spot).toMatchObject({ name, lat, lon });
  expect(describeSpot(spot, 'metric')).toMatch(words);
});

test.each([
  ['  Mum’s \n house ', 'Mum’s house'],
  ['🏠'.repeat(40), '🏠'.repeat(40)],
  [' \u200b ', 'Type a name, such as Home.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('the name %j gives %j', (typed, outcome) => {
  const { issues, output } = v.safeParse(PlaceName, typed);
  expect(issues?.[0].message ?? output).toBe(outcome);
});

test('a renamed place is told nothing again, and news under its new name', async () => {
  const phone = await createPhone({ manualLocation: undefined, savedPlaces: [HOME] });
  const known = [quake('usgs:a', 6.4), weather('nws:a', -50)];
  expect(await phone.refresh(...known)).toHaveLength(2);
  await phone.monitor.changeSettings({ savedPlaces: [{ ...HOME, name: 'Mum' }] });
  expect(await phone.refresh(...known)).toEqual([]);
  expect(await phone.refresh(...known, quake('usgs:b', 7, { at: phone.now }))).toMatchObject([{ places: ['Mum'] }]);
});
