import { assembleBulletin, isComplete } from '@lib/sources/tsunami/read/assemble';
import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readText } from '@lib/sources/tsunami/read/text';
import {
  assemble,
  ATLANTIC_CAP,
  ATLANTIC_JSON,
  ATLANTIC_TEXT,
  capOf,
  CARIBBEAN_TEXT,
  listingOf,
  textOf,
  utc,
} from './documents';

const [cap, json, text] = [readCap(ATLANTIC_CAP), readJson(ATLANTIC_JSON), readText(ATLANTIC_TEXT)];
const threat = readText(CARIBBEAN_TEXT);

describe('a regional bulletin', () => {
  test.each([{ cap }, { json }, { text }, { cap, json }, { cap, text }, { json, text }, { cap, json, text }])(
    'has the same levels from any forms (%#)',
    (readings) => {
      const { coasts, cancelled } = assemble('WEXX30', readings);
      expect(coasts.map(({ level, partial }) => partial ?? level)).toEqual(['warning', 'advisory']);
      expect(cancelled).toHaveLength(1);
      expect(isComplete('WEXX30', readings)).toBe(true);
    },
  );

  test('takes the best of each form, and drops a dummy magnitude', () => {
    const { sites, origin, waves } = assemble('WEXX30', { json, text });
    expect(sites).toMatchObject([
      { coast: 0, forecastM: 3.05, arrivalMs: utc('2032-01-01T03:15') },
      { coast: 1 },
      { coast: undefined },
    ]);
    expect(waves).toHaveLength(2);
    expect(origin).not.toHaveProperty('magnitude');
  });

  test.each([
    { cap: readCap(ATLANTIC_CAP.replace('Warning', 'Emergency')) },
    { json: readJson(ATLANTIC_JSON.replace('Warning', 'Emergency')) },
  ])('keeps a coast whose block is not understood (%#)', (readings) => {
    expect(assemble('WEXX30', readings, assemble('WEXX30', { cap }))).toMatchObject({
      coasts: [
        { level: 'advisory' },
        { level: 'warning', partial: true, stretch: { zones: ['FLZ168', 'FLZ172', 'FLZ173'] } },
      ],
      cancelled: [],
    });
    expect(isComplete('WEXX30', readings)).toBe(false);
  });

  test.each([
    undefined,
    capOf('WEXX30', []),
    capOf('WEXX30', [['Information', 'Maine']]),
    capOf('WEXX30', [
      ['Cancellation', 'Maine', 'MEZ022'],
      ['Emergency', 'Georgia', 'GAZ154'],
    ]),
    capOf('WEXX30', [['Cancellation', 'Maine', 'MEZ022']], 1),
    capOf('WEAK51', [['Cancellation', 'Oregon', 'ORZ021']]),
  ])('is unread, with its link, when nothing says what is in force (%#)', (body) => {
    expect(assemble('WEXX30', body ? { cap: readCap(body) } : {})).toMatchObject({
      kind: 'unread',
      url: `${listingOf('WEXX30').folder}WEXX30.txt`,
    });
  });

  test('puts no words in the center’s mouth when its information has no conclusion', () => {
    const information = readCap(capOf('WEZS42', [['Information', 'TONGA']]));
    expect(assemble('WEZS42', { cap: information })).toMatchObject({ kind: 'information', statement: undefined });
  });
});

describe('a threat message', () => {
  test('is not whole from its CAP, even when it is the first', () => {
    const readings = { cap: readCap(capOf('WECA41', [['Potential Threat', 'HAITI and CUBA.']], 1)) };
    expect(assembleBulletin(listingOf('WECA41', 1), readings)).toHaveProperty('coasts', [
      { level: 'threat', places: ['Haiti', 'Cuba'], partial: true },
    ]);
    expect(isComplete('WECA41', readings)).toBe(false);
  });

  test('keeps earlier places at no less than their level when only a later CAP is read', () => {
    const readings = { cap: readCap(capOf('WECA41', [['1-3 meters', ' and DOMINICA.']])) };
    expect(assemble('WECA41', readings, assemble('WECA41', { text: threat })).coasts).toMatchObject([
      {
        band: '1-3',
        partial: true,
        places: ['Dominica', 'Dominican Republic', 'Saint Vincent and the Grenadines', 'Trinidad and Tobago'],
      },
      { band: undefined, partial: true, places: ['Turks and Caicos Islands'] },
    ]);
    expect(isComplete('WECA41', readings)).toBe(false);
  });

  test('takes from its CAP a place that a damaged list has lost', () => {
    const text = readText(CARIBBEAN_TEXT.replace(' AND TRINIDAD AND TOBAGO.', ''));
    const cap = readCap(capOf('WECA41', [['1-3 meters', ' and TRINIDAD AND TOBAGO.']]));
    expect(assemble('WECA41', { cap, text }).coasts[0]!.places).toContain('Trinidad and Tobago');
  });

  test('ends with an empty CAP, unless its text says otherwise', () => {
    const harmless = readText(
      textOf('WECA41', 'TSUNAMI THREAT FORECAST\n-----\n * WAVES OF LESS THAN 0.3 METERS FOR THE COASTS OF CUBA.'),
    );
    const strange = readText(textOf('WECA41', '...PTWC TSUNAMI THREAT MESSAGE...'));
    const kinds = [undefined, harmless, threat, strange].map(
      (text) => assemble('WECA41', { cap: readCap(capOf('WECA41', [])), text }).kind,
    );
    expect(kinds).toEqual(['ended', 'ended', 'alert', 'unread']);
  });
});
