import { buildSearchIndex, searchEvents } from '@lib/catalog/search';
import { describeStack, foldIntoStacks, isStack, openStacks } from '@lib/events/stacks';
import { report } from '../../support/events';

describe('search', () => {
  const events = [
    report('usgs:honshu', { title: 'M 5.0 · Off Honshu', lat: 38.3, lon: 142 }),
    report('usgs:ridgecrest', { title: 'M 3.0 · Ridgecrest', lat: 35.6, lon: -117.7 }),
    report('gdacs:paulo', { type: 'flood', title: 'Flood in São Paulo', lat: -23.5, lon: -46.6 }),
    report('usgs:vrancea', { lat: 45.7, lon: 26.6 }),
    report('gdacs:muscat', { type: 'storm', lat: 23.5, lon: 58.4 }),
    report('gdacs:horn', { type: 'drought', lat: 1, lon: 38, footprint: { countries: ['KE', 'SO'] } }),
  ];

  test.each([
    ['Japan', ['honshu']],
    ['  CALIFORNIA ', ['ridgecrest']],
    ['usa', ['ridgecrest']],
    ['sao   paulo', ['paulo']],
    ['paulo, brazil', ['paulo']],
    ['oman', ['muscat']],
    ['somalia', ['horn']],
    ['crest', ['ridgecrest']],
    ['atlantis', []],
    ['(.*', []],
  ])('%j finds %j', async (query, expected) => {
    expect(searchEvents(await buildSearchIndex(events), query).map(({ sourceId }) => sourceId)).toEqual(expected);
  });
});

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
