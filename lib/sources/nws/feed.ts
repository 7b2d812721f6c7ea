import * as v from 'valibot';
import { HISTORY_MS } from '@lib/model/sources';
import { mapSliced, yieldToUi } from '@lib/util/async';
import { memoizeWeak, sameItems } from '@lib/util/memoize';
import { compareText } from '@lib/util/text';
import { DAY, HOUR, MINUTE } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { SourceFailure } from '../failure';
import type { HttpClient } from '../http';
import { AlertRow, rowOf, threadsOf } from './alertRow';
import { eventOf } from './event';
import { readMessages, type Message, type Unread } from './parse';
import { relayedLevelOf } from './products';
import { couldAlert } from './serviceArea';

/** Always the whole country: a filter by place would tell where the user is. */
async function requestActiveList(http: HttpClient, signal: AbortSignal): Promise<string> {
  const reply = await http.text('https://api.weather.gov/alerts/active', {
    signal,
    params: { status: 'actual' },
    headers: { Accept: 'application/geo+json' },
  });
  return reply.body;
}

/** Far longer than a cache on the way holds a list. */
const LONGEST_LAG_MS = 30 * MINUTE;
const ENDED_KEPT_MS = 6 * HOUR;

const NwsCache = v.object({
  /** In order of id. */
  rows: v.array(AlertRow),
  /** Every message of the last reply was read. */
  complete: v.boolean(),
  /** The date of the newest list seen, but never later than when it was seen. */
  updatedMs: v.optional(v.number()),
});
type NwsCache = v.InferOutput<typeof NwsCache>;

/** A message too damaged to name its alert holds open any that it could be, but only until each is due to end. */
function mayStillBeListed(row: AlertRow, unread: Unread[], now: number): boolean {
  const isDue = now >= (row.endsMs ?? row.sentMs + DAY);
  return unread.some(({ key, product = row.product }) => (key ? key === row.key : product === row.product && !isDue));
}

/** An alert that ran out while the app was shut ended then, and not when that was noticed. */
const closed = (row: AlertRow, now: number): AlertRow => ({
  ...row,
  closedMs: Math.min(now, Math.max(row.sentMs, row.endsMs ?? now)),
});

const isRelay = ({ product }: AlertRow) => relayedLevelOf(product) !== undefined;

/** A tsunami alert's message lapses as a bulletin does: when a day has brought no newer word for its area. */
function withLapses(row: AlertRow, listed: readonly Message[], now: number): AlertRow {
  const areas = row.areas.map((area) =>
    area.lapsed || now - area.sentMs <= DAY || listed.some(({ id }) => id === area.id)
      ? area
      : { ...area, lapsed: true },
  );
  return sameItems(areas, row.areas) ? row : { ...row, areas };
}

/** A relay is kept as long as bulletins are, or an older bulletin would come back into force. */
const isWorthKeeping = (row: AlertRow, now: number) =>
  isRelay(row) ? now - row.sentMs <= HISTORY_MS : now - (row.closedMs ?? now) < ENDED_KEPT_MS;

/** A cache on the way can serve a list from before the last one. A date seen that now lies far ahead was wrong. */
const isOlderList = (listMs = Infinity, seenMs = 0, now: number) => listMs < seenMs && seenMs <= now + LONGEST_LAG_MS;

async function refresh(poll: Poll<NwsCache>): Promise<void> {
  const { cache, now, watchedIds } = poll;
  const list = await poll.parse(await requestActiveList(poll.http, poll.signal), readMessages);
  const { messages, unread, updatedMs: listMs = now } = list;
  if (isOlderList(list.updatedMs, cache.updatedMs, now)) {
    if (now - listMs > LONGEST_LAG_MS) throw new SourceFailure('stale');
    return;
  }
  await yieldToUi();
  const built = await mapSliced(threadsOf(messages, cache.rows), (thread) => rowOf(thread, unread));
  const listed = built.filter((row) => row !== undefined);

  const listedIds = new Set(listed.map(({ sourceId }) => sourceId));
  const unlisted = cache.rows
    .filter(({ sourceId }) => !listedIds.has(sourceId))
    .map((row) =>
      row.closedMs !== undefined || isRelay(row) || mayStillBeListed(row, unread, now) ? row : closed(row, now),
    )
    .filter((row) => isWorthKeeping(row, now) || watchedIds.has(`nws:${row.sourceId}`));

  const rows = [...listed, ...unlisted]
    .map((row) => (isRelay(row) && !mayStillBeListed(row, unread, now) ? withLapses(row, messages, now) : row))
    .sort((a, b) => compareText(a.sourceId, b.sourceId));
  const complete = unread.length === 0;
  const updatedMs = list.updatedMs === undefined ? cache.updatedMs : Math.min(listMs, now);
  if (!sameItems(rows, cache.rows)) poll.keep({ rows, complete, updatedMs });
  else if (complete !== cache.complete || updatedMs !== cache.updatedMs) poll.keep({ ...cache, complete, updatedMs });
}

const eventsOf = memoizeWeak((rows: AlertRow[]) => mapSliced(rows, eventOf));

export const nwsFeed: Feed<NwsCache> = {
  id: 'nws',
  role: { urgent: true, reaches: couldAlert, distantIntervalMs: 30 * MINUTE },
  version: 2,
  schema: NwsCache,
  empty: { rows: [], complete: false },
  refresh,
  events: ({ rows }) => eventsOf(rows),
  withdrew: ({ complete }) => complete,
};
