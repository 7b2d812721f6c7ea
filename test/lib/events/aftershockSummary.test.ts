import { summariseAftershocks } from '@lib/events/aftershockSummary';
import { HOUR, MINUTE } from '@lib/util/time';
import { NOON, report } from '../../support/events';

const main = report('usgs:main', { magnitude: 7 });
const after = (delayMs, magnitude) => report(`usgs:${delayMs}`, { magnitude, at: NOON + delayMs });

test('aftershocks are counted, and the largest is named', () => {
  const headlineOf = (...quakes) => summariseAftershocks(main, quakes)?.headline;
  expect(headlineOf()).toBeUndefined();
  expect(headlineOf(after(HOUR, 4.2))).toBe('1 aftershock, M 4.2');
  expect(headlineOf(after(HOUR, 4.2), after(2 * HOUR, 5))).toBe('2 aftershocks, the largest M 5.0');
});

test('the chart places each quake by time and magnitude, and is told in words', () => {
  const { chart, chartLabel } = summariseAftershocks(main, [after(HOUR, 5), after(3.5 * HOUR, 4)]);
  expect(chart).toMatchObject({ top: 'M 7.0', bottom: 'M 3.0', end: '4h later', isThinned: false });
  expect(chart.marks.map(({ x, y }) => `${x}, ${y}`)).toEqual(['0, 1', '0.25, 0.5', '0.875, 0.25']);
  expect(chartLabel).toMatch(/from the M 7.0 main shock to 4h later\. The largest aftershock, M 5.0, came 1h later/);
});

test('an aftershock as large as its main shock is drawn as high', () => {
  expect(summariseAftershocks(main, [after(MINUTE, 7)]).chart.marks.map(({ y }) => y)).toEqual([1, 1]);
});

test('hundreds make a few dozen marks, the largest among them, and are all listed', () => {
  const quakes = Array.from({ length: 900 }, (_, index) =>
    after((index + 1) * 7 * MINUTE, index === 431 ? 6.6 : 4 + (index % 13) / 10),
  );
  const { chart, largestFirst } = summariseAftershocks(main, quakes);
  expect(chart).toMatchObject({ end: '5d later', isThinned: true });
  expect(chart.marks.length).toBeLessThan(40);
  expect(chart.marks.map(({ quake }) => quake)).toContain(quakes[431]);
  expect([largestFirst.length, largestFirst[0]]).toEqual([900, quakes[431]]);
});
