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
