import * as v from 'valibot';
import { severityOf } from './severity';

export const LEVELS = ['watch', 'threat', 'advisory', 'warning'] as const;
export type Level = (typeof LEVELS)[number];

const WAVE_BANDS = ['0.3-1', '1-3', 'over-3'] as const;
/** An international forecast, in metres above the tide. */
export type WaveBand = (typeof WAVE_BANDS)[number];

/** A level, and for an international threat its forecast if one has been made. */
export const Danger = v.object({ level: v.picklist(LEVELS), band: v.optional(v.picklist(WAVE_BANDS)) });
export type Danger = v.InferOutput<typeof Danger>;

const RANKS: Record<Level | WaveBand, number> = {
  watch: 1,
  threat: 2,
  '0.3-1': 2,
  advisory: 3,
  '1-3': 4,
  'over-3': 5,
  warning: 6,
};

/** Orders levels and forecasts on one scale, from 1. No danger is 0. */
export const rankOf = (danger: Danger | undefined) => (danger ? RANKS[danger.band ?? danger.level] : 0);

export function scoreOf(danger: Danger): number {
  const rank = rankOf(danger);
  return rank > RANKS.advisory ? 95 : rank > RANKS.watch ? 75 : 50;
}

export const severityOfDanger = (danger: Danger) => severityOf(scoreOf(danger));

export const highest = <Kind extends Danger>(dangers: readonly Kind[]) =>
  dangers.reduce<Kind | undefined>((found, danger) => (rankOf(danger) > rankOf(found) ? danger : found), undefined);
