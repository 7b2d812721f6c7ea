import { blocksOf } from '@lib/catalog/teletype';

test('a bulletin is split into headings, rewrapped prose and tables that keep their columns', () => {
  const text =
    'OUTLOOK\n-------\n \n  * WAVES MAY REACH\n    THE COAST.\n  * STAY AWAY.\n\n    PLACE      TIME\n    HILO       0420\n';
  expect(blocksOf(text)).toEqual([
    { kind: 'heading', text: 'OUTLOOK' },
    { kind: 'prose', text: '* WAVES MAY REACH THE COAST.\n* STAY AWAY.' },
    { kind: 'table', text: 'PLACE      TIME\nHILO       0420' },
  ]);
});

test.each([
  ['SITE        AREA     POSITION      ETA(UTC)', 'SITE', 'AREA POSITION', 'ETA(UTC)'],
  ['PORT ONE    CHILE    33.0S  71.6W   0048 01/07', 'PORT ONE', 'CHILE 33.0S 71.6W', '0048 01/07'],
  ['AGAT        GUAM     13.4N 144.7E    105 PM 01/07', 'AGAT', 'GUAM 13.4N 144.7E', '105 PM 01/07'],
  ['Seaside     Oregon      355 PM.  PST. January 7.', 'Seaside', 'Oregon', '355 PM. PST. January 7.'],
])('an arrival has its time beside its place, and loses no word: %s', (line, ...expected) => {
  const [{ rows }] = blocksOf(`    ${line}\n    ----------\n`);
  expect(rows.map(({ place, details, time }) => [place, details.join(' '), time])).toEqual([expected]);
});

test('labelled values wrap as a list', () => {
  expect(blocksOf('  * DEPTH      20 KM\n  * LOCATION   FAR OUT AT SEA')).toEqual([
    { kind: 'prose', text: '* DEPTH: 20 KM\n* LOCATION: FAR OUT AT SEA' },
  ]);
});
