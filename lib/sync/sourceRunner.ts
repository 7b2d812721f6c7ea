import * as v from 'valibot';
import { createQueue } from '@lib/async/queue';
import { lazy } from '@lib/async/remember';
import type { DayRange } from '@lib/events/model';
import type { Occasion, SourceAdapter } from '@lib/sources/adapter';
import { asFailure, type FailureCause } from '@lib/sources/failure';
import { SOURCES, type Reliability, type SourceId } from '@lib/sources/profiles';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { Attempt, waitMs } from './attempt';
import { startDeadline } from './deadline';

export interface SourceState {
  source: SourceId;
  enabled: boolean;
  reliability: Reliability;
  status: 'idle' | 'loading' | 'ok' | 'failed';
  lastSuccessAt?: string;
  /** Stays set while a failed source is tried again. */
  lastError?: string;
  failureCause?: FailureCause;
  /** Unreadable records in the last reply. */
  skipped: number;
}

interface Request extends Omit<Occasion, 'stillReceiving'> {
  dayRange: DayRange;
}

/** Takes one source's turns: one at a time, on its rhythm, within the time limit. */
export function createSourceRunner(adapter: SourceAdapter, store: KeyValueStore, now: () => number) {
  const { reliability, rhythmMs } = SOURCES[adapter.id];
  const attempts = createFeedCache<Attempt>(store, `${adapter.id}-attempt`, 1);
  const inOrder = createQueue();
  let last: Attempt | undefined;
  let pending: { purpose: string; done: Promise<void> } | undefined;

  const restore = lazy(async () => {
    const [stored] = await Promise.all([attempts.read(), adapter.restore()]);
    const attempt = stored?.content;
    if (!v.is(Attempt, attempt)) return;
    // A success whose events were not kept is no reason to wait.
    const { syncedMs = -Infinity } = adapter.held();
    if (attempt.failure || syncedMs >= attempt.atMs) last = attempt;
  });

  function msUntilDue({ trigger, dayRange }: Pick<Request, 'trigger' | 'dayRange'>) {
    const byHand = trigger === 'manual' || (trigger === 'automatic' && dayRange !== last?.dayRange);
    return waitMs(last, { now: now(), rhythmMs, byHand });
  }

  async function takeTurn({ dayRange, ...occasion }: Request) {
    const attempt: Attempt = { atMs: now(), dayRange: occasion.trigger === 'background' ? last?.dayRange : dayRange };
    const { signal, stillReceiving, end } = startDeadline();
    try {
      await adapter.fetch(dayRange, signal, { ...occasion, stillReceiving });
    } catch (error) {
      const { kind, message, retryAfterMs } = asFailure(error);
      attempt.atMs = now();
      attempt.failure = { kind, message, retryAfterMs, inARow: (last?.failure?.inARow ?? 0) + 1 };
    }
    end();
    last = attempt;
    await attempts.write({ content: attempt });
  }

  return {
    adapter,
    restore,
    msUntilDue,

    /** A request like the one under way shares its turn, so ten quick pulls ask once. */
    ask(request: Request): Promise<void> {
      const purpose = request.trigger === 'background' ? 'background' : String(request.dayRange);
      if (pending?.purpose === purpose) return pending.done;
      const done: Promise<void> = inOrder(() => takeTurn(request)).then(() => {
        if (pending?.done === done) pending = undefined;
      });
      pending = { purpose, done };
      return done;
    },

    state(enabled: boolean): SourceState {
      const { syncedMs, skipped } = adapter.held();
      const failure = enabled ? last?.failure : undefined;
      const settled = failure ? 'failed' : syncedMs === undefined ? 'idle' : 'ok';
      return {
        source: adapter.id,
        enabled,
        reliability,
        status: !enabled ? 'idle' : pending ? 'loading' : settled,
        lastSuccessAt: syncedMs === undefined ? undefined : new Date(syncedMs).toISOString(),
        lastError: failure?.message,
        failureCause: failure?.kind,
        skipped,
      };
    },
  };
}

export type SourceRunner = ReturnType<typeof createSourceRunner>;
