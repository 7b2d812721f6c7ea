import { wholeIntensity } from '@lib/catalog/shaking';
import { isCut } from '@lib/geo/areaGrid';
import { KM_PER_DEGREE, RADIANS, type LatLon } from '@lib/geo/distance';
import type { Corner, Ring } from '@lib/geo/rings';
import { countyPieces } from '@lib/geo/usAreas';
import type { CycloneForecast, EventDetails, WindSpeed } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';
import { memoizeWeak } from '@lib/util/memoize';
import type { Dot } from './dots';
import type { Label } from './labels';
import type { MapMarker } from './marker';
import { areaPieces, closed, linePieces, surrounds, type EdgeTest, type Line } from './paths';
import { dayLabels, landAhead } from './track';
import { placeOf } from './viewport';

/** What a shape stands for. A `county` is one that the hazard may cover only in part. */
export type Subject =
  | { role: 'hazard' | 'county'; severity: Severity }
  | { role: 'wind'; windKmh: WindSpeed }
  | { role: 'shaking'; intensity: number }
  | { role: 'cone' | 'past' | 'forecast' | 'leader' };

/** Lies within ±180. An area is only a fill, as its edge may be a cut: its outline is a line of its own. */
export type Shape = { subject: Subject; points: Line } & ({ kind: 'line' } | { kind: 'area'; holes: readonly Ring[] });

/** What is drawn for one event. */
export interface Overlay {
  /** From the bottom up, with every area before the first line. */
  shapes: readonly Shape[];
  labels: readonly Label[];
  /** What a picture of the event must hold. */
  extent: readonly LatLon[];
  /** Whether the source mapped the ground that is affected, which is worth moving a map for. */
  isMapped: boolean;
}

const CIRCLE_SIDES = 96;
/** Shows enough of a coast to know it by. */
const INLAND_KM = 120;
/** Strong shaking is always framed, and weaker where it is among a quake's three highest intensities. */
const FRAMED_INTENSITY = 6;

const cornerOf = ({ lat, lon }: LatLon): Corner => [lon, lat];
const placesOn = (lines: readonly Line[]) => lines.flat().map((corner) => ({ lat: corner[1], lon: corner[0] }));
const extentOf = (shapes: readonly Shape[]) => placesOn(shapes.map(({ points }) => points));

function circle({ lat, lon }: LatLon, radiusKm: number): Ring {
  const arc = (radiusKm / KM_PER_DEGREE) * RADIANS;
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  return Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const bearing = (2 * Math.PI * side) / CIRCLE_SIDES;
    const sinTo = sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(bearing);
    const east = Math.atan2(Math.sin(bearing) * Math.sin(arc) * cosLat, Math.cos(arc) - sinLat * sinTo);
    return [lon + east / RADIANS, Math.asin(sinTo) / RADIANS];
  });
}

const lines = (subject: Subject, paths: readonly Line[], skipsEdge?: EdgeTest): Shape[] =>
  paths.flatMap((path) => linePieces(path, skipsEdge)).map((points) => ({ kind: 'line', subject, points }));

const areas = (subject: Subject, polygons: readonly Ring[], holes: readonly Ring[] = []): Shape[] =>
  areaPieces(polygons, holes).map((piece) => ({ kind: 'area', subject, ...piece }));

const outlined = (
  subject: Subject,
  polygons: readonly Ring[] = [],
  holes: readonly Ring[] = [],
  skipsEdge?: EdgeTest,
) => [...areas(subject, polygons, holes), ...lines(subject, [...polygons, ...holes].map(closed), skipsEdge)];

function cycloneOverlay({ advisoryMs, track, cone, buffers, rings }: CycloneForecast): Overlay {
  const past = track.filter(({ timeMs }) => timeMs <= advisoryMs);
  const ahead = track.slice(Math.max(0, past.length - 1));
  const land = landAhead(ahead);
  return {
    shapes: [
      ...[...buffers]
        .sort((a, b) => a.windKmh - b.windKmh)
        .flatMap(({ windKmh, polygons }) => areas({ role: 'wind', windKmh }, polygons)),
      ...outlined({ role: 'cone' }, cone),
      ...lines({ role: 'past' }, [past.map(cornerOf)]),
      ...lines({ role: 'forecast' }, [ahead.map(cornerOf)]),
    ],
    labels: dayLabels(ahead),
    extent: [
      ...(ahead.length > 1 ? [...past.slice(-3), ...ahead] : track),
      ...placesOn([...cone, ...rings.flatMap(({ polygons }) => polygons), land ? circle(land, INLAND_KM) : []]),
    ],
    isMapped: true,
  };
}

/** One line for each whole intensity, where it begins: 5.5 is the edge of VI, as it is for the people counted. */
function quakeOverlay(contours: NonNullable<EventDetails['contours']>): Overlay {
  const levels = contours
    .filter((contour) => contour.lines.length > 0)
    .sort((a, b) => a.intensity - b.intensity)
    .map((contour) => ({ paths: contour.lines, intensity: wholeIntensity(contour.intensity) }))
    .filter(({ intensity }, index, all) => intensity !== all[index - 1]?.intensity);
  const weakestFramed = Math.min(FRAMED_INTENSITY, (levels[levels.length - 1]?.intensity ?? 0) - 2);
  const from = (weakest: number) =>
    levels.flatMap(({ intensity, paths }) => (intensity < weakest ? [] : lines({ role: 'shaking', intensity }, paths)));
  return { shapes: from(weakestFramed - 1), labels: [], extent: extentOf(from(weakestFramed)), isMapped: true };
}

/** A message for forecast zones may cover only a part of each county, so those are not filled. */
function countyShapes({ segments = [], severity: worst }: HazardEvent): Shape[] {
  const subjects = new Map<string, Subject>();
  for (const { counties = [], zones, severity = worst } of segments) {
    for (const fips of counties)
      if (!subjects.has(fips)) subjects.set(fips, { role: zones ? 'county' : 'hazard', severity });
  }
  return [...subjects].flatMap(([fips, subject]) =>
    countyPieces(fips).flatMap((rings) => {
      if (subject.role === 'county') return lines(subject, rings.map(closed), isCut);
      const holes = rings.filter((ring) => rings.some((other) => other !== ring && surrounds(other, ring)));
      const polygons = rings.filter((ring) => !holes.includes(ring));
      return outlined(subject, polygons, holes, isCut);
    }),
  );
}

function areaOverlay(event: HazardEvent): Overlay {
  const { severity, impactRadiusKm, track = [] } = event;
  const subject: Subject = { role: 'hazard', severity };
  const { polygons, holes } = event.details?.outline ?? event.footprint ?? {};
  // A tsunami reaches only the shore of the counties that are named.
  const ground = [...outlined(subject, polygons, holes), ...(event.type === 'tsunami' ? [] : countyShapes(event))];
  const shapes = [
    ...ground,
    ...outlined(subject, impactRadiusKm ? [circle(event, impactRadiusKm)] : []),
    ...lines(subject, [track.map(cornerOf)]),
  ];
  return {
    shapes,
    labels: [],
    extent: extentOf(shapes.filter(({ kind }) => kind === 'line')),
    isMapped: ground.length > 0,
  };
}

/** For each marker that was moved aside, a dot on its spot and a leader line to it. */
export const leadersOf = (markers: readonly MapMarker[]): { shapes: Shape[]; dots: Dot[] } => ({
  shapes: markers.flatMap((marker) =>
    marker.spot ? lines({ role: 'leader' }, [[marker, marker.spot].map(placeOf).map(cornerOf)]) : [],
  ),
  dots: markers.flatMap(({ spot, lead }) => (spot ? { centre: placeOf(spot), severity: lead.severity } : [])),
});

export const overlayOf = memoizeWeak((event: HazardEvent): Overlay => {
  const { forecast, contours } = event.details ?? {};
  const overlay = forecast ? cycloneOverlay(forecast) : contours?.length ? quakeOverlay(contours) : areaOverlay(event);
  return {
    ...overlay,
    shapes: ['area', 'line'].flatMap((layer) => overlay.shapes.filter(({ kind }) => kind === layer)),
    extent: [event, ...overlay.extent],
  };
});
