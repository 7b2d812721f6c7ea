import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { buildCatalog, EMPTY_CATALOG, visibleEvents, type Catalog } from '@lib/catalog/catalog';
import { currentNews } from '@lib/catalog/news';
import { withScoreChanges, type ScoreChange } from '@lib/catalog/scoreChanges';
import type { Thread } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import type { Settings } from '@lib/settings/settings';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import type { UserRecord } from '@lib/storage/userRecord';
import { coalesce } from '@lib/util/async';
import { sameItems } from '@lib/util/memoize';
import { followWatched } from '@lib/watchlist/follow';
import type { Watchlist } from '@lib/watchlist/watchlist';
import type { Poller, SourceState } from './poller';

/** What is known about the world right now. */
export interface HazardState {
  catalog: Catalog;
  /** Ranked, within the day range and of the visible types. */
  events: readonly HazardEvent[];
  /** Newest first. */
  news: readonly NewsItem[];
  threads: readonly Thread[];
  sources: readonly SourceState[];
  /** Newest first. */
  scoreChanges: readonly ScoreChange[];
}

const StoredChanges = v.array(
  v.object({ ids: v.array(v.string()), from: v.number(), to: v.number(), seenMs: v.number() }),
);

interface Parts {
  pollers: readonly Poller[];
  settings: UserRecord<Settings>;
  watchlist: UserRecord<Watchlist>;
  store: KeyValueStore;
  now: () => number;
}

/** Keeps the hazards, and the watchlist with it, in step with what the sources hold. */
export function trackHazards({ pollers, settings, watchlist, store, now }: Parts) {
  const isEnabled = ({ adapter }: Poller) => settings.get().enabledSources.includes(adapter.id);
  const sourceStates = () => pollers.map((poller) => poller.state(isEnabled(poller)));
  const hazards = createStore<HazardState>(() => ({
    catalog: EMPTY_CATALOG,
    events: [],
    news: [],
    threads: [],
    sources: sourceStates(),
    scoreChanges: [],
  }));
  const changeCache = createFeedCache<readonly ScoreChange[]>(store, 'score-changes', {
    version: 1,
    schema: StoredChanges,
  });
  let contributors: readonly Poller[] = [];

  const rebuild = coalesce(async () => {
    const enabled = pollers.filter(isEnabled);
    const sourceData = enabled.map(({ adapter }) => adapter.data());
    const before = hazards.getState();
    const catalog = await buildCatalog(
      sourceData.map((data) => data.events),
      before.catalog,
    );
    const events = visibleEvents(catalog, settings.get(), now());
    const threads = sourceData.flatMap((data) => data.threads);
    const news = currentNews(
      sourceData.flatMap((data) => data.news),
      threads,
      settings.get(),
      now(),
    );
    hazards.setState({
      catalog,
      sources: sourceStates(),
      events: sameItems(events, before.events) ? before.events : events,
      threads: sameItems(threads, before.threads) ? before.threads : threads,
      news: sameItems(news, before.news) ? before.news : news,
    });

    // A source that answered during the build is not in this catalog yet, so it cannot vouch for what is missing.
    const healthy = enabled.filter(
      (poller, index) => poller.adapter.data() === sourceData[index] && poller.state(true).status === 'ok',
    );
    await watchlist.update((items) =>
      followWatched(items, catalog, Object.fromEntries(healthy.map(({ adapter }) => [adapter.id, adapter]))),
    );

    // A score that moves because a source has joined or left is no change in the event.
    const earlier = contributors;
    contributors = enabled.filter((_, index) => sourceData[index]!.syncedMs !== undefined);
    if (!sameItems(contributors, earlier)) return;
    const scoreChanges = await withScoreChanges(before.scoreChanges, before.catalog, catalog, now());
    if (scoreChanges === before.scoreChanges) return;
    hazards.setState({ scoreChanges });
    await changeCache.write({ content: scoreChanges });
  });

  /** Shows what the device holds, each source as soon as it is read. */
  async function restore() {
    const scoreChanges = (await changeCache.read())?.content;
    if (scoreChanges) hazards.setState({ scoreChanges });
    await Promise.all(pollers.map((poller) => poller.restore().then(rebuild)));
  }

  return { hazards, sourceStates, rebuild, restore };
}
