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
const squareOf = (degrees: number) => ((degrees + 200) * SQUARES_PER_DEGREE) | 0;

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
  const lastRow = squareOf(lat + latSpan);
  const lastColumn = squareOf(lon + lonSpan);
  for (let row = squareOf(lat - latSpan); row <= lastRow; row++) {
    for (let column = squareOf(lon - lonSpan); column <= lastColumn; column++) {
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
      const candidates = squares.get(squareOf(lat) * ROW_STRIDE + squareOf(lon));
      if (!candidates) continue;
      for (const candidate of candidates) {
        const { pixel, latSpan, lonSpan, isKept } = candidate;
        if (isKept || ((pixel.lat - lat) / latSpan) ** 2 + ((pixel.lon - lon) / lonSpan) ** 2 > 1) continue;
        if (Math.abs(pixel.timeMs - kept[at + 2]!) > SAME_PASS_MS) continue;
        candidate.isKept = true;
        found.push(pixel);
        kept.push(pixel.lat, pixel.lon, pixel.timeMs);
      }
    }
    return to;
  }
  for (let at = 0; at < kept.length; await yieldToUi()) {
    at = keepNeighbours(at, Math.min(kept.length, at + NUMBERS_PER_SLICE));
  }
  return found;
}
