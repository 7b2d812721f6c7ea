import fc from 'fast-check';
import type { LatLon } from '@lib/geo/distance';

const degreesUpTo = (limit: number) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((steps) => steps / 1e4);

/** The same points on every run, spread over the whole globe. */
export function samplePoints(count: number): LatLon[] {
  return fc.sample(fc.record({ lat: degreesUpTo(90), lon: degreesUpTo(180) }), {
    seed: 7,
    numRuns: count,
    unbiased: true,
  });
}
