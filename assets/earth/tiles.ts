import { table } from './table.generated';

export const MAX_TILE_ZOOM = table.tilesByZoom.length - 1;
export const TILE_PIXELS = table.tilePixels;
/** The flat colours in which the tiles end, to the north and the south. */
export const POLAR_COLORS = table.polarColors;

/** The bundled Web Mercator tile in column `x` and row `y`, both from 0 to 2^z - 1. */
export const earthTile = (z: number, x: number, y: number): number => table.tilesByZoom[z]![y * 2 ** z + x]!;
