import fc from 'fast-check';
import { countInBand } from '@lib/events/filter';
import { eventsInView } from '@lib/map/eventIndex';
import { liveVersions } from '@lib/map/marker';
import { onScreen, pointOf } from '@lib/map/viewport';
import { eventAt, HOTSPOT, scenes } from './worlds';

test('a picked event is followed through a revision that changes its id, and dropped when it is gone', () => {
  const picked = eventAt(35, 139, 60, { sourceId: 'first' });
  const revised = eventAt(35, 139, 64, { sourceId: 'second', formerSourceIds: ['first'] });
  const other = eventAt(0, 20, 30, HOTSPOT);
  expect(liveVersions([picked], [revised, other])).toEqual([revised]);
  expect(liveVersions([picked], [other])).toEqual([]);
  expect(liveVersions([other, picked], [revised, other])).toEqual([revised, other]);
});

test('the legend counts exactly the events whose position is on screen', () => {
  fc.assert(
    fc.property(scenes, ({ events, viewport }) => {
      const seen = events.filter((event) => {
        const { x, y } = onScreen(pointOf(event), viewport);
        return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
      });
      expect(eventsInView(events, viewport).map(({ id }) => id)).toEqual(seen.map(({ id }) => id));
    }),
    { seed: 13, numRuns: 30, endOnFailure: true },
  );
});

test('the legend counts a band within the chosen types', () => {
  const events = [eventAt(1, 1, 70), eventAt(2, 2, 80, HOTSPOT), eventAt(3, 3, 25)];
  expect(countInBand(events, [], 'severe')).toBe(2);
  expect(countInBand(events, ['wildfire'], 'severe')).toBe(1);
  expect(countInBand(events, ['wildfire'], 'minor')).toBe(0);
});
