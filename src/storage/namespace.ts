import type { FileStore, KeyValueStorage, SecureStore } from "../device/persistence";
import type { DeviceServices } from "../device/services";
import { IndexedSecureStore } from "./indexedSecureStore";

type PersistenceServices = Pick<DeviceServices, "storage" | "secureStore" | "files">;

/** The keys, secrets and files of one worker at one computer, or of sample mode. */
export interface Namespace {
  name: string;
  storage: KeyValueStorage;
  /** Write through `IndexedSecureStore`, or `deleteNamespace` cannot find the item. */
  secureStore: SecureStore;
  files: FileStore;
  /** Makes every later call fail, so that a request still in flight cannot write. */
  close(): void;
}

export function openNamespace(
  { storage, secureStore, files }: PersistenceServices,
  name: string,
): Namespace {
  const prefix = `${name}/`;
  // A secure store key cannot contain a slash.
  const securePrefix = `${name}.`;
  let isClosed = false;

  function addPrefix(keyOrPath: string, keyPrefix = prefix): string {
    if (isClosed) {
      throw new Error(`namespace ${name} is closed`);
    }
    return keyPrefix + keyOrPath;
  }

  // AsyncStorage rejects an empty batch, so each batch operation checks its length.
  const namespacedStorage: KeyValueStorage = {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async multiGet(keys) {
      const entries =
        keys.length > 0 ? await storage.multiGet(keys.map((key) => addPrefix(key))) : [];
      return entries.map(([key, text]) => [key.slice(prefix.length), text]);
    },
    async multiSet(entries) {
      if (entries.length > 0) {
        await storage.multiSet(entries.map(([key, text]) => [addPrefix(key), text]));
      }
    },
    async multiRemove(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys.map((key) => addPrefix(key)));
      }
    },
  };

  const namespacedSecureStore: SecureStore = {
    getItem: async (key) => secureStore.getItem(addPrefix(key, securePrefix)),
    setItem: async (key, value) => secureStore.setItem(addPrefix(key, securePrefix), value),
    deleteItem: async (key) => secureStore.deleteItem(addPrefix(key, securePrefix)),
  };

  const namespacedFiles: FileStore = {
    readText: async (path) => files.readText(addPrefix(path)),
    writeText: async (path, text) => files.writeText(addPrefix(path), text),
    importFile: async (sourceUri, path) => files.importFile(sourceUri, addPrefix(path)),
    getUri: async (path) => files.getUri(addPrefix(path)),
    listFileNames: async (path) => files.listFileNames(addPrefix(path)),
    deleteFile: async (path) => files.deleteFile(addPrefix(path)),
    deleteDirectory: async (path) => files.deleteDirectory(addPrefix(path)),
  };

  function close(): void {
    isClosed = true;
  }

  return {
    name,
    storage: namespacedStorage,
    secureStore: namespacedSecureStore,
    files: namespacedFiles,
    close,
  };
}

export async function deleteNamespace(services: PersistenceServices, name: string): Promise<void> {
  const { storage, secureStore } = openNamespace(services, name);
  await new IndexedSecureStore(secureStore).deleteItemsExcept([]);
  await services.files.deleteDirectory(name);
  await storage.multiRemove(await storage.getAllKeys());
}
