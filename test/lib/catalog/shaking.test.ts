import { eventsReaching, reachOf } from '@lib/catalog/reach';
import { beyondReachWords, reachDetails, reachGrounds, reachHeadline } from '@lib/catalog/reachWords';
import { shakingAt } from '@lib/catalog/shaking';
import { evenGrid } from '../../support/details';
import { NOON, north, report } from '../../support/events';

const HOME = { name: 'Home', ...north(0) };
const quake = (facts, shakeGrid) => ({ ...report('usgs:a', facts), details: shakeGrid && { shakeGrid } });
const close = (intensity, basis) => ({ intensity: expect.closeTo(intensity, 3), basis });

describe('the estimate', () => {
  it.each([
    [5, 0, 10, 5.9736],
    [6, 40, 30, 5.1604],
    [7, 80, 60, 5.6633],
    [7, 288, 84, 4.2223],
  ])('for M %d, %d km away and %d km deep, is OpenQuake’s %d', (magnitude, km, depthKm, intensity) => {
    expect(shakingAt(quake({ magnitude, depthKm }), north(km))).toEqual(close(intensity, 'estimate'));
  });

  it('takes a quake of unknown depth for a shallow one', () => {
    expect(shakingAt(quake({ magnitude: 5 }), HOME)).toEqual(close(5.9736, 'estimate'));
  });

  it.each([
    [{ magnitude: 4.9 }, 0],
    [{}, 0],
    [{ magnitude: 8 }, 301],
    [{ magnitude: 8, depthKm: 600 }, 0],
    [{ magnitude: 8, placement: 'country' }, 0],
    [{ magnitude: 8, type: 'tsunami' }, 0],
  ])('is not made for %j at %d km', (facts, km) => {
    expect(shakingAt(quake(facts), north(km))).toBeUndefined();
  });
});

describe('a ShakeMap', () => {
  const WIDE = { west: 99, east: 101, south: 10, north: 12, columns: 3, rows: 2, values: [2, 4, 8, 3, 5, 6] };
  const read = (grid, lat, lon) => shakingAt(quake({ magnitude: 7 }, { ...WIDE, ...grid }), { lat, lon });

  it.each([
    [10, 99, 2],
    [10, 101, 8],
    [12, 99, 3],
    [12, 101, 6],
    [10.5, 100.5, 5.875],
  ])('that is not square reads at %d, %d as %d', (lat, lon, intensity) => {
    expect(read({}, lat, lon)).toEqual(close(intensity, 'shakemap'));
  });

  it('is read on both sides of the 180th meridian', () => {
    const across = { west: 179, east: 181 };
    expect([179.5, 180, -180, -179.5, -178.9, 178.9].map((lon) => read(across, 10, lon)?.intensity)).toEqual([
      ...[3, 4, 4, 6],
      ...[undefined, undefined],
    ]);
  });

  it('never takes a null for stillness', () => {
    const holed = { values: [null, 8, 8, 8, 8, 8] };
    expect(read(holed, 11, 99.5)).toEqual(close(8, 'shakemap'));
    expect(read(holed, 10.1, 99.1).basis).toBe('estimate');
  });

  it('gives way to the estimate beyond its edge, and then to no answer', () => {
    const event = quake({ magnitude: 7 }, WIDE);
    const beside = reachOf(event, north(-20), NOON);
    expect(beside.basis).toBe('estimate');
    expect(reachGrounds(beside, event, 'Home', NOON)).toMatch(/The ShakeMap does not cover Home$/);
    expect(shakingAt(event, north(-400))).toBeUndefined();
    expect(beyondReachWords(event, north(-400), 'metric', NOON)).toBe('Not covered by the ShakeMap');
  });
});

describe('the reach of shaking', () => {
  const mapped = (intensity) => quake({}, evenGrid(intensity, HOME));

  it.each([
    [2.5, 'moderate', 'Weak'],
    [4.49, 'moderate', 'Light'],
    [4.5, 'severe', 'Moderate'],
    [7.49, 'severe', 'Very strong'],
    [7.5, 'extreme', 'Severe'],
    [10.6, 'extreme', 'Extreme'],
  ])('at intensity %d is %s', (intensity, severity, word) => {
    const reach = reachOf(mapped(intensity), HOME, NOON);
    expect(reach).toMatchObject({ kind: 'shaking', severity });
    expect(reachHeadline(reach, 'Cali', 'metric')).toBe(`${word} shaking in Cali`);
  });

  it('lists the worst first, and nothing under III', () => {
    const [faint, light, severe] = [2.49, 4, 8].map(mapped);
    expect(eventsReaching([faint, light, severe], HOME, NOON).map(({ event }) => event)).toEqual([severe, light]);
    expect(beyondReachWords(faint, HOME, 'metric', NOON)).toBe('Weak shaking (II)');
  });

  it('never reassures from an estimate', () => {
    const event = quake({ magnitude: 5 });
    const reach = reachOf(event, north(40), NOON);
    expect(reachHeadline(reach, 'Cali', 'metric')).toBe('Light shaking in Cali (early estimate)');
    expect(reachDetails(reach, 'metric', NOON)).toEqual(['Intensity about IV. It may have been much stronger.']);
    expect([150, 299].map((km) => beyondReachWords(event, north(km), 'metric', NOON))).toEqual([
      'Weak shaking (II) by an early estimate, possibly stronger',
      'Shaking not known',
    ]);
  });
});
