import type { Severity } from '@lib/model/severity';
import { colors } from './tokens';

interface BandLook {
  fill: string;
  /** For text on the app's dark surfaces. */
  text: string;
  /** For a glyph or text on `fill`. */
  onFill: string;
  markerSize: number;
}

export const bandLook: Record<Severity, BandLook> = {
  minor: { fill: '#22C55E', text: '#4ADE80', onFill: colors.page, markerSize: 22 },
  moderate: { fill: '#FBBF24', text: '#FBBF24', onFill: colors.page, markerSize: 27 },
  severe: { fill: '#F97316', text: '#FB923C', onFill: colors.page, markerSize: 32 },
  extreme: { fill: '#DC2626', text: '#F87171', onFill: colors.white, markerSize: 38 },
};

export const statusColors = { good: bandLook.minor.text, caution: bandLook.moderate.text, bad: bandLook.extreme.text };
