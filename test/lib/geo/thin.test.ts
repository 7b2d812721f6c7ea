import { nearestOnRing, unwrapRing } from '@lib/geo/rings';
import { thinGroups } from '@lib/geo/thin';
import { seededRandom } from '../../standins/providers/random';

const ring = (lon, corners, radius = () => 2) =>
  Array.from({ length: corners + 1 }, (_, index) => {
    const [angle, degrees] = [(2 * Math.PI * index) / corners, index % corners === 0 ? 2 : radius()];
    return [lon + degrees * Math.cos(angle), degrees * Math.sin(angle)];
  });

test.each([0, 179.5, -181])('a ring around longitude %d loses most corners and keeps its course', (lon) => {
  const [[thinned]] = thinGroups([[ring(lon, 2000)]], { tolerance: 0.01, mostCorners: 500 });
  expect(thinned.length).toBeLessThan(80);
  expect(thinned.at(-1)[0]).toBe(thinned[0][0]);
  expect(Math.max(...thinned.map(([x]) => Math.abs(x)))).toBeLessThanOrEqual(180);
  const strayKm = ring(lon, 97).map(([x, y]) => nearestOnRing(unwrapRing(thinned), { lon: x, lat: y }).km);
  expect(Math.max(...strayKm)).toBeLessThan(1.3);
});

test('a ragged ring is made to fit, and one with no area is dropped', () => {
  const random = seededRandom(7);
  const [[ragged], empty] = thinGroups([[ring(0, 20_000, () => 2 + random() / 20)], [Array(365).fill([5, 5]), []]], {
    tolerance: 0.001,
    mostCorners: 100,
  });
  expect(ragged.length).toBeGreaterThan(10);
  expect(ragged.length).toBeLessThanOrEqual(100);
  expect(empty).toEqual([]);
});
