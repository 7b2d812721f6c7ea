import * as v from 'valibot';
import { forEachSliced } from '@lib/util/async';
import { SourceFailure } from '../failure';

/** A reply's outer shape, without which none of it can be read. */
export function readReply<Output>(schema: v.GenericSchema<unknown, Output>, reply: unknown): Output {
  const result = v.safeParse(schema, reply);
  if (!result.success) throw new SourceFailure('unreadable', { cause: result.issues[0].message });
  return result.output;
}

/** Trimming also drops a byte-order mark, which JSON does not allow. */
export const readJsonReply = <Output>(schema: v.GenericSchema<unknown, Output>, body: string) =>
  readReply(v.pipe(v.string(), v.trim(), v.parseJson(), schema), body);

/** A reply in which every record is bad means that the format has changed, not that the day is quiet. */
export function countSkipped(poll: { skipped(count: number): void }, skipped: number, total: number): void {
  if (skipped > 0 && skipped === total) {
    throw new SourceFailure('unreadable', { message: 'None of the records in the reply could be read.' });
  }
  poll.skipped(skipped);
}

/** Validates records one by one, so that a bad one is skipped and counted while its neighbours load. */
export async function readRecords<Schema extends v.GenericSchema>(
  schema: Schema,
  records: readonly unknown[],
  poll: { skipped(count: number): void },
): Promise<v.InferOutput<Schema>[]> {
  const good: v.InferOutput<Schema>[] = [];
  await forEachSliced(records, (record) => {
    const result = v.safeParse(schema, record);
    if (result.success) good.push(result.output);
  });
  countSkipped(poll, records.length - good.length, records.length);
  return good;
}

/** Its result depends on the body alone. */
export type Parser<Result> = (body: string, tally: { skipped(count: number): void }) => Promise<Result>;

/** Enough for every page that a source asks for in an ordinary poll. */
const REPLIES_KEPT = 8;

/** Most replies are the same from one refresh to the next, and comparing text is far cheaper than parsing it. */
export function createParseMemo() {
  let recent: { body: string; parser: Parser<unknown>; result: unknown; skipped: number }[] = [];

  async function parse(body: string, parser: Parser<unknown>) {
    let skipped = 0;
    const result = await parser(body, { skipped: (count) => (skipped += count) });
    return { body, parser, result, skipped };
  }

  /** Starts a poll, forgetting whatever the poll before it did not use. */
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
