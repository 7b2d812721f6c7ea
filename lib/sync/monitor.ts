import { createStore } from 'zustand/vanilla';
import { coalesce } from '@lib/async/queue';
import { lazy } from '@lib/async/remember';
import { buildCatalog, EMPTY_CATALOG, sameItems, visibleEvents, type Catalog } from '@lib/events/catalog';
import type { HazardEvent } from '@lib/events/model';
import type { NewsItem } from '@lib/news/model';
import { settingsFormat, type Settings } from '@lib/settings/settings';
import type { Occasion, SourceAdapter } from '@lib/sources/adapter';
import type { SourceId } from '@lib/sources/profiles';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createUserRecord } from '@lib/storage/userRecord';
import { followWatched } from '@lib/watchlist/follow';
import { watchlistFormat } from '@lib/watchlist/watchlist';
import { createSourceRunner, type SourceState } from './sourceRunner';

interface MonitorServices {
  adapters: readonly SourceAdapter[];
  store: KeyValueStore;
  now: () => number;
}

/** What is known about the world right now. */
export interface Situation {
  /** Whether every source's cache has been read. */
  restored: boolean;
  catalog: Catalog;
  /** Ranked, within the day range and of the visible types. */
  events: readonly HazardEvent[];
  news: readonly NewsItem[];
  sources: readonly SourceState[];
}

/** The one path from a provider's reply to stored, merged and ranked events. Screens and tools all go through it. */
export function createMonitor({ adapters, store, now }: MonitorServices) {
  const settings = createUserRecord(store, settingsFormat);
  const watchlist = createUserRecord(store, watchlistFormat);
  const runners = adapters.map((adapter) => createSourceRunner(adapter, store, now));
  const isEnabled = (id: SourceId) => settings.get().enabledSources.includes(id);
  const sourceStates = () => runners.map((runner) => runner.state(isEnabled(runner.adapter.id)));
  const situation = createStore<Situation>(() => ({
    restored: false,
    catalog: EMPTY_CATALOG,
    events: [],
    news: [],
    sources: sourceStates(),
  }));

  const loadUserData = lazy(() => Promise.all([settings.settle(), watchlist.settle()]));

  const rebuild = coalesce(async () => {
    const enabled = adapters.filter(({ id }) => isEnabled(id));
    const holdings = enabled.map((adapter) => adapter.held());
    const before = situation.getState();
    const catalog = await buildCatalog(
      holdings.map((held) => held.events),
      before.catalog,
    );
    const events = visibleEvents(catalog, settings.get(), now());
    const news = holdings.flatMap((held) => held.news);
    const sources = sourceStates();
    situation.setState({
      catalog,
      sources,
      events: sameItems(events, before.events) ? before.events : events,
      news: sameItems(news, before.news) ? before.news : news,
    });

    // A source that answered during the build is not in this catalog yet, so it cannot vouch for what is missing.
    const witnesses = enabled.filter(
      (adapter, index) =>
        adapter.held() === holdings[index] &&
        sources.some(({ source, status }) => source === adapter.id && status === 'ok'),
    );
    await watchlist.update((items) =>
      followWatched(items, catalog, Object.fromEntries(witnesses.map((adapter) => [adapter.id, adapter]))),
    );
  });

  /** Shows what the device holds, each source as soon as it is read. */
  const restore = lazy(async () => {
    await loadUserData();
    await Promise.all(runners.map((runner) => runner.restore().then(rebuild)));
    situation.setState({ restored: true });
  });

  /** Asks a source if it is on and due. Resolves to the wait until its next automatic turn, and never rejects. */
  async function refreshSource(id: SourceId, trigger: Occasion['trigger']): Promise<number> {
    await restore();
    const runner = runners.find(({ adapter }) => adapter.id === id)!;
    const { dayRange } = settings.get();
    if (isEnabled(id) && runner.msUntilDue({ trigger, dayRange }) === 0) {
      const missing = sourceStates().filter((state) => !state.enabled || state.lastError);
      const turn = runner.ask({
        trigger,
        dayRange,
        lowestScore: 0,
        watchedIds: new Set(watchlist.get().flatMap((item) => item.lastSnapshot.ids)),
        missingSources: new Set(missing.map((state) => state.source)),
      });
      situation.setState({ sources: sourceStates() });
      await turn;
      await rebuild();
    }
    return runner.msUntilDue({ trigger: 'automatic', dayRange });
  }

  return {
    situation,
    settings,
    watchlist,
    loadUserData,
    restore,
    refreshSource,

    async refreshAll(): Promise<void> {
      await Promise.all(adapters.map(({ id }) => refreshSource(id, 'manual')));
    },

    async changeSettings(change: Partial<Settings>): Promise<void> {
      await Promise.all([settings.update((current) => ({ ...current, ...change })), rebuild()]);
    },
  };
}

export type Monitor = ReturnType<typeof createMonitor>;
