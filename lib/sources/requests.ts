import type { SourceId } from '@lib/model/sources';
import type { PollOptions } from './adapter';
import { asFailure } from './failure';

/** The time is up or the provider has asked for a pause, so no further request may follow. */
export function endsPoll(error: unknown): boolean {
  const { kind, retryAfterMs } = asFailure(error);
  return kind === 'busy' || kind === 'timeout' || retryAfterMs !== undefined;
}

/** Like `Promise.all`, but a failure waits for the other replies, so that what they bring is kept. */
export async function allFinished<Result>(requests: readonly (Result | Promise<Result>)[]): Promise<Result[]> {
  for (const outcome of await Promise.allSettled(requests)) {
    if (outcome.status === 'rejected' && endsPoll(outcome.reason)) throw outcome.reason;
  }
  return Promise.all(requests);
}

export function watchedSourceIds({ watchedIds }: Pick<PollOptions, 'watchedIds'>, source: SourceId): string[] {
  const prefix = `${source}:`;
  return [...watchedIds].filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
}

/** A look-up that fails leaves its event as it was: one odd watched event must not hold back a whole source. */
export async function lookUpEach(ids: readonly string[], lookUp: (id: string) => Promise<void>): Promise<void> {
  await allFinished(ids.map(lookUp)).catch((error: unknown) => {
    if (endsPoll(error)) throw error;
  });
}
