import { yieldToUi } from '@lib/util/async';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { countryByCode } from './countries';
import { SEPARATOR, TOWN_NUMBER_DIGITS, unpackNumbers } from './degreeGrid';
import type { LatLon } from './distance';
import { keyOf } from './spelling';
import { townNames, townsByNumber, type Town } from './towns';

export type Bounds = readonly [south: number, west: number, north: number, east: number];

export const boundsHold = (bounds: Bounds, { lat, lon }: LatLon) =>
  lat >= bounds[0] && lon >= bounds[1] && lat <= bounds[2] && lon <= bounds[3];

/**
 * A country, region, county or island. Its names are folded and joined by `SEPARATOR.part`, and its codes by spaces.
 * Its extent is a country's code, a region's number, or else its bounds.
 */
export type AreaRow = [names: string, largestTowns: string, extent: string | number | Bounds, codes?: string];

/**
 * A small town is three digits each of latitude and longitude, one of size, and its name. Names are percent-encoded,
 * because Hermes takes twice the room for a string with one accent in it.
 */
export type RegionRow = [firstNumber: number, smallTowns: string, countryCode: string, name?: string];

/**
 * What only the place search loads: smaller towns, numbered on from those of towns.ts, and every name in order. It
 * comes sorted and stays text, so that nothing is indexed on the device.
 */
export interface Gazetteer {
  regions: RegionRow[];
  /** Countries first, then the most populous. */
  areas: AreaRow[];
  /** Every town's number, in the order of their keys. */
  byKey: string;
  /** A town's number and then another key for it, in the order of those keys. */
  otherKeys: string[];
}

export const SMALL_TOWN = { positionDigits: 3, stepsPerDegree: 500, peoplePerSizeSquared: 4 } as const;

const gazetteer = lazy((): Gazetteer => require('@assets/geo/gazetteer.json'));

/** The first position at which a test holds, given that it holds from there on. */
function bisect(length: number, holds: (position: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function unpackTown(text: string, [, , countryCode, region]: RegionRow): Town {
  const { positionDigits, stepsPerDegree, peoplePerSizeSquared } = SMALL_TOWN;
  const sizeAt = 2 * positionDigits;
  const [lat = 0, lon = 0] = unpackNumbers(text.slice(0, sizeAt), positionDigits);
  return {
    name: decodeURIComponent(text.slice(sizeAt + 1)),
    region,
    country: countryByCode(countryCode)!.name,
    countryCode,
    lat: (lat - 90 * stepsPerDegree) / stepsPerDegree,
    lon: (lon - 180 * stepsPerDegree) / stepsPerDegree,
    population: unpackNumbers(text.charAt(sizeAt), 1)[0]! ** 2 * peoplePerSizeSquared,
  };
}

const packedTownsOf = memoizeWeak(([, smallTowns]: RegionRow) => (smallTowns ? smallTowns.split(SEPARATOR.part) : []));
const unpacked = new Map<number, Town>();

function readTown(number: number): Town {
  if (number < townNames().length) return townsByNumber([number])[0]!;
  const { regions } = gazetteer();
  const region = regions[bisect(regions.length, (position) => regions[position]![0] > number) - 1]!;
  return unpackTown(packedTownsOf(region)[number - region[0]]!, region);
}

function townByNumber(number: number): Town {
  if (!unpacked.has(number)) unpacked.set(number, readTown(number));
  return unpacked.get(number)!;
}

const numbersIn = (text: string, from = 0, to = Infinity) =>
  unpackNumbers(text.slice(from * TOWN_NUMBER_DIGITS, to * TOWN_NUMBER_DIGITS), TOWN_NUMBER_DIGITS);

/** The numbers of the towns that have a key from `first` to `last`. */
function numbersBetween(first: string, last: string): number[] {
  const { byKey, otherKeys } = gazetteer();
  const rangeOf = (length: number, keyAt: (position: number) => string) =>
    [bisect(length, (at) => keyAt(at) >= first), bisect(length, (at) => keyAt(at) > last)] as const;
  const ownKeyAt = (at: number) => keyOf(townByNumber(numbersIn(byKey, at, at + 1)[0]!).name);
  const others = otherKeys.slice(...rangeOf(otherKeys.length, (at) => otherKeys[at]!.slice(TOWN_NUMBER_DIGITS)));
  return numbersIn(byKey, ...rangeOf(byKey.length / TOWN_NUMBER_DIGITS, ownKeyAt)).concat(
    others.flatMap((other) => numbersIn(other, 0, 1)),
  );
}

export const townsNamed = (key: string): Town[] => numbersBetween(key, key).map(townByNumber);

/** At most so many, and the larger ones if there are more. */
export function townsBeginning(key: string, most: number): Town[] {
  const numbers = new Uint32Array(numbersBetween(key, `${key}\uffff`)).sort();
  return Array.from(numbers.subarray(0, most), townByNumber);
}

export function smallTownsOf(countryCode: string, region: string | undefined): Town[] {
  const row = gazetteer().regions.find((other) => other[3] === region && other[2] === countryCode);
  return row ? packedTownsOf(row).map((_, position) => townByNumber(row[0] + position)) : [];
}

/** Written as "; new south wales ; nsw ", so that one `includes` finds a name, a word or a word's start. */
const areaTexts = lazy(() =>
  gazetteer().areas.map((row) => `; ${row[0].replaceAll(SEPARATOR.part, ' ; ')} ; ${row[3] ?? ''} `),
);

function areasMatching(text: string): AreaRow[] {
  const texts = areaTexts();
  return gazetteer().areas.filter((_, position) => texts[position]!.includes(text));
}

export const areasNamed = (words: readonly string[]) => areasMatching(`; ${words.join(' ')} ;`);

/** Those with this word in a name, or as a code. */
export const areasWithWord = (word: string) => areasMatching(` ${word} `);

export const areasWithWordBeginning = (start: string) => areasMatching(` ${start}`);

export const isCountry = ([, , extent]: AreaRow) => typeof extent === 'string';
export const isRegion = ([, , extent]: AreaRow) => typeof extent === 'number';

export const largestTownsOf = ([, largestTowns]: AreaRow) => numbersIn(largestTowns).map(townByNumber);

/** A test of whether a town lies in any of the areas. */
export function liesIn(areas: readonly AreaRow[]): (town: Town) => boolean {
  const { regions } = gazetteer();
  const ids = new Set<string>();
  const boxes: Bounds[] = [];
  for (const [, , extent] of areas) {
    if (typeof extent === 'object') boxes.push(extent);
    else ids.add(typeof extent === 'string' ? extent : `${regions[extent]![2]} ${regions[extent]![3]}`);
  }
  return (town) =>
    ids.has(town.countryCode) ||
    ids.has(`${town.countryCode} ${town.region}`) ||
    boxes.some((bounds) => boundsHold(bounds, town));
}

/** Reads the tables one at a time, so that the first letter typed does not wait for them all. */
export const preloadGazetteer = lazy(async () => {
  for (const load of [townNames, gazetteer, areaTexts]) {
    await yieldToUi();
    load();
  }
});
