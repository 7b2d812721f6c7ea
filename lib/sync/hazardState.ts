import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { buildCatalog, EMPTY_CATALOG, findEvent, visibleEvents, type Catalog } from '@lib/catalog/catalog';
import { currentNews } from '@lib/catalog/news';
import { withScoreChanges, type ScoreChange } from '@lib/catalog/scoreChanges';
import { carryIds } from '@lib/events/identity';
import { allAsOf, asDropped, asOf } from '@lib/events/status';
import type { Thread } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import { isHotspot } from '@lib/model/sources';
import type { Settings } from '@lib/settings/settings';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import type { UserRecord } from '@lib/storage/userRecord';
import { coalesce } from '@lib/util/async';
import { sameItems } from '@lib/util/memoize';
import { followWatched } from '@lib/watchlist/follow';
import type { Watchlist } from '@lib/watchlist/watchlist';
import type { CachedDetail, DetailCache } from './detailCache';
import type { Poller, SourceState } from './poller';
import { withDetails, withWorldwideDetails } from './withDetails';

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
  /** The catalog's events carry the worldwide ones. `currentVersion` adds those downloaded for an opened event. */
  details: readonly CachedDetail[];
  /** For an event that the catalog lacks: whether its source has dropped it. */
  wasDropped(event: HazardEvent): boolean;
}

/** An event as it stands now, with every detail at hand, given any earlier copy of it. */
export function currentVersion(
  { catalog, details, wasDropped }: HazardState,
  copy: HazardEvent,
  now: number,
): HazardEvent {
  // Looking an id up would first index every event of the type, which on a busy day is 26,000 fires.
  const found = catalog.groups[copy.type]?.ranked.includes(copy) ? copy : findEvent(catalog, copy);
  if (found && carryIds(copy.id, copy.ids, found)) return withDetails(asOf(found, now), details);
  return withDetails(asOf(wasDropped(copy) ? asDropped(copy) : copy, now), details);
}

const StoredChanges = v.array(
  v.object({ ids: v.array(v.string()), from: v.number(), to: v.number(), seenMs: v.number() }),
);

interface Parts {
  pollers: readonly Poller[];
  details: DetailCache;
  settings: UserRecord<Settings>;
  watchlist: UserRecord<Watchlist>;
  store: KeyValueStore;
  now: () => number;
}

/** Keeps the hazards, and the watchlist with it, in step with what the sources hold. */
export function trackHazards({ pollers, details, settings, watchlist, store, now }: Parts) {
  const isEnabled = ({ adapter }: Poller) => settings.get().enabledSources.includes(adapter.id);
  const sourceStates = () => pollers.map((poller) => poller.state(isEnabled(poller)));
  /** The reports that the catalog was built from. A source with newer ones cannot vouch for what it lacks. */
  let inCatalog = new Map<Poller, readonly HazardEvent[]>();

  function wasDropped(event: HazardEvent): boolean {
    const poller = pollers.find(({ adapter }) => adapter.id === event.source);
    return (
      poller !== undefined && inCatalog.get(poller) === poller.adapter.data().events && poller.adapter.withdrew(event)
    );
  }

  const hazards = createStore<HazardState>(() => ({
    catalog: EMPTY_CATALOG,
    events: [],
    news: [],
    threads: [],
    sources: sourceStates(),
    scoreChanges: [],
    details: [],
    wasDropped,
  }));
  details.entries.subscribe((entries) => hazards.setState({ details: entries }));
  const changeCache = createFeedCache<readonly ScoreChange[]>(store, 'score-changes', {
    version: 1,
    schema: StoredChanges,
  });
  let contributors: readonly Poller[] = [];
  let isHistoryErased = false;
  let isRestored = false;

  const rebuild = coalesce(async () => {
    if (isHistoryErased) hazards.setState({ scoreChanges: [] });
    isHistoryErased = false;
    const enabled = pollers.filter(isEnabled);
    const sourceData = enabled.map(({ adapter }) => adapter.data());
    const isWhole = isRestored;
    const before = hazards.getState();
    const catalog = await buildCatalog(
      sourceData.map((data) => allAsOf(withWorldwideDetails(data.events, before.details), now())),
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
    const [current, sources] = [hazards.getState(), sourceStates()];
    const next = {
      ...current,
      catalog,
      sources: sameItems(sources, current.sources, shallow) ? current.sources : sources,
      events: sameItems(events, before.events) ? before.events : events,
      threads: sameItems(threads, before.threads) ? before.threads : threads,
      news: sameItems(news, before.news) ? before.news : news,
    };
    inCatalog = new Map(enabled.map((poller, index) => [poller, sourceData[index]!.events]));
    if (!shallow(next, current)) hazards.setState(next);
    // A part of what is stored can merge differently from the whole, so nothing is concluded from it.
    if (!isWhole) return;

    // A source that answered during the build is not in this catalog yet, so it cannot vouch for what is missing.
    const healthy = enabled.filter(
      (poller, index) => poller.adapter.data() === sourceData[index] && poller.state(true).status === 'ok',
    );
    const vouching = Object.fromEntries(healthy.map(({ adapter }) => [adapter.id, adapter]));
    const awaited = Object.fromEntries(
      enabled.filter((poller) => !poller.state(true).paused).map(({ adapter, polledMs }) => [adapter.id, polledMs()]),
    );
    await watchlist.update((items) => followWatched(items, catalog, vouching, now(), awaited));

    // A score that moves because a source has joined or left is no change in the event.
    const earlier = contributors;
    contributors = enabled.filter((_, index) => sourceData[index]!.syncedMs !== undefined);
    if (!sameItems(contributors, earlier)) return;
    const scoreChanges = await withScoreChanges(before.scoreChanges, before.catalog, catalog, now());
    if (scoreChanges === before.scoreChanges) return;
    hazards.setState({ scoreChanges });
    await changeCache.write({ content: scoreChanges });
  });

  /** Shows what the device holds. Minor hotspots take longer than all else together, so nothing waits for them. */
  async function restore() {
    const scoreChanges = (await changeCache.read())?.content;
    if (scoreChanges) hazards.setState({ scoreChanges });
    const ofHotspots = pollers.filter(({ adapter }) => isHotspot({ source: adapter.id }));
    const others = pollers.filter((poller) => !ofHotspots.includes(poller));
    await Promise.all([details, ...others].map((stored) => stored.restore()));
    await Promise.all(ofHotspots.map((poller) => poller.restore(rebuild)));
    isRestored = true;
    await rebuild();
  }

  /** Done by a rebuild, since one that is under way would put the history back. */
  function eraseScoreChanges() {
    isHistoryErased = true;
    return rebuild();
  }

  return { hazards, sourceStates, rebuild, restore, eraseScoreChanges };
}
