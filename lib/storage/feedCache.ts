import * as v from 'valibot';
import { yieldToUi, createQueue } from '@lib/util/async';
import { EpochMs } from '@lib/util/fields';
import { removeKeys, type KeyValueStore } from './keyValueStore';

const PREFIX = 'cache.';

/** A character takes at most three bytes, so a part stays under 1 MB, which Android can read back. */
const PART_LENGTH = 320_000;

const Manifest = v.object({
  version: v.number(),
  slot: v.picklist(['a', 'b']),
  partLengths: v.array(v.number()),
  syncedMs: v.optional(EpochMs),
});

interface Cached<Content> {
  content: Content;
  /** When the provider last confirmed the content. */
  syncedMs?: number;
}

export interface CacheFormat<Content> {
  /** Raised when the content changes its meaning, which discards the stored copy. */
  version: number;
  /** A stored copy that fails it is discarded too. */
  schema: v.GenericSchema<unknown, Content>;
}

function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const end = start + PART_LENGTH + ((text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/**
 * Rebuildable data of any size. Parts go to the slot not in use and the manifest is written last, so a write that is
 * cut short leaves the previous content whole. Trouble never throws: it reads as an empty cache.
 */
export function createFeedCache<Content>(
  store: KeyValueStore,
  name: string,
  { version, schema }: CacheFormat<Content>,
) {
  const manifestKey = PREFIX + name;
  const partKey = (slot: string, index: number) => `${manifestKey}.${slot}${index}`;
  const inOrder = createQueue();
  let stored: Content | undefined;

  const readManifest = () =>
    store
      .getItem(manifestKey)
      .then((text) => v.parse(Manifest, JSON.parse(text ?? '')))
      .catch(() => undefined);

  async function read(): Promise<Cached<Content> | undefined> {
    const manifest = await readManifest();
    if (manifest?.version !== version) return undefined;
    const parts = await Promise.all(
      manifest.partLengths.map((_, index) => store.getItem(partKey(manifest.slot, index))),
    );
    if (parts.some((part, index) => part?.length !== manifest.partLengths[index])) return undefined;
    await yieldToUi();
    const content: Content = JSON.parse(parts.join(''));
    v.assert(schema, content);
    stored = content;
    return { content, syncedMs: manifest.syncedMs };
  }

  async function write({ content, syncedMs }: Cached<Content>): Promise<void> {
    const previous = await readManifest();
    if (previous && content === stored) return store.setItem(manifestKey, JSON.stringify({ ...previous, syncedMs }));

    await yieldToUi();
    const slot = previous?.slot === 'a' ? 'b' : 'a';
    const parts = splitIntoParts(JSON.stringify(content));
    const keys = parts.map((_, index) => partKey(slot, index));
    for (const [index, part] of parts.entries()) await store.setItem(keys[index]!, part);
    const partLengths = parts.map((part) => part.length);
    await store.setItem(manifestKey, JSON.stringify({ version, slot, partLengths, syncedMs }));
    stored = content;
    await removeKeys(store, (key) => key.startsWith(`${manifestKey}.`) && !keys.includes(key));
  }

  return {
    read: () => inOrder(read).catch(() => undefined),
    write: (cached: Cached<Content>) => inOrder(() => write(cached)).catch(() => undefined),
  };
}

/** Rebuildable entries that come and go one at a time, each a single value. Trouble never throws: it loses the entry. */
export function createEntryCache<Entry>(store: KeyValueStore, name: string, { version, schema }: CacheFormat<Entry>) {
  const prefix = `${PREFIX}${name}.`;
  const Stored = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(version), entry: schema }));
  const inOrder = createQueue();
  const attempt = <Result>(task: () => Promise<Result>) => inOrder(task).catch(() => undefined);

  async function readOrRemove(key: string): Promise<Entry[]> {
    const result = v.safeParse(Stored, await store.getItem(key));
    if (!result.success) await store.removeItem(key);
    return result.success ? [result.output.entry as Entry] : [];
  }

  return {
    async readAll(): Promise<Entry[]> {
      const keys = (await attempt(() => store.getAllKeys())) ?? [];
      const reads = keys.filter((key) => key.startsWith(prefix)).map((key) => readOrRemove(key).catch(() => []));
      return (await Promise.all(reads)).flatMap((entries) => entries);
    },
    /** Whether an entry is small enough to be read back. */
    fits: (entry: unknown) => JSON.stringify(entry).length <= PART_LENGTH,
    write: (key: string, entry: unknown) =>
      attempt(() => store.setItem(prefix + key, JSON.stringify({ version, entry }))),
    remove: (key: string) => attempt(() => store.removeItem(prefix + key)),
  };
}

/** Frees the room that feed data takes, when the user's own data needs it. */
export const clearFeedCaches = (store: KeyValueStore) => removeKeys(store, (key) => key.startsWith(PREFIX));
