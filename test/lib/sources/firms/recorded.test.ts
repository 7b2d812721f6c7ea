import { distanceKm } from '@lib/geo/distance';
import { firmsFeed } from '@lib/sources/firms/feed';
import { DAY } from '@lib/util/time';
import { feedBench } from '../../../support/feedBench';
import { describeRecorded, recordedText } from '../../../support/recordings';

function benchOn(name, time) {
  const body = recordedText(`firms/${name}`);
  return feedBench(firmsFeed, () => ({ body }), Date.parse(time));
}

describeRecorded('recorded FIRMS files', () => {
  it.each([
    ['viirs-noaa20-global-daily-archive-2023-11-09.csv.gz', '2023-11-09T23:59Z'],
    ['area-api-modis-south-asia-2026-04-07.csv', '2026-04-07T12:00Z'],
    ['area-api-viirs-snpp-british-columbia-2025-04-04.csv', '2025-04-04T12:00Z'],
  ])('reads every row of %s', async (name, time) => {
    const bench = benchOn(name, time);
    const cells = await bench.fetch();
    expect(cells.length).toBeGreaterThan(0);
    expect(new Set(cells.map(({ id }) => id)).size).toBe(cells.length);
    expect(bench.adapter.data().skipped).toBe(0);
  });

  it('calls the lava of Kilauea heat', async () => {
    const cells = await benchOn('modis-global-24h-2025-11-24.csv.gz', '2025-11-24T23:00Z').fetch();
    const lava = cells.find((cell) => cell.severityScore === 68 && distanceKm(cell, { lat: 19.41, lon: -155.28 }) < 5);
    expect([lava.title, lava.region]).toEqual([expect.stringMatching(/^Heat seen near /), 'Hawaii']);
  });

  it('stores 90 peak days in under 2 MB', async () => {
    const [header, ...rows] = recordedText('firms/modis-global-24h-peak-season-2023-08-02.csv.gz').split('\n');
    const peakDay = rows.filter((row) => row.includes('2023-08-01'));
    // Cool pixels are gone within days, so the early files can do without them.
    const hotPixels = peakDay.filter((row) => row.split(',').at(-2) > 200);
    const bench = feedBench(firmsFeed, undefined, Date.parse('2023-08-01T23:59Z'));
    for (let day = 0; day < 90; day++, bench.now += DAY) {
      const body = [header, ...(day < 85 ? hotPixels : peakDay)]
        .join('\n')
        .replaceAll('2023-08-01', new Date(bench.now).toISOString().slice(0, 10));
      bench.answer = () => ({ body });
      await bench.fetch();
    }
    expect(bench.adapter.data().events.length).toBeGreaterThan(25_000);
    expect([...bench.store.values.values()].join('').length).toBeLessThan(2_000_000);
  });
});
