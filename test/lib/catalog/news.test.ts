import { findNews } from '@lib/catalog/news';
import { newsOfThread } from '@lib/tsunami/news';
import { hawaii, thread } from '../../support/bulletins';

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
