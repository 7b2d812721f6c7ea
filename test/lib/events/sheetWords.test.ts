import { figuresOf, shareMessage, whenLabel } from '@lib/events/describe';
import { DAY, dayAndTime, HOUR, moment } from '@lib/util/time';
import { NOON, report } from '../../support/events';

const TYPHOON = report('gdacs:a', { type: 'storm', title: 'Typhoon Marilag', measures: { peakWindKmh: 241 } });

describe('the time on the sheet', () => {
  test('is an age and a clock time', () => {
    expect(whenLabel(report('eonet:a', { type: 'wildfire' }), NOON + HOUR)).toBe(`1h ago · ${dayAndTime(NOON, NOON)}`);
  });

  test.each([
    ['in Colombia', 4.84, -76.24, 3, '3h ago · 7:00 AM there'],
    ['off Kamchatka, by the coast’s clocks', 52.5, 160.2, 1, '1h ago · 12:00 AM there'],
    ['off Japan, where the day has changed', 39.6, 143.4, 4, '4h ago · Jan 7, 9:00 PM there'],
  ])('is local for a quake %s', (_, lat, lon, hours, label) => {
    expect(whenLabel(report('usgs:a', { lat, lon }), NOON + hours * HOUR).replace(/\s/g, ' ')).toBe(label);
  });

  test('is the device’s for a quake in the open ocean', () => {
    const quake = report('usgs:a', { lat: -50, lon: -115 });
    expect(whenLabel(quake, NOON + HOUR)).toBe(`1h ago · ${dayAndTime(NOON, NOON)}`);
  });

  test('is a live cyclone’s advisory and heading, across 180° too', () => {
    const at = (hours, lat, lon) => ({ lat, lon, timeMs: NOON + hours * HOUR });
    const labelFor = (...track) =>
      whenLabel({ ...TYPHOON, details: { forecast: { advisoryMs: NOON, track } } }, NOON + 6 * HOUR);
    expect(labelFor(at(-6, 20, -179.5), at(0, 21, 179.5), at(12, 24, 179.5))).toBe(
      'Advisory 6h ago · moving northwest',
    );
    expect(labelFor(at(0, 20, 130), at(12, 20, 132))).toBe('Advisory 6h ago · moving east');
    expect(labelFor(at(-6, 20, 130), at(0, 20.1, 130))).toBe('Advisory 6h ago · almost stationary');
    expect(whenLabel(TYPHOON, NOON + HOUR)).toBe('Advisory 1h ago');
    expect(whenLabel({ ...TYPHOON, status: 'closed' }, NOON + HOUR)).toMatch(/^1h ago/);
  });

  test('has no clock time when the source gave only a date', () => {
    const iceberg = report('eonet:a', { type: 'ice', at: Date.parse('2027-01-04') });
    const flood = report('gdacs:a', { type: 'flood', at: Date.parse('2027-01-04T01:00Z') });
    expect([iceberg, flood].map((event) => whenLabel(event, NOON))).toEqual(Array(2).fill('3d ago · Jan 4, 2027'));
  });

  test('says that a volcano is erupting until it has stopped', () => {
    const facts = { type: 'volcano', ongoing: true, at: Date.parse('2024-12-01') };
    expect(whenLabel(report('eonet:a', facts), NOON)).toBe('Erupting since Dec 2024');
    expect(whenLabel(report('eonet:a', { ...facts, status: 'closed' }), NOON)).toBe('767d ago · Dec 1, 2024');
  });

  test('says when an alert runs out, while it is in force', () => {
    const alert = report('nws:a', { type: 'flood', endsMs: NOON + 2 * HOUR });
    expect(whenLabel(alert, NOON + HOUR)).toBe(`1h ago · until ${moment(NOON + 2 * HOUR, NOON + HOUR)}`);
    expect(whenLabel(alert, NOON + 3 * HOUR)).not.toContain('until');
  });
});

test.each([
  [{ droughtClass: 'Exceptional drought', droughtPercent: 49.53 }, ['Exceptional', '50%']],
  [{ droughtClass: 'Major hotspot' }, ['Major hotspot']],
])('a drought shows its class: %j', (measures, values) => {
  const figures = figuresOf(report('usdm:a', { type: 'drought', measures }), 'metric');
  expect(figures.map(({ value }) => value)).toEqual([...values, 'Jan 7, 2027']);
});

test('a cyclone’s top wind says whether it takes in the forecast', () => {
  expect(figuresOf(TYPHOON, 'metric')).toEqual([
    { name: 'Highest wind, past or forecast', value: '241 km/h' },
    { name: 'Formed', value: 'Jan 7' },
  ]);
  const observed = { ...TYPHOON, track: [{ lat: 10, lon: 100, timeMs: NOON, windKmh: 241 }] };
  expect(figuresOf(observed, 'metric')[0].name).toBe('Highest past wind');
});

test.each([
  [{ type: 'flood' }, 'Began', 'Dec 8, 2026'],
  [{ type: 'drought' }, 'Began', 'Dec 8, 2026'],
  [{ type: 'drought', measures: { beganEarlier: true } }, 'Began on or before', 'Dec 8, 2026'],
  [{ type: 'flood', segments: [{}] }, 'First issued', expect.stringMatching(/^Dec [89], 2026$/)],
])('a flood or drought shows its start: %j', (facts, name, value) => {
  expect(figuresOf(report('gdacs:a', { startedMs: NOON - 30 * DAY, ...facts }), 'metric')).toEqual([{ name, value }]);
});

test('an event that its source gives a class is not called ungraded', () => {
  const workingOf = (agencyWord) => report('usdm:a', { type: 'drought', agencyWord }).scoreBasis.working;
  expect(workingOf('Class: exceptional')).toBe(
    'The source grades this event on a scale of its own, so it gets the standard 40',
  );
  expect(workingOf(undefined)).toBe('The source does not grade this event, so it gets the standard 40');
});

test.each([
  [{}, 'Earthquake. Jan 7, 2027, 12:00 PM UTC. Rated'],
  [{ type: 'wildfire' }, 'Wildfire. As of Jan 7, 2027, 12:00 PM UTC. Rated'],
  [{ type: 'flood' }, 'Flood. As of Jan 7, 2027. Rated'],
  [{ type: 'volcano', ongoing: true }, 'Volcano. Erupting since Jan 2027. Rated'],
])('a shared event is dated: %j', (facts, words) => {
  expect(shareMessage(report('gdacs:a', facts)).replace(/\s/g, ' ')).toContain(words);
});
