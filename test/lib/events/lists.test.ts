import { describeStack, foldIntoStacks, isStack, openStacks } from '@lib/events/stacks';
import { report } from '../../support/events';

describe('stacks', () => {
  const warnings = (count, facts = {}) =>
    Array.from({ length: count }, (_, index) =>
      report(`nws:${facts.status ?? facts.score ?? ''}${index}`, {
        score: 75,
        stackName: 'Flood Warnings',
        country: 'United States',
        region: 'Texas',
        ...facts,
      }),
    );
  const shape = (entries) => entries.map((entry) => (isStack(entry) ? entry.members.length : entry.source));
  const quake = report('usgs:a', { score: 75 });

  test('five look-alikes fold where the best would stand, and open in place', () => {
    const [best, ...rest] = warnings(5);
    const folded = foldIntoStacks([best, quake, ...rest]);
    expect(shape(folded)).toEqual([5, 'usgs']);
    expect(describeStack(folded[0])).toEqual({ title: '5 Flood Warnings', places: 'Texas' });
    expect(openStacks(folded, [folded[0].id])).toEqual([folded[0], best, ...rest, quake]);
  });

  test('four keep their own places in the ranking', () => {
    const [best, ...rest] = warnings(4);
    expect(foldIntoStacks([best, quake, ...rest])).toEqual([best, quake, ...rest]);
  });

  test('another band or status is another stack', () => {
    expect(
      shape(foldIntoStacks([...warnings(5), ...warnings(6, { status: 'closed' }), ...warnings(7, { score: 50 })])),
    ).toEqual([5, 6, 7]);
  });
});
