import { rememberPer } from '@lib/async/remember';
import { mapSliced } from '@lib/async/slices';
import { DAY, HOUR } from '@lib/format/duration';
import type { Feed, Turn } from '../adapter';
import { HISTORY_MS } from '../history';
import { endsTurn } from '../parallelRequests';
import { lookUpEach, watchedSourceIds } from '../watchedLookups';
import { quakeEvent } from './event';
import { ID, OTHER_IDS, TIME, UPDATED, type QuakeRow } from './quakeRow';
import { reconcile } from './reconcile';
import { requestPastDay, requestQuake, requestSince } from './request';

/** Under a day, so that the summary feed always reaches back to the last full load. */
const FULL_LOAD_EVERY_MS = 23 * HOUR;

type Span = readonly [fromMs: number, toMs: number];

interface Catalogue {
  rows: readonly QuakeRow[];
  /** What the last full load asked for, by the device's clock. */
  loaded?: Span;
  /** Origin times for which a reply has listed every quake. */
  covered: readonly Span[];
}

const within = (span: Span, timeMs: number) => timeMs >= span[0] && timeMs <= span[1];

function cover(covered: readonly Span[], span: Span, oldestMs: number): Span[] {
  const apart = covered.filter(([from, to]) => to < span[0] || from > span[1]);
  const joined = [span, ...covered.filter((other) => !apart.includes(other))].flat();
  return [...apart, [Math.min(...joined), Math.max(...joined)] as const]
    .filter(([, to]) => to > oldestMs)
    .map(([from, to]) => [Math.max(from, oldestMs), to]);
}

function needsFullLoad({ trigger, memory: { loaded }, now }: Turn<Catalogue>, startMs: number): boolean {
  if (trigger === 'background') return false;
  return !loaded || startMs < loaded[0] || !within([loaded[1], loaded[1] + FULL_LOAD_EVERY_MS], now);
}

const hasAnyId = (ids: readonly string[]) => (row: QuakeRow) =>
  ids.includes(row[ID]) || row[OTHER_IDS].some((id) => ids.includes(id));

/** A watched quake may be missing because it was deleted, revised below the threshold, or is older than the range. */
async function followUp(turn: Turn<Catalogue>, catalogue: Catalogue, ids: readonly string[]): Promise<void> {
  const found: QuakeRow[] = [];
  const deleted: string[] = [];
  await lookUpEach(ids, async (id) => {
    const row = await requestQuake(turn, id);
    if (row) found.push(row);
    else deleted.push(id);
  });
  const rows = await reconcile(
    catalogue.rows,
    { rows: found, generatedMs: Infinity },
    (row) => !deleted.includes(row[ID]),
  );
  if (rows !== catalogue.rows) turn.keep({ ...catalogue, rows });
}

/** Loads every quake since `startMs`, or without it the past day's. */
async function load(turn: Turn<Catalogue>, startMs?: number): Promise<void> {
  const { memory, now } = turn;
  const isFull = startMs !== undefined;
  const list = await (isFull ? requestSince(turn, startMs) : requestPastDay(turn));
  const span: Span = [Math.min(isFull ? startMs : list.generatedMs - DAY, list.generatedMs), list.generatedMs];
  const oldestMs = list.generatedMs - HISTORY_MS - HOUR;

  const watched = watchedSourceIds(turn, 'usgs');
  const isSpared = hasAnyId([...watched, ...list.unreadIds]);
  const isMissed = (row: QuakeRow) => within(span, row[TIME]) && (isFull || row[UPDATED] <= list.generatedMs);
  const rows = await reconcile(memory.rows, list, (row) => (row[TIME] >= oldestMs && !isMissed(row)) || isSpared(row));
  const loaded = isFull ? ([startMs, now] as const) : memory.loaded;
  // Left as it is, the catalogue is not written to storage again.
  const catalogue =
    isFull || rows !== memory.rows ? { rows, loaded, covered: cover(memory.covered, span, oldestMs) } : memory;
  turn.keep(catalogue);
  if (turn.trigger === 'background' || watched.length === 0) return;

  const listed = new Set(list.rows.map((row) => row[ID]));
  const followed = rows.filter(hasAnyId(watched));
  const missing = [
    ...followed.filter((row) => (isFull || isMissed(row)) && !listed.has(row[ID])).map((row) => row[ID]),
    ...watched.filter((id) => isFull && !followed.some(hasAnyId([id]))),
  ];
  if (missing.length > 0) await followUp(turn, catalogue, missing);
}

async function pull(turn: Turn<Catalogue>): Promise<void> {
  // A whole hour lets the provider's cache answer.
  const startMs = Math.floor((turn.now - turn.dayRange * DAY) / HOUR) * HOUR;
  if (!needsFullLoad(turn, startMs)) return load(turn);

  // The query can be overloaded, or too large for the connection, while the summary still brings new quakes.
  let { memory } = turn;
  if (turn.missingSources.has('usgs')) {
    await load({ ...turn, keep: (kept) => turn.keep((memory = kept)) }).catch((error: unknown) => {
      if (endsTurn(error)) throw error;
    });
  }
  return load({ ...turn, memory }, startMs);
}

const eventsOf = rememberPer((rows: readonly QuakeRow[]) => mapSliced(rows, quakeEvent));

export const usgsFeed: Feed<Catalogue> = {
  id: 'usgs',
  background: { urgent: true, types: ['earthquake'] },
  version: 1,
  empty: { rows: [], covered: [] },
  pull,
  events: ({ rows }) => eventsOf(rows),
  withdrew: ({ covered }, event) => covered.some((span) => within(span, event.startedMs)),
};
