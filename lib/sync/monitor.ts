import * as v from 'valibot';
import type { AlertScheduler } from '@lib/alerts/alert';
import { createAlerter } from '@lib/alerts/alerter';
import { atMost } from '@lib/async/atMost';
import { lazy } from '@lib/async/remember';
import { SECOND } from '@lib/format/duration';
import { settingsFormat, type Settings } from '@lib/settings/settings';
import type { Occasion, SourceAdapter } from '@lib/sources/adapter';
import { EpochMs, lenient } from '@lib/sources/parse/fields';
import type { SourceId } from '@lib/sources/profiles';
import { clearFeedCaches } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord } from '@lib/storage/userRecord';
import { watchlistFormat } from '@lib/watchlist/watchlist';
import { planBackgroundCheck } from './backgroundPlan';
import { trackSituation } from './situation';
import { createSourceRunner } from './sourceRunner';

/** How long alerts that could be folded together wait for the other sources of the same refresh. */
const GATHER_MS = 4 * SECOND;

const LastCheck = v.fallback(v.object({ atMs: lenient(EpochMs) }), {});

interface MonitorServices {
  adapters: readonly SourceAdapter[];
  store: KeyValueStore;
  scheduler: AlertScheduler;
  now: () => number;
}

/** The one path from a provider's reply to ranked events and alerts. Screens, the background task and tools all use it. */
export function createMonitor({ adapters, store, scheduler, now }: MonitorServices) {
  const settings = createUserRecord(store, settingsFormat);
  const watchlist = createUserRecord(store, watchlistFormat);
  const lastBackgroundCheck = createUserRecord(store, {
    name: 'background-check',
    version: 1,
    read: (data) => v.parse(LastCheck, data),
  });
  const runners = adapters.map((adapter) => createSourceRunner(adapter, store, now));
  const tracker = trackSituation({ runners, settings, watchlist, store, now });
  const { situation, sourceStates, rebuild } = tracker;
  const turnsUnderWay = new Set<Promise<void>>();

  const alerter = createAlerter(store, scheduler, () => {
    const { catalog, sources } = situation.getState();
    const answering = sources.filter(({ status }) => status === 'ok').map(({ source }) => source);
    return { catalog, answering, settings: settings.get(), watchlist: watchlist.get(), now: now() };
  });

  const records = { settings, watchlist, alertLog: alerter.log, alertHistory: alerter.history, lastBackgroundCheck };
  /** Reads the user's data, or tries again whatever could not be read or saved. */
  const settleUserData = () => Promise.all(Object.values(records).map((record) => record.settle()));
  const restore = lazy(() => settleUserData().then(tracker.restore));

  async function alertAfter(turn: Promise<void>) {
    turnsUnderWay.add(turn);
    await turn.finally(() => turnsUnderWay.delete(turn));
    if (turnsUnderWay.size > 0 && settings.get().alertsOn) {
      await Promise.all([alerter.check({ pressingOnly: true }), atMost(GATHER_MS, Promise.allSettled(turnsUnderWay))]);
    }
    await alerter.check({ pressingOnly: false });
  }

  /** Asks a source if it is on and due. Resolves to the wait until its next automatic turn. */
  async function refreshSource(id: SourceId, trigger: Occasion['trigger'], lowestScore = 0): Promise<number> {
    await restore();
    await settleUserData();
    const runner = runners.find(({ adapter }) => adapter.id === id)!;
    const { dayRange, enabledSources } = settings.get();
    if (enabledSources.includes(id) && runner.msUntilDue({ trigger, dayRange }) === 0) {
      const watchedIds = new Set(watchlist.get().flatMap((item) => item.lastSnapshot.ids));
      const missingSources = new Set(
        sourceStates().flatMap((state) => (!state.enabled || state.lastError ? state.source : [])),
      );
      const turn = runner.ask({ trigger, dayRange, lowestScore, watchedIds, missingSources });
      situation.setState({ sources: sourceStates() });
      await alertAfter(turn.then(rebuild));
    }
    return runner.msUntilDue({ trigger: 'automatic', dayRange });
  }

  return {
    ...records,
    situation,
    settleUserData,
    restore,
    refreshSource,

    async refreshAll(): Promise<void> {
      await Promise.all(adapters.map(({ id }) => refreshSource(id, 'manual')));
    },

    async checkInBackground({ onWifi }: { onWifi: boolean }): Promise<void> {
      await restore();
      await lastBackgroundCheck.update(() => ({ atMs: now() }));
      for (const round of planBackgroundCheck(adapters, {
        settings: settings.get(),
        watchlist: watchlist.get(),
        onWifi,
      })) {
        await Promise.all(round.map(({ id, lowestScore }) => refreshSource(id, 'background', lowestScore)));
      }
      // No source may have been due, and an alert that the system refused is still owed.
      await alerter.check({ pressingOnly: false });
    },

    /** Leaves storage as on a fresh install. Public events already on screen stay there. */
    async eraseAll(): Promise<void> {
      await Promise.all([...Object.values(records).map((record) => record.erase()), clearFeedCaches(store)]);
      await rebuild();
    },

    async changeSettings(change: Partial<Settings> | ((current: Settings) => Partial<Settings>)): Promise<void> {
      const saving = settings.update((current) => ({
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      }));
      await Promise.all([saving, rebuild()]);
    },
  };
}
