/**
 * How the bundled grids are written. A grid is 180 strings, one for each degree of latitude from the south. Each holds
 * 360 cells from the west, and stays text until one of them is needed. Whole numbers are fixed runs of base-64 digits.
 */
export const SEPARATOR = { cell: ',', patch: ';', field: ':', ring: ' ' } as const;
export const DIGIT_BASE = 64;
export const ZERO_DIGIT = '?'.charCodeAt(0);

export const TOWN_NUMBER_DIGITS = 3;
export const TOWN_STEPS_PER_DEGREE = 1000;
export const COORDINATE_DIGITS = 2;
/** Corners of an outline are counted in steps across their cell, of 27 m at most. */
export const STEPS_PER_CELL = DIGIT_BASE ** COORDINATE_DIGITS - 1;

export function unpackNumbers(text: string, digits: number): number[] {
  const numbers: number[] = [];
  for (let at = 0; at < text.length;) {
    let value = 0;
    for (const end = at + digits; at < end; at++) value = value * DIGIT_BASE + text.charCodeAt(at) - ZERO_DIGIT;
    numbers.push(value);
  }
  return numbers;
}
