import { figuresOf } from '@lib/events/describe';
import { impactRadiusKm, magnitudeFill } from '@lib/events/report';
import { directionFrom, distanceKm } from '@lib/geo/distance';
import { DAY, HOUR, MINUTE, relativeTime } from '@lib/util/time';
import { temperatureLabel } from '@lib/util/units';
import { NOON, report } from '../../support/events';

test.each([
  [-3, 0, 'minor'],
  [29.4, 29, 'minor'],
  [29.5, 30, 'moderate'],
  [59.6, 60, 'severe'],
  [84.4, 84, 'severe'],
  [84.5, 85, 'extreme'],
  [120, 100, 'extreme'],
])('a raw score of %d shows as %d, %s', (score, severityScore, severity) => {
  expect(report('usgs:a', { score })).toMatchObject({ severityScore, severity });
});

test('an event with nothing to grade it by scores 40', () => {
  expect(report('eonet:a').severityScore).toBe(40);
});

test('the impact radius starts at M 3, and the bar is clamped', () => {
  expect(impactRadiusKm(7)).toBeCloseTo(50.1, 1);
  expect(impactRadiusKm(2.9)).toBeUndefined();
  expect([0.4, 5.5, 11].map(magnitudeFill)).toEqual([0, 0.5, 1]);
});

test.each([
  ['at sea', { lat: 38.3, lon: 142.4 }, true],
  ['just inland at Noto', { lat: 37.49, lon: 137.27 }, true],
  ['far inland', { lat: 22, lon: 95.9 }, false],
  ['flagged by its source', { lat: 22, lon: 95.9, flaggedOffshore: true }, true],
  ['too deep', { lat: 38.3, lon: 142.4, depthKm: 71 }, false],
  ['too small', { lat: 38.3, lon: 142.4, magnitude: 6.4 }, false],
])('tsunami risk of a quake %s', (_, facts, risk) => {
  expect(report('usgs:a', { magnitude: 6.5, depthKm: 70, ...facts }).tsunamiRisk).toBe(risk);
});

test('distance and direction', () => {
  const [london, paris] = [
    { lat: 51.5074, lon: -0.1278 },
    { lat: 48.8566, lon: 2.3522 },
  ];
  expect(distanceKm(london, paris)).toBeCloseTo(343.6, 0);
  expect([directionFrom(london, paris), directionFrom(paris, london)]).toEqual(['SE', 'NW']);
  expect(directionFrom({ lat: 0, lon: 179 }, { lat: 0, lon: -179 })).toBe('E');
});

test('relative times', () => {
  const ages = [-HOUR, MINUTE - 1, MINUTE, HOUR - 1, HOUR, DAY - 1, 3 * DAY];
  expect(ages.map((age) => relativeTime(NOON - age, NOON))).toEqual([
    'now',
    'now',
    '1m ago',
    '59m ago',
    '1h ago',
    '23h ago',
    '3d ago',
  ]);
});

test('figures follow the units', () => {
  const quake = report('usgs:a', { magnitude: 7, depthKm: 20 });
  expect(figuresOf(quake, 'imperial').map(({ value }) => value)).toEqual(['7.0', '12 mi', '~31 mi']);
  expect([temperatureLabel(-0.2, 'metric'), temperatureLabel(20, 'imperial')]).toEqual(['0°C', '68°F']);
});
