import { ringHolds, unwrapRing, type Corner, type Ring } from '@lib/geo/rings';

// Maps disagree about shapes that cross 180° or have holes, so these cut them into pieces that all draw alike.

export type Line = readonly Corner[];
export type EdgeTest = (from: Corner, to: Corner) => boolean;

export function lonRange(corners: Line): [west: number, east: number] {
  let [west, east] = [Infinity, -Infinity];
  for (const corner of corners) {
    west = Math.min(west, corner[0]);
    east = Math.max(east, corner[0]);
  }
  return [west, east];
}

/** Keeps what lies within ±180. Where the line leaves and comes back, it runs along the meridian in between. */
function clip(line: Line): Corner[] {
  const kept: Corner[] = [];
  line.forEach((to, index) => {
    const from = line[index - 1] ?? to;
    for (const lon of [-180, 180]) {
      if ((from[0] - lon) * (to[0] - lon) >= 0) continue;
      kept.push([lon, from[1] + ((lon - from[0]) / (to[0] - from[0])) * (to[1] - from[1])]);
    }
    if (Math.abs(to[0]) <= 180) kept.push(to);
  });
  return kept;
}

function splitAt180(line: Line): Line[] {
  const whole = unwrapRing(line);
  const [west, east] = lonRange(whole);
  if (west >= -180 && east <= 180) return [whole];
  return [-360, 0, 360]
    .filter((shift) => west + shift < 180 && east + shift > -180)
    .map((shift) => clip(whole.map(([lon, lat]) => [lon + shift, lat])));
}

export const closed = (ring: Ring): Line => [...ring, ...ring.slice(0, 1)];

/** Sources that split a shape themselves may stop just short of the meridian. */
const isAt180 = (corner: Corner) => Math.abs(corner[0]) > 179.98;

/** A line in pieces that lie within ±180, without the edges where a shape was only cut. */
export function linePieces(line: Line, isCut?: EdgeTest): Line[] {
  const pieces: Corner[][] = [];
  for (const side of splitAt180(line)) {
    side.forEach((to, index) => {
      const from = side[index - 1];
      if (!from || (isAt180(from) && isAt180(to)) || isCut?.(from, to)) pieces.push([to]);
      else pieces[pieces.length - 1]!.push(to);
    });
  }
  return pieces.filter((piece) => piece.length > 1);
}

/** A hole may touch its outline, so two of its corners are tried. */
export function surrounds(outline: Ring, hole: Ring): boolean {
  const corners = hole.filter((corner) => !isAt180(corner));
  return [corners[0], corners[corners.length >> 1]].some(
    (corner) => corner && ringHolds(outline, corner[1], corner[0]),
  );
}

const ringPieces = (rings: readonly Ring[]) =>
  rings.flatMap((ring) => splitAt180(closed(ring))).filter((piece) => piece.length > 2);

/** Areas that lie within ±180, each with its own holes. */
export function areaPieces(polygons: readonly Ring[], holes: readonly Ring[]): { points: Ring; holes: Ring[] }[] {
  const holePieces = ringPieces(holes);
  return ringPieces(polygons).map((points) => ({
    points,
    holes: holePieces.filter((hole) => surrounds(points, hole)),
  }));
}

function isClockwise(ring: Ring): boolean {
  let sum = 0;
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    sum += (to[0] - from[0]) * (to[1] + from[1]);
  });
  return sum > 0;
}

/** `hole` starts at its westernmost corner, and is joined to the nearest edge due west of that. */
function joinHole(ring: Ring, hole: Ring): Ring {
  const [lon, lat] = hole[0]!;
  let [after, nearestLon] = [0, -Infinity];
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    if (from[1] > lat === to[1] > lat) return;
    const crossing = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
    if (crossing <= lon && crossing > nearestLon) [after, nearestLon] = [index + 1, crossing];
  });
  const joint: Corner = [nearestLon, lat];
  return after === 0 ? ring : ring.slice(0, after).concat([joint], closed(hole), [joint], ring.slice(after));
}

/** One ring that covers the same ground: it reaches each hole by a slit of no width, and goes round it backwards. */
export function withoutHoles(outline: Ring, holes: readonly Ring[]): Ring {
  const clockwise = isClockwise(outline);
  return holes
    .map((hole) => {
      const turned = isClockwise(hole) === clockwise ? [...hole].reverse() : hole;
      const [west] = lonRange(turned);
      const start = turned.findIndex(([lon]) => lon === west);
      return [...turned.slice(start), ...turned.slice(0, start)];
    })
    .sort((a, b) => a[0]![0] - b[0]![0])
    .reduce(joinHole, outline);
}
