/** The device's storage: AsyncStorage in the app, files under the sync command. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export async function removeKeys(store: KeyValueStore, unwanted: (key: string) => boolean): Promise<void> {
  const keys = await store.getAllKeys();
  await Promise.all(keys.filter(unwanted).map((key) => store.removeItem(key)));
}
