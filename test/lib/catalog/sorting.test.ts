import { nearestFirst, newestFirst } from '@lib/catalog/sorting';
import { HOUR } from '@lib/util/time';
import { NOON, north, report } from '../../support/events';

const namesOf = (events) => events.map(({ sourceId }) => sourceId);

test('the newest come first, and ties keep their rank', async () => {
  const events = [3, 1, 900, 1, 0].map((hours, index) => report(`usgs:${index}`, { at: NOON - hours * HOUR }));
  expect(namesOf(await newestFirst(events)).join('')).toBe('41302');
  expect(await newestFirst([])).toEqual([]);
});

test('the nearest come first, an area by its nearest part and another country by its marker', async () => {
  const inCountry = (code, point) => ({
    type: 'drought',
    placement: 'country',
    footprint: { countries: [code] },
    ...point,
  });
  const events = [
    report('usgs:far', north(5000)),
    report('asap:abroad', inCountry('MM', north(1000))),
    report('usgs:close', north(20)),
    report('asap:here', inCountry('TH', north(600))),
  ];
  const place = { name: 'Ko Tao', ...north(0), countryCode: 'TH' };
  expect(namesOf(await nearestFirst(events, place))).toEqual(['here', 'close', 'abroad', 'far']);
});
