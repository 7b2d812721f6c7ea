import * as v from 'valibot';
import type { HazardType } from '@lib/model/event';
import { UNGRADED_SCORE } from '@lib/model/severity';
import { HISTORY_MS } from '@lib/model/sources';
import { mapSliced } from '@lib/util/async';
import { memoizeWeak } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import type { RequestOptions } from '../http';
import { allFinished, lookUpEach, watchedSourceIds } from '../requests';
import { dropRows, rowCacheOf, upsertRows, wasWithdrawn, withdrawRows } from '../rowCache';
import { recordEvent } from './event';
import { parseRecord, parseRecords, type RecordList } from './parse';
import { EonetRecord, isErupting } from './record';

const EVENTS_URL = 'https://eonet.gsfc.nasa.gov/api/v3/events';

async function requestList(poll: Poll<unknown>, params: RequestOptions['params']): Promise<RecordList> {
  const { status, body } = await poll.http.text(EVENTS_URL, { signal: poll.signal, params });
  return status === 204 ? { records: [], complete: true } : poll.parse(body, parseRecords);
}

const requestRecent = (poll: Poll<unknown>) =>
  requestList(poll, { status: 'all', days: poll.dayRange, category: 'wildfires,severeStorms,seaLakeIce' });

/** Without `days`, because an eruption is dated by its start. */
const requestEruptions = (poll: Poll<unknown>) => requestList(poll, { status: 'open', category: 'volcanoes' });

/** Capped by count, because asking for floods by `days` takes longer than a poll. */
const requestFloods = (poll: Poll<unknown>) => requestList(poll, { status: 'all', category: 'floods', limit: 200 });

/** Undefined when EONET no longer has the event. */
async function requestRecord({ http, signal }: Poll<unknown>, id: string): Promise<EonetRecord | undefined> {
  const { status, body } = await http.text(`${EVENTS_URL}/${encodeURIComponent(id)}`, { signal, accept: [404] });
  return status === 404 ? undefined : parseRecord(body);
}

const LISTED_BY_DAY: readonly HazardType[] = ['wildfire', 'storm', 'ice'];

const EonetCache = v.object({ ...rowCacheOf(EonetRecord).entries, eruptionsAskedMs: v.optional(v.number()) });
type EonetCache = v.InferOutput<typeof EonetCache>;

async function refresh(poll: Poll<EonetCache>): Promise<void> {
  const { now, cache } = poll;
  let latest = cache;
  const keep = (next: EonetCache) => poll.keep((latest = next));
  const watched = watchedSourceIds(poll, 'eonet');
  const listed = new Set<string>();
  const isExpired = (row: EonetRecord) =>
    row.lastMs < now - HISTORY_MS && !isErupting(row) && !watched.includes(row.id);

  /** Keeps a list's events, and returns the cached ones that it is known not to have. */
  function receive({ records, complete }: RecordList): EonetRecord[] {
    const wanted = records.filter((row) => !isExpired(row));
    for (const { id } of records) listed.add(id);
    keep(upsertRows(latest, wanted));
    return complete ? latest.rows.filter(({ id }) => !listed.has(id)) : [];
  }

  async function readRecent() {
    // A day's margin, since EONET may count days from midnight.
    const sinceMs = now - (poll.dayRange - 1) * DAY;
    const missed = receive(await requestRecent(poll))
      .filter(({ id, type, lastMs }) => LISTED_BY_DAY.includes(type) && lastMs >= sinceMs && !watched.includes(id))
      .map(({ id }) => id);
    keep(withdrawRows(latest, missed));
  }

  async function readEruptions() {
    const ended = receive(await requestEruptions(poll))
      .filter(isErupting)
      .map((row) => ({ ...row, closed: true }));
    keep({ ...upsertRows(latest, ended), eruptionsAskedMs: now });
  }

  const eruptionsDue = poll.trigger === 'manual' || Math.abs(now - (cache.eruptionsAskedMs ?? 0)) >= DAY;
  await allFinished<unknown>([
    readRecent(),
    eruptionsDue && readEruptions(),
    poll.missingSources.has('gdacs') && requestFloods(poll).then(receive),
  ]);
  keep(dropRows(latest, isExpired));

  const erupting = latest.rows.filter(isErupting).map(({ id }) => id);
  const unaccounted = watched.filter((id) => !listed.has(id) && !erupting.includes(id));
  await lookUpEach(unaccounted, async (id) => {
    const record = await requestRecord(poll, id);
    if (record) keep(upsertRows(latest, [record]));
    else if (!latest.rows.some((row) => row.id === id && row.closed)) keep(withdrawRows(latest, [id]));
  });
}

const eventsOf = memoizeWeak((rows: readonly EonetRecord[]) => mapSliced(rows, recordEvent));

export const eonetFeed: Feed<EonetCache> = {
  id: 'eonet',
  role: { topScore: UNGRADED_SCORE },
  version: 1,
  schema: EonetCache,
  empty: { rows: [], withdrawn: [] },
  refresh,
  events: ({ rows }) => eventsOf(rows),
  withdrew: (latest, event) => wasWithdrawn(latest, 'eonet', event),
};
