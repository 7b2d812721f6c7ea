import { parseUtc } from '@lib/util/fields';

// As Hermes does, which checks no ranges.
beforeEach(() => {
  jest.spyOn(Date, 'parse').mockImplementation((stamp) => {
    const [, clock, sign, zoneHours = 0, zoneMinutes = 0] = /^(.{10}(?:T[\d:]+)?)(?:Z|([+-])(..):(..))?$/.exec(stamp);
    const [year, month, ...rest] = clock.split(/\D/).map(Number);
    return Date.UTC(year, month - 1, ...rest) + (sign === '-' ? 1 : -1) * (zoneHours * 60 + +zoneMinutes) * 60_000;
  });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  '2026-13-01',
  '2026-00-10',
  '2026-07-00',
  '2026-07-32',
  '2026-02-29',
  '2026-02-30T10:00Z',
  '2026-04-31',
  '2026-07-20T25:00',
  '2026-07-20T24:01',
  '2026-07-20T10:60',
  '2026-07-20T10:00:61',
  '2026-07-20T10:00+25:00',
  '2026-07-20T10:00+0561',
])('%s is no time', (stamp) => {
  expect(parseUtc(stamp)).toBeNaN();
});

test.each([
  ['2024-02-29', '2024-02-29T00:00:00.000Z'],
  ['2026-12-31T23:59:59.25', '2026-12-31T23:59:59.250Z'],
  ['2026-07-31T24:00:00Z', '2026-08-01T00:00:00.000Z'],
  ['2026-07-31T20:00:00-10:00', '2026-08-01T06:00:00.000Z'],
  [' 2026-07-20 10:00 +0545 ', '2026-07-20T04:15:00.000Z'],
])('%s is %s', (stamp, iso) => {
  expect(new Date(parseUtc(stamp)).toISOString()).toBe(iso);
});
