import * as v from 'valibot';
import type { PagerLevel } from '@lib/model/details';
import { forEachSliced } from '@lib/util/async';
import { isWebLink, Latitude, lenient, Longitude, numberBetween } from '@lib/util/fields';
import { countSkipped, readJsonReply } from '../parse/records';

/** A tuple, because the device keeps thousands of them. */
export type QuakeRow = readonly [
  id: string,
  timeMs: number,
  updatedMs: number,
  otherIds: readonly string[],
  lat: number,
  lon: number,
  depthKm: number | null,
  magnitude: number | null,
  place: string,
  tsunamiFlag: 0 | 1,
  pager: PagerLevel | '',
  /** Empty when the page is at its usual address. */
  url: string,
  /** These two are 0 when unknown. */
  maxIntensity: number,
  feltReports: number,
  hasShakeMap: 0 | 1,
];

export const ID = 0;
export const TIME = 1;
export const UPDATED = 2;
export const OTHER_IDS = 3;
export const LAT = 4;
export const LON = 5;
export const DEPTH = 6;
export const MAGNITUDE = 7;
export const PLACE = 8;
export const TSUNAMI_FLAG = 9;
export const PAGER = 10;
export const PAGE = 11;
export const INTENSITY = 12;
export const FELT_REPORTS = 13;
export const HAS_SHAKEMAP = 14;

export const idsOf = (row: QuakeRow) => [row[ID], ...row[OTHER_IDS]];

export const hasAnyId = (ids: readonly string[]) => (row: QuakeRow) =>
  ids.includes(row[ID]) || row[OTHER_IDS].some((id) => ids.includes(id));

export const usualPageOf = (id: string) => `https://earthquake.usgs.gov/earthquakes/eventpage/${id}`;

export const MIN_MAGNITUDE = 2.5;

const PAGER_LEVELS: readonly string[] = ['pending', 'green', 'yellow', 'orange', 'red'] satisfies PagerLevel[];
const QUAKE_ID = /^[\w-]{1,40}$/;
const LONGEST_TEXT = 200;

/** A time sent in seconds would read as 1970 and pass for a quiet week. */
const RecentMs = numberBetween(Date.UTC(2000, 0), Date.UTC(2200, 0));

const Collection = v.object({
  metadata: lenient(v.object({ generated: RecentMs })),
  features: v.custom<unknown[]>(Array.isArray),
});

interface Feature {
  id?: unknown;
  geometry?: { coordinates?: Record<number, unknown> };
  properties?: Record<string, unknown>;
}

export interface QuakeList {
  rows: QuakeRow[];
  /** Quakes that are listed but could not be read, whose absence from `rows` therefore proves nothing. */
  unreadIds: string[];
  generatedMs: number;
}

// Without a JIT a whole-record schema costs several times the JSON parse, so the field checks are called directly.
const numberIn = (range: typeof Latitude, value: unknown) => (range.check(value) ? (value as number) : null);
const textOf = (value: unknown) => (typeof value === 'string' && value.length <= LONGEST_TEXT ? value.trim() : '');
const Magnitude = numberBetween(-5, 12);
const Depth = numberBetween(-10, 1000);
const Reports = numberBetween(0, 1e8);
export const Intensity = numberBetween(0, 12);

function otherIdsIn(ids: unknown, id: string): string[] {
  if (typeof ids !== 'string' || ids === `,${id},`) return [];
  return ids.split(',', 20).filter((other) => other !== id && QUAKE_ID.test(other));
}

/** The summary feeds also list blasts and quakes just under the threshold, which the query leaves out. */
export function readQuake(record: unknown, minMagnitude: number): QuakeRow | 'unwanted' | 'unreadable' {
  const feature = record as Feature | null;
  const fields = feature?.properties;
  if (!fields) return 'unreadable';

  const magnitude = numberIn(Magnitude, fields.mag);
  const type = textOf(fields.type).toLowerCase() || 'earthquake';
  if (type !== 'earthquake' || textOf(fields.status).toLowerCase() === 'deleted') return 'unwanted';
  if (magnitude !== null && magnitude < minMagnitude) return 'unwanted';

  const position = feature.geometry?.coordinates;
  const lon = numberIn(Longitude, position?.[0]);
  const lat = numberIn(Latitude, position?.[1]);
  const timeMs = numberIn(RecentMs, fields.time);
  const id = textOf(feature.id ?? String(timeMs));
  if (lat === null || lon === null || timeMs === null || !QUAKE_ID.test(id)) return 'unreadable';

  const depthKm = numberIn(Depth, position?.[2]);
  const pager = textOf(fields.alert).toLowerCase();
  const url = textOf(fields.url);
  return [
    id,
    timeMs,
    numberIn(RecentMs, fields.updated) ?? timeMs,
    otherIdsIn(fields.ids, id),
    Math.round(lat * 1e4) / 1e4,
    Math.round(lon * 1e4) / 1e4,
    depthKm && Math.round(depthKm * 1e3) / 1e3,
    // Rounded once, here, so that the title, the score and the thresholds all see the same number.
    magnitude && Math.round(magnitude * 10) / 10,
    textOf(fields.place),
    fields.tsunami === 1 ? 1 : 0,
    PAGER_LEVELS.includes(pager) ? (pager as PagerLevel) : '',
    url === usualPageOf(id) || !isWebLink(url) ? '' : url,
    numberIn(Intensity, fields.mmi) ?? 0,
    numberIn(Reports, fields.felt) ?? 0,
    typeof fields.types === 'string' && fields.types.includes(',shakemap,') ? 1 : 0,
  ];
}

export async function parseQuakeList(body: string, poll: { now: number; skipped(count: number): void }) {
  const { metadata, features } = readJsonReply(Collection, body);
  const list: QuakeList = { rows: [], unreadIds: [], generatedMs: metadata?.generated ?? poll.now };
  await forEachSliced(features, (feature) => {
    const row = readQuake(feature, MIN_MAGNITUDE);
    if (row === 'unreadable') list.unreadIds.push(textOf((feature as Feature | null)?.id));
    else if (row !== 'unwanted') list.rows.push(row);
  });
  countSkipped(poll, list.unreadIds.length, features.length);
  return list;
}
