import type { DayRange, HazardEvent, HazardType } from '@lib/events/model';
import type { LatLon } from '@lib/geo/distance';
import type { NewsItem } from '@lib/news/model';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { isShapedLike } from '@lib/storage/shape';
import type { Thread } from '@lib/tsunami/bulletin';
import { asFailure } from './failure';
import type { HttpClient } from './http/client';
import { atProviderTime } from './http/providerTime';
import { createParseMemo, type Parser } from './parse/memo';
import type { SourceId } from './profiles';

/** Why a source is being asked, so that it can ask for no more than is needed. */
export interface Occasion {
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

/** One turn at a provider. */
export interface Turn<Memory> extends Occasion {
  http: HttpClient;
  signal: AbortSignal;
  now: number;
  dayRange: DayRange;
  /** What the device held when the turn began. Never changed in place. */
  memory: Memory;
  /** Replaces what the device holds. It stands even if the turn fails later, so call it after each good reply. */
  keep(memory: Memory): void;
  /** Counts records that could not be read. */
  skipped(count: number): void;
  /** Parses a reply, unless it is word for word one that the last turn parsed. */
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
export interface Feed<Memory> {
  id: SourceId;
  /** Raised when the shape of `Memory` changes, which discards the stored copy. */
  version: number;
  empty: Memory;
  /** Left out for a source that is never asked in the background. */
  background?: BackgroundRole;
  /** Throws when a reply cannot be had or read. */
  pull(turn: Turn<Memory>): Promise<void>;
  /** Everything held, of any age: the day range is applied after merging. */
  events(memory: Memory): readonly HazardEvent[] | Promise<readonly HazardEvent[]>;
  news?(memory: Memory): readonly NewsItem[];
  threads?(memory: Memory): readonly Thread[];
  /** For an event that is no longer held: whether a successful reply should have had it. */
  withdrew(memory: Memory, event: HazardEvent): boolean;
}

export interface Holdings {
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
  fetch(dayRange: DayRange, signal: AbortSignal, occasion?: Partial<Occasion>): Promise<readonly HazardEvent[]>;
  held(): Holdings;
  withdrew(event: HazardEvent): boolean;
}

export interface AdapterServices {
  http: HttpClient;
  store: KeyValueStore;
  now: () => number;
}

const BY_HAND: Occasion = {
  trigger: 'manual',
  watchedIds: new Set(),
  lowestScore: 0,
  missingSources: new Set(),
  stillReceiving: () => undefined,
};

/** Replies are checked as they are read, so tripping over a missing field points to what the device holds. */
function suggestsDamage(error: unknown): boolean {
  const { kind, cause } = asFailure(error);
  return kind === 'unreadable' && cause instanceof TypeError;
}

export function createAdapter<Memory>(feed: Feed<Memory>, { http, store, now }: AdapterServices): SourceAdapter {
  const cache = createFeedCache<Memory>(store, feed.id, feed.version);
  const startParsing = createParseMemo();
  let memory = feed.empty;
  /** The memory came from storage, and no turn has succeeded on it yet. */
  let unproven = false;
  let held: Holdings = { events: [], news: [], threads: [], skipped: 0 };

  async function adopt(next: Memory, syncedMs: number | undefined, skipped: number) {
    if (next !== memory) {
      held = {
        ...held,
        events: await feed.events(next),
        news: feed.news?.(next) ?? [],
        threads: feed.threads?.(next) ?? [],
      };
      memory = next;
    }
    held = { ...held, syncedMs, skipped };
  }

  async function takeTurn(dayRange: DayRange, signal: AbortSignal, occasion?: Partial<Occasion>) {
    const startedMs = now();
    let [next, syncedMs, skipped] = [memory, held.syncedMs, 0];
    const countSkipped = (count: number) => (skipped += count);
    const pullOnto = (base: Memory) =>
      atProviderTime(http, startedMs, (client, time) => {
        [next, skipped] = [base, 0];
        return feed.pull({
          ...BY_HAND,
          ...occasion,
          http: client,
          signal,
          now: time,
          dayRange,
          memory: base,
          keep: (kept) => (next = kept),
          skipped: countSkipped,
          parse: startParsing(countSkipped),
        });
      });
    /** What was stored is given up only if the same turn works without it. */
    async function startAfresh(error: unknown) {
      if (!unproven || !suggestsDamage(error)) throw error;
      const arrived = next;
      await pullOnto(feed.empty).catch(() => {
        next = arrived;
        throw error;
      });
    }
    try {
      await pullOnto(memory).catch(startAfresh);
      [syncedMs, unproven] = [startedMs, false];
    } finally {
      if (next !== memory || syncedMs !== held.syncedMs) {
        await adopt(next, syncedMs, skipped);
        await cache.write({ content: memory, syncedMs });
      }
    }
    return held.events;
  }

  return {
    id: feed.id,
    background: feed.background,
    async restore() {
      const cached = await cache.read();
      // A damaged cache is as good as none, and the next turn replaces it.
      if (!cached || !isShapedLike(cached.content, feed.empty)) return;
      unproven = true;
      await adopt(cached.content, cached.syncedMs, 0).catch(() => undefined);
    },
    fetch: (...turn) => takeTurn(...turn).catch((error: unknown) => Promise.reject(asFailure(error))),
    held: () => held,
    withdrew: (event) => !unproven && feed.withdrew(memory, event),
  };
}
