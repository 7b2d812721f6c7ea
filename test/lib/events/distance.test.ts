import { distanceTo } from '@lib/events/distance';
import { distanceKm, KM_PER_DEGREE } from '@lib/geo/distance';
import type { Footprint, Placement } from '@lib/model/event';

const INSIDE = { km: 0, inside: true, point: expect.anything() };
const LOS_ANGELES = { lat: 34.052, lon: -118.244 };
const LAS_VEGAS = { lat: 36.175, lon: -115.137 };

const eventOver = (footprint?: Footprint, placement: Placement = 'area') => ({
  lat: 35,
  lon: -116,
  placement,
  footprint,
});
const box = (west: number, south: number, east: number, north: number): [number, number][] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

test.each([
  ['a point', eventOver(undefined, 'point')],
  ['an area known only by its countries', eventOver({ countries: ['US'] })],
  ['an area of unknown counties', eventOver({ polygons: [], counties: ['99999'] })],
])('%s is measured to its position', (_, event) => {
  const km = distanceKm(event, LOS_ANGELES);
  expect(distanceTo(event, LOS_ANGELES, km)).toEqual({ km, inside: false, point: expect.anything() });
  expect(distanceTo(event, LOS_ANGELES, km - 1)).toBeUndefined();
});

test('polygons hold a place, or are measured to the nearest edge', () => {
  const event = eventOver({ polygons: [box(-100, 30, -99, 31), box(-119, 33, -117, 35)] });
  expect(distanceTo(event, LOS_ANGELES, 0)).toEqual(INSIDE);
  expect(distanceTo(event, { lat: 36, lon: -118 }, 112)).toEqual({
    km: expect.closeTo(KM_PER_DEGREE),
    inside: false,
    point: { lat: 35, lon: -118 },
  });
  expect(distanceTo(event, { lat: 36, lon: -118 }, 110)).toBeUndefined();
});

test('a hole is outside its polygon, and an island in it is inside again', () => {
  const footprint = { polygons: [box(-122, 30, -114, 38)], holes: [box(-120, 33, -116, 36)] };
  const place = { lat: 34, lon: -118 };
  expect(distanceTo(eventOver(footprint), place)).toMatchObject({ inside: false, point: { lat: 33, lon: -118 } });
  footprint.polygons.push(box(-118.5, 33.5, -117.5, 34.5));
  expect(distanceTo(eventOver(footprint), place)).toEqual(INSIDE);
});

test('a polygon may cross the 180th meridian', () => {
  const event = eventOver({ polygons: [box(179, -1, -179, 1)] });
  expect([179.5, -179.5].map((lon) => distanceTo(event, { lat: 0, lon }))).toEqual([INSIDE, INSIDE]);
  expect(distanceTo(event, { lat: 0, lon: -178 })?.km).toBeCloseTo(KM_PER_DEGREE);
  expect(distanceTo(event, { lat: 0, lon: 0 })?.inside).toBe(false);
});

test('a county is measured to its outline, however far its centre', () => {
  const sanBernardino = eventOver({ counties: ['06071'] });
  expect(distanceTo(sanBernardino, LOS_ANGELES, 100)).toEqual({
    km: expect.closeTo(42, -1),
    inside: false,
    point: expect.anything(),
  });
  expect(distanceTo(sanBernardino, LOS_ANGELES, 30)).toBeUndefined();
});

test('any listed county holds a place, its beaches and renumbered counties included', () => {
  const event = eventOver({ polygons: [box(-100, 30, -99, 31)], counties: ['06071', '06037', '02063'] });
  const places = [LOS_ANGELES, { lat: 33.99, lon: -118.52 }, { lat: 61.131, lon: -146.348 }];
  expect(places.map((place) => distanceTo(event, place, 0))).toEqual([INSIDE, INSIDE, INSIDE]);
});

test('an event placed by state reaches only places in it', () => {
  expect(distanceTo(eventOver({ state: 'CA' }, 'state'), LOS_ANGELES, 1)).toEqual(INSIDE);
  expect(distanceTo(eventOver({ state: 'CA' }, 'state'), LAS_VEGAS)).toBeUndefined();
  expect(distanceTo(eventOver(undefined, 'state'), { lat: 48, lon: 2 })).toBeUndefined();
});

test("an event placed by country reaches only places in it, and a place's own country code decides", () => {
  const event = eventOver({ countries: ['GT', 'MX'] }, 'country');
  expect(distanceTo(event, { lat: 32.53, lon: -117.03 }, 1)).toEqual(INSIDE);
  expect(distanceTo(event, LOS_ANGELES)).toBeUndefined();
  expect(distanceTo(event, { ...LOS_ANGELES, countryCode: 'MX' })).toEqual(INSIDE);
});
