import { aftershocksOf, mainShockOf } from '@lib/events/aftershocks';
import { DAY, HOUR, SECOND } from '@lib/util/time';
import { NOON, north, report } from '../../support/events';

const quake = (id, magnitude, km, afterMs, facts) =>
  report(`usgs:${id}`, { magnitude, at: NOON + afterMs, ...north(km), ...facts });

test.each([
  ['at the far end of a great rupture', 8.8, quake('b', 5, 550, HOUR), true],
  ['beyond it', 8.8, quake('b', 5, 800, HOUR), false],
  ['near an M 6', 6, quake('b', 4, 60, 80 * DAY), true],
  ['far from an M 6', 6, quake('b', 4, 70, HOUR), false],
  ['long after an M 4', 4, quake('b', 3, 5, 45 * DAY), false],
  ['before it', 6, quake('b', 4, 5, -HOUR), false],
  ['that is larger', 6, quake('b', 6.1, 5, HOUR), false],
  ['that is another network’s report of it', 6, quake('b', 5.9, 5, 3 * SECOND), false],
  ['of no magnitude', 6, quake('b', undefined, 5, HOUR), false],
  ['placed only by country', 6, quake('b', 5, 5, HOUR, { placement: 'country' }), false],
])('whether a quake %s is an aftershock', (_, magnitude, other, isAftershock) => {
  const main = quake('a', magnitude, 0, 0);
  expect(aftershocksOf(main, [main, other])).toEqual(isAftershock ? [other] : []);
  expect(mainShockOf(other, [main, other])).toBe(isAftershock ? main : undefined);
});

test('each aftershock belongs to the largest quake before it, and they come oldest first', () => {
  const [fore, early, main] = [quake('a', 7.4, 20, -9 * DAY), quake('b', 5, 30, -DAY), quake('c', 8.8, 0, 0)];
  const [large, small] = [quake('d', 6.9, 50, HOUR), quake('e', 5, 40, 2 * HOUR)];
  const quakes = [small, main, early, large, fore];
  expect([fore, main, large].map((each) => aftershocksOf(each, quakes))).toEqual([[early], [large, small], []]);
  expect([early, main, small].map((each) => mainShockOf(each, quakes))).toEqual([fore, undefined, main]);
});

test('a copy from before a revision keeps its aftershocks', () => {
  const after = quake('b', 5, 10, HOUR);
  expect(aftershocksOf(quake('a', 8, 0, 0), [quake('a', 8.8, 5, SECOND), after])).toEqual([after]);
});
