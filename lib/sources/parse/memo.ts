/** Its result depends on the body alone. */
export type Parser<Result> = (body: string, tally: { skipped(count: number): void }) => Promise<Result>;

/** Enough for every page that a source asks for in an ordinary turn. */
const REPLIES_KEPT = 8;

/** Most replies are the same from one refresh to the next, and comparing text is far cheaper than parsing it. */
export function createParseMemo() {
  let recent: { body: string; parser: Parser<unknown>; result: unknown; skipped: number }[] = [];

  async function parse(body: string, parser: Parser<unknown>) {
    let skipped = 0;
    const result = await parser(body, { skipped: (count) => (skipped += count) });
    return { body, parser, result, skipped };
  }

  /** Starts a turn, forgetting whatever the turn before it did not use. */
  return (onSkipped: (count: number) => void) => {
    const known = recent;
    recent = [];
    return async <Result>(body: string, parser: Parser<Result>) => {
      const entry =
        known.find((other) => other.parser === parser && other.body === body) ?? (await parse(body, parser));
      if (recent.length < REPLIES_KEPT) recent.push(entry);
      onSkipped(entry.skipped);
      return entry.result as Result;
    };
  };
}
