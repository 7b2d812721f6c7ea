import * as v from 'valibot';
import { RssTime } from '@lib/sources/parse/xml';

describe('RssTime', () => {
  it.each([
    'Sat, 08 Aug 2026 09:07:00 +0000',
    'Sat, 08 Aug 2026 09:07:00 GMT',
    '8 Aug 2026 9:07 UT',
    ' saturday,  8 august 26 09:07 ',
    'Sat, 08 Aug 2026 14:52:00 +0545',
    'Sat, 08 Aug 2026 02:07:00 PDT',
    'Fri, 07 Aug 2026 23:07:00 -1000',
    '2026-08-08T09:07:00Z',
  ])('reads %j', (stamp) => expect(v.parse(RssTime, stamp)).toBe(Date.UTC(2026, 7, 8, 9, 7)));

  it.each([
    '',
    'soon',
    '08 Abc 2026 09:07 GMT',
    '40 Aug 2026 09:07 GMT',
    '08 Aug 9999 09:07 GMT',
    '08 Aug 2026 09:07 XYZ',
    null,
    5,
  ])('refuses %j', (stamp) => expect(v.is(RssTime, stamp)).toBe(false));
});
