import { leadingPageOf, tsunamiEvent } from '@lib/tsunami/event';
import { levelsInForce } from '@lib/tsunami/overview';
import { alert, messages, thread, threat } from './coast/messages';

test('places with no forecast height are not listed under the lowest height', () => {
  const coasts = [...threat(['Chile'], { band: '0.3-1' }).coasts, ...threat(['Japan']).coasts];
  const groups = levelsInForce(messages(thread('WEPA40', { coasts })));
  expect(groups.map((group) => group.flatMap(({ places }) => places))).toEqual([['Chile'], ['Japan']]);
});

test('a center’s credit leads to its own bulletin, and the event to the highest level', () => {
  const event = tsunamiEvent([
    thread('WEHW40', { ...alert('watch', 'Hawaii'), url: 'https://example.org/watch' }),
    { ...thread('WEAK51', { ...alert('warning', 'Oregon'), url: 'https://example.org/warning' }), center: 'ntwc' },
  ]);
  expect([event.source, leadingPageOf(event), event.sourceUrl]).toEqual([
    'ptwc',
    'https://example.org/watch',
    'https://example.org/warning',
  ]);
});
