import { mkdir, rm } from "node:fs/promises";

/**
 * Runs `operation` with an empty `directory`, replacing any that a crash left, and deletes it
 * afterwards. The parent must exist, so that nothing is written under an unplugged drive's path.
 */
export async function runWithTemporaryDirectory<TResult>(
  directory: string,
  operation: () => Promise<TResult>,
): Promise<TResult> {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { mode: 0o700 });
  try {
    return await operation();
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
