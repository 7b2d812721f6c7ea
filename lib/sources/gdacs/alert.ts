import * as v from 'valibot';
import type { HazardType } from '@lib/model/event';
import { DAY } from '@lib/util/time';

export const KINDS = ['EQ', 'TC', 'FL', 'VO', 'DR', 'WF'] as const;
export type Kind = (typeof KINDS)[number];

export const HAZARD_OF_KIND: Record<Kind, HazardType> = {
  EQ: 'earthquake',
  TC: 'storm',
  FL: 'flood',
  VO: 'volcano',
  DR: 'drought',
  WF: 'wildfire',
};

export const LEVELS = ['green', 'orange', 'red'] as const;
export type Level = (typeof LEVELS)[number];

export const GRADES: Record<Level, { name: string; score: number; impact: string }> = {
  green: { name: 'Green', score: 30, impact: 'low' },
  orange: { name: 'Orange', score: 65, impact: 'medium' },
  red: { name: 'Red', score: 90, impact: 'high' },
};

/** Droughts are observed every ten days, so one that has missed two observations is no longer current. */
export const LAPSE_MS = 21 * DAY;

/** How far ahead a cyclone is forecast. */
export const FORECAST_MS = 5 * DAY;

export const Alert = v.object({
  /** Kind and number: `EQ1474477`. */
  id: v.string(),
  kind: v.picklist(KINDS),
  /** Grows with each update. */
  episode: v.optional(v.string()),
  level: v.picklist(LEVELS),
  latestLevel: v.optional(v.picklist(LEVELS)),
  lat: v.number(),
  lon: v.number(),
  fromMs: v.number(),
  /** The last observation, which is not an end. */
  toMs: v.number(),
  /** GDACS's own flag, except for droughts, where that is unreliable and a recent observation stands in for it. */
  current: v.boolean(),
  /** A cyclone's or volcano's name. */
  name: v.optional(v.string()),
  /** Alpha-2 codes. */
  countries: v.array(v.string()),
  /** A sea or region, where no country is named. */
  area: v.optional(v.string()),
  /** Magnitude, peak wind in km/h, burnt hectares or square kilometres of drought. */
  size: v.optional(v.number()),
  sizeText: v.optional(v.string()),
  usgsId: v.optional(v.string()),
  glide: v.optional(v.string()),
});
export type Alert = v.InferOutput<typeof Alert>;

/** A quake has no end, and GDACS never says that a drought is over. */
export const hasEnded = ({ kind, current }: Alert) => !current && kind !== 'EQ' && kind !== 'DR';

export const queryFor = (id: string) => `eventtype=${id.slice(0, 2)}&eventid=${id.slice(2)}`;

export const magnitudeOf = ({ kind, size }: Alert) => (kind === 'EQ' && size ? Math.round(size * 10) / 10 : undefined);

/** The level of the latest update, when that is below the event's level overall. */
export function easedLevelOf({ level, latestLevel }: Alert): Level | undefined {
  return latestLevel && GRADES[latestLevel].score < GRADES[level].score ? latestLevel : undefined;
}
