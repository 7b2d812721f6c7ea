import type { UserRecord } from '@lib/storage/userRecord';
import type { AlertScheduler } from './alert';
import type { Decision } from './circumstances';
import { HISTORY_LIMIT, pastAlertOf, type PastAlert } from './history';
import type { AlertLog } from './log';

interface Courier {
  scheduler: AlertScheduler;
  log: UserRecord<AlertLog>;
  history: UserRecord<readonly PastAlert[]>;
}

/**
 * Logs an alert before showing it, so that being stopped in between can never repeat it. If the system refuses it, the
 * entry is taken back and the next check decides again. A log that cannot be saved does not hold an alert up.
 */
export async function deliver(
  { alert, entries }: Decision,
  { scheduler, log, history }: Courier,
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
