import { isInformationProduct } from '@lib/model/tsunamiProducts';
import { assembleBulletin } from '@lib/sources/tsunami/read/assemble';
import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readAtom, readBulletinList } from '@lib/sources/tsunami/read/list';
import { readText } from '@lib/sources/tsunami/read/text';
import { describeRecorded, recordedText } from '../../../../support/recordings';
import { utc } from './documents';

const sample = (name: string) => recordedText(`tsunami/${name}`);
const readerOf = (name: string) => (name.includes('.cap') ? readCap : name.includes('.json') ? readJson : readText);
const read = (name: string) => readerOf(name)(sample(name));
const count = (length: number) => Array.from({ length }, () => expect.anything());
const coast = (level: string, name: string, zones: number) => ({ level, stretch: { name, zones: count(zones) } });
const hawaii = (level: string, issued: string, magnitude: number) => ({
  coasts: [coast(level, 'Hawaii', 35)],
  issuedMs: utc(issued),
  origin: { magnitude, depthKm: 74, lat: 52.209, lon: 159.979, place: 'Kamchatka, Russia' },
});
const arrivals = (length: number, first: string) => [{ arrivalMs: utc(first) }, ...count(length - 1)];
const GUAM = 'Guam and the Northern Marianas';
const ECUADOR = [{ band: '0.3-1', places: ['Ecuador'] }];

const VALUES: Record<string, object> = {
  '2025-kamchatka-WEHW40-01-watch.cap.xml': hawaii('watch', '2025-07-29T23:34:01', 8),
  '2025-kamchatka-WEHW40-03-warning.cap.xml': hawaii('warning', '2025-07-30T00:43:46', 8.7),
  '2025-kamchatka-WEHW40-10-advisory.cap.xml': hawaii('advisory', '2025-07-30T08:38:53', 8.8),
  '2025-kamchatka-WEHW40-20-cancellation.cap.xml': {
    kind: 'ended',
    issuedMs: utc('2025-07-30T18:59:40'),
    cancelled: [{ name: 'Hawaii', zones: count(35) }],
  },
  '2025-kamchatka-WEGM40-01-watch.txt': {
    coasts: [coast('watch', GUAM, 4)],
    issuedMs: utc('2025-07-29T23:35'),
    sites: arrivals(14, '2025-07-30T04:37'),
    earliestArrivalMs: utc('2025-07-30T04:37'),
    origin: { place: 'Kamchatka, Russia', depthKm: 74, timeMs: utc('2025-07-29T23:25') },
  },
  '2025-kamchatka-WEGM40-03-advisory.cap.xml': {
    coasts: [coast('advisory', GUAM, 4)],
    issuedMs: utc('2025-07-30T00:56:32'),
  },
  '2025-kamchatka-WEPA40-01-threat.txt': {
    coasts: [{ level: 'threat', places: ['Russia', 'Japan'] }],
    sites: arrivals(9, '2025-07-29T23:58'),
  },
  '2025-kamchatka-WEPA40-03-threat.txt': {
    coasts: [
      { band: 'over-3', places: ['Ecuador', 'Russia'] },
      { band: '1-3', places: count(5) },
      { band: '0.3-1', places: count(44) },
    ],
    belowThreat: count(7),
    sites: Array(182).fill({ coast: expect.any(Number) }),
    waves: [{ name: 'DART 21416', heightM: 0.9, deepSea: true, timeMs: utc('2025-07-30T00:03') }],
  },
  '2025-kamchatka-WEPA40-03-threat.cap.xml': {
    issuedMs: utc('2025-07-30T01:09:12'),
    coasts: [
      { band: 'over-3', places: ['Russia'], partial: true },
      { band: '1-3', places: ['Hawaii'] },
      { band: '0.3-1', places: ['Antarctica'] },
    ],
  },
  '2025-kamchatka-WEAK51-03-mixed-levels.cap.xml': {
    issuedMs: utc('2025-07-30T01:27:54'),
    expiresMs: utc('2025-07-30T03:57:54'),
    cancelled: [{ name: 'the British Columbia/Alaska border to Chignik Bay, Alaska', zones: count(27) }],
    coasts: [
      coast('warning', 'Samalga Pass, Alaska to Attu, Alaska', 3),
      coast('advisory', 'the California/Mexico border to the British Columbia/Alaska border', 48),
      coast('advisory', 'Chignik Bay, Alaska to Samalga Pass, Alaska', 2),
    ],
  },
  '2025-kamchatka-WEAK51-12-sites.json': {
    issuedMs: utc('2025-07-30T10:20:48'),
    sites: count(298),
    coasts: [
      {
        level: 'warning',
        stretch: {
          name: 'Cape Mendocino, California to the Oregon/California border',
          zones: ['CAZ103', 'CAZ101'],
          ends: count(2),
        },
      },
      ...Array(3).fill({ level: 'advisory' }),
    ],
  },
  '2025-kamchatka-WEAK51-35-cancellation.cap.xml': {
    kind: 'ended',
    issuedMs: utc('2025-07-31T14:17:23'),
    cancelled: [{ name: 'California', zones: ['CAZ101'] }],
    instruction: expect.stringMatching(/^Do not re-occupy[^\n]*$/),
  },
  '2026-vanuatu-WEPA40-01-threat.cap.xml': {
    coasts: [{ level: 'threat', places: ['Vanuatu'] }],
    issuedMs: utc('2026-10-24T02:37:59'),
    origin: { magnitude: 7.2, lat: -13.821, lon: 165.725, place: 'Vanuatu' },
  },
  '2026-vanuatu-WEHW42-01-information.cap.xml': { kind: 'information', issuedMs: utc('2026-10-24T02:39:11') },
  '2026-sandpoint-WEAK53-01-information.cap.xml': {
    kind: 'information',
    issuedMs: utc('2026-10-20T10:45:01'),
    statement: 'There is no tsunami danger from this earthquake.',
    origin: { magnitude: 5, depthKm: 51, place: 'Sand Point, Alaska' },
  },
  '2026-bonin-WEHW42-01-not-valid-json.json.txt': {
    kind: 'information',
    issuedMs: utc('2026-10-25T02:26:11'),
    origin: { magnitude: 7, depthKm: 473, lat: 28, lon: 139.9, place: 'Bonin Islands, Japan' },
  },
  '2024-mendocino-WEPA41-01-warning.txt': {
    issuedMs: utc('2024-12-05T18:49'),
    coasts: [coast('warning', 'Davenport, California to Douglas/Lane Line, Oregon', 13)],
  },
  '2021-kermadec-WEPA40-03-final.txt': {
    kind: 'ended',
    origin: { magnitude: 7.4, lat: -29.8, lon: -177.2 },
    waves: [{ name: 'Raoul Island Boat Cove', deepSea: false }, { heightM: 0.31 }],
  },
  '2016-ecuador-WEPA40-01-threat.txt': {
    origin: { magnitude: 7.4, place: 'Ecuador' },
    coasts: [{ places: ['Ecuador', 'Colombia'], withinKm: 300 }],
    sites: [{ coast: 0 }, { coast: 0 }, { coast: 0 }, ...Array(37).fill({ coast: undefined })],
  },
  '2016-ecuador-WEPA40-02-threat.txt': { origin: { magnitude: 7.7 }, coasts: ECUADOR, sites: count(2) },
  '2016-ecuador-WEPA40-03-threat.txt': { coasts: ECUADOR, sites: count(2) },
  '2016-ecuador-WEPA40-04-threat.txt': { coasts: ECUADOR, sites: [], waves: [] },
  '2016-ecuador-WEPA40-05-final.txt': { kind: 'ended', waves: [{ heightM: 0.14 }] },
  '2015-illapel-WEPA40-27-final.txt': { kind: 'ended', origin: { magnitude: 8.3 }, waves: count(80) },
  '2015-illapel-WEHW40-01-watch-corrected.txt': {
    coasts: [{ level: 'watch' }],
    cancelled: [],
    issuedMs: utc('2015-09-16T23:08'),
    earliestArrivalMs: utc('2015-09-17T12:28'),
    origin: { magnitude: 7.9, timeMs: utc('2015-09-16T22:55'), place: 'Northern Chile' },
  },
  '2015-bonin-WEPA42-01-information.txt': {
    kind: 'information',
    origin: { magnitude: 8.5, depthKm: 696 },
    statement: expect.stringMatching(/^Based on .*, there is no tsunami threat/),
  },
  '2015-chignik-SEAK71-information.txt': {
    kind: 'information',
    origin: { magnitude: 4.1, timeMs: utc('2015-06-09T09:26') },
    statement: expect.stringContaining('no tsunami danger'),
  },
};

describeRecorded('recorded tsunami bulletins', () => {
  test('give their values, also with a byte-order mark and Windows line ends', () => {
    for (const [name, content] of Object.entries(VALUES)) {
      const reading = read(name);
      const doubtful = name.endsWith('threat.cap.xml');
      // Keyed by name, so that a failure says which file it is in.
      expect({ [name]: reading }).toMatchObject({ [name]: { content, test: false, doubtful } });
      expect(readerOf(name)(`\ufeff${sample(name).replace(/\r?\n/g, '\r\n')}`)).toEqual(reading);
    }
    expect(['2014-test-WEPA41.txt', '2016-test-WEPA40.txt'].map((name) => read(name).test)).toEqual([true, true]);
  });

  test('are found in the list and the Atom feeds', () => {
    const { listings, skipped } = readBulletinList(sample('2026-11-19-previous.js.txt'));
    expect([listings.length, skipped]).toEqual([40, 0]);
    expect([listings[0]!.issuedMs, listings[39]!.issuedMs]).toEqual([
      utc('2026-11-18T02:30:47'),
      utc('2026-10-09T18:41:20'),
    ]);
    expect(listings.map(({ product }) => product).filter((product) => !isInformationProduct(product))).toEqual(
      Array(4).fill('WEPA40'),
    );
    expect(listings.filter(({ origin }) => /\d|[A-Z]{2}|^[a-z]| of /.test(origin.place))).toEqual([]);

    for (const [name, eventId, product, issued, magnitude] of [
      ['2026-amukta-PAAQ', 'tliih5', 'WEAK53', '2026-09-17T14:23:45', 6.3],
      ['2026-puertorico-PHEB', '26261050', 'WECA42', '2026-09-18T13:25:30', 4.6],
    ]) {
      expect(readAtom(sample(`${name}-information.atom.xml`))).toMatchObject({
        eventId,
        product,
        number: 1,
        issuedMs: utc(issued),
        origin: { magnitude },
      });
    }
  });

  test('give sites by segment, arrivals without positions, and heights in metres over two dates', () => {
    const { sites = [], waves } = read('2025-kamchatka-WEAK51-12-sites.json').content!;
    expect(sites.find(({ name }) => name === 'Crescent City')).toMatchObject({
      coast: 0,
      arrivalMs: utc('2025-07-30T06:50'),
      forecastM: 1.16,
    });
    expect(sites.find(({ name }) => name === 'Kodiak')).toMatchObject({ coast: undefined });
    expect(waves).toContainEqual({
      name: 'Crescent City',
      heightM: 1.1,
      timeMs: utc('2025-07-30T08:44'),
      deepSea: false,
    });

    expect(read('2024-mendocino-WEPA41-01-warning.txt').arrivals).toMatchObject(arrivals(6, '2024-12-05T19:10'));

    const { waves: measured = [] } = read('2015-illapel-WEPA40-27-final.txt').content!;
    expect(new Set(measured.map(({ timeMs }) => new Date(timeMs!).getUTCDate()))).toEqual(new Set([16, 17]));
    expect([...measured].sort((a, b) => b.heightM - a.heightM)[0]).toMatchObject({ name: 'Coquimbo', heightM: 4.75 });
  });

  test('end a threat with an empty CAP, and let a text outweigh the fragments in its CAP', () => {
    const final = read('2026-vanuatu-WEPA40-02-final.cap.xml');
    const listing = { ...read('2026-vanuatu-WEPA40-01-threat.cap.xml').listing!, ...final.about };
    expect(assembleBulletin(listing, { cap: final })).toMatchObject({
      kind: 'ended',
      number: 2,
      issuedMs: utc('2026-10-24T03:30:54'),
    });

    const [cap, text] = [read('2025-kamchatka-WEPA40-03-threat.cap.xml'), read('2025-kamchatka-WEPA40-03-threat.txt')];
    expect(assembleBulletin(cap.listing!, { cap, text })).toHaveProperty('coasts', text.content!.coasts);
  });
});
