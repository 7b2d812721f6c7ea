import { HISTORY_MS } from '@lib/model/sources';
import { mapSliced } from '@lib/util/async';
import { DAY } from '@lib/util/time';
import type { Feed, Poll } from '../adapter';
import { lookUpEach, watchedSourceIds } from '../requests';
import { dropRows, rowCacheOf, upsertRows, wasWithdrawn, withdrawRows, type RowCache } from '../rowCache';
import { Alert, GRADES, LAPSE_MS } from './alert';
import { alertDetails } from './details';
import { alertEvent } from './event';
import { alertNews, isNewsworthy } from './news';
import { listAlerts, requestAlert } from './request';

/** Droughts and eruptions stay in every day range while they are current, which ends when observations stop. */
const lapsesByClock = ({ kind }: Alert) => kind === 'DR' || kind === 'VO';

function asOf(now: number, alert: Alert): Alert {
  if (!lapsesByClock(alert)) return alert;
  const current = (alert.kind === 'DR' || alert.current) && now - alert.toMs <= LAPSE_MS;
  return current === alert.current ? alert : { ...alert, current };
}

const OVERDUE_PER_POLL = 20;

/** Alerts last seen as current that the searches no longer reach back to, as after days away. The worst come first. */
function overdueIds(unlisted: readonly Alert[], { now, dayRange }: Poll<unknown>): string[] {
  return unlisted
    .filter(
      (alert) => alert.current && !lapsesByClock(alert) && isNewsworthy(alert) && alert.toMs < now - dayRange * DAY,
    )
    .sort((a, b) => GRADES[b.level].score - GRADES[a.level].score)
    .slice(0, OVERDUE_PER_POLL)
    .map(({ id }) => id);
}

async function refresh(poll: Poll<RowCache<Alert>>): Promise<void> {
  let cache = poll.cache;
  const keep = (next: typeof cache) => poll.keep((cache = next));
  const watched = watchedSourceIds(poll, 'gdacs');
  const listed = new Set<string>();

  function receive(alerts: Alert[]): boolean {
    const before = cache;
    // Only some routes carry the USGS id.
    const usgsIds = new Map(before.rows.map(({ id, usgsId }) => [id, usgsId]));
    const known = alerts.map((alert) => ({ ...asOf(poll.now, alert), usgsId: alert.usgsId ?? usgsIds.get(alert.id) }));
    for (const { id } of alerts) listed.add(id);
    keep(upsertRows(before, known));
    return cache !== before;
  }

  const completeSearches = await listAlerts(poll, receive);

  const unlisted = cache.rows.filter(({ id }) => !listed.has(id));
  const lapsed = unlisted.map((alert) => asOf(poll.now, alert)).filter((alert, index) => alert !== unlisted[index]);
  const missed = unlisted
    .filter(({ kind, toMs }) => completeSearches.some(({ kinds, sinceMs }) => kinds.includes(kind) && toMs >= sinceMs))
    .flatMap(({ id, fromMs }) => (watched.includes(id) || fromMs > poll.now ? [] : id));
  keep(withdrawRows(upsertRows(cache, lapsed), missed));
  keep(dropRows(cache, ({ id, toMs }) => toMs < poll.now - HISTORY_MS && !listed.has(id) && !watched.includes(id)));

  // Without a complete search the API may be down, and is spared the extra requests.
  const overdue = poll.trigger !== 'background' && completeSearches.length > 0 ? overdueIds(unlisted, poll) : [];
  const unaccounted = [...new Set([...watched, ...overdue])].filter((id) => !listed.has(id));
  await lookUpEach(unaccounted, async (id) => {
    const alert = await requestAlert(poll, id);
    if (alert) receive([alert]);
    else keep(withdrawRows(cache, [id]));
  });
}

export const gdacsFeed: Feed<RowCache<Alert>> = {
  id: 'gdacs',
  role: { urgent: true, types: ['earthquake', 'storm', 'flood', 'volcano', 'drought', 'wildfire'] },
  version: 1,
  schema: rowCacheOf(Alert),
  empty: { rows: [], withdrawn: [] },
  refresh,
  events: ({ rows }) => mapSliced(rows, alertEvent),
  news: ({ rows }) => rows.filter(isNewsworthy).map(alertNews),
  details: alertDetails,
  withdrew: (cache, event) => wasWithdrawn(cache, 'gdacs', event),
};
