import { distanceKm } from '@lib/geo/distance';
import { US_STATES } from '@lib/geo/usAreas';
import { sameItems } from '@lib/async/sameItems';
import { breathe, mapSliced } from '@lib/async/slices';
import { DAY, HOUR } from '@lib/format/duration';
import type { Feed, Turn } from '../adapter';
import { rowOf, type AlertRow } from './alertRow';
import { eventOf } from './event';
import { threadsOf } from './identity';
import { readMessages, type Unread } from './parse';
import { requestActiveList } from './request';

const ENDED_KEPT_MS = 6 * HOUR;
/** From Guam to the Marshall Islands, the farthest that an alerted area lies from the middle of a state or territory. */
const FARTHEST_AREA_KM = 3200;

interface NwsMemory {
  /** In order of id. */
  rows: AlertRow[];
  /** Every message of the last reply was read. */
  complete: boolean;
}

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

async function pull(turn: Turn<NwsMemory>): Promise<void> {
  const { memory, now, watchedIds } = turn;
  const { messages, unread } = await turn.parse(await requestActiveList(turn.http, turn.signal), readMessages);
  await breathe();
  const listed = await mapSliced(threadsOf(messages, memory.rows), rowOf);

  const listedIds = new Set(listed.map(({ sourceId }) => sourceId));
  const unlisted = memory.rows
    .filter(({ sourceId }) => !listedIds.has(sourceId))
    .map((row) => (row.closedMs !== undefined || mayStillBeListed(row, unread, now) ? row : closed(row, now)))
    .filter(({ sourceId, closedMs = now }) => now - closedMs < ENDED_KEPT_MS || watchedIds.has(`nws:${sourceId}`));

  const rows = [...listed, ...unlisted].sort((a, b) => (a.sourceId < b.sourceId ? -1 : 1));
  const complete = unread.length === 0;
  if (!sameItems(rows, memory.rows) || complete !== memory.complete) turn.keep({ rows, complete });
}

export const nwsFeed: Feed<NwsMemory> = {
  id: 'nws',
  background: {
    urgent: true,
    reaches: (place, radiusKm) => US_STATES.some((state) => distanceKm(state, place) <= radiusKm + FARTHEST_AREA_KM),
  },
  version: 1,
  empty: { rows: [], complete: false },
  pull,
  events: ({ rows }) => mapSliced(rows, eventOf),
  withdrew: ({ complete }) => complete,
};
