import { distanceKm } from '@lib/geo/distance';
import { describePoint, townNames, townsByNumber } from '@lib/geo/towns';
import { samplePoints } from './samplePoints';

const allTowns = () => townsByNumber([...townNames().keys()]);

test.each([
  [52.5, 160.2, 'Russia', 'Kamchatka', 'Petropavlovsk-Kamchatsky'],
  [37.487, 137.271, 'Japan', 'Ishikawa', 'Suzu'],
  [40.37, -125.02, 'United States', 'California', 'Eureka'],
  [51.5, 178.5, 'United States', 'Alaska', 'Adak'],
  [31.745, -106.487, 'Mexico', 'Chihuahua', 'Juárez'],
  [-18, -178.5, 'Fiji', 'Eastern Division', 'Tubou'],
  [23.8, 121.6, 'Taiwan', undefined, 'Hualien City'],
  [-30, -177.5, 'New Zealand', undefined, undefined],
])('%d, %d is in %s, %s, near %s', (lat, lon, country, region, town) => {
  const place = describePoint({ lat, lon });
  expect([place.country, place.region, place.town]).toEqual([country, region, town]);
});

test('a spot in California beside Reno is named from California', () => {
  expect(describePoint({ lat: 39.56, lon: -120.03 })).toMatchObject({ region: 'California', town: 'Truckee' });
});

test.each([
  [25, -45],
  [NaN, NaN],
  [95, 10],
])('%d, %d has no name', (lat, lon) => expect(describePoint({ lat, lon })).toEqual({}));

test("the town is the nearest of its country's, give or take the flat map", () => {
  const named = samplePoints(400)
    .map((point) => ({ point, ...describePoint(point) }))
    .filter(({ town, country }) => town && country !== 'United States');
  expect(named.length).toBeGreaterThan(80);
  for (const { point, country, townKm } of named) {
    const own = allTowns().filter((town) => town.country === country);
    expect(townKm).toBeLessThanOrEqual(1.05 * Math.min(...own.map((town) => distanceKm(point, town))));
  }
});
