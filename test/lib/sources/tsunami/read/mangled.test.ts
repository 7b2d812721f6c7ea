import fc from 'fast-check';
import type { Bulletin } from '@lib/model/bulletin';
import { SourceFailure } from '@lib/sources/failure';
import { assembleBulletin } from '@lib/sources/tsunami/read/assemble';
import { readCap } from '@lib/sources/tsunami/read/cap';
import { readJson } from '@lib/sources/tsunami/read/json';
import { readAtom, readBulletinList } from '@lib/sources/tsunami/read/list';
import { readText } from '@lib/sources/tsunami/read/text';
import { describeRecorded, recordedText } from '../../../../support/recordings';
import {
  ATLANTIC_CAP,
  ATLANTIC_JSON,
  ATLANTIC_TEXT,
  ATOM,
  capOf,
  CARIBBEAN_TEXT,
  listingOf,
  listOf,
  listRow,
} from './documents';

const READERS = { cap: readCap, json: readJson, text: readText };
const RUNS = { seed: 1946, numRuns: 250 };

function attempt<Result>(read: (body: string) => Result, body: string): Result | undefined {
  try {
    return read(body);
  } catch (error) {
    if (error instanceof SourceFailure) return undefined;
    throw error;
  }
}

const cutsOf = (body: string) => fc.noBias(fc.nat(body.length)).map((length) => body.slice(0, length));

function manglingsOf(body: string) {
  const lines = body.split('\n');
  const words = body.split(/\b/);
  const junk = fc.constantFrom('', '0', '-1', '999999', 'null', 'constructor', '\ufffd', '"', '<', '$$', '...');
  return fc.noBias(
    fc.oneof(
      fc
        .array(fc.nat(lines.length), { maxLength: 4 })
        .map((lost) => lines.filter((_, at) => !lost.includes(at)).join('\n')),
      fc
        .tuple(fc.array(fc.nat(words.length), { maxLength: 4 }), junk)
        .map(([spoilt, value]) => words.map((word, at) => (spoilt.includes(at) ? value : word)).join('')),
    ),
  );
}

function expectNoFalseEnding(form: keyof typeof READERS, body: string, numRuns: number) {
  const whole = READERS[form](body);
  const listing = { ...listingOf(whole.about!.product!), ...whole.about };
  const previous = assembleBulletin(listing, { [form]: whole }) as Bulletin;
  const after = (damaged: string) =>
    assembleBulletin(listing, { [form]: attempt(READERS[form], damaged) }, previous) as Bulletin;

  fc.assert(
    fc.property(manglingsOf(body), cutsOf(body), (mangled, cut) => {
      const { kind, coasts, sites } = after(mangled);
      expect(['alert', 'unread']).toContain(kind);
      expect(coasts.length > 0).toBe(kind === 'alert');
      expect(sites.filter(({ coast = -1, arrivalMs }) => coast >= coasts.length || Number.isNaN(arrivalMs))).toEqual(
        [],
      );
      const shortened = after(cut);
      if (shortened.kind !== 'unread') expect(shortened).toEqual(previous);
    }),
    { ...RUNS, numRuns },
  );
}

const ALERTS = [
  ['cap', ATLANTIC_CAP],
  ['cap', capOf('WECA41', [['Potential Threat', 'HAITI.']], 1)],
  ['json', ATLANTIC_JSON],
  ['text', ATLANTIC_TEXT],
  ['text', CARIBBEAN_TEXT],
] as const;

test.each(ALERTS)('a damaged %s alert ends nothing (%#)', (form, body) =>
  expectNoFalseEnding(form, body, RUNS.numRuns),
);

describeRecorded('recorded alerts', () => {
  test('end nothing when damaged', () => {
    for (const [form, name] of [
      ['cap', '2025-kamchatka-WEAK51-03-mixed-levels.cap.xml'],
      ['json', '2025-kamchatka-WEAK51-12-sites.json'],
      ['text', '2016-ecuador-WEPA40-02-threat.txt'],
      ['text', '2015-illapel-WEHW40-01-watch-corrected.txt'],
    ] as const)
      expectNoFalseEnding(form, recordedText(`tsunami/${name}`), 30);
  });
});

describe.each<[string, (body: string) => unknown, string]>([
  ['list', readBulletinList, listOf(listRow(), listRow())],
  ['Atom', readAtom, ATOM],
  ['CAP', readCap, ATLANTIC_CAP],
  ['JSON', readJson, ATLANTIC_JSON],
  ['text', readText, CARIBBEAN_TEXT],
])('the %s reader', (_, read, body) => {
  test('ignores a byte-order mark and Windows line ends', () => {
    expect(read(`\ufeff${body.replaceAll('\n', '\r\n')}`)).toEqual(read(body));
  });

  test('refuses other bodies', () => {
    for (const other of ['', '<html><body>Sign in</body></html>', '{}', '<error/>'])
      expect(() => read(other)).toThrow(SourceFailure);
    expect(() => read(body + ' '.repeat(1_000_000))).toThrow('too long');
  });

  test('reads or refuses a mangled body', () => {
    fc.assert(
      fc.property(manglingsOf(body), (mangled) => expect(() => attempt(read, mangled)).not.toThrow()),
      RUNS,
    );
  });
});
