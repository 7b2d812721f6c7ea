// SVG path data around the origin. Angles are in degrees, clockwise from east.
import { RADIANS } from '@lib/geo/distance';

const polar = (radius: number, angle: number) =>
  `${(radius * Math.cos(angle * RADIANS)).toFixed(1)} ${(radius * Math.sin(angle * RADIANS)).toFixed(1)}`;

export const circle = (radius: number, x = 0, y = 0) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export const rings = (...radii: number[]) => radii.map((radius) => circle(radius)).join('');

const BAND_STEPS = 36;

/** A curved band. `edges` gives its inner and outer radius at each share of the way, from 0 to 1. */
function band(from: number, sweep: number, edges: (share: number) => [number, number]) {
  const inner: string[] = [];
  const outer: string[] = [];
  for (let step = 0; step <= BAND_STEPS; step++) {
    const share = step / BAND_STEPS;
    const [near, far] = edges(share);
    inner.unshift(polar(near, from + sweep * share));
    outer.push(polar(far, from + sweep * share));
  }
  return `M${[...outer, ...inner].join('L')}Z`;
}

/** An arc that thickens inwards at its middle and comes to a point at each end. */
export const crescent = (radius: number, thickness: number, facing: number, sweep: number) =>
  band(facing - sweep / 2, sweep, (share) => [radius - thickness * Math.sin(Math.PI * share), radius]);

/** Arms that trail outwards clockwise from an eye, as those of a storm turning anticlockwise do. */
export const spiralArms = (count: number, eye: number, reach: number, thickness: number) =>
  Array.from({ length: count }, (_, arm) =>
    band((arm * 360) / count, 320, (share) => {
      const radius = eye * (reach / eye) ** share;
      return [radius, radius * (1 + thickness * (1 - share ** 3))];
    }),
  ).join('');
