import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import dayjs from "dayjs";

import type { Config } from "../config";
import { DATABASE_FILE_NAME } from "../context";
import { flushDirectory } from "../files/flushDirectory";
import { CERTIFICATE_FILE_NAME } from "../office/certificate";
import { KEY_FILE_NAME } from "../profile/encryption";
import { getArchiveName } from "./archives";

const PENDING_DIRECTORY_NAME = "pending-restore";
/** It stays inside the pending directory until it holds all of the data that is replaced. */
const REPLACED_DIRECTORY_NAME = "replaced";
const DATA_FILE_NAMES = [
  DATABASE_FILE_NAME,
  `${DATABASE_FILE_NAME}-wal`,
  `${DATABASE_FILE_NAME}-shm`,
  CERTIFICATE_FILE_NAME,
  KEY_FILE_NAME,
];

async function moveDataFiles(sourceDirectory: string, targetDirectory: string): Promise<void> {
  for (const name of DATA_FILE_NAMES) {
    if (existsSync(path.join(sourceDirectory, name))) {
      await rename(path.join(sourceDirectory, name), path.join(targetDirectory, name));
    }
  }
  await flushDirectory(targetDirectory);
  await flushDirectory(sourceDirectory);
}

/** Makes the complete `stagingDirectory` the pending restore, in one atomic step. */
export async function commitRestore(
  { dataDirectory }: Config,
  stagingDirectory: string,
): Promise<void> {
  await mkdir(path.join(stagingDirectory, REPLACED_DIRECTORY_NAME));
  await flushDirectory(stagingDirectory);
  await rename(stagingDirectory, path.join(dataDirectory, PENDING_DIRECTORY_NAME));
  await flushDirectory(dataDirectory);
}

/**
 * Swaps in the pending restore, if there is one, and archives the files that it replaces. The
 * database must be closed. After a crash at any step, the next call continues from it.
 */
export async function applyRestore({ dataDirectory }: Config): Promise<void> {
  const pendingDirectory = path.join(dataDirectory, PENDING_DIRECTORY_NAME);
  if (!existsSync(pendingDirectory)) {
    return;
  }
  const replacedDirectory = path.join(pendingDirectory, REPLACED_DIRECTORY_NAME);
  if (existsSync(replacedDirectory)) {
    await moveDataFiles(dataDirectory, replacedDirectory);
    await rename(replacedDirectory, path.join(dataDirectory, getArchiveName(dayjs())));
    await flushDirectory(pendingDirectory);
  }
  await moveDataFiles(pendingDirectory, dataDirectory);
  await rm(pendingDirectory, { recursive: true });
}
