import type { HazardEvent, HazardType } from '@lib/events/model';
import { circle, crescent, rings, spiralArms } from './paths';
import { pigments } from './pigments';

/** One path, on a canvas that runs from -50 to 50 with the event at the origin. */
export interface Layer {
  path: string;
  color: string;
  opacity: number;
  /** Draws the outline at this width instead of filling it. */
  line?: number;
  /** The distances from the event at which the paint starts to fade, and is gone. */
  fade?: readonly [number, number];
}

const glow = (color: string, opacity: number, from: number, to: number): Layer => ({
  path: circle(to),
  color,
  opacity,
  fade: [from, to],
});

/** Keeps pale lines readable over snow and desert. */
const shade = glow(pigments.shadow, 0.42, 10, 50);
const spot: Layer = { path: circle(3), color: pigments.cloud, opacity: 1 };

const waveFronts = (thickness: number) =>
  [14, 24, 34, 44].flatMap((radius) => [-25, 155].map((facing) => crescent(radius, thickness, facing, 160))).join('');

const FLOES =
  'M-9-7L1-12L11-5L9 6L-1 11L-11 4ZM14-14L21-19L27-12L19-7ZM15 6L24 3L26 11L18 15ZM-20-16L-12-21L-9-14L-16-10Z' +
  'M-2-19L2-27L8-19ZM3 17L10 16L7 25ZM-25-3L-17-3L-21 5ZM30-4L35-5L33 1ZM22 22L28 21L24 27ZM15-29L20-30L19-25Z';

const RIPPLES =
  'M-20-12q5-5 10 0t10 0t10 0t10 0M-30 0q5 5 10 0t10 0t10 0t10 0t10 0t10 0M-20 12q5-5 10 0t10 0t10 0t10 0';

const GUSTS = 'M-40-8H6a7 7 0 1 0-6.6-9.3M-32 1H24a7.5 7.5 0 1 0-7-10M-22 10H12a6 6 0 1 1-5.7 8M-34-17H-14';

const CRACKS =
  'M0 0L-3-8L2-15L-1-24L3-36M0 0L9 3L15-1L25 2L36-2M0 0L-6 7L-4 15L-9 24L-7 35M-3-8L-13-9L-18-3L-28-5L-37 0' +
  'M2-15L12-14L15-1M12-14L19-22L28-23M9 3L11 13L5 18L-4 15M11 13L21 16L25 2M21 16L26 26M5 18L8 32' +
  'M-6 7L-15 6L-18-3M-13-9L-16-19L-9-25L-1-24M-16-19L-27-22';

const BY_TYPE: Record<HazardType, readonly Layer[]> = {
  earthquake: [
    shade,
    glow(pigments.tremor, 0.4, 0, 20),
    { path: rings(9, 18, 28, 39), color: pigments.tremor, opacity: 0.95, line: 1.4, fade: [8, 48] },
    spot,
  ],
  tsunami: [
    shade,
    { path: waveFronts(7), color: pigments.water, opacity: 0.42, fade: [16, 58] },
    { path: waveFronts(1.8), color: pigments.foam, opacity: 0.95, fade: [16, 58] },
    spot,
  ],
  wildfire: [
    shade,
    glow(pigments.ember, 0.85, 2, 36),
    glow(pigments.flame, 1, 3, 16),
    {
      path: [
        circle(3),
        circle(1.4, 9, -9),
        circle(1, 17, -14),
        circle(1.1, -7, -13),
        circle(0.9, 5, -22),
        circle(1, 14, 4),
        circle(0.8, -15, -3),
      ].join(''),
      color: pigments.spark,
      opacity: 0.95,
    },
  ],
  storm: [
    shade,
    glow(pigments.cloud, 0.26, 0, 40),
    { path: GUSTS, color: pigments.cloud, opacity: 0.95, line: 2.2, fade: [20, 44] },
  ],
  flood: [
    shade,
    glow(pigments.water, 0.62, 6, 40),
    { path: RIPPLES, color: pigments.foam, opacity: 1, line: 2, fade: [14, 36] },
  ],
  volcano: [
    shade,
    {
      path: 'M-2 0Q-4-8-1-13Q-3-22 4-26Q4-37 14-38Q22-50 34-42Q50-38 46-24Q46-13 34-13Q28-5 19-8Q10-2 2 1Z',
      color: pigments.ash,
      opacity: 0.55,
      fade: [8, 50],
    },
    {
      path: 'M-1 0Q0-8 4-12Q5-20 12-22Q15-31 24-30Q36-29 31-19Q27-12 19-13Q15-7 9-7Z',
      color: pigments.ash,
      opacity: 0.9,
      fade: [8, 42],
    },
    glow(pigments.ember, 1, 2, 15),
    { ...spot, color: pigments.spark },
  ],
  ice: [
    shade,
    glow(pigments.water, 0.45, 4, 42),
    { path: FLOES, color: pigments.ice, opacity: 0.95, fade: [12, 52] },
    { path: FLOES, color: pigments.iceEdge, opacity: 0.8, line: 0.8 },
  ],
  drought: [
    glow(pigments.dust, 0.78, 12, 48),
    { path: CRACKS, color: pigments.crack, opacity: 0.85, line: 1.4, fade: [12, 38] },
  ],
  other: [
    shade,
    { path: `${circle(14)}M0-10V-23M0 10V23M-10 0H-23M10 0H23`, color: pigments.cloud, opacity: 0.9, line: 1.5 },
    spot,
  ],
};

const CYCLONE: readonly Layer[] = [
  shade,
  glow(pigments.cloud, 0.6, 6, 34),
  { path: spiralArms(3, 4, 48, 0.75), color: pigments.cloud, opacity: 0.45, fade: [10, 50] },
  { path: spiralArms(3, 4.5, 48, 0.32), color: pigments.cloud, opacity: 0.9, fade: [10, 48] },
  glow(pigments.cloud, 0.95, 6, 15),
  glow(pigments.shadow, 0.85, 1.6, 3.6),
];

/** Cyclones turn the other way south of the equator, so theirs is mirrored there. */
export function illustrationOf({ type, stormName, lat }: Pick<HazardEvent, 'type' | 'stormName' | 'lat'>) {
  return type === 'storm' && stormName
    ? { layers: CYCLONE, mirrored: lat < 0 }
    : { layers: BY_TYPE[type], mirrored: false };
}
