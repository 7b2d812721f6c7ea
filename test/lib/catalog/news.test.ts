import { currentNews, findNews, newsShareMessage, searchNews } from '@lib/catalog/news';
import { newsOfThread } from '@lib/tsunami/news';
import { hawaii, thread } from '../../support/bulletins';
import { NOON } from '../../support/events';

const cancellation = { kind: 'ended', instruction: 'Stay out until officials say so.\nMind the currents.' };
const newest = newsOfThread(
  thread('WEHW40', [hawaii('watch'), { ...hawaii('warning'), text: 'WARNING' }, cancellation]),
  'metric',
);

test('a bulletin is found with those before and after it', () => {
  const numbers = [newest, ...newest.earlier].map(({ id }) => {
    const { earlier, item, next } = findNews([newest], id);
    return [earlier[0]?.number, item.number, next?.number];
  });
  expect(numbers).toEqual([
    [2, 3, undefined],
    [1, 2, 3],
    [undefined, 1, 2],
  ]);
});

test('a bulletin keeps the center’s instruction, and is given no advice of the app’s', () => {
  expect(newest.instruction).toBe('• Stay out until officials say so.\n• Mind the currents.');
  expect(newest.earlier[0]).toMatchObject({ body: 'Tsunami Warning:\n• Hawaii', instruction: undefined });
});

test('an ending that came without its text points to the center’s instructions', () => {
  const { body } = newsOfThread(thread('WEHW40', [{ kind: 'ended' }]), 'metric');
  expect(body).toMatch(/instructions did not reach this device\. Open the original/);
});

const item = (id, facts) => ({
  id,
  kind: 'report',
  title: 'Update',
  body: '',
  source: 'OCHA',
  publishedAt: new Date(NOON).toISOString(),
  url: 'https://example.org/a',
  ...facts,
});

test('news leaves out hidden types, and follows the units', () => {
  const items = [
    item('quake', { hazard: 'earthquake', body: '8 km', imperialBody: '5 mi' }),
    item('flood', { hazard: 'flood', body: 'Water' }),
    item('health', { body: 'Clinics' }),
  ];
  const bodiesIn = (units) =>
    currentNews(items, [], { dayRange: 7, enabledTypes: ['earthquake'], units }, NOON).map(({ body }) => body);
  expect(bodiesIn('metric')).toEqual(['8 km', 'Clinics']);
  expect(bodiesIn('imperial')).toEqual(['5 mi', 'Clinics']);
});

test.each([
  ['  ', ['rain', 'ash']],
  ['Floods in COTE D’IVOIRE', ['rain']],
  ['ivory coast', ['rain']],
  ['volcanoes', ['ash']],
  ['unic', ['ash']],
  ['shelters', ['ash']],
  ['oman', []],
])('a search of the news for "%s" finds %j', (query, ids) => {
  const items = [
    item('rain', { hazard: 'flood', country: 'Romania, Ghana and 2 more', countries: ['RO', 'GH', 'CI', 'TG'] }),
    item('ash', { hazard: 'volcano', source: 'UNICEF', body: 'One shelter is open.' }),
  ];
  expect(searchNews(items, query).map(({ id }) => id)).toEqual(ids);
});

test('a shared item has its publisher, date and link, and says if it has been replaced', () => {
  expect(newsShareMessage(findNews([item('a')], 'a'))).toMatch(
    /^Update\. OCHA, Jan 7, 2027, 12:00\sPM UTC\.\nhttps:\/\/example\.org\/a$/,
  );
  expect(newsShareMessage(findNews([newest], newest.earlier[0].id))).toContain(
    'A later bulletin has replaced this one.',
  );
});
