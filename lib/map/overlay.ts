import { KM_PER_DEGREE, RADIANS, wrapLongitude, type LatLon } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import type { Severity } from '@lib/model/severity';
import { frame, withinWorld } from './camera';
import { onScreen, pointOf, shortWay, type Camera, type Point, type Size, type Viewport } from './viewport';

/** Something drawn under the markers, in a band's colour. */
export type Overlay = { severity: Severity } & (
  | { kind: 'circle'; centre: LatLon; radiusKm: number }
  | { kind: 'line'; points: readonly LatLon[] }
  | { kind: 'polygon'; points: readonly LatLon[] }
  | { kind: 'dot'; centre: LatLon }
);

const CIRCLE_SIDES = 64;
const INSET_MARGIN = 20;
/** An event placed only by its state or country is shown with the land around it. */
const WIDE_AREA_WORLD_WIDTH = 5000;
/** An iceberg is far out at sea, and needs a coast in the picture to say where. */
const OPEN_SEA_WORLD_WIDTH = 1800;
const DOT_GAP = 13;

function circlePoints({ lat, lon }: LatLon, radiusKm: number): LatLon[] {
  const arc = (radiusKm / KM_PER_DEGREE) * RADIANS;
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  return Array.from({ length: CIRCLE_SIDES }, (_, side) => {
    const bearing = (2 * Math.PI * side) / CIRCLE_SIDES;
    const sinTo = sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(bearing);
    const east = Math.atan2(Math.sin(bearing) * Math.sin(arc) * cosLat, Math.cos(arc) - sinLat * sinTo);
    return { lat: Math.asin(sinTo) / RADIANS, lon: lon + east / RADIANS };
  });
}

/** An overlay's points, with longitudes that run on past 180° instead of leaping back. */
export function outlineOf(overlay: Overlay): LatLon[] {
  if (overlay.kind === 'dot') return [overlay.centre];
  if (overlay.kind === 'circle') return circlePoints(overlay.centre, overlay.radiusKm);
  let previous = overlay.points[0]?.lon ?? 0;
  return overlay.points.map(({ lat, lon }) => ({ lat, lon: (previous += wrapLongitude(lon - previous)) }));
}

export function overlaysOf(event: HazardEvent): Overlay[] {
  const { severity, lat, lon, impactRadiusKm, track = [], footprint } = event;
  const overlays = (footprint?.polygons ?? []).map((ring): Overlay => ({
    kind: 'polygon',
    severity,
    points: ring.map(([x, y]) => ({ lat: y, lon: x })),
  }));
  if (impactRadiusKm) overlays.push({ kind: 'circle', severity, centre: { lat, lon }, radiusKm: impactRadiusKm });
  if (track.length > 1) overlays.push({ kind: 'line', severity, points: track });
  return overlays;
}

/** Leaves out each dot that a later one would overlap, so the worst must come last. */
export function spaceDots(overlays: readonly Overlay[], worldWidth: number): Overlay[] {
  const taken: Point[] = [];
  function takesRoom(place: LatLon): boolean {
    const { x, y } = pointOf(place);
    const isFree = taken.every((dot) => Math.hypot(shortWay(dot.x - x), dot.y - y) * worldWidth >= DOT_GAP);
    if (isFree) taken.push({ x, y });
    return isFree;
  }
  return [...overlays]
    .reverse()
    .filter((overlay) => overlay.kind !== 'dot' || takesRoom(overlay.centre))
    .reverse();
}

export const dotsInView = (overlays: readonly Overlay[], viewport: Viewport) =>
  overlays.filter((overlay) => {
    if (overlay.kind !== 'dot') return false;
    const { x, y } = onScreen(pointOf(overlay.centre), viewport);
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
  });

/** The projection stretches high latitudes, so framing a forecast point in Antarctica would shrink the rest to nothing. */
const isPolarDot = (overlay: Overlay) => overlay.kind === 'dot' && overlay.centre.lat < -45;

function closestFor({ type, placement }: HazardEvent, closest: number): number {
  if (placement === 'state' || placement === 'country') return WIDE_AREA_WORLD_WIDTH;
  return type === 'ice' && placement === 'point' ? OPEN_SEA_WORLD_WIDTH : closest;
}

export function insetCamera(event: HazardEvent, overlays: readonly Overlay[], size: Size, closest: number): Camera {
  const room = { width: size.width - 2 * INSET_MARGIN, height: size.height - 2 * INSET_MARGIN };
  const places = [event, ...overlays.filter((overlay) => !isPolarDot(overlay)).flatMap(outlineOf)];
  return withinWorld(frame(places, room, closestFor(event, closest)), size);
}
