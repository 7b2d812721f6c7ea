import * as v from 'valibot';
import { compareText } from '@lib/util/text';

export interface RecordFormat<Value> {
  name: string;
  version: number;
  /** Reads stored data field by field, so that one bad field costs no other. `undefined` gives the defaults. */
  read(data: unknown): Value;
  /** The data to store, where that is not the value itself. */
  write?(value: Value): unknown;
  /** Brings data stored by an earlier version to this one's shape. Left out where `read` takes both. */
  upgrade?(data: unknown, storedVersion: number): unknown;
  /**
   * What to go on with when data has lost something that the user must hear of, and nothing when it has not.
   * It is given `undefined` when no copy opens.
   */
  salvage?(data: unknown): Value | undefined;
}

const Marks = v.object({
  /** Something was lost, and the user has yet to acknowledge it. */
  damaged: v.optional(v.boolean()),
  /** A spare that was written while the main copy could not be read, and so is the later of the two. */
  ahead: v.optional(v.boolean()),
});

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.nonNullish(v.unknown()), ...Marks.entries }),
);

const dataOf = <Value>(value: Value, format: RecordFormat<Value>) => (format.write ? format.write(value) : value);

export const encodeCopy = <Value>(value: Value, format: RecordFormat<Value>, marks: v.InferOutput<typeof Marks>) =>
  JSON.stringify({
    version: format.version,
    data: dataOf(value, format),
    damaged: marks.damaged || undefined,
    ahead: marks.ahead || undefined,
  });

const kindOf = (value: unknown) => (value === null ? 'null' : Array.isArray(value) ? 'list' : typeof value);

const inKeyOrder = (_: string, value: unknown) =>
  kindOf(value) === 'object'
    ? Object.fromEntries(Object.entries(value as object).sort(([a], [b]) => compareText(a, b)))
    : value;

function openCopy<Value>(text: string, format: RecordFormat<Value>) {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return [];
  const { version, data: stored, damaged = false, ahead = false } = envelope.output;
  const isOwn = version >= 1 && version <= format.version;
  if (isOwn && kindOf(stored) !== kindOf(format.read(undefined))) return [];
  const data = isOwn && version < format.version && format.upgrade ? format.upgrade(stored, version) : stored;
  const salvaged = format.salvage?.(data);
  return [
    { text, isOwn, ahead, data, value: salvaged ?? format.read(data), damaged: damaged || salvaged !== undefined },
  ];
}

/**
 * Takes the latest copy that reads whole, or else the least harmed that opens.
 * `foreign` is what a write would destroy unread.
 */
export function openCopies<Value>(stored: readonly (string | null | undefined)[], format: RecordFormat<Value>) {
  const texts = [...new Set(stored)].filter((text) => typeof text === 'string');
  const copies = texts.flatMap((text) => openCopy(text, format)).sort((a, b) => Number(b.ahead) - Number(a.ahead));
  const readsWhole = ({ data, value }: (typeof copies)[number]) =>
    JSON.stringify(data, inKeyOrder) === JSON.stringify(dataOf(value, format), inKeyOrder);
  const best = (copies.length > 1 && (copies.find(readsWhole) ?? copies.find(({ damaged }) => !damaged))) || copies[0];
  if (best) {
    const foreign = copies.flatMap((copy) => (!copy.isOwn || (best.ahead && copy !== best) ? copy.text : []));
    return { found: true, value: best.value, damaged: best.damaged, foreign };
  }
  const damaged = texts.length > 0;
  const salvaged = damaged ? format.salvage?.(undefined) : undefined;
  return { found: false, value: salvaged ?? format.read(undefined), damaged, foreign: texts };
}
