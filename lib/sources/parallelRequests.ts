import { asFailure } from './failure';

/** The time is up or the provider has asked for a pause, so no further request may follow. */
export function endsTurn(error: unknown): boolean {
  const { kind, retryAfterMs } = asFailure(error);
  return kind === 'busy' || kind === 'timeout' || retryAfterMs !== undefined;
}

/** Like `Promise.all`, but a failure waits for the other replies, so that what they bring is kept. */
export async function allFinished<Result>(requests: readonly (Result | Promise<Result>)[]): Promise<Result[]> {
  for (const outcome of await Promise.allSettled(requests)) {
    if (outcome.status === 'rejected' && endsTurn(outcome.reason)) throw outcome.reason;
  }
  return Promise.all(requests);
}
