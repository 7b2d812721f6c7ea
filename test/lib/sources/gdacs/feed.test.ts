import { gdacsFeed } from '@lib/sources/gdacs/feed';
import { DAY, HOUR, SECOND } from '@lib/util/time';
import { gdacsProvider } from '../../../standins/providers/gdacs';
import { feedBench } from '../../../support/feedBench';
import { editing, itWithstandsBadJson } from '../../../support/jsonFeedChecks';

const NOW = Date.UTC(2026, 6, 20, 14, 20);
const DOWN = { status: 503, body: '' };

const alert = (type, id, more = {}) => ({ type, id, level: 'Green', lat: 15, lon: 121, fromMs: NOW - DAY, ...more });
const watching = (id) => ({ watchedIds: new Set([`gdacs:${id}`]) });
const sourceIds = (events) => events.map(({ sourceId }) => sourceId).sort();
const byId = (events) => Object.fromEntries(events.map((event) => [event.id, event]));

function setUp(...alerts) {
  const data = { alerts };
  const answer = (request) => gdacsProvider.answer(data, request);
  const bench = feedBench(gdacsFeed, answer, NOW);
  const fail = (part, reply) =>
    (bench.answer = (request) => (request.url.href.includes(part) ? reply : answer(request)));
  return { data, bench, fail };
}
const eventFor = async (type, more) => (await setUp(alert(type, 1, more)).bench.fetch())[0];

describe('GDACS alerts', () => {
  it('maps a quake, reading its zoneless time as UTC', async () => {
    const more = { level: 'Red', size: 7.1, depthKm: 18.5, country: 'Philippines', glide: 'EQ-2026-000083-PHL' };
    expect(await eventFor('EQ', more)).toMatchObject({
      id: 'gdacs:EQ1',
      title: expect.stringMatching(/^M 7\.1 · .+, Philippines$/),
      startedMs: NOW - DAY,
      magnitude: 7.1,
      depthKm: 18.5,
      severityScore: 90,
      glide: 'EQ-2026-000083',
      footprint: { countries: ['PH'] },
    });
  });

  it('maps a cyclone, and says when its latest update is lower', async () => {
    expect(
      await eventFor('TC', { name: 'MAN-YI-26', size: 231.48, level: 'Red', episodeLevel: 'Orange' }),
    ).toMatchObject({
      title: 'Typhoon Man-yi',
      stormName: 'Man-yi',
      measures: { peakWindKmh: 231 },
      scoreBasis: { agencyWord: 'GDACS Red alert, now Orange' },
    });
  });

  it.each([
    ['TC', { name: 'NORA-26', size: 90 }, 'Tropical Storm Nora', 'point'],
    ['TC', { name: 'NORA-26', size: 150, lon: -110 }, 'Hurricane Nora', 'point'],
    ['FL', { country: 'Philippines' }, 'Flood in the Philippines', 'area'],
    ['DR', { country: 'Kenya, , Somalia, Ethiopia, Uganda, Sudan' }, 'Drought in Kenya, Somalia and 3 more', 'area'],
    ['VO', { name: 'TAAL', country: 'Philippines' }, 'Taal Volcano, Philippines', 'point'],
    ['WF', { country: 'Australia', lat: -27, lon: 151 }, 'Wildfire in Queensland, Australia', 'point'],
  ])('titles a %s with %j', async (type, more, title, placement) => {
    expect(await eventFor(type, more)).toMatchObject({ title, placement, severityScore: 30 });
  });

  it.each([
    ['TC', 'closed'],
    ['FL', 'closed'],
    ['WF', 'closed'],
    ['VO', 'closed'],
    ['DR', 'open'],
    ['EQ', 'open'],
  ])('reads a %s that is not current as %s', async (type, status) => {
    expect((await eventFor(type, { current: false })).status).toBe(status);
  });

  it('gathers countries from all three fields that hold them', async () => {
    const { bench } = setUp(alert('DR', 1, { country: 'Kenya, Somalia' }));
    const more = { affectedcountries: [{ iso2: 'ET' }, { iso2: 'KE' }], iso3: 'UGA' };
    bench.answer = editing(bench.answer, ({ features }) => Object.assign(features[0].properties, more));
    expect(await bench.fetch()).toMatchObject([{ footprint: { countries: ['ET', 'KE', 'SO', 'UG'] } }]);
  });

  it.each([
    ['West Of Macquarie Island', 'M 5.8 · West of Macquarie Island'],
    ['South Of Africa', 'M 5.8 · South of Africa'],
    ['', 'M 5.8 · Earthquake'],
  ])('titles a quake at sea whose country is %j', async (country, title) => {
    expect(await eventFor('EQ', { size: 5.8, lat: -55, lon: 146, country })).toMatchObject({ title });
  });

  it('holds a drought in every range until its observations stop', async () => {
    const { bench } = setUp(alert('DR', 1, { fromMs: NOW - 200 * DAY, toMs: NOW - 10 * DAY, current: false }));
    expect(await bench.fetch(7)).toMatchObject([{ ongoing: true }]);
    bench.now += 15 * DAY;
    expect(await bench.fetch(7)).toMatchObject([{ ongoing: false, status: 'open' }]);
  });

  it('gives a Green alert’s news the colour that it names, and a text with miles first', async () => {
    const { bench } = setUp(alert('DR', 1, { level: 'Green', country: 'Kenya', size: 259_000, toMs: NOW - HOUR }));
    await bench.fetch();
    expect(bench.adapter.data().news).toMatchObject([
      { severity: 'moderate', labelBand: 'minor', imperialBody: expect.stringContaining('100,000 mi² (259,000 km²)') },
    ]);
  });

  it('writes news for every alert but green quakes and fires', async () => {
    const drought = alert('DR', 1, { level: 'Orange', country: 'Kenya', size: 250_000, toMs: NOW - HOUR });
    const { bench } = setUp(drought, alert('EQ', 2), alert('WF', 3));
    await bench.fetch();
    expect(bench.adapter.data().news).toMatchObject([
      {
        kind: 'alert',
        title: 'Drought in Kenya',
        label: 'Orange alert',
        hazard: 'drought',
        severity: 'severe',
        inForce: true,
        eventId: 'gdacs:DR1',
        country: 'Kenya',
        source: 'GDACS',
        body: expect.stringMatching(/^GDACS rates this drought Orange[^]+• Area affected: 250,000 km²/),
      },
    ]);
  });
});

describe('GDACS feed', () => {
  itWithstandsBadJson(gdacsFeed, gdacsProvider, 'features', NOW);

  it('asks in the background only for levels that could alert, and for watched events', async () => {
    const { bench } = setUp(alert('FL', 1, { level: 'Red' }), alert('FL', 2, { level: 'Orange' }), alert('FL', 3));
    const events = await bench.fetch(7, { trigger: 'background', lowestScore: 85, ...watching('FL3') });
    expect(sourceIds(events)).toEqual(['FL1', 'FL3']);
    expect(bench.requests).toHaveLength(3);
  });

  it.each([
    [60, [], ['TC1', 'TC2']],
    [85, [], ['TC1', 'TC2']],
    [60, ['usgs'], ['EQ3', 'TC1', 'TC2']],
  ])('lists in the background, from a score of %i and without %j, %j', async (lowestScore, missing, listed) => {
    const { bench } = setUp(alert('TC', 1), alert('TC', 2, { level: 'Orange' }), alert('EQ', 3), alert('WF', 4));
    const options = { trigger: 'background', lowestScore, missingSources: new Set(missing) };
    expect(sourceIds(await bench.fetch(7, options))).toEqual(listed);
  });

  it('withdraws an event that a complete list has dropped', async () => {
    const { bench, data } = setUp(alert('FL', 1));
    const [event] = await bench.fetch();
    data.alerts = [];
    expect(await bench.fetch()).toEqual([]);
    expect(bench.adapter.withdrew(event)).toBe(true);
  });

  it('stops at the page budget, and takes absence from a capped list as no news', async () => {
    const { bench, data } = setUp(alert('WF', 1));
    const [event] = await bench.fetch();
    data.alerts = Array.from({ length: 700 }, (_, index) => alert('WF', 100 + index));
    expect(await bench.fetch()).toHaveLength(501);
    expect(bench.adapter.withdrew(event)).toBe(false);

    bench.requests.length = 0;
    await bench.fetch(7, { trigger: 'automatic' });
    expect(bench.requests.filter(({ url }) => url.searchParams.get('eventlist') === 'WF')).toHaveLength(1);
  });

  it('follows a watched event past the range and the 90 days, and remembers the USGS id that it learns', async () => {
    const { bench, data } = setUp(alert('EQ', 1, { usgsId: 'us1' }), alert('EQ', 2));
    await bench.fetch();
    bench.now += 91 * DAY;
    const events = await bench.fetch(7, watching('EQ1'));
    expect(events).toMatchObject([{ id: 'gdacs:EQ1', cites: ['usgs:us1'] }]);
    bench.now = NOW;
    expect(byId(await bench.fetch())['gdacs:EQ1'].cites).toEqual(['usgs:us1']);

    data.alerts = [];
    expect(await bench.fetch(7, watching('EQ1'))).toEqual([]);
    expect(bench.adapter.withdrew(events[0])).toBe(true);
  });

  it('keeps orange and red, and drops nothing, when a green list is refused', async () => {
    const { bench, data, fail } = setUp(alert('FL', 1, { level: 'Orange' }));
    await bench.fetch();
    data.alerts = [alert('FL', 1), alert('TC', 2, { level: 'Red' })];
    fail('green', { status: 429, body: '' });
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'busy' });
    expect(sourceIds(bench.adapter.data().events)).toEqual(['FL1', 'TC2']);
    expect(bench.requests.filter(({ url }) => url.pathname.endsWith('rss.xml'))).toEqual([]);
  });

  it('reads the same events from RSS when the API is down', async () => {
    const { alerts } = gdacsProvider.sample(NOW);
    const { bench, fail } = setUp(...alerts);
    fail('gdacsapi', DOWN);
    const fromRss = await bench.fetch(90);
    expect(byId(fromRss)).toEqual(byId(await setUp(...alerts).bench.fetch(90)));
  });

  it('keeps the alerts from RSS when the API hangs until the time is up', async () => {
    jest.useFakeTimers();
    const { bench, fail } = setUp(alert('TC', 1, { level: 'Red' }));
    fail('gdacsapi', new Promise(() => undefined));
    const deadline = new AbortController();
    const failure = bench.adapter.fetch(7, deadline.signal).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15 * SECOND);
    jest.useRealTimers();
    deadline.abort();
    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(sourceIds(bench.adapter.data().events)).toEqual(['TC1']);
  });

  it('fails when RSS is down too', async () => {
    const { bench, fail } = setUp();
    fail('gdacs.org', DOWN);
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'down' });
  });
});
