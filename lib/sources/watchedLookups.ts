import type { Occasion } from './adapter';
import { allFinished, endsTurn } from './parallelRequests';
import type { SourceId } from './profiles';

export function watchedSourceIds({ watchedIds }: Pick<Occasion, 'watchedIds'>, source: SourceId): string[] {
  const prefix = `${source}:`;
  return [...watchedIds].filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
}

/** A look-up that fails leaves its event as it was: one odd watched event must not hold back a whole source. */
export async function lookUpEach(ids: readonly string[], lookUp: (id: string) => Promise<void>): Promise<void> {
  await allFinished(ids.map(lookUp)).catch((error: unknown) => {
    if (endsTurn(error)) throw error;
  });
}
