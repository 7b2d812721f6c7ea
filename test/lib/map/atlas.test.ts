import { distanceKm } from '@lib/geo/distance';
import { atlas, namesAt } from '@lib/map/atlas';

const named = (kind, worldWidth) => namesAt(worldWidth).flatMap((name) => (name.kind === kind ? name.name : []));
const passes = (lines, place, km) => lines.flat().some(([lon, lat]) => distanceKm({ lat, lon }, place) < km);

test('the whole world names large countries, and closer views add small ones and ever smaller towns', () => {
  expect(named('country', 2048)).toEqual(expect.arrayContaining(['China', 'Myanmar', 'Japan', 'Chile']));
  expect(named('country', 2048)).not.toContain('Tonga');
  expect(named('town', 2048)).toEqual([]);
  expect(named('country', 8192)).toContain('Tonga');
  expect(named('town', 8192)).toContain('Mandalay');
  expect(named('town', 8192)).not.toContain('Hilo');
  expect(named('town', 65_536)).toContain('Hilo');
});

test('borders run between countries and between US states, and not along coasts or within a country', () => {
  const { countryBorders, stateBorders } = atlas();
  const [elPaso, fourCorners, lisbon, perekop] = [
    [31.76, -106.49],
    [37, -109.05],
    [38.7, -9.3],
    [46.16, 33.69],
  ].map(([lat, lon]) => ({ lat, lon }));
  expect([elPaso, fourCorners, lisbon, perekop].map((place) => passes(countryBorders, place, 30))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(passes(stateBorders, fourCorners, 5)).toBe(true);
});
