import type { Subject } from '@lib/map/overlay';
import { intensityColor, windColors } from '@theme/impact';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';

/** Shared by the drawn markers and the builder of the marker images. */
export const markerLook = {
  cluster: {
    /** The count lies over the foot of the ring, and the glyph stands a little high to clear it. */
    count: { height: 14, fontSize: 10, padding: 4, drop: 15 },
    glyphRise: 1,
    // A worse band is larger and heavier, so that it can be told without its colour.
    minor: { size: 28, ring: 1.5, glyph: 15 },
    moderate: { size: 32, ring: 2.5, glyph: 16 },
    severe: { size: 37, ring: 4, glyph: 18 },
    extreme: { size: 41, ring: 5.5, glyph: 18 },
  },
  hotspot: { height: 18, glyph: 11, fontSize: 10, padding: 4, opacity: 0.62 },
  halos: [
    { size: 68, opacity: 0.18 },
    { size: 53, opacity: 0.32 },
  ],
  selection: { gap: 6, ring: 3 },
  dimmedOpacity: 0.55,
} as const;

export const overlayLook = { trackWidth: 2, dashes: [4, 4], dotRadius: 4, dotBorder: 1 } as const;

/** Each wind area lies on the weaker ones. */
const WIND_OPACITY = { 60: 0.26, 90: 0.38, 120: 0.6 };

interface ShapeLook {
  color: string;
  width: number;
  dashed?: boolean;
  /** Where it is not `color`. */
  fill?: string;
  fillOpacity: number;
}

export function shapeLook(subject: Subject): ShapeLook {
  switch (subject.role) {
    case 'hazard': {
      const { text, fill } = bandLook[subject.severity];
      return { color: text, width: 2, fill, fillOpacity: 0.26 };
    }
    case 'county':
      return { color: bandLook[subject.severity].text, width: 1, fillOpacity: 0 };
    case 'wind':
      return { color: windColors[subject.windKmh], width: 0, fillOpacity: WIND_OPACITY[subject.windKmh] };
    case 'shaking':
      return { color: intensityColor(subject.intensity), width: 1.5, fillOpacity: 0 };
    case 'cone':
      return { color: colors.body, width: 1, fill: colors.white, fillOpacity: 0.08 };
    case 'leader':
      return { color: colors.white, width: 2, fillOpacity: 0 };
    case 'past':
    case 'forecast':
      return {
        color: colors.white,
        width: overlayLook.trackWidth,
        dashed: subject.role === 'forecast',
        fillOpacity: 0,
      };
  }
}
