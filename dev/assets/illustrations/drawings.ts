import type { GlyphKind } from '@lib/events/weatherKind';
import {
  BOLT,
  circle,
  CRACKS,
  DIAMONDS,
  FLOES,
  FLURRIES,
  FUNNEL,
  GUSTS,
  PLUME,
  PLUME_CORE,
  RAIN,
  rings,
  RIPPLES,
  SNOWFLAKE,
  SPARKS,
  spiralArms,
  SUN_RAYS,
  THUNDERHEAD,
  waveFronts,
} from './motifs';

/** The illustrations' own paints. They depict nature, and carry no meaning as the theme's colours do. */
const pigments = {
  shadow: '#020617',
  cloud: '#FFFFFF',
  tremor: '#FFF1D6',
  foam: '#D5F5FF',
  water: '#38BDF8',
  ice: '#F0FBFF',
  iceEdge: '#4AA8DC',
  ember: '#FF4A12',
  flame: '#FFB02E',
  spark: '#FFF3C4',
  ash: '#E7E2DD',
  dust: '#F2B45A',
  crack: '#4A2408',
} as const;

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
const shade = glow(pigments.shadow, 0.46, 16, 50);
const spot: Layer = { path: circle(3), color: pigments.cloud, opacity: 1 };

const gale: readonly Layer[] = [
  shade,
  glow(pigments.cloud, 0.26, 0, 40),
  { path: GUSTS, color: pigments.cloud, opacity: 0.95, line: 2.2, fade: [20, 44] },
];

export const BY_KIND: Record<GlyphKind, readonly Layer[]> = {
  earthquake: [
    shade,
    glow(pigments.tremor, 0.4, 0, 20),
    { path: rings(9, 18, 28, 39), color: pigments.tremor, opacity: 0.95, line: 1.6, fade: [12, 50] },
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
    glow(pigments.ember, 0.85, 2, 30),
    glow(pigments.flame, 1, 3, 16),
    { path: SPARKS, color: pigments.spark, opacity: 0.95 },
  ],
  storm: gale,
  flood: [
    shade,
    glow(pigments.water, 0.62, 6, 40),
    { path: RIPPLES, color: pigments.foam, opacity: 1, line: 2, fade: [14, 36] },
  ],
  volcano: [
    shade,
    { path: PLUME, color: pigments.ash, opacity: 0.55, fade: [8, 50] },
    { path: PLUME_CORE, color: pigments.ash, opacity: 0.9, fade: [8, 42] },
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
  other: [shade, { path: DIAMONDS, color: pigments.cloud, opacity: 0.95, line: 1.6, fade: [10, 36] }, spot],
  wind: gale,
  tornado: [
    glow(pigments.shadow, 0.62, 22, 50),
    { path: FUNNEL, color: pigments.cloud, opacity: 0.95, line: 3, fade: [24, 52] },
  ],
  winter: [
    shade,
    glow(pigments.water, 0.4, 4, 42),
    { path: SNOWFLAKE, color: pigments.ice, opacity: 0.95, line: 2 },
    { path: FLURRIES, color: pigments.ice, opacity: 0.85, line: 3 },
  ],
  thunderstorm: [
    shade,
    { path: THUNDERHEAD, color: pigments.ash, opacity: 0.9, fade: [18, 56] },
    { path: RAIN, color: pigments.foam, opacity: 0.85, line: 1.6 },
    { path: BOLT, color: pigments.flame, opacity: 1 },
  ],
  heat: [
    shade,
    glow(pigments.flame, 0.6, 8, 46),
    { path: SUN_RAYS, color: pigments.spark, opacity: 0.95, line: 2, fade: [22, 44] },
    { path: circle(11), color: pigments.spark, opacity: 0.95 },
  ],
};

/** As it turns north of the equator. */
export const CYCLONE: readonly Layer[] = [
  shade,
  glow(pigments.cloud, 0.6, 6, 34),
  { path: spiralArms(3, 4, 48, 0.75), color: pigments.cloud, opacity: 0.45, fade: [10, 50] },
  { path: spiralArms(3, 4.5, 48, 0.32), color: pigments.cloud, opacity: 0.9, fade: [10, 48] },
  glow(pigments.cloud, 0.95, 6, 15),
  glow(pigments.shadow, 0.85, 1.6, 3.6),
];
