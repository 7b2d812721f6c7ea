// Web Mercator on a square world whose sides run from 0 to 1, starting in the north-west.
import { RADIANS } from './distance';

export const lonAt = (x: number) => x * 360 - 180;
export const latAt = (y: number) => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

export const worldX = (lon: number) => (lon + 180) / 360;

/** The square ends at about 85°; places nearer a pole lie on its edge. */
export function worldY(lat: number): number {
  const y = 0.5 - Math.atanh(Math.sin(Math.max(-90, Math.min(90, lat)) * RADIANS)) / (2 * Math.PI);
  return Math.max(0, Math.min(1, y));
}
