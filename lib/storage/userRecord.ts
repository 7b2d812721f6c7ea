import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '@lib/util/async';
import { compareText } from '@lib/util/text';
import { clearFeedCaches } from './feedCache';
import { removeKeys, type KeyValueStore } from './keyValueStore';

export interface Reader<Value> {
  version: number;
  /** Reads stored data field by field, so that one bad field costs no other. `undefined` gives the defaults. */
  read(data: unknown): Value;
  /** Brings data stored by an earlier version to this one's shape. Left out where `read` takes both. */
  upgrade?(data: unknown, storedVersion: number): unknown;
}

const Envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number(), data: v.nonNullish(v.unknown()) }));

const kindOf = (value: unknown) => (value === null ? 'null' : Array.isArray(value) ? 'list' : typeof value);

const inKeyOrder = (_: string, value: unknown) =>
  kindOf(value) === 'object'
    ? Object.fromEntries(Object.entries(value as object).sort(([a], [b]) => compareText(a, b)))
    : value;

function openCopy<Value>(text: string, format: Reader<Value>) {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return [];
  const { version, data: stored } = envelope.output;
  const isOwn = version >= 1 && version <= format.version;
  if (isOwn && kindOf(stored) !== kindOf(format.read(undefined))) return [];
  const data = isOwn && version < format.version && format.upgrade ? format.upgrade(stored, version) : stored;
  return [{ text, isOwn, data, value: format.read(data) }];
}

const readsWhole = ({ data, value }: { data: unknown; value: unknown }) =>
  JSON.stringify(data, inKeyOrder) === JSON.stringify(value, inKeyOrder);

/** Takes the first copy that reads whole, or else the first that opens. `foreign` is what a write would destroy unread. */
function openCopies<Value>(stored: readonly (string | null)[], format: Reader<Value>) {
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
async function setAside(storage: KeyValueStore, recordKey: string, text: string): Promise<void> {
  const taken = await storage.getAllKeys();
  let key = `${recordKey}.set-aside`;
  for (let count = 2; taken.includes(key); count++) key = `${recordKey}.set-aside-${count}`;
  await storage.setItem(key, text);
}

export interface RecordFormat<Value> extends Reader<Value> {
  name: string;
}

interface RecordState<Value> {
  value: Value;
  /** `unread` and `unsaved` last until storage works again; `damaged` means that neither copy could be opened. */
  trouble?: 'unread' | 'unsaved' | 'damaged';
}

/**
 * Something of the user's own, which cannot be fetched again. It is stored twice, never written over unread, and
 * takes room from the feed caches when storage is full.
 */
export function createUserRecord<Value>(storage: KeyValueStore, format: RecordFormat<Value>) {
  const key = `user.${format.name}`;
  const spareKey = `${key}.spare`;
  const store = createStore<RecordState<Value>>(() => ({ value: format.read(undefined) }));
  const inOrder = createQueue();
  /** Changes made before the stored value could be read, to be made again on top of it. */
  let early: ((value: Value) => Value)[] | undefined = [];
  /** Text that this version cannot fully read, to be set aside before the first write. */
  let foreign: string[] = [];
  let saved: Value | undefined;

  async function read() {
    if (!early) return;
    const texts = [await storage.getItem(key), await storage.getItem(spareKey).catch(() => null)];
    const opened = openCopies(texts, format);
    foreign = opened.foreign;
    saved = opened.value;
    const value = early.reduce((current, change) => change(current), opened.value);
    early = undefined;
    store.setState({ value, trouble: opened.damaged ? 'damaged' : undefined });
  }

  async function write() {
    const { value } = store.getState();
    if (value === saved) return;
    for (; foreign.length > 0; foreign.shift()) await setAside(storage, key, foreign[0]!);
    const text = JSON.stringify({ version: format.version, data: value });
    await storage.setItem(key, text);
    await storage.setItem(spareKey, text);
    saved = value;
    store.setState({ trouble: undefined });
  }

  /** Reads the stored value if that is still to do, and writes what is unsaved. Resolves to whether it worked. */
  const loadAndSave = () =>
    inOrder(async () => {
      try {
        await read();
        await write().catch(() => clearFeedCaches(storage).then(write));
        return true;
      } catch {
        store.setState({ trouble: early ? 'unread' : 'unsaved' });
        return false;
      }
    });

  return {
    store,
    loadAndSave,
    get: () => store.getState().value,
    acknowledgeDamage: () =>
      store.setState(({ trouble }) => ({ trouble: trouble === 'damaged' ? undefined : trouble })),
    erase: () =>
      inOrder(async () => {
        await removeKeys(storage, (other) => other === key || other.startsWith(`${key}.`));
        [early, foreign, saved] = [undefined, [], format.read(undefined)];
        store.setState({ value: saved, trouble: undefined });
      }),
    /** Takes effect at once, and resolves to whether it was saved. */
    update(change: (value: Value) => Value): Promise<boolean> {
      early?.push(change);
      const value = change(store.getState().value);
      if (value !== store.getState().value) store.setState({ value });
      return loadAndSave();
    },
  };
}

export type UserRecord<Value> = ReturnType<typeof createUserRecord<Value>>;
