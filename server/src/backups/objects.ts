import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import type { Config } from "../config";
import type { OfficeContext } from "../context";
import { flushDirectory } from "../files/flushDirectory";
import { writePrivateFile } from "../files/privateFiles";
import { getFilesDirectory, getStoredFilePath, storeFile } from "../files/storedFiles";
import { DamagedFileError, decryptFile, encryptChunks, readChunks } from "./encryptedFiles";
import { getErrorCode } from "./errors";
import {
  type BackupContents,
  deriveObject,
  type FileEntry,
  OBJECTS_DIRECTORY_NAME,
  STORED_FILE_NAME_PATTERN,
} from "./format";

export interface BackedUpFile extends FileEntry {
  objectName: string;
}

const TEMPORARY_FILE_NAME = "object.tmp";

async function findStoredFile(config: Config, name: string): Promise<FileEntry | undefined> {
  try {
    return { name, byteCount: (await stat(getStoredFilePath(config, name))).size };
  } catch (error) {
    if (getErrorCode(error) === "ENOENT") {
      return undefined;
    }
    throw error;
  }
}

async function* listStoredFiles(config: Config): AsyncGenerator<FileEntry> {
  await mkdir(getFilesDirectory(config), { recursive: true });
  for (const name of await readdir(getFilesDirectory(config))) {
    const file = await findStoredFile(config, name);
    if (file && STORED_FILE_NAME_PATTERN.test(name)) {
      yield file;
    }
  }
}

/** Encrypts the stored files that the repository lacks, and returns every stored file. */
export async function backUpFiles(
  { config, encryptionKey, backupActivity }: OfficeContext,
  repositoryDirectory: string,
): Promise<BackedUpFile[]> {
  const objectsDirectory = path.join(repositoryDirectory, OBJECTS_DIRECTORY_NAME);
  const temporaryPath = path.join(objectsDirectory, TEMPORARY_FILE_NAME);
  await mkdir(objectsDirectory, { recursive: true });
  const objectNames = new Set(await readdir(objectsDirectory));
  const files: BackedUpFile[] = [];
  for await (const file of listStoredFiles(config)) {
    backupActivity.stopSignal.throwIfAborted();
    const object = deriveObject(encryptionKey, file);
    try {
      if (!objectNames.has(object.name)) {
        const chunks = readChunks(getStoredFilePath(config, file.name));
        await writePrivateFile(temporaryPath, encryptChunks(object.key, chunks));
        await rename(temporaryPath, path.join(objectsDirectory, object.name));
      }
      files.push({ ...file, objectName: object.name });
    } catch (error) {
      // A file that the server deleted after it was listed needs no backup.
      if (await findStoredFile(config, file.name)) {
        throw error;
      }
    }
  }
  await flushDirectory(objectsDirectory);
  return files;
}

/**
 * Adds the files that this computer lacks, and returns how many could not be read. Backups share
 * their objects, so refusing a damaged one would make every backup unusable.
 */
export async function restoreFiles(
  { config, logger, backupActivity }: OfficeContext,
  repositoryDirectory: string,
  contents: BackupContents,
): Promise<number> {
  const temporaryPath = path.join(config.dataDirectory, TEMPORARY_FILE_NAME);
  let lostFileCount = 0;
  for (const file of contents.files) {
    backupActivity.stopSignal.throwIfAborted();
    if ((await findStoredFile(config, file.name))?.byteCount === file.byteCount) {
      continue;
    }
    const object = deriveObject(Buffer.from(contents.encryptionKey, "hex"), file);
    const objectPath = path.join(repositoryDirectory, OBJECTS_DIRECTORY_NAME, object.name);
    try {
      await writePrivateFile(temporaryPath, decryptFile(object.key, objectPath));
      await storeFile(config, temporaryPath, file.name);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      if (!(error instanceof DamagedFileError)) {
        throw error;
      }
      logger.warn(error);
      lostFileCount += 1;
    }
  }
  return lostFileCount;
}
