import * as v from 'valibot';
import type { HazardEvent } from '@lib/model/event';
import { HISTORY_MS, type SourceId } from '@lib/model/sources';
import { readonlyArray } from '@lib/util/fields';
import { compareText } from '@lib/util/text';
import { DAY } from '@lib/util/time';
import type { Poll } from './adapter';
import { SourceFailure } from './failure';
import { forEachCsvRow } from './parse/csv';
import { countSkipped } from './parse/records';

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
  poll: Pick<Poll<unknown>, 'now' | 'skipped'>,
): Promise<{ histories: History<Row>[]; assessedMs: number }> {
  const columns = Object.keys(schema.entries);
  const byArea = new Map<string, History<Row>>();
  let [total, skipped, assessedMs] = [0, 0, 0];

  await forEachCsvRow(csv, columns, (cells, at) => {
    total++;
    const row = v.safeParse(schema, Object.fromEntries(columns.map((name) => [name, cells[at[name]!]?.trim()])));
    // One date in the future would make every real row look out of date.
    if (!row.success || row.output.dateMs > poll.now + DAY) return void skipped++;
    assessedMs = Math.max(assessedMs, row.output.dateMs);
    const history = byArea.get(row.output.area);
    if (history) history.push(row.output);
    else byArea.set(row.output.area, [row.output]);
  });

  // Areas free of drought have rows too, so a table with none is a fault.
  if (total === 0) throw new SourceFailure('stale');
  countSkipped(poll, skipped, total);
  return { histories: [...byArea.values()].map((rows) => rows.sort((a, b) => b.dateMs - a.dateMs)), assessedMs };
}

/** The first reading of the unbroken run of dry ones that ends with the newest. */
export function startOfRun<Row>(history: History<Row>, isDry: (row: Row) => boolean): Row {
  const runLength = history.findIndex((row) => !isDry(row));
  return history[(runLength === -1 ? history.length : runLength) - 1]!;
}

/** How long a drought is cached after the last word about it. */
export const KEPT_MS = { open: 120 * DAY, closed: HISTORY_MS };

export const Drought = v.object({
  /** The state's or country's code, which is also the event's source id. */
  area: v.string(),
  status: v.picklist(['open', 'closed']),
  startedMs: v.number(),
  /** The date of the latest assessment, or of the one that ended the drought. */
  observedMs: v.number(),
});
export type Drought = v.InferOutput<typeof Drought>;

/** What a monitor says about the areas that it assesses. */
export interface Assessment<Entry extends Drought> {
  droughts: readonly Entry[];
  /** Areas that the latest assessment found free of drought. One that is missing or unreadable is not among them. */
  clearAreas: readonly string[];
  assessedMs: number;
}

export const assessmentOf = <Entry extends v.GenericSchema>(drought: Entry) =>
  v.object({ droughts: readonlyArray(drought), clearAreas: readonlyArray(v.string()), assessedMs: v.number() });

export const NO_ASSESSMENT: Assessment<never> = { droughts: [], clearAreas: [], assessedMs: 0 };

/** Adds to a new assessment what the device already holds. Only a finding that its area is clear closes a drought. */
export function carryOver<Entry extends Drought>(
  latest: Assessment<Entry>,
  source: SourceId,
  { cache, now, watchedIds }: Pick<Poll<Assessment<Entry>>, 'cache' | 'now' | 'watchedIds'>,
): Assessment<Entry> {
  const { clearAreas, assessedMs } = latest;
  const hasEnded = ({ area, status, observedMs }: Entry) =>
    status === 'open' && observedMs <= assessedMs && clearAreas.includes(area);
  const byArea = new Map<string, Entry>(
    cache.droughts.map((cached) => [
      cached.area,
      hasEnded(cached) ? { ...cached, status: 'closed', observedMs: assessedMs } : cached,
    ]),
  );
  for (const drought of latest.droughts) {
    if (drought.observedMs >= (byArea.get(drought.area)?.observedMs ?? 0)) byArea.set(drought.area, drought);
  }
  const droughts = [...byArea.values()]
    .filter(
      ({ area, status, observedMs }) => now - observedMs <= KEPT_MS[status] || watchedIds.has(`${source}:${area}`),
    )
    .sort((a, b) => compareText(a.area, b.area));
  const stillClear = clearAreas.filter((area) => byArea.get(area)?.status !== 'open');
  return { droughts, clearAreas: stillClear.sort(), assessedMs };
}

export const isFoundClear = (assessment: Assessment<Drought>, source: SourceId, event: HazardEvent) =>
  assessment.clearAreas.some((area) => event.ids.includes(`${source}:${area}`));

export const droughtFacts = ({ area, status, startedMs, observedMs }: Drought) =>
  ({ type: 'drought', sourceId: area, status, startedMs, activeMs: observedMs, ongoing: status === 'open' }) as const;
