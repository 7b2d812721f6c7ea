import { rememberPer } from '@lib/async/remember';

/** Its result depends on the body alone. */
export type Parser<Result> = (body: string, tally: { skipped(count: number): void }) => Promise<Result>;

/** Most replies are the same from one refresh to the next, and comparing text is far cheaper than parsing it. */
export function createParseMemo() {
  const lastOf = rememberPer((_: Parser<unknown>): { body?: string; result?: unknown; skipped: number } => ({
    skipped: 0,
  }));

  return async <Result>(body: string, parser: Parser<Result>, onSkipped: (count: number) => void) => {
    const last = lastOf(parser);
    if (body !== last.body) {
      let skipped = 0;
      const result = await parser(body, { skipped: (count) => (skipped += count) });
      Object.assign(last, { body, result, skipped });
    }
    onSkipped(last.skipped);
    return last.result as Result;
  };
}
