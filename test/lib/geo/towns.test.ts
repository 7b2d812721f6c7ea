import { distanceKm } from '@lib/geo/distance';
import { nearestTown, townNames, townsByNumber } from '@lib/geo/towns';
import { samplePoints } from './samplePoints';

const allTowns = () => townsByNumber([...townNames().keys()]);

test.each([
  ['Adak', 'Alaska', 'United States'],
  ['Sand Point', 'Alaska', 'United States'],
  ['Crescent City', 'California', 'United States'],
  ['Port-Vila', 'Shefa', 'Vanuatu'],
])('%s is bundled', (name, region, country) => {
  expect(allTowns().find((town) => town.name === name)).toMatchObject({ region, country });
});

test('a town whose region was renumbered keeps its own region', () => {
  expect(nearestTown({ lat: 21.823, lon: 105.214 }, 5)?.town.region).toBe('Tuyen Quang');
});

test('there is no town beyond the limit', () => {
  expect(nearestTown({ lat: 51, lon: -176.6 }, 90)).toBeUndefined();
  expect(nearestTown({ lat: 51, lon: -176.6 }, 100)?.town.name).toBe('Adak');
});

test('the nearest town is the one that measuring them all finds', () => {
  const edges = [
    { lat: 90, lon: 0 },
    { lat: -90, lon: 0 },
    { lat: 52, lon: 180 },
  ];
  for (const point of [...edges, ...samplePoints(15)]) {
    const least = allTowns().reduce((km, town) => Math.min(km, distanceKm(point, town)), Infinity);
    expect(nearestTown(point, Infinity)?.km).toBe(least);
  }
});
