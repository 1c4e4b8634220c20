import { access, readdir } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";

import { createFieldError } from "../http/errors";
import { describeFileError } from "./errors";
import { REPOSITORY_NAME_PREFIX } from "./format";
import { listBackups } from "./repository";
import type { DirectoryLink, DirectoryListing } from "./schemas";

const WINDOWS_DRIVE_LETTERS = [..."CDEFGHIJKLMNOPQRSTUVWXYZ"];

async function listSubdirectories(directory: string): Promise<DirectoryLink[]> {
  return (await readdir(directory, { withFileTypes: true }))
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith("."))
    .map(({ name }) => ({ name, directory: path.join(directory, name) }))
    .toSorted((left, right) => left.name.localeCompare(right.name));
}

async function getWindowsDrive(letter: string): Promise<DirectoryLink> {
  const directory = `${letter}:\\`;
  await access(directory);
  return { name: `Drive ${letter}:`, directory };
}

async function listDrives(): Promise<DirectoryLink[]> {
  const userName = path.basename(homedir());
  const mountDirectories = ["/Volumes", `/media/${userName}`, `/run/media/${userName}`, "/mnt"];
  const results = await Promise.allSettled<DirectoryLink | DirectoryLink[]>(
    process.platform === "win32"
      ? WINDOWS_DRIVE_LETTERS.map(getWindowsDrive)
      : mountDirectories.map(listSubdirectories),
  );
  // Most of the candidates do not exist on any one computer.
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
}

/** Lists `directory` and the backups in it. Null lists the drives and the home directory. */
export async function browseDirectory(directory: string | null): Promise<DirectoryListing> {
  if (directory === null) {
    const subdirectories = [...(await listDrives()), { name: "Home", directory: homedir() }];
    return { parentDirectory: null, subdirectories, backups: [] };
  }
  try {
    const subdirectories = await listSubdirectories(directory);
    const repositoryDirectories = subdirectories
      .filter(({ name }) => name.startsWith(REPOSITORY_NAME_PREFIX))
      .map((link) => link.directory);
    const parentDirectory = path.dirname(directory);
    return {
      parentDirectory: parentDirectory === directory ? null : parentDirectory,
      subdirectories,
      backups: await listBackups(directory, ...repositoryDirectories),
    };
  } catch (error) {
    throw createFieldError("directory", describeFileError(error));
  }
}
