import { usgsFeed } from '@lib/sources/usgs/feed';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { usgsProvider } from '../../../standins/providers/usgs';
import { feedBench } from '../../../support/feedBench';
import { editing, itWithstandsBadJson } from '../../../support/jsonFeedChecks';

const NOW = Date.UTC(2026, 6, 20, 14, 20);

const quake = (id, more = {}) => ({ id, mag: 5, lat: 38.2, lon: 142.5, timeMs: NOW - HOUR, ...more });
const watching = (id) => ({ watchedIds: new Set([`usgs:${id}`]) });
const sourceIds = (events) => events.map(({ sourceId }) => sourceId).sort();

function setUp(...quakes) {
  const data = { quakes };
  return { data, bench: feedBench(usgsFeed, (request) => usgsProvider.answer(data, request), NOW) };
}
const eventFor = async (more) => (await setUp(quake('a', more)).bench.fetch())[0];

describe('USGS quakes', () => {
  it('maps a record to an event', async () => {
    expect(await eventFor({ mag: 7, depthKm: 20, place: '50 km SE of Ōfunato, Japan', pager: 'red' })).toMatchObject({
      id: 'usgs:a',
      title: 'M 7.0 · Ōfunato, Japan',
      country: 'Japan',
      offset: { km: 50, direction: 'SE', from: 'Ōfunato' },
      depthKm: 20,
      severityScore: 70,
      scoreBasis: { working: 'Magnitude 7.0 × 10', agencyWord: 'USGS impact estimate: red' },
      tsunamiRisk: true,
      sourceUrl: 'https://earthquake.usgs.gov/earthquakes/eventpage/a',
    });
  });

  it.each([
    ['9 km NW of Anza, CA', 'Anza, California', 'United States'],
    ['3 km S of Pāhala, Hawaii', 'Pāhala, Hawaii', 'United States'],
    ['20 km W of Tecate, B.C., MX', 'Tecate, Mexico', 'Mexico'],
    ['2031 Bago, Burma (Myanmar) Earthquake', 'Bago, Myanmar', 'Myanmar'],
    ['Ryukyu Islands, Japan region', 'Ryukyu Islands, Japan', 'Japan'],
    ['Tonga region', 'Tonga region', 'Tonga'],
    ['off the east coast of Honshu', 'Off the east coast of Honshu', 'Japan'],
    [undefined, 'Japan', 'Japan'],
  ])('names the place "%s"', async (place, name, country) => {
    expect(await eventFor({ place })).toMatchObject({ title: `M 5.0 · ${name}`, country });
  });

  it('tells the two Georgias apart by position', async () => {
    expect((await eventFor({ place: '5 km N of Gori, Georgia', lat: 42, lon: 44.1 })).country).toBe('Georgia');
    expect((await eventFor({ place: '5 km N of Macon, Georgia', lat: 32.9, lon: -83.6 })).country).toBe(
      'United States',
    );
  });

  it.each([
    [5.949999993, 'M 5.9', 59],
    [5.95, 'M 6.0', 60],
    [2.55, 'M 2.6', 26],
  ])('shows and scores magnitude %d as one number', async (mag, label, score) => {
    expect(await eventFor({ mag })).toMatchObject({
      title: `${label} · Japan`,
      magnitude: score / 10,
      severityScore: score,
    });
  });

  it('keeps a quake with no magnitude, ungraded', async () => {
    expect(await eventFor({ mag: null })).toMatchObject({ title: 'Earthquake · Japan', severityScore: 40 });
  });
});

describe('USGS feed', () => {
  itWithstandsBadJson(usgsFeed, usgsProvider, 'features', NOW);

  it('still brings new quakes from the summary while the full query keeps failing', async () => {
    const { data, bench } = setUp(quake('new'), quake('old', { timeMs: NOW - 3 * DAY }));
    const { answer } = bench;
    bench.answer = (request) => (request.url.pathname.endsWith('/query') ? { status: 503, body: '' } : answer(request));
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'down' });
    expect(sourceIds(bench.adapter.data().events)).toEqual(['new']);

    bench.answer = answer;
    expect(await bench.fetch()).toHaveLength(data.quakes.length);
  });

  it('follows the summary with the full query at first, when the range grows, daily and after a clock jump, but never in the background', async () => {
    const { bench } = setUp(quake('a'));
    const routeAfter = async (waitMs, dayRange, trigger = 'manual') => {
      bench.now += waitMs;
      await bench.fetch(dayRange, { trigger });
      return bench.requests
        .splice(0)
        .map(({ url }) => url.pathname.split('/').pop())
        .join();
    };
    expect(await routeAfter(0, 7)).toBe('2.5_day.geojson,query');
    expect(await routeAfter(MINUTE, 7)).toBe('2.5_day.geojson');
    expect(await routeAfter(MINUTE, 30)).toBe('2.5_day.geojson,query');
    expect(await routeAfter(MINUTE, 7)).toBe('2.5_day.geojson');
    expect(await routeAfter(DAY, 7, 'background')).toBe('2.5_day.geojson');
    expect(await routeAfter(MINUTE, 7, 'automatic')).toBe('2.5_day.geojson,query');
    expect(await routeAfter(-HOUR, 7)).toBe('2.5_day.geojson,query');
  });

  it('leaves blasts and quakes under M 2.5 out on both routes', async () => {
    const { bench } = setUp(quake('a'), quake('small', { mag: 2.47 }), quake('blast', { type: 'quarry blast' }));
    expect(sourceIds(await bench.fetch())).toEqual(['a']);
    expect(sourceIds(await bench.fetch())).toEqual(['a']);
    expect(bench.adapter.data().skipped).toBe(0);
  });

  it('rebuilds only the quake that was revised', async () => {
    const { bench, data } = setUp(quake('a'), quake('b'), quake('old', { timeMs: NOW - 3 * DAY }));
    const before = await bench.fetch();
    data.quakes[0].mag = 6.1;
    const changed = (await bench.fetch()).filter((event) => !before.includes(event));
    expect(changed).toMatchObject([{ sourceId: 'a', severityScore: 61 }]);
  });

  it('keeps every id that a quake has had, and joins rows that turn out to be one quake', async () => {
    const { bench, data } = setUp(quake('at1', { formerIds: ['pt1'] }), quake('ak1'));
    await bench.fetch();
    data.quakes = [quake('us1', { formerIds: ['at1', 'ak1'] })];
    const events = await bench.fetch();
    expect(sourceIds(events)).toEqual(['us1']);
    expect([...events[0].ids].sort()).toEqual(['usgs:ak1', 'usgs:at1', 'usgs:pt1', 'usgs:us1']);
    expect(await bench.fetch()).toBe(events);
  });

  it('calls a quake withdrawn only when a reply covered its time', async () => {
    const { bench, data } = setUp(quake('a'));
    const [recent] = await bench.fetch();
    const [older] = await setUp(quake('b', { timeMs: NOW - 20 * DAY })).bench.fetch(30);
    data.quakes = [];
    expect(await bench.fetch()).toEqual([]);
    expect([recent, older].map(bench.adapter.withdrew)).toEqual([true, false]);
  });

  it('keeps a held quake whose record has become unreadable, and counts the record', async () => {
    const { bench } = setUp(quake('a'), quake('b'));
    await bench.fetch();
    bench.now += MINUTE;
    bench.answer = editing(bench.answer, ({ features }) => (features[0].geometry = null));
    expect(sourceIds(await bench.fetch())).toEqual(['a', 'b']);
    expect(bench.adapter.data().skipped).toBe(1);
  });

  it('refuses a reply whose times are in seconds', async () => {
    const { bench } = setUp(quake('a'));
    bench.answer = editing(bench.answer, ({ features }) => (features[0].properties.time /= 1000));
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'unreadable' });
  });

  it('is not set back by a summary that is older than the query', async () => {
    const { bench, data } = setUp(quake('a', { mag: 6.4, updatedMs: NOW }), quake('new', { updatedMs: NOW }));
    const events = await bench.fetch();
    data.quakes = [quake('a')];
    bench.answer = editing(bench.answer, ({ metadata }) => (metadata.generated -= MINUTE));
    expect(await bench.fetch()).toBe(events);
  });

  it('follows a watched quake below the threshold, and lets it go once it is deleted', async () => {
    const { bench, data } = setUp(quake('a'));
    const [event] = await bench.fetch();
    data.quakes[0].mag = 2.1;
    expect(await bench.fetch(7, watching('a'))).toMatchObject([{ magnitude: 2.1 }]);
    data.quakes = [];
    expect(await bench.fetch(7, { ...watching('a'), trigger: 'background' })).toHaveLength(1);
    expect(await bench.fetch(7, watching('a'))).toEqual([]);
    expect(bench.adapter.withdrew(event)).toBe(true);
  });

  it('leaves a watched quake as it was when its look-up fails', async () => {
    const { bench, data } = setUp(quake('a'));
    const events = await bench.fetch();
    const { answer } = bench;
    data.quakes = [];
    bench.answer = (request) => (request.url.searchParams.has('eventid') ? { status: 500, body: '' } : answer(request));
    expect(await bench.fetch(7, watching('a'))).toBe(events);
  });

  it('deletes quakes after 90 days unless they are watched', async () => {
    const { bench } = setUp(quake('a'), quake('b'));
    await bench.fetch();
    bench.now += 89 * DAY;
    expect(sourceIds(await bench.fetch())).toEqual(['a', 'b']);
    bench.now += 2 * DAY;
    expect(sourceIds(await bench.fetch(7, watching('b')))).toEqual(['b']);
  });
});
