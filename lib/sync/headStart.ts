import type { SourceId } from '@lib/model/sources';
import { atMost } from '@lib/util/async';
import { SECOND } from '@lib/util/time';

const HEAD_START_MS = 5 * SECOND;

/** Leaves a slow link to the sources that go first, until they have their urgent replies. */
export function createHeadStart() {
  const ahead = new Map<SourceId, (() => void)[]>();

  return {
    begin: (source: SourceId) => void ahead.set(source, ahead.get(source) ?? []),

    end(source: SourceId): void {
      ahead.get(source)?.forEach((resume) => resume());
      ahead.delete(source);
    },

    isAhead: (source: SourceId) => ahead.has(source),

    async wait(): Promise<void> {
      const arrivals = [...ahead.values()].map((waiting) => new Promise<void>((resume) => waiting.push(resume)));
      await atMost(HEAD_START_MS, Promise.all(arrivals));
    },
  };
}
