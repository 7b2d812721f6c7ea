import { mapSliced } from '@lib/async/slices';
import type { Feed, Turn } from '../adapter';
import { HISTORY_MS } from '../history';
import { dropRows, enterRows, wasWithdrawn, withdrawRows, type Ledger } from '../ledger';
import { lookUpEach, watchedSourceIds } from '../watchedLookups';
import { LAPSE_MS, type Alert } from './alert';
import { alertEvent } from './event';
import { listAlerts } from './list';
import { alertNews, isNewsworthy } from './news';
import { requestAlert } from './request';

/** Droughts and eruptions stay in every day range while they are current, which ends when observations stop. */
function asOf(now: number, alert: Alert): Alert {
  if (alert.kind !== 'DR' && alert.kind !== 'VO') return alert;
  const current = (alert.kind === 'DR' || alert.current) && now - alert.toMs <= LAPSE_MS;
  return current === alert.current ? alert : { ...alert, current };
}

async function pull(turn: Turn<Ledger<Alert>>): Promise<void> {
  let ledger = turn.memory;
  const keep = (next: typeof ledger) => turn.keep((ledger = next));
  const watched = watchedSourceIds(turn, 'gdacs');
  const listed = new Set<string>();

  function receive(alerts: Alert[]): boolean {
    const before = ledger;
    // Only some routes carry the USGS id.
    const usgsIds = new Map(before.rows.map(({ id, usgsId }) => [id, usgsId]));
    const known = alerts.map((alert) => ({ ...asOf(turn.now, alert), usgsId: alert.usgsId ?? usgsIds.get(alert.id) }));
    for (const { id } of alerts) listed.add(id);
    keep(enterRows(before, known));
    return ledger !== before;
  }

  const completeSearches = await listAlerts(turn, receive);

  const unlisted = ledger.rows.filter(({ id }) => !listed.has(id));
  const lapsed = unlisted.map((alert) => asOf(turn.now, alert)).filter((alert, index) => alert !== unlisted[index]);
  const missed = unlisted
    .filter(({ kind, toMs }) => completeSearches.some(({ kinds, sinceMs }) => kinds.includes(kind) && toMs >= sinceMs))
    .flatMap(({ id, fromMs }) => (watched.includes(id) || fromMs > turn.now ? [] : id));
  keep(withdrawRows(enterRows(ledger, lapsed), missed));
  keep(dropRows(ledger, ({ id, toMs }) => toMs < turn.now - HISTORY_MS && !listed.has(id) && !watched.includes(id)));

  const unaccounted = watched.filter((id) => !listed.has(id));
  await lookUpEach(unaccounted, async (id) => {
    const alert = await requestAlert(turn, id);
    if (alert) receive([alert]);
    else keep(withdrawRows(ledger, [id]));
  });
}

export const gdacsFeed: Feed<Ledger<Alert>> = {
  id: 'gdacs',
  background: { urgent: true, types: ['earthquake', 'storm', 'flood', 'volcano', 'drought', 'wildfire'] },
  version: 1,
  empty: { rows: [], withdrawn: [] },
  pull,
  events: ({ rows }) => mapSliced(rows, alertEvent),
  news: ({ rows }) => rows.filter(isNewsworthy).map(alertNews),
  withdrew: (ledger, event) => wasWithdrawn(ledger, 'gdacs', event),
};
