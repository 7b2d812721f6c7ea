import fc from 'fast-check';
import { markersInView } from '@lib/map/layout';
import { bucketOf, isDimmed, shortCount, spokenMarker, type MapMarker } from '@lib/map/marker';
import { leadersOf } from '@lib/map/overlay';
import { MARKER_GAP } from '@lib/map/spacing';
import { onScreen, pointOf, shortWay, type Point, type Viewport } from '@lib/map/viewport';
import type { HazardEvent } from '@lib/model/event';
import { eventAt, HOTSPOT, ranked, scenes, viewOf } from './worlds';

const always = (check: (events: HazardEvent[], viewport: Viewport) => void) => () =>
  fc.assert(
    fc.property(scenes, ({ events, viewport }) => check(events, viewport)),
    { seed: 7, numRuns: 50, endOnFailure: true },
  );

const apart = (a: Point, b: Point, { worldWidth }: Viewport) => Math.hypot(shortWay(a.x - b.x), a.y - b.y) * worldWidth;

/** Every marker that panning over the events brings into view. */
function allMarkers(events: HazardEvent[], viewport: Viewport): MapMarker[] {
  const stride = Math.min(viewport.width, viewport.height) / viewport.worldWidth;
  const stops = new Set(events.map(pointOf).map(({ x, y }) => `${Math.round(x / stride)} ${Math.round(y / stride)}`));
  const views = [...stops].flatMap((stop) => {
    const [column = 0, row = 0] = stop.split(' ').map(Number);
    return [-2, -1, 0, 1, 2].flatMap((east) =>
      [-1, 0, 1].map((south) => ({ ...viewport, x: (column + east) * stride, y: (row + south) * stride })),
    );
  });
  return [...new Set(views.flatMap((view) => markersInView(events, view)))];
}

describe('on any day, at any zoom and screen size', () => {
  test(
    'the map holds at most 150 markers',
    always((events, viewport) => {
      expect(markersInView(events, viewport).length).toBeLessThanOrEqual(150);
    }),
  );

  test(
    'every event is in exactly one marker',
    always((events, viewport) => {
      const members = allMarkers(events, viewport).flatMap((marker) => marker.members);
      expect([members.length, new Set(members).size]).toEqual([events.length, events.length]);
    }),
  );

  test(
    'no two markers overlap',
    always((events, viewport) => {
      const markers = markersInView(events, viewport);
      const gaps = markers.flatMap((a, index) => markers.slice(index + 1).map((b) => apart(a, b, viewport)));
      expect(Math.min(...gaps)).toBeGreaterThan(MARKER_GAP - 0.5);
    }),
  );

  test(
    'a cluster is led by its worst member and holds no open extreme event',
    always((events, viewport) => {
      for (const { lead, members } of allMarkers(events, viewport).filter(({ kind }) => kind !== 'event')) {
        expect(lead.severityScore).toBe(Math.max(...members.map(({ severityScore }) => severityScore)));
        expect(members.some(({ severity, status }) => severity === 'extreme' && status === 'open')).toBe(false);
      }
    }),
  );

  test(
    'a marker stands on one of its events, or keeps a line to one that another marker covers',
    always((events, viewport) => {
      const markers = allMarkers(events, viewport);
      const strays = markers.filter((marker) =>
        marker.members.every((member) => apart(marker.spot ?? marker, pointOf(member), viewport) > 0.01),
      );
      const movedForNothing = markers.filter(
        (marker) =>
          marker.spot &&
          !markers.some((other) => other !== marker && apart(other, marker.spot, viewport) < MARKER_GAP * Math.SQRT2),
      );
      expect([...strays, ...movedForNothing].map(({ key }) => key)).toEqual([]);
    }),
  );

  test(
    'a pan moves no marker, whichever way the view was reached',
    always((events, viewport) => {
      const panned = { ...viewport, x: viewport.x + 150 / viewport.worldWidth };
      const inBoth = (markers: MapMarker[]) =>
        markers
          .filter((marker) =>
            [viewport, panned].every((view) => Math.abs(onScreen(marker, view).x - view.width / 2) < view.width / 2),
          )
          .map(({ key, x, y, members }) => [key, x, y, members.length]);
      expect(inBoth(markersInView([...events], panned))).toEqual(inBoth(markersInView(events, viewport)));
    }),
  );
});

test.each([
  [88, 95],
  [70, 75],
  [66, 50],
])('a quake scoring %i and its tsunami scoring %i sit side by side', (quakeScore, tsunamiScore) => {
  const events = ranked(eventAt(52, 160, quakeScore), eventAt(52, 160, tsunamiScore, { type: 'tsunami' }));
  for (const worldWidth of [800, 6000, 2_000_000]) {
    const viewport = viewOf(events[0]!, worldWidth);
    const [first, second] = markersInView(events, viewport);
    expect([first?.kind, second?.kind]).toEqual(['event', 'event']);
    expect(first).toMatchObject({ ...pointOf(events[0]), spot: undefined });
    expect(second).toMatchObject({ y: first.y, spot: pointOf(events[1]) });
    // Far enough apart for the line between them to show.
    expect(apart(first!, second!, viewport)).toBeGreaterThan(MARKER_GAP + 8);
    expect(apart(first!, second!, viewport)).toBeLessThan(MARKER_GAP * 1.8);
  }
});

test('a main shock keeps its spot at any zoom, and an aftershock of the same score keeps a line to its own', () => {
  const main = eventAt(22.01, 95.94, 90, { magnitude: 7.7 });
  const aftershock = eventAt(21.7, 95.97, 90, { magnitude: 6.7 });
  for (const worldWidth of [780, 1500, 3000, 12_000]) {
    const markers = markersInView([aftershock, main], viewOf(main, worldWidth));
    expect(markers.find(({ lead }) => lead === main)).toMatchObject(pointOf(main));
    const { shapes, dots } = leadersOf(markers);
    expect(shapes.map(({ points }) => points[1])).toEqual([[expect.closeTo(95.97), expect.closeTo(21.7)]]);
    expect(dots).toEqual([{ severity: 'extreme', centre: { lat: expect.closeTo(21.7), lon: expect.closeTo(95.97) } }]);
  }
});

test('a cluster with nothing in its way stands on its worst member, wherever the grid cuts it', () => {
  fc.assert(
    fc.property(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -178, max: 178 }), (lat, lon) => {
      const worst = eventAt(lat, lon, 45);
      const events = ranked(worst, eventAt(lat + 2, lon - 2, 30), eventAt(lat - 2, lon + 2, 35));
      const markers = markersInView(events, viewOf(worst, 1500));
      expect(markers.map(({ x, y, members }) => ({ x, y, count: members.length }))).toEqual([
        { ...pointOf(worst), count: 3 },
      ]);
    }),
    { seed: 9 },
  );
});

test('a volcano keeps its glyph among small quakes and hotspots, which cluster apart from each other', () => {
  const volcano = eventAt(0, 20, 40, { type: 'volcano' });
  const around = (score: number, facts = {}) =>
    Array.from({ length: 30 }, (_, step) => eventAt(step / 100, 20, score, facts));
  const markers = markersInView(ranked(volcano, ...around(45), ...around(80, HOTSPOT)), viewOf(volcano, 1500));
  expect(markers.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['hotspot', 'cluster', 'event']));
  expect(markers.find(({ lead }) => lead === volcano)?.kind).toBe('event');
  expect(spokenMarker(markers.find(({ kind }) => kind === 'hotspot')!)).toMatch(
    /^\d+ hotspots, the worst severe: Event \d+$/,
  );
});

test('a view of 180° shows both sides of it', () => {
  const [fiji, tonga] = [eventAt(-18, 178, 50), eventAt(-20, -175, 45)];
  const viewport = viewOf({ lat: -19, lon: 180 }, 6000);
  const [west, east] = markersInView([fiji, tonga], viewport).map((marker) => onScreen(marker, viewport).x);
  expect(west).toBeCloseTo(195 - (2 / 360) * 6000);
  expect(east).toBeCloseTo(195 + (5 / 360) * 6000);
});

test('a marker is dimmed only when all that it holds is closed', () => {
  const closed = () => eventAt(10, 10, 45, { status: 'closed' });
  const dimmed = (...events: HazardEvent[]) => markersInView(ranked(...events), viewOf(events[0]!, 1500)).map(isDimmed);
  expect(dimmed(closed())).toEqual([true]);
  expect(dimmed(closed(), closed())).toEqual([true]);
  expect(dimmed(closed(), eventAt(10, 10, 25))).toEqual([false]);
});

test('counts are never overstated', () => {
  expect([2, 9, 10, 24, 99, 999, 25_000].map(bucketOf)).toEqual([2, 9, 10, 10, 50, 100, 1000]);
  expect([86, 999, 1999, 25_000].map(shortCount)).toEqual(['86', '999', '1k', '25k']);
});
