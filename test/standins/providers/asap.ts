import { strToU8, zipSync } from 'fflate';
import { digestOf } from './digest';
import type { StandInProvider } from './provider';

const LEVELS = ['No hotspot', 'Hotspot', 'Major hotspot', 'Not assessed'] as const;

/** One country in one monthly assessment. */
export interface AsapRow {
  country: string;
  dateMs: number;
  level: (typeof LEVELS)[number];
  comment?: string;
  provincesWarned?: number;
}

export interface AsapData {
  rows: AsapRow[];
}

/** Assessments are dated the 11th and come out weeks later. */
function assessmentMs(now: number, monthsBack: number): number {
  const today = new Date(now);
  return Date.UTC(today.getUTCFullYear(), today.getUTCMonth() - 1 - monthsBack, 11);
}

const SAMPLE_HOTSPOTS = [
  {
    country: 'Somalia',
    level: 'Major hotspot',
    months: 5,
    provincesWarned: 11,
    comment:
      'A second season of poor rainfall has left rangeland in the centre and south far drier than usual. Water points are failing early and herds are being moved toward the river valleys. The sorghum harvest is expected to be well below average.',
  },
  {
    country: 'Madagascar',
    level: 'Hotspot',
    months: 3,
    provincesWarned: 4,
    comment:
      'Long dry spells in the far south have stunted maize and cassava, and pasture is thin. Irrigated rice in the highlands is in fair condition.',
  },
  {
    country: 'Afghanistan',
    level: 'Hotspot',
    months: 2,
    provincesWarned: 7,
    comment:
      'A snow and rainfall deficit across the northern provinces has weakened rainfed wheat. Rivers are low, so less water than usual is left for the second crop.',
  },
] as const;

function toLine({ country, dateMs, level, comment = '', provincesWarned = 0 }: AsapRow, index: number): string {
  const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;
  const date = new Date(dateMs).toISOString().slice(0, 10);
  const warnings = [provincesWarned, 0, provincesWarned];
  return [index, quoted(country), date, LEVELS.indexOf(level), quoted(level), quoted(comment), ...warnings].join(';');
}

export const asapProvider: StandInProvider<AsapData> = {
  hosts: ['agricultural-production-hotspots.ec.europa.eu'],
  sample: (now) => ({
    rows: SAMPLE_HOTSPOTS.flatMap(({ months, ...hotspot }) =>
      Array.from({ length: months }, (_, age) => ({ ...hotspot, dateMs: assessmentMs(now, age) })),
    ),
  }),
  quiet: (now) => ({
    rows: SAMPLE_HOTSPOTS.map(({ country }) => ({ country, dateMs: assessmentMs(now, 0), level: 'No hotspot' })),
  }),
  answer({ rows }) {
    const header = 'asap0_id;asap0_name;date;hs_code;hs_name;comment;g1_w_crop;g1_w_range;g1_w_any';
    const table = [header, ...rows.map(toLine), ''].join('\n');
    return {
      headers: { 'content-type': 'application/zip', etag: `"${digestOf(table)}"` },
      body: zipSync({ 'readme.txt': strToU8('Sample data'), 'hotspots_ts.csv': strToU8(table) }),
    };
  },
};
