import type { FileStore, KeyValueStorage } from "../device/persistence";
import type { DeviceServices } from "../device/services";

type PersistenceServices = Pick<DeviceServices, "storage" | "files">;

/** The keys and files of one worker at one computer, or of sample mode. */
export interface Namespace {
  name: string;
  storage: KeyValueStorage;
  files: FileStore;
  /** Makes every later call fail, so that a request still in flight cannot write. */
  close(): void;
}

export function openNamespace({ storage, files }: PersistenceServices, name: string): Namespace {
  const prefix = `${name}/`;
  let isClosed = false;

  function addPrefix(keyOrPath: string): string {
    if (isClosed) {
      throw new Error(`namespace ${name} is closed`);
    }
    return prefix + keyOrPath;
  }

  // AsyncStorage rejects an empty batch, so each batch operation checks its length.
  const namespacedStorage: KeyValueStorage = {
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async multiGet(keys) {
      const entries = keys.length > 0 ? await storage.multiGet(keys.map(addPrefix)) : [];
      return entries.map(([key, text]) => [key.slice(prefix.length), text]);
    },
    async multiSet(entries) {
      if (entries.length > 0) {
        await storage.multiSet(entries.map(([key, text]) => [addPrefix(key), text]));
      }
    },
    async multiRemove(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys.map(addPrefix));
      }
    },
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

  return { name, storage: namespacedStorage, files: namespacedFiles, close };
}

export async function deleteNamespace(services: PersistenceServices, name: string): Promise<void> {
  const { storage } = openNamespace(services, name);
  await services.files.deleteDirectory(name);
  await storage.multiRemove(await storage.getAllKeys());
}
