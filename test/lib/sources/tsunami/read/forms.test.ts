import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readText } from '@lib/sources/tsunami/read/text';
import { NO_DANGER } from '../../../../standins/providers/tsunamiBulletin';
import { renderCap, renderJson } from '../../../../standins/providers/tsunamiForms';
import { assemble, capOf, CARIBBEAN_TEXT, utc } from './documents';

const SUCKLING = { lat: 60, lon: -143.9 };
const DECISION = { lat: 56, lon: -134.1 };
const QUAKE = { lat: 58.412, lon: -139.205, timeMs: utc('2031-03-03T11:52:09'), magnitude: 7.9, depthKm: 18 };
const STATEMENT = {
  eventId: 'abc123',
  product: 'WEAK53',
  number: 4,
  issuedMs: utc('2031-03-03T13:04:27'),
  quake: { ...QUAKE, location: '80 miles S of Yakutat, Alaska' },
};
const ALERT = {
  ...STATEMENT,
  product: 'WEAK51',
  segments: [
    { level: 'Cancellation', coast: 'Oregon', zones: 'ORZ021-022' },
    {
      level: 'Warning',
      coast: [
        { name: 'Cape Decision, Alaska (85 miles SE of Sitka)', ...DECISION },
        { name: 'Cape Suckling, Alaska', ...SUCKLING },
      ],
      zones: 'AKZ317>319',
    },
    { level: 'Advisory', coast: 'British Columbia', zones: 'BCZ096' },
  ],
  sites: [
    { name: 'Tofino', lat: 49.15, lon: -125.91, segment: 2, arrivalMs: utc('2031-03-03T14:25'), forecastM: 0.45 },
    {
      name: 'Sitka',
      lat: 57.05,
      lon: -135.34,
      segment: 1,
      observed: { heightM: 1.3, timeMs: utc('2031-03-03T12:47') },
    },
    { name: 'Adak', lat: 51.86, lon: -176.63 },
  ],
};

describe.each([
  ['CAP', (bulletin) => readCap(renderCap(bulletin))],
  ['JSON', (bulletin) => readJson(renderJson(bulletin))],
])('%s alone', (_, read) => {
  test('gives the quake, each level with its stretch, and what is cancelled', () => {
    expect(read(ALERT)).toMatchObject({
      test: false,
      doubtful: false,
      about: { eventId: 'abc123', product: 'WEAK51', number: 4 },
      content: {
        kind: 'alert',
        issuedMs: ALERT.issuedMs,
        origin: { ...QUAKE, place: 'Yakutat, Alaska' },
        coasts: [
          {
            level: 'warning',
            stretch: { name: 'Cape Decision, Alaska to Cape Suckling, Alaska', zones: ['AKZ317', 'AKZ318', 'AKZ319'] },
          },
          { level: 'advisory', stretch: { name: 'British Columbia', zones: ['BCZ096'] } },
        ],
        cancelled: [{ name: 'Oregon', zones: ['ORZ021', 'ORZ022'] }],
      },
    });
  });

  test('ends an alert when all that it holds is a cancellation', () => {
    const { content } = read({ ...ALERT, segments: ALERT.segments.slice(0, 1) });
    expect(content).toMatchObject({ kind: 'ended', coasts: [], cancelled: [{ name: 'Oregon' }] });
  });

  test('knows a test', () => expect(read({ ...ALERT, test: true }).test).toBe(true));
});

describe('CAP', () => {
  test('expires with its alerts, not with the cancellation above them', () => {
    const cap = renderCap(ALERT).replace(/<expires>[^<]+/, '<expires>2031-03-03T13:30:00-00:00');
    expect(readCap(cap).content!.expiresMs).toBe(utc('2031-03-03T15:34:27'));
  });

  test('adds the zones that are listed under an area', () => {
    const geocode = '<geocode><valueName>UGC</valueName><value>BCZ098</value></geocode>';
    const cap = renderCap(ALERT).replace('British Columbia</areaDesc>', `$&${geocode}`);
    expect(readCap(cap).content!.coasts![1]!.stretch!.zones).toEqual(['BCZ096', 'BCZ098']);
  });

  test.each([
    ['CAN', 'ended'],
    ['CON', 'unread'],
  ])('with a cancellation coded %s is %s', (action, kind) => {
    const code = `<valueName>VTEC</valueName><value>/O.${action}.PAAQ.TS.Y.0009.000000T0000Z-000000T0000Z/</value>`;
    const cap = capOf('WEAK51', [['Cancellation', 'Oregon', 'ORZ021']]);
    expect(readCap(cap.replace('<area>', `<parameter>${code}</parameter>$&`)).content!.kind).toBe(kind);
  });

  test('gives the conclusion of a statement without its asides', () => {
    const instruction = '  This quake makes NO tsunami.  This will be the last tsunami    message.';
    expect(readCap(renderCap(STATEMENT).replaceAll(NO_DANGER, instruction)).content).toMatchObject({
      kind: 'information',
      statement: 'This quake makes no tsunami.',
    });
  });

  test('has only fragments of a later forecast, which its text outweighs', () => {
    const cap = readCap(
      capOf('WECA41', [
        ['1-3 meters', ' and TRINIDAD AND TOBAGO.'],
        ['0.3-1 meters', 'CAICOS ISLANDS.'],
      ]),
    );
    expect(cap.doubtful).toBe(true);
    expect(cap.content!.coasts).toEqual([
      { level: 'threat', band: '1-3', places: ['Trinidad and Tobago'], partial: true },
      { level: 'threat', band: '0.3-1', places: ['Caicos Islands'], partial: true },
    ]);
    const text = readText(CARIBBEAN_TEXT);
    expect(assemble('WECA41', { cap, text }).coasts).toEqual(text.content!.coasts);
  });

  test('gives the highest band', () => {
    expect(readCap(capOf('WEPA40', [['&gt;3.0 meters', 'PERU.']], 1)).content!.coasts).toEqual([
      { level: 'threat', band: 'over-3', places: ['Peru'], partial: true },
    ]);
  });
});

describe('JSON', () => {
  test('places break points, ties sites to their segment and gives heights in metres', () => {
    const { coasts, sites, waves } = readJson(renderJson(ALERT)).content!;
    expect(coasts!.map(({ stretch }) => stretch!.ends)).toEqual([[DECISION, SUCKLING], undefined]);
    expect(sites).toMatchObject([
      { name: 'Tofino', coast: 1, arrivalMs: utc('2031-03-03T14:25'), forecastM: 0.45 },
      { name: 'Sitka', coast: 0, arrivalMs: undefined, forecastM: undefined },
      { name: 'Adak', coast: undefined },
    ]);
    expect(waves).toEqual([{ name: 'Sitka', heightM: 1.3, timeMs: utc('2031-03-03T12:47'), deepSea: false }]);
  });

  test('is read although a whole number ends in a bare point', () => {
    const json = renderJson(STATEMENT).replace(':7.9,', ':6.,').replace(':58.412,', ': -58. ,');
    expect(readJson(json).content).toMatchObject({ kind: 'information', origin: { magnitude: 6, lat: -58 } });
  });
});
