import { SourceFailure } from '@lib/sources/failure';
import { readAtom, readBulletinList } from '@lib/sources/tsunami/read/list';
import { ATOM, listingOf, listOf, listRow } from './documents';

const originWith = (fields: Record<string, string>) => readBulletinList(listOf(listRow(fields))).listings[0]!.origin;

describe('the bulletin list', () => {
  test('gives each row its folder and origin', () => {
    const listing = listingOf('WECA41');
    expect(readBulletinList(listOf(listRow())).listings).toEqual([
      { ...listing, origin: { ...listing.origin, magnitude: 8.1, depthKm: 16 } },
    ]);
  });

  test.each([
    ["20 miles S of St. John's, Newfoundland", "St. John's, Newfoundland"],
    ["20 miles S of St. John\\'s, Newfoundland", "St. John's, Newfoundland"],
    ['SOUTH OF THE FIJI ISLANDS', 'Fiji Islands'],
    ['SOUTH SANDWICH ISLANDS REGION', 'South Sandwich Islands'],
    ['NEAR THE WEST COAST OF HONSHU  JAPAN', 'Honshu, Japan'],
    ['', '14.0°N 60.0°W'],
  ])('reads the location "%s"', (location, place) => {
    expect(originWith({ quakeLocation: `'${location}'` }).place).toBe(place);
  });

  test.each(['null', "'large'", '88', '1.0'])('leaves out a magnitude of %s', (magnitude) => {
    expect(originWith({ magnitude })).not.toHaveProperty('magnitude');
  });

  test('places a row by its event, and counts one with no address', () => {
    expect(readBulletinList(listOf(listRow({ lat: '' }), listRow(), listRow({ URL: "'/../x'" })))).toMatchObject({
      listings: [{ origin: { lat: 14 } }, {}],
      skipped: 1,
    });
  });

  test('may be empty', () => expect(readBulletinList(listOf())).toEqual({ listings: [], skipped: 0 }));

  test.each(['', '<html>Sign in</html>', listOf(listRow()).slice(0, -6), listOf('nonsense')])(
    'refuses a body that is no list (%#)',
    (body) => {
      expect(() => readBulletinList(body)).toThrow(SourceFailure);
    },
  );
});

describe('the Atom feed', () => {
  test('never leads to another host', () => {
    expect(readAtom(ATOM)).toMatchObject({
      folder: 'https://www.tsunami.gov/events/PHEB/2031/12/31/abc123/2/WECA41/',
      origin: { place: 'Barbados', magnitude: 8.1 },
    });
  });

  test('may have no entry', () => expect(readAtom('<feed><title>None</title></feed>')).toBeUndefined());
});
