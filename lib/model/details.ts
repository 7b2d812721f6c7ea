import * as v from 'valibot';
import { LatLon } from '@lib/geo/distance';
import { rowsOfLength } from '@lib/util/fields';

// What is downloaded for one event on top of its list entry. Longitudes lie within ±180, and a ring or line joins its
// points the short way, so either may cross the 180th meridian.

/** Points as `[lon, lat]`. */
const Path = rowsOfLength<[number, number]>(2);

/** Intensities at evenly spaced points, edges included. `east` is above `west`, and past 180 where the grid crosses it. */
export const ShakeGrid = v.object({
  ...v.entriesFromList(['west', 'east', 'south', 'north', 'columns', 'rows'], v.number()),
  /** West to east, southern row first. Null is unknown. */
  values: v.custom<readonly (number | null)[]>(Array.isArray),
});
export type ShakeGrid = v.InferOutput<typeof ShakeGrid>;

export const WIND_SPEEDS_KMH = [60, 90, 120] as const;
export type WindSpeed = (typeof WIND_SPEEDS_KMH)[number];

const WindArea = v.object({ windKmh: v.picklist(WIND_SPEEDS_KMH), polygons: v.array(Path) });

export const CycloneForecast = v.object({
  advisoryMs: v.number(),
  /** Past and forecast positions, oldest first. */
  track: v.array(v.object({ ...LatLon.entries, timeMs: v.number() })),
  /** Where the centre may go. */
  cone: v.array(Path),
  /** Along the whole track, the past included. */
  buffers: v.array(WindArea),
  /** The wind at one time, from the advisory onwards. */
  rings: v.array(v.object({ ...WindArea.entries, timeMs: v.number() })),
});
export type CycloneForecast = v.InferOutput<typeof CycloneForecast>;

export const EventDetails = v.partial(
  v.object({
    shakeGrid: ShakeGrid,
    /** Lines of equal intensity, for drawing only: many are open. */
    contours: v.array(v.object({ intensity: v.number(), lines: v.array(Path) })),
    /** People at each intensity from I to X. */
    exposure: v.array(v.number()),
    forecast: CycloneForecast,
    outline: v.object({ polygons: v.array(Path), holes: v.array(Path) }),
    /** The source's own figures, never to be summed. `label` follows the count: "people within 30 km". */
    people: v.array(v.object({ count: v.number(), label: v.string() })),
  }),
);
export type EventDetails = v.InferOutput<typeof EventDetails>;

export type PagerLevel = 'pending' | 'green' | 'yellow' | 'orange' | 'red';

/** What a quake's list entry says of its effects. */
export interface QuakeImpact {
  /** Modelled, at the worst place. */
  maxIntensity?: number;
  hasShakeMap?: boolean;
  feltReports?: number;
  pager?: PagerLevel;
}

export interface Shaking {
  /** Unrounded. */
  intensity: number;
  basis: 'shakemap' | 'estimate';
}

export interface Wind {
  /** The highest that is possible at the place. */
  windKmh: 0 | WindSpeed;
  inCone: boolean;
  /** When the wind may start. Left out where none is forecast. */
  dueMs?: number;
  closestKm: number;
  closestMs: number;
  advisoryMs: number;
}
