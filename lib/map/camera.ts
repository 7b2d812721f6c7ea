import type { LatLon } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import type { Dot } from './dots';
import { notableEvents } from './eventIndex';
import { markersInView } from './layout';
import type { MapMarker } from './marker';
import { overlayOf, type Overlay } from './overlay';
import { MARKER_GAP } from './spacing';
import { clamp, onScreen, pointOf, shortWay, type Camera, type Point, type Size, type Viewport } from './viewport';

const OPENING_WORLD_WIDTH = 1500;
const REGION_WORLD_WIDTH = 6000;
const OPENING_EVENTS = 40;
/** A leap that keeps the surroundings in sight. A longer one is taken only when it is needed. */
const GENTLE_ZOOM = 8;
/** The western Pacific, where most days have something to show. */
const DEFAULT_CENTRE = { lat: 20, lon: 125 };
/** The share of the screen that is clear of the controls above and below. */
const CLEAR = { width: 0.75, height: 0.5 };
/** Enough for a marker that is placed beside another. */
const SIDE_ROOM = 66;
/** How far up the map a preview card and the legend over it reach. */
const PREVIEW_REACH = 250;
/** How far down the map the status and the chips reach. */
const CONTROLS_REACH = 170;
/** Where height is scarce the controls are fewer, and leave at least this share of it. */
const LEAST_CLEAR_HEIGHT = 0.33;
const FRAME_MARGIN = 20;
/** An event placed only by its state or country is shown with the land around it. */
const WIDE_AREA_WORLD_WIDTH = 5000;
/** An iceberg is far out at sea, and needs a coast in the picture to say where. */
const OPEN_SEA_WORLD_WIDTH = 1800;
/** Seeing a small area's shape is worth imagery this many times too close. */
const MAPPED_ZOOM = 40;

const clearPart = ({ width, height }: Size) => ({
  width: Math.min(width * CLEAR.width, width - 2 * SIDE_ROOM),
  height: height * CLEAR.height,
});

const withinMargin = ({ width, height }: Size) => ({
  width: width - 2 * FRAME_MARGIN,
  height: height - 2 * FRAME_MARGIN,
});

/** The smallest box around places that lie within half the world of the first. */
function boxAround(places: readonly LatLon[]) {
  const origin = pointOf(places[0]!);
  let [left, right, top, bottom] = [0, 0, origin.y, origin.y];
  for (const place of places) {
    const { x, y } = pointOf(place);
    const east = shortWay(x - origin.x);
    left = Math.min(left, east);
    right = Math.max(right, east);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: origin.x + (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/** Keeps the picture filled from top to bottom. */
export function withinWorld({ x, y, worldWidth }: Camera, { height }: Size): Camera {
  const filling = Math.max(worldWidth, height);
  const half = height / 2 / filling;
  return { x: x - Math.floor(x), y: clamp(y, half, 1 - half), worldWidth: filling };
}

export function frame(places: readonly LatLon[], room: Size, closest: number): Camera {
  const { x, y, width, height } = boxAround(places);
  return { x, y, worldWidth: Math.min(closest, room.width / width, room.height / height) };
}

/** Where to go so that a cluster of `events` comes apart. Nowhere, if it would still be whole at the closest zoom. */
export function cameraToSplit(
  { lead, members }: MapMarker,
  events: readonly HazardEvent[],
  viewport: Viewport,
  closest: number,
): Camera | undefined {
  if (members.length === 1 || viewport.worldWidth > closest * 0.9) return undefined;
  const framed = frame(members, clearPart(viewport), closest);
  const filling = clamp(framed.worldWidth, viewport.worldWidth * 2, closest);

  function splits(camera: Camera): boolean {
    const there = markersInView(events, { ...viewport, ...camera }).find((marker) => marker.members.includes(lead));
    const stillTogether = new Set(there?.members);
    return members.some((member) => !stillTogether.has(member));
  }

  return [Math.min(filling, viewport.worldWidth * GENTLE_ZOOM), filling]
    .map((worldWidth) => withinWorld({ ...framed, worldWidth }, viewport))
    .find(splits);
}

/** Where to go so that a marker is not hidden by its own preview card. Nowhere, if it is clear of it. */
export function cameraToReveal({ x, y }: Point, viewport: Viewport): Camera | undefined {
  const isClear = onScreen({ x, y }, viewport).y <= Math.max(viewport.height / 2, viewport.height - PREVIEW_REACH);
  return isClear ? undefined : withinWorld({ x, y, worldWidth: viewport.worldWidth }, viewport);
}

/** Shows the ground that an event affects, between the controls and its preview card. Nowhere, if none is mapped. */
export function cameraOnOverlay(event: HazardEvent, size: Size, closest: number): Camera | undefined {
  const { extent, isMapped } = overlayOf(event);
  if (!isMapped) return undefined;
  const squeeze = Math.min(1, (size.height * (1 - LEAST_CLEAR_HEIGHT)) / (CONTROLS_REACH + PREVIEW_REACH));
  const [top, bottom] = [CONTROLS_REACH * squeeze, PREVIEW_REACH * squeeze];
  const room = withinMargin({ width: size.width, height: size.height - top - bottom });
  const { x, y, worldWidth } = frame(extent, room, Math.max(closest, size.height));
  return withinWorld({ x, y: y + (bottom - top) / 2 / worldWidth, worldWidth }, size);
}

const boxAroundExtent = memoizeWeak(boxAround);

/** Moves a selected event's marker above its mapped ground, where that is so small that the marker would hide it. */
export function clearOfGround(marker: MapMarker, { extent, isMapped }: Overlay, worldWidth: number): MapMarker {
  if (!isMapped) return marker;
  const { y, width, height } = boxAroundExtent(extent);
  if (Math.max(width, height) * worldWidth > 2 * MARKER_GAP) return marker;
  const spot = pointOf(marker.lead);
  return { ...marker, x: spot.x, y: y - height / 2 - MARKER_GAP / worldWidth, spot };
}

function closestFor(event: HazardEvent, closest: number): number {
  const { type, placement } = event;
  if (overlayOf(event).isMapped) return closest * MAPPED_ZOOM;
  if (placement === 'state' || placement === 'country') return WIDE_AREA_WORLD_WIDTH;
  return type === 'ice' && placement === 'point' ? OPEN_SEA_WORLD_WIDTH : closest;
}

/** The user's places have no say in the frame, since a phone's map asks its maker for what is in view. */
export function insetCamera(event: HazardEvent, dots: readonly Dot[], size: Size, closest: number): Camera {
  // The projection stretches high latitudes, so framing a dot in Antarctica would shrink the rest to nothing.
  const places = [...overlayOf(event).extent, ...dots.map(({ centre }) => centre).filter(({ lat }) => lat >= -45)];
  return withinWorld(frame(places, withinMargin(size), closestFor(event, closest)), size);
}

export const cameraOn = (place: LatLon, viewport: Viewport): Camera =>
  withinWorld({ ...pointOf(place), worldWidth: Math.max(viewport.worldWidth, REGION_WORLD_WIDTH) }, viewport);

/**
 * Shows the worst open event of note, and as many of the next worst as fit beside it. Small quakes, routine alerts and
 * hotspots come and go by the minute, so they have no say. Nor have the user's places.
 */
export function openingCamera(events: readonly HazardEvent[], size: Size): Camera {
  const worldWidth = Math.max(OPENING_WORLD_WIDTH, size.width, size.height);
  const framed = (places: readonly LatLon[]) => frame(places, clearPart(size), worldWidth);
  const open = notableEvents(events).filter(({ status }) => status === 'open');
  const shown: LatLon[] = [];
  for (const event of open.slice(0, OPENING_EVENTS)) {
    if (framed([...shown, event]).worldWidth === worldWidth) shown.push(event);
  }
  return withinWorld(framed(shown.length > 0 ? shown : [events[0] ?? DEFAULT_CENTRE]), size);
}
