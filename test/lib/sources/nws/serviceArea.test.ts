import counties from '@assets/geo/counties.json';
import { couldAlert } from '@lib/sources/nws/serviceArea';

test.each([
  ['Tokyo', 35.68, 139.69],
  ['Manila', 14.6, 120.98],
  ['Auckland', -36.85, 174.76],
  ['Lima', -12.05, -77.04],
  ['Jakarta', -6.21, 106.85],
])('NWS cannot alert %s at the widest radius', (_, lat, lon) => {
  expect(couldAlert({ lat, lon }, 1000)).toBe(false);
});

test.each([
  ['Vancouver', 100, 49.28, -123.12],
  ['Road Town', 100, 18.43, -64.62],
  ['Attu, across 180°', 100, 52.9, 173.2],
  ['Kwajalein', 100, 8.72, 167.73],
  ['Enewetak', 100, 11.35, 162.33],
  ['Kapingamarangi', 100, 1.07, 154.78],
  ['Tobi', 100, 3.01, 131.12],
  ['Midway', 100, 28.21, -177.38],
  ['Apia', 250, -13.83, -171.77],
  ['Havana', 250, 23.11, -82.37],
  ['Mexico City', 1000, 19.43, -99.13],
  ['Petropavlovsk', 1000, 53.02, 158.65],
])('NWS could alert %s at a radius of %i km', (_, radiusKm, lat, lon) => {
  expect(couldAlert({ lat, lon }, radiusKm)).toBe(true);
});

test('NWS could alert every county at the narrowest radius', () => {
  expect(counties.filter(([, lat, lon]) => !couldAlert({ lat, lon }, 100))).toEqual([]);
});
