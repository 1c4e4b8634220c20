import { open } from "node:fs/promises";

/** Makes the entries that were added to, renamed in or removed from `directory` durable. */
export async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory, and its file system journals these changes.
  if (process.platform !== "win32") {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}
