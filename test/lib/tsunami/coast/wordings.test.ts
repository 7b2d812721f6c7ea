import { assembleBulletin } from '@lib/sources/tsunami/read/assemble';
import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readText } from '@lib/sources/tsunami/read/text';
import { isBelowThreat } from '@lib/tsunami/coast/coverage';
import { shoresOf } from '@lib/tsunami/coast/shores';
import { assemble, capOf, listingOf, textOf } from '../../sources/tsunami/read/documents';
import { at, messages, thread, threat, told } from './messages';

const toldBy = (product, readings, places) => told(messages(thread(product, assemble(product, readings))), places);
const list = (level, ...bullets) =>
  `Tsunami ${level} in Effect for;\n\n${bullets.map((each) => ` * ${each}\n\n`).join('')}`;
const western = (...lists) => ({ text: readText(textOf('WEAK51', lists.join(''))) });
const capAlone = (product, ...blocks) => ({ cap: readCap(capOf(product, blocks)) });
const jsonOf = (WMOID, more) => readJson(JSON.stringify({ WMOID, bulletinIssueTime: '2031-12-31T23:40:00Z', ...more }));

describe('what follows "including"', () => {
  const [from, to] = ['Samalga Pass, Alaska', 'Attu, Alaska'];
  const words = `${from} to ${to} including the Pribilof Islands`;
  const text = western(list('Warning', `ALEUTIAN ISLANDS, ${words}`));
  const segment = { category: 'Warning', headline: `A warning is out for the coast from ${words}.` };

  test.each([
    ['text', text],
    ['CAP', capAlone('WEAK51', ['Warning', `Coastal areas between and including ${words}`, 'AKZ787'])],
    [
      'JSON',
      { json: jsonOf('WEAK51', { segments: [{ ...segment, bkp_start_location: from, bkp_end_location: to }] }) },
    ],
    ['text beside a CAP that omits it', { ...text, ...capAlone('WEAK51', ['Warning', `${from} to ${to}`, 'AKZ787']) }],
  ])('is covered by a %s', (_, readings) => {
    expect(toldBy('WEAK51', readings, 'Adak SaintPaul Dillingham Kodiak')).toBe('warning warning unnamed unnamed');
  });

  test('leaves the rest of its state in doubt when it is not recognised', () => {
    const readings = western(
      list('Watch', 'CALIFORNIA, The coast from Ragged Point to Davenport including Gull Lagoon'),
    );
    expect(toldBy('WEAK51', readings, 'SantaCruz SanDiego Brookings')).toBe('watch unknown unnamed');
  });
});

describe('a coast that is listed by its parts', () => {
  const outer = 'WASHINGTON, Outer coast from the Oregon/Washington border to Slip Point';

  test.each([
    [[list('Watch', outer)], 'Westport NeahBay PortAngeles Bellingham', 'watch watch unnamed unnamed'],
    [
      [list('Watch', `${outer}, Columbia River estuary coast, and the Juan de Fuca Strait coast`)],
      'Westport PortAngeles Bellingham Seattle Victoria Astoria',
      'watch watch watch unnamed unnamed unnamed',
    ],
    [
      [
        list('Warning', 'BRITISH COLUMBIA, The north coast and Haida Gwaii'),
        list(
          'Advisory',
          'BRITISH COLUMBIA, The outer west coast of Vancouver Island, and the Juan de Fuca Strait coast',
        ),
      ],
      'PrinceRupert Tofino PortAlberni Victoria PortHardy Vancouver PortAngeles',
      'warning advisory advisory advisory unnamed unnamed unnamed',
    ],
    [[list('Watch', 'OREGON, The whole coast')], 'Brookings Astoria Westport', 'watch watch unnamed'],
  ])('has each at its own level (%#)', (lists, places, levels) => {
    expect(toldBy('WEAK51', western(...lists), places)).toBe(levels);
  });
});

describe('inner waters', () => {
  const outer = 'Cascade Head, Oregon to Chignik Bay, Alaska';

  test.each([
    [outer, 'WAZ001-BCZ096-AKZ722', 'unnamed unnamed unnamed'],
    [outer, 'WAZ315-BCZ096-AKZ701', 'warning unnamed warning'],
    [`${outer} including the Strait of Georgia and lower Cook Inlet`, 'BCZ096', 'unnamed warning unnamed'],
    ['Puget Sound', 'WAZ001', 'warning unnamed unnamed'],
  ])('under "%s" in %s are %s', (area, zones, levels) => {
    expect(toldBy('WEAK51', capAlone('WEAK51', ['Warning', area, zones]), 'Seattle Vancouver Anchorage')).toBe(levels);
  });

  test('take the level of a site of their own within 40 km, and of no other', () => {
    const sites = [
      { name: 'Tacoma', lat: 47.3, lon: -122.45, coast: 0 },
      { name: 'Point Roberts', lat: 48.99, lon: -122.78, coast: 0 },
      { name: 'Tyonek', lat: 61.07, lon: -151.14, coast: 0 },
    ];
    const bulletin = { ...assemble('WEAK51', capAlone('WEAK51', ['Warning', outer, 'WAZ001'])), sites };
    expect(told(messages(thread('WEAK51', bulletin)), 'Seattle Vancouver Anchorage')).toBe('warning unnamed unnamed');
  });
});

describe('a local alert', () => {
  test.each([
    ['WEAK51', 'Coastal areas of San Francisco Bay', 'CAZ006-508', 'SanFrancisco', 'SantaCruz'],
    ['WEAK51', 'Cook Inlet and the southern Kenai Peninsula', 'AKZ121-125', 'Anchorage', 'Kodiak'],
    ['WEXX30', 'The Florida Keys', 'FLZ076', 'KeyWest', 'Miami'],
    ['WEHW40', 'HAWAII COUNTY', 'HIZ023-053', 'Hilo', 'Honolulu'],
    ['WEHW40', 'HAWAII AND MAUI COUNTIES', 'HIZ901', 'Hilo', 'Honolulu'],
    ['WEGM40', 'Guam', 'GUZ001', 'Hagatna', 'Saipan'],
    ['WECA40', 'Puerto Rico', 'PRZ001', 'SanJuan', 'RoadTown'],
  ])('in %s for %s (%s) covers %s and not %s', (product, area, zones, inside, outside) => {
    expect(toldBy(product, capAlone(product, ['Warning', area, zones]), `${inside} ${outside}`)).toBe(
      'warning unnamed',
    );
  });

  test.each([
    'HIZ023-051>054-010140-\n/O.NEW.PHEB.TS.W.0005.311231T2340Z-000000T0000Z/',
    '...A TSUNAMI WARNING IS NOW IN EFFECT FOR THE BIG ISLAND...',
  ])('is named and limited by its text (%#)', (body) => {
    const readings = { text: readText(textOf('WEHW40', body)) };
    expect(assemble('WEHW40', readings).coasts).toMatchObject([{ stretch: { name: 'Hawaii County' } }]);
    expect(toldBy('WEHW40', readings, 'Hilo Honolulu')).toBe('warning unnamed');
  });

  test('holds for the whole territory when neither its names nor its zones are all known', () => {
    const readings = capAlone('WEHW40', ['Warning', 'MAUI AND THE WESTERN SHORES', 'HIZ017-901']);
    expect(toldBy('WEHW40', readings, 'Hilo Honolulu')).toBe('warning warning');
  });
});

describe('a threat message without its text', () => {
  const after = (earlier, readings, places) =>
    told(messages(thread('WEPA40', earlier, assemble('WEPA40', readings, earlier))), places);

  test('leaves coasts within 3,000 km in doubt when it is the first', () => {
    const cap = readCap(capOf('WECA41', [['Potential Threat', 'SABA.']], 1));
    const first = messages(thread('WECA41', assembleBulletin(listingOf('WECA41', 1), { cap })));
    expect(told(first, 'Saba Cartagena Veracruz Miami')).toBe('threat unknown unnamed unnamed');
  });

  test.each([
    [undefined, 'threat'],
    ['0.3-1', 'threat'],
    ['1-3', '1-3'],
  ])('gives a place that was forecast %s no low height and no lower level', (band, level) => {
    const readings = capAlone('WEPA40', ['&gt;3.0 meters', ' and RUSSIA.'], ['0.3-1 meters', ' CHILE']);
    expect(after(threat(['Japan'], { band }), readings, 'Kushiro Valparaiso Sydney')).toBe(`${level} 0.3-1 unknown`);
  });

  test('is read from the areas in its JSON', () => {
    const rows = [
      { category: '1-3 meters', zone: 'Japan' },
      { category: '1-3 meters', zone: ' and CHILE.' },
      { category: '&gt;3.0 meters', zone: 'Russia' },
    ];
    const json = jsonOf('WEPA40', { segments: [{ category: '1-3 meters' }], alerts: { areaList: [rows] } });
    expect(after(threat(['Japan']), { json }, 'Kushiro Valparaiso Petropavlovsk')).toBe('1-3 1-3 over-3');
  });
});

describe('a forecast', () => {
  const forecast = (...bullets) =>
    readText(
      textOf(
        'WEPA40',
        `EVALUATION\n-----\n * HAZARDOUS TSUNAMI WAVES ARE FORECAST FOR SOME COASTS.\n\nTSUNAMI THREAT FORECAST\n-----\n * ${bullets.join('\n * ')}`,
      ),
    );
  const [small, large] = [
    'WAVES OF LESS THAN 0.3 METERS FOR THE COASTS OF',
    'WAVES REACHING 1 TO 3 METERS ON COASTS OF',
  ];

  test('wholly under 0.3 m leaves no threat in force, and says where it is small', () => {
    const bulletin = assemble('WEPA40', { text: forecast(`${small} COLOMBIA... AND PERU.`) }, threat(['Colombia']));
    expect(bulletin).toMatchObject({ kind: 'ended', coasts: [], belowThreat: ['Colombia', 'Peru'] });
    const isSmall = (place) => isBelowThreat(bulletin, { region: 'pacific', place, shores: shoresOf(place) });
    expect([at('Tumaco'), at('Valparaiso')].map(isSmall)).toEqual([true, false]);
  });

  test('under 0.3 m for an outlying island keeps it out of its country’s threat', () => {
    const text = forecast(`${large} CHILE.`, `${small} EASTER ISLAND.`);
    expect(toldBy('WEPA40', { text }, 'Valparaiso')).toBe('1-3');
    expect(toldBy('WEPA40', { text }, 'HangaRoa')).not.toMatch(/1-3|unknown/);
  });

  test('takes in a country that only its CAP names', () => {
    const readings = { text: forecast(`${large} CHILE.`), ...capAlone('WEPA40', ['1-3 meters', ' JAPAN']) };
    expect(toldBy('WEPA40', readings, 'Valparaiso Kushiro')).toBe('1-3 1-3');
  });
});
