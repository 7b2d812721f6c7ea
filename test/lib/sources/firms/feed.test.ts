import fc from 'fast-check';
import { snapshotOf } from '@lib/events/snapshot';
import { firmsFeed } from '@lib/sources/firms/feed';
import { DAY, HOUR } from '@lib/util/time';
import { firmsProvider } from '../../../standins/providers/firms';
import { feedBench } from '../../../support/feedBench';

const NOW = Date.parse('2026-07-20T14:20Z');
const HEADER = 'latitude,longitude,acq_date,acq_time,confidence,frp';

const pixel = (changes = {}) => ({ lat: 20.86, lon: -156.45, powerMw: 100, timeMs: NOW - HOUR, ...changes });
const scores = (cells) => cells.map(({ severityScore }) => severityScore);
const filesAsked = ({ requests }, by) =>
  requests.filter(({ method }) => method === by).map(({ url }) => /csv\/([^_]+)/.exec(url.pathname)[1]);

function setUp(pixels) {
  const working = (request) => firmsProvider.answer({ pixels }, request);
  return { bench: feedBench(firmsFeed, working, NOW), working };
}

const benchOn = (...rows) => feedBench(firmsFeed, () => ({ body: [HEADER, ...rows].join('\n') }), NOW);

describe('a fire cell', () => {
  it('stands at its hottest pixel, scores by it and is named by the nearest town', async () => {
    const cooler = pixel({ lat: 20.861, powerMw: 20, timeMs: NOW - 3 * HOUR });
    const cells = await setUp([
      cooler,
      pixel(),
      pixel({ lon: -156.43, powerMw: 900, confidence: 'low' }),
    ]).bench.fetch();
    expect(cells.map(snapshotOf)).toMatchObject([
      {
        ids: [`firms:${cells[0].sourceId}`],
        source: 'firms',
        type: 'wildfire',
        status: 'open',
        title: 'Satellite hotspot near Kahului',
        region: 'Hawaii',
        country: 'United States',
        lat: 20.86,
        lon: -156.45,
        severityScore: 32,
        severity: 'moderate',
        startedAt: '2026-07-20T11:20:00.000Z',
        activeMs: NOW - HOUR,
        measures: { firePowerMw: 100, detections: 2 },
        stackName: 'hotspots',
      },
    ]);
  });

  it.each([
    [-0.4, 20],
    [329.16, 59],
    [329.17, 60],
    [500, 80],
    [4630, 80],
  ])('of %d MW scores %d', async (powerMw, score) => {
    expect(scores(await setUp([pixel({ powerMw })]).bench.fetch())).toEqual([score]);
  });

  it('is the same in any order of rows, even when its pixels are equally hot', async () => {
    const pixels = [pixel(), pixel({ lat: 20.861 }), pixel({ lat: 20.861, lon: -156.449, timeMs: NOW - 2 * HOUR })];
    for (const rows of [pixels, [...pixels].reverse()]) {
      const cells = await setUp(rows).bench.fetch();
      expect(cells.map(snapshotOf)).toMatchObject([{ lat: 20.861, lon: -156.449, startedMs: NOW - 2 * HOUR }]);
    }
  });

  it('counts a saturated core of low confidence from its edge inward, in any order of rows', async () => {
    const core = (steps, powerMw) => pixel({ lat: 20.86 - steps * 0.008, powerMw, confidence: 'low' });
    // The chain runs through three cells.
    const pixels = [pixel(), ...Array.from({ length: 12 }, (_, step) => core(step + 1, step === 11 ? 600 : 0))];
    for (const rows of [pixels, [...pixels].reverse()])
      expect(scores(await setUp(rows).bench.fetch())).toEqual([80, 32, 20]);
  });

  it('leaves out low confidence that is alone in its pass', async () => {
    const glint = { powerMw: 600, confidence: 'low', timeMs: NOW - 3 * HOUR };
    expect(scores(await setUp([pixel(), pixel(glint), pixel({ ...glint, lat: 20.861 })]).bench.fetch())).toEqual([32]);
  });

  it('keeps its id as it grows, and is another cell on another UTC day', async () => {
    const pixels = [pixel()];
    const { bench } = setUp(pixels);
    const [{ id }] = await bench.fetch();
    pixels.push(pixel({ lat: 20.861, powerMw: 400 }), pixel({ timeMs: Date.parse('2026-07-19T23:59Z') }));
    const cells = await bench.fetch();
    expect(cells.map((cell) => [cell.id, cell.severityScore, cell.measures.detections])).toEqual([
      [id, 68, 2],
      [id.replace('07-20', '07-19'), 32, 1],
    ]);
  });

  it('outlasts two days only if severe or watched, and never 90', async () => {
    const { bench } = setUp([pixel({ lat: 10, powerMw: 0 }), pixel(), pixel({ lat: 30, powerMw: 400 })]);
    const [, watched] = await bench.fetch();
    async function scoresAfter(ms) {
      bench.now = NOW + ms;
      await bench.restart();
      return scores(await bench.fetch(7, { watchedIds: new Set([watched.id]) }));
    }
    expect(await scoresAfter(46 * HOUR)).toEqual([68, 32, 20]);
    expect(await scoresAfter(48 * HOUR)).toEqual([68, 32]);
    expect(await scoresAfter(89 * DAY)).toEqual([68, 32]);
    expect(await scoresAfter(90 * DAY)).toEqual([]);
  });
});

describe('the fire file', () => {
  it('is not downloaded again while unchanged, by a pull or after a relaunch', async () => {
    const { bench } = setUp([pixel()]);
    const cells = await bench.fetch();
    bench.now += 3 * HOUR;
    expect(await bench.fetch(90)).toBe(cells);
    await bench.restart();
    expect(await bench.fetch()).toEqual(cells);
    expect(filesAsked(bench, 'GET')).toEqual(['J2']);
  });

  it.each([{ body: `${HEADER}\n` }, { body: '' }, { body: '<html></html>' }, { status: 404, body: '' }])(
    'comes from the next satellite after %j',
    async (reply) => {
      const { bench, working } = setUp([pixel(), pixel({ lat: 5, confidence: 'low' })]);
      bench.answer = (request) => (request.url.pathname.includes('VIIRS') ? reply : working(request));
      expect(scores(await bench.fetch())).toEqual([32]);
      expect(filesAsked(bench, 'HEAD')).toEqual(['J2', 'J1', 'MODIS']);
    },
  );

  it('is passed over when stale, and not downloaded twice to learn that', async () => {
    const { bench, working } = setUp([pixel()]);
    const stale = { headers: { etag: '"old"' }, body: `${HEADER}\n5,5,2026-07-17,1200,high,450` };
    bench.answer = (request) => (request.url.pathname.includes('J2') ? stale : working(request));
    await bench.fetch();
    expect(scores(await bench.fetch())).toEqual([32]);
    expect(filesAsked(bench, 'GET')).toEqual(['J2', 'J1']);
  });

  it('is taken after all when only a wrong clock made it look stale', async () => {
    const { bench, working } = setUp([pixel()]);
    bench.answer = (request) => working({ ...request, now: NOW });
    bench.now += 400 * DAY;
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'stale' });
    bench.now = NOW;
    expect(scores(await bench.fetch())).toEqual([32]);
  });

  it('is not sought elsewhere when the provider asks for a pause, and the cells stay', async () => {
    const { bench } = setUp([pixel()]);
    const cells = await bench.fetch();
    bench.requests.length = 0;
    bench.answer = () => ({ status: 429, body: '' });
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'busy' });
    expect(bench.requests).toHaveLength(1);
    expect(bench.adapter.data().events).toBe(cells);
  });

  it.each([
    ['l', []],
    ['29', []],
    ['30', [32]],
    ['h', [32]],
  ])('with more columns and a confidence of %s scores %j', async (confidence, expected) => {
    const body = `latitude,longitude,scan,acq_date,acq_time,instrument,confidence,version,frp,daynight
5,5,1.1,2026-07-20,905,MODIS,${confidence},6.1NRT,100,D`;
    expect(scores(await feedBench(firmsFeed, () => ({ body }), NOW).fetch())).toEqual(expected);
  });

  it.each(['0342', '342', '03:42'])('may write a time as %s', async (time) => {
    const [cell] = await benchOn(`5,5,2026-07-20,${time},n,10`).fetch();
    expect(cell.startedAt).toBe('2026-07-20T03:42:00.000Z');
  });

  it.each([
    ',,2026-07-20,0100,n,9',
    '91,5,2026-07-20,0100,n,9',
    '7,7,2027-07-20,0100,n,9',
    '7,7,2026-07-20,0160,n,9',
    '7,7',
  ])('has the row %s skipped and counted', async (row) => {
    const bench = benchOn(row, '5,5,2026-07-20,0100,n,100');
    expect(scores(await bench.fetch())).toEqual([32]);
    expect(bench.adapter.data().skipped).toBe(1);
  });

  it('gives only sound cells and loses no neighbour, whichever field is spoilt', async () => {
    const junk = fc.oneof(
      fc.constantFrom('', ' ', 'null', 'NaN', '-Infinity', '1e300', '181', '2026-13-45', '"', '9'.repeat(100_000)),
      fc.string(),
    );
    await fc.assert(
      fc.asyncProperty(fc.nat(5), junk, async (column, value) => {
        const spoilt = Object.assign(['40', '40', '2026-07-20', '0100', 'n', '9'], { [column]: value });
        const cells = await benchOn(
          '-5,-5,2026-07-20,0100,n,100',
          spoilt.join(),
          '-9,-9,2026-07-20,0100,h,400',
        ).fetch();
        expect(scores(cells)).toEqual(expect.arrayContaining([32, 68]));
        for (const { lat, lon, severityScore, startedAt } of cells) {
          expect([Math.abs(lat) <= 90, Math.abs(lon) <= 180, Math.abs(severityScore - 50) <= 30]).not.toContain(false);
          expect(startedAt).toMatch(/^2026-07-20/);
        }
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});
