import { countInBand } from '@lib/events/filter';
import { liveVersions } from '@lib/map/marker';
import { eventAt, HEAT } from './worlds';

test('a picked event is followed through a revision that changes its id, and dropped when it is gone', () => {
  const picked = eventAt(35, 139, 60, { sourceId: 'first' });
  const revised = eventAt(35, 139, 64, { sourceId: 'second', formerSourceIds: ['first'] });
  const other = eventAt(0, 20, 30, HEAT);
  expect(liveVersions([picked], [revised, other])).toEqual([revised]);
  expect(liveVersions([picked], [other])).toEqual([]);
  expect(liveVersions([other, picked], [revised, other])).toEqual([revised, other]);
});

test('the legend counts a band within the chosen types', () => {
  const events = [eventAt(1, 1, 70), eventAt(2, 2, 80, HEAT), eventAt(3, 3, 25)];
  expect(countInBand(events, [], 'severe')).toBe(2);
  expect(countInBand(events, ['wildfire'], 'severe')).toBe(1);
  expect(countInBand(events, ['wildfire'], 'minor')).toBe(0);
});
