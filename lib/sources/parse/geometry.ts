import * as v from 'valibot';
import type { Path } from '@lib/geo/thin';

const isWithin = (limit: number, degrees: unknown) => typeof degrees === 'number' && Math.abs(degrees) <= limit;

/** Corners come by the ten thousand, too many for a schema each. Longitudes may run on past 180. */
export const LongPath = v.custom<Path>(
  (path) => Array.isArray(path) && path.every((corner) => isWithin(540, corner?.[0]) && isWithin(90, corner[1])),
);

/** The polygons of a GeoJSON geometry, each an outer ring and then its holes. Points and lines have none. */
export function polygonsOf(ring: v.GenericSchema<unknown, Path>) {
  const Polygon = v.pipe(v.array(ring), v.nonEmpty());
  const Polygons: v.GenericSchema<unknown, Path[][]> = v.union([
    v.pipe(
      v.object({ type: v.literal('Polygon'), coordinates: Polygon }),
      v.transform(({ coordinates }) => [coordinates]),
    ),
    v.pipe(
      v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(Polygon) }),
      v.transform(({ coordinates }) => coordinates),
    ),
    v.pipe(
      v.object({ type: v.literal('GeometryCollection'), geometries: v.array(v.lazy(() => Polygons)) }),
      v.transform(({ geometries }) => geometries.flat()),
    ),
    v.pipe(
      v.object({ type: v.picklist(['Point', 'MultiPoint', 'LineString', 'MultiLineString']) }),
      v.transform(() => []),
    ),
  ]);
  return Polygons;
}

export const outlineOf = (polygons: readonly Path[][]) => ({
  polygons: polygons.map((rings) => rings[0]!),
  holes: polygons.flatMap((rings) => rings.slice(1)),
});
