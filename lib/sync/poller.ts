import * as v from 'valibot';
import { DAY_RANGES, type DayRange } from '@lib/model/event';
import { SOURCE_IDS, SOURCES, type Reliability, type SourceId } from '@lib/model/sources';
import type { PollOptions, SourceAdapter } from '@lib/sources/adapter';
import { POLL_LIMIT, startDeadline } from '@lib/sources/deadline';
import { asFailure, FAILURE_CAUSES, type FailureCause } from '@lib/sources/failure';
import { createFeedCache } from '@lib/storage/feedCache';
import type { KeyValueStore } from '@lib/storage/keyValueStore';
import { createQueue } from '@lib/util/async';
import { HOUR, MINUTE, SECOND } from '@lib/util/time';

/** How the last poll of a source went. */
const Attempt = v.object({
  atMs: v.number(),
  /** The range last asked for in the foreground. */
  dayRange: v.optional(v.picklist(DAY_RANGES)),
  /** It made do with a smaller file, for mobile data. */
  savedData: v.optional(v.boolean()),
  failure: v.optional(
    v.object({
      kind: v.picklist(FAILURE_CAUSES),
      message: v.string(),
      inARow: v.number(),
      retryAfterMs: v.optional(v.number()),
    }),
  ),
});
type Attempt = v.InferOutput<typeof Attempt>;

const FIRST_RETRY_MS = 30 * SECOND;
const LONGEST_PAUSE_MS = HOUR;
const RETRY_GAP_MS = 15 * SECOND;

/** The most urgent first. Sources on one site share requests, and so take one turn. */
const RETRY_ORDER = [
  ...new Set(
    SOURCE_IDS.map((id) => SOURCES[id])
      .sort((a, b) => a.intervalMs - b.intervalMs)
      .map(({ site }) => site),
  ),
];

interface Ask {
  now: number;
  source: SourceId;
  intervalMs: number;
  atOnce: boolean;
}

function backoffMs({ kind, inARow }: NonNullable<Attempt['failure']>, { source, intervalMs }: Ask): number {
  // A request that never arrived cost the provider nothing, and an urgent source must not stay unasked for long.
  const longest =
    kind === 'unreachable' ? Math.min(intervalMs, 15 * MINUTE) : Math.min(4 * intervalMs, LONGEST_PAUSE_MS);
  // Sources that failed together on a slow link would crowd each other out again, so they take turns.
  const turnMs = RETRY_ORDER.indexOf(SOURCES[source].site) * RETRY_GAP_MS - FIRST_RETRY_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** inARow, longest) + turnMs;
}

/** How long until the source may be asked again. A pause that the provider asked for holds even against `atOnce`. */
function waitMs(last: Attempt | undefined, ask: Ask): number {
  // A clock that was set back must not silence a source until it catches up.
  if (!last || last.atMs > ask.now) return 0;
  const requested = Math.min(last.failure?.retryAfterMs ?? 0, LONGEST_PAUSE_MS);
  const own = ask.atOnce ? 0 : last.failure ? backoffMs(last.failure, ask) : ask.intervalMs;
  return Math.max(0, last.atMs + Math.max(requested, own) - ask.now);
}

export interface SourceState {
  source: SourceId;
  enabled: boolean;
  /** It is switched on but not asked, since all its types are hidden. */
  paused: boolean;
  /** The gap between its automatic polls for this user, which is infinite while all its types are hidden. */
  intervalMs: number;
  reliability: Reliability;
  status: 'idle' | 'loading' | 'ok' | 'failed';
  lastSuccessAt?: string;
  /** Stays set while a failed source is tried again. */
  lastError?: string;
  failureCause?: FailureCause;
  /** Unreadable records in the last reply. */
  skipped: number;
}

interface Request extends Omit<PollOptions, 'onBytes' | 'missingSources'> {
  dayRange: DayRange;
  /** The poll and its time limit start once this resolves. */
  after?: Promise<void>;
  /** Read as the poll starts, by when those that went first may have failed. */
  missingSources(): PollOptions['missingSources'];
}

/** Polls one source: one poll at a time, at its interval, within the time limit. */
export function createPoller(
  adapter: SourceAdapter,
  store: KeyValueStore,
  now: () => number,
  intervalMs: () => number,
) {
  const { reliability } = SOURCES[adapter.id];
  const attempts = createFeedCache(store, `${adapter.id}-attempt`, { version: 1, schema: Attempt });
  const inOrder = createQueue();
  let last: Attempt | undefined;
  let pending: { purpose: string; done: Promise<void> } | undefined;

  async function restore(onWorstRead?: () => Promise<void>) {
    const [stored] = await Promise.all([attempts.read(), adapter.restore(onWorstRead)]);
    const attempt = stored?.content;
    if (!attempt) return;
    // A success whose events were not kept is no reason to wait.
    const { syncedMs = -Infinity } = adapter.data();
    if (attempt.failure || syncedMs >= attempt.atMs) last = attempt;
  }

  const isPaused = () => intervalMs() === Infinity;

  function msUntilDue({ trigger, dayRange, saveData }: Pick<Request, 'trigger' | 'dayRange' | 'saveData'>) {
    if (isPaused()) return Infinity;
    const byHand = trigger === 'manual' || (trigger === 'automatic' && dayRange !== last?.dayRange);
    // While data is being saved only a failure is worth an early poll. Afterwards the full file is due at once.
    const atOnce = saveData ? byHand && last?.failure !== undefined : byHand || last?.savedData === true;
    return waitMs(last, { now: now(), source: adapter.id, intervalMs: intervalMs(), atOnce });
  }

  async function runPoll({ dayRange, after, ...options }: Request) {
    await after;
    const attempt: Attempt = {
      atMs: now(),
      dayRange: options.trigger === 'background' ? last?.dayRange : dayRange,
      savedData: options.saveData,
    };
    const requests = new AbortController();
    const { onBytes, cancel } = startDeadline(POLL_LIMIT, () => requests.abort());
    try {
      await adapter.fetch(dayRange, requests.signal, { ...options, missingSources: options.missingSources(), onBytes });
      // The poll may have corrected the clock.
      attempt.atMs = adapter.data().syncedMs ?? attempt.atMs;
    } catch (error) {
      const { kind, message, retryAfterMs } = asFailure(error);
      attempt.atMs = now();
      attempt.failure = { kind, message, retryAfterMs, inARow: (last?.failure?.inARow ?? 0) + 1 };
    }
    cancel();
    // Stops any request that the poll left running.
    requests.abort();
    last = attempt;
    await attempts.write({ content: attempt });
  }

  return {
    adapter,
    restore,
    msUntilDue,

    /** A request like the one under way shares its poll, so ten quick pulls ask once. */
    ask(request: Request): Promise<void> {
      const purpose = request.trigger === 'background' ? 'background' : String(request.dayRange);
      if (pending?.purpose === purpose) return pending.done;
      const done: Promise<void> = inOrder(() => runPoll(request)).then(() => {
        if (pending?.done === done) pending = undefined;
      });
      pending = { purpose, done };
      return done;
    },

    /** When it last answered or failed. */
    polledMs: () => last?.atMs ?? adapter.data().syncedMs ?? 0,

    state(enabled: boolean): SourceState {
      const { syncedMs, skipped } = adapter.data();
      const isAsked = enabled && !isPaused();
      const failure = isAsked ? last?.failure : undefined;
      const outcome = failure ? 'failed' : syncedMs === undefined ? 'idle' : 'ok';
      return {
        source: adapter.id,
        enabled,
        paused: enabled && !isAsked,
        intervalMs: intervalMs(),
        reliability,
        status: !isAsked ? 'idle' : pending ? 'loading' : outcome,
        lastSuccessAt: syncedMs === undefined ? undefined : new Date(syncedMs).toISOString(),
        lastError: failure?.message,
        failureCause: failure?.kind,
        skipped,
      };
    },
  };
}

export type Poller = ReturnType<typeof createPoller>;
