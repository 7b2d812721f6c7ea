import { placesOf } from '@lib/geo/place';
import { DAY, HOUR, MINUTE, SECOND } from '@lib/util/time';
import { withWatched } from '@lib/watchlist/watchlist';
import { NOON, north } from '../../support/events';
import { createPhone, heat, HOME, quake, storm, weather } from './phone';

const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.0 };
const CABIN = { name: 'Cabin', ...north(800) };

describe('a nearby event', () => {
  it('says what, how bad, how far and from where, once, under any of its ids', async () => {
    const phone = await createPhone();
    expect(await phone.refresh(quake('usgs:a', 6.4, { at: NOON - 12 * MINUTE }))).toMatchObject([
      { title: 'Severe: M 6.4 earthquake', body: '100 km N of Home · 12m ago · USGS', quiet: false, places: ['Home'] },
    ]);
    phone.relaunch();
    const relayed = quake('gdacs:1', 6.4, { cites: ['usgs:b'] });
    expect(await phone.refresh(quake('usgs:b', 8.6, { formerSourceIds: ['a'] }), relayed)).toEqual([]);
    expect(await phone.refresh(relayed)).toEqual([]);
  });

  it.each([
    ['a quake of 24 hours', 1, quake('usgs:a', 7, { at: NOON - DAY })],
    ['an older quake', 0, quake('usgs:a', 7, { at: NOON - DAY - 1 })],
    ['older heat', 0, heat(50, NOON - DAY - 1)],
    ['an old storm seen a week ago', 1, storm('gdacs:a', { at: NOON - 30 * DAY, activeMs: NOON - 7 * DAY })],
    ['a storm not seen for longer', 0, storm('gdacs:a', { at: NOON - 7 * DAY - 1 })],
    ['a weather alert of any age', 1, weather('nws:a', 50, { at: NOON - 20 * DAY })],
    ['a weather alert past its end', 0, weather('nws:a', 50, { endsMs: NOON - 1 })],
    ['a closed storm', 0, storm('gdacs:a', { status: 'closed' })],
    ['a quake at 499 km', 1, quake('usgs:a', 6, north(499))],
    ['a quake at 501 km', 0, quake('usgs:a', 9, north(501))],
    ['an area whose edge alone is in range', 1, weather('nws:a', 450)],
  ])('%s raises %i', async (_, count, event) => {
    expect(await (await createPhone()).refresh(event)).toHaveLength(count);
  });

  it.each([
    ['revised upward', quake('usgs:a', 5.9), quake('usgs:a', 6)],
    ['moved in', storm('gdacs:a', north(700)), storm('gdacs:a', north(400))],
  ])('alerts once it has %s', async (_, before, after) => {
    const phone = await createPhone();
    expect(await phone.refresh(before)).toHaveLength(0);
    expect(await phone.refresh(after)).toHaveLength(1);
    expect([...(await phone.refresh(before)), ...(await phone.refresh(after))]).toHaveLength(0);
  });

  it('reaches only places inside its state or country when placed no better', async () => {
    const phone = await createPhone({ manualLocation: MEMPHIS });
    const alerts = await phone.refresh(
      storm('usdm:TN', { type: 'drought', placement: 'state', footprint: { state: 'TN' } }),
      storm('usdm:AR', { type: 'drought', placement: 'state', footprint: { state: 'AR' }, lat: 35, lon: -92 }),
      storm('reliefweb:US', { placement: 'country', footprint: { countries: ['US'] } }),
      storm('reliefweb:MX', { placement: 'country', footprint: { countries: ['MX'] }, lat: 35, lon: -90 }),
    );
    expect(alerts.flatMap(({ eventIds }) => eventIds).sort()).toEqual(['reliefweb:US', 'usdm:TN']);
  });

  it.each([
    [{ typeThresholds: { earthquake: 'moderate' } }, ['gdacs:a', 'usgs:a']],
    [{ typeThresholds: { storm: 'extreme' } }, []],
    [{ alertMinSeverity: 'minor', typeThresholds: { storm: 'off' } }, ['usgs:a']],
    [{ alertMinSeverity: 'minor', enabledTypes: ['storm'] }, ['gdacs:a']],
    [{ alertsOn: false }, []],
  ])('follows the settings %j', async (settings, ids) => {
    const alerts = await (await createPhone(settings)).refresh(quake('usgs:a', 4), storm('gdacs:a'));
    expect(alerts.flatMap(({ eventIds }) => eventIds)).toEqual(ids);
  });
});

describe('places', () => {
  it('are named together in one alert, nearest first', async () => {
    const phone = await createPhone({ savedPlaces: [CABIN] });
    expect(await phone.refresh(storm('gdacs:a', north(450)))).toMatchObject([{ places: ['Cabin', 'Home'] }]);
  });

  it('are each told once, however the user moves', async () => {
    const phone = await createPhone({ savedPlaces: [CABIN] });
    expect(await phone.refresh(storm('gdacs:a'))).toMatchObject([{ places: ['Home'] }]);
    await phone.monitor.changeSettings({ manualLocation: { name: 'Hotel', ...north(900) } });
    expect(await phone.refresh(storm('gdacs:a', north(700)))).toMatchObject([{ places: ['Cabin'] }]);
  });

  it('are not told again when two sources take turns at reporting a storm', async () => {
    const phone = await createPhone({ savedPlaces: [CABIN] });
    await phone.refresh(storm('gdacs:a'), storm('eonet:a'));
    expect(await phone.refresh(storm('gdacs:a', north(700)))).toMatchObject([{ places: ['Cabin'] }]);
    expect(await phone.titles(storm('eonet:a', north(700)))).toEqual([]);
  });
});

describe('a saved place that is also where the user is', () => {
  const STORM = storm('gdacs:a');
  const WORK = { name: 'Work', ...north(20) };
  const home = { manualLocation: { name: 'your position', ...north(1) }, savedPlaces: [HOME] };

  it.each([
    ['is at home, and leaves', home, []],
    ['comes home, and leaves', { manualLocation: CABIN, savedPlaces: [HOME] }, [home]],
    ['saves where they are, and leaves', {}, [home]],
    ['leaves, and saves where they were', {}, []],
  ])('is named and told once when the user %s', async (_, first, changes) => {
    const phone = await createPhone(first);
    expect(await phone.refresh(STORM)).toMatchObject([{ places: ['Home'] }]);
    for (const change of [...changes, { manualLocation: WORK, savedPlaces: [HOME] }]) {
      await phone.monitor.changeSettings(change);
      expect(await phone.titles(STORM)).toEqual([]);
    }
  });

  it('does not lose its own alert to one that the user heard far away', async () => {
    const phone = await createPhone({ manualLocation: CABIN, savedPlaces: [HOME] });
    expect(await phone.refresh(storm('gdacs:a', north(700)))).toMatchObject([{ places: ['Cabin'] }]);
    await phone.monitor.changeSettings(home);
    expect(await phone.refresh(STORM)).toMatchObject([{ places: ['Home'], quiet: false }]);
  });
});

describe('two networks’ reports of one quake', () => {
  const first = quake('usgs:nc1', 6.4, { at: NOON - MINUTE });
  const second = (seconds, km) =>
    quake('usgs:us1', 6.3, { at: first.startedMs + seconds * SECOND, ...north(100 + km) });

  it.each([
    ['together', [[first, second(3, 6)]], 1],
    ['one after the other', [[first], [first, second(15, 99)]], 1],
    ['one in place of the other', [[first], [second(-15, 6)]], 1],
    ['16 s apart', [[first, second(16, 6)]], 2],
    ['101 km apart', [[first], [first, second(3, 101)]], 2],
  ])('listed %s', async (_, refreshes, count) => {
    const phone = await createPhone();
    const alerts = [];
    for (const reports of [...refreshes, refreshes.at(-1)]) {
      alerts.push(...(await phone.refresh(...reports)));
      phone.relaunch();
    }
    expect(alerts).toHaveLength(count);
  });
});

describe('a fire', () => {
  it('is one alert when weak hotspots join its strong ones, also as it spreads', async () => {
    const phone = await createPhone();
    const front = (...scores) => scores.map((score, index) => heat(104 + 10 * index, phone.now, score));
    expect(await phone.refresh(...front(78, 25, 25, 75, 25, 25, 70))).toHaveLength(1);
    phone.now += DAY;
    expect(await phone.titles(...front(25, 25, 25, 25, 25, 25, 25, 25, 80))).toEqual([]);
  });

  it('is one alert for touching cells, for a week', async () => {
    const phone = await createPhone();
    const hottest = heat(108, NOON, 80);
    expect(await phone.refresh(heat(99), hottest)).toMatchObject([{ eventIds: [hottest.id] }]);
    phone.now = NOON + 6 * DAY;
    const elsewhere = heat(300, phone.now);
    expect(await phone.refresh(heat(117, phone.now), elsewhere)).toMatchObject([{ eventIds: [elsewhere.id] }]);
    phone.now = NOON + 7 * DAY + HOUR;
    expect(await phone.refresh(heat(108, phone.now))).toHaveLength(1);
  });
});

describe('a GDACS report that moves from a foreshock to the main shock', () => {
  const foreshock = (magnitude) => quake('usgs:fore', magnitude, { at: NOON - 10 * MINUTE });
  const red = quake('gdacs:1', 7.7, { score: 90 });
  const main = quake('usgs:main', 7.7);

  it('does not silence the main shock', async () => {
    const phone = await createPhone();
    expect(await phone.titles(foreshock(6.8))).toEqual(['Severe: M 6.8 earthquake']);
    expect(await phone.titles(foreshock(6.8), red)).toEqual([]);
    expect(await phone.titles(foreshock(6.8), red, main)).toEqual(['Extreme: M 7.7 earthquake']);
  });

  it('takes its own alert along, and leaves the foreshock to be told', async () => {
    const phone = await createPhone();
    expect(await phone.titles(red)).toEqual(['Extreme: M 7.7 earthquake']);
    expect(await phone.titles(foreshock(6.8), red)).toEqual([]);
    expect(await phone.titles(foreshock(6.8), red, main)).toEqual(['Severe: M 6.8 earthquake']);
  });
});

describe('many at once', () => {
  const swarm = [
    ['a', 6, 100],
    ['far', 7, 300],
    ['near', 7, 100],
    ['worst', 8, 100],
  ].map(([id, magnitude, km], index) => quake(`usgs:${id}`, magnitude, { ...north(km), at: NOON - index * MINUTE }));

  it('stay whole up to three', async () => {
    const alerts = await (await createPhone()).refresh(...swarm.slice(1));
    expect(alerts.map(({ event }) => event.id)).toEqual(['usgs:worst', 'usgs:near', 'usgs:far']);
  });

  it('become the two worst and a quiet summary, and all count as told', async () => {
    const phone = await createPhone();
    expect(await phone.refresh(...swarm)).toMatchObject([
      { eventIds: ['usgs:worst'], quiet: false },
      { eventIds: ['usgs:near'], quiet: false },
      { eventIds: ['usgs:far', 'usgs:a'], quiet: true, title: '2 more alerts near Home' },
    ]);
    expect(await phone.refresh(...swarm)).toEqual([]);
  });

  it('never fold a weather alert that holds the place', async () => {
    const alerts = await (await createPhone()).refresh(...swarm, weather('nws:over', -50, { score: 60 }));
    expect(alerts).toHaveLength(4);
    expect(alerts[0]).toMatchObject({ eventIds: ['nws:over'], body: 'Covers Home · now · NWS', quiet: false });
  });
});

test('a new alert for a volcano sounds, although one report of its long eruption spans both', async () => {
  const phone = await createPhone();
  const eruption = (id, facts) => storm(id, { type: 'volcano', ongoing: true, ...facts });
  const lasting = eruption('eonet:v', { score: 40, at: NOON - 300 * DAY });
  expect(await phone.refresh(lasting, eruption('gdacs:VO1'))).toMatchObject([{ eventIds: ['gdacs:VO1'] }]);
  expect(phone.event('gdacs:VO1').ids).toContain('eonet:v');

  phone.now += 40 * DAY;
  const again = [lasting, eruption('gdacs:VO2', { at: phone.now })];
  expect(await phone.refresh(...again)).toMatchObject([{ eventIds: ['gdacs:VO2'], quiet: false }]);
  expect(await phone.refresh(...again)).toEqual([]);
});

test('a rise that was told for a star does not use up the place’s own alert', async () => {
  const phone = await createPhone();
  await phone.refresh(weather('nws:over', -50, { score: 25 }));
  await phone.monitor.watchlist.update(() =>
    withWatched([], phone.event('nws:over'), phone.now, placesOf(phone.monitor.settings.get())),
  );
  expect(await phone.refresh(weather('nws:over', -50, { score: 50 }))).toMatchObject([{ places: ['Home'] }]);

  await phone.monitor.watchlist.update(() => []);
  const extreme = weather('nws:over', -50, { score: 95 });
  expect(await phone.refresh(extreme)).toMatchObject([{ places: ['Home'], quiet: false }]);
  expect(await phone.refresh(extreme)).toEqual([]);
});
