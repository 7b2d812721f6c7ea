import { MAX_TILE_ZOOM, TILE_PIXELS } from '@assets/earth/tiles';
import { RADIANS, type LatLon } from '@lib/geo/distance';
import { worldX, worldY } from '@lib/map/viewport';

/** Nearer the poles the projection's stretch is too uneven to undo by zooming out. */
const WIDEST_AT_LATITUDE = 65;

/**
 * The centre that a photo key names, and the scale at which a degree of latitude there spans `pointsPerDegree`.
 * Pictures then cover about the same ground wherever they are.
 */
export function cutOf(photoKey: string, pointsPerDegree: number): { centre: LatLon; worldWidth: number } {
  const [lat = 0, lon = 0] = photoKey.split(/[/,]/).slice(1).map(Number);
  const shrink = Math.cos(Math.min(Math.abs(lat), WIDEST_AT_LATITUDE) * RADIANS);
  return { centre: { lat, lon }, worldWidth: 360 * pointsPerDegree * shrink };
}

export interface Crop {
  centre: LatLon;
  /** The scale: points across the whole world. */
  worldWidth: number;
  width: number;
  height: number;
}

/** Satellite imagery looks no sharper beyond this, and each further zoom decodes four times the pixels. */
const PIXELS_PER_POINT = 2;

/** At fractional pixel ratios a hairline shows between tiles that only touch. */
const OVERLAP = 1;

const clamp = (value: number, low: number, high: number) => Math.max(low, Math.min(high, value));

/** The tiles along one axis, on whole points. */
function spans(origin: number, length: number, tileSize: number) {
  const edge = (index: number) => Math.round(index * tileSize - origin);
  const found = [];
  for (let index = Math.floor(origin / tileSize); edge(index) < length; index++) {
    if (edge(index + 1) > 0) found.push({ index, start: edge(index), size: edge(index + 1) - edge(index) + OVERLAP });
  }
  return found;
}

/** Where each tile goes, and how many points of the crop lie south of the last row. */
export function cropLayout({ centre, worldWidth, width, height }: Crop) {
  if (worldWidth <= 0 || width <= 0 || height <= 0) return { tiles: [], southCap: 0 };

  const z = clamp(Math.ceil(Math.log2((worldWidth * PIXELS_PER_POINT) / TILE_PIXELS)), 0, MAX_TILE_ZOOM);
  const across = 2 ** z;
  const top = worldY(centre.lat) * worldWidth - height / 2;
  const columns = spans(worldX(centre.lon) * worldWidth - width / 2, width, worldWidth / across);
  const rows = spans(top, height, worldWidth / across).filter(({ index }) => index >= 0 && index < across);

  return {
    tiles: rows.flatMap((row) =>
      columns.map((column) => ({
        z,
        x: ((column.index % across) + across) % across,
        y: row.index,
        frame: { left: column.start, top: row.start, width: column.size, height: row.size },
      })),
    ),
    southCap: Math.max(0, height - Math.round(worldWidth - top)),
  };
}
