import type { LatLon } from '@lib/geo/distance';
import { HERE, type Place } from '@lib/geo/place';
import { capitalised } from '@lib/util/text';
import { clamp, onScreen, pointOf, type Point, type Size, type Viewport } from './viewport';

/** A named dot: one of the user's places, or a day on a storm's track. */
export interface Label {
  kind: 'place' | 'day';
  text: string;
  place: LatLon;
  /** The place where the user is. */
  isHere?: boolean;
}

/** On screen, by its centre. */
export type Box = Point & Size;

export interface PlacedLabel extends Label {
  dot: Box;
  /** For a place just out of view, which is shown at the edge: the way to it, in radians clockwise from east. */
  direction?: number;
  /** Left out where there is no room for the text. */
  textBox?: Box;
}

export const LABEL_HEIGHT = 16;
const DOT_SIZE = { place: 13, day: 7 };
const WIDEST_TEXT = 124;
const EDGE = 6;
const GAP = 1;
/** How far out of view a place is still pointed to: in points or, if that is more, about 100 km. */
const NEAR = { points: 70, ofWorld: 1 / 400 };
// prettier-ignore
const SIDES = [[0, 1], [0, -1], [1, 0], [-1, 0], [1, 1], [-1, 1], [1, -1], [-1, -1]] as const;
/** A place's name may stand this far off, to clear the marker that its dot lies on. */
const STAND_OFFS = { place: [0, 10, 20], day: [0] };

export const placeLabels = (places: readonly Place[]): Label[] =>
  places.map((place) => ({ kind: 'place', text: capitalised(place.name), place, isHere: place.id === HERE }));

/** Errs on the wide side for 12-point semibold Inter. */
function textWidth(text: string): number {
  const widthOf = (letter: string) =>
    /[fijlrtI .,'-]/.test(letter) ? 5 : /[MWmw]|[^ -ž]/.test(letter) ? 12.5 : /[A-ZÀ-Þ]/.test(letter) ? 9.5 : 7.6;
  return Math.min(WIDEST_TEXT, Math.ceil([...text].reduce((sum, letter) => sum + widthOf(letter), 2)));
}

export const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const gapBetween = (a: Box, b: Box) =>
  Math.hypot(
    Math.max(0, Math.abs(a.x - b.x) - (a.width + b.width) / 2),
    Math.max(0, Math.abs(a.y - b.y) - (a.height + b.height) / 2),
  );

const movedInside = (box: Box, { width, height }: Size): Box => ({
  ...box,
  x: clamp(box.x, EDGE + box.width / 2, width - EDGE - box.width / 2),
  y: clamp(box.y, EDGE + box.height / 2, height - EDGE - box.height / 2),
});

function withDot(label: Label, viewport: Viewport): PlacedLabel | undefined {
  const { x, y } = onScreen(pointOf(label.place), viewport);
  const dot = movedInside({ x, y, width: DOT_SIZE[label.kind], height: DOT_SIZE[label.kind] }, viewport);
  const beyond = Math.hypot(x - dot.x, y - dot.y);
  if (beyond === 0) return { ...label, dot };
  if (label.kind === 'day' || beyond > Math.max(NEAR.points, NEAR.ofWorld * viewport.worldWidth)) return undefined;
  return { ...label, dot, direction: Math.atan2(y - dot.y, x - dot.x) };
}

/** Best first. Names go below and days above, so that a place on the track keeps both. */
function textBoxesFor({ kind, text, dot }: PlacedLabel, view: Size): Box[] {
  const size = { width: textWidth(text), height: LABEL_HEIGHT };
  const down = kind === 'place' ? 1 : -1;
  return STAND_OFFS[kind].flatMap((standOff) =>
    SIDES.map(([east, south]) => {
      const x = dot.x + east * ((dot.width + size.width) / 2 + GAP + standOff);
      const y = dot.y + south * down * ((dot.height + size.height) / 2 + GAP + standOff);
      return movedInside({ x, y, ...size }, view);
    }),
  );
}

/** Keeps all text in view, and clear of other text, the dots and whatever is `covered`. Places choose before days. */
export function layOutLabels(
  labels: readonly Label[],
  viewport: Viewport,
  covered: readonly Box[] = [],
): PlacedLabel[] {
  const inView = labels.flatMap((label) => withDot(label, viewport) ?? []);
  const placed = inView.filter(({ kind }) => kind === 'place');
  const taken = [...covered, ...placed.map(({ dot }) => dot)];
  const isFree = (box: Box) => !taken.some((other) => overlap(box, other));

  function takeRoom(label: PlacedLabel) {
    const free = textBoxesFor(label, viewport).filter((box) => isFree(box) && !overlap(box, label.dot));
    // Text is read as the name of the nearest dot.
    const isPlain = (box: Box) => placed.every(({ dot }) => gapBetween(box, dot) >= gapBetween(box, label.dot));
    label.textBox = free.find(isPlain) ?? free[0];
    if (label.textBox) taken.push(label.textBox, label.dot);
    return label.textBox;
  }

  placed.forEach(takeRoom);
  return [...inView.filter((label) => label.kind === 'day' && isFree(label.dot) && takeRoom(label)), ...placed];
}
