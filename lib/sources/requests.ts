import type { SourceId } from '@lib/model/sources';
import { asFailure } from './failure';

export function asksForPause(error: unknown): boolean {
  const { kind, retryAfterMs } = asFailure(error);
  return kind === 'busy' || retryAfterMs !== undefined;
}

/** The time is up or the provider has asked for a pause, so no further request may follow. */
export const endsPoll = (error: unknown) => asFailure(error).kind === 'timeout' || asksForPause(error);

/** Like `Promise.all`, but a failure waits for the other replies, so that what they bring is kept. */
export async function allFinished<Result>(requests: readonly (Result | Promise<Result>)[]): Promise<Result[]> {
  for (const outcome of await Promise.allSettled(requests)) {
    if (outcome.status === 'rejected' && endsPoll(outcome.reason)) throw outcome.reason;
  }
  return Promise.all(requests);
}

export function sourceIdsIn(ids: Iterable<string>, source: SourceId): string[] {
  const prefix = `${source}:`;
  return [...ids].filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
}

export const watchedSourceIds = ({ watchedIds }: { watchedIds: ReadonlySet<string> }, source: SourceId) =>
  sourceIdsIn(watchedIds, source);

/** A look-up that fails leaves its event as it was: one odd watched event must not hold back a whole source. */
export async function lookUpEach(ids: readonly string[], lookUp: (id: string) => Promise<void>): Promise<void> {
  await allFinished(ids.map(lookUp)).catch((error: unknown) => {
    if (endsPoll(error)) throw error;
  });
}
