import { awaitsPeople, missingMapDetail, unreachedRows } from '@lib/catalog/detailWords';
import { exposureRows, impactSummary, pagerWords, peopleCount, peopleGrounds } from '@lib/catalog/impactWords';
import { DAY } from '@lib/util/time';
import { NOON, north, report } from '../../support/events';

const CITIES = [0, 0, 90_000, 14_000_000, 16_240_000, 5_480_000, 5_190_000, 1_210_000, 0, 0];
const VILLAGES = [0, 500, 351_000, 44_800, 930, 12, 0, 0, 0, 0];

describe('people in a quake’s shaking', () => {
  const rowsOf = (exposure) => exposureRows(exposure).map(({ name, figure }) => `${name}: ${figure}`);

  test('are listed from the strongest down to moderate', () => {
    expect(rowsOf(CITIES)).toEqual([
      'VIII Severe: 1.2 M',
      'VII Very strong: 5.2 M',
      'VI Strong: 5.5 M',
      'V Moderate: 16.2 M',
    ]);
  });

  test('go on to weaker shaking where there is little else, to two digits', () => {
    expect(rowsOf(VILLAGES)).toEqual(['VI Strong: 12', 'V Moderate: 930', 'IV Light: 45,000']);
  });

  test.each([
    [CITIES, '6.4 million in very strong shaking or worse'],
    [VILLAGES, '46,000 people in light shaking or worse'],
    [[0, 0, 0, 0, 0, 998_000, 0, 0, 0, 0], '1.0 million people in strong shaking'],
    [[0, 0, 0, 0, 0, 0, 0, 0, 40, 0], '40 people in violent shaking'],
    [Array(10).fill(0), 'Few people, if any, live where it shook'],
  ])('%j are summed up as "%s"', (exposure, headline) => {
    expect(impactSummary({ details: { exposure }, impact: { feltReports: 1160 } })).toEqual({
      headline,
      grounds: 'USGS estimate · 1,160 felt reports',
    });
  });

  test('give way to what the list says until they are downloaded', () => {
    const impacts = [{ maxIntensity: 7.6, feltReports: 3 }, { maxIntensity: 0, feltReports: 1 }, { feltReports: 0 }];
    expect(impacts.map((impact) => impactSummary({ impact })?.headline)).toEqual([
      'Strongest shaking: severe (VIII)',
      '1 felt report',
      undefined,
    ]);
  });
});

test('a pending loss estimate has no band, and does not reassure', () => {
  expect(pagerWords('pending')).toEqual({ title: 'Loss estimate pending', detail: expect.stringMatching(/damaging/) });
  expect(pagerWords('orange')).toMatchObject({ title: 'Many deaths or heavy damage likely', severity: 'severe' });
});

test('a reported toll is not rounded', () => {
  expect([217, 184_321, 2_349_000].map((count) => peopleCount(count))).toEqual(['217', '184,321', '2.3 million']);
});

test('figures that overlap, or that two agencies give, say so', () => {
  const figure = { count: 9, label: 'people' };
  expect(peopleGrounds({ details: { people: [figure] } })).toBe('From GDACS.');
  expect(peopleGrounds({ details: { people: [figure, figure] } })).toMatch(/do not add them/);
  expect(peopleGrounds({ details: { people: [figure], exposure: CITIES } })).toMatch(/can differ from USGS/);
});

describe('places that an event does not reach', () => {
  const rowsOf = (event, kmByName, units = 'metric') => {
    const places = Object.entries(kmByName).map(([name, km]) => ({ name, ...north(km) }));
    return unreachedRows(event, places, units, NOON).map(({ title, detail }) => `${title}: ${detail}`);
  };
  const quake = report('usgs:a', { magnitude: 5.2, depthKm: 10 });
  const cyclone = report('gdacs:a', { type: 'storm', title: 'Typhoon Marilag' });

  test('are told that the shaking is not known, and that a weak estimate can be low', () => {
    expect(rowsOf(quake, { Near: 200, Far: 900, Farther: 4000 })).toEqual([
      'Near: Weak shaking (II) by an early estimate, possibly stronger',
      'Far and Farther: Shaking not known · 900 km away or more',
    ]);
    expect(rowsOf({ ...quake, magnitude: 4.9 }, { 'your position': 8 }, 'imperial')).toEqual([
      'Your position: Shaking not known · 5 mi away',
    ]);
  });

  test('are told how a cyclone passes, unless it is an ocean away', () => {
    const track = [0, 1].map((days) => ({ ...north(500 * days), timeMs: NOON + days * DAY }));
    const forecast = { advisoryMs: NOON, track, cone: [], buffers: [], rings: [] };
    expect(rowsOf({ ...cyclone, details: { forecast } }, { Near: 875, Far: 5000, Farther: 7000 })).toEqual([
      'Near: Still approaching, 375 km off, when the forecast ends',
      'Far and Farther: Far from the forecast track',
    ]);
  });

  test('are told that the wind is not known without a forecast', () => {
    expect(rowsOf(cyclone, { Near: 300 })).toEqual(['Near: Wind not known · now 300 km away']);
  });

  test('are told nothing of a withdrawn quake, a spent cyclone or a flood', () => {
    const events = [
      { ...quake, unreported: true },
      { ...cyclone, status: 'closed' },
      report('gdacs:b', { type: 'flood' }),
    ];
    expect(events.flatMap((event) => rowsOf(event, { Near: 300 }))).toEqual([]);
  });
});

test.each([
  [{ impact: { hasShakeMap: true } }, 'ShakeMap', false],
  [{ impact: { hasShakeMap: true }, details: { shakeGrid: {} } }, 'map of the shaking', false],
  [{ type: 'storm', title: 'Typhoon Marilag' }, 'forecast', true],
  [{ type: 'storm', title: 'Typhoon Marilag', details: { forecast: {} } }, undefined, true],
  [{ type: 'flood', details: { people: [] } }, 'outline of the area', false],
  [{ type: 'drought' }, 'outline of the area', false],
])('an unfinished download for %j names only what is lacking', (facts, onTheMap, people) => {
  const event = { ...report('gdacs:a'), ...facts };
  expect([missingMapDetail(event), awaitsPeople(event)]).toEqual([onTheMap, people]);
});
