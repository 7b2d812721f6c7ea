import type { LatLon } from '@lib/geo/distance';
import type { Thread } from '@lib/model/bulletin';
import type { DayRange, HazardEvent, HazardType } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import type { SourceId } from '@lib/model/sources';
import { createFeedCache, type CacheFormat } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { asFailure } from './failure';
import type { HttpClient } from './http';
import { createParseMemo, type Parser } from './parse/records';
import { atProviderTime } from './providerTime';

/** Why a source is being asked, so that it can ask for no more than is needed. */
export interface PollOptions {
  trigger: 'manual' | 'automatic' | 'background';
  /** Ids (`source:sourceId`) of watched events, which a source keeps and follows past its usual limits. */
  watchedIds: ReadonlySet<string>;
  /** The lowest score that is of use: 0 in the foreground, the lowest alert threshold in the background. */
  lowestScore: number;
  /** Sources that are switched off or failing, which another may cover for. */
  missingSources: ReadonlySet<SourceId>;
  /** Tells the deadline that a long download is still receiving bytes. */
  stillReceiving(): void;
}

/** One poll of a provider, however many requests it takes. */
export interface Poll<Cache> extends PollOptions {
  http: HttpClient;
  signal: AbortSignal;
  now: number;
  dayRange: DayRange;
  /** What was cached when the poll began. Never changed in place. */
  cache: Cache;
  /** Replaces what the device holds. It stands even if the poll fails later, so call it after each good reply. */
  keep(cache: Cache): void;
  /** Counts records that could not be read. */
  skipped(count: number): void;
  /** Parses a reply, unless it is word for word one that the last poll parsed. */
  parse<Result>(body: string, parser: Parser<Result>): Promise<Result>;
}

/** What a source could alert about, so that a background check asks it only when that could matter. */
interface BackgroundRole {
  /** Asked first, before the system can stop the check. */
  urgent?: boolean;
  wifiOnly?: boolean;
  types?: readonly HazardType[];
  topScore?: number;
  reaches?: (place: LatLon, radiusKm: number) => boolean;
}

/** A provider: how to ask it, and how to read events from the compact JSON that the device keeps for it. */
export interface Feed<Cache> extends CacheFormat<Cache> {
  id: SourceId;
  empty: Cache;
  /** Left out for a source that is never asked in the background. */
  background?: BackgroundRole;
  /** Throws when a reply cannot be had or read. */
  refresh(poll: Poll<Cache>): Promise<void>;
  /** Everything cached, of any age: the day range is applied after merging. */
  events(cache: Cache): readonly HazardEvent[] | Promise<readonly HazardEvent[]>;
  news?(cache: Cache): readonly NewsItem[];
  threads?(cache: Cache): readonly Thread[];
  /** For an event that is no longer cached: whether a successful reply should have had it. */
  withdrew(cache: Cache, event: HazardEvent): boolean;
}

interface SourceData {
  /** The same array for as long as nothing has changed. */
  events: readonly HazardEvent[];
  news: readonly NewsItem[];
  threads: readonly Thread[];
  syncedMs?: number;
  skipped: number;
}

export interface SourceAdapter {
  readonly id: SourceId;
  readonly background?: BackgroundRole;
  /** Loads what the device holds, with no request. */
  restore(): Promise<void>;
  /** Rejects with a `SourceFailure`, keeping the last good events and whatever had arrived. */
  fetch(dayRange: DayRange, signal: AbortSignal, options?: Partial<PollOptions>): Promise<readonly HazardEvent[]>;
  data(): SourceData;
  withdrew(event: HazardEvent): boolean;
}

export interface AdapterServices {
  http: HttpClient;
  store: KeyValueStore;
  now: () => number;
}

const BY_HAND: PollOptions = {
  trigger: 'manual',
  watchedIds: new Set(),
  lowestScore: 0,
  missingSources: new Set(),
  stillReceiving: () => undefined,
};

export function createAdapter<Cache>(feed: Feed<Cache>, { http, store, now }: AdapterServices): SourceAdapter {
  const storage = createFeedCache(store, feed.id, feed);
  const startParsing = createParseMemo();
  let cache = feed.empty;
  /** A stored cache can be older than the watchlist, so it proves nothing until the provider has answered. */
  let hasAnswered = false;
  let data: SourceData = { events: [], news: [], threads: [], skipped: 0 };

  async function adopt(next: Cache, syncedMs: number | undefined, skipped: number) {
    if (next !== cache) {
      data = {
        ...data,
        events: await feed.events(next),
        news: feed.news?.(next) ?? [],
        threads: feed.threads?.(next) ?? [],
      };
      cache = next;
    }
    data = { ...data, syncedMs, skipped };
  }

  async function runPoll(dayRange: DayRange, signal: AbortSignal, options?: Partial<PollOptions>) {
    const startedMs = now();
    let [next, syncedMs, skipped] = [cache, data.syncedMs, 0];
    const countSkipped = (count: number) => (skipped += count);
    try {
      await atProviderTime(http, startedMs, (client, time) => {
        [next, skipped] = [cache, 0];
        return feed.refresh({
          ...BY_HAND,
          ...options,
          http: client,
          signal,
          now: time,
          dayRange,
          cache,
          keep: (kept) => (next = kept),
          skipped: countSkipped,
          parse: startParsing(countSkipped),
        });
      });
      [syncedMs, hasAnswered] = [startedMs, true];
    } finally {
      if (next !== cache || syncedMs !== data.syncedMs) {
        await adopt(next, syncedMs, skipped);
        await storage.write({ content: cache, syncedMs });
      }
    }
    return data.events;
  }

  return {
    id: feed.id,
    background: feed.background,
    async restore() {
      const cached = await storage.read();
      if (cached) await adopt(cached.content, cached.syncedMs, 0).catch(() => undefined);
    },
    fetch: (...poll) => runPoll(...poll).catch((error: unknown) => Promise.reject(asFailure(error))),
    data: () => data,
    withdrew: (event) => hasAnswered && feed.withdrew(cache, event),
  };
}

/** An equal cache stays the same object, so that nothing is rebuilt, merged or written again. For small caches. */
export function keepIfChanged<Cache>(poll: Poll<Cache>, next: Cache): void {
  poll.keep(JSON.stringify(next) === JSON.stringify(poll.cache) ? poll.cache : next);
}
