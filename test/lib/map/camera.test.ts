import fc from 'fast-check';
import type { LatLon } from '@lib/geo/distance';
import { cameraToReveal, cameraToSplit, insetCamera, openingCamera } from '@lib/map/camera';
import { spaceDots } from '@lib/map/dots';
import { markersInView } from '@lib/map/layout';
import { markerAt } from '@lib/map/marker';
import { onScreen, pointOf, regionOf, viewportOf, type Viewport } from '@lib/map/viewport';
import { eventAt, HOTSPOT, PHONE, ranked, scenes, viewOf } from './worlds';

const CLOSEST = 2_500_000;

function shows(viewport: Viewport, place: LatLon): boolean {
  const { x, y } = onScreen(pointOf(place), viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

describe('tapping a cluster', () => {
  test('splits it whenever it zooms', () => {
    fc.assert(
      fc.property(scenes, ({ events, viewport }) => {
        const cluster = markersInView(events, viewport).find(({ kind }) => kind !== 'event');
        const camera = cluster && cameraToSplit(cluster, events, viewport, CLOSEST);
        // A scene with no zoom does not count as a run, and too many of them fail the property.
        fc.pre(camera !== undefined);
        const members = new Set(cluster.members);
        const parts = markersInView(events, { ...viewport, ...camera }).map(
          (marker) => marker.members.filter((member) => members.has(member)).length,
        );
        expect(Math.max(...parts)).toBeGreaterThan(0);
        expect(Math.max(...parts)).toBeLessThan(members.size);
      }),
      { seed: 11, numRuns: 50, maxSkipsPerRun: 3, endOnFailure: true },
    );
  });

  test('does not zoom for events at one spot, or past the closest zoom', () => {
    const [here, alsoHere, there] = [eventAt(35, 139, 30), eventAt(35, 139, 28), eventAt(36, 139, 26)];
    const split = (events: (typeof here)[], worldWidth: number) =>
      cameraToSplit(markerAt(pointOf(here), here, events), events, viewOf(here, worldWidth), CLOSEST);
    expect(split([here, there], 1500)?.worldWidth).toBeGreaterThan(3000);
    expect(split([here, alsoHere], 1500)).toBeUndefined();
    expect(split([here, there], CLOSEST)).toBeUndefined();
  });
});

test('the first view shows the worst open named event with its neighbours, even across 180°', () => {
  const [kamchatka, aleutians] = [eventAt(52, 160, 75), eventAt(52, -170, 60)];
  const [ended, hotspot] = [eventAt(-30, -70, 95, { status: 'closed' }), eventAt(-10, 20, 80, HOTSPOT)];
  const events = ranked(ended, hotspot, kamchatka, eventAt(40, 20, 65), aleutians);
  const viewport = { ...openingCamera(events, PHONE), ...PHONE };
  expect(events.filter((event) => shows(viewport, event))).toEqual([kamchatka, aleutians]);
});

test('small quakes, routine alerts and hotspots do not shift the first view', () => {
  const quake = eventAt(36, -118, 70);
  const passing = [
    eventAt(30, -110, 30),
    eventAt(45, -100, 75, { type: 'storm', stackName: 'Heat Warnings' }),
    eventAt(50, -120, 80, HOTSPOT),
  ];
  expect(openingCamera(ranked(quake, ...passing), PHONE)).toEqual(openingCamera([quake], PHONE));
});

test('the map moves for a preview only when the card would hide its marker', () => {
  const viewport = viewOf({ lat: 0, lon: 100 }, 3600);
  const low = pointOf({ lat: -25, lon: 105 });
  expect(cameraToReveal(pointOf({ lat: 10, lon: 105 }), viewport)).toBeUndefined();
  expect(cameraToReveal(low, viewport)).toEqual({ ...low, worldWidth: 3600 });
});

test('of coast dots that would overlap the worst is kept, and the rest return closer in', () => {
  const dot = (lon: number, severity) => ({ centre: { lat: 0, lon }, severity });
  const dots = [dot(150, 'moderate'), dot(179.8, 'severe'), dot(-179.8, 'extreme')];
  expect(spaceDots(dots, 1500)).toEqual([dots[0], dots[2]]);
  expect(spaceDots(dots, 60_000)).toEqual(dots);
});

describe('the inset', () => {
  const size = { width: 358, height: 160 };

  test('frames a track across 180° closely and whole', () => {
    const track = [170, 178, -174].map((lon, timeMs) => ({ lat: -15 - timeMs, lon, timeMs }));
    const storm = eventAt(-17, -174, 65, { type: 'storm', track });
    const viewport = { ...insetCamera(storm, [], size, 60_000), ...size };
    expect(track.every((point) => shows(viewport, point))).toBe(true);
    expect(viewport.worldWidth).toBeGreaterThan(6000);
  });

  test('goes no closer than the imagery bears', () => {
    const quake = eventAt(35, 139, 30, { magnitude: 3 });
    expect(insetCamera(quake, [], size, 7000).worldWidth).toBe(7000);
  });
});

test.each(['google', 'apple'] as const)('a view survives the trip through a region of %s', (dialect) => {
  const viewport = viewOf({ lat: 55, lon: 178 }, 3000);
  const region = regionOf(viewport, PHONE, dialect);
  for (const longitudeDelta of [region.longitudeDelta, region.longitudeDelta - 360]) {
    expect(viewportOf({ ...region, longitudeDelta }, PHONE, dialect)).toEqual({
      ...PHONE,
      x: expect.closeTo(viewport.x, 6),
      y: expect.closeTo(viewport.y, 6),
      worldWidth: expect.closeTo(3000),
    });
  }
});
