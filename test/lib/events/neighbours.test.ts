import { gapLabel, neighboursOf } from '@lib/events/neighbours';
import { DAY, HOUR } from '@lib/util/time';
import { NOON, north, report } from '../../support/events';

const timeline = (event, others, now = NOON + 3 * DAY) =>
  neighboursOf(event, others, now).map((other) => `${other.event.sourceId}: ${gapLabel(event, other, now)}`);

const QUAKE = report('usgs:quake');

test('neighbours lie within 300 km and 48 h either side, without the event itself', () => {
  const others = [
    report('usgs:renamed', { formerSourceIds: ['quake'] }),
    report('usgs:before', { ...north(299), at: NOON - 48 * HOUR }),
    report('usgs:after', { at: NOON + 47 * HOUR }),
    report('usgs:far', north(301)),
    report('usgs:late', { at: NOON + 49 * HOUR }),
  ];
  expect(timeline(QUAKE, others)).toEqual(['after: 1d later', 'before: 2d earlier']);
});

test('a large quake is buried neither by later small ones nor by a fire’s hotspots', () => {
  const many = (id, facts) => [1, 2, 3, 4, 5, 6].map((n) => report(id + n, { at: NOON + n * HOUR, ...facts }));
  const others = [
    ...many('usgs:small', { score: 45 }),
    ...many('firms:cell', { type: 'wildfire', stackName: 'hotspots', score: 80 }),
    report('usgs:large', { score: 69 }),
  ];
  expect(timeline(QUAKE, others).slice(0, 3)).toEqual(['cell6: 6h later', 'large: Same time', 'small6: 6h later']);
  expect(timeline(QUAKE, others)).toHaveLength(others.length);
});

test('a tsunami is dated by its origin, however long its bulletins go on', () => {
  const tsunami = report('ptwc:tsunami', { type: 'tsunami', ongoing: true, activeMs: NOON + 60 * HOUR });
  expect(timeline(QUAKE, [tsunami])).toEqual(['tsunami: Same time']);
  expect(timeline(tsunami, [QUAKE])).toEqual(['quake: Same time']);
});

test('an eruption is centred on now, and is a neighbour for as long as it lasts', () => {
  const volcano = report('eonet:volcano', { type: 'volcano', ongoing: true, at: NOON - 200 * DAY });
  const atItsStart = report('usgs:old', { at: volcano.startedMs });
  expect(timeline(volcano, [QUAKE, atItsStart], NOON + 5 * HOUR)).toEqual(['quake: 5h ago']);
  expect(timeline(QUAKE, [volcano])).toEqual(['volcano: Ongoing']);
  expect(timeline(QUAKE, [{ ...volcano, startedMs: NOON + 49 * HOUR }])).toEqual([]);
});
