import { splitPlaces } from '@lib/sources/tsunami/read/names';
import { readStamp } from '@lib/sources/tsunami/read/teletype';
import { readText } from '@lib/sources/tsunami/read/text';
import { assemble, ATLANTIC_TEXT, CARIBBEAN_TEXT, textOf, utc } from './documents';

const fromText = (product: string, body: string) => assemble(product, { text: readText(textOf(product, body)) });

describe('a text bulletin alone', () => {
  test('gives a Caribbean forecast, and ties arrivals to it by their clipped regions', () => {
    const { coasts, sites, statement, text } = assemble('WECA41', { text: readText(`\x01${CARIBBEAN_TEXT}\x03`) });
    expect(coasts).toEqual([
      {
        level: 'threat',
        band: '1-3',
        places: ['Dominican Republic', 'Saint Vincent and the Grenadines', 'Trinidad and Tobago'],
      },
      { level: 'threat', band: '0.3-1', places: ['Dominica', 'Turks and Caicos Islands'] },
    ]);
    expect(sites.map(({ coast }) => coast)).toEqual([0, 1, 0, 0, 1]);
    expect(sites[2]).toMatchObject({
      name: 'Pirates Bay',
      region: 'Trinidad and Tobago',
      arrivalMs: utc('2032-01-01T00:05'),
    });
    expect(statement).toBe('Hazardous tsunami waves are forecast in the Caribbean.');
    expect(CARIBBEAN_TEXT).toBe(`ZCZC\n${text}\n\n$$\nNNNN\n`);
  });

  test('gives Atlantic levels from their lists', () => {
    expect(assemble('WEXX30', { text: readText(ATLANTIC_TEXT) })).toMatchObject({
      coasts: [
        { level: 'warning', stretch: { name: 'Ocean Reef, Florida to Flagler Beach, Florida' } },
        { level: 'advisory', stretch: { name: 'Georgia' } },
      ],
      cancelled: [{ name: 'Maine' }],
      waves: [
        { name: 'Key West', heightM: 0.61, timeMs: utc('2031-12-31T23:30') },
        { name: 'Vaca Key', timeMs: undefined },
      ],
    });
  });

  test.each([
    [
      'WECA40',
      'A TSUNAMI ADVISORY IS NOW IN EFFECT FOR PUERTO RICO AND THE\nVIRGIN ISLANDS',
      'advisory',
      'Puerto Rico and the Virgin Islands',
    ],
    ['WEZS40', 'TSUNAMI WARNING', 'warning', 'American Samoa'],
    ['WEHW40', 'THE TSUNAMI WARNING IS CANCELLED...\n...A TSUNAMI ADVISORY IS IN EFFECT', 'advisory', 'Hawaii'],
  ])('gives the level of %s from its headline', (product, headline, level, name) => {
    expect(fromText(product, `...${headline}...\n\n * A TSUNAMI WATCH MEANS WAIT.`).coasts).toEqual([
      { level, stretch: { name, zones: [] } },
    ]);
  });

  test.each([
    ['WECA40', '...THE TSUNAMI ADVISORY IS NOW CANCELLED FOR PUERTO RICO...', 'ended'],
    ['WEAK51', '...THE TSUNAMI ADVISORY IS CANCELLED...', 'ended'],
    ['WECA41', '...PTWC FINAL TSUNAMI THREAT MESSAGE...', 'ended'],
    ['WECA41', '...PTWC TSUNAMI THREAT MESSAGE...', 'unread'],
    ['WEHW40', 'HIZ001-010140-\n/O.CAN.PHEB.TS.A.0001.000000T0000Z-000000T0000Z/', 'unread'],
    ['WEZS40', '...SOMETHING NEW...\n\nA TSUNAMI WARNING MEANS DANGER.', 'unread'],
    ['WEXX32', 'There is no tsunami warning, advisory or watch in effect.', 'information'],
    ['WECA43', '...TSUNAMI INFORMATION STATEMENT...', 'information'],
  ])('%s with "%s" is %s', (product, body, kind) => {
    expect(fromText(product, body)).toMatchObject({ kind, coasts: [] });
  });

  test.each([
    ['THE THREAT HAS NOW LARGELY PASSED.', 'ended'],
    ['THE THREAT TO HAITI HAS PASSED. HAZARDOUS TSUNAMI WAVES GO ON IN CUBA.', 'unread'],
  ])('with only harmless waves and "%s" is %s', (evaluation, kind) => {
    const forecast = 'TSUNAMI THREAT FORECAST\n-----\n * WAVES OF LESS THAN 0.3 METERS FOR THE COASTS OF HAITI.';
    expect(fromText('WECA41', `EVALUATION\n-----\n * ${evaluation}\n\n${forecast}`).kind).toBe(kind);
  });

  test('is a test when its title says so', () => {
    const text = readText(CARIBBEAN_TEXT.replace('TSUNAMI MESSAGE NUMBER 2', 'TEST...$&...TEST'));
    expect(assemble('WECA41', { text })).toBe('test');
  });
});

test.each([
  ['RUSSIA AND JAPAN', ['Russia', 'Japan']],
  ['FIJI... WALLIS AND FUTUNA AND HOWLAND AND BAKER', ['Fiji', 'Wallis and Futuna', 'Howland and Baker']],
  ['ANTIGUA AND BARBUDA, and SAINT KITTS AND NEVIS.', ['Antigua and Barbuda', 'Saint Kitts and Nevis']],
])('the places in "%s"', (list, places) => expect(splitPlaces(list)).toEqual(places));

test.each([
  '100 AM SST',
  '200 AM HST',
  '0300 AKST',
  '500 AM PDT',
  '800 AM AST',
  '830 AM NST',
  '1200 PM UTC',
  '1000 PM CHST',
])('%s is noon UTC', (clock) => {
  expect(readStamp(`${clock} MON MAR 3 2031`)).toBe(utc('2031-03-03T12:00'));
});
