const CAUSES = {
  unreachable: { chip: 'unreachable', message: 'The connection failed. Check your network and try again.' },
  timeout: { chip: 'timed out', message: 'The provider took too long to answer.' },
  busy: { chip: 'busy', message: 'The provider is busy and asked for a pause.' },
  refused: { chip: 'refused', message: 'The provider refused the request.' },
  down: { chip: 'unavailable', message: 'The provider has a fault at its end.' },
  unreadable: {
    chip: 'unreadable',
    message: 'The reply could not be read. If this Wi-Fi needs a sign-in, do that first.',
  },
  oversized: { chip: 'too large', message: 'The reply is over the 50 MB limit.' },
  stale: { chip: 'out of date', message: 'The provider has no recent data.' },
  internal: { chip: 'app fault', message: 'Terrawake has a fault of its own in reading this source.' },
};
export type FailureCause = keyof typeof CAUSES;
export const FAILURE_CAUSES = Object.keys(CAUSES) as FailureCause[];

/** Why a source gave no answer, in words fit for the screen. */
export class SourceFailure extends Error {
  readonly kind: FailureCause;
  readonly status?: number;
  readonly retryAfterMs?: number;

  constructor(
    kind: FailureCause,
    detail: { message?: string; status?: number; retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(detail.message ?? CAUSES[kind].message, { cause: detail.cause });
    this.kind = kind;
    this.status = detail.status;
    this.retryAfterMs = detail.retryAfterMs;
  }
}

/** Providers' faults are thrown as `SourceFailure`, so anything else is a bug, and its cause is shown for a report. */
export const asFailure = (error: unknown) =>
  error instanceof SourceFailure
    ? error
    : new SourceFailure('internal', {
        message: `${CAUSES.internal.message} (${String(error).slice(0, 200)})`,
        cause: error,
      });

/** The cause in a word or two, to follow the source's name on a chip. */
export const causeInBrief = (kind: FailureCause) => CAUSES[kind].chip;
