import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";

import type { OfficeContext } from "../context";
import { getOffice } from "../office/service";
import { getErrorCode } from "./errors";
import {
  BACKUP_NAME_PATTERN,
  type Manifest,
  MANIFEST_FILE_NAME,
  manifestSchema,
  REPOSITORY_NAME_PREFIX,
} from "./format";
import { getBackupState } from "./store";

export interface Backup extends Manifest {
  directory: string;
}

/** Returns this business's repository in `parentDirectory`, which may be the repository itself. */
export function resolveRepository({ database }: OfficeContext, parentDirectory: string): string {
  const name = `${REPOSITORY_NAME_PREFIX} ${getOffice(database).computerId.slice(0, 8)}`;
  return path.basename(parentDirectory) === name
    ? path.resolve(parentDirectory)
    : path.resolve(parentDirectory, name);
}

export function getRepositoryDirectory(context: OfficeContext): string {
  return (
    getBackupState(context.database).repositoryDirectory ??
    resolveRepository(context, context.config.dataDirectory)
  );
}

/** Creates the default repository if needed. A chosen one that is missing is an unplugged drive. */
export async function prepareRepository(context: OfficeContext): Promise<string> {
  const directory = getRepositoryDirectory(context);
  if (getBackupState(context.database).repositoryDirectory === null) {
    await mkdir(directory, { recursive: true });
  }
  return directory;
}

/** Returns undefined if `filePath` does not exist or does not hold JSON. */
export async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(await readFile(filePath, "utf8"));
  } catch (error) {
    if (error instanceof SyntaxError || ["ENOENT", "ENOTDIR"].includes(getErrorCode(error))) {
      return undefined;
    }
    throw error;
  }
}

export async function listBackupDirectories(repositoryDirectory: string): Promise<string[]> {
  return (await readdir(repositoryDirectory))
    .filter((name) => BACKUP_NAME_PATTERN.test(name))
    .map((name) => path.join(repositoryDirectory, name));
}

/** Returns the backups that have a valid manifest, newest first. */
export async function listBackups(...repositoryDirectories: string[]): Promise<Backup[]> {
  const directories = await Promise.all(repositoryDirectories.map(listBackupDirectories));
  const backups: Backup[] = [];
  for (const directory of directories.flat()) {
    const json = await readJsonFile(path.join(directory, MANIFEST_FILE_NAME));
    const manifest = manifestSchema.safeParse(json);
    if (manifest.success) {
      backups.push({ ...manifest.data, directory });
    }
  }
  return backups.toSorted((left, right) => right.createdAt.localeCompare(left.createdAt));
}
