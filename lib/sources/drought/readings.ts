import * as v from 'valibot';
import { DAY } from '@lib/format/duration';
import type { Turn } from '../adapter';
import { SourceFailure } from '../failure';
import { forEachCsvRow } from '../parse/csv';
import { countSkipped } from '../parse/records';

/** A monitor's finding for one area on one date. */
interface Reading {
  area: string;
  dateMs: number;
}

export type History<Row> = [newest: Row, ...older: Row[]];

/** A number in a cell, which may have been saved with a decimal comma. */
export const Figure = v.pipe(
  v.string(),
  v.transform((cell) => cell.replace(',', '.')),
  v.decimal(),
  v.transform(Number),
);

/** Reads a monitor's table into each area's history, and finds the date of its latest assessment. */
export async function readHistories<Row extends Reading>(
  csv: string,
  schema: v.GenericSchema<unknown, Row> & { entries: v.ObjectEntries },
  turn: Pick<Turn<unknown>, 'now' | 'skipped'>,
): Promise<{ histories: History<Row>[]; assessedMs: number }> {
  const columns = Object.keys(schema.entries);
  const byArea = new Map<string, History<Row>>();
  let [total, skipped, assessedMs] = [0, 0, 0];

  await forEachCsvRow(csv, columns, (cells, at) => {
    total++;
    const row = v.safeParse(schema, Object.fromEntries(columns.map((name) => [name, cells[at[name]!]?.trim()])));
    // One date in the future would make every real row look out of date.
    if (!row.success || row.output.dateMs > turn.now + DAY) return void skipped++;
    assessedMs = Math.max(assessedMs, row.output.dateMs);
    const history = byArea.get(row.output.area);
    if (history) history.push(row.output);
    else byArea.set(row.output.area, [row.output]);
  });

  // Areas free of drought have rows too, so a table with none is a fault.
  if (total === 0) throw new SourceFailure('stale');
  countSkipped(turn, skipped, total);
  return { histories: [...byArea.values()].map((rows) => rows.sort((a, b) => b.dateMs - a.dateMs)), assessedMs };
}

/** The first reading of the unbroken run of dry ones that ends with the newest. */
export function startOfRun<Row>(history: History<Row>, isDry: (row: Row) => boolean): Row {
  const runLength = history.findIndex((row) => !isDry(row));
  return history[(runLength === -1 ? history.length : runLength) - 1]!;
}
