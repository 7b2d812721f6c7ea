import fc from 'fast-check';
import { usdmFeed } from '@lib/sources/usdm/feed';
import { DAY } from '@lib/util/time';
import { usdmProvider } from '../../../standins/providers/usdm';
import { feedBench } from '../../../support/feedBench';

const NOW = Date.UTC(2026, 6, 20, 14, 20);
const mapOf = (weeksAgo) => Date.UTC(2026, 6, 14) - weeksAgo * 7 * DAY;
const row = (state, weeksAgo, severe, worse = {}) => ({ state, mapMs: mapOf(weeksAgo), severe, ...worse });
const serving =
  (...rows) =>
  (request) =>
    usdmProvider.answer({ rows }, request);
const benchFor = (answer) => feedBench(usdmFeed, answer, NOW);
const table =
  (...lines) =>
  () => ({ body: ['MapDate,StateAbbreviation,D2,D3,D4', ...lines].join('\n') });

async function withTexas() {
  const bench = benchFor(serving(row('TX', 1, 40)));
  const [texas] = await bench.fetch();
  return { bench, texas };
}

describe('the US Drought Monitor feed', () => {
  it('asks for 98 days of every state as CSV, whatever the day range', async () => {
    const bench = benchFor(serving(...usdmProvider.sample(NOW).rows));
    expect(await bench.fetch(7)).toHaveLength(8);
    const [{ url, headers }] = bench.requests;
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      startdate: '4/13/2026',
      enddate: '7/20/2026',
      statisticsType: '1',
    });
    expect(url.searchParams.get('aoi').split(',')).toHaveLength(51);
    expect(headers.accept).toBe('text/csv');
  });

  it('reports a state with a tenth of its area in severe drought, from the start of its unbroken run', async () => {
    const texas = [
      row('TX', 1, 10),
      row('TX', 3, 50),
      row('TX', 0, 40, { extreme: 12.4, exceptional: 3 }),
      row('TX', 2, 9),
    ];
    expect(await benchFor(serving(...texas, row('OH', 0, 9.99), row('OH', 1, 30))).fetch()).toMatchObject([
      {
        id: 'usdm:TX',
        title: 'Drought in Texas',
        description:
          'The map of 14 July 2026 has 40% of Texas in severe drought or worse, 12% in extreme drought or worse and 3% in exceptional drought. Severe drought has covered 10% or more of it since 7 July 2026.',
        startedMs: mapOf(1),
        activeMs: mapOf(0),
        ongoing: true,
        placement: 'state',
        footprint: { state: 'TX' },
        measures: { droughtClass: 'Extreme drought', droughtPercent: 12.4 },
        scoreBasis: { agencyWord: 'U.S. Drought Monitor class: extreme drought' },
        severityScore: 40,
        stackName: 'US states in drought',
      },
    ]);
  });

  it('names the worst class that covers a tenth of the state', async () => {
    const [{ measures }] = await benchFor(table('20260714,NM,81.20,55.05,31.47')).fetch();
    expect(measures).toMatchObject({ droughtClass: 'Exceptional drought', droughtPercent: 31.47 });
  });

  it('remembers a start that has slid out of the window', async () => {
    const { bench } = await withTexas();
    bench.answer = serving(row('TX', 0, 40));
    expect(await bench.fetch()).toMatchObject([
      { startedMs: mapOf(1), description: expect.stringContaining('since at least 7 July') },
    ]);
  });

  it('closes a state that leaves drought, and lets it go after 90 days unless it is watched', async () => {
    const { bench, texas } = await withTexas();
    bench.answer = serving(row('TX', 0, 2), row('TX', 1, 40));
    expect(await bench.fetch()).toMatchObject([{ id: texas.id, status: 'closed', ongoing: false, activeMs: mapOf(0) }]);
    bench.now += 90 * DAY;
    expect(await bench.fetch(7, { watchedIds: new Set([texas.id]) })).toHaveLength(1);
    expect(await bench.fetch()).toEqual([]);
    expect(bench.adapter.withdrew(texas)).toBe(true);
  });

  it.each([
    ['is missing', table('20260714,OH,0,0,0')],
    ['is blank', table('20260714,OH,0,0,0', '20260714,TX,,,')],
    ['is cut short', table('20260714,OH,0,0,0', '20260714,TX,4')],
    ['comes from an older map', table('20260630,TX,0,0,0')],
  ])('leaves a state open when its row %s', async (_, answer) => {
    const { bench, texas } = await withTexas();
    bench.answer = answer;
    expect(await bench.fetch()).toEqual([texas]);
    expect(bench.adapter.withdrew(texas)).toBe(false);
  });

  it.each(['', '[]', '<html>Sign in</html>', table()().body])('fails on %j and keeps its events', async (body) => {
    const { bench, texas } = await withTexas();
    bench.answer = () => ({ body });
    await expect(bench.fetch()).rejects.toThrow();
    expect(bench.adapter.data().events).toEqual([texas]);
  });

  it('rebuilds nothing for the same figures saved another way', async () => {
    const { bench } = await withTexas();
    await bench.restart();
    const { events } = bench.adapter.data();
    bench.answer = () => ({ body: '\uFEFFd4;D3;D2;stateAbbreviation;MapDate\r\n\r\n0;0;"40,00"; tx ;2026-07-07\r\n' });
    expect(await bench.fetch()).toBe(events);
  });

  it('skips and counts a spoiled row, and loads its neighbour', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(4),
        fc.constantFrom('', 'null', 'NaN', '-1', '100.01', '1e999', '0x20', '20990101', 'ZZ', '9'.repeat(100_000)),
        async (column, junk) => {
          const spoiled = ['20260714', 'TX', '40', '5', '0'].fill(junk, column, column + 1);
          const bench = benchFor(table(spoiled.join(), '20260714,UT,30,0,0'));
          expect(await bench.fetch()).toMatchObject([{ id: 'usdm:UT' }]);
          expect(bench.adapter.data().skipped).toBe(1);
        },
      ),
      { seed: 15 },
    ));
});
