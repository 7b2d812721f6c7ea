import { reachOf } from '@lib/catalog/reach';
import { beyondReachWords, reachDetails } from '@lib/catalog/reachWords';
import { shakingAt } from '@lib/catalog/shaking';
import { windAt } from '@lib/catalog/wind';
import { areaHolds } from '@lib/events/distance';
import { parseForecast, parseOutline } from '@lib/sources/gdacs/geometry';
import { parseExposure, parseGrid } from '@lib/sources/usgs/products';
import { MINUTE } from '@lib/util/time';
import { report } from '../../support/events';
import { describeRecorded, recordedText } from '../../support/recordings';

const august = (time) => Date.parse(`2026-08-${time}Z`);
const NOW = august('22T18:45');

describeRecorded('recorded cyclone forecasts', () => {
  const storms = {};
  beforeAll(async () => {
    for (const name of ['saudel', 'lala']) {
      const forecast = await parseForecast(recordedText(`gdacs/geometry-cyclone-${name}-2026-08-22.json.gz`));
      storms[name] = { ...report(`gdacs:${name}`, { type: 'storm' }), details: { forecast } };
    }
  });
  const [NAGO, TAIPEI, NAALEHU] = [
    { lat: 26.59, lon: 127.98 },
    { lat: 25.05, lon: 121.53 },
    { lat: 19.06, lon: -155.58 },
  ];
  const topWind = (areas, place) => Math.max(...areas.map((area) => (areaHolds(area, place) ? area.windKmh : 0)));

  it.each([
    ['saudel', 'Nago', NAGO, 120, true, 23, '26T05:34'],
    ['saudel', 'Amami', { lat: 28.38, lon: 129.49 }, 60, false, 212, '25T22:53'],
    ['saudel', 'Taipei', TAIPEI, 0, false, 375, '27T12:00'],
    ['lala', 'Naalehu', NAALEHU, 0, false, 2117, '22T15:00'],
    ['lala', 'a point past 180°', { lat: 38.8, lon: 179.5 }, 60, true, 52, '27T12:00'],
  ])('of %s at %s', (name, _, place, windKmh, inCone, km, time) => {
    const wind = windAt(storms[name], place, NOW);
    expect(wind).toMatchObject({ windKmh, inCone, closestKm: expect.closeTo(km, 0) });
    expect(Math.abs(wind.closestMs - august(time))).toBeLessThanOrEqual(MINUTE);
  });

  it('bring Nago 120 km/h although no ring of that speed holds it, from the first ring that does', () => {
    expect(topWind(storms.saudel.details.forecast.rings, NAGO)).toBeLessThan(120);
    expect(reachOf(storms.saudel, NAGO, NOW)).toMatchObject({ severity: 'extreme', dueMs: august('25T12:00') });
  });

  it('do not reach Naalehu, which lies in a buffer of the past', () => {
    expect(topWind(storms.lala.details.forecast.buffers, NAALEHU)).toBe(120);
    expect(reachOf(storms.lala, NAALEHU, NOW)).toBeUndefined();
  });

  it('are worded for Naha and Taipei', () => {
    expect(reachDetails(reachOf(storms.saudel, { lat: 26.21, lon: 127.68 }, NOW), 'metric', NOW)).toEqual([
      'Strong wind may start on Tuesday',
      'Closest about 70 km, Wednesday afternoon',
    ]);
    expect(beyondReachWords(storms.saudel, TAIPEI, 'metric', NOW)).toBe(
      'Still approaching, 375 km off, when the forecast ends',
    );
  });
});

describeRecorded('a recorded flood', () => {
  it('leaves out Florence, which only its wider shape holds', () => {
    const FLORENCE = { lat: 43.77, lon: 11.26 };
    const body = recordedText('gdacs/geometry-flood-2026-07-28.json.gz');
    const wider = JSON.parse(body)
      .features.filter(({ properties }) => properties.Class === 'Poly_Global')
      .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates));
    expect(areaHolds({ polygons: wider.map(([outer]) => outer) }, FLORENCE)).toBe(true);
    expect(areaHolds(parseOutline(body), FLORENCE)).toBe(false);
  });
});

describeRecorded('Colombia’s M 7.4', () => {
  const quake = report('usgs:a', { magnitude: 7.4, depthKm: 110.285, lat: 4.8436, lon: -76.2422 });
  const product = (name) => recordedText(`usgs/${name}`);
  const mapped = () => ({
    ...quake,
    details: { shakeGrid: parseGrid(product('shakemap-grid-colombia-2026-08-15.covjson.gz')) },
  });

  it.each([
    ['Pereira', { lat: 4.81, lon: -75.69 }, 7.52, 5.92],
    ['Bogotá', { lat: 4.71, lon: -74.07 }, 5.11, 4.95],
  ])('shook %s', (_, place, byGrid, byEquation) => {
    expect(shakingAt(mapped(), place)).toEqual({ intensity: expect.closeTo(byGrid, 2), basis: 'shakemap' });
    expect(shakingAt(quake, place)).toEqual({ intensity: expect.closeTo(byEquation, 2), basis: 'estimate' });
  });

  it('has no answer for Quito, off the grid', () => {
    expect(shakingAt(mapped(), { lat: -0.23, lon: -78.52 })).toBeUndefined();
  });

  it('exposed 6,382,239 people to intensity VII or more', () => {
    const exposure = parseExposure(product('pager-exposures-colombia-2026-08-15.json'));
    expect(exposure.slice(6).reduce((sum, people) => sum + people)).toBe(6_382_239);
  });
});
