import { createStore, delMany, getMany, keys as listKeys, setMany } from "idb-keyval";

import type { KeyValueStorage } from "../../src/device/persistence";

/** IndexedDB, because a catalogue or a PDF is far larger than the browser's other stores allow. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getAllKeys: () => listKeys<string>(store),
    async multiGet(keys) {
      const values = await getMany<string | undefined>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (keys) => delMany([...keys], store),
  };
}
