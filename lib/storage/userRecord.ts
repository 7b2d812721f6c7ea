import { createStore } from 'zustand/vanilla';
import { createQueue } from '@lib/util/async';
import { clearFeedCaches } from './feedCache';
import { removeKeys, type KeyValueStore } from './keyValueStore';
import { encodeCopy, openCopies, type RecordFormat } from './recordFormat';

export type { RecordFormat };

/** Keeps a text beside its record, and leaves alone what was set aside before. */
async function setAside(storage: KeyValueStore, recordKey: string, text: string): Promise<void> {
  const taken = await storage.getAllKeys();
  let key = `${recordKey}.set-aside`;
  for (let count = 2; taken.includes(key); count++) key = `${recordKey}.set-aside-${count}`;
  await storage.setItem(key, text);
}

interface RecordState<Value> {
  value: Value;
  /** `unread` and `unsaved` last until storage works again; `damaged` lasts until the user acknowledges it. */
  trouble?: 'unread' | 'unsaved' | 'damaged';
}

/**
 * Something of the user's own, which cannot be fetched again. It is stored twice, never written over unread, and
 * takes room from the feed caches when storage is full.
 */
export function createUserRecord<Value>(storage: KeyValueStore, format: RecordFormat<Value>) {
  const key = `user.${format.name}`;
  const spareKey = `${key}.spare`;
  const store = createStore<RecordState<Value>>(() => ({ value: format.read(undefined), trouble: undefined }));
  const inOrder = createQueue();
  /** Changes made before the main copy could be read, to be made again on top of it. */
  let early: ((value: Value) => Value)[] | undefined = [];
  /** Text that this version cannot fully read, to be set aside before the first write. */
  let foreign: string[] = [];
  let saved: { value: Value; damaged: boolean } | undefined;
  let damaged = false;
  /** The spare as it was first read, while it stands in for a main copy that cannot be read. */
  let standIn: string | undefined;

  /** `undefined` for a read error, and `null` where nothing is stored. */
  const readCopy = (copyKey: string) => storage.getItem(copyKey).catch(() => undefined);

  async function read() {
    if (!early) return;
    const main = await readCopy(key);
    if (main === undefined && standIn) return;
    const spare = standIn ?? (await readCopy(spareKey));
    const opened = openCopies([main, spare], format);
    if (!opened.found && (main === undefined || spare === undefined)) throw new Error(`${key} cannot be read`);
    // After a spell on the spare the copies differ, so both are written again.
    if (standIn) saved = undefined;
    else [saved, damaged] = [opened, opened.damaged];
    foreign = opened.foreign;
    const value = early.reduce((current, change) => change(current), opened.value);
    if (main === undefined) standIn = spare!;
    else [early, standIn] = [undefined, undefined];
    store.setState({ value });
  }

  async function write() {
    const next = { value: store.getState().value, damaged };
    if (next.value === saved?.value && next.damaged === saved?.damaged) return;
    for (; foreign.length > 0; foreign.shift()) await setAside(storage, key, foreign[0]!);
    const text = encodeCopy(next.value, format, { damaged: next.damaged, ahead: standIn !== undefined });
    if (!standIn) await storage.setItem(key, text);
    await storage.setItem(spareKey, text);
    saved = next;
  }

  function setTrouble(trouble: RecordState<Value>['trouble']) {
    if (trouble !== store.getState().trouble) store.setState({ trouble });
  }

  /** Reads the stored value if that is still to do, and writes what is unsaved. Resolves to whether it worked. */
  const loadAndSave = () =>
    inOrder(async () => {
      try {
        await read();
        await write().catch(() => clearFeedCaches(storage).then(write));
        setTrouble(damaged ? 'damaged' : undefined);
        return true;
      } catch {
        setTrouble(early && !standIn ? 'unread' : 'unsaved');
        return false;
      }
    });

  return {
    store,
    loadAndSave,
    get: () => store.getState().value,
    acknowledgeDamage(): Promise<boolean> {
      damaged = false;
      return loadAndSave();
    },
    erase: () =>
      inOrder(async () => {
        await removeKeys(storage, (other) => other === key || other.startsWith(`${key}.`));
        [early, standIn, foreign, damaged] = [undefined, undefined, [], false];
        saved = { value: format.read(undefined), damaged };
        store.setState({ value: saved.value, trouble: undefined });
      }),
    /** Takes effect at once, and resolves to whether it was saved. */
    update(change: (value: Value) => Value): Promise<boolean> {
      const before = store.getState().value;
      const value = change(before);
      // A spare can stand in for days, and most updates change nothing.
      if (value !== before || !standIn) early?.push(change);
      if (value !== before) store.setState({ value });
      return loadAndSave();
    },
  };
}

export type UserRecord<Value> = ReturnType<typeof createUserRecord<Value>>;
