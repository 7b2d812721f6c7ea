import * as v from 'valibot';
import type { KeyValueStore } from './keyValueStore';
import { isSameKind } from './shape';

export interface Reader<Value> {
  version: number;
  /** Reads stored data field by field, so that one bad field costs no other. `undefined` gives the defaults. */
  read(data: unknown): Value;
}

const Envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number(), data: v.nonNullish(v.unknown()) }));

const inKeyOrder = (_: string, value: unknown) =>
  isSameKind(value, {})
    ? Object.fromEntries(Object.entries(value as object).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

function openCopy<Value>(text: string, format: Reader<Value>) {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return [];
  const { version, data } = envelope.output;
  const isOwn = version === format.version;
  return isOwn && !isSameKind(data, format.read(undefined)) ? [] : [{ text, isOwn, data, value: format.read(data) }];
}

const readsWhole = ({ data, value }: { data: unknown; value: unknown }) =>
  JSON.stringify(data, inKeyOrder) === JSON.stringify(value, inKeyOrder);

/** Takes the first copy that reads whole, or else the first that opens. `foreign` is what a write would destroy unread. */
export function openCopies<Value>(stored: readonly (string | null)[], format: Reader<Value>) {
  const texts = [...new Set(stored)].filter((text) => text !== null);
  const copies = texts.flatMap((text) => openCopy(text, format));
  const best = (copies.length > 1 && copies.find(readsWhole)) || copies[0];
  return {
    value: best ? best.value : format.read(undefined),
    damaged: !best && texts.length > 0,
    foreign: best ? copies.flatMap(({ text, isOwn }) => (isOwn ? [] : text)) : texts,
  };
}

/** Keeps a text beside its record, and leaves alone what was set aside before. */
export async function setAside(storage: KeyValueStore, recordKey: string, text: string): Promise<void> {
  const taken = await storage.getAllKeys();
  let key = `${recordKey}.set-aside`;
  for (let count = 2; taken.includes(key); count++) key = `${recordKey}.set-aside-${count}`;
  await storage.setItem(key, text);
}
