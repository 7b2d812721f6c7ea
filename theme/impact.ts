import type { WindSpeed } from '@lib/model/details';
import { bandLook } from './severity';

/** From intensity III and below to IX and above. */
const INTENSITY_COLORS = [
  '#BAE6FD',
  '#A7F3D0',
  '#FDE68A',
  bandLook.moderate.fill,
  bandLook.severe.fill,
  bandLook.extreme.fill,
  '#E11D74',
];

/** The colour of the nearest whole intensity. */
export const intensityColor = (intensity: number): string =>
  INTENSITY_COLORS[Math.min(Math.max(Math.round(intensity), 3), 9) - 3]!;

export const windColors: Record<WindSpeed, string> = {
  60: bandLook.moderate.fill,
  90: bandLook.severe.fill,
  120: bandLook.extreme.fill,
};
