import { KM_PER_DEGREE, RADIANS } from '@lib/geo/distance';
import { forEachSliced, yieldToUi } from '@lib/util/async';
import { MINUTE } from '@lib/util/time';

export interface LowConfidencePixel {
  lat: number;
  lon: number;
  timeMs: number;
  mw: number;
  /** How far off the centre of a neighbouring pixel can be. */
  besideKm: number;
}

/** Latitude, longitude and time of each pixel in turn, since an object for each of 100,000 would be slow. */
export type PixelList = number[];
const NUMBERS_PER_PIXEL = 3;
const NUMBERS_PER_SLICE = 1000 * NUMBERS_PER_PIXEL;

const MODIS_NOMINAL_FROM = 30;
/** Pixels of 375 m and 1 km grow to over twice that toward the edge of a scan, and touch at their corners too. */
const BESIDE_KM = { viirs: 1.2, modis: 3 };
/** The rows of one pass are stamped a few minutes apart. */
const SAME_PASS_MS = 10 * MINUTE;

/** 0 for a pixel that needs no neighbour. VIIRS gives its confidence as a word or initial, and MODIS as a percentage. */
export function neighbourNeededWithinKm(confidence: string): number {
  if (/^l(ow)?$/i.test(confidence)) return BESIDE_KM.viirs;
  return parseFloat(confidence) < MODIS_NOMINAL_FROM ? BESIDE_KM.modis : 0;
}

const SQUARES_PER_DEGREE = 16;
const ROW_STRIDE = 10_000;

interface Candidate {
  pixel: LowConfidencePixel;
  /** `besideKm` in degrees. */
  latSpan: number;
  lonSpan: number;
  isKept: boolean;
}

/** Lists each pixel under every square that a neighbour of it could lie in. */
function addToSquares(squares: Map<number, Candidate[]>, pixel: LowConfidencePixel) {
  const { lat, lon, besideKm } = pixel;
  const latSpan = besideKm / KM_PER_DEGREE;
  const lonSpan = Math.min(1, latSpan / Math.cos(lat * RADIANS));
  const candidate = { pixel, latSpan, lonSpan, isKept: false };
  const lastRow = ((lat + latSpan) * SQUARES_PER_DEGREE) | 0;
  const lastColumn = ((lon + lonSpan) * SQUARES_PER_DEGREE) | 0;
  for (let row = ((lat - latSpan) * SQUARES_PER_DEGREE) | 0; row <= lastRow; row++) {
    for (let column = ((lon - lonSpan) * SQUARES_PER_DEGREE) | 0; column <= lastColumn; column++) {
      const square = row * ROW_STRIDE + column;
      if (squares.get(square)?.push(candidate) === undefined) squares.set(square, [candidate]);
    }
  }
}

/**
 * The low-confidence pixels that lie beside a kept one of the same pass. Alone, such a pixel is mostly sun glint; in a
 * fire it is the core, which saturates the sensor. Each one found joins `kept`, so the order of rows does not matter.
 */
export async function besideKept(kept: PixelList, doubtful: readonly LowConfidencePixel[]) {
  const squares = new Map<number, Candidate[]>();
  await forEachSliced(doubtful, (pixel) => addToSquares(squares, pixel));
  const found: LowConfidencePixel[] = [];

  function keepNeighbours(from: number, to: number) {
    for (let at = from; at < to; at += NUMBERS_PER_PIXEL) {
      const lat = kept[at]!;
      const lon = kept[at + 1]!;
      const candidates = squares.get(((lat * SQUARES_PER_DEGREE) | 0) * ROW_STRIDE + ((lon * SQUARES_PER_DEGREE) | 0));
      if (!candidates) continue;
      for (let index = 0; index < candidates.length; index++) {
        const candidate = candidates[index]!;
        if (candidate.isKept) continue;
        const { pixel } = candidate;
        const north = (pixel.lat - lat) / candidate.latSpan;
        const east = (pixel.lon - lon) / candidate.lonSpan;
        if (north * north + east * east > 1 || Math.abs(pixel.timeMs - kept[at + 2]!) > SAME_PASS_MS) continue;
        candidate.isKept = true;
        found.push(pixel);
        kept.push(pixel.lat, pixel.lon, pixel.timeMs);
      }
    }
  }
  for (let from = 0; from < kept.length;) {
    const to = Math.min(kept.length, from + NUMBERS_PER_SLICE);
    keepNeighbours(from, to);
    from = to;
    await yieldToUi();
  }
  return found;
}
