import * as v from 'valibot';
import { wrapLongitude } from '@lib/geo/distance';
import { thinGroups, type Fineness } from '@lib/geo/thin';
import type { ShakeGrid } from '@lib/model/details';
import { numberBetween } from '@lib/util/fields';
import { LongPath } from '../parse/geometry';
import { readJsonReply } from '../parse/records';
import { Intensity } from './parse';

const axisWithin = (degrees: number) =>
  v.object({
    ...v.entriesFromList(['start', 'stop'], numberBetween(-degrees, degrees)),
    num: v.pipe(v.number(), v.integer(), v.minValue(2)),
  });

const Coverage = v.pipe(
  v.object({
    domain: v.object({ axes: v.object({ x: axisWithin(540), y: axisWithin(90) }) }),
    ranges: v.object({
      MMI: v.object({
        axisNames: v.optional(v.tuple([v.literal('y'), v.literal('x')])),
        values: v.custom<(number | null)[]>(
          (values) => Array.isArray(values) && values.every((value) => value === null || Intensity.check(value)),
        ),
      }),
    }),
  }),
  v.transform(({ domain, ranges }) => ({ ...domain.axes, values: ranges.MMI.values })),
  // Read in any other order, a grid would put the shaking in the wrong towns.
  v.check(({ x, y }) => y.start < y.stop && (x.start < x.stop || x.start - x.stop > 180)),
  v.check(({ x, y, values }) => values.length === x.num * y.num),
);

export function parseGrid(body: string): ShakeGrid {
  const { x, y, values } = readJsonReply(Coverage, body);
  const west = wrapLongitude(x.start);
  return {
    west,
    east: x.stop + (west - x.start) + (x.stop < x.start ? 360 : 0),
    south: y.start,
    north: y.stop,
    columns: x.num,
    rows: y.num,
    values: values.map((value) => value && Math.round(value * 10) / 10),
  };
}

const CONTOUR_FINENESS: Fineness = { tolerance: 0.005, mostCorners: 2000 };

const Contours = v.object({
  features: v.array(
    v.object({ properties: v.object({ value: Intensity }), geometry: v.object({ coordinates: v.array(LongPath) }) }),
  ),
});

export function parseContours(body: string) {
  const { features } = readJsonReply(Contours, body);
  const levels = features.map(({ geometry }) => geometry.coordinates);
  return thinGroups(levels, CONTOUR_FINENESS)
    .map((lines, index) => ({ intensity: features[index]!.properties.value, lines }))
    .filter(({ lines }) => lines.length > 0);
}

const Exposures = v.object({
  population_exposure: v.object({ aggregated_exposure: v.pipe(v.array(numberBetween(0, 1e10)), v.length(10)) }),
});

export const parseExposure = (body: string) => readJsonReply(Exposures, body).population_exposure.aggregated_exposure;
