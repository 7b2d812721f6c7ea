import * as v from 'valibot';

/** Links come from feeds, so only those to web pages may open. */
export const isWebLink = (url: string) => /^https?:\/\/[^\s/]/i.test(url);

const YEAR_1900 = Date.UTC(1900, 0);
const YEAR_2200 = Date.UTC(2200, 0);

export const numberBetween = (min: number, max: number) =>
  v.custom<number>((value) => typeof value === 'number' && value >= min && value <= max);

export const Latitude = numberBetween(-90, 90);
export const Longitude = numberBetween(-180, 180);
export const EpochMs = numberBetween(YEAR_1900, YEAR_2200);

// Hermes rolls month 13 or hour 25 over into a real date, and every engine does so with 30 February.
const DATE = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const TIME = /(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d)?|24:00(?::00)?/.source;
const ZONE = /Z|UTC|[+-](?:[01]\d|2[0-3]):?[0-5]\d/.source;
const STAMP = new RegExp(`^(${DATE})(?:[T ](${TIME})(\\.\\d+)? ?(${ZONE})?)?$`);

function isInItsMonth(day: string): boolean {
  const date = Number(day.slice(-2));
  return date <= 28 || new Date(Date.parse(day)).getUTCDate() === date;
}

/** Reads an ISO date or time. One with no zone is UTC, where JavaScript would take the device's zone. */
export function parseUtc(stamp: string): number {
  const match = STAMP.exec(stamp.trim());
  if (!match || !isInItsMonth(match[1]!)) return NaN;
  const [, day, time = '00:00', fraction = '0', zone = 'Z'] = match;
  const offset = /\d/.test(zone) ? `${zone.slice(0, 3)}:${zone.slice(-2)}` : 'Z';
  return Date.parse(`${day}T${time}${offset}`) + Math.round(Number(fraction) * 1000);
}

/** An ISO time, as epoch milliseconds. */
export const IsoTime = v.pipe(v.string(), v.transform(parseUtc), EpochMs);

export const Text = v.pipe(v.string(), v.trim(), v.nonEmpty());
export const WebLink = v.pipe(v.string(), v.trim(), v.check(isWebLink));

/** A field that a record can do without: missing, null or mistyped, it reads as undefined. */
export const lenient = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.optional(schema), undefined) as v.OptionalSchema<Schema, undefined>;

/** A list that keeps its good entries when one is bad, and reads as empty when it is missing. */
export const listOf = <Entry>(entry: v.GenericSchema<unknown, Entry>): v.GenericSchema<unknown, Entry[]> =>
  v.pipe(
    v.fallback(v.optional(v.array(v.unknown()), []), []),
    v.transform((values) =>
      values.map((value) => v.safeParse(entry, value)).flatMap((result) => (result.success ? [result.output] : [])),
    ),
  );

/** Converts a stored list's entries to a new shape. A bad one stays as it is, so that the list is still seen to be damaged. */
export const upgradeEach =
  <Entry>(entry: v.GenericSchema<unknown, Entry>, convert: (entry: Entry) => unknown) =>
  (list: unknown): unknown => {
    const upgrade = (value: unknown) => {
      const result = v.safeParse(entry, value);
      return result.success ? convert(result.output) : value;
    };
    return Array.isArray(list) ? list.map(upgrade) : list;
  };

export const readonlyArray = <Schema extends v.GenericSchema>(entry: Schema) => v.pipe(v.array(entry), v.readonly());

/** Tuples that come by the ten thousand, too many for a schema each. */
export const rowsOfLength = <Row extends readonly unknown[]>(length: Row['length']) =>
  v.custom<Row[]>((rows) => Array.isArray(rows) && rows.every((row) => row?.length === length));
