import * as v from 'valibot';
import { stateByCode } from '@lib/geo/usAreas';
import { IsoTime, numberBetween } from '@lib/util/fields';
import type { Poll } from '../adapter';
import { Drought, Figure, readHistories, startOfRun, type Assessment, type History } from '../drought';

/** A state is in drought when at least this much of it is in severe drought or worse. */
export const QUALIFYING_PERCENT = 10;

export const StateDrought = v.object({
  ...Drought.entries,
  /** Percent of the state in each class or worse. */
  percent: v.object({ severe: v.number(), extreme: v.number(), exceptional: v.number() }),
  /** It was already under way on the oldest map that was seen. */
  beganEarlier: v.boolean(),
});
export type StateDrought = v.InferOutput<typeof StateDrought>;

export type UsdmCache = Assessment<StateDrought>;

const Percent = v.pipe(Figure, numberBetween(0, 100));

const Week = v.pipe(
  v.object({
    MapDate: v.pipe(
      v.string(),
      v.transform((date) => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
      IsoTime,
    ),
    StateAbbreviation: v.pipe(
      v.string(),
      v.toUpperCase(),
      v.check((code) => stateByCode(code) !== undefined),
    ),
    D2: Percent,
    D3: Percent,
    D4: Percent,
  }),
  v.transform((row) => ({
    area: row.StateAbbreviation,
    dateMs: row.MapDate,
    percent: { severe: row.D2, extreme: row.D3, exceptional: row.D4 },
  })),
);
type WeekRow = v.InferOutput<typeof Week>;

const isDry = (week: WeekRow) => week.percent.severe >= QUALIFYING_PERCENT;

function toDrought(weeks: History<WeekRow>, cache: UsdmCache): StateDrought {
  const [{ area, dateMs, percent }] = weeks;
  const first = startOfRun(weeks, isDry);
  const seen = { startedMs: first.dateMs, beganEarlier: first === weeks.at(-1) };
  // The window of maps slides on, so the device remembers a start that has left it.
  const cached = cache.droughts.find((drought) => drought.area === area && drought.status === 'open');
  const { startedMs, beganEarlier } = seen.beganEarlier && cached && cached.startedMs <= seen.startedMs ? cached : seen;
  return { area, status: 'open', startedMs, observedMs: dateMs, percent, beganEarlier };
}

export async function readStateTable(csv: string, poll: Poll<UsdmCache>): Promise<UsdmCache> {
  const { histories, assessedMs } = await readHistories(csv, Week, poll);
  return {
    droughts: histories.filter(([newest]) => isDry(newest)).map((weeks) => toDrought(weeks, poll.cache)),
    clearAreas: histories.flatMap(([newest]) => (newest.dateMs === assessedMs && !isDry(newest) ? newest.area : [])),
    assessedMs,
  };
}
