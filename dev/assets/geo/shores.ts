import { DIGIT_BASE, SEPARATOR } from '@lib/geo/degreeGrid';
import { RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import { isOffshore, nearestShore } from '@lib/geo/land';
import { boxHolds, oceanAt, type Box } from '@lib/tsunami/coast/areas';
import type { OutlineRow } from '@lib/tsunami/coast/outline';
import { shoreAt, type Shore } from '@lib/tsunami/coast/shores';
import { homeRegionOf } from '@lib/tsunami/coast/territories';
import { addTo, cellNumber, packGrid, packNumbers, type Cells } from './grids';
import { areaOf, edgesOf, readAtlas, type Shape } from './shapes';

const TRACING_DEGREES = 0.01;
/** About 4 km. */
const MATCHING_DEGREES = 0.04;
const ISLET_SQUARE_DEGREES = 0.1;
const UNDRAWN_KM = 15;
/** Drawn as sea, though no bulletin means them: the upper Saint Lawrence, the Sacramento delta and the Amazon. */
const RIVERS: Box[] = [
  [44, -77, 47, -71.4],
  [37.7, -121.85, 38.7, -121],
  [-4, -57, 0, -51.2],
];

function groupByCoast(shores: Shore[]): Shore[][] {
  const groups = new Map<string, Shore[]>();
  for (const shore of shores) addTo(groups, `${shore.ocean} ${shore.area}`, shore);
  return [...groups.values()];
}

/** Keeps one point in each square of this size. */
function spaced(shores: Shore[], degrees: number): Shore[] {
  const squareOf = ({ lat, lon }: LatLon) =>
    [lat, lon * Math.cos(Math.round(lat) * RADIANS)].map((value) => Math.floor(value / degrees)).join();
  const squares = new Map<string, Shore[]>();
  for (const shore of shores) addTo(squares, squareOf(shore), shore);
  return [...squares.values()].map((square) => square[Math.floor(square.length / 2)]!);
}

/**
 * Points along every coast that the tsunami centers write for. The finer atlas adds only islets, since its mainland
 * runs far up rivers. A town out at sea stands for an atoll that neither atlas draws.
 */
export function traceShores(land: Shape[], towns: LatLon[]): Shore[] {
  const islets = readAtlas('world-atlas/land-10m.json', 'land')
    .flatMap(({ rings }) => rings)
    .filter((ring) => areaOf(ring) < ISLET_SQUARE_DEGREES && isOffshore({ lat: ring[0]![1], lon: ring[0]![0] }));
  const traced = [...land.flatMap(({ rings }) => rings), ...islets].flatMap(edgesOf).flatMap(([from, to]) => {
    const steps = Math.max(1, Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / TRACING_DEGREES));
    return Array.from({ length: steps }, (_, step) => ({
      lat: from[1] + ((to[1] - from[1]) * step) / steps,
      lon: wrapLongitude(from[0] + ((to[0] - from[0]) * step) / steps),
    }));
  });
  const atolls = towns.filter((town) => oceanAt(town) && isOffshore(town) && !nearestShore(town, UNDRAWN_KM));
  // Land is cut along the 180th meridian.
  const isCoast = (point: LatLon) => Math.abs(point.lon) < 180 && !RIVERS.some((river) => boxHolds(river, point));
  return [...traced, ...atolls].filter(isCoast).flatMap((point) => shoreAt(point) ?? []);
}

/** Each cell holds `ocean:area:points`, a point being one digit east and one north. */
export function packShores(shores: Shore[]): string[] {
  const cells: Cells<Shore> = new Map();
  for (const shore of groupByCoast(shores).flatMap((coast) => spaced(coast, MATCHING_DEGREES))) {
    addTo(cells, cellNumber(shore.lat, shore.lon), shore);
  }
  const stepOf = (degrees: number) => Math.floor((degrees - Math.floor(degrees)) * DIGIT_BASE);
  const packRun = (run: Shore[]) => {
    const steps = run.flatMap(({ lat, lon }) => [stepOf(lon), stepOf(lat)]);
    return [run[0]!.ocean, run[0]!.area, packNumbers(steps, 1)].join(SEPARATOR.field);
  };
  return packGrid(cells, (cell) => groupByCoast(cell).map(packRun).join(SEPARATOR.part));
}

/** A few points of each coast for the map, closest where alerts are set for short stretches. */
export function outlineShores(shores: Shore[]): OutlineRow[] {
  const round = (degrees: number) => Number(degrees.toFixed(2));
  return groupByCoast(shores).map((coast) => {
    const { ocean, area } = coast[0]!;
    const degrees = !homeRegionOf({ ocean, area }) ? 2 : /^(US-AK|CA)/.test(area) ? 1 : 0.3;
    return [ocean, area, spaced(coast, degrees).map(({ lat, lon }) => [round(lat), round(lon)])];
  });
}
