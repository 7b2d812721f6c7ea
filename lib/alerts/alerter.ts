import type { SourceId } from '@lib/model/sources';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord } from '@lib/storage/userRecord';
import { createQueue } from '@lib/util/async';
import type { AlertScheduler } from './alert';
import type { AlertContext } from './candidate';
import { decideAlerts, type Decision } from './decide';
import { completeFormatOne } from './formatOne';
import { alertHistoryFormat, withPastAlerts } from './history';
import { alertLogFormat } from './log';
import { updateLog } from './updateLog';

type ReadContext = () => Omit<AlertContext, 'log'> & { answering: readonly SourceId[] };

/** Decides and delivers, one check at a time, so that refreshes that overlap cannot both raise the same alert. */
export function createAlerter(store: KeyValueStore, scheduler: AlertScheduler, readContext: ReadContext) {
  const log = createUserRecord(store, alertLogFormat);
  const history = createUserRecord(store, alertHistoryFormat);
  const inOrder = createQueue();

  /**
   * Shows first and logs second, since a miss is worse than a repeat. The whole batch is logged in one write: after a
   * kill in its middle it is folded the same way again, and the scheduler skips what the tray lists.
   */
  async function deliver(decisions: readonly Decision[]) {
    const shown: Decision[] = [];
    for (const decision of decisions) {
      try {
        await scheduler.schedule(decision.alert);
        shown.push(decision);
      } catch {
        // Left out of the log, so the next check tries again.
      }
    }
    if (shown.length === 0) return;
    const pastAlerts = shown.map(({ past }) => past);
    await history.update((earlier) => withPastAlerts(earlier, pastAlerts));
    await log.update((logged) => [...logged, ...shown.flatMap(({ entries }) => entries)]);
  }

  async function check(options: { urgentOnly: boolean }) {
    // Nothing is logged while it cannot be shown, so it is still told once permission is back.
    const permission = await scheduler.permission().catch(() => 'undetermined');
    const { answering, ...world } = readContext();
    await log.update((logged) =>
      updateLog({ ...world, log: completeFormatOne({ ...world, log: logged }, history.get()) }, answering),
    );
    if (permission === 'granted') await deliver(decideAlerts({ ...world, log: log.get() }, options));
  }

  return { log, history, check: (options: { urgentOnly: boolean }) => inOrder(() => check(options)) };
}
