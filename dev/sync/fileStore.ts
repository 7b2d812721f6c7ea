import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { KeyValueStore } from '@lib/storage/keyValueStore';

const UNFINISHED = '.unfinished';

/** One file per key. A value appears whole or not at all, as it does in AsyncStorage. */
export function createFileStore(folder: string): KeyValueStore {
  mkdirSync(folder, { recursive: true });
  const fileOf = (key: string) => path.join(folder, key);
  return {
    getItem: (key) =>
      readFile(fileOf(key), 'utf8').catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    async setItem(key, value) {
      await writeFile(fileOf(key) + UNFINISHED, value);
      await rename(fileOf(key) + UNFINISHED, fileOf(key));
    },
    removeItem: (key) => rm(fileOf(key), { force: true }),
    getAllKeys: async () => (await readdir(folder)).filter((name) => !name.endsWith(UNFINISHED)),
  };
}
