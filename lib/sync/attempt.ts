import * as v from 'valibot';
import { DAY_RANGES } from '@lib/events/model';
import { HOUR, MINUTE, SECOND } from '@lib/format/duration';
import { FAILURE_CAUSES } from '@lib/sources/failure';

/** How the last turn at a source went. */
export const Attempt = v.object({
  atMs: v.number(),
  /** The range last asked for in the foreground. */
  dayRange: v.optional(v.picklist(DAY_RANGES)),
  failure: v.optional(
    v.object({
      kind: v.picklist(FAILURE_CAUSES),
      message: v.string(),
      inARow: v.number(),
      retryAfterMs: v.optional(v.number()),
    }),
  ),
});
export type Attempt = v.InferOutput<typeof Attempt>;

const FIRST_RETRY_MS = 30 * SECOND;
const LONGEST_PAUSE_MS = HOUR;

function backoffMs({ kind, inARow }: NonNullable<Attempt['failure']>, rhythmMs: number): number {
  // A request that never arrived cost the provider nothing, and an urgent source must not stay unasked for long.
  const longest = kind === 'unreachable' ? Math.min(rhythmMs, 15 * MINUTE) : Math.min(4 * rhythmMs, LONGEST_PAUSE_MS);
  return Math.min(FIRST_RETRY_MS * 2 ** inARow, longest);
}

/** How long until the source may be asked again. A person's own request waits only for a pause that the provider asked for. */
export function waitMs(last: Attempt | undefined, ask: { now: number; rhythmMs: number; byHand: boolean }): number {
  // A clock that was set back must not silence a source until it catches up.
  if (!last || last.atMs > ask.now) return 0;
  const requested = Math.min(last.failure?.retryAfterMs ?? 0, LONGEST_PAUSE_MS);
  const own = ask.byHand ? 0 : last.failure ? backoffMs(last.failure, ask.rhythmMs) : ask.rhythmMs;
  return Math.max(0, last.atMs + Math.max(requested, own) - ask.now);
}
