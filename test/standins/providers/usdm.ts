import { DAY } from '@lib/util/time';
import type { StandInProvider } from './provider';

const WEEK = 7 * DAY;
const MAPS_IN_REPLY = 14;

/** One state on one weekly map. Each figure is the percent of the state in that class or worse. */
export interface UsdmRow {
  state: string;
  mapMs: number;
  severe: number;
  extreme?: number;
  exceptional?: number;
}

export interface UsdmData {
  rows: UsdmRow[];
}

/** Maps come out on Thursday, as the epoch did, and are dated the Tuesday before. */
const latestMapMs = (now: number) => now - (now % WEEK) - 2 * DAY;

const SAMPLE_STATES = [
  { state: 'AZ', weeks: 14, severe: 71.4, extreme: 38.2, exceptional: 6.1 },
  { state: 'NM', weeks: 14, severe: 64.8, extreme: 41.5, exceptional: 14.3 },
  { state: 'TX', weeks: 14, severe: 33.9, extreme: 17.6, exceptional: 4.4 },
  { state: 'NV', weeks: 11, severe: 46.2, extreme: 12.7 },
  { state: 'UT', weeks: 9, severe: 52.3, extreme: 5.8 },
  { state: 'KS', weeks: 6, severe: 27.5, extreme: 3.2 },
  { state: 'MT', weeks: 4, severe: 21.1 },
  { state: 'GA', weeks: 2, severe: 13.6 },
  { state: 'OH', weeks: 0, severe: 0 },
];

function toLine({ state, mapMs, severe, extreme = 0, exceptional = 0 }: UsdmRow): string {
  const day = (ms: number) => new Date(ms).toISOString().slice(0, 10);
  const dry = Math.min(100, severe + 20);
  const figures = [100 - dry, dry, Math.min(100, severe + 10), severe, extreme, exceptional].map((figure) =>
    figure.toFixed(2),
  );
  return [day(mapMs).replaceAll('-', ''), state, ...figures, day(mapMs), day(mapMs + 6 * DAY), 1].join();
}

export const usdmProvider: StandInProvider<UsdmData> = {
  hosts: ['usdmdataservices.unl.edu'],
  sample: (now) => ({
    rows: SAMPLE_STATES.flatMap(({ weeks, state, ...percent }) =>
      Array.from({ length: MAPS_IN_REPLY }, (_, age) => ({
        state,
        mapMs: latestMapMs(now) - age * WEEK,
        ...(age < weeks ? percent : { severe: 0 }),
      })),
    ),
  }),
  quiet: (now) => ({ rows: SAMPLE_STATES.map(({ state }) => ({ state, mapMs: latestMapMs(now), severe: 0 })) }),
  answer({ rows }, { url }) {
    // Anything but FIPS codes gets an empty reply.
    if (!/^\d\d(,\d\d)*$/.test(url.searchParams.get('aoi') ?? '')) return { body: '' };
    const header = 'MapDate,StateAbbreviation,None,D0,D1,D2,D3,D4,ValidStart,ValidEnd,StatisticFormatID';
    return { headers: { 'content-type': 'text/csv' }, body: [header, ...rows.map(toLine), ''].join('\r\n') };
  },
};
