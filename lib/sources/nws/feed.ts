import * as v from 'valibot';
import { distanceKm } from '@lib/geo/distance';
import { US_STATES } from '@lib/geo/usAreas';
import { mapSliced, yieldToUi } from '@lib/util/async';
import { sameItems } from '@lib/util/memoize';
import { compareText } from '@lib/util/text';
import { DAY, HOUR } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import type { HttpClient } from '../http';
import { AlertRow, rowOf, threadsOf } from './alertRow';
import { eventOf } from './event';
import { readMessages, type Unread } from './parse';

/** Always the whole country: a filter by place would tell where the user is. */
async function requestActiveList(http: HttpClient, signal: AbortSignal): Promise<string> {
  const reply = await http.text('https://api.weather.gov/alerts/active', {
    signal,
    params: { status: 'actual' },
    headers: { Accept: 'application/geo+json' },
  });
  return reply.body;
}

const ENDED_KEPT_MS = 6 * HOUR;
/** From Guam to the Marshall Islands, the farthest that an alerted area lies from the middle of a state or territory. */
const FARTHEST_AREA_KM = 3200;

const NwsCache = v.object({
  /** In order of id. */
  rows: v.array(AlertRow),
  /** Every message of the last reply was read. */
  complete: v.boolean(),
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

async function refresh(poll: Poll<NwsCache>): Promise<void> {
  const { cache, now, watchedIds } = poll;
  const { messages, unread } = await poll.parse(await requestActiveList(poll.http, poll.signal), readMessages);
  await yieldToUi();
  const listed = await mapSliced(threadsOf(messages, cache.rows), rowOf);

  const listedIds = new Set(listed.map(({ sourceId }) => sourceId));
  const unlisted = cache.rows
    .filter(({ sourceId }) => !listedIds.has(sourceId))
    .map((row) => (row.closedMs !== undefined || mayStillBeListed(row, unread, now) ? row : closed(row, now)))
    .filter(({ sourceId, closedMs = now }) => now - closedMs < ENDED_KEPT_MS || watchedIds.has(`nws:${sourceId}`));

  const rows = [...listed, ...unlisted].sort((a, b) => compareText(a.sourceId, b.sourceId));
  const complete = unread.length === 0;
  if (!sameItems(rows, cache.rows) || complete !== cache.complete) poll.keep({ rows, complete });
}

export const nwsFeed: Feed<NwsCache> = {
  id: 'nws',
  background: {
    urgent: true,
    reaches: (place, radiusKm) => US_STATES.some((state) => distanceKm(state, place) <= radiusKm + FARTHEST_AREA_KM),
  },
  version: 1,
  schema: NwsCache,
  empty: { rows: [], complete: false },
  refresh,
  events: ({ rows }) => mapSliced(rows, eventOf),
  withdrew: ({ complete }) => complete,
};
