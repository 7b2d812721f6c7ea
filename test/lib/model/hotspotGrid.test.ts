import fc from 'fast-check';
import { distanceKm, KM_PER_DEGREE, RADIANS, wrapLongitude } from '@lib/geo/distance';
import { dayPrefix, gridPlace, placeInId, placesTouching } from '@lib/model/hotspotGrid';

const cellsTouch = (a, b) => placesTouching(placeInId(a)).includes(placeInId(b));
const idAt = (lat, lon, day = 20_000) => dayPrefix(day) + gridPlace(lat, lon);
const degreesEast = (km, lat) => km / (KM_PER_DEGREE * Math.cos(lat * RADIANS));

describe('the fire grid', () => {
  it.each([0, 35, -60, 78])('has a hundred cells to 1,000 km at latitude %d', (lat) => {
    const cells = gridPlace(lat, degreesEast(1000, lat)) - gridPlace(lat, 0);
    expect(Math.abs(cells - 100)).toBeLessThanOrEqual(1);
  });

  it('joins up across 180° and at the poles', () => {
    expect(gridPlace(66, 180)).toBe(gridPlace(66, -180));
    expect(cellsTouch(idAt(66, 179.99), idAt(66.08, -179.99))).toBe(true);
    expect(cellsTouch(idAt(90, -170), idAt(90, 10))).toBe(true);
    expect(cellsTouch(idAt(90, 0), idAt(-90, 0))).toBe(false);
  });

  it('finds that an id which is no cell touches nothing', () => {
    expect(cellsTouch('us7000abcd', 'us7000abcd')).toBe(false);
  });

  it('makes close points touch on any day, and distant ones never', () => {
    const between = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((steps) => steps / 1000);
    fc.assert(
      fc.property(between(85), between(180), between(25), between(45), (lat, lon, northKm, eastKm) => {
        const other = { lat: lat + northKm / KM_PER_DEGREE, lon: wrapLongitude(lon + degreesEast(eastKm, lat)) };
        const [a, b] = [idAt(lat, lon), idAt(other.lat, other.lon, 20_005)];
        const km = distanceKm({ lat, lon }, other);
        expect(cellsTouch(a, b)).toBe(km < 9.5 || (km < 37 && cellsTouch(b, a)));
      }),
      { seed: 3, numRuns: 3000 },
    );
  });
});
