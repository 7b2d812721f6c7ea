import { timeZoneAt } from '@lib/geo/timeZone';
import { DAY, HOUR, zonedMoment } from '@lib/util/time';

const NOW = Date.parse('2031-07-30T01:15Z');
const at = (lat, lon, ms) => zonedMoment(ms, NOW, timeZoneAt({ lat, lon })).replace(/\s/g, ' ');

test('a time is given on the clock of its place, and names the zone', () => {
  expect([at(21.31, -157.86, NOW), at(41.76, -124.2, NOW), at(42.98, 144.38, NOW), at(21.31, 202.14, NOW)]).toEqual([
    '3:15 PM HST',
    '6:15 PM PDT',
    '10:15 AM GMT+9',
    '3:15 PM HST',
  ]);
});

test('a time has its date unless that is today at the place', () => {
  const later = NOW + 10 * HOUR;
  expect([at(21.31, -157.86, later), at(42.98, 144.38, later), at(42.98, 144.38, NOW - 365 * DAY)]).toEqual([
    'Jul 30, 1:15 AM HST',
    '8:15 PM GMT+9',
    'Jul 30, 2030, 10:15 AM GMT+9',
  ]);
});

test('a zone that the system does not know gives the device’s time', () => {
  expect(zonedMoment(NOW, NOW, 'Pacific/Unheard_Of')).toBe(zonedMoment(NOW, NOW));
});
