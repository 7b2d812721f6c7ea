import { shakingAt } from '@lib/catalog/shaking';
import { parseContours, parseExposure, parseGrid } from '@lib/sources/usgs/products';
import { coverageOf } from '../../../standins/providers/usgsProducts';
import { report } from '../../../support/events';
import { describeRecorded, recordedText } from '../../../support/recordings';

const GRID = { west: 10, east: 12, south: 40, north: 41, columns: 3, rows: 2, values: [3, 4.5, null, 6, 7, 8] };
const read = (change) => parseGrid(JSON.stringify(coverageOf({ ...GRID, ...change })));

test('a grid keeps its shape, its order and its unknown cells', () => expect(read()).toEqual(GRID));

test.each([
  [179, 181],
  [-181, -179],
  [179, -179],
])('a grid from %i to %i crosses 180 going east', (west, east) => {
  expect(read({ west, east })).toMatchObject({ west: 179, east: 181 });
});

test.each([
  { values: [3, 4, 5] },
  { values: [3, 4, 5, 6, 7, '8'] },
  { values: [3, 4, 5, 6, 7, 80] },
  { south: 41, north: 40 },
  { west: 12, east: 10 },
  { columns: 6, rows: 1 },
])('a grid with %j is refused', (change) => expect(() => read(change)).toThrow('could not be read'));

describeRecorded('the Colombia M7.4', () => {
  test.each([
    ['Pereira', 7.52, 4.81, -75.69],
    ['Bogotá', 5.11, 4.71, -74.07],
  ])('shook %s at %d', (_, intensity, lat, lon) => {
    const shakeGrid = parseGrid(recordedText('usgs/shakemap-grid-colombia-2026-08-15.covjson.gz'));
    expect(shakingAt(report('usgs:a', { details: { shakeGrid } }), { lat, lon }).intensity).toBeCloseTo(intensity, 2);
  });

  test('has 6,382,239 people at intensity VII or more', () => {
    const exposure = parseExposure(recordedText('usgs/pager-exposures-colombia-2026-08-15.json'));
    expect(exposure.slice(6).reduce((sum, people) => sum + people)).toBe(6_382_239);
  });

  test('has every contour level in under 40 kB', () => {
    const contours = parseContours(recordedText('usgs/shakemap-contours-colombia-2026-08-15.json.gz'));
    expect(contours.map(({ intensity }) => intensity)).toEqual([3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5]);
    expect(JSON.stringify(contours).length).toBeLessThan(40_000);
  });
});
