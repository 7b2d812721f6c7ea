import { describePoint, townNames, townsByNumber } from '@lib/geo/towns';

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
  expect(describePoint({ lat: 21.823, lon: 105.214 }).region).toBe('Tuyen Quang');
});
