import * as v from 'valibot';
import { HISTORY_MS } from '@lib/model/sources';
import { mapSliced } from '@lib/util/async';
import { readonlyArray, rowsOfLength } from '@lib/util/fields';
import { memoizeWeak } from '@lib/util/memoize';
import { DAY, HOUR } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { SourceFailure } from '../failure';
import type { RequestOptions } from '../http';
import { readJsonReply } from '../parse/records';
import { endsPoll, lookUpEach, watchedSourceIds } from '../requests';
import { quakeDetails } from './details';
import { quakeEvent } from './event';
import {
  hasAnyId,
  ID,
  MIN_MAGNITUDE,
  parseQuakeList,
  readQuake,
  TIME,
  UPDATED,
  type QuakeList,
  type QuakeRow,
} from './parse';
import { reconcile } from './reconcile';

const QUERY_URL = 'https://earthquake.usgs.gov/fdsnws/event/1/query';
const PAST_DAY_URL = 'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_day.geojson';
const UNKNOWN_OR_DELETED = [404, 409];

async function requestList(poll: Poll<unknown>, url: string, params?: RequestOptions['params']): Promise<QuakeList> {
  const { status, body } = await poll.http.text(url, { signal: poll.signal, params });
  return status === 204 ? { rows: [], unreadIds: [], generatedMs: poll.now } : parseQuakeList(body, poll);
}

/** Sent without `limit`, which would turn a refusal into a list that is silently cut short. */
const requestSince = (poll: Poll<unknown>, startMs: number) =>
  requestList(poll, QUERY_URL, {
    format: 'geojson',
    eventtype: 'earthquake',
    minmagnitude: MIN_MAGNITUDE,
    starttime: new Date(startMs).toISOString(),
  });

const requestPastDay = (poll: Poll<unknown>) => requestList(poll, PAST_DAY_URL);

/** One quake of any magnitude, by any id that it has had. Undefined when USGS has taken it back. */
async function requestQuake({ http, signal }: Poll<unknown>, id: string): Promise<QuakeRow | undefined> {
  const params = { format: 'geojson', eventid: id };
  const { status, body } = await http.text(QUERY_URL, { signal, params, accept: UNKNOWN_OR_DELETED });
  const row = status === 200 ? readQuake(readJsonReply(v.unknown(), body), -Infinity) : 'unwanted';
  if (row === 'unreadable') throw new SourceFailure('unreadable');
  return row === 'unwanted' ? undefined : row;
}

/** Under a day, so that the summary feed always reaches back to the last full load. */
const FULL_LOAD_EVERY_MS = 23 * HOUR;

/** From and to. */
const Span = v.pipe(v.tuple([v.number(), v.number()]), v.readonly());
type Span = v.InferOutput<typeof Span>;

const UsgsCache = v.object({
  rows: v.pipe(rowsOfLength<QuakeRow>(15), v.readonly()),
  /** What the last full load asked for. */
  loaded: v.optional(Span),
  /** Origin times for which a reply has listed every quake. */
  covered: readonlyArray(Span),
});
type UsgsCache = v.InferOutput<typeof UsgsCache>;

const within = (span: Span, timeMs: number) => timeMs >= span[0] && timeMs <= span[1];

function cover(covered: readonly Span[], span: Span, oldestMs: number): Span[] {
  const apart = covered.filter(([from, to]) => to < span[0] || from > span[1]);
  const joined = [span, ...covered.filter((other) => !apart.includes(other))].flat();
  return [...apart, [Math.min(...joined), Math.max(...joined)] as const]
    .filter(([, to]) => to > oldestMs)
    .map(([from, to]) => [Math.max(from, oldestMs), to]);
}

function needsFullLoad({ trigger, cache: { loaded }, now }: Poll<UsgsCache>, startMs: number): boolean {
  if (trigger === 'background') return false;
  return !loaded || startMs < loaded[0] || !within([loaded[1], loaded[1] + FULL_LOAD_EVERY_MS], now);
}

interface Loaded {
  cache: UsgsCache;
  /** Watched quakes that the reply should have listed. */
  missing: readonly string[];
}

/** A watched quake may be missing because it was deleted, revised below the threshold, or is older than the range. */
async function followUp(poll: Poll<UsgsCache>, { cache, missing }: Loaded): Promise<void> {
  const found: QuakeRow[] = [];
  const deleted: string[] = [];
  await lookUpEach(missing, async (id) => {
    const row = await requestQuake(poll, id);
    if (row) found.push(row);
    else deleted.push(id);
  });
  const rows = await reconcile(cache.rows, { rows: found, generatedMs: Infinity }, (row) => !deleted.includes(row[ID]));
  if (rows !== cache.rows) poll.keep({ ...cache, rows });
}

/** Loads every quake since `startMs`, or without it the past day's. */
async function load(poll: Poll<UsgsCache>, startMs?: number): Promise<Loaded> {
  const { cache, now } = poll;
  const isFull = startMs !== undefined;
  const list = await (isFull ? requestSince(poll, startMs) : requestPastDay(poll));
  const span: Span = [Math.min(isFull ? startMs : list.generatedMs - DAY, list.generatedMs), list.generatedMs];
  const oldestMs = list.generatedMs - HISTORY_MS - HOUR;

  const watched = watchedSourceIds(poll, 'usgs');
  const isSpared = hasAnyId([...watched, ...list.unreadIds]);
  const isMissed = (row: QuakeRow) => within(span, row[TIME]) && (isFull || row[UPDATED] <= list.generatedMs);
  const rows = await reconcile(cache.rows, list, (row) => (row[TIME] >= oldestMs && !isMissed(row)) || isSpared(row));
  const loaded = isFull ? ([startMs, now] as const) : cache.loaded;
  // Left as it is, the cache is not written to storage again.
  const updated =
    isFull || rows !== cache.rows ? { rows, loaded, covered: cover(cache.covered, span, oldestMs) } : cache;
  poll.keep(updated);
  if (poll.trigger === 'background' || watched.length === 0) return { cache: updated, missing: [] };

  const listed = new Set(list.rows.map((row) => row[ID]));
  const followed = rows.filter(hasAnyId(watched));
  const missing = [
    ...followed.filter((row) => (isFull || isMissed(row)) && !listed.has(row[ID])).map((row) => row[ID]),
    ...watched.filter((id) => isFull && !followed.some(hasAnyId([id]))),
  ];
  return { cache: updated, missing };
}

async function refresh(poll: Poll<UsgsCache>): Promise<void> {
  // A whole hour lets the provider's cache answer.
  const startMs = Math.floor((poll.now - poll.dayRange * DAY) / HOUR) * HOUR;
  if (!needsFullLoad(poll, startMs)) {
    const day = await load(poll);
    if (day.missing.length > 0 && (await poll.publish())) await followUp(poll, day);
    return;
  }

  // The query can be overloaded, or too large for the link, so new quakes come first. It counts their bad records too.
  const day = await load({ ...poll, skipped: () => undefined }).catch((error: unknown) => {
    if (endsPoll(error)) throw error;
  });
  if (day && !(await poll.publish())) return;
  await followUp(poll, await load({ ...poll, cache: day?.cache ?? poll.cache }, startMs));
}

const eventsOf = memoizeWeak((rows: readonly QuakeRow[]) => mapSliced(rows, quakeEvent));

export const usgsFeed: Feed<UsgsCache> = {
  id: 'usgs',
  goesFirst: true,
  role: { urgent: true, types: ['earthquake'] },
  version: 2,
  schema: UsgsCache,
  empty: { rows: [], covered: [] },
  refresh,
  events: ({ rows }) => eventsOf(rows),
  details: quakeDetails,
  withdrew: ({ covered }, event) => covered.some((span) => within(span, event.startedMs)),
};
