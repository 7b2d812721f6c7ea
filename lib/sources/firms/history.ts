import { breathe, forEachSliced } from '@lib/async/slices';
import { BANDS } from '@lib/events/severity';
import { DAY, MINUTE } from '@lib/format/duration';
import { HISTORY_MS } from '../history';
import {
  DETECTIONS,
  FIRST,
  fireScore,
  LAST,
  LAT,
  LON,
  POWER,
  STEPS_PER_DEGREE,
  STEPS_PER_MW,
  type CellRow,
  type FireDay,
} from './cellRow';
import { dayPrefix, gridPlace, PLACE_LIMIT } from './grid';
import { outranks, type FireFile } from './parse';

const EVERY_CELL_KEPT_MS = 2 * DAY;

const placeOf = (cell: CellRow) => gridPlace(cell[LAT] / STEPS_PER_DEGREE, cell[LON] / STEPS_PER_DEGREE);

/** Files overlap and satellites see the same fires, so nothing is added up. */
function unite(held: CellRow, fresh: CellRow): CellRow {
  const hottest = outranks(fresh[POWER], fresh[LAT], fresh[LON], held) ? fresh : held;
  const first = Math.min(held[FIRST], fresh[FIRST]);
  const last = Math.max(held[LAST], fresh[LAST]);
  const detections = Math.max(held[DETECTIONS], fresh[DETECTIONS]);
  const unchanged = hottest === held && first === held[FIRST] && last === held[LAST] && detections === held[DETECTIONS];
  return unchanged ? held : [hottest[LAT], hottest[LON], hottest[POWER], first, last, detections];
}

const MINUTES_A_DAY = DAY / MINUTE;

/** Cells are stored in rank order, so that a launch need not sort them. As plain numbers they sort natively. */
async function inRankOrder(cells: ReadonlyMap<number, CellRow>): Promise<CellRow[]> {
  await breathe();
  const keys = new Float64Array(cells.size);
  let count = 0;
  cells.forEach((cell, place) => {
    const behind = (101 - fireScore(cell[POWER] / STEPS_PER_MW)) * MINUTES_A_DAY - cell[LAST];
    keys[count++] = behind * PLACE_LIMIT + place;
  });
  await breathe();
  const ranked: CellRow[] = [];
  keys.sort().forEach((key) => ranked.push(cells.get((key % PLACE_LIMIT) | 0)!));
  return ranked;
}

/** Adds a file's cells to the days held, using up the file. A day that it adds nothing to stays the same object. */
export async function addFile(heldDays: FireDay[], file: FireFile): Promise<FireDay[]> {
  const days = new Map(heldDays.map((held) => [held.day, held]));
  for (const [day, cells] of file.days) {
    let unchanged = 0;
    await forEachSliced(days.get(day)?.cells ?? [], (held) => {
      const place = placeOf(held);
      const united = unite(held, cells.get(place) ?? held);
      cells.set(place, united);
      if (united === held) unchanged++;
    });
    if (unchanged < cells.size) days.set(day, { day, cells: await inRankOrder(cells) });
  }
  return [...days.values()].sort((a, b) => a.day - b.day);
}

async function thinDay(held: FireDay, now: number, watchedIds: ReadonlySet<string>): Promise<FireDay> {
  const dayAgeMs = now - held.day * DAY;
  if (dayAgeMs <= EVERY_CELL_KEPT_MS) return held;

  const prefix = `firms:${dayPrefix(held.day)}`;
  const watched = [...watchedIds].filter((id) => id.startsWith(prefix)).map((id) => Number(id.slice(prefix.length)));
  const matters = (cell: CellRow) =>
    fireScore(cell[POWER] / STEPS_PER_MW) >= BANDS.severe.from || watched.includes(placeOf(cell));

  const cells: CellRow[] = [];
  await forEachSliced(held.cells, (cell) => {
    const ageMs = dayAgeMs - cell[LAST] * MINUTE;
    if (ageMs <= EVERY_CELL_KEPT_MS || (ageMs <= HISTORY_MS && matters(cell))) cells.push(cell);
  });
  return cells.length === held.cells.length ? held : { day: held.day, cells };
}

/** Past two days only severe and watched cells stay, and past 90 none. */
export async function thinOut(heldDays: FireDay[], now: number, watchedIds: ReadonlySet<string>): Promise<FireDay[]> {
  const days: FireDay[] = [];
  for (const held of heldDays) days.push(await thinDay(held, now, watchedIds));
  return days.every((day, index) => day === heldDays[index]) ? heldDays : days.filter(({ cells }) => cells.length > 0);
}
