import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { asapFeed } from '@lib/sources/asap/feed';
import { DAY } from '@lib/util/time';
import { asapProvider } from '../../../standins/providers/asap';
import { feedBench } from '../../../support/feedBench';

const NOW = Date.UTC(2026, 6, 20);
const monthOf = (monthsAgo) => Date.UTC(2026, 5 - monthsAgo, 11);
const row = (country, monthsAgo, level, facts = {}) => ({
  country,
  dateMs: monthOf(monthsAgo),
  level,
  comment: 'Poor rainfall; "very" thin pasture.',
  provincesWarned: 2,
  ...facts,
});
const serving =
  (...rows) =>
  (request) =>
    asapProvider.answer({ rows }, request);
const zipped = (csv) => () => ({ body: zipSync({ 'hotspots_ts.csv': strToU8(csv) }) });
const benchFor = (answer, now = NOW) => feedBench(asapFeed, answer, now);
const methodsUsed = (bench) => bench.requests.map((request) => request.method);

async function withKenya() {
  const bench = benchFor(serving(row('Kenya', 1, 'Hotspot')));
  await bench.fetch();
  return bench;
}

describe('the ASAP feed', () => {
  it('reports a dry hotspot from the start of its unbroken run', async () => {
    const levels = ['Major hotspot', 'Hotspot', 'No hotspot', 'Hotspot'];
    const rows = levels.map((level, monthsAgo) => row('C. African Rep.', monthsAgo, level)).reverse();
    expect(await benchFor(serving(...rows)).fetch()).toMatchObject([
      {
        id: 'asap:CAF',
        type: 'drought',
        title: 'Crop and pasture stress in the Central African Republic',
        description: 'Poor rainfall; "very" thin pasture.',
        startedMs: monthOf(1),
        activeMs: monthOf(0),
        ongoing: true,
        placement: 'country',
        footprint: { countries: ['CF'] },
        measures: { droughtClass: 'Major hotspot' },
      },
    ]);
  });

  it('reads a table with commas, whose comments hold commas and line breaks', async () => {
    const csv = [
      'asap0_id,asap0_name,date,hs_code,comment,g1_w_any',
      '7,Zambia,2026-06-11,2,"Maize, millet and beans\nare lost to drought.",5',
      '8,Malawi,2026-06-11,0,,0',
    ].join('\r\n');
    expect(await benchFor(zipped(csv)).fetch()).toMatchObject([
      { id: 'asap:ZMB', description: 'Maize, millet and beans are lost to drought.' },
    ]);
  });

  it('leaves out what is unassessed, not dry, unwarned or old, and counts an unknown country', async () => {
    const bench = benchFor(
      serving(
        row('Mali', 0, 'Not assessed'),
        row('Chad', 0, 'Hotspot', { comment: 'Floods and conflict.' }),
        row('Niger', 0, 'Hotspot', { provincesWarned: 0 }),
        row('Kenya', 1, 'Hotspot'),
        row('Atlantis', 0, 'Hotspot'),
      ),
    );
    expect(await bench.fetch()).toEqual([]);
    expect(bench.adapter.data().skipped).toBe(1);
  });

  it.each([
    ['closed', 'is no hotspot', row('Kenya', 0, 'No hotspot')],
    ['open', 'is not assessed', row('Kenya', 0, 'Not assessed')],
    ['open', 'is missing', row('Mali', 0, 'No hotspot')],
    ['open', 'is a hotspot in other words', row('Kenya', 0, 'Hotspot', { comment: 'No change.' })],
  ])('has a drought %s when its country %s a month later', async (status, _, latest) => {
    const bench = await withKenya();
    bench.answer = serving(latest);
    expect(await bench.fetch()).toMatchObject([{ id: 'asap:KEN', status }]);
    expect(methodsUsed(bench)).toEqual(['GET', 'HEAD', 'GET']);
  });

  it('does not download an unchanged archive again, even after a relaunch', async () => {
    const bench = benchFor(serving(...asapProvider.sample(NOW).rows));
    expect(await bench.fetch()).toHaveLength(3);
    await bench.restart();
    const { events } = bench.adapter.data();
    expect(await bench.fetch()).toBe(events);
    expect(methodsUsed(bench)).toEqual(['GET', 'HEAD']);
  });

  it('downloads again an edition that it could not read', async () => {
    const answer = serving(row('Kenya', 0, 'Hotspot'));
    const bench = benchFor((request) => ({ ...answer(request), body: '' }));
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'unreadable' });
    bench.answer = answer;
    expect(await bench.fetch()).toHaveLength(1);
  });

  it('drops an assessment over 120 days old and says so, and recovers if the clock was wrong', async () => {
    const bench = await withKenya();
    bench.now = monthOf(1) + 121 * DAY;
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'stale' });
    expect(bench.adapter.data().events).toEqual([]);
    bench.now = NOW;
    expect(await bench.fetch()).toMatchObject([{ id: 'asap:KEN', status: 'open' }]);
  });

  it('loads the neighbour of a spoiled row', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(4),
        fc.constantFrom('', 'null', '-1', '1e999', '2099-01-11', '"', 'x'.repeat(100_000)),
        async (column, junk) => {
          const spoiled = ['Mali', '2026-06-11', '1', 'Drought.', '3'].fill(junk, column, column + 1);
          const csv = [
            'asap0_name;date;hs_code;comment;g1_w_any',
            spoiled.join(';'),
            'Kenya;2026-06-11;1;Drought.;3',
          ].join('\n');
          expect(await benchFor(zipped(csv)).fetch()).toMatchObject([{ id: 'asap:KEN', description: 'Drought.' }]);
        },
      ),
      { seed: 16 },
    ));
});
