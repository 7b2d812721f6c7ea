import { readFileSync } from 'node:fs';
import type { Geometry } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { type LatLon, wrapLongitude } from '@lib/geo/distance';
import { type Corner, type Ring, ringHolds, unwrapRing } from '@lib/geo/rings';

/** Outer rings and holes alike. */
export interface Shape {
  id: string;
  name: string;
  rings: Ring[];
}

export function readPackageJson<Content>(file: string): Content {
  return JSON.parse(readFileSync(require.resolve(file), 'utf8'));
}

/** Antarctica's coast goes right round the globe, so on a flat map it has to be closed through the pole. */
function closeThroughPole(ring: Ring): Ring {
  const [firstLon] = ring[0]!;
  const [lastLon] = ring.at(-1)!;
  return Math.abs(lastLon - firstLon) < 180 ? ring : [...ring, [lastLon, -90], [firstLon, -90]];
}

export function ringsOf(geometry: Geometry | null): Ring[] {
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
  const rings = (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()) as [
    number,
    number,
  ][][];
  // The atlas ends Antarctica with a tiny ring around the pole, which is no coast.
  return rings.filter((ring) => ring.some(([, lat]) => lat > -89.9)).map((ring) => closeThroughPole(unwrapRing(ring)));
}

export function readAtlas(file: string, layer: string): Shape[] {
  const atlas = readPackageJson<Topology<Record<string, GeometryCollection<{ name?: string }>>>>(file);
  return feature(atlas, atlas.objects[layer]!).features.map(({ id, properties, geometry }) => ({
    id: String(id),
    name: properties.name ?? '',
    rings: ringsOf(geometry),
  }));
}

export const edgesOf = (ring: Ring) => ring.map((from, index) => [from, ring[(index + 1) % ring.length]!] as const);

const cross = (from: Corner, to: Corner) => from[0] * to[1] - to[0] * from[1];
const signedArea = (ring: Ring) => edgesOf(ring).reduce((sum, [from, to]) => sum + cross(from, to), 0) / 2;

/** In square degrees. */
export const areaOf = (ring: Ring) => Math.abs(signedArea(ring));

export const largestFirst = (rings: Ring[]) => [...rings].sort((a, b) => areaOf(b) - areaOf(a));

/** Keeps the part of a ring where `depth`, a linear measure, is not negative. */
export function clipRing(ring: Ring, depth: (corner: Corner) => number): Ring {
  const kept: Corner[] = [];
  for (const [from, to] of edgesOf(ring)) {
    const [fromDepth, toDepth] = [depth(from), depth(to)];
    if (fromDepth >= 0) kept.push(from);
    if (fromDepth * toDepth < 0) {
      const share = fromDepth / (fromDepth - toDepth);
      kept.push([from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]);
    }
  }
  return kept;
}

export const roundPosition = ({ lat, lon }: LatLon): LatLon => ({
  lat: Number(lat.toFixed(3)),
  lon: Number(wrapLongitude(lon).toFixed(3)),
});

export function ringsHold(rings: Ring[], { lat, lon }: LatLon): boolean {
  return rings.filter((ring) => [-360, 0, 360].some((turn) => ringHolds(ring, lat, lon + turn))).length % 2 === 1;
}

/** The largest ring's centroid or, if a bend or a hole leaves that outside, the widest stretch at its latitude. */
export function middleOf(rings: Ring[]): LatLon {
  const ring = largestFirst(rings)[0]!;
  const edges = edgesOf(ring);
  const centroid = (axis: 0 | 1) =>
    edges.reduce((sum, [from, to]) => sum + (from[axis] + to[axis]) * cross(from, to), 0) / (6 * signedArea(ring));
  const [lon, lat] = [centroid(0), centroid(1)];
  if (ringsHold(rings, { lat, lon })) return roundPosition({ lat, lon });
  const crossings = rings
    .flatMap(edgesOf)
    .filter(([from, to]) => from[1] > lat !== to[1] > lat)
    .map(([from, to]) => from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]))
    .sort((a, b) => a - b);
  const stretches = crossings.flatMap((west, index) =>
    index % 2 ? [] : { west, width: crossings[index + 1]! - west },
  );
  const widest = stretches.sort((a, b) => b.width - a.width)[0]!;
  return roundPosition({ lat, lon: widest.west + widest.width / 2 });
}
