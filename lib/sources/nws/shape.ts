import * as v from 'valibot';
import { Latitude, Longitude } from '@lib/util/fields';
import { outlineOf, polygonsOf } from '../parse/geometry';

/** Real shapes have about 20 corners. A message with a larger one goes by its counties. */
const MOST_CORNERS = 2000;

export const Ring = v.pipe(v.array(v.tuple([Longitude, Latitude])), v.minLength(4));

/** The ground that a GeoJSON geometry encloses. */
export const Shape = v.pipe(
  polygonsOf(Ring),
  v.check((polygons) => polygons.length > 0 && polygons.flat(2).length <= MOST_CORNERS),
  v.transform((polygons) => outlineOf(polygons)),
);
