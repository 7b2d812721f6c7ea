import { coordinatesLabel, readCoordinates } from '@lib/geo/coordinates';

test.each([
  '21.3, -157.8',
  '21.3 -157.8',
  '(+21.3,−157.8)',
  '21.3 N 157.8 W',
  '21.3n157.8w',
  'N 21.3 W 157.8',
  '157.8º W, 21.3º N',
  '21.3 north, -157.8 west',
  '21,3 -157,8',
  '21,3; -157,8',
  '21,3,-157,8',
  '21,3 N, 157,8 W',
  "21°18'N 157°48'W",
  '21° 18′ 0″ N, 157° 48′ 0.0″ W',
  "21°18' -157°48'",
  '21 18.0 N 157 48.0 W',
  'lat: 21.3, lng: -157.8',
  'Longitude -157.8 Latitude 21.3',
  'geo:21.3,-157.8',
  '２１．３，－１５７．８',
  coordinatesLabel({ lat: 21.3, lon: -157.8 }),
])('%s is read', (text) => {
  expect(readCoordinates(text)).toEqual({ lat: 21.3, lon: -157.8 });
});

test.each([
  ['48,85 2,35', 48.85, 2.35],
  ['21,157', 21, 157],
  ['0 S 0 W', 0, 0],
  ['-90, 180', -90, 180],
])('%s is %d, %d', (text, lat, lon) => {
  expect(readCoordinates(text)).toEqual({ lat, lon });
});

test.each([
  ['-157.8, 21.3', 'Latitude comes first'],
  ['21.3, 202.2', 'Longitude runs'],
  ["21°75'N 157°48'W", 'Minutes and seconds'],
  ['21,3,157', 'two ways'],
  ['21,3 N 157,8 O', 'Use E or W'],
  ['21.3', 'a latitude and a longitude'],
  ['21.3 N 157.8 S', 'a latitude and a longitude'],
  ['1.2.3, 4', 'a latitude and a longitude'],
])('%s is refused with its reason', (text, reason) => {
  expect(readCoordinates(text)).toContain(reason);
});

test.each(['', 'Owens', '25 de Mayo', '94110', '94110-1234', '100-0001'])('"%s" is no position', (text) => {
  expect(readCoordinates(text)).toBeUndefined();
});
