import { nearestForecast } from '@lib/tsunami/coast/sites';
import { at, thread } from './messages';

const origin = { lat: 52, lon: 160, timeMs: 0, place: 'Kamchatka' };
const sites = [
  ['Kushiro', 'Japan', 42.9, 144.3, 100],
  ['Hachinohe', 'Japan', 40.5, 141.5, 140],
  ['Niigata', 'Japan', 38, 139, 250],
  ['Palanan', 'Philippines', 17.1, 122.6, 350],
  ['Manila', 'Philippines', 14.6, 121, 530],
  ['Honolulu', 'Hawaii', 21.3, -157.9, 340],
  ['Coquimbo', 'Chile', -29.9, -71.4, 1170],
  ['Talcahuano', 'Chile', -36.7, -73.1, 1220],
].map(([name, region, lat, lon, arrivalMs]) => ({ name, region, lat, lon, arrivalMs }));

function firstWave(place, more = {}) {
  const forecast = nearestForecast(thread('WEPA40', { origin, sites, ...more }).bulletins, place);
  return forecast && `${forecast.km === undefined ? 'earliest for' : 'at'} ${forecast.name} ${forecast.arrivalMs}`;
}

test.each([
  ['a site has its own time', 37.92, 139.04, 'at Niigata 250'],
  ['a site on another sea is passed over', 38.27, 140.87, 'earliest for Japan 100'],
  ['a site that the wave passes first stands in', 39.64, 141.95, 'at Hachinohe 140'],
  ['a site that the wave reaches later does not', -35.33, -72.41, 'earliest for Chile 1170'],
  ['nor does one deep in a bay', 14.07, 120.63, 'earliest for the Philippines 350'],
  ['an island that is reached before its country has no time', -27.15, -109.43, undefined],
  ['nor has a country without sites', -12.05, -77.05, undefined],
  ['nor has the mainland from a site in Hawaii', 32.72, -117.16, undefined],
  ['nor has an inland place', 39.74, -104.99, undefined],
])('%s', (_, lat, lon, expected) => expect(firstWave({ lat, lon })).toBe(expected));

test('a stated earliest arrival serves a territory without sites', () => {
  expect(firstWave(at('Hilo'), { sites: [], earliestArrivalMs: 320 })).toBe('earliest for Hawaii 320');
});

test('a stated earliest arrival beats a later site elsewhere in the territory', () => {
  expect(firstWave({ lat: 22.2, lon: -159.5 }, { earliestArrivalMs: 320 })).toBe('earliest for Hawaii 320');
});
