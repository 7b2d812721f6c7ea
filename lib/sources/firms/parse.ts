import * as v from 'valibot';
import { gridPlace } from '@lib/model/hotspotGrid';
import { forEachSliced } from '@lib/util/async';
import { parseUtc, rowsOfLength } from '@lib/util/fields';
import { DAY, MINUTE } from '@lib/util/time';
import { forEachCsvRow } from '../parse/csv';
import { countSkipped } from '../parse/records';
import { besideKept, createPixelIndex, neighbourNeededWithinKm, type LowConfidencePixel } from './lowConfidence';

export const STEPS_PER_DEGREE = 1000;
export const STEPS_PER_MW = 100;
export const MINUTES_A_DAY = DAY / MINUTE;

/**
 * One cell on one UTC day, as it is stored: its hottest pixel in the steps above, the minutes of the day at which heat
 * was first and last seen, and how many pixels showed it.
 */
export type CellRow = [lat: number, lon: number, power: number, first: number, last: number, detections: number];

export const LAT = 0;
export const LON = 1;
export const POWER = 2;
export const FIRST = 3;
export const LAST = 4;
export const DETECTIONS = 5;

export const FireDay = v.object({
  /** UTC days since 1970. */
  day: v.number(),
  cells: rowsOfLength<CellRow>(6),
});
export type FireDay = v.InferOutput<typeof FireDay>;

export const TOP_POWER_MW = 500;

/** 0 to 500 MW maps to 20 to 80. */
export const fireScore = (powerMw: number) =>
  powerMw >= TOP_POWER_MW ? 80 : Math.round(20 + (60 * powerMw) / TOP_POWER_MW);

const COLUMNS = ['latitude', 'longitude', 'acq_date', 'acq_time', 'confidence', 'frp'] as const;

/** Real readings dip just under zero, and the hottest are a few tens of thousands. */
const LEAST_MW = -100;
const MOST_MW = 100_000;

export interface FireFile {
  /** Cells by UTC day, then by grid place. */
  days: Map<number, Map<number, CellRow>>;
  /** The latest pass in the file, or 0 if it has no rows. */
  newestMs: number;
}

/** A file repeats a few spellings many thousand times, so each is worked out once. NaN marks a bad one. */
function readOnce(read: (spelling: string) => number): (spelling: string) => number {
  const known = new Map<string, number>();
  return (spelling) => {
    let value = known.get(spelling);
    if (value === undefined) known.set(spelling, (value = read(spelling)));
    return value;
  };
}

/** `0553`, `553` and `05:53` are all in use. */
function minuteOfDay(time: string): number {
  const clock = /^(\d{1,4}|\d\d?:\d\d)$/.test(time) ? Number(time.replace(':', '')) : NaN;
  return clock < 2400 && clock % 100 < 60 ? Math.floor(clock / 100) * 60 + (clock % 100) : NaN;
}

/** Position settles a tie, so that the order of the rows does not matter. */
export const outranks = (power: number, lat: number, lon: number, cell: CellRow) =>
  (power - cell[POWER] || lat - cell[LAT] || lon - cell[LON]) > 0;

function addPixel(cells: Map<number, CellRow>, latitude: number, longitude: number, mw: number, minute: number) {
  const lat = Math.round(latitude * STEPS_PER_DEGREE) | 0;
  const lon = Math.round(longitude * STEPS_PER_DEGREE) | 0;
  const power = mw > 0 ? Math.round(mw * STEPS_PER_MW) : 0;
  const place = gridPlace(lat / STEPS_PER_DEGREE, lon / STEPS_PER_DEGREE);
  const cell = cells.get(place);
  if (!cell) return void cells.set(place, [lat, lon, power, minute, minute, 1]);

  cell[DETECTIONS]++;
  if (minute < cell[FIRST]) cell[FIRST] = minute;
  if (minute > cell[LAST]) cell[LAST] = minute;
  if (power >= cell[POWER] && outranks(power, lat, lon, cell)) {
    cell[LAT] = lat;
    cell[LON] = lon;
    cell[POWER] = power;
  }
}

/** Folds a file's hot pixels into cells. This runs for 100,000 rows with no JIT, so a row builds no date or key. */
export async function readFireFile(
  text: string,
  poll: { now: number; skipped(count: number): void },
): Promise<FireFile> {
  const days: FireFile['days'] = new Map();
  const tomorrow = Math.floor(poll.now / DAY) + 1;
  const dayOf = readOnce((date) => Math.floor(parseUtc(date) / DAY));
  const besideKmOf = readOnce(neighbourNeededWithinKm);
  const kept = createPixelIndex();
  const doubtful: LowConfidencePixel[] = [];
  let [rows, skipped, newestMs] = [0, 0, 0];

  // Rows of one satellite pass come together, so the date and time are read only when they change.
  let [date, time, minute, passMinute] = ['', '', NaN, NaN];
  let cells = new Map<number, CellRow>();
  function startPass(passDate: string, passTime: string) {
    const day = dayOf(passDate);
    date = passDate;
    time = passTime;
    minute = day <= tomorrow ? minuteOfDay(passTime) : NaN;
    if (Number.isNaN(minute)) return;
    days.set(day, (cells = days.get(day) ?? new Map()));
    passMinute = day * MINUTES_A_DAY + minute;
    newestMs = Math.max(newestMs, passMinute * MINUTE);
  }

  await forEachCsvRow(text, COLUMNS, (fields, at) => {
    rows++;
    if (fields[at.acq_time] !== time || fields[at.acq_date] !== date) {
      startPass(fields[at.acq_date]!, fields[at.acq_time]!);
    }
    // An empty field would read as 0.
    const latitude = +(fields[at.latitude] || NaN);
    const longitude = +(fields[at.longitude] || NaN);
    const mw = +(fields[at.frp] || NaN);
    const onEarth = latitude >= -90 && latitude <= 90 && longitude >= -180 && longitude <= 180;
    if (!(onEarth && minute >= 0 && mw >= LEAST_MW && mw <= MOST_MW)) return void skipped++;

    const besideKm = fields[at.confidence] === 'nominal' ? 0 : besideKmOf(fields[at.confidence]!);
    if (besideKm > 0) return void doubtful.push({ lat: latitude, lon: longitude, minute: passMinute, mw, besideKm });
    kept.add(latitude, longitude, passMinute);
    addPixel(cells, latitude, longitude, mw, minute);
  });
  countSkipped(poll, skipped, rows);

  await forEachSliced(await besideKept(kept, doubtful), (pixel) =>
    addPixel(
      days.get(Math.floor(pixel.minute / MINUTES_A_DAY))!,
      pixel.lat,
      pixel.lon,
      pixel.mw,
      pixel.minute % MINUTES_A_DAY,
    ),
  );
  return { days, newestMs };
}
