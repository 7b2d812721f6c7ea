import { reachOf } from '@lib/catalog/reach';
import { hereOf, placesOf } from '@lib/geo/place';
import { NOON, north, report } from '../../support/events';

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
