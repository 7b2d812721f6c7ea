import * as v from 'valibot';
import type { AlertScheduler } from '@lib/alerts/alert';
import { createAlerter } from '@lib/alerts/alerter';
import { lastLookFormat, takeLook } from '@lib/catalog/lastLook';
import type { HazardEvent } from '@lib/model/event';
import type { SourceId } from '@lib/model/sources';
import { settingsFormat, type Settings } from '@lib/settings/settings';
import type { PollOptions, SourceAdapter } from '@lib/sources/adapter';
import type { Clock } from '@lib/sources/clock';
import { clearFeedCaches } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord } from '@lib/storage/userRecord';
import { atMost, coalesce } from '@lib/util/async';
import { EpochMs, lenient } from '@lib/util/fields';
import { lazy } from '@lib/util/memoize';
import { SECOND } from '@lib/util/time';
import { watchlistFormat } from '@lib/watchlist/watchlist';
import { createDetailCache } from './detailCache';
import { createDetailLoader } from './detailLoader';
import { trackHazards } from './hazardState';
import { createHeadStart } from './headStart';
import { createPoller, type Poller } from './poller';
import { intervalFor, planBackgroundCheck } from './schedule';

/** How long alerts that could be folded together wait for the other sources of the same refresh. */
const GATHER_MS = 4 * SECOND;

const LastCheck = v.fallback(v.object({ atMs: lenient(EpochMs) }), {});

interface MonitorServices {
  adapters: readonly SourceAdapter[];
  store: KeyValueStore;
  scheduler: AlertScheduler;
  clock: Clock;
  /** False on mobile data, and when the connection is not known. */
  isOnWifi: () => Promise<boolean>;
}

/** The one path from a provider's reply to ranked events and alerts. Screens, the background task and tools all use it. */
export function createMonitor({ adapters, store, scheduler, clock, isOnWifi }: MonitorServices) {
  const { now } = clock;
  const settings = createUserRecord(store, settingsFormat);
  const watchlist = createUserRecord(store, watchlistFormat);
  const lastBackgroundCheck = createUserRecord(store, {
    name: 'background-check',
    version: 1,
    read: (data) => v.parse(LastCheck, data),
  });
  const lastLook = createUserRecord(store, lastLookFormat);
  const user = () => ({ settings: settings.get(), watchlist: watchlist.get() });
  const pollers = adapters.map((adapter) => createPoller(adapter, store, now, () => intervalFor(adapter, user())));
  const details = createDetailCache(store, now);
  const tracker = trackHazards({ pollers, details, settings, watchlist, store, now });
  const { hazards, sourceStates, rebuild } = tracker;
  const pollsUnderWay = new Map<Promise<void>, SourceAdapter>();
  const headStart = createHeadStart();

  const alerter = createAlerter(store, scheduler, () => {
    const { catalog, sources } = hazards.getState();
    const answering = sources.filter(({ status }) => status === 'ok').map(({ source }) => source);
    return { catalog, answering, settings: settings.get(), watchlist: watchlist.get(), now: now() };
  });

  const records = {
    settings,
    watchlist,
    alertLog: alerter.log,
    alertHistory: alerter.history,
    lastBackgroundCheck,
    lastLook,
  };
  /** Reads the user's data, or tries again whatever could not be read or saved. */
  const loadAndSaveUserData = () => Promise.all(Object.values(records).map((record) => record.loadAndSave()));
  const restore = lazy(() => Promise.all([loadAndSaveUserData(), clock.restore()]).then(tracker.restore));

  async function checkAlerts() {
    if (pollsUnderWay.size > 0 && settings.get().alertsOn) {
      await Promise.all([
        alerter.check({ urgentOnly: true }),
        atMost(GATHER_MS, Promise.allSettled(pollsUnderWay.keys())),
      ]);
    }
    await alerter.check({ urgentOnly: false });
  }

  const detailLoader = createDetailLoader({
    adapters,
    cache: details,
    settings: settings.get,
    isOnWifi,
    now,
    async afterLists() {
      await Promise.allSettled([...pollsUnderWay].flatMap(([poll, { role }]) => (role.urgent ? poll : [])));
      await alerter.check({ urgentOnly: false });
    },
    onArrived: () => rebuild().then(() => alerter.check({ urgentOnly: false })),
  });

  function missingSources() {
    const missing = sourceStates().filter(
      ({ source, enabled, lastError }) => !enabled || lastError || headStart.isAhead(source),
    );
    return new Set(missing.map(({ source }) => source));
  }

  async function pollAndAlert(poller: Poller, options: Pick<PollOptions, 'trigger' | 'lowestScore' | 'saveData'>) {
    const { adapter } = poller;
    const { id, goesFirst } = adapter;
    const reportsBefore = adapter.data().events;
    clock.forget(sourceStates().flatMap(({ source, enabled }) => (enabled ? [] : source)));
    let earlyCheck: Promise<void> | undefined;

    const poll = poller
      .ask({
        ...options,
        dayRange: settings.get().dayRange,
        watchedIds: new Set(watchlist.get().flatMap((item) => item.lastSnapshot.ids)),
        missingSources,
        after: goesFirst ? undefined : headStart.wait(),
        async onPublished() {
          await rebuild();
          earlyCheck = checkAlerts();
          headStart.end(id);
          await headStart.wait();
        },
      })
      .then(rebuild);
    hazards.setState({ sources: sourceStates() });
    pollsUnderWay.set(poll, adapter);
    await poll.finally(() => pollsUnderWay.delete(poll));
    headStart.end(id);
    await Promise.all([earlyCheck, checkAlerts()]);

    // A poll can bring a good list and then fail on a longer one. The next poll does not wait for these downloads.
    const { failureCause } = poller.state(true);
    const hasNews = adapter.data().events !== reportsBefore;
    if (!failureCause || (hasNews && failureCause !== 'busy')) detailLoader.startWorldwide(adapter);
  }

  /** Asks a source if it is on and due. Resolves to the wait until its next automatic poll. */
  async function refreshSource(id: SourceId, trigger: PollOptions['trigger'], lowestScore = 0): Promise<number> {
    const poller = pollers.find(({ adapter }) => adapter.id === id)!;
    // Before anything is awaited, so that the order in which sources are asked does not matter.
    if (poller.adapter.goesFirst) headStart.begin(id);
    await restore();
    await loadAndSaveUserData();
    const saveData = poller.adapter.role.largeFiles === true && !(await isOnWifi());
    const { dayRange } = settings.get();
    const isOn = sourceStates().some(({ source, enabled }) => source === id && enabled);
    const isDue = poller.msUntilDue({ trigger, dayRange, saveData }) === 0;
    if (isOn && isDue) await pollAndAlert(poller, { trigger, lowestScore, saveData });
    else headStart.end(id);
    return poller.msUntilDue({ trigger: 'automatic', dayRange, saveData });
  }

  return {
    ...records,
    hazards,
    loadAndSaveUserData,
    restore,
    refreshSource,

    /** Applies the passing of time to what the device holds, with no request. */
    rebuild: () => restore().then(rebuild),

    async refreshAll(): Promise<void> {
      await Promise.all(adapters.map(({ id }) => refreshSource(id, 'manual')));
      await detailLoader.settled();
    },

    /** Downloads what was held back on mobile data. */
    async catchUpOnWifi(): Promise<void> {
      await restore();
      const answering = sourceStates().flatMap(({ source, status }) => (status === 'ok' ? source : []));
      adapters.filter(({ id }) => answering.includes(id)).forEach(detailLoader.startWorldwide);
      await Promise.all(adapters.map(({ id, role }) => role.largeFiles && refreshSource(id, 'automatic')));
      await detailLoader.settled();
    },

    /** Notes that the user has the list in front of them, and marks what has changed in it. */
    noteLook: coalesce(async () => {
      await restore();
      // Read ahead of the rebuild, so that the events hold all that these sources and settings give.
      const scope = { sources: sourceStates(), settings: settings.get() };
      await rebuild();
      const before = lastLook.get();
      const look = await takeLook(before, { ...hazards.getState(), ...scope }, now());
      await lastLook.update((current) => (current === before ? look : current));
    }),

    missingDetails: detailLoader.missingRevision,
    loadDetails: (event: HazardEvent) => restore().then(() => detailLoader.loadAbout(event)),

    async checkInBackground(): Promise<void> {
      await restore();
      await lastBackgroundCheck.update(() => ({ atMs: now() }));
      for (const round of planBackgroundCheck(adapters, { ...user(), onWifi: await isOnWifi() })) {
        await Promise.all(round.map(({ id, lowestScore }) => refreshSource(id, 'background', lowestScore)));
      }
      await detailLoader.settled();
      // No source may have been due, yet an alert may have ended, and one that the system refused is still owed.
      await rebuild();
      await alerter.check({ urgentOnly: false });
    },

    /** Leaves storage as on a fresh install. Public events already on screen stay there. */
    async eraseAll(): Promise<void> {
      await Promise.all([...Object.values(records).map((record) => record.erase()), details.forgetOpened()]);
      await tracker.eraseScoreChanges();
      await clearFeedCaches(store);
    },

    /** Takes effect at once. Alerts are then decided on the data at hand, with no wait for any source. */
    async changeSettings(change: Partial<Settings> | ((current: Settings) => Partial<Settings>)): Promise<void> {
      const saving = settings.update((current) => ({
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      }));
      await Promise.all([saving, restore(), rebuild()]);
      await alerter.check({ urgentOnly: false });
    },
  };
}
