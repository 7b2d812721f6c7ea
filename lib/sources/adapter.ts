import type { LatLon } from '@lib/geo/distance';
import type { Thread } from '@lib/model/bulletin';
import type { DayRange, HazardEvent, HazardType } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import type { SourceId } from '@lib/model/sources';
import { createFeedCache, type CacheFormat } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { MINUTE } from '@lib/util/time';
import type { Clock } from './clock';
import { startDownloads, type Detail, type DetailOffer } from './details';
import { asFailure } from './failure';
import { withListener, type HttpClient, type HttpListener, type ReplyTime } from './http';
import { createParseMemo, type Parser } from './parse/records';
import { endsPoll, sourceIdsIn } from './requests';

/** Why a source is being asked, so that it can ask for no more than is needed. */
export interface PollOptions {
  trigger: 'manual' | 'automatic' | 'background';
  /** Ids (`source:sourceId`) of watched events, which a source keeps and follows past its usual limits. */
  watchedIds: ReadonlySet<string>;
  /** The lowest score that is of use: 0 in the foreground, the lowest alert threshold in the background. */
  lowestScore: number;
  /** Sources that are switched off, failing or silent past their head start, which another may cover for. */
  missingSources: ReadonlySet<SourceId>;
  /** Set for a source of large files while the device is on mobile data. */
  saveData: boolean;
  /** Tells the deadline how much has arrived. */
  onBytes(count: number): void;
  /** Called when the source has data to show before its poll ends. The poll goes on once this resolves. */
  onPublished(): Promise<void>;
}

/** One poll of a provider, however many requests it takes. */
export interface Poll<Cache> extends Omit<PollOptions, 'onPublished'>, HttpListener {
  /** Calls `onBytes` and `onReply` by itself. A feed does so only for a reply that another poll asked for. */
  http: HttpClient;
  signal: AbortSignal;
  now: number;
  dayRange: DayRange;
  /** What was cached when the poll began. Never changed in place. */
  cache: Cache;
  /** Replaces what the device holds. It stands even if the poll fails later, so call it after each good reply. */
  keep(cache: Cache): void;
  /**
   * After a good reply, shows what has been kept and lets other sources' urgent requests finish. Resolves to false,
   * and the feed should return, if `now` has proved wrong: the poll is then made again.
   */
  publish(): Promise<boolean>;
  /** Counts records that could not be read. */
  skipped(count: number): void;
  /** Parses a reply, unless it is word for word one that the last poll parsed. */
  parse<Result>(body: string, parser: Parser<Result>): Promise<Result>;
}

/** What a source has to tell and what it costs, so that it is asked only when that could matter. */
interface Role {
  /** Asked first in a background check, before the system can stop it. */
  urgent?: boolean;
  /** Its files run to megabytes. On mobile data it keeps its interval even on a pull, and is left out of the background. */
  largeFiles?: boolean;
  /** Left out for a source that can report any. */
  types?: readonly HazardType[];
  /** The most that its events can come to, by their own score or by their band at a place that they reach. */
  topScore?: number;
  /** Whether it could ever alert a place. Left out for a worldwide source. */
  reaches?: (place: LatLon, radiusKm: number) => boolean;
  /** Its interval while it reaches none of the user's places and none of its events is watched. */
  distantIntervalMs?: number;
}

/** A provider: how to ask it, and how to read events from the compact JSON that the device keeps for it. */
export interface Feed<Cache> extends CacheFormat<Cache> {
  id: SourceId;
  empty: Cache;
  /** Other sources wait a few seconds for this one to publish or finish. */
  goesFirst?: boolean;
  role?: Role;
  /** Throws when a reply cannot be had or read. */
  refresh(poll: Poll<Cache>): Promise<void>;
  /** Everything cached, of any age: the day range is applied after merging. */
  events(cache: Cache): readonly HazardEvent[] | Promise<readonly HazardEvent[]>;
  /** The worst few of very many events, which a launch shows before it builds the rest. */
  worstEvents?(cache: Cache): Promise<readonly HazardEvent[]>;
  news?(cache: Cache): readonly NewsItem[];
  threads?(cache: Cache): readonly Thread[];
  details?: DetailOffer<Cache>;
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
  readonly goesFirst?: boolean;
  readonly role: Role;
  /** Loads what the device holds, with no request. `onWorstRead` is awaited if the worst events are offered first. */
  restore(onWorstRead?: () => Promise<void>): Promise<void>;
  /** Rejects with a `SourceFailure`, keeping the last good events and whatever had arrived. */
  fetch(dayRange: DayRange, signal: AbortSignal, options?: Partial<PollOptions>): Promise<readonly HazardEvent[]>;
  data(): SourceData;
  withdrew(event: HazardEvent): boolean;
  worldwideDetails(): Detail[];
  detailsAbout(event: HazardEvent): Detail[];
  startDownloads(onStalled?: () => void): ReturnType<typeof startDownloads>;
}

export interface AdapterServices {
  http: HttpClient;
  store: KeyValueStore;
  clock: Clock;
}

const BY_HAND: PollOptions = {
  trigger: 'manual',
  watchedIds: new Set(),
  lowestScore: 0,
  missingSources: new Set(),
  saveData: false,
  onBytes: () => undefined,
  onPublished: async () => undefined,
};

/** One host can correct the clock and a second overrule it. */
const MOST_REPEATS = 2;

/** How long a report can take to show in its provider's list. */
const LISTING_LAG_MS = 10 * MINUTE;

export function createAdapter<Cache>(feed: Feed<Cache>, { http, store, clock }: AdapterServices): SourceAdapter {
  const storage = createFeedCache(store, feed.id, feed);
  const startParsing = createParseMemo();
  let cache = feed.empty;
  let hasAnswered = false;
  let data: SourceData = { events: [], news: [], threads: [], skipped: 0 };

  /** A stored cache can be older than a starred or alerted copy, and then proves nothing about it. */
  const isNewerThan = ({ updatedAt }: HazardEvent) =>
    hasAnswered || (data.syncedMs ?? 0) > Date.parse(updatedAt) + LISTING_LAG_MS;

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

  /** What was asked for, ended or pruned by a time that then proves wrong is thrown away, and the poll repeated. */
  async function runPoll(dayRange: DayRange, signal: AbortSignal, options: PollOptions, repeats = 0): Promise<void> {
    const [now, offsetMs] = [clock.now(), clock.offsetMs()];
    const mustRepeat = () => clock.offsetMs() !== offsetMs && repeats < MOST_REPEATS;
    const times: ReplyTime[] = [];
    const listener: HttpListener = { onBytes: options.onBytes, onReply: ({ time }) => time && times.push(time) };
    let [next, skipped, stoppedEarly] = [cache, 0, false];
    const countSkipped = (count: number) => (skipped += count);

    const poll: Poll<Cache> = {
      ...options,
      ...listener,
      http: withListener(http, listener),
      signal,
      now,
      dayRange,
      cache,
      keep: (kept) => (next = kept),
      skipped: countSkipped,
      parse: startParsing(countSkipped),
      async publish() {
        await clock.measure(feed.id, times);
        stoppedEarly = mustRepeat();
        if (stoppedEarly) return false;
        await adopt(next, data.syncedMs, data.skipped);
        await options.onPublished();
        return true;
      },
    };
    const failure = await feed.refresh(poll).then(() => undefined, asFailure);

    // A sign-in page has a date too. A reply found out of date was read, and may only seem so by a wrong clock.
    if (!failure || failure.kind === 'stale') await clock.measure(feed.id, times);
    if (stoppedEarly || mustRepeat()) {
      if (failure && endsPoll(failure)) throw failure;
      return runPoll(dayRange, signal, options, repeats + 1);
    }
    hasAnswered ||= !failure;
    if (!failure || next !== cache) await adopt(next, failure ? data.syncedMs : now, skipped);
    if (failure) throw failure;
  }

  return {
    id: feed.id,
    goesFirst: feed.goesFirst,
    role: feed.role ?? {},
    async restore(onWorstRead) {
      const cached = await storage.read();
      if (!cached) return;
      if (onWorstRead && feed.worstEvents) {
        data = { ...data, events: await feed.worstEvents(cached.content).catch(() => []) };
        await onWorstRead();
      }
      await adopt(cached.content, cached.syncedMs, 0).catch(() => undefined);
    },
    async fetch(dayRange, signal, options) {
      const before = { cache, syncedMs: data.syncedMs };
      try {
        await runPoll(dayRange, signal, { ...BY_HAND, ...options });
        return data.events;
      } catch (error) {
        throw asFailure(error);
      } finally {
        const { syncedMs } = data;
        if (cache !== before.cache || syncedMs !== before.syncedMs) await storage.write({ content: cache, syncedMs });
      }
    },
    data: () => data,
    withdrew: (event) => isNewerThan(event) && feed.withdrew(cache, event),
    worldwideDetails: () => feed.details?.worldwide(cache, clock.now()) ?? [],
    detailsAbout({ ids }) {
      const sourceIds = sourceIdsIn(ids, feed.id);
      return feed.details && sourceIds.length > 0 ? feed.details.about(cache, sourceIds) : [];
    },
    startDownloads: (onStalled) => startDownloads(http, onStalled),
  };
}

/** An equal cache stays the same object, so that nothing is rebuilt, merged or written again. For small caches. */
export function keepIfChanged<Cache>(poll: Poll<Cache>, next: Cache): void {
  poll.keep(JSON.stringify(next) === JSON.stringify(poll.cache) ? poll.cache : next);
}
