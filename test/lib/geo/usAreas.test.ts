import counties from '@assets/geo/counties.json';
import { countyAt, countyCentre, stateAt, stateByCode, US_STATES } from '@lib/geo/usAreas';

test('the states, DC and five territories each hold their own position', () => {
  expect(US_STATES).toHaveLength(56);
  expect(US_STATES.map(stateAt)).toEqual(US_STATES);
});

test('a postal code finds its state', () => {
  expect(stateByCode('ca')).toMatchObject({ name: 'California', fips: '06' });
  expect(stateByCode('PR')?.name).toBe('Puerto Rico');
  expect(stateByCode('PZ')).toBeUndefined();
});

test('every county holds its own centre', () => {
  expect(counties.filter(([fips]) => countyAt(countyCentre(String(fips))!) !== fips)).toEqual([]);
});

test('codes that the outlines lack are still placed', () => {
  expect(countyAt(countyCentre('02063')!)).toBe('02261');
  expect(countyAt(countyCentre('02066')!)).toBe('02261');
  expect(['64005', '60030', '60040'].map((fips) => Math.round(countyCentre(fips)!.lon))).toEqual([163, -168, -171]);
  expect(countyCentre('99999')).toBeUndefined();
});

test.each([
  ['Santa Monica Pier', 34.007, -118.5, '06037', 'CA'],
  ['Crescent City harbour', 41.742, -124.19, '06015', 'CA'],
  ['Waikiki Beach', 21.274, -157.828, '15003', 'HI'],
  ['Key West', 24.547, -81.81, '12087', 'FL'],
  ['Attu', 52.9, 173, '02016', 'AK'],
  ['El Paso', 31.759, -106.487, '48141', 'TX'],
  ['Juárez', 31.738, -106.487, undefined, undefined],
  ['Windsor', 42.3, -83.017, undefined, undefined],
  ['Tortola', 18.427, -64.62, undefined, undefined],
  ['the open Pacific', 35, -125, undefined, undefined],
])('the county and state of %s', (_, lat, lon, fips, state) => {
  expect([countyAt({ lat, lon }), stateAt({ lat, lon })?.code]).toEqual([fips, state]);
});
