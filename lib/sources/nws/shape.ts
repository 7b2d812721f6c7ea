import * as v from 'valibot';
import { Latitude, Longitude } from '@lib/util/fields';

/** Real shapes have about 20 corners. A message with a larger one goes by its counties. */
const MOST_CORNERS = 2000;

export const Ring = v.pipe(v.array(v.tuple([Longitude, Latitude])), v.minLength(4));
type Ring = v.InferOutput<typeof Ring>;

/** An outer ring, then its holes. */
const Polygon = v.pipe(v.array(Ring), v.nonEmpty());

const Polygons: v.GenericSchema<unknown, Ring[][]> = v.union([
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

/** The ground that a GeoJSON geometry encloses. Points and lines enclose none. */
export const Shape = v.pipe(
  Polygons,
  v.check((polygons) => polygons.length > 0 && polygons.flat(2).length <= MOST_CORNERS),
  v.transform((polygons) => ({
    polygons: polygons.map((rings) => rings[0]!),
    holes: polygons.flatMap((rings) => rings.slice(1)),
  })),
);
