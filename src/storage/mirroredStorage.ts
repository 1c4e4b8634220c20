import { z } from "zod";

import type { KeyValueStorage } from "../device/persistence";
import type { DeviceServices } from "../device/services";
import { parseJson } from "./parseJson";

type MirrorServices = Pick<DeviceServices, "storage" | "files" | "logError">;

function isJson(text: string | null): text is string {
  return text !== null && parseJson(text, z.unknown()) !== undefined;
}

/**
 * Returns storage that also keeps each key of the store `name` in a file, after restoring the keys
 * whose stored value is missing or is not JSON. Android deletes AsyncStorage's database when it
 * fails to open it.
 */
export async function openMirroredStorage(
  { storage, files, logError }: MirrorServices,
  name: string,
): Promise<KeyValueStorage> {
  const isMirrored = (key: string): boolean => key.startsWith(`${name}.`);
  const getPath = (key: string): string => `${name}/${key}`;

  // The value is already saved when this runs, so a failed copy must not fail the save.
  function writeCopy(key: string, text: string): Promise<void> {
    return files.writeText(getPath(key), text).catch(logError);
  }

  const storedKeys = (await storage.getAllKeys()).filter(isMirrored);
  const copiedKeys = (await files.listFileNames(name)).filter(isMirrored);
  for (const [key, text] of await storage.multiGet([...new Set([...storedKeys, ...copiedKeys])])) {
    const copiedText = await files.readText(getPath(key));
    if (!isJson(text) && isJson(copiedText)) {
      await storage.multiSet([[key, copiedText]]);
    } else if (text !== null && text !== copiedText) {
      await writeCopy(key, text);
    }
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    async multiSet(entries) {
      await storage.multiSet(entries);
      const mirroredEntries = entries.filter(([key]) => isMirrored(key));
      await Promise.all(mirroredEntries.map(([key, text]) => writeCopy(key, text)));
    },
    async multiRemove(keys) {
      await Promise.all(keys.filter(isMirrored).map((key) => files.deleteFile(getPath(key))));
      await storage.multiRemove(keys);
    },
  };
}
