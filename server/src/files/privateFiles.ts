import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { flushDirectory } from "./flushDirectory";

/** Writes a file that only its owner can read, and resolves once its content is durable. */
export function writePrivateFile(
  filePath: string,
  data: Parameters<typeof writeFile>[1],
): Promise<void> {
  return writeFile(filePath, data, { mode: 0o600, flush: true });
}

/** Reads `filePath`. If it does not exist, it is first created atomically and durably. */
export async function readOrCreatePrivateFile(
  filePath: string,
  createContent: () => Promise<string> | Buffer,
): Promise<Buffer> {
  if (!existsSync(filePath)) {
    const temporaryPath = `${filePath}.tmp`;
    await writePrivateFile(temporaryPath, await createContent());
    await rename(temporaryPath, filePath);
    await flushDirectory(path.dirname(filePath));
  }
  return readFile(filePath);
}
