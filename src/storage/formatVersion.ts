import type { FileStore } from "../device/persistence";

/** The format of everything that the app stores. Raise it only together with a migration. */
export const FORMAT_VERSION = 1;

// A file, because AsyncStorage can be deleted while the app stays installed.
const FORMAT_VERSION_PATH = "format-version";

/** Returns null on a fresh install. */
export async function readFormatVersion(files: FileStore): Promise<number | null> {
  const text = await files.readText(FORMAT_VERSION_PATH);
  return text ? Number(text) : null;
}

export function writeFormatVersion(files: FileStore): Promise<void> {
  return files.writeText(FORMAT_VERSION_PATH, String(FORMAT_VERSION));
}
