import { createQueue } from '@lib/async/queue';
import type { SourceId } from '@lib/sources/profiles';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord } from '@lib/storage/userRecord';
import type { AlertScheduler } from './alert';
import type { Circumstances } from './circumstances';
import { decideAlerts } from './decide';
import { deliver } from './deliver';
import { alertHistoryFormat } from './history';
import { alertLogFormat } from './log';
import { tendLog } from './tendLog';

type Survey = () => Omit<Circumstances, 'log'> & { answering: readonly SourceId[] };

/** Decides and delivers, one check at a time, so that refreshes that overlap cannot both raise the same alert. */
export function createAlerter(store: KeyValueStore, scheduler: AlertScheduler, survey: Survey) {
  const log = createUserRecord(store, alertLogFormat);
  const history = createUserRecord(store, alertHistoryFormat);
  const inOrder = createQueue();

  async function check(options: { pressingOnly: boolean }) {
    // Nothing is logged while it cannot be shown, so it is still told once permission is back.
    const permission = await scheduler.permission().catch(() => 'undetermined');
    const { answering, ...world } = survey();
    await log.update((logged) => tendLog({ ...world, log: logged }, answering));
    if (permission !== 'granted') return;
    for (const decision of decideAlerts({ ...world, log: log.get() }, options)) {
      await deliver(decision, { scheduler, log, history }, world.now);
    }
  }

  return { log, history, check: (options: { pressingOnly: boolean }) => inOrder(() => check(options)) };
}
