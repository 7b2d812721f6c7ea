import { biggestOf, keyFact } from '@lib/catalog/biggest';
import { byRank } from '@lib/events/rank';
import { DAY, HOUR } from '@lib/util/time';
import { catalogWith, hawaii, thread, threat } from '../../support/bulletins';
import { westwardForecast } from '../../support/details';
import { NOON, north, rankedIn, report } from '../../support/events';

const biggest = (...events) => biggestOf(events.sort(byRank), NOON - 7 * DAY).map(({ sourceId }) => sourceId);
const quake = (id, magnitude, facts) => report(`usgs:${id}`, { magnitude, score: magnitude * 10, ...facts });

test('hotspots, weather alerts, aftershocks and old ungraded eruptions are left out', () => {
  expect(
    biggest(
      report('nws:tornado', { type: 'storm', score: 95, stackName: 'Tornado Warnings' }),
      report('firms:cell', { type: 'wildfire', score: 80, stackName: 'hotspots' }),
      quake('main', 7.8, { at: NOON - HOUR }),
      quake('after', 6.9, north(40)),
      quake('elsewhere', 6, north(3000)),
      quake('slight', 2.6, north(-3000)),
      report('gdacs:drought', { type: 'drought', score: 65, at: NOON - 200 * DAY }),
      report('eonet:smouldering', { type: 'volcano', at: NOON - 200 * DAY }),
      report('eonet:awake', { type: 'volcano', at: NOON - DAY }),
    ),
  ).toEqual(['main', 'drought', 'elsewhere', 'awake']);
});

test('there are eight at most', () => {
  const floods = Array.from({ length: 12 }, (_, index) =>
    report(`gdacs:${index}`, { type: 'flood', score: 90 - index }),
  );
  expect(biggest(...floods).join('')).toBe('01234567');
});

const AT_SEA = { lat: 26.2, lon: 151.7 };
const typhoon = {
  type: 'storm',
  title: 'Typhoon Saudel',
  ...AT_SEA,
  measures: { peakWindKmh: 241 },
  footprint: { countries: ['JP'] },
};

test.each([
  [
    '6.4 million in very strong shaking or worse',
    { impact: { pager: 'red' }, details: { exposure: [0, 0, 0, 0, 9e6, 5e6, 5.2e6, 1.2e6] } },
  ],
  ['High death toll or vast damage likely', { impact: { pager: 'red', maxIntensity: 8.4 } }],
  ['Strongest shaking: light (IV)', { impact: { pager: 'green', maxIntensity: 3.9 } }],
  ['GDACS Orange alert · 10 km deep', { agencyWord: 'GDACS Orange alert', depthKm: 10 }],
  ['Heading for Japan · peak wind 241 km/h', { ...typhoon, details: { forecast: westwardForecast(AT_SEA) } }],
  ['Alert for Japan · peak wind 241 km/h', typhoon],
  [
    'Near Florida · wind 150 km/h',
    { ...typhoon, lat: 26.5, lon: -81.5, footprint: { countries: ['US'] }, measures: { windKmh: 150 } },
  ],
  ['184,000 people displaced', { type: 'flood', details: { people: [{ count: 184_000, label: 'people displaced' }] } }],
  ['Closed · 2 countries affected', { type: 'flood', status: 'closed', footprint: { countries: ['IN', 'BD'] } }],
  ['5,700 ha burnt', { type: 'wildfire', measures: { areaKm2: 57 } }],
  ['Began Jan 7', { type: 'flood' }],
])('the key fact can be %j', (fact, facts) => {
  expect(keyFact(report('gdacs:a', facts), 'metric', NOON)).toBe(fact);
});

test.each([
  ['Warning in force for Hawaii', thread('WEHW40', [hawaii('warning')])],
  ['Waves of 3 to 10 ft possible for Chile and Japan', thread('WEPA40', [threat('1-3', 'Chile', 'Japan')])],
])('a tsunami’s key fact can be %j', async (fact, bulletins) => {
  expect(keyFact(rankedIn(await catalogWith(bulletins))[0], 'imperial', NOON)).toBe(fact);
});
