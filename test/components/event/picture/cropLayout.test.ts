import fc from 'fast-check';
import { earthTile, MAX_TILE_ZOOM } from '@assets/earth/tiles';
import { cropLayout } from '@components/event/picture/cropLayout';

const thumbAt = (lat: number, lon: number, worldWidth = 1200) =>
  cropLayout({ centre: { lat, lon }, worldWidth, width: 72, height: 72 });

describe('the tiles of a crop', () => {
  it('takes one tile for a place well inside it', () => {
    expect(thumbAt(22, 22.5).tiles).toMatchObject([{ z: 3, x: 4, y: 3, frame: { left: -39, top: -39 } }]);
  });

  it('picks the zoom for the scale', () => {
    const zooms = [100, 256, 390, 2048, 2049, 50_000].map((worldWidth) => thumbAt(0, 0, worldWidth).tiles[0]?.z);
    expect(zooms).toEqual([0, 0, 1, 3, 4, MAX_TILE_ZOOM]);
  });

  it.each([180, -180])('joins the last column to the first at %i°', (lon) => {
    expect(thumbAt(-20, lon).tiles).toMatchObject([
      { x: 7, frame: { left: -114 } },
      { x: 0, frame: { left: 36 } },
    ]);
  });

  it('keeps a pole in the middle, with ice beyond the southern edge', () => {
    expect(thumbAt(90, 22.5)).toMatchObject({ tiles: [{ y: 0, frame: { top: 36 } }], southCap: 0 });
    expect(thumbAt(-90, 22.5)).toMatchObject({ tiles: [{ y: 7, frame: { top: -114 } }], southCap: 36 });
  });

  it('lays nothing before it has a size', () => {
    expect(cropLayout({ centre: { lat: 0, lon: 0 }, worldWidth: 0, width: 0, height: 0 }).tiles).toEqual([]);
  });

  it('covers every point south of the centre with a bundled tile or the ice', () => {
    const between = (min: number, max: number) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
    const crops = fc.record({
      centre: fc.record({ lat: between(-90, 90), lon: between(-180, 180) }),
      worldWidth: between(200, 9000),
      width: between(40, 900),
      height: between(40, 900),
    });
    fc.assert(
      fc.property(crops, between(0, 1), between(0.52, 1), (crop, across, down) => {
        const { tiles, southCap } = cropLayout(crop);
        const [x, y] = [across * crop.width, down * crop.height];
        const onTile = tiles.some(
          ({ frame: { left, top, width, height } }) => x >= left && x <= left + width && y >= top && y <= top + height,
        );
        expect(onTile || (southCap > 0 && y >= crop.height - southCap)).toBe(true);
        for (const tile of tiles) expect(earthTile(tile.z, tile.x, tile.y)).toBeDefined();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
