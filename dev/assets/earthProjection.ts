import sharp from 'sharp';
import { latAt } from '@lib/map/viewport';

/** The world's top and bottom edges fade into these colours, so that a flat fill can continue them. */
export const POLAR_CAPS = { north: [14, 38, 84], south: [249, 251, 253] } as const;
const CAP_FADE = 0.025;

/** Added in full to black, and less and less up to `LIFT_BELOW`, so that deep ocean stands off a dark card. */
const OCEAN_LIFT = [6, 17, 32] as const;
const LIFT_BELOW = 110;

function liftOcean(pixels: Buffer) {
  for (let at = 0; at < pixels.length; at += 3) {
    const blue = pixels[at + 2]!;
    // Dark forest is left alone: only water is bluer than it is red or green.
    const water = Math.min(1, (blue - Math.max(pixels[at]!, pixels[at + 1]!)) / 8);
    if (water <= 0 || blue >= LIFT_BELOW) continue;
    const strength = water * (1 - blue / LIFT_BELOW);
    for (let channel = 0; channel < 3; channel++) pixels[at + channel]! += Math.round(OCEAN_LIFT[channel]! * strength);
  }
}

/** Reprojects an equirectangular picture of the Earth to a square of RGB pixels. */
export async function mercatorWorld(source: string, size: number): Promise<Uint8ClampedArray> {
  const { data, info } = await sharp(source).raw().toBuffer({ resolveWithObject: true });
  liftOcean(data);
  // Columns are the same in both projections, so after this only rows have to move.
  const flat = await sharp(data, { raw: info }).resize(size, size, { fit: 'fill' }).raw().toBuffer();

  const stride = size * 3;
  const world = new Uint8ClampedArray(size * stride);
  for (let row = 0; row < size; row++) {
    const y = (row + 0.5) / size;
    const sourceRow = ((90 - latAt(y)) / 180) * size - 0.5;
    const upper = Math.floor(sourceRow) * stride;
    const lowerShare = sourceRow % 1;
    const cap = y < 0.5 ? POLAR_CAPS.north : POLAR_CAPS.south;
    const capShare = Math.max(0, 1 - Math.min(y, 1 - y) / CAP_FADE);
    for (let at = 0; at < stride; at++) {
      const ground = flat[upper + at]! * (1 - lowerShare) + flat[upper + stride + at]! * lowerShare;
      world[row * stride + at] = ground * (1 - capShare) + cap[at % 3]! * capShare;
    }
  }
  return world;
}
