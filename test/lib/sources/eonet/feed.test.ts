import { eonetFeed } from '@lib/sources/eonet/feed';
import { DAY, HOUR } from '@lib/util/time';
import { eonetProvider } from '../../../standins/providers/eonet';
import { feedBench } from '../../../support/feedBench';
import { editing, itWithstandsBadJson } from '../../../support/jsonFeedChecks';

const NOW = Date.UTC(2026, 6, 20, 14, 20);
const WITHOUT_GDACS = { missingSources: new Set(['gdacs']) };
const WATCHING = { watchedIds: new Set(['eonet:EONET_1']) };
const GDACS_FLOOD = 'https://www.gdacs.org/report.aspx?eventtype=FL&eventid=9104001';

const listed = (category, title, more = {}) => ({
  id: 'EONET_1',
  category,
  title,
  lat: 36.2,
  lon: -112.1,
  timeMs: NOW - DAY,
  ...more,
});
const volcano = (more) => listed('volcanoes', 'Taal Volcano, Philippines', { timeMs: NOW - 400 * DAY, ...more });
const square = (x, y) => [
  [x, y],
  [x + 1, y],
  [x + 1, y + 1],
  [x, y + 1],
  [x, y],
];

function setUp(...events) {
  const data = { events };
  return { data, bench: feedBench(eonetFeed, (request) => eonetProvider.answer(data, request), NOW) };
}
const eventFor = async (...record) => (await setUp(listed(...record)).bench.fetch(7, WITHOUT_GDACS))[0];

describe('EONET events', () => {
  it('starts a storm at its first position and places it at its last', async () => {
    const earlier = [{ lat: 12, lon: 179, timeMs: NOW - 9 * DAY, size: 100 }];
    const links = ['https://www.metoc.navy.mil/jtwc/products/wp9926.tcw'];
    const more = { lat: 15, lon: -179, size: 45, unit: 'kts', earlier, links };
    expect(await eventFor('severeStorms', 'Super Typhoon Man-yi', more)).toMatchObject({
      stormName: 'Man-yi',
      lon: -179,
      startedMs: NOW - 9 * DAY,
      activeMs: NOW - DAY,
      severityScore: 40,
      scoreBasis: { agencyWord: undefined },
      measures: { windKmh: 83, peakWindKmh: 185 },
      track: [{ lon: 179 }, { lon: -179 }],
      sourceUrl: 'https://worldview.earthdata.nasa.gov/?e=EONET_1,2026-07-19',
    });
  });

  it.each([
    ['Dragon Bravo Wildfire, Coconino, Arizona', 'Dragon Bravo Fire, Arizona'],
    ['Wildfire 0312 ELK RIDGE (12)~, Coconino, Arizona', 'Elk Ridge Fire, Arizona'],
    ['McKay FIRE Wildfire, Coconino, Arizona', 'McKay Fire, Arizona'],
    ['RIM COMPLEX Incident Complex, Gila, Arizona', 'Rim Complex Fire, Arizona'],
    ['Wildfire in United States 9023255 (Rim Wildfire, Gila, Arizona)', 'Rim Fire, Arizona'],
    ['Wildfire in United States 9023255', 'Wildfire in Arizona, United States'],
    ['Prescribed Fire North Unit, Gila, Arizona', undefined],
    ['Unit 4 Rx Wildfire, Gila, Arizona', undefined],
  ])('reads the fire "%s" as %s', async (given, title) => {
    expect((await eventFor('wildfires', given))?.title).toBe(title);
  });

  it('gives a fire its size and distance in metric', async () => {
    const more = { size: 2500, unit: 'acres', description: '10 Miles NE from TUSAYAN, AZ' };
    expect(await eventFor('wildfires', 'Wildfire Rim, Gila, Arizona', more)).toMatchObject({
      measures: { areaKm2: 10.12 },
      offset: { km: expect.closeTo(16.09), direction: 'NE', from: 'Tusayan' },
    });
  });

  it.each([
    ['latitude first', square(51, 19)],
    ['longitude first', square(19, 51)],
  ])('places a flood copied from GDACS whose corners come %s', async (_, ring) => {
    expect(await eventFor('floods', 'Flood in Poland 9104001', { ring, links: [GDACS_FLOOD] })).toMatchObject({
      title: 'Flood in Poland',
      lat: 51.5,
      lon: 19.5,
      placement: 'area',
      cites: ['gdacs:FL9104001'],
      sourceUrl: GDACS_FLOOD,
    });
  });

  it('centres an outline that crosses the 180th meridian', async () => {
    const ring = square(179.75, -17).map(([lon, lat]) => [lon > 180 ? lon - 360 : lon, lat]);
    expect(await eventFor('floods', 'Fiji Floods', { ring })).toMatchObject({ lat: -16.5, lon: -179.75 });
  });
});

describe('EONET feed', () => {
  itWithstandsBadJson(eonetFeed, eonetProvider, 'events', NOW);

  it('asks for floods only while GDACS is missing, and for volcanoes daily', async () => {
    const { bench } = setUp();
    const extrasAfter = async (waitMs, options) => {
      bench.now += waitMs;
      await bench.fetch(7, { trigger: 'automatic', ...options });
      const [, ...extras] = bench.requests.splice(0);
      return extras.map(({ url }) => url.searchParams.get('category'));
    };
    expect(await extrasAfter(0)).toEqual(['volcanoes']);
    expect(await extrasAfter(HOUR)).toEqual([]);
    expect(await extrasAfter(HOUR, WITHOUT_GDACS)).toEqual(['floods']);
    expect(await extrasAfter(DAY)).toEqual(['volcanoes']);
  });

  it('holds an eruption in every range, and closes it when it leaves the open list', async () => {
    const { bench, data } = setUp(volcano());
    expect(await bench.fetch()).toMatchObject([{ status: 'open', ongoing: true, country: 'Philippines' }]);
    data.events = [];
    expect(await bench.fetch(7, WATCHING)).toMatchObject([{ status: 'closed', ongoing: false }]);
    expect(await bench.fetch()).toEqual([]);
  });

  it('closes no eruption on a list with an unreadable record', async () => {
    const { bench } = setUp(volcano(), volcano({ id: 'EONET_2' }));
    const events = await bench.fetch();
    bench.answer = editing(bench.answer, (reply) => delete reply.events[0]?.geometry);
    expect(await bench.fetch()).toBe(events);
    expect(bench.adapter.data().skipped).toBe(1);
  });

  it('keeps the volcanoes that arrived when the other list fails', async () => {
    const { bench } = setUp(volcano());
    const { answer } = bench;
    bench.answer = (request) => (request.url.searchParams.has('days') ? { status: 500, body: '' } : answer(request));
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'down' });
    expect(bench.adapter.data().events).toHaveLength(1);
  });

  it('follows a watched fire beyond the range until EONET no longer has it', async () => {
    const { bench, data } = setUp(listed('wildfires', 'Wildfire Rim, Gila, Arizona'));
    const [event] = await bench.fetch();
    bench.now += 100 * DAY;
    expect(await bench.fetch(7, WATCHING)).toEqual([event]);
    expect(bench.adapter.withdrew(event)).toBe(false);
    data.events = [];
    expect(await bench.fetch(7, WATCHING)).toEqual([]);
    expect(bench.adapter.withdrew(event)).toBe(true);
  });
});
