import { KM_PER_DEGREE, RADIANS } from '@lib/geo/distance';
import { forEachSliced } from '@lib/util/async';

export interface LowConfidencePixel {
  lat: number;
  lon: number;
  /** Since 1970. */
  minute: number;
  mw: number;
  /** How far off the centre of a neighbouring pixel can be. */
  besideKm: number;
}

const MODIS_NOMINAL_FROM = 30;
/** Pixels of 375 m and 1 km grow to over twice that toward the edge of a scan, and touch at their corners too. */
const BESIDE_KM = { viirs: 1.2, modis: 3 };
/** The rows of one pass are stamped a few minutes apart. */
const SAME_PASS_MINUTES = 10;

/** 0 for a pixel that needs no neighbour. VIIRS gives its confidence as a word or initial, and MODIS as a percentage. */
export function neighbourNeededWithinKm(confidence: string): number {
  if (/^l(ow)?$/i.test(confidence)) return BESIDE_KM.viirs;
  return parseFloat(confidence) < MODIS_NOMINAL_FROM ? BESIDE_KM.modis : 0;
}

/** FIRMS gives five decimals. With no JIT, whole numbers are much quicker to work with. */
const STEPS_PER_DEGREE = 100_000;
const STEPS_PER_KM = STEPS_PER_DEGREE / KM_PER_DEGREE;
/** A square is 2 ** 12 steps across, or 4.5 km. Squares far apart can share a bucket, which costs only a comparison. */
const SQUARE_BITS = 12;
const ROW_STRIDE = 10_007;
const BUCKET_MASK = 0x1ffff;
const NUMBERS_PER_PIXEL = 4;

/** Pixels by where they lie, numbered as they are added. */
export function createPixelIndex() {
  /** For each in turn: its latitude, longitude and minute, and where the next of its bucket starts, or -1. */
  let pixels = new Int32Array(1024 * NUMBERS_PER_PIXEL);
  let end = 0;
  const firsts = new Int32Array(BUCKET_MASK + 1).fill(-1);

  function add(lat: number, lon: number, minute: number): void {
    const at = end;
    if (at === pixels.length) {
      const larger = new Int32Array(2 * at);
      larger.set(pixels);
      pixels = larger;
    }
    const y = (pixels[at] = Math.round(lat * STEPS_PER_DEGREE));
    const x = (pixels[at + 1] = Math.round(lon * STEPS_PER_DEGREE));
    const bucket = ((y >> SQUARE_BITS) * ROW_STRIDE + (x >> SQUARE_BITS)) & BUCKET_MASK;
    pixels[at + 2] = minute;
    pixels[at + 3] = firsts[bucket]!;
    firsts[bucket] = at;
    end = at + NUMBERS_PER_PIXEL;
  }

  /** Whether any neighbour of a pixel, from the same pass, satisfies `test`. */
  function someBeside({ lat, lon, minute, besideKm }: LowConfidencePixel, test: (number: number) => unknown): boolean {
    const y = Math.round(lat * STEPS_PER_DEGREE);
    const x = Math.round(lon * STEPS_PER_DEGREE);
    const ySpan = besideKm * STEPS_PER_KM;
    const xSpan = Math.min(STEPS_PER_DEGREE, ySpan / Math.cos(lat * RADIANS));
    const south = y - (ySpan | 0);
    const north = y + (ySpan | 0);
    const west = x - (xSpan | 0);
    const east = x + (xSpan | 0);
    for (let row = south >> SQUARE_BITS; row <= north >> SQUARE_BITS; row++) {
      for (let column = west >> SQUARE_BITS; column <= east >> SQUARE_BITS; column++) {
        for (let at = firsts[(row * ROW_STRIDE + column) & BUCKET_MASK]!; at >= 0; at = pixels[at + 3]!) {
          const otherY = pixels[at]!;
          if (otherY < south || otherY > north) continue;
          const otherX = pixels[at + 1]!;
          if (otherX < west || otherX > east || Math.abs(pixels[at + 2]! - minute) > SAME_PASS_MINUTES) continue;
          const up = (otherY - y) / ySpan;
          const across = (otherX - x) / xSpan;
          if (up * up + across * across <= 1 && test(at / NUMBERS_PER_PIXEL)) return true;
        }
      }
    }
    return false;
  }

  return { add, someBeside };
}

const anyAtAll = () => true;

/**
 * The low-confidence pixels that lie beside a kept one of the same pass. Alone, such a pixel is mostly sun glint; in a
 * fire it is the core, which saturates the sensor. Each one found keeps its own neighbours, whatever the order of rows.
 */
export async function besideKept(kept: ReturnType<typeof createPixelIndex>, doubtful: readonly LowConfidencePixel[]) {
  const found: LowConfidencePixel[] = [];
  const rest: (LowConfidencePixel | undefined)[] = [];
  const restIndex = createPixelIndex();
  await forEachSliced(doubtful, (pixel) => {
    if (kept.someBeside(pixel, anyAtAll)) return void found.push(pixel);
    rest.push(pixel);
    restIndex.add(pixel.lat, pixel.lon, pixel.minute);
  });

  function keep(number: number) {
    const pixel = rest[number];
    if (pixel) found.push(pixel);
    rest[number] = undefined;
  }
  await forEachSliced(found, (pixel) => restIndex.someBeside(pixel, keep));
  return found;
}
