import { firmsFeed } from '@lib/sources/firms/feed';
import { nwsFeed } from '@lib/sources/nws/feed';
import { DAY, HOUR } from '@lib/util/time';
import { firmsProvider } from '../../standins/providers/firms';
import { nwsProvider } from '../../standins/providers/nws';
import { seededRandom } from '../../standins/providers/random';
import { NOON } from '../../support/events';
import { feedBench } from '../../support/feedBench';

test('250 long weather alerts are stored in under 0.7 MB', async () => {
  const alerts = Array.from({ length: 250 }, (_, index) => ({
    event: 'Flood Warning',
    severity: 'Severe',
    vtec: `KMEG.FL.W.${1000 + index}`,
    counties: ['47157 Shelby, TN', '47167 Tipton, TN', '05035 Crittenden, AR'],
    sentMs: NOON - HOUR,
    description: `The river at gauge ${index} is over its banks and still rising. `.repeat(25),
    instruction: 'Keep off flooded roads. '.repeat(12),
  }));
  const bench = feedBench(nwsFeed, (request) => nwsProvider.answer({ alerts }, request), NOON);
  expect(await bench.fetch()).toHaveLength(250);
  expect(bench.storedLength()).toBeLessThan(700_000);
});

test('90 days of a peak fire season are stored in under 2 MB', async () => {
  const random = seededRandom(90);
  const bench = feedBench(firmsFeed, undefined, NOON);
  const scattered = (length, leastMw) =>
    Array.from({ length }, () => ({
      lat: random() * 120 - 60,
      lon: random() * 360 - 180,
      powerMw: leastMw + random() * 200,
      timeMs: bench.now - HOUR,
    }));
  let cells;
  for (let day = 0; day < 90; day++, bench.now += DAY) {
    // Cool pixels are gone within days, so the early files can do without them.
    const pixels = [...scattered(100, 400), ...scattered(day < 85 ? 0 : 12_000, 1)];
    bench.answer = (request) => firmsProvider.answer({ pixels }, request);
    cells = await bench.fetch();
  }
  expect(cells.length).toBeGreaterThan(25_000);
  expect(bench.storedLength()).toBeLessThan(2_000_000);
});
