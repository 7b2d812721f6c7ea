import { distanceKm } from '@lib/geo/distance';
import { isOffshore, nearestShore } from '@lib/geo/land';
import { samplePoints } from './samplePoints';

test.each([
  ['Tohoku 2011', 38.297, 142.373, true, 79],
  ['Noto 2024', 37.487, 137.271, true, 3],
  ['Palu 2018', -0.256, 119.846, true, 11],
  ['Myanmar 2025', 22.01, 95.92, false, 327],
])('the epicenter of %s', (_, lat, lon, offshore, km) => {
  expect(isOffshore({ lat, lon })).toBe(offshore);
  expect(nearestShore({ lat, lon }, km + 1)?.km).toBeCloseTo(km, 0);
  expect(nearestShore({ lat, lon }, km - 1)).toBeUndefined();
});

test.each([
  ['the Norwegian Sea', true, 67, 0],
  ['the Caspian', true, 42, 50.5],
  ['the Pacific at 180°', true, 0, 180],
  ['the North Pole', true, 90, 0],
  ['Chukotka', false, 67, -178],
  ['Chukotka at 180° east', false, 67, 180],
  ['Chukotka at 180° west', false, 67, -180],
  ['Antarctica at 180°', false, -87, 179.99],
  ['the South Pole', false, -90, 0],
  ['a whole degree in the Sahara', false, 20, 10],
])('%s is offshore: %s', (_, offshore, lat, lon) => expect(isOffshore({ lat, lon })).toBe(offshore));

test('the shore point is on the shore, at the distance given, and no other is nearer', () => {
  const found = samplePoints(40).map((origin) => ({ origin, ...nearestShore(origin, Infinity)! }));
  for (const { origin, point, km } of found) {
    expect(nearestShore(point, 1)?.km).toBeCloseTo(0);
    expect(Math.min(...found.map((other) => distanceKm(origin, other.point)))).toBeCloseTo(km, 0);
  }
});

test('a step changes the distance to the shore by no more than its length', () => {
  for (const from of samplePoints(150)) {
    const to = { lat: from.lat * 0.995, lon: from.lon * 0.998 };
    const change = Math.abs(nearestShore(from, Infinity)!.km - nearestShore(to, Infinity)!.km);
    expect(change).toBeLessThan(distanceKm(from, to) + 0.5);
  }
});
