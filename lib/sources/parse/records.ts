import * as v from 'valibot';
import { forEachSliced } from '@lib/async/slices';
import { SourceFailure } from '../failure';

/** A reply in which every record is bad means that the format has changed, not that the day is quiet. */
export function countSkipped(turn: { skipped(count: number): void }, skipped: number, total: number): void {
  if (skipped > 0 && skipped === total) {
    throw new SourceFailure('unreadable', { message: 'None of the records in the reply could be read.' });
  }
  turn.skipped(skipped);
}

/** Validates records one by one, so that a bad one is skipped and counted while its neighbours load. */
export async function readRecords<Schema extends v.GenericSchema>(
  schema: Schema,
  records: readonly unknown[],
  turn: { skipped(count: number): void },
): Promise<v.InferOutput<Schema>[]> {
  const good: v.InferOutput<Schema>[] = [];
  await forEachSliced(records, (record) => {
    const result = v.safeParse(schema, record);
    if (result.success) good.push(result.output);
  });
  countSkipped(turn, records.length - good.length, records.length);
  return good;
}
