import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '@lib/async/queue';
import { sameItems } from '@lib/async/sameItems';
import { buildCatalog, EMPTY_CATALOG, visibleEvents, type Catalog } from '@lib/events/catalog';
import type { HazardEvent } from '@lib/events/model';
import { withScoreChanges, type ScoreChange } from '@lib/events/scoreChanges';
import { currentNews } from '@lib/news/current';
import type { NewsItem } from '@lib/news/model';
import type { Settings } from '@lib/settings/settings';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import type { UserRecord } from '@lib/storage/userRecord';
import type { Thread } from '@lib/tsunami/bulletin';
import { followWatched } from '@lib/watchlist/follow';
import type { Watchlist } from '@lib/watchlist/watchlist';
import type { SourceRunner, SourceState } from './sourceRunner';

/** What is known about the world right now. */
export interface Situation {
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
  runners: readonly SourceRunner[];
  settings: UserRecord<Settings>;
  watchlist: UserRecord<Watchlist>;
  store: KeyValueStore;
  now: () => number;
}

/** Keeps the situation, and the watchlist with it, in step with what the sources hold. */
export function trackSituation({ runners, settings, watchlist, store, now }: Parts) {
  const isEnabled = ({ adapter }: SourceRunner) => settings.get().enabledSources.includes(adapter.id);
  const sourceStates = () => runners.map((runner) => runner.state(isEnabled(runner)));
  const situation = createStore<Situation>(() => ({
    catalog: EMPTY_CATALOG,
    events: [],
    news: [],
    threads: [],
    sources: sourceStates(),
    scoreChanges: [],
  }));
  const changeCache = createFeedCache<readonly ScoreChange[]>(store, 'score-changes', 1);
  let contributors: readonly SourceRunner[] = [];

  const rebuild = coalesce(async () => {
    const enabled = runners.filter(isEnabled);
    const holdings = enabled.map(({ adapter }) => adapter.held());
    const before = situation.getState();
    const catalog = await buildCatalog(
      holdings.map((held) => held.events),
      before.catalog,
    );
    const events = visibleEvents(catalog, settings.get(), now());
    const threads = holdings.flatMap((held) => held.threads);
    const news = currentNews(
      holdings.flatMap((held) => held.news),
      threads,
      settings.get(),
      now(),
    );
    situation.setState({
      catalog,
      sources: sourceStates(),
      events: sameItems(events, before.events) ? before.events : events,
      threads: sameItems(threads, before.threads) ? before.threads : threads,
      news: sameItems(news, before.news) ? before.news : news,
    });

    // A source that answered during the build is not in this catalog yet, so it cannot vouch for what is missing.
    const witnesses = enabled.filter(
      (runner, index) => runner.adapter.held() === holdings[index] && runner.state(true).status === 'ok',
    );
    await watchlist.update((items) =>
      followWatched(items, catalog, Object.fromEntries(witnesses.map(({ adapter }) => [adapter.id, adapter]))),
    );

    // A score that moves because a source has joined or left is no change in the event.
    const earlier = contributors;
    contributors = enabled.filter((_, index) => holdings[index]!.syncedMs !== undefined);
    if (!sameItems(contributors, earlier)) return;
    const scoreChanges = await withScoreChanges(before.scoreChanges, before.catalog, catalog, now());
    if (scoreChanges === before.scoreChanges) return;
    situation.setState({ scoreChanges });
    await changeCache.write({ content: scoreChanges });
  });

  /** Shows what the device holds, each source as soon as it is read. */
  async function restore() {
    const scoreChanges = (await changeCache.read())?.content;
    if (v.is(StoredChanges, scoreChanges)) situation.setState({ scoreChanges });
    await Promise.all(runners.map((runner) => runner.restore().then(rebuild)));
  }

  return { situation, sourceStates, rebuild, restore };
}
