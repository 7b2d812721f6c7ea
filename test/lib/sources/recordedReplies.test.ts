import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { countryAt, countryByName } from '@lib/geo/countries';
import { distanceKm } from '@lib/geo/distance';
import { asapFeed } from '@lib/sources/asap/feed';
import { eonetFeed } from '@lib/sources/eonet/feed';
import { firmsFeed } from '@lib/sources/firms/feed';
import { gdacsFeed } from '@lib/sources/gdacs/feed';
import { createHttpClient } from '@lib/sources/http';
import { nwsFeed } from '@lib/sources/nws/feed';
import { usdmFeed } from '@lib/sources/usdm/feed';
import { createWeatherService } from '@lib/sources/weather';
import { DAY, HOUR } from '@lib/util/time';
import { createTransport } from '../../standins/transport';
import { feedBench } from '../../support/feedBench';
import { describeRecorded, recordedBytes, recordedText } from '../../support/recordings';
import { dataOf } from './reliefweb/bench';

function replaying(name) {
  const body = recordedText(name);
  return () => ({ body });
}

describeRecorded('the recorded replies', () => {
  test('of NWS are read whole, stored in under 0.7 MB, and hold nine new alerts among 44 new messages', async () => {
    const nationwideAt = (time) => replaying(`nws/active-nationwide-2025-03-17T${time}Z.json.gz`);
    const bench = feedBench(nwsFeed, nationwideAt('1608'), Date.parse('2025-03-17T16:10Z'));
    const events = await bench.fetch();
    expect(events.length).toBeGreaterThan(200);
    expect(bench.adapter.data().skipped).toBe(0);
    expect(events.filter(({ title }) => !title.includes(' · '))).toEqual([]);
    expect(bench.storedLength()).toBeLessThan(700_000);

    const before = new Set(events.map(({ id }) => id));
    bench.now += HOUR;
    bench.answer = nationwideAt('1709');
    const fresh = (await bench.fetch()).filter(({ id }) => !before.has(id));
    expect(fresh.map(({ id }) => id)).toHaveLength(9);
    expect(fresh.filter(({ type }) => type === 'wildfire')).toMatchObject([{ region: 'Oklahoma', severityScore: 40 }]);
  });

  test('of FIRMS are read to the last row, and the lava of Kilauea is called a hotspot', async () => {
    const benchOn = (name, time) => feedBench(firmsFeed, replaying(`firms/${name}`), Date.parse(time));
    for (const bench of [
      benchOn('viirs-noaa20-global-daily-archive-2023-11-09.csv.gz', '2023-11-09T23:59Z'),
      benchOn('area-api-modis-south-asia-2026-04-07.csv', '2026-04-07T12:00Z'),
      benchOn('area-api-viirs-snpp-british-columbia-2025-04-04.csv', '2025-04-04T12:00Z'),
    ]) {
      const cells = await bench.fetch();
      expect(cells.length).toBeGreaterThan(0);
      expect(new Set(cells.map(({ id }) => id)).size).toBe(cells.length);
      expect(bench.adapter.data().skipped).toBe(0);
    }

    const cells = await benchOn('modis-global-24h-2025-11-24.csv.gz', '2025-11-24T23:00Z').fetch();
    const lava = cells.find((cell) => cell.severityScore === 68 && distanceKm(cell, { lat: 19.41, lon: -155.28 }) < 5);
    expect([lava.title, lava.region]).toEqual([expect.stringMatching(/^Satellite hotspot near /), 'Hawaii']);
  });

  test('of FIRMS at its peak, repeated for 90 days, are stored in under 2 MB', async () => {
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
    expect(bench.storedLength()).toBeLessThan(2_000_000);
  });

  test('of GDACS answer the look-up of a watched alert', async () => {
    for (const [id, file, facts] of [
      ['EQ1567022', 'eventdata-earthquake-2026-09-19.json', { cites: ['usgs:us7000tild'], magnitude: 5.2 }],
      ['WF1028649', 'eventdata-wildfire-2026-06-19.json', { status: 'closed', country: 'China' }],
    ]) {
      const answer = ({ url }) =>
        url.pathname.endsWith('geteventdata') ? { body: recordedText(`gdacs/${file}`) } : { status: 204, body: '' };
      const bench = feedBench(gdacsFeed, answer, Date.UTC(2026, 8, 20));
      expect(await bench.fetch(7, { watchedIds: new Set([`gdacs:${id}`]) })).toMatchObject([facts]);
    }
  });

  test('of EONET put floods with swapped corners in their own countries', async () => {
    const answer = replaying('eonet/floods-swapped-excerpt-2026-09-12.json');
    const events = await feedBench(eonetFeed, answer, Date.UTC(2026, 8, 12)).fetch();
    const countries = events.filter(({ type }) => type === 'flood').map((flood) => countryAt(flood)?.name);
    expect(countries).toEqual(['Indonesia', 'Peru', 'Iran', 'Slovenia', 'Poland']);
  });

  test('of the US Drought Monitor give 24 states, as Alabama leaves and Illinois joins', async () => {
    const csv = recordedText('drought/usdm_all_states_map_2026-11-10.csv');
    const bench = feedBench(usdmFeed, () => ({ body: csv.replace(/^20261110.*/gm, '') }), Date.UTC(2026, 10, 13));
    await bench.fetch();
    bench.answer = () => ({ body: csv });
    const events = await bench.fetch();
    expect(events.filter((event) => event.status === 'open')).toHaveLength(24);
    expect(Object.fromEntries(events.map((event) => [event.sourceId, event]))).toMatchObject({
      AL: { status: 'closed' },
      IL: { startedAt: '2026-11-10T00:00:00.000Z' },
      AR: { measures: { droughtClass: 'Exceptional drought', droughtPercent: 49.53 } },
    });
  });

  test('of ASAP give six dry hotspots among 81 known countries, and none in the live format', async () => {
    const body = recordedBytes('drought/asap_hotspots_repacked_2024-02-02.zip');
    const repacked = feedBench(asapFeed, () => ({ body }), Date.UTC(2023, 11, 11));
    expect((await repacked.fetch()).map((event) => event.sourceId)).toEqual(['AFG', 'DZA', 'ETH', 'MAR', 'SDN', 'TUN']);
    expect(repacked.adapter.data().skipped).toBe(0);

    const [, csv] = Object.entries(unzipSync(body)).find(([name]) => name.endsWith('.csv'));
    const { data } = Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true });
    const codes = new Set(data.map((row) => countryByName(row.asap0_name)?.code));
    expect(codes).not.toContain(undefined);
    expect(codes.size).toBe(81);

    const table = strToU8(recordedText('drought/asap_hotspots_first10_2024-03-25.csv'));
    const live = feedBench(asapFeed, () => ({ body: zipSync({ 'hotspots_ts.csv': table }) }), Date.UTC(2024, 2, 25));
    await live.fetch();
    expect(live.adapter.data()).toMatchObject({ events: [], skipped: 0 });
  });

  test('of ReliefWeb give 14 events and a report from RSS, and a past flood and nine reports from the API', async () => {
    const recorded = (disasters, reports) => (request) => ({
      body: recordedText(`reliefweb/${request.url.pathname.includes('disasters') ? disasters : reports}`),
    });
    const { events, news, skipped } = await dataOf(
      recorded('rss_disasters_2026-07-09.xml', 'rss_updates_excerpt_2026-08-28.xml'),
    );
    const count = (type) => events.filter((event) => event.type === type).length;
    expect([events.length, count('flood'), count('storm'), count('earthquake'), skipped]).toEqual([14, 7, 5, 2, 0]);
    expect(news).toMatchObject([
      { source: 'United Nations', country: 'Nepal', body: expect.stringMatching(/^Highlights\n\n• /) },
    ]);

    const api = await dataOf(
      recorded('api_v1_disaster_25466_2024-08.json', 'api_v1_reports_2022-09-27.json'),
      'approved',
    );
    expect(api.events).toMatchObject([{ type: 'flood', status: 'closed', lat: 12.28, lon: -1.57 }]);
    expect(api.news).toHaveLength(9);
    for (const { body } of api.news) expect(body).not.toMatch(/<\/?[a-z]|&\w+;/i);
  });

  test('of Open-Meteo are read without the time of day, and refused in Fahrenheit', async () => {
    const now = () => Date.UTC(2026, 6, 20, 12);
    function ask(name) {
      const transport = createTransport(replaying(`open-meteo/current-${name}.json`), now);
      const service = createWeatherService(createHttpClient({ now, transport }), now);
      return service.current({ id: 'usgs:one', lat: 38.2, lon: 142.1 }, new AbortController().signal);
    }
    expect(await ask('new-york-metric-2026-02-06')).toMatchObject({
      tempC: -1.4,
      windKmh: 4.8,
      conditionName: 'Overcast',
    });
    await expect(ask('london-night-fahrenheit-2026-05-11')).rejects.toThrow();
  });
});
