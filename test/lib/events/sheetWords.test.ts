import { figuresOf, whenLabel } from '@lib/events/describe';
import { dayAndTime, HOUR, moment } from '@lib/util/time';
import { NOON, report } from '../../support/events';

describe('the time on the sheet', () => {
  test('is an age and a clock time', () => {
    expect(whenLabel(report('usgs:a'), NOON + HOUR)).toBe(`1h ago · ${dayAndTime(NOON, NOON)}`);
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
  expect(figures.map(({ value }) => value)).toEqual(values);
});
