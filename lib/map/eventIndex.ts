import type { HazardEvent } from '@lib/model/event';
import { BANDS } from '@lib/model/severity';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import type { Grid } from './grid';
import { latAt, worldY, type Viewport } from './viewport';

const NOTABLE_QUAKE_SCORE = 50;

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
  const [lats, xs, hotspotFlags] = [new Float64Array(count), new Float64Array(count), new Uint8Array(count)];
  const notable: HazardEvent[] = [];
  let lastHotspot: HazardEvent | undefined;
  for (let index = 0; index < count; index++) {
    const event = events[index]!;
    lats[index] = event.lat;
    xs[index] = event.lon < 180 ? (event.lon + 180) / 360 : 0;
    // Hotspots come in long runs, and one comparison costs less than a call.
    if (event.source === lastHotspot?.source || isHotspot(event)) {
      hotspotFlags[index] = 1;
      lastHotspot = event;
    } else if (isNotable(event)) notable.push(event);
  }
  return { lats, xs, hotspotFlags, notable };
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

/** Gives a cell's events in rank order, if it has any. */
export type CellIndex = (cell: number) => HazardEvent[] | undefined;

/** Sorting into columns takes no trigonometry, and each is cut into rows only when it is first asked for. */
export function indexByCell(events: readonly HazardEvent[], { across, rowAt }: Grid) {
  const { lats, xs, hotspotFlags } = packed(events);

  // A column is two chains of indices, named events and hotspots, each in rank order and ending in -1.
  const first = new Int32Array(2 * across).fill(-1);
  const next = new Int32Array(events.length);
  for (let index = events.length - 1; index >= 0; index--) {
    const chain = ((xs[index]! * across) << 1) + hotspotFlags[index]!;
    next[index] = first[chain]!;
    first[chain] = index;
  }

  const latUnder = (rows: number) => (rows === 0 ? Infinity : rows === across ? -Infinity : latAt(rows / across));

  function indexOf(flag: number): CellIndex {
    const cells = new Map<number, { north: number; south: number; members: HazardEvent[] }>();

    function cellHolding(lat: number, column: number) {
      const row = rowAt(worldY(lat));
      const cell = row * across + column;
      let found = cells.get(cell);
      if (!found) cells.set(cell, (found = { north: latUnder(row), south: latUnder(row + 1), members: [] }));
      return found;
    }

    function cutIntoRows(column: number) {
      // An event mostly shares its cell with the last one at about its latitude, which spares projecting it.
      const lastInBand = new Array<ReturnType<typeof cellHolding> | undefined>(91);
      for (let index = first[2 * column + flag]!; index >= 0; index = next[index]!) {
        const lat = lats[index]!;
        const band = (lat + 90) >> 1;
        let cell = lastInBand[band];
        if (!cell || lat >= cell.north || lat <= cell.south) cell = lastInBand[band] = cellHolding(lat, column);
        cell.members.push(events[index]!);
      }
      first[2 * column + flag] = -1;
    }

    return (cell) => {
      if (first[2 * (cell % across) + flag]! >= 0) cutIntoRows(cell % across);
      return cells.get(cell)?.members;
    };
  }

  return { named: indexOf(0), hotspots: indexOf(1) };
}
