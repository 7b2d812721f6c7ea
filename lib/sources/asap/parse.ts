import * as v from 'valibot';
import { countryByName } from '@lib/geo/countries';
import type { Turn } from '../adapter';
import type { Drought, Survey } from '../drought/survey';
import { Figure, readHistories, startOfRun } from '../drought/readings';
import { IsoTime, Text } from '../parse/fields';
import { countSkipped } from '../parse/records';
import { cleanComment } from './comment';

export interface Hotspot extends Drought {
  major: boolean;
  comment: string;
}

export interface AsapMemory extends Survey<Hotspot> {
  /** The archive's ETag, or failing that its date. */
  edition?: string;
  /** The assessment was too old for its hotspots to be kept. */
  outdated?: boolean;
}

const CODES = { none: 0, hotspot: 1, major: 2, notAssessed: 3 } as const;
const DRY_WEATHER = /drought|\bdry|deficit|(?:below.average|poor|low|limited)\s+(?:rain|precip)/i;

const Month = v.pipe(
  v.object({
    asap0_name: v.pipe(Text, v.maxLength(100)),
    date: IsoTime,
    hs_code: v.pipe(Figure, v.enum(CODES)),
    comment: v.fallback(v.string(), ''),
    g1_w_any: v.fallback(Figure, 0),
  }),
  v.transform((row) => ({
    area: row.asap0_name,
    dateMs: row.date,
    code: row.hs_code,
    comment: row.comment,
    provincesWarned: row.g1_w_any,
  })),
);
type MonthRow = v.InferOutput<typeof Month>;

const isHotspot = ({ code }: MonthRow) => code === CODES.hotspot || code === CODES.major;

/** A hotspot can also come from floods or conflict, and only the analyst's words tell which. */
const blamesDryWeather = (month: MonthRow) => month.provincesWarned > 0 && DRY_WEATHER.test(month.comment);

export async function readHotspots(csv: string, turn: Turn<AsapMemory>): Promise<Survey<Hotspot>> {
  const { histories, assessedMs } = await readHistories(csv, Month, turn);
  const assessed = histories.filter(([newest]) => newest.dateMs === assessedMs);
  const placed = assessed.flatMap((months) => {
    const area = countryByName(months[0].area)?.code3;
    return area ? { area, months, newest: months[0] } : [];
  });
  countSkipped(turn, assessed.length - placed.length, assessed.length);

  // A change of wording must not end a drought in a country that is still a hotspot.
  const isOpen = (area: string) => turn.memory.droughts.some((held) => held.area === area && held.status === 'open');
  return {
    droughts: placed
      .filter(({ area, newest }) => isHotspot(newest) && (blamesDryWeather(newest) || isOpen(area)))
      .map(({ area, months, newest }) => ({
        area,
        status: 'open',
        startedMs: startOfRun(months, isHotspot).dateMs,
        observedMs: assessedMs,
        major: newest.code === CODES.major,
        comment: cleanComment(newest.comment),
      })),
    clearAreas: placed.filter(({ newest }) => newest.code === CODES.none).map(({ area }) => area),
    assessedMs,
  };
}
