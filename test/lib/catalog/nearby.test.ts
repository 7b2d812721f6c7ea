import { eventsNear } from '@lib/catalog/eventsNear';
import { leftOutNote, notCarriedNote, reachingWords, unknownReachNotes } from '@lib/catalog/nearbyWords';
import { HAZARD_TYPES } from '@lib/model/event';
import { SOURCE_IDS } from '@lib/model/sources';
import { NOT_SERVED } from '@lib/model/tsunamiWording';
import { reachingNow } from '@lib/sync/reachingNow';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { NOON, north, report } from '../../support/events';

const MEMPHIS = { name: 'Memphis', lat: 35.15, lon: -90.05 };
const NAHA = { name: 'Naha', lat: 26.21, lon: 127.68 };

const quake = (magnitude, km, facts = {}) =>
  report(`usgs:m${magnitude}`, { magnitude, depthKm: 10, ...north(km, MEMPHIS), ...facts });
const cyclone = (km, facts = {}) =>
  report('gdacs:tc', {
    type: 'storm',
    score: 65,
    title: 'Typhoon Ada',
    stormName: 'Ada',
    ...north(-km, NAHA),
    ...facts,
  });
function warning(score, facts = {}) {
  const area = { counties: ['47157'] };
  return report('nws:a', { type: 'flood', score, placement: 'area', footprint: area, segments: [area], ...facts });
}
const drought = report('usdm:TN', {
  type: 'drought',
  score: 20,
  placement: 'state',
  footprint: { state: 'TN' },
  at: NOON - 9 * DAY,
  ongoing: true,
});

describe('what reaches a place now', () => {
  const reaching = (events, now = NOON) => reachingNow(events, [], MEMPHIS, now).reaching.map(({ event }) => event);

  it('goes by the band at the place, not by the event’s own', () => {
    const [far, close, flood] = [quake(7, 280), quake(5.9, 5), warning(95)];
    expect(reaching([flood, far, close, drought])).toEqual([flood, close, far, drought]);
  });

  it('puts a warning in force before one of its band for tomorrow', () => {
    const [later, inForce] = [warning(80, { segments: [{ counties: ['47157'], onsetMs: NOON + DAY }] }), warning(70)];
    expect(reaching([later, inForce, drought])).toEqual([inForce, later, drought]);
  });

  it('has shaking for a day, and a drought for as long as it lasts', () => {
    const events = [quake(6, 20), drought];
    expect(reaching(events, NOON + DAY)).toEqual(events);
    expect(reaching(events, NOON + DAY + MINUTE)).toEqual([drought]);
  });

  it('reads no hotspot’s title, and no hotspot at all as time passes', () => {
    const read = [];
    const hotspot = new Proxy(report('firms:a', { type: 'wildfire', score: 80, ...north(5, MEMPHIS) }), {
      get: (target, key) => read.push(key) && target[key],
    });
    const events = [hotspot];
    const look = (now) => reachingNow(events, [], MEMPHIS, now);
    look(NOON);
    eventsNear(events, MEMPHIS, 100);
    expect(read.splice(0)).not.toContain('title');
    look(NOON + MINUTE);
    expect(read).toEqual([]);
  });
});

test('the list has all within the radius: open areas that hold the place, then the rest by distance', () => {
  const [open, ended] = [warning(75), warning(75, { status: 'closed' })];
  const [beyond, felt, small] = [quake(7, 150), quake(6, 60), quake(3, 20)];
  expect(eventsNear([beyond, felt, small, ended, open], MEMPHIS, 100)).toEqual({
    holding: [open],
    around: [ended, small, felt],
  });
});

describe('a missing detail', () => {
  const notes = (events, place, now = NOON) =>
    unknownReachNotes(reachingNow(events, [], place, now).unknown, place.name).map(({ text }) => text);

  it('is told for a cyclone in range, until it has a forecast and once that has run out', () => {
    const missing = ['No forecast for Typhoon Ada. Its wind at Naha is unknown.'];
    const track = [0, 1].map((days) => ({ ...north(-1900 - days * 200, NAHA), timeMs: NOON + days * DAY }));
    const leaving = cyclone(1900, {
      details: { forecast: { advisoryMs: NOON, track, cone: [], buffers: [], rings: [] } },
    });
    expect(notes([cyclone(1900)], NAHA)).toEqual(missing);
    expect(notes([leaving, cyclone(4000), cyclone(500, { status: 'closed' })], NAHA)).toEqual([]);
    expect(notes([leaving], NAHA, NOON + DAY + HOUR)).toEqual(missing);
  });

  it('gives way to a card once the event’s sheet has downloaded it', () => {
    const event = quake(4.6, 8);
    const shakeGrid = { west: -91, east: -89, south: 34, north: 36, columns: 2, rows: 2, values: [4, 4, 4, 4] };
    expect(reachingNow([event], [{ ids: event.ids, content: { shakeGrid } }], MEMPHIS, NOON)).toMatchObject({
      reaching: [{ reach: { basis: 'shakemap', severity: 'moderate' } }],
      unknown: [],
    });
  });

  it('is told for a recent quake that may have been felt and has no card of its own', () => {
    expect(notes([quake(7.4, 400)], MEMPHIS)).toEqual([
      'No ShakeMap for Event m7.4. Its shaking at Memphis is unknown.',
    ]);
    expect(notes([quake(4.6, 8)], MEMPHIS)).toHaveLength(1);
    expect(notes([quake(7.4, 100), quake(4.6, 200), quake(7.4, 400, { at: NOON - 2 * DAY })], MEMPHIS)).toEqual([]);
  });
});

describe('a card', () => {
  const wordsFor = (event) =>
    reachingWords(reachingNow([event], [], MEMPHIS, NOON).reaching[0], MEMPHIS, 'metric', NOON);

  it('gives the shaking, its age and where it came from', () => {
    expect(wordsFor(quake(7, 280, { at: NOON - 3 * HOUR }))).toMatchObject({
      detail: '3h ago · 280\u00a0km\u00a0N',
      spoken: 'Event m7, Moderate at Memphis, Light shaking (early estimate), 3h ago, 280 km north',
    });
  });

  it('gives the wind, its day and where the storm is now', () => {
    const reach = { kind: 'wind', severity: 'extreme', windKmh: 120, dueMs: NOON + 3 * DAY, timeZone: 'Asia/Tokyo' };
    expect(reachingWords({ event: cyclone(1899), reach }, NAHA, 'metric', NOON)).toMatchObject({
      title: 'Typhoon Ada',
      effect: 'Winds over 120 km/h possible',
      detail: 'From Sunday · now\u00a01,899\u00a0km\u00a0S',
    });
  });

  it('names a warning without the rest of its area', () => {
    expect(wordsFor(warning(75, { title: 'Flood Warning · Parts of Tennessee' })).title).toBe('Flood Warning');
  });

  it('says how closely an area is known', () => {
    expect([warning(75), drought].map((event) => wordsFor(event).effect)).toEqual([
      'Covers Memphis',
      'Reported for the state as a whole',
    ]);
  });

  it.each([
    [{ level: 'advisory' }, 'Tsunami Advisory', 'Stay out of the water and off the shore'],
    [{ level: 'threat', band: '1-3' }, 'Tsunami Threat', 'Waves of 1 to 3 m possible. Keep away from the shore'],
    [{ level: 'unknown' }, 'Tsunami alert', 'May include your coast. Read the bulletin'],
  ])('gives the coast’s own level for %j', (status, title, effect) => {
    const event = report('ptwc:a', { type: 'tsunami', score: 95, title: 'Tsunami Warning' });
    const reach = { kind: 'coast', severity: 'severe', status };
    expect(reachingWords({ event, reach }, NAHA, 'metric', NOON)).toMatchObject({ title, effect });
  });
});

const US_GAPS = 'Local evacuation orders, air quality alerts and marine warnings';

test.each([
  ['Naha', 26.21, 127.68, 'Japan’s own weather and tsunami warnings', ''],
  ['Manila', 14.6, 120.98, 'The Philippines’ own weather and tsunami warnings', ''],
  ['Bogotá', 4.61, -74.08, 'Colombia’s own weather warnings', ''],
  ['Lisbon', 38.72, -9.14, 'Portugal’s own weather and tsunami warnings', ` ${NOT_SERVED}`],
  ['Memphis', 35.15, -90.05, US_GAPS, ''],
  ['San Juan', 18.47, -66.11, US_GAPS, ''],
  ['Hagåtña', 13.48, 144.75, US_GAPS, ''],
])('%s is told which local warnings the app lacks', (name, lat, lon, warnings, more) => {
  expect(notCarriedNote({ name, lat, lon })).toBe(`${warnings} are not among Terrawake’s sources.${more}`);
});

test('hidden types and sources that are off are named', () => {
  expect(leftOutNote({ enabledTypes: HAZARD_TYPES, enabledSources: SOURCE_IDS })).toBe('');
  expect(leftOutNote({ enabledTypes: HAZARD_TYPES.slice(2), enabledSources: SOURCE_IDS.slice(1) })).toBe(
    'Hidden in Settings: Earthquake and Tsunami. Switched off: USGS.',
  );
});
