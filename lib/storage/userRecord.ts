import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createQueue } from '@lib/async/queue';
import { clearFeedCaches } from './feedCache';
import { removeKeys, type KeyValueStore } from './keyValueStore';
import { openCopies, setAside, type Reader } from './recordCopies';

export interface RecordFormat<Value> extends Reader<Value> {
  name: string;
}

export interface RecordState<Value> {
  value: Value;
  /** `unread` and `unsaved` last until storage works again; `damaged` means that neither copy could be opened. */
  trouble?: 'unread' | 'unsaved' | 'damaged';
}

/** A list that keeps its good entries when one is bad. */
export const listOf = <Schema extends v.GenericSchema>(entry: Schema) =>
  v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((entries) =>
      entries.flatMap((candidate): v.InferOutput<Schema>[] => {
        const result = v.safeParse(entry, candidate);
        return result.success ? [result.output] : [];
      }),
    ),
  );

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
  const settle = () =>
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
    settle,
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
      return settle();
    },
  };
}

export type UserRecord<Value> = ReturnType<typeof createUserRecord<Value>>;
