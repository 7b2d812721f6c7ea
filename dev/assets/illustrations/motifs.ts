import { RADIANS } from '@lib/geo/distance';

// SVG path data around the origin. Angles are in degrees, clockwise from east.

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
const crescent = (radius: number, thickness: number, facing: number, sweep: number) =>
  band(facing - sweep / 2, sweep, (share) => [radius - thickness * Math.sin(Math.PI * share), radius]);

/** Arms that trail outwards clockwise from an eye, as those of a storm turning anticlockwise do. */
export const spiralArms = (count: number, eye: number, reach: number, thickness: number) =>
  Array.from({ length: count }, (_, arm) =>
    band((arm * 360) / count, 320, (share) => {
      const radius = eye * (reach / eye) ** share;
      return [radius, radius * (1 + thickness * (1 - share ** 3))];
    }),
  ).join('');

// The illustrations' shapes as SVG path data, with the event at the origin.

export const waveFronts = (thickness: number) =>
  [14, 24, 34, 44].flatMap((radius) => [-25, 155].map((facing) => crescent(radius, thickness, facing, 160))).join('');

export const FLOES =
  'M-13-4L-5-13L4-11L13-14L12-3L15 3L4 10L-2 8L-9 10ZM16-15L25-19L31-10L27-3L18 1L15-4Z' +
  'M7 12L17 5L25 3L22 13L12 21ZM-3-16L-1-26L9-28L13-18L4-14ZM-16-7L-27-10L-19-21L-8-16Z' +
  'M-17-2L-13 9L-26 1ZM-2 12L3 13L6 24ZM30 2L38-3L33 8ZM20 21L28 16L25 25ZM17-23L19-32L24-24ZM-13-24L-7-31L-6-22Z';

export const RIPPLES =
  'M-20-12q5-5 10 0t10 0t10 0t10 0M-30 0q5 5 10 0t10 0t10 0t10 0t10 0t10 0M-20 12q5-5 10 0t10 0t10 0t10 0';

export const GUSTS = 'M-40-8H6a7 7 0 1 0-6.6-9.3M-32 1H24a7.5 7.5 0 1 0-7-10M-22 10H12a6 6 0 1 1-5.7 8M-34-17H-14';

export const CRACKS =
  'M0 0L-3-8L2-15L-1-24L3-36M0 0L9 3L15-1L25 2L36-2M0 0L-6 7L-4 15L-9 24L-7 35M-3-8L-13-9L-18-3L-28-5L-37 0' +
  'M2-15L12-14L15-1M12-14L19-22L28-23M9 3L11 13L5 18L-4 15M11 13L21 16L25 2M21 16L26 26M5 18L8 32' +
  'M-6 7L-15 6L-18-3M-13-9L-16-19L-9-25L-1-24M-16-19L-27-22';

export const PLUME = 'M-2 0Q-4-8-1-13Q-3-22 4-26Q4-37 14-38Q22-50 34-42Q50-38 46-24Q46-13 34-13Q28-5 19-8Q10-2 2 1Z';

export const PLUME_CORE = 'M-1 0Q0-8 4-12Q5-20 12-22Q15-31 24-30Q36-29 31-19Q27-12 19-13Q15-7 9-7Z';

export const SPARKS = [
  circle(3),
  circle(1.4, 9, -9),
  circle(1, 17, -14),
  circle(1.1, -7, -13),
  circle(0.9, 5, -22),
  circle(1, 14, 4),
  circle(0.8, -15, -3),
].join('');

export const DIAMONDS = [11, 21, 31].map((reach) => `M0 ${-reach}L${reach} 0L0 ${reach}L${-reach} 0Z`).join('');

const spokes = (count: number, draw: (angle: number) => string) =>
  Array.from({ length: count }, (_, spoke) => draw((spoke * 360) / count - 90)).join('');

export const SNOWFLAKE = spokes(
  6,
  (angle) => `M0 0L${polar(26, angle)}M${polar(22, angle - 17)}L${polar(15, angle)}L${polar(22, angle + 17)}`,
);

export const FLURRIES = spokes(6, (angle) => `M${polar(31, angle + 30)}h0.1M${polar(40, angle + 8)}h0.1`);

export const SUN_RAYS = spokes(12, (angle) => `M${polar(17, angle)}L${polar(angle % 60 ? 33 : 26, angle)}`);

export const FUNNEL =
  'M-26-25q26 9 54-1M-21-16q22 8 44-1M-14-7q16 7 32-1M-9 2q11 5 22-1M-4 10q8 4 15-1M2 18q5 2 9-1M6 25h4M6 31h1';

export const THUNDERHEAD = 'M-20-6a9 9 0 0 1-1-18a14 14 0 0 1 26-6a10 10 0 0 1 15 7a8.5 8.5 0 0 1 1 17Z';

export const BOLT = 'M3-12L-8 9H0L-4 30L13 2H4L11-12Z';

export const RAIN = 'M-14 0l-3 8M-22 0l-3 8M22 0l-3 8M18 13l-3 8';
