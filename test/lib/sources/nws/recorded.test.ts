import { nwsFeed } from '@lib/sources/nws/feed';
import { HOUR } from '@lib/util/time';
import { feedBench } from '../../../support/feedBench';
import { describeRecorded, recordedText } from '../../../support/recordings';

const nationwideAt = (time) => () => ({ body: recordedText(`nws/active-nationwide-2025-03-17T${time}Z.json.gz`) });
const setUp = () => feedBench(nwsFeed, nationwideAt('1608'), Date.parse('2025-03-17T16:10Z'));

describeRecorded('recorded NWS alerts', () => {
  it('reads the busiest list whole and stores it in under 0.7 MB', async () => {
    const bench = setUp();
    const events = await bench.fetch();
    expect(events.length).toBeGreaterThan(200);
    expect(bench.adapter.data().skipped).toBe(0);
    expect(events.filter(({ title }) => !title.includes(' · '))).toEqual([]);
    expect([...bench.store.values.values()].join('').length).toBeLessThan(700_000);
  });

  it('finds only nine new alerts an hour later, though 44 messages have new ids', async () => {
    const bench = setUp();
    const before = new Set((await bench.fetch()).map(({ id }) => id));
    bench.now += HOUR;
    bench.answer = nationwideAt('1709');
    const fresh = (await bench.fetch()).filter(({ id }) => !before.has(id));
    expect(fresh.map(({ id }) => id)).toHaveLength(9);
    expect(fresh.filter(({ type }) => type === 'wildfire')).toMatchObject([{ region: 'Oklahoma', severityScore: 40 }]);
  });
});
