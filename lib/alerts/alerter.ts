import type { SourceId } from '@lib/model/sources';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord, type UserRecord } from '@lib/storage/userRecord';
import { createQueue } from '@lib/util/async';
import type { AlertScheduler } from './alert';
import type { AlertContext, Decision } from './candidate';
import { decideAlerts } from './decide';
import { alertHistoryFormat, HISTORY_LIMIT, pastAlertOf, type PastAlert } from './history';
import { alertLogFormat, type AlertLog } from './log';
import { pruneLog } from './pruneLog';

interface Delivery {
  scheduler: AlertScheduler;
  log: UserRecord<AlertLog>;
  history: UserRecord<readonly PastAlert[]>;
}

/**
 * Logs an alert before showing it, so that being stopped in between can never repeat it. If the system refuses it, the
 * entry is taken back and the next check decides again. A log that cannot be saved does not hold an alert up.
 */
async function deliver(
  { alert, entries }: Decision,
  { scheduler, log, history }: Delivery,
  now: number,
): Promise<void> {
  const past = pastAlertOf(alert, now);
  const wasLogged = ({ firedMs, eventIds }: PastAlert) =>
    log.get().some(({ notifiedAt, ids }) => Date.parse(notifiedAt) === firedMs && ids.includes(eventIds[0]!));
  // A twin was stopped before it was logged, and this is its second try. One that was logged may have been lost, and stays.
  const isTwin = (other: PastAlert) =>
    !other.confirmed && other.title === past.title && other.eventIds[0] === past.eventIds[0] && !wasLogged(other);
  await history.update((alerts) => [past, ...alerts.filter((other) => !isTwin(other))]);
  await log.update((logged) => [...logged, ...entries]);
  try {
    await scheduler.schedule(alert);
  } catch {
    await log.update((logged) => logged.filter((entry) => !entries.includes(entry)));
    await history.update((alerts) => alerts.filter((other) => other !== past));
    return;
  }
  await history.update((alerts) =>
    alerts.slice(0, HISTORY_LIMIT).map((other) => (other === past ? { ...past, confirmed: true } : other)),
  );
}

type ReadContext = () => Omit<AlertContext, 'log'> & { answering: readonly SourceId[] };

/** Decides and delivers, one check at a time, so that refreshes that overlap cannot both raise the same alert. */
export function createAlerter(store: KeyValueStore, scheduler: AlertScheduler, readContext: ReadContext) {
  const log = createUserRecord(store, alertLogFormat);
  const history = createUserRecord(store, alertHistoryFormat);
  const inOrder = createQueue();

  async function check(options: { urgentOnly: boolean }) {
    // Nothing is logged while it cannot be shown, so it is still told once permission is back.
    const permission = await scheduler.permission().catch(() => 'undetermined');
    const { answering, ...world } = readContext();
    await log.update((logged) => pruneLog({ ...world, log: logged }, answering));
    if (permission !== 'granted') return;
    for (const decision of decideAlerts({ ...world, log: log.get() }, options)) {
      await deliver(decision, { scheduler, log, history }, world.now);
    }
  }

  return { log, history, check: (options: { urgentOnly: boolean }) => inOrder(() => check(options)) };
}
