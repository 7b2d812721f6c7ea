import fc from 'fast-check';
import { latAt, lonAt, worldX, worldY } from '@lib/map/viewport';

describe('Web Mercator', () => {
  it('puts Tokyo in its standard map tile', () => {
    expect([worldX(139.69), worldY(35.69)].map((share) => Math.floor(share * 2 ** 10))).toEqual([909, 403]);
  });

  it('keeps the poles on the edge of the world', () => {
    expect([95, 90, 86, 0, -86, -90, -95].map(worldY)).toEqual([0, 0, 0, 0.5, 1, 1, 1]);
  });

  it('finds a place again from its position', () => {
    const within = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(within(85), within(180), (lat, lon) => {
        expect(latAt(worldY(lat))).toBeCloseTo(lat, 8);
        expect(lonAt(worldX(lon))).toBeCloseTo(lon, 8);
      }),
      { seed: 1 },
    );
  });
});
