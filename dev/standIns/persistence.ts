import type { FileStore, KeyValueStorage, SecureStore } from "../../src/device/persistence";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [entry] = await storage.multiGet([key]);
  return entry?.[1] ?? null;
}

export function createSecureStoreStandIn(storage: KeyValueStorage): SecureStore {
  return {
    getItem: (key) => readValue(storage, key),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    deleteItem: (key) => storage.multiRemove([key]),
  };
}

/** Keeps each file as the value of its path. A binary file, and its URI, is a base64 data URL. */
export function createFileStoreStandIn(storage: KeyValueStorage): FileStore {
  async function listPaths(directoryPath: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    readText: (path) => readValue(storage, path),
    writeText: (path, text) => storage.multiSet([[path, text]]),
    importFile: (dataUrl, path) => storage.multiSet([[path, dataUrl]]),
    getUri: (path) => readValue(storage, path),
    listFileNames: async (directoryPath) =>
      (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: (path) => storage.multiRemove([path]),
    deleteDirectory: async (directoryPath) => storage.multiRemove(await listPaths(directoryPath)),
  };
}
