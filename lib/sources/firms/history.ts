import { dayPrefix, gridPlace, PLACE_LIMIT } from '@lib/model/hotspotGrid';
import { BANDS } from '@lib/model/severity';
import { HISTORY_MS } from '@lib/model/sources';
import { yieldToUi, forEachSliced } from '@lib/util/async';
import { DAY, MINUTE } from '@lib/util/time';
import {
  DETECTIONS,
  fireScore,
  FIRST,
  LAST,
  LAT,
  LON,
  MINUTES_A_DAY,
  outranks,
  POWER,
  STEPS_PER_DEGREE,
  STEPS_PER_MW,
  type CellRow,
  type FireDay,
  type FireFile,
} from './parse';

const EVERY_CELL_KEPT_MS = 2 * DAY;

const scoreOf = (cell: CellRow) => fireScore(cell[POWER] / STEPS_PER_MW);
const placeOf = (cell: CellRow) => gridPlace(cell[LAT] / STEPS_PER_DEGREE, cell[LON] / STEPS_PER_DEGREE);

/** Files overlap and satellites see the same fires, so nothing is added up. */
function unite(cached: CellRow, fresh: CellRow): CellRow {
  const hottest = outranks(fresh[POWER], fresh[LAT], fresh[LON], cached) ? fresh : cached;
  const first = Math.min(cached[FIRST], fresh[FIRST]);
  const last = Math.max(cached[LAST], fresh[LAST]);
  const detections = Math.max(cached[DETECTIONS], fresh[DETECTIONS]);
  const unchanged =
    hottest === cached && first === cached[FIRST] && last === cached[LAST] && detections === cached[DETECTIONS];
  return unchanged ? cached : [hottest[LAT], hottest[LON], hottest[POWER], first, last, detections];
}

/** Cells are stored in rank order, so that a launch need not sort them. As plain numbers they sort natively. */
async function inRankOrder(cells: ReadonlyMap<number, CellRow>): Promise<CellRow[]> {
  await yieldToUi();
  const keys = new Float64Array(cells.size);
  let count = 0;
  cells.forEach((cell, place) => {
    const behind = (101 - scoreOf(cell)) * MINUTES_A_DAY - cell[LAST];
    keys[count++] = behind * PLACE_LIMIT + place;
  });
  await yieldToUi();
  const ranked: CellRow[] = [];
  keys.sort().forEach((key) => ranked.push(cells.get((key % PLACE_LIMIT) | 0)!));
  return ranked;
}

export function withoutMinor({ day, cells }: FireDay): FireDay {
  const firstMinor = cells.findIndex((cell) => scoreOf(cell) < BANDS.moderate.from);
  return { day, cells: firstMinor === -1 ? cells : cells.slice(0, firstMinor) };
}

/** Adds a file's cells to the days cached, using up the file. A day that it adds nothing to stays the same object. */
export async function addFile(cachedDays: FireDay[], file: FireFile): Promise<FireDay[]> {
  const days = new Map(cachedDays.map((cached) => [cached.day, cached]));
  for (const [day, cells] of file.days) {
    let unchanged = 0;
    await forEachSliced(days.get(day)?.cells ?? [], (cached) => {
      const place = placeOf(cached);
      const united = unite(cached, cells.get(place) ?? cached);
      cells.set(place, united);
      if (united === cached) unchanged++;
    });
    if (unchanged < cells.size) days.set(day, { day, cells: await inRankOrder(cells) });
  }
  return [...days.values()].sort((a, b) => a.day - b.day);
}

async function thinDay(cached: FireDay, now: number, watchedIds: ReadonlySet<string>): Promise<FireDay> {
  const dayAgeMs = now - cached.day * DAY;
  if (dayAgeMs <= EVERY_CELL_KEPT_MS) return cached;

  const prefix = `firms:${dayPrefix(cached.day)}`;
  const watched = [...watchedIds].filter((id) => id.startsWith(prefix)).map((id) => Number(id.slice(prefix.length)));
  const matters = (cell: CellRow) => scoreOf(cell) >= BANDS.severe.from || watched.includes(placeOf(cell));

  const cells: CellRow[] = [];
  await forEachSliced(cached.cells, (cell) => {
    const ageMs = dayAgeMs - cell[LAST] * MINUTE;
    if (ageMs <= EVERY_CELL_KEPT_MS || (ageMs <= HISTORY_MS && matters(cell))) cells.push(cell);
  });
  return cells.length === cached.cells.length ? cached : { day: cached.day, cells };
}

/** Past two days only severe and watched cells stay, and past 90 none. */
export async function thinOut(cachedDays: FireDay[], now: number, watchedIds: ReadonlySet<string>): Promise<FireDay[]> {
  const days: FireDay[] = [];
  for (const cached of cachedDays) days.push(await thinDay(cached, now, watchedIds));
  return days.every((day, index) => day === cachedDays[index])
    ? cachedDays
    : days.filter(({ cells }) => cells.length > 0);
}
