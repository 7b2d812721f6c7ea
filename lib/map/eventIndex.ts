import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import type { Grid } from './grid';
import { latAt, worldY, type Viewport } from './viewport';

const NOTABLE_QUAKE_SCORE = 50;
/** The world is cut into this many strips from pole to pole, so that a close view reads few events. */
const STRIPS = 1024;

export const isOpenExtreme = ({ severity, status }: HazardEvent) => severity === 'extreme' && status === 'open';

/** Worth a marker of its own where there is room. */
function isNotable(event: HazardEvent): boolean {
  if (event.stackName) return isOpenExtreme(event);
  if (event.status === 'closed') return event.severityScore >= BANDS.severe.from;
  return event.type !== 'earthquake' || event.severityScore >= NOTABLE_QUAKE_SCORE;
}

/** Packed once per list, as reaching into thousands of scattered objects is the slow part of a pass. */
const packed = memoizeWeak((events: readonly HazardEvent[]) => {
  const count = events.length;
  const [lats, xs] = [new Float64Array(count), new Float64Array(count)];
  // A strip has a chain of indices for its named events and one for its hotspots. Each ends in -1.
  const firsts = { named: new Int32Array(STRIPS).fill(-1), hotspots: new Int32Array(STRIPS).fill(-1) };
  const next = new Int32Array(count);
  const notable: HazardEvent[] = [];
  let hotspotSource: string | undefined;
  for (let index = count - 1; index >= 0; index--) {
    const event = events[index]!;
    const x = event.lon < 180 ? (event.lon + 180) / 360 : 0;
    let first = firsts.hotspots;
    // Hotspots come in long runs, and one comparison costs less than a call.
    if (event.source === hotspotSource || isHotspot(event)) hotspotSource = event.source;
    else {
      first = firsts.named;
      if (isNotable(event)) notable.push(event);
    }
    const strip = (x * STRIPS) | 0;
    lats[index] = event.lat;
    xs[index] = x;
    next[index] = first[strip]!;
    first[strip] = index;
  }
  return { lats, xs, firsts, next, notable: notable.reverse() };
});

export const notableEvents = (events: readonly HazardEvent[]): readonly HazardEvent[] => packed(events).notable;

/** The events whose own position is on screen, wherever their markers are. */
export function eventsInView(events: readonly HazardEvent[], viewport: Viewport): HazardEvent[] {
  const { lats, xs } = packed(events);
  const { x, y, width, height, worldWidth } = viewport;
  const [top, bottom] = [y - height / 2 / worldWidth, y + height / 2 / worldWidth];
  // Places nearer a pole than the square's edge are drawn on it.
  const [north, south] = [top <= 0 ? 90 : latAt(top), bottom >= 1 ? -90 : latAt(bottom)];
  const [middle, halfSpan] = [x - Math.floor(x), width / 2 / worldWidth];
  const inView: HazardEvent[] = [];
  for (let index = 0; index < events.length; index++) {
    if (lats[index]! > north || lats[index]! < south) continue;
    const apart = xs[index]! > middle ? xs[index]! - middle : middle - xs[index]!;
    if (apart <= halfSpan || 1 - apart <= halfSpan) inView.push(events[index]!);
  }
  return inView;
}

/** Gives a cell's events, if it has any. The worst is first, and the rest are in no order. */
export type CellIndex = (cell: number) => HazardEvent[] | undefined;

/** A column is cut into cells only when it is first asked for. */
export function indexByCell(
  events: readonly HazardEvent[],
  kind: 'named' | 'hotspots',
  { across, rowAt }: Grid,
  except?: ReadonlySet<HazardEvent>,
): CellIndex {
  const cells = new Map<number, { north: number; south: number; worstIndex: number; members: HazardEvent[] }>();
  const isCut = new Uint8Array(across);
  const latUnder = (rows: number) => (rows === 0 ? Infinity : rows === across ? -Infinity : latAt(rows / across));

  function cellHolding(lat: number, column: number) {
    const row = rowAt(worldY(lat));
    let found = cells.get(row * across + column);
    if (!found) {
      found = { north: latUnder(row), south: latUnder(row + 1), worstIndex: events.length, members: [] };
      cells.set(row * across + column, found);
    }
    return found;
  }

  function cut(column: number) {
    const { lats, xs, firsts, next } = packed(events);
    // An event mostly shares its cell with the last one at about its latitude, which spares projecting it.
    const lastInBand = new Array<ReturnType<typeof cellHolding> | undefined>(91);
    const lastStrip = Math.min(STRIPS - 1, ((column + 1) * STRIPS) / across);
    for (let strip = Math.floor((column * STRIPS) / across); strip <= lastStrip; strip++) {
      for (let index = firsts[kind][strip]!; index >= 0; index = next[index]!) {
        if (((xs[index]! * across) | 0) !== column || except?.has(events[index]!)) continue;
        const lat = lats[index]!;
        const band = (lat + 90) >> 1;
        let cell = lastInBand[band];
        if (!cell || lat >= cell.north || lat <= cell.south) cell = lastInBand[band] = cellHolding(lat, column);
        if (index > cell.worstIndex) cell.members.push(events[index]!);
        else {
          cell.members.unshift(events[index]!);
          cell.worstIndex = index;
        }
      }
    }
    isCut[column] = 1;
  }

  return (cell) => {
    if (!isCut[cell % across]) cut(cell % across);
    return cells.get(cell)?.members;
  };
}
