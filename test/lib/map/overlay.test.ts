import fc from 'fast-check';
import { distanceKm, wrapLongitude } from '@lib/geo/distance';
import { ringHolds } from '@lib/geo/rings';
import { cameraOnOverlay, clearOfGround, insetCamera } from '@lib/map/camera';
import { layOutLabels, overlap, placeLabels } from '@lib/map/labels';
import { markerAt, withOwnMarker } from '@lib/map/marker';
import { overlayOf } from '@lib/map/overlay';
import { withoutHoles } from '@lib/map/paths';
import { onScreen, placeOf, pointOf } from '@lib/map/viewport';
import { box, cycloneAlong, DATE_LINE_CYCLONE, eventAt, PHONE, viewOf } from './worlds';

const INSET = { width: 288, height: 216 };

const shapesOf = (event, kind, role?) =>
  overlayOf(event).shapes.filter((shape) => shape.kind === kind && (!role || shape.subject.role === role));

const fills = (event, lat, lon) =>
  shapesOf(event, 'area').some(({ points, holes }) => ringHolds(withoutHoles(points, holes), lat, lon));

test('the impact circle has its true radius on both sides of 180°', () => {
  const quake = eventAt(52, 179, 88, { magnitude: 8.8 });
  const corners = shapesOf(quake, 'line').flatMap(({ points }) => points);
  expect(new Set(corners.map(([lon, lat]) => Math.round(distanceKm(quake, { lat, lon }))))).toEqual(new Set([398]));
  expect([175, -177, -170].map((lon) => fills(quake, 52, lon))).toEqual([true, true, false]);
});

test('an area is filled but for its holes, wherever 180° cuts it', () => {
  const spot = fc.integer({ min: -2, max: 21 }).map((half) => half / 2 + 0.2);
  fc.assert(
    fc.property(fc.integer({ min: 168, max: 182 }), spot, spot, (west, x, y) => {
      const holes = [box(1, 1, 3, 4), box(5, 2, 8, 6).reverse(), box(2, 7, 9, 9)];
      const moved = (ring) => ring.map(([lon, lat]) => [wrapLongitude(west + lon), lat]);
      const outline = { polygons: [moved(box(0, 0, 10, 10))], holes: holes.map(moved) };
      const flood = { ...eventAt(5, wrapLongitude(west), 50, { type: 'flood' }), details: { outline } };
      const isCovered = ringHolds(box(0, 0, 10, 10), y, x) && !holes.some((hole) => ringHolds(hole, y, x));
      expect(fills(flood, y, wrapLongitude(west + x))).toBe(isCovered);
    }),
    { seed: 5, numRuns: 400 },
  );
});

describe('a cyclone', () => {
  test('has a past and a forecast track that meet, and no outline along 180°', () => {
    const pointsOf = (role) => shapesOf(DATE_LINE_CYCLONE, 'line', role).map(({ points }) => points.join(' '));
    expect(pointsOf('past')).toEqual(['-170,28 -174,30']);
    expect(pointsOf('forecast')).toEqual(['-174,30 -178,32 -180,33', '180,33 178,34 174,36']);
    expect(pointsOf('cone').sort()).toEqual([
      '-180,29 -173,29 -173,38 -180,38',
      '172,29 180,29',
      '180,38 172,38 172,29',
    ]);
  });

  test('names each day once across the date line', () => {
    expect(overlayOf(DATE_LINE_CYCLONE).labels.map(({ text }) => text)).toEqual(['Sat', 'Sun', 'Mon']);
  });

  test.each([PHONE, { width: 320, height: 510 }])(
    'is framed with the land ahead, clear of the preview on %j',
    (size) => {
      const typhoon = cycloneAlong([148, 18], [145, 20], [134, 24], [128, 27], [125, 27]);
      const viewport = { ...cameraOnOverlay(typhoon, size, 60_000), ...size };
      for (const place of [typhoon, { lat: 27, lon: 120.2 }]) {
        const { x, y } = onScreen(pointOf(place), viewport);
        expect([x > 0, x < size.width, y > size.height * 0.25, y < size.height * 0.62]).toEqual([
          true,
          true,
          true,
          true,
        ]);
      }
    },
  );
});

test('a quake has one line for each intensity in place of its circle, and is framed to strong shaking', () => {
  const contours = [3.5, 4.5, 5, 5.5, 6, 7.5].map((intensity) => {
    const reach = 8 - intensity;
    return { intensity, lines: [box(-reach, -reach, reach, reach)] };
  });
  const { shapes, extent } = overlayOf({ ...eventAt(0, 0, 70, { magnitude: 7 }), details: { contours } });
  expect(shapes.map(({ kind, subject, points }) => `${kind} ${subject.intensity} ${points[0][0]}`)).toEqual([
    'line 5 -3.5',
    'line 6 -2.5',
    'line 8 -0.5',
  ]);
  expect(Math.max(...extent.map(({ lon }) => lon))).toBe(2.5);
});

test('a county is filled only by an alert for all of it', () => {
  const alertFor = (segment, type = 'storm') =>
    eventAt(35.2, -89.9, 50, { type, segments: [{ counties: ['47157'], ...segment }] });
  const byZone = alertFor({ zones: [{ code: 'TNZ088', name: 'Shelby' }] });
  expect([fills(alertFor({}), 35.15, -89.95), fills(alertFor({}), 35.15, -89.3)]).toEqual([true, false]);
  expect(shapesOf(byZone, 'area')).toEqual([]);
  expect(shapesOf(byZone, 'line', 'county')).not.toEqual([]);
  expect(overlayOf(alertFor({}, 'tsunami')).shapes).toEqual([]);
});

test('a small area is shown closer than a bare point', () => {
  const fire = eventAt(40, 20, 50, { type: 'wildfire' });
  const mapped = { ...fire, details: { outline: { polygons: [box(19.97, 39.97, 20.03, 40.03)], holes: [] } } };
  expect([fire, mapped].map((event) => insetCamera(event, [], INSET, 7000).worldWidth)).toEqual([7000, 280_000]);
  expect(cameraOnOverlay(fire, PHONE, 60_000)).toBeUndefined();
});

test('a selected marker steps off an area that it would hide, and returns to it closer in', () => {
  const fire = {
    ...eventAt(40, 20, 50, { type: 'wildfire' }),
    details: { outline: { polygons: [box(19.97, 39.97, 20.03, 40.03)], holes: [] } },
  };
  const marker = markerAt(pointOf(fire), fire);
  const framedBy = (closest) =>
    clearOfGround(marker, overlayOf(fire), cameraOnOverlay(fire, PHONE, closest).worldWidth);
  expect(framedBy(60_000).spot).toEqual(pointOf(fire));
  expect((pointOf({ lat: 40.03, lon: 20 }).y - framedBy(60_000).y) * 60_000).toBeCloseTo(38);
  expect(framedBy(2_500_000)).toBe(marker);
});

test('a selected event keeps its own marker when its frame would cluster it', () => {
  const events = [eventAt(5, 5, 70), eventAt(5, 6, 30), eventAt(6, 5, 50)];
  const markers = withOwnMarker(events[0], [markerAt(pointOf(events[0]), events[0], events)]);
  expect(markers.map(({ lead, members }) => `${members.length} led by ${lead.severityScore}`)).toEqual([
    '2 led by 50',
    '1 led by 70',
  ]);
});

describe('labels', () => {
  const viewport = viewOf({ lat: 0, lon: 180 }, 3600, INSET);

  test('are never clipped, and cover no other label, dot or marker', () => {
    const marker = { x: 144, y: 108, width: 38, height: 38 };
    const offset = fc.integer({ min: -170, max: 170 }).map((points) => points / viewport.worldWidth);
    const label = fc.record({
      kind: fc.constantFrom('place', 'day'),
      text: fc.constantFrom('Wed', 'Naha', 'San Fernando del Valle de Catamarca'),
      place: fc.tuple(offset, offset).map(([x, y]) => placeOf({ x: viewport.x + x, y: viewport.y + y })),
    });
    fc.assert(
      fc.property(fc.array(label, { minLength: 6, maxLength: 12 }), (labels) => {
        const placed = layOutLabels(labels, viewport, [marker]);
        const texts = placed.flatMap(({ textBox }) => textBox ?? []);
        const all = [marker, ...texts, ...placed.map(({ dot }) => dot)];
        for (const text of texts) {
          expect(all.filter((other) => overlap(text, other))).toEqual([text]);
          expect(Math.abs(text.x - 144) + text.width / 2).toBeLessThan(144);
          expect(Math.abs(text.y - 108) + text.height / 2).toBeLessThan(108);
        }
      }),
      { seed: 3 },
    );
  });

  test("keep a name away from a neighbour's dot", () => {
    const places = [-179, -175.9].map((lon) => ({ name: 'Pereira', lat: 0, lon }));
    const [{ dot, textBox }] = layOutLabels(placeLabels(places), viewport, [{ x: 144, y: 108, width: 32, height: 32 }]);
    expect(textBox.x).toBeCloseTo(dot.x);
  });

  test('name a place under the marker, point to one just out of view and leave out a far one', () => {
    const places = [180, -163, -140].map((lon) => ({ name: `at ${lon}`, lat: 0, lon }));
    const placed = layOutLabels(placeLabels(places), viewport, [{ x: 144, y: 108, width: 38, height: 38 }]);
    expect(placed.map(({ text, direction, textBox }) => [text, direction, Boolean(textBox)])).toEqual([
      ['At 180', undefined, true],
      ['At -163', 0, true],
    ]);
  });
});
